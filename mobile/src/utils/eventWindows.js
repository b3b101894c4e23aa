import { HOUR_MS, MINUTE_MS } from './durations';

const CHECK_IN_LEAD_TIME_MS = 2 * HOUR_MS;
const REGISTRATION_CUTOFF_MS = 30 * MINUTE_MS;

/** The instant from which players can check in and the event can start. */
export function getCheckInOpensAt(event) {
  return new Date(new Date(event.startsAt) - CHECK_IN_LEAD_TIME_MS);
}

export function getRegistrationClosesAt(event) {
  return new Date(new Date(event.startsAt) - REGISTRATION_CUTOFF_MS);
}

export function hasEventEnded(event, now) {
  return now > new Date(event.endsAt);
}

export function isCheckInOpen(event, now) {
  return now >= getCheckInOpensAt(event) && !hasEventEnded(event, now);
}

export function isRegistrationOpen(event, now) {
  return event.state === 'published' && now < getRegistrationClosesAt(event);
}
