import { closeTable, describeTables, getSeatLabels, togglePlayer } from './manualPairing';

test('a full table is closed', () => {
  expect(togglePlayer([['a']], 'b', 2)).toEqual([['a', 'b'], []]);
});

test('a table with free seats stays open', () => {
  expect(togglePlayer([['a']], 'b', 4)).toEqual([['a', 'b']]);
});

test.each([
  ['a', [['c']]],
  ['c', [['a', 'b'], []]],
])('toggling the seated player %s clears their table', (registrationId, expectedTables) => {
  expect(togglePlayer([['a', 'b'], ['c']], registrationId, 2)).toEqual(expectedTables);
});

test('closing an empty table changes nothing', () => {
  expect(closeTable([['a'], []])).toEqual([['a'], []]);
});

test('a bye takes no table number', () => {
  expect(Object.fromEntries(getSeatLabels([['a'], ['b', 'c'], ['d']]))).toEqual({
    a: 'Bye',
    b: 'Table 1',
    c: 'Table 1',
    d: 'Table 2',
  });
});

test('describeTables counts tables, byes and unseated players', () => {
  expect(describeTables([['a', 'b'], ['c']], 5)).toBe('1 table · 1 bye · 2 sitting out');
});
