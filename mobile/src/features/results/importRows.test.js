import {
  createImportRows,
  resolveRow,
  resolveUnknownRowsAsGuests,
  toImportedResults,
} from './importRows';

const rows = createImportRows(
  [
    { name: 'Zoë Quill', placement: 1, registrationId: 'zoe', candidates: ['zoe'] },
    { name: 'Unknown', placement: 2, registrationId: null, candidates: [] },
    { name: 'Sam', placement: 3, registrationId: null, candidates: ['sam-1', 'sam-2'] },
  ],
  [],
);

test('a registered player who missed the check-in is a candidate, not a match', () => {
  const [row] = createImportRows(
    [{ name: 'ZOE QUILL', placement: 1, registrationId: null, candidates: [] }],
    [{ id: 'zoe', displayName: 'Zoë Quill', status: 'registered' }],
  );

  expect(row).toMatchObject({ resolution: null, candidates: ['zoe'] });
});

test('picking an already matched player makes the earlier row undecided', () => {
  const resolvedRows = resolveRow(rows, 1, 'picked', 'zoe');

  expect(resolvedRows.map(row => row.registrationId)).toEqual([null, 'zoe', null]);
});

test('adding every unknown name as a guest leaves an ambiguous row undecided', () => {
  const resolutions = resolveUnknownRowsAsGuests(rows).map(row => row.resolution);

  expect(resolutions).toEqual(['matched', 'guest', null]);
});

test('a skipped row moves the players below it up', () => {
  const resolvedRows = resolveRow(resolveRow(rows, 1, 'skipped'), 2, 'picked', 'sam-2');

  expect(toImportedResults(resolvedRows)).toMatchObject([
    { registrationId: 'zoe', placement: 1 },
    { registrationId: 'sam-2', placement: 2 },
  ]);
});
