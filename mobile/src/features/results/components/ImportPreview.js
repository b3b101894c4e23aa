import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { ImportRow } from './ImportRow';
import { PlayerMatchPicker } from './PlayerMatchPicker';
import { getErrorMessage } from '../../../api';
import { Banner, Button, Footer, useConfirm } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount, selectPlural } from '../../../utils/numbers';
import { filterByStatus } from '../../checkins/registrationList';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import {
  filterByResolution,
  findPlayersToAdmit,
  isUnknownRow,
  resolveRow,
  resolveUnknownRowsAsGuests,
} from '../importRows';
import { selectResultDraft } from '../resultDraftsSlice';
import { useApplyImportMutation } from '../useApplyImportMutation';

const REPLACE_CONFIRMATION = {
  icon: 'file-import-outline',
  title: 'Replace your unsaved results?',
  message: 'These standings replace every placement and record that you entered.',
  confirmLabel: 'Replace results',
  cancelLabel: 'Keep mine',
  destructive: true,
};

function describeOutcome(rows, registrations) {
  const matchedIds = new Set(rows.map(row => row.registrationId));
  const unlistedCount = filterByStatus(registrations, 'checked_in').filter(
    ({ id }) => !matchedIds.has(id),
  ).length;
  return unlistedCount > 0
    ? `${formatCount(unlistedCount, 'checked-in player')} ${selectPlural(unlistedCount, 'has', 'have')} no row yet.`
    : 'You can still edit the results before you finalize.';
}

/** Shows how `rows` match the event's players, and passes the results to `onApplied`. */
export function ImportPreview({ event, registrations, rows, onRowsChange, onApplied }) {
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const isServerReachable = useIsServerReachable();
  const hasResultDraft = useSelector(state => Boolean(selectResultDraft(state, event.id)));
  const applyMutation = useApplyImportMutation(event.id, onRowsChange);
  const [selectedRow, setSelectedRow] = useState(null);

  const playerNames = new Map(registrations.map(({ id, displayName }) => [id, displayName]));
  const undecidedRows = filterByResolution(rows, null);
  const undecidedCount = undecidedRows.length;
  const unknownCount = rows.filter(isUnknownRow).length;

  async function applyImport() {
    if (hasResultDraft && !(await confirm(REPLACE_CONFIRMATION))) {
      return;
    }
    const playersToAdmit = findPlayersToAdmit(rows, registrations);
    const seatCount =
      event.registeredCount +
      filterByStatus(playersToAdmit, 'waitlisted').length +
      filterByResolution(rows, 'guest').length;
    const raiseCapacity = seatCount > event.capacity;
    const canApply =
      !raiseCapacity ||
      (await confirm({
        icon: 'seat-outline',
        title: 'Not enough seats',
        message: `Raise the capacity from ${event.capacity} to ${seatCount}?`,
        confirmLabel: 'Raise capacity',
      }));
    if (canApply) {
      applyMutation.mutate({ rows, playersToAdmit, raiseCapacity }, { onSuccess: onApplied });
    }
  }

  return (
    <>
      <ConnectionBanner message="Offline – importing needs a connection" style={styles.banner} />
      <Banner
        tone={undecidedCount > 0 ? 'warning' : 'success'}
        message={
          undecidedCount > 0
            ? `${formatCount(undecidedCount, 'name')} to match`
            : 'Every name is matched'
        }
        actionLabel={unknownCount > 1 ? `Add ${unknownCount} guests` : undefined}
        onAction={() => onRowsChange(resolveUnknownRowsAsGuests(rows))}
        style={styles.banner}
      />
      <FlashList
        data={rows}
        keyExtractor={row => String(row.index)}
        renderItem={({ item }) => (
          <ImportRow
            row={item}
            playerName={playerNames.get(item.registrationId)}
            onPress={setSelectedRow}
          />
        )}
      />
      <Footer
        note={
          applyMutation.isError ? (
            <Banner tone="danger" message={getErrorMessage(applyMutation.error)} />
          ) : (
            describeOutcome(rows, registrations)
          )
        }
      >
        <Button
          label="Use these standings"
          blocked={undecidedCount > 0}
          loading={applyMutation.isPending}
          disabled={!isServerReachable}
          onPress={() => (undecidedCount > 0 ? setSelectedRow(undecidedRows[0]) : applyImport())}
        />
      </Footer>
      {selectedRow && (
        <PlayerMatchPicker
          row={selectedRow}
          rows={rows}
          players={registrations}
          timeZone={event.store.timeZone}
          onResolve={(resolution, registrationId) =>
            onRowsChange(resolveRow(rows, selectedRow.index, resolution, registrationId))
          }
          onClose={() => setSelectedRow(null)}
        />
      )}
    </>
  );
}

const createStyles = theme => ({
  banner: { marginVertical: theme.spacing[1], marginHorizontal: theme.size.screenPadding },
});
