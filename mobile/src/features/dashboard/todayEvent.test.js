import { getTimeStat, selectTodayEvent } from './todayEvent';
import { buildEvent } from '../../../testing/fixtures';

const now = Date.parse('2027-01-16T12:00:00-06:00');

function buildEventAt(localTime, state = 'published') {
  return buildEvent({ startsAt: `2027-01-${localTime}:00-06:00`, state });
}

test('selects an event that starts later today in the store time zone', () => {
  const event = buildEventAt('16T23:00');

  expect(selectTodayEvent([event], now)).toBe(event);
});

test('selects neither an ended event nor one of tomorrow', () => {
  expect(
    selectTodayEvent([buildEventAt('16T07:00'), buildEventAt('17T09:00')], now),
  ).toBeUndefined();
});

test('prefers a running event to one later today', () => {
  const runningEvent = buildEventAt('16T07:00', 'in_progress');

  expect(selectTodayEvent([runningEvent, buildEventAt('16T19:00')], now)).toBe(runningEvent);
});

test('prefers an event that is checking in to a running one', () => {
  const nextEvent = buildEventAt('16T13:00');

  expect(selectTodayEvent([buildEventAt('16T10:00', 'in_progress'), nextEvent], now)).toBe(
    nextEvent,
  );
});

test('keeps an event whose check-in continues past its start time', () => {
  const lateEvent = buildEventAt('16T11:55');
  const events = [buildEventAt('16T09:00', 'in_progress'), lateEvent, buildEventAt('16T13:30')];

  expect(selectTodayEvent(events, now)).toBe(lateEvent);
});

test.each([
  ['16T12:22', 'published', { value: '22 min', label: 'Until start' }],
  ['16T19:10', 'published', { value: '7 h', label: 'Until start' }],
  ['16T10:00', 'in_progress', { value: '2 h', label: 'Until end' }],
  ['16T07:30', 'in_progress', { value: '30 min', label: 'Past the end' }],
])('getTimeStat for %s, %s is %j', (localTime, state, expectedStat) => {
  expect(getTimeStat(buildEventAt(localTime, state), now)).toEqual(expectedStat);
});
