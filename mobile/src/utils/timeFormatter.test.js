import { createTimeFormatter } from './timeFormatter';

function createLocalDate(day, hours) {
  return new Date(2027, 0, day, hours);
}

const formatter24 = createTimeFormatter({ uses24HourClock: true });
const formatter12 = createTimeFormatter({ uses24HourClock: false });

describe('formatTime', () => {
  test('follows the 24-hour setting', () => {
    expect(formatter24.formatTime(createLocalDate(16, 13))).toBe('13:00');
  });

  test('follows the 12-hour setting', () => {
    expect(formatter12.formatTime(createLocalDate(16, 13))).toBe('1:00 PM');
  });

  test("names the zone when its offset differs from the phone's", () => {
    const { formatTime } = createTimeFormatter({
      timeZone: 'Pacific/Kiritimati',
      uses24HourClock: true,
    });

    expect(formatTime('2027-01-16T05:00:00Z')).toBe('19:00 GMT+14');
  });

  test("omits the zone when its offset is the phone's", () => {
    const { formatTime } = createTimeFormatter({
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: true,
    });

    expect(formatTime(createLocalDate(16, 13))).toBe('13:00');
  });
});

describe('formatTimeRange', () => {
  const start = createLocalDate(16, 13);

  test('writes a shared day period once', () => {
    expect(formatter12.formatTimeRange(start, createLocalDate(16, 18))).toBe('1:00–6:00 PM');
  });

  test('writes both day periods when they differ', () => {
    expect(formatter12.formatTimeRange(createLocalDate(16, 11), start)).toBe('11:00 AM–1:00 PM');
  });

  test('names the weekday of an end on a later day', () => {
    expect(formatter24.formatTimeRange(start, createLocalDate(17, 18))).toBe('13:00 – Sun 18:00');
  });

  test('names the date of an end on the same weekday of the next week', () => {
    expect(formatter24.formatTimeRange(start, createLocalDate(23, 13))).toBe(
      '13:00 – 23 Jan 13:00',
    );
  });
});

describe('formatShortDateTime', () => {
  test.each([
    [15, '15 Jan 13:00'],
    [16, 'Today 13:00'],
    [22, 'Fri 13:00'],
    [23, '23 Jan 13:00'],
  ])('formats day %i, seen from day 16, as %s', (day, expected) => {
    const now = createLocalDate(16, 9);

    expect(formatter24.formatShortDateTime(createLocalDate(day, 13), now)).toBe(expected);
  });
});

test('formatSchedule joins the day and the time range', () => {
  const event = {
    startsAt: createLocalDate(16, 13),
    endsAt: createLocalDate(16, 18),
  };

  expect(formatter24.formatSchedule(event, createLocalDate(16, 9))).toBe('Today · 13:00–18:00');
});
