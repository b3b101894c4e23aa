import { formatCount, formatOrdinal, formatRecord } from './numbers';

test.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [21, '21st'],
  [113, '113th'],
  [502, '502nd'],
])('formatOrdinal formats %i as %s', (value, expected) => {
  expect(formatOrdinal(value)).toBe(expected);
});

test.each([
  [0, '0 players'],
  [1, '1 player'],
  [2140, '2,140 players'],
])('formatCount formats %i as %s', (count, expected) => {
  expect(formatCount(count, 'player')).toBe(expected);
});

test('formatRecord shows an omitted count as zero', () => {
  expect(formatRecord({ wins: 4, losses: 1, draws: null })).toBe('4–1–0');
});

test('formatRecord returns null when no match was recorded', () => {
  expect(formatRecord({ wins: null, losses: null, draws: null })).toBeNull();
});
