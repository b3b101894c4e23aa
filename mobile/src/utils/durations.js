import { formatDate } from './dates';
import { formatCount } from './numbers';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** "42 min", "2 h", "2 h 5 min" or "3 days". Rounds up to a whole minute. */
export function formatDuration(durationMs) {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 24) {
    return formatCount(Math.round(hours / 24), 'day');
  }
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "08:24" or "1:15:00". A negative `durationMs` gives "00:00". */
export function formatCountdown(durationMs) {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60), totalSeconds]
    .map(value => String(value % 60).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** The age of a past `instant`: "Now", "4 min", "3 h", "Sat" or "2 Jan". */
export function formatAge(instant, now = Date.now()) {
  const ageMs = now - new Date(instant);
  if (ageMs < MINUTE_MS) {
    return 'Now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h`;
  }
  return formatDate(instant, ageMs < 6 * DAY_MS ? 'weekday' : 'dayMonth');
}
