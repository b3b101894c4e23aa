import { hasEventEnded, isRegistrationOpen } from '../../utils/eventWindows';
import { getSeatAvailability } from '../events/seats';

export function hasEventStarted(event, now) {
  return event.state === 'in_progress' || now >= Date.parse(event.startsAt);
}

/**
 * Returns the player's relation to `event`, given their active `registration` if they have one.
 *
 * @returns {'cancelled' | 'finished' | 'checked_in' | 'registered' | 'waitlisted' | 'closed' | 'full' | 'open'}
 */
export function getRegistrationState(event, registration, now) {
  if (event.state === 'cancelled') {
    return 'cancelled';
  }
  if (event.state === 'finalized') {
    return 'finished';
  }
  // An event can run past `endsAt`; for those playing, it ends when the store finalizes it.
  if (registration?.status === 'checked_in') {
    return 'checked_in';
  }
  if (hasEventEnded(event, now)) {
    return 'finished';
  }
  if (registration) {
    return registration.status;
  }
  if (!isRegistrationOpen(event, now)) {
    return 'closed';
  }
  return getSeatAvailability(event).isFull ? 'full' : 'open';
}
