import { formatDateFilter, getCurrentCustomDays, getDateInterval } from './dateRanges';

const THURSDAY = '2027-01-14';
const getEndOfJanuaryDay = day => new Date(2027, 0, day, 23, 59, 59, 999);

test.each([
  ['today', 14],
  ['week', 17],
  ['month', 31],
])('the range "%s" runs from local midnight to the end of day %i', (dateRange, lastDay) => {
  expect(getDateInterval({ dateRange }, THURSDAY)).toEqual({
    start: new Date(2027, 0, 14),
    end: getEndOfJanuaryDay(lastDay),
  });
});

test('on a Sunday this week ends that night', () => {
  expect(getDateInterval({ dateRange: 'week' }, '2027-01-17').end).toEqual(getEndOfJanuaryDay(17));
});

test('a custom range includes its whole last day', () => {
  const customDays = { firstDay: '2027-01-20', lastDay: '2027-01-22' };

  expect(getDateInterval({ dateRange: 'custom', customDays }, THURSDAY)).toEqual({
    start: new Date(2027, 0, 20),
    end: getEndOfJanuaryDay(22),
  });
});

test.each([
  ['any', 'Any date'],
  ['week', 'This week'],
  ['custom', '20–22 Jan'],
])('the range "%s" is labelled "%s"', (dateRange, expectedLabel) => {
  const customDays = { firstDay: '2027-01-20', lastDay: '2027-01-22' };

  expect(formatDateFilter({ dateRange, customDays }, THURSDAY)).toBe(expectedLabel);
});

test('a saved custom range that has passed becomes the next seven days', () => {
  const pastDays = { firstDay: '2027-01-01', lastDay: '2027-01-02' };

  expect(getCurrentCustomDays(pastDays, THURSDAY)).toEqual({
    firstDay: THURSDAY,
    lastDay: '2027-01-20',
  });
});
