import { findDuplicatePlacements, getPlacement } from './resultEntries';
import { formatCount } from '../../utils/numbers';

/** Returns the distinct positive placements of `players`, in ascending order. */
function getUsedPlacements(entries, players) {
  const placements = new Set(players.map(player => getPlacement(entries, player)));
  return [...placements].filter(placement => placement > 0).sort((left, right) => left - right);
}

/** Replaces each positive placement of `players` with the result of `getNewPlacement`. */
function mapPlacements(entries, players, getNewPlacement) {
  const newEntries = { ...entries };
  for (const player of players) {
    const placement = getPlacement(entries, player);
    if (placement > 0) {
      newEntries[player.id] = {
        ...entries[player.id],
        placement: String(getNewPlacement(placement)),
      };
    }
  }
  return newEntries;
}

/** Returns the unused in-range placements that precede a used one, in ascending order. */
export function findGaps(entries, players) {
  const usedPlacements = new Set(getUsedPlacements(entries, players));
  const maxPlacement = Math.max(...usedPlacements);
  return players
    .map((_, index) => index + 1)
    .filter(placement => placement < maxPlacement && !usedPlacements.has(placement));
}

/** Renumbers the placements from 1, in their order. Duplicates remain duplicates. */
export function closeGaps(entries, players) {
  const usedPlacements = getUsedPlacements(entries, players);
  return mapPlacements(entries, players, placement => usedPlacements.indexOf(placement) + 1);
}

/**
 * Keeps the duplicate placement of `registrationId`, and shifts the other players by one from there
 * to a free placement: the next gap, else the previous gap, else the one after the last in use.
 * Gaps come first because a moved player leaves one.
 */
export function shiftOtherPlayers(entries, players, registrationId) {
  const keptPlacement = getPlacement(entries, { id: registrationId });
  if (!findDuplicatePlacements(entries, players).has(keptPlacement)) {
    return entries;
  }
  const gaps = findGaps(entries, players);
  const freePlacement =
    gaps.find(gap => gap > keptPlacement) ??
    gaps.at(-1) ??
    getUsedPlacements(entries, players).at(-1) + 1;
  const rangeStart = Math.min(keptPlacement, freePlacement);
  const rangeEnd = Math.max(keptPlacement, freePlacement);
  const offset = Math.sign(freePlacement - keptPlacement);

  return mapPlacements(
    entries,
    players.filter(({ id }) => id !== registrationId),
    placement =>
      placement >= rangeStart && placement <= rangeEnd ? placement + offset : placement,
  );
}

/** Summarizes the difference that a shift made, such as "9 players moved down". */
export function describeShift(entries, shiftedEntries, players) {
  const offsets = players
    .map(player => getPlacement(shiftedEntries, player) - getPlacement(entries, player))
    .filter(offset => offset !== 0);
  return `${formatCount(offsets.length, 'player')} moved ${offsets[0] > 0 ? 'down' : 'up'}`;
}
