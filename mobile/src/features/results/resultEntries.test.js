import {
  findRowErrors,
  setEntryField,
  toEntries,
  togglePlacement,
  toResults,
} from './resultEntries';

const players = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

function createEntries(placements) {
  return toEntries(
    Object.entries(placements).map(([registrationId, placement]) => ({
      registrationId,
      placement,
    })),
  );
}

test('togglePlacement fills the lowest gap', () => {
  const entries = togglePlacement(createEntries({ a: 1, b: 3 }), players, 'c');

  expect(entries.c.placement).toBe('2');
});

test('togglePlacement clears a placed player', () => {
  const entries = togglePlacement(createEntries({ a: 1 }), players, 'a');

  expect(entries.a.placement).toBe('');
});

test('togglePlacement reuses the placement of a player who is no longer checked in', () => {
  const entries = togglePlacement(createEntries({ removed: 1 }), players, 'a');

  expect(entries.a.placement).toBe('1');
});

test('setEntryField keeps digits only', () => {
  expect(setEntryField({}, 'a', 'wins', '-3x').a.wins).toBe('3');
});

test('findRowErrors marks both rows of a duplicate placement', () => {
  expect(findRowErrors(createEntries({ a: 2, b: 2, c: 1 }), players)).toEqual({
    a: 'Someone else is 2nd',
    b: 'Someone else is 2nd',
  });
});

test.each([0, 4])('findRowErrors marks placement %i of 3 as out of range', placement => {
  expect(findRowErrors(createEntries({ a: placement }), players)).toEqual({ a: 'Use 1 to 3' });
});

test('toResults distinguishes a zero from an empty count', () => {
  const entries = setEntryField(createEntries({ a: 1 }), 'a', 'losses', '0');

  expect(toResults(entries, players)).toEqual([
    { registrationId: 'a', placement: 1, wins: null, losses: 0, draws: null },
  ]);
});
