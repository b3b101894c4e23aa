import { formatOrdinal } from '../../utils/numbers';

/**
 * `entries` maps a registration id to the text of its four inputs. `players`
 * are the checked-in registrations.
 *
 * @typedef {{placement: string, wins: string, losses: string, draws: string}} ResultEntry
 */

export const EMPTY_ENTRY = { placement: '', wins: '', losses: '', draws: '' };

function parseCount(text) {
  return text === '' ? null : Number(text);
}

function getPlacement(entries, player) {
  return parseCount((entries[player.id] ?? EMPTY_ENTRY).placement);
}

export function toEntries(results) {
  return Object.fromEntries(
    results.map(result => [
      result.registrationId,
      Object.fromEntries(
        Object.keys(EMPTY_ENTRY).map(field => [field, String(result[field] ?? '')]),
      ),
    ]),
  );
}

/** Builds the request's results from the players who have a placement. */
export function toResults(entries, players) {
  return players
    .filter(player => getPlacement(entries, player) !== null)
    .map(({ id }) => ({
      registrationId: id,
      placement: parseCount(entries[id].placement),
      wins: parseCount(entries[id].wins),
      losses: parseCount(entries[id].losses),
      draws: parseCount(entries[id].draws),
    }));
}

export function setEntryField(entries, registrationId, field, text) {
  const entry = entries[registrationId] ?? EMPTY_ENTRY;
  return { ...entries, [registrationId]: { ...entry, [field]: text.replace(/\D/g, '') } };
}

/** Gives an unplaced player the lowest free placement, or clears a placed one. */
export function togglePlacement(entries, players, registrationId) {
  if (entries[registrationId]?.placement) {
    return setEntryField(entries, registrationId, 'placement', '');
  }
  const usedPlacements = new Set(players.map(player => getPlacement(entries, player)));
  let placement = 1;
  while (usedPlacements.has(placement)) {
    placement += 1;
  }
  return setEntryField(entries, registrationId, 'placement', String(placement));
}

export function findUnplacedPlayers(entries, players) {
  return players.filter(player => getPlacement(entries, player) === null);
}

/** Maps each registration id with a duplicate or out-of-range placement to its message. */
export function findPlacementErrors(entries, players) {
  const playerCounts = new Map();
  for (const player of players) {
    const placement = getPlacement(entries, player);
    playerCounts.set(placement, (playerCounts.get(placement) ?? 0) + 1);
  }

  const errors = {};
  for (const { registrationId, placement } of toResults(entries, players)) {
    if (placement < 1 || placement > players.length) {
      errors[registrationId] = `Use 1 to ${players.length}`;
    } else if (playerCounts.get(placement) > 1) {
      errors[registrationId] = `Someone else is ${formatOrdinal(placement)}`;
    }
  }
  return errors;
}

/** Sorts by placement. Unplaced players come last, in their given order. */
export function sortByPlacement(entries, players) {
  const getSortKey = player => getPlacement(entries, player) ?? Number.MAX_SAFE_INTEGER;
  return [...players].sort((left, right) => getSortKey(left) - getSortKey(right));
}
