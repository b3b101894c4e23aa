import { formatCount } from '../../utils/numbers';

// Selectors over the API's `RoundsOverview`.

export const MIN_PLAYER_COUNT = 2;

export function getActivePlayers({ players }) {
  return players.filter(player => !player.isDropped);
}

export function getCurrentRound({ rounds }) {
  return rounds.at(-1);
}

export function indexPlayers(players) {
  return new Map(players.map(player => [player.registrationId, player]));
}

export function findOwnPlayer({ players, myRegistrationId }) {
  return players.find(player => player.registrationId === myRegistrationId);
}

export function hasDuplicateName(player) {
  return player.pairingName !== player.displayName;
}

export function findMatch(round, registrationId) {
  return round.matches.find(match => match.registrationIds.includes(registrationId));
}

/**
 * Returns the `players` of the caller's `match` and their `names`: the caller, then the opponents in
 * seat order. Rank order could change while a result, whose scores align with them, is being entered.
 */
export function getOwnTable(overview, match) {
  const playersById = indexPlayers(overview.players);
  const opponents = match.registrationIds
    .filter(id => id !== overview.myRegistrationId)
    .map(id => playersById.get(id));
  return {
    players: [findOwnPlayer(overview), ...opponents],
    names: ['You', ...opponents.map(opponent => opponent.pairingName)],
  };
}

export function isBye(match) {
  return match.registrationIds.length === 1;
}

export function hasResult(match) {
  return match.status === 'reported' || match.status === 'confirmed';
}

/** Counts the tables of `round`, without byes. Before the first round every count is 0. */
export function countTables(round) {
  const tables = round?.matches.filter(match => !isBye(match)) ?? [];
  const reportedCount = tables.filter(hasResult).length;
  return { tableCount: tables.length, reportedCount, openCount: tables.length - reportedCount };
}

export function canUndoRound(round) {
  return round.matches.every(match => isBye(match) || match.status === 'pending');
}

/** Tests whether the saved `results` place every player at their rank. */
export function matchesStandings(results, { players }) {
  const placements = new Map(results.map(result => [result.registrationId, result.placement]));
  return players.every(player => placements.get(player.registrationId) === player.rank);
}

/** An elimination match needs a winner. */
export function canDraw(settings, round) {
  return !(settings.pairingSystem === 'swiss' && round.stage === 'top_cut');
}

/** "round 4" or "semi-finals", for use inside a sentence. */
export function getNextRoundName({ rounds, nextStage, nextRoundTitle }) {
  return nextStage === 'regular' ? `round ${rounds.length + 1}` : nextRoundTitle.toLowerCase();
}

/** "Table 2", "Bye", or null when the caller is not paired in the current round. */
export function describeOwnSeat(overview) {
  const match = findMatch(getCurrentRound(overview), overview.myRegistrationId);
  if (!match) {
    return null;
  }
  return isBye(match) ? 'Bye' : `Table ${match.tableNumber}`;
}

/** "9 of 12 tables reported". */
export function describeReportedTables(round) {
  const { tableCount, reportedCount } = countTables(round);
  return `${reportedCount} of ${formatCount(tableCount, 'table')} reported`;
}

/** "2 tables have no agreed result", or null when the current round has no such table. */
export function describeOpenTables(overview) {
  const { openCount } = countTables(getCurrentRound(overview));
  return openCount > 0
    ? `${formatCount(openCount, 'table has', 'tables have')} no agreed result`
    : null;
}
