import {
  clearInvalidTables,
  closeTable,
  describeTables,
  findRematches,
  getSeatLabels,
  indexOpponents,
  sortForPairing,
  togglePlayer,
  toRequestTables,
} from './manualPairing';
import { buildMatch, buildRound, buildStanding } from '../../../testing/roundFixtures';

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
  expect(describeTables([['a', 'b'], ['c']], 5, new Map())).toBe('1 table · 1 bye · 2 sitting out');
});

test('the request lists byes last and omits the empty table', () => {
  expect(toRequestTables([['a'], ['b', 'c'], []])).toEqual([['b', 'c'], ['a']]);
});

test.each([
  [['b', 'c'], [['c']]],
  [
    ['a', 'b'],
    [['a', 'b'], []],
  ],
])('with only %j active, the table of the dropped player is cleared', (names, expectedTables) => {
  const players = names.map(name => buildStanding(name));

  expect(clearInvalidTables([['a', 'b'], ['c']], players)).toEqual(expectedTables);
});

test('players are sorted by points, then by name', () => {
  const players = [
    buildStanding('Cyd', { matchPoints: 3 }),
    buildStanding('Ben'),
    buildStanding('ana'),
  ];

  expect(sortForPairing(players).map(player => player.displayName)).toEqual(['Cyd', 'ana', 'Ben']);
});

describe('rematches', () => {
  const opponentsById = indexOpponents(
    [
      ['a', 'b'],
      ['a', 'c'],
      ['d', 'e'],
    ].map(registrationIds => buildRound({ matches: [buildMatch({ registrationIds })] })),
  );

  test('only the players of a pod who met in any earlier round have a rematch', () => {
    const rematches = findRematches([['a', 'b', 'c', 'd'], ['e']], opponentsById);

    expect(Object.fromEntries(rematches)).toEqual({ a: ['b', 'c'], b: ['a'], c: ['a'] });
  });

  test('describeTables counts the tables with a rematch', () => {
    const tables = [
      ['a', 'b'],
      ['d', 'e'],
      ['c', 'f'],
    ];

    expect(describeTables(tables, 6, findRematches(tables, opponentsById))).toBe(
      '3 tables · 2 rematches',
    );
  });
});
