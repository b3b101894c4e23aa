import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { set } from 'date-fns/set';

import { toZonedDate } from '../../utils/dates';
import { DAY_MS, HOUR_MS } from '../../utils/durations';

// A schedule is `{ startsAt, endsAt }` in epoch milliseconds.

const DEFAULT_START_TIME = { hours: 19, minutes: 0, seconds: 0, milliseconds: 0 };
const DEFAULT_DURATION_MS = 3 * HOUR_MS;
// Two years, including a leap day.
const MAX_PUBLICATION_LEAD_TIME_MS = 731 * DAY_MS;

export function getSchedule(event) {
  return { startsAt: Date.parse(event.startsAt), endsAt: Date.parse(event.endsAt) };
}

export function getLatestPublishableStart(now) {
  return now + MAX_PUBLICATION_LEAD_TIME_MS;
}

/** Moves `schedule` to `startsAt` and keeps its duration. */
export function moveSchedule(schedule, startsAt) {
  const durationMs = schedule.endsAt - schedule.startsAt;
  return { startsAt, endsAt: durationMs > 0 ? startsAt + durationMs : schedule.endsAt };
}

/** Tomorrow evening in `timeZone`. */
export function getDefaultSchedule(timeZone, now) {
  const startsAt = set(addDays(toZonedDate(now, timeZone), 1), DEFAULT_START_TIME).getTime();
  return { startsAt, endsAt: startsAt + DEFAULT_DURATION_MS };
}

/** The first later week in which the weekday and wall-clock time of `event` are in the future. */
export function getDuplicateSchedule(event, now) {
  const { timeZone } = event.store;
  const start = toZonedDate(event.startsAt, timeZone);
  const weekCount = Math.max(0, differenceInWeeks(toZonedDate(now, timeZone), start)) + 1;
  return moveSchedule(getSchedule(event), addWeeks(start, weekCount).getTime());
}

/** The starts of the repeats of `event`, at the same wall-clock time in its store's time zone. */
export function getOccurrenceStarts(event, { intervalWeeks, occurrenceCount }) {
  const start = toZonedDate(event.startsAt, event.store.timeZone);
  return Array.from({ length: occurrenceCount }, (_, index) =>
    addWeeks(start, (index + 1) * intervalWeeks).getTime(),
  );
}
