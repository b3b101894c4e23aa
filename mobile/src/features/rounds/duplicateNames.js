import { normalizeText } from '../../utils/text';
import { describePlayer, filterByStatus } from '../checkins/registrationList';

/**
 * Numbers the `players` who share a name ("Sam #2") and gives each a `description`. The numbers
 * follow the check-in order, so that a late entry changes none.
 */
export function labelDuplicateNames(players, registrations, timeFormatter) {
  const candidates = filterByStatus(registrations, 'checked_in')
    .filter(registration => registration.hasDuplicateName)
    .sort((left, right) => Date.parse(left.checkedInAt) - Date.parse(right.checkedInAt));
  const registrationsByName = new Map();
  for (const registration of candidates) {
    const name = normalizeText(registration.displayName);
    registrationsByName.set(name, [...(registrationsByName.get(name) ?? []), registration]);
  }

  return players.map(player => {
    const duplicates = registrationsByName.get(normalizeText(player.displayName)) ?? [];
    const index = duplicates.findIndex(({ id }) => id === player.registrationId);
    if (duplicates.length < 2 || index < 0) {
      return player;
    }
    return {
      ...player,
      displayName: `${player.displayName} #${index + 1}`,
      description: describePlayer(duplicates[index], timeFormatter),
    };
  });
}
