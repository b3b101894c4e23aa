import { formatCount, formatOrdinal, selectPlural } from '../../utils/numbers';

/**
 * `entries` maps a registration id to the text of its four inputs. `players`
 * are the checked-in registrations.
 *
 * @typedef {{placement: string, wins: string, losses: string, draws: string}} ResultEntry
 */

export const EMPTY_ENTRY = { placement: '', wins: '', losses: '', draws: '' };

const MISSING_PLACEMENT = 'Needs a placement';

function parseCount(text) {
  return text === '' ? null : Number(text);
}

export function getPlacement(entries, player) {
  return parseCount((entries[player.id] ?? EMPTY_ENTRY).placement);
}

function isInRange(placement, players) {
  return placement >= 1 && placement <= players.length;
}

function isSameEntry(left = EMPTY_ENTRY, right = EMPTY_ENTRY) {
  return Object.keys(EMPTY_ENTRY).every(field => left[field] === right[field]);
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

/** Returns the set of in-range placements that several players have. */
export function findDuplicatePlacements(entries, players) {
  const usedPlacements = new Set();
  const duplicatePlacements = new Set();
  for (const player of players) {
    const placement = getPlacement(entries, player);
    if (isInRange(placement, players) && usedPlacements.has(placement)) {
      duplicatePlacements.add(placement);
    }
    usedPlacements.add(placement);
  }
  return duplicatePlacements;
}

/** Maps a registration id to the message for its duplicate, out-of-range or missing placement. */
export function findRowErrors(entries, players, { requiresAllPlacements = false } = {}) {
  const duplicatePlacements = findDuplicatePlacements(entries, players);

  function getError(placement) {
    if (placement === null) {
      return requiresAllPlacements ? MISSING_PLACEMENT : null;
    }
    if (!isInRange(placement, players)) {
      return `Use 1 to ${players.length}`;
    }
    return duplicatePlacements.has(placement)
      ? `Someone else is ${formatOrdinal(placement)}`
      : null;
  }

  return Object.fromEntries(
    players
      .map(player => [player.id, getError(getPlacement(entries, player))])
      .filter(([, error]) => error !== null),
  );
}

/** Summarizes the result of `findRowErrors` in one sentence, or returns null without errors. */
export function describeErrors(errors) {
  const messages = Object.values(errors);
  if (messages.length === 0) {
    return null;
  }
  const verb = selectPlural(messages.length, 'needs', 'need');
  return messages.every(message => message === MISSING_PLACEMENT)
    ? `${formatCount(messages.length, 'player')} still ${verb} a placement`
    : `${formatCount(messages.length, 'placement')} ${verb} fixing`;
}

/** Tests for a record without a placement, which the server cannot store. */
export function hasUnplacedRecord(entries, players) {
  return findUnplacedPlayers(entries, players).some(
    ({ id }) => !isSameEntry(entries[id], EMPTY_ENTRY),
  );
}

export function areEntriesEqual(left, right) {
  return Object.keys({ ...left, ...right }).every(id => isSameEntry(left[id], right[id]));
}

/** Sorts by placement. Unplaced players come last, in their given order. */
export function sortByPlacement(entries, players) {
  const getSortKey = player => getPlacement(entries, player) ?? Number.MAX_SAFE_INTEGER;
  return [...players].sort((left, right) => getSortKey(left) - getSortKey(right));
}
