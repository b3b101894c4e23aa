import { formatDate, formatDateWithYear, getRelativeDayName } from '../../utils/dates';
import { hasEventEnded } from '../../utils/eventWindows';

const ENDED_HEADING = { title: 'Waiting for results' };

function getDayHeading({ startsAt, store: { timeZone } }, now) {
  // An event that started on an earlier day and is still running belongs to today.
  const day = Math.max(Date.parse(startsAt), now);
  const relativeName = getRelativeDayName(day, timeZone, now);
  return relativeName
    ? { title: relativeName, subtitle: formatDate(day, 'long', timeZone) }
    : {
        title: formatDate(day, 'weekdayLong', timeZone),
        subtitle: formatDateWithYear(day, 'dayMonth', timeZone, now),
      };
}

/**
 * Orders `registrations` by start, with ended events last. The first item of each day has a
 * `heading`, and the next event in which the player has a seat is `isFeatured`.
 */
export function buildUpcomingItems(registrations, now) {
  const sorted = [...registrations].sort(
    (first, second) => Date.parse(first.event.startsAt) - Date.parse(second.event.startsAt),
  );
  const hasSeat = registration => registration.status !== 'waitlisted';
  const upcoming = sorted.filter(({ event }) => !hasEventEnded(event, now));
  const attended = sorted.filter(
    ({ event, status }) => hasEventEnded(event, now) && status === 'checked_in',
  );
  const featured = upcoming.find(hasSeat);
  const items = [
    ...upcoming.map(registration => ({
      registration,
      heading: getDayHeading(registration.event, now),
    })),
    ...attended.map(registration => ({ registration, heading: ENDED_HEADING })),
  ];
  return items.map(({ registration, heading }, index) => ({
    registration,
    isFeatured: registration === featured,
    heading: index === 0 || heading.subtitle !== items[index - 1].heading.subtitle ? heading : null,
  }));
}
