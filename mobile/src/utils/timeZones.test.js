import { tzOffset, tzScan } from '@date-fns/tz';

import { createTimeFormatter } from './timeFormatter';
import { EQUIVALENT_TIME_ZONES, getTimeZoneName } from './timeZones';

test.each(Object.entries(EQUIVALENT_TIME_ZONES))('%s has the rules of %s', (name, olderName) => {
  const year = { start: new Date('2027-01-01'), end: new Date('2028-01-01') };
  const getRules = timeZone => [tzOffset(timeZone, year.start), tzScan(timeZone, year)];

  expect(getRules(olderName)).toEqual(getRules(name));
});

describe('on a phone with older time zone data', () => {
  const MISSING_TIME_ZONES = ['Asia/Yangon', 'Asia/Tomsk'];
  const { DateTimeFormat } = Intl;

  function formatTime(instant, timeZone) {
    return createTimeFormatter({ timeZone, uses24HourClock: true }).formatTime(instant);
  }

  beforeEach(() => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (MISSING_TIME_ZONES.includes(options.timeZone)) {
        throw new RangeError(`timeZone=${options.timeZone} is unknown`);
      }
      return new DateTimeFormat(locale, options);
    });
  });
  afterEach(() => Intl.DateTimeFormat.mockRestore());

  test('a renamed zone is formatted through its older name', () => {
    expect(formatTime('2027-01-16T12:30:00Z', 'Asia/Yangon')).toBe('19:00 GMT+6:30');
  });

  test("an unknown zone gives the phone's time and names the phone's zone", () => {
    const instant = new Date(2027, 0, 16, 13);

    expect(formatTime(instant, 'Asia/Tomsk')).toBe(`13:00 ${getTimeZoneName(instant)}`);
  });
});
