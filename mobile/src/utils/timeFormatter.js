import { format } from 'date-fns/format';

import { formatDate, formatDay, getDayOffset, toZonedDate } from './dates';
import { getTimeZoneName, resolveTimeZone } from './timeZones';

const DAYS_PER_WEEK = 7;

/**
 * Creates the formatters that show a clock time in `timeZone`. Each one appends
 * the zone's name when its UTC offset differs from the phone's.
 */
export function createTimeFormatter({ timeZone, uses24HourClock }) {
  // Times are then in the phone's zone, which must not be mistaken for the store's.
  const isZoneUnsupported = Boolean(timeZone) && !resolveTimeZone(timeZone);

  function formatClock(instant) {
    const pattern = uses24HourClock ? 'HH:mm' : 'h:mm a';
    return format(toZonedDate(instant, timeZone), pattern);
  }

  function appendZoneName(text, instant) {
    const hasPhoneOffset =
      toZonedDate(instant, timeZone).getTimezoneOffset() === new Date(instant).getTimezoneOffset();
    return hasPhoneOffset && !isZoneUnsupported
      ? text
      : `${text} ${getTimeZoneName(instant, timeZone)}`;
  }

  /** "13:00" or "1:00 PM". */
  function formatTime(instant) {
    return appendZoneName(formatClock(instant), instant);
  }

  /** "13:00–18:00", "1:00–6:00 PM" or, across days, "13:00 – Sun 18:00". */
  function formatTimeRange(start, end) {
    if (getDayOffset(end, timeZone, start) > 0) {
      return `${formatClock(start)} – ${formatShortDateTime(end, start)}`;
    }
    const [startDigits, startPeriod] = formatClock(start).split(' ');
    const [, endPeriod] = formatClock(end).split(' ');
    const startText = startPeriod === endPeriod ? startDigits : formatClock(start);
    return `${startText}–${formatTime(end)}`;
  }

  /** "Sat 30 Jan, 13:00". */
  function formatDateTime(instant) {
    return `${formatDate(instant, 'short', timeZone)}, ${formatTime(instant)}`;
  }

  /** "Today 13:00", "Sat 13:00" within a week, otherwise "30 Jan 13:00". */
  function formatShortDateTime(instant, now = Date.now()) {
    const dayOffset = getDayOffset(instant, timeZone, now);
    if (dayOffset === 0) {
      return `Today ${formatTime(instant)}`;
    }
    const isWithinWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
    const dateStyle = isWithinWeek ? 'weekday' : 'dayMonth';
    return `${formatDate(instant, dateStyle, timeZone)} ${formatTime(instant)}`;
  }

  /** "Today · 13:00–18:00" or "Sat 16 Jan · 13:00–18:00". */
  function formatSchedule({ startsAt, endsAt }, now = Date.now()) {
    const dayText = formatDay(startsAt, timeZone, now);
    return `${dayText} · ${formatTimeRange(startsAt, endsAt)}`;
  }

  return {
    formatTime,
    formatTimeRange,
    formatDateTime,
    formatShortDateTime,
    formatSchedule,
  };
}
