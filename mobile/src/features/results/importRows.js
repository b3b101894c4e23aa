import { createRandomId } from '../../utils/randomId';
import { normalizeText } from '../../utils/text';
import { filterByStatus } from '../checkins/registrationList';

/**
 * A row of imported standings with the organizer's decision. `resolution` is `matched` by the
 * server, `picked` by the organizer, `guest`, `skipped`, or null while undecided. `requestId`
 * keeps a retry from adding the row's guest twice.
 *
 * @typedef {import('../../api/schema').ImportedResult & {index: number, requestId: string, resolution: string | null}} ImportRow
 */

function filterAbsentPlayers(registrations) {
  return filterByStatus(registrations, 'registered', 'waitlisted');
}

/**
 * The server matches checked-in players only. An absent player of the same name becomes a
 * candidate, so that someone who missed the check-in is not added again as a guest without XP.
 */
export function createImportRows(importedResults, registrations) {
  const absentPlayers = filterAbsentPlayers(registrations).map(({ id, displayName }) => ({
    id,
    name: normalizeText(displayName),
  }));
  const findAbsentIds = name =>
    absentPlayers.filter(player => player.name === name).map(player => player.id);

  return importedResults.map((result, index) => ({
    ...result,
    index,
    requestId: createRandomId(),
    candidates: [...result.candidates, ...findAbsentIds(normalizeText(result.name))],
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

/** Returns the players who have a row but are not checked in. */
export function findPlayersToAdmit(rows, registrations) {
  const matchedIds = new Set(rows.map(row => row.registrationId));
  return filterAbsentPlayers(registrations).filter(({ id }) => matchedIds.has(id));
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
