import { indexPlayers } from './overview';
import { formatCount } from '../../utils/numbers';
import { compareText, joinDetails } from '../../utils/text';

// `tables` is an array of arrays of registration ids. Its last table is the one being filled.

export const EMPTY_TABLES = [[]];

/** Sorts by points, then by name, since the tiebreakers' order makes a name hard to find. */
export function sortForPairing(players) {
  return [...players].sort(
    (left, right) =>
      right.matchPoints - left.matchPoints || compareText(left.pairingName, right.pairingName),
  );
}

/** Ends the table that is being filled, also with free seats. A table of one is a bye. */
export function closeTable(tables) {
  return tables.at(-1).length > 0 ? [...tables, []] : tables;
}

/** Seats a free player at the table being filled, or clears the table of a seated player. */
export function togglePlayer(tables, registrationId, tableSize) {
  const closedTables = tables.slice(0, -1);
  const openTable = tables.at(-1);
  if (openTable.includes(registrationId)) {
    return [...closedTables, []];
  }
  if (closedTables.some(table => table.includes(registrationId))) {
    return tables.filter(table => !table.includes(registrationId));
  }
  const nextTables = [...closedTables, [...openTable, registrationId]];
  return openTable.length + 1 >= tableSize ? closeTable(nextTables) : nextTables;
}

/** Clears each table that seats someone who is not among `players`, as after a drop. */
export function clearInvalidTables(tables, players) {
  const playersById = indexPlayers(players);
  const isValid = table => table.every(id => playersById.has(id));
  return isValid(tables.at(-1)) ? tables.filter(isValid) : [...tables.filter(isValid), []];
}

/** The server numbers byes like tables, so they go last and the labels keep their numbers. */
export function toRequestTables(tables) {
  return [
    ...tables.filter(table => table.length > 1),
    ...tables.filter(table => table.length === 1),
  ];
}

/** Maps each seated registration id to "Table 2" or "Bye". */
export function getSeatLabels(tables) {
  const playedTables = tables.filter(table => table.length > 1 || table === tables.at(-1));
  return new Map(
    tables.flatMap(table => {
      const tableIndex = playedTables.indexOf(table);
      return table.map(id => [id, tableIndex < 0 ? 'Bye' : `Table ${tableIndex + 1}`]);
    }),
  );
}

/** Maps each registration id to the ids of everyone who shared a table with it in `rounds`. */
export function indexOpponents(rounds) {
  const opponentsById = new Map();
  for (const { registrationIds } of rounds.flatMap(round => round.matches)) {
    for (const id of registrationIds) {
      const otherIds = registrationIds.filter(otherId => otherId !== id);
      opponentsById.set(id, [...(opponentsById.get(id) ?? []), ...otherIds]);
    }
  }
  return opponentsById;
}

/** Maps each registration id that is seated with earlier opponents to their ids. */
export function findRematches(tables, opponentsById) {
  const entries = tables.flatMap(table =>
    table.map(id => [id, table.filter(otherId => opponentsById.get(id)?.includes(otherId))]),
  );
  return new Map(entries.filter(([, opponentIds]) => opponentIds.length > 0));
}

/** "3 tables · 1 rematch · 1 bye · 2 sitting out". */
export function describeTables(tables, playerCount, rematches) {
  const rematchCount = tables.filter(table => table.some(id => rematches.has(id))).length;
  const byeCount = tables.filter(table => table.length === 1).length;
  const unseatedCount = playerCount - tables.flat().length;
  return joinDetails(
    formatCount(tables.filter(table => table.length > 1).length, 'table'),
    rematchCount > 0 && formatCount(rematchCount, 'rematch', 'rematches'),
    byeCount > 0 && formatCount(byeCount, 'bye'),
    unseatedCount > 0 && `${unseatedCount} sitting out`,
  );
}
