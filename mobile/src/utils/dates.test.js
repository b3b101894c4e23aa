import { formatDate, formatDateRange, formatDay } from './dates';

const TIME_ZONE = 'America/Chicago';
const NOW = Date.parse('2027-01-16T12:00:00-06:00');

describe('formatDate', () => {
  test("uses the store's calendar day, not the UTC day", () => {
    expect(formatDate('2027-01-17T01:00:00Z', 'full', TIME_ZONE)).toBe('Saturday 16 January');
  });
});

describe('formatDay', () => {
  test.each([
    ['2027-01-15T23:59:00-06:00', 'Yesterday'],
    ['2027-01-16T23:59:00-06:00', 'Today'],
    ['2027-01-17T00:00:00-06:00', 'Tomorrow'],
    ['2027-01-18T19:00:00-06:00', 'Mon 18 Jan'],
    ['2028-01-15T19:00:00-06:00', 'Sat 15 Jan 2028'],
  ])('formats %s as %s', (instant, expected) => {
    expect(formatDay(instant, TIME_ZONE, NOW)).toBe(expected);
  });

  test('counts the 23-hour day of a daylight saving change as one day', () => {
    const now = Date.parse('2027-03-14T00:30:00-06:00');

    expect(formatDay('2027-03-15T00:15:00-05:00', TIME_ZONE, now)).toBe('Tomorrow');
  });
});

describe('formatDateRange', () => {
  test.each([
    ['2027-01-14T20:00:00Z', '14 Jan'],
    ['2027-01-17T20:00:00Z', '14–17 Jan'],
    ['2027-02-02T20:00:00Z', '14 Jan – 2 Feb'],
  ])('formats a range that ends at %s as %s', (end, expected) => {
    expect(formatDateRange('2027-01-14T18:00:00Z', end, TIME_ZONE)).toBe(expected);
  });
});
