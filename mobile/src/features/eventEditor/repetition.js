import { getLatestPublishableStart, getOccurrenceStarts } from './schedule';

const MAX_OCCURRENCE_COUNT = 26;
const LEAD_TIME_MESSAGE = 'Events can be published at most 2 years ahead.';

/**
 * Returns how many repeats of `event` can be published, and the user's `reason` when that
 * `maxCount` is below `MAX_OCCURRENCE_COUNT`.
 */
export function getOccurrenceLimit(event, intervalWeeks, now) {
  const starts = getOccurrenceStarts(event, {
    intervalWeeks,
    occurrenceCount: MAX_OCCURRENCE_COUNT,
  });
  if (starts[0] <= now) {
    return { maxCount: 0, reason: 'The next date has passed. Duplicate the event instead.' };
  }
  const maxCount = starts.filter(startsAt => startsAt <= getLatestPublishableStart(now)).length;
  return { maxCount, reason: maxCount < MAX_OCCURRENCE_COUNT ? LEAD_TIME_MESSAGE : null };
}

export function describeOccurrenceLimit({ maxCount, reason }) {
  if (maxCount === 0) {
    return `No repeat fits. ${reason}`;
  }
  const rangeText = maxCount === 1 ? 'Only 1 repeat fits.' : `Choose 1 to ${maxCount} repeats.`;
  return reason ? `${rangeText} ${reason}` : rangeText;
}
