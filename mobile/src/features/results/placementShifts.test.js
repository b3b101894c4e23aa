import { closeGaps, describeShift, findGaps, shiftOtherPlayers } from './placementShifts';
import { getPlacement, toEntries } from './resultEntries';

/** Each player's id is their index in `placements`. */
function buildStandings(placements) {
  return {
    players: placements.map((_, id) => ({ id })),
    entries: toEntries(
      placements.map((placement, registrationId) => ({ registrationId, placement, wins: 3 })),
    ),
  };
}

function getPlacements(entries, players) {
  return players.map(player => getPlacement(entries, player));
}

test.each([
  ['inserts a late player', [1, 2, 3, 2], 3, [1, 3, 4, 2]],
  ['moves a player up', [1, 2, 3, 2, 5], 3, [1, 3, 4, 2, 5]],
  ['moves a player down', [1, 4, 3, 4, 5], 1, [1, 4, 2, 3, 5]],
  ['moves a player to the last placement', [3, 2, 3], 0, [3, 1, 2]],
  ['moves a player down in partial results', [3, 2, 3, 4, null], 0, [3, 1, 2, 4, null]],
  ['stops at the next gap', [2, 2, 3, 5, null], 0, [2, 3, 4, 5, null]],
  ['stops at the previous gap', [2, 4, 5, 5, null], 3, [2, 3, 4, 5, null]],
  ['leaves the rest of a three-way duplicate tied', [1, 1, 1, 2], 0, [1, 2, 2, 3]],
  ['shifts nobody out of range', [3, 4, 4, 99], 1, [2, 4, 3, 99]],
  ['ignores a unique placement', [1, 2, null], 0, [1, 2, null]],
])('shiftOtherPlayers %s', (_, placements, keptIndex, expected) => {
  const { entries, players } = buildStandings(placements);

  expect(getPlacements(shiftOtherPlayers(entries, players, keptIndex), players)).toEqual(expected);
});

test('shiftOtherPlayers keeps the record of a shifted player', () => {
  const { entries, players } = buildStandings([1, 1]);

  expect(shiftOtherPlayers(entries, players, 0)[1]).toMatchObject({ placement: '2', wins: '3' });
});

test.each([
  ['keeps the order', [6, 2, 4], [3, 1, 2]],
  ['skips an unplaced player', [1, null, 3], [1, null, 2]],
  ['keeps a duplicate', [1, 3, 3], [1, 2, 2]],
  ['skips placement 0', [0, 1, 3], [0, 1, 2]],
])('closeGaps %s', (_, placements, expected) => {
  const { entries, players } = buildStandings(placements);

  expect(getPlacements(closeGaps(entries, players), players)).toEqual(expected);
});

test.each([
  { placements: [null, null], expected: [] },
  { placements: [1, 2, null], expected: [] },
  { placements: [4, 2, null, null], expected: [1, 3] },
  { placements: [1, 99], expected: [2] },
])('findGaps returns $expected for $placements', ({ placements, expected }) => {
  const { entries, players } = buildStandings(placements);

  expect(findGaps(entries, players)).toEqual(expected);
});

test('findGaps includes the placement of a player who is no longer checked in', () => {
  const { entries, players } = buildStandings([1, 2, 3]);

  expect(findGaps(entries, players.slice(1))).toEqual([1]);
});

test('describeShift counts the changed placements only', () => {
  const { entries, players } = buildStandings([1, 3, null]);

  expect(describeShift(entries, closeGaps(entries, players), players)).toBe('1 player moved up');
});
