import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  formatAge,
  formatCountdown,
  formatDuration,
} from './durations';

test.each([
  [SECOND_MS, '1 min'],
  [HOUR_MS - SECOND_MS, '1 h'],
  [2 * HOUR_MS + 5 * MINUTE_MS, '2 h 5 min'],
  [3 * DAY_MS, '3 days'],
])('formatDuration formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-SECOND_MS, '00:00'],
  [504 * SECOND_MS, '08:24'],
  [75 * MINUTE_MS, '1:15:00'],
])('formatCountdown formats %i ms as %s', (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});

test.each([
  [30 * SECOND_MS, 'Now'],
  [4 * MINUTE_MS, '4 min'],
  [3 * HOUR_MS, '3 h'],
  [2 * DAY_MS, 'Thu'],
  [14 * DAY_MS, '2 Jan'],
])('formatAge formats an age of %i ms as %s', (ageMs, expected) => {
  const now = new Date(2027, 0, 16, 12).getTime();

  expect(formatAge(now - ageMs, now)).toBe(expected);
});
