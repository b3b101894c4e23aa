/**
 * A row of imported standings with the organizer's decision. `resolution` is `matched` by the
 * server, `picked` by the organizer, `guest`, `skipped`, or null while undecided.
 *
 * @typedef {import('../../api/schema').ImportedResult & {index: number, resolution: string | null}} ImportRow
 */

export function createImportRows(importedResults) {
  return importedResults.map((result, index) => ({
    ...result,
    index,
    resolution: result.registrationId ? 'matched' : null,
  }));
}

/** Decides the row at `index`. A row that had the same `registrationId` becomes undecided. */
export function resolveRow(rows, index, resolution, registrationId = null) {
  return rows.map(row => {
    if (row.index === index) {
      return { ...row, resolution, registrationId };
    }
    return registrationId !== null && row.registrationId === registrationId
      ? { ...row, resolution: null, registrationId: null }
      : row;
  });
}

/** Tests whether `row` is undecided and resembles no checked-in player. */
export function isUnknownRow(row) {
  return row.resolution === null && row.candidates.length === 0;
}

export function resolveUnknownRowsAsGuests(rows) {
  return rows.map(row => (isUnknownRow(row) ? { ...row, resolution: 'guest' } : row));
}

export function filterByResolution(rows, resolution) {
  return rows.filter(row => row.resolution === resolution);
}

/** Converts fully resolved `rows`. Each skipped row moves the players below it up by one. */
export function toImportedResults(rows) {
  const skippedRows = filterByResolution(rows, 'skipped');
  return rows
    .filter(row => row.resolution !== 'skipped')
    .map(({ registrationId, placement, wins, losses, draws }) => ({
      registrationId,
      placement: placement - skippedRows.filter(skipped => skipped.placement < placement).length,
      wins,
      losses,
      draws,
    }));
}
