import {
  getDefaultSchedule,
  getDuplicateSchedule,
  getOccurrenceStarts,
  moveSchedule,
} from './schedule';
import { buildEvent, buildStore } from '../../../testing/fixtures';

// Friday 19:00 in New York, two days before daylight saving time starts.
const event = buildEvent({
  store: buildStore({ timeZone: 'America/New_York' }),
  startsAt: '2027-03-13T00:00:00Z',
});

test('the default start is tomorrow at 19:00 in the store time zone', () => {
  const { startsAt } = getDefaultSchedule('Asia/Tokyo', Date.parse('2027-01-08T16:00:00Z'));

  expect(startsAt).toBe(Date.parse('2027-01-10T19:00:00+09:00'));
});

test('moving the start keeps the duration', () => {
  expect(moveSchedule({ startsAt: 10, endsAt: 40 }, 100)).toEqual({ startsAt: 100, endsAt: 130 });
});

test('moving the start of an inverted schedule keeps its end', () => {
  expect(moveSchedule({ startsAt: 40, endsAt: 30 }, 10)).toEqual({ startsAt: 10, endsAt: 30 });
});

test.each([
  ['a future event one week later', '2027-03-01T00:00:00Z', '2027-03-19T23:00:00Z'],
  ['a past event on its next weekday', '2027-04-06T00:00:00Z', '2027-04-09T23:00:00Z'],
])('duplicates %s at the same wall-clock time', (_, now, expectedStart) => {
  expect(getDuplicateSchedule(event, Date.parse(now)).startsAt).toBe(Date.parse(expectedStart));
});

test('occurrences keep the wall-clock time across a daylight saving change', () => {
  expect(getOccurrenceStarts(event, { intervalWeeks: 2, occurrenceCount: 2 })).toEqual([
    Date.parse('2027-03-26T23:00:00Z'),
    Date.parse('2027-04-09T23:00:00Z'),
  ]);
});
