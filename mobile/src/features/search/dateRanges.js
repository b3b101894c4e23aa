import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

import { formatDate, formatDateRange } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/durations';
import { useNow } from '../../utils/useNow';

// A day is a `yyyy-MM-dd` string in the phone's time zone.

// The week runs to Sunday in every locale, so that it always includes the whole weekend.
const PRESETS = {
  today: { label: 'Today', getEnd: endOfDay },
  week: { label: 'This week', getEnd: endOfISOWeek },
  month: { label: 'This month', getEnd: endOfMonth },
};

export const ANY_DATE_OPTION = { value: 'any', label: 'Any date' };

export const DATE_RANGE_OPTIONS = [
  ...Object.entries(PRESETS).map(([value, { label }]) => ({ value, label })),
  { value: 'custom', label: 'Custom' },
];

export function useToday() {
  return formatDate(useNow(MINUTE_MS), 'iso');
}

/** Returns the filters' `{ start, end }` as dates, or `null` for any date. */
export function getDateInterval({ dateRange, customDays }, today) {
  if (dateRange === 'any') {
    return null;
  }
  if (dateRange === 'custom') {
    return { start: parseISO(customDays.firstDay), end: endOfDay(parseISO(customDays.lastDay)) };
  }
  const start = parseISO(today);
  return { start, end: PRESETS[dateRange].getEnd(start) };
}

/** "14–17 Jan" or "Any date". */
export function formatDateInterval(filters, today) {
  const interval = getDateInterval(filters, today);
  return interval ? formatDateRange(interval.start, interval.end) : ANY_DATE_OPTION.label;
}

/** "This week", "14–17 Jan" or "Any date". */
export function formatDateFilter(filters, today) {
  return PRESETS[filters.dateRange]?.label ?? formatDateInterval(filters, today);
}

/** Returns `customDays` without its past days, or the next seven days when none is left. */
export function getCurrentCustomDays(customDays, today) {
  if (customDays === null || customDays.lastDay < today) {
    return { firstDay: today, lastDay: formatDate(addDays(parseISO(today), 6), 'iso') };
  }
  return { ...customDays, firstDay: customDays.firstDay < today ? today : customDays.firstDay };
}
