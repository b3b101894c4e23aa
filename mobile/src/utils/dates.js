import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';

import { resolveTimeZone } from './timeZones';

// An `instant` is an ISO string, a Date or epoch milliseconds. A `timeZone` is
// an IANA name; when it is undefined, the phone's time zone applies.

const DATE_PATTERNS = {
  full: 'EEEE d MMMM',
  long: 'EEEE d MMM',
  short: 'EEE d MMM',
  weekdayDay: 'EEE d',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  day: 'd',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  month: 'MMMM',
  monthShort: 'MMM',
  monthYear: 'MMMM yyyy',
  year: 'yyyy',
  iso: 'yyyy-MM-dd',
};

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns a Date whose calendar fields are those of `timeZone`. */
export function toZonedDate(instant, timeZone) {
  const date = new Date(instant);
  const resolvedTimeZone = resolveTimeZone(timeZone);
  return resolvedTimeZone ? new TZDate(date, resolvedTimeZone) : date;
}

/** @param {keyof DATE_PATTERNS} dateStyle */
export function formatDate(instant, dateStyle, timeZone) {
  return format(toZonedDate(instant, timeZone), DATE_PATTERNS[dateStyle]);
}

/** Counts calendar days from `now` to `instant`: 0 today, 1 tomorrow. */
export function getDayOffset(instant, timeZone, now = Date.now()) {
  return differenceInCalendarDays(toZonedDate(instant, timeZone), toZonedDate(now, timeZone));
}

/** Returns "Today", "Tomorrow", "Yesterday", or null for any other day. */
export function getRelativeDayName(instant, timeZone, now = Date.now()) {
  return RELATIVE_DAY_NAMES[getDayOffset(instant, timeZone, now)] ?? null;
}

/** Like `formatDate`, and appends the year when it is not the current one. */
export function formatDateWithYear(instant, dateStyle, timeZone, now = Date.now()) {
  const dateText = formatDate(instant, dateStyle, timeZone);
  const year = formatDate(instant, 'year', timeZone);
  const isCurrentYear = year === formatDate(now, 'year', timeZone);
  return isCurrentYear ? dateText : `${dateText} ${year}`;
}

/** "Today", "Sat 16 Jan" or "Sat 15 Jan 2028". */
export function formatDay(instant, timeZone, now = Date.now()) {
  return (
    getRelativeDayName(instant, timeZone, now) ??
    formatDateWithYear(instant, 'short', timeZone, now)
  );
}

/** "14 Jan", "14–17 Jan" or "30 Jan – 2 Feb". */
export function formatDateRange(start, end, timeZone) {
  const startDate = toZonedDate(start, timeZone);
  const endDate = toZonedDate(end, timeZone);
  const endText = formatDate(end, 'dayMonth', timeZone);
  if (isSameDay(startDate, endDate)) {
    return endText;
  }
  return isSameMonth(startDate, endDate)
    ? `${formatDate(start, 'day', timeZone)}–${endText}`
    : `${formatDate(start, 'dayMonth', timeZone)} – ${endText}`;
}
