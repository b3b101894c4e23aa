import { getDayOffset } from '../../utils/dates';
import { formatDuration, HOUR_MS } from '../../utils/durations';
import { hasEventEnded, isCheckInOpen } from '../../utils/eventWindows';

/**
 * Selects the event that the counter needs first: of those open for check-in, the one whose start
 * is nearest to `now`; then a running one; then today's next. `events` are published or in
 * progress, soonest first.
 */
export function selectTodayEvent(events, now) {
  const getStartDistanceMs = event => Math.abs(new Date(event.startsAt) - now);
  const [checkInEvent] = events
    .filter(event => isCheckInOpen(event, now))
    .sort((a, b) => getStartDistanceMs(a) - getStartDistanceMs(b));
  const isLaterToday = event =>
    getDayOffset(event.startsAt, event.store.timeZone, now) <= 0 && !hasEventEnded(event, now);
  return (
    checkInEvent ??
    events.findLast(event => event.state === 'in_progress') ??
    events.find(isLaterToday)
  );
}

// Minutes are dropped above an hour, so that the value fits a third of the card.
function formatShortDuration(durationMs) {
  return formatDuration(
    durationMs > HOUR_MS ? Math.round(durationMs / HOUR_MS) * HOUR_MS : durationMs,
  );
}

/** Returns the `StatRow` entry for the time until `event` starts or ends. */
export function getTimeStat(event, now) {
  const startsInMs = new Date(event.startsAt) - now;
  const endsInMs = new Date(event.endsAt) - now;
  if (event.state === 'published' && startsInMs > 0) {
    return { value: formatShortDuration(startsInMs), label: 'Until start' };
  }
  return {
    value: formatShortDuration(Math.abs(endsInMs)),
    label: endsInMs > 0 ? 'Until end' : 'Past the end',
  };
}
