import { filterByResolution, resolveRow, toImportedResults } from './importRows';
import { saveNameMatches } from './queries';
import { addGuest, admitPlayer } from '../eventManagement/queries';
import { useEventMutation } from '../eventManagement/useEventMutation';

/** Another device, or an earlier attempt whose response was lost, may have admitted the player. */
function ignoreAlreadyCheckedIn(error) {
  if (error.code !== 'already_checked_in') {
    throw error;
  }
}

/**
 * Remembers the organizer's picks, checks in `playersToAdmit` and the guests, and resolves to the
 * results. `onRowsChange` receives each added guest, so that a retry continues after them.
 */
export function useApplyImportMutation(eventId, onRowsChange) {
  return useEventMutation(eventId, async (client, { rows, playersToAdmit, raiseCapacity }) => {
    // The server remembers a name only for a checked-in player, so admissions come first.
    for (const { id } of playersToAdmit) {
      await admitPlayer(client, { registrationId: id, raiseCapacity }).catch(
        ignoreAlreadyCheckedIn,
      );
    }

    const matches = filterByResolution(rows, 'picked').map(({ name, registrationId }) => ({
      name,
      registrationId,
    }));
    if (matches.length > 0) {
      await saveNameMatches(client, eventId, matches);
    }

    let resolvedRows = rows;
    for (const { index, name, requestId } of filterByResolution(rows, 'guest')) {
      const guest = await addGuest(client, eventId, {
        displayName: name,
        requestId,
        raiseCapacity,
      });
      resolvedRows = resolveRow(resolvedRows, index, 'matched', guest.id);
      onRowsChange(resolvedRows);
    }
    return toImportedResults(resolvedRows);
  });
}
