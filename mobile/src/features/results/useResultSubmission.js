import { useState } from 'react';

import { useFinalizeEventMutation, useSaveResultsMutation } from './queries';
import { findUnplacedPlayers, toResults } from './resultEntries';
import { ApiError } from '../../api';
import { useConfirm, useToast } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { formatCount } from '../../utils/numbers';
import { selectQueuedEventScans } from '../checkins/checkInQueueSlice';
import { syncCheckInQueue } from '../checkins/checkInSync';
import { getEventRegistrationsOptions } from '../checkins/queries';
import { filterByStatus } from '../checkins/registrationList';
import { useActionFeedback } from '../eventManagement/useActionFeedback';
import { describeOpenTables } from '../rounds/overview';
import { fetchRounds } from '../rounds/queries';

function describeFinalization(registrations) {
  const playerCount = filterByStatus(registrations, 'checked_in').length;
  const absentNames = filterByStatus(registrations, 'registered').map(
    ({ displayName }) => displayName,
  );
  const summary = `Standings are published for ${formatCount(playerCount, 'player')}, and XP and badges are awarded.`;
  return absentNames.length === 0
    ? summary
    : `${summary}\n\nMarked as a no-show: ${absentNames.join(', ')}.`;
}

function getFinalizeConfirmation(registrations, roundsOverview) {
  const warning = describeOpenTables(roundsOverview);
  const message = describeFinalization(registrations);
  return warning === null
    ? { icon: 'trophy-outline', title: 'Finalize the results?', message, confirmLabel: 'Finalize' }
    : {
        icon: 'alert-outline',
        title: warning,
        message: `Finish the round first, or finalize these placements as they are.\n\n${message}`,
        confirmLabel: 'Finalize anyway',
        destructive: true,
      };
}

/**
 * Saves or finalizes `draft`, a value of `useResultDraft`. `onIncomplete` is called when the current
 * list has a checked-in player whom the draft does not place.
 */
export function useResultSubmission(eventId, draft, { onIncomplete, onFinalized }) {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const reportOutcome = useActionFeedback();
  const [pendingAction, setPendingAction] = useState(null);
  const saveMutation = useSaveResultsMutation(eventId);
  const finalizeMutation = useFinalizeEventMutation(eventId);

  async function syncQueuedCheckIns() {
    await syncCheckInQueue(runtime);
    if (selectQueuedEventScans(runtime.store.getState(), eventId).length > 0) {
      throw new ApiError({ message: 'Some check-ins haven’t synced yet. Try again in a moment.' });
    }
  }

  async function resolveConflict(currentRevision) {
    const shouldOverwrite = await confirm({
      icon: 'cellphone-link',
      title: 'Results changed on another device',
      message: 'Saving now replaces them. To see them instead, discard your changes.',
      confirmLabel: 'Replace with mine',
      cancelLabel: 'Don’t save',
      destructive: true,
    });
    return shouldOverwrite && saveDraft(currentRevision);
  }

  /** Resolves to whether the draft was saved. */
  async function saveDraft(revision = draft.revision) {
    try {
      const results = toResults(draft.entries, draft.sortedPlayers);
      const savedResults = await saveMutation.mutateAsync({ results, revision });
      draft.markSaved(draft.entries, savedResults.revision);
      return true;
    } catch (error) {
      if (error.code !== 'results_conflict') {
        throw error;
      }
      return resolveConflict(error.details.revision);
    }
  }

  async function saveResults() {
    await syncQueuedCheckIns();
    if (await saveDraft()) {
      showToast('Results saved');
    }
  }

  async function finalizeEvent() {
    await syncQueuedCheckIns();
    const registrations = await runtime.queryClient.fetchQuery(
      getEventRegistrationsOptions(runtime.apiClient, eventId),
    );
    if (
      findUnplacedPlayers(draft.entries, filterByStatus(registrations, 'checked_in')).length > 0
    ) {
      onIncomplete();
      return;
    }
    const roundsOverview = await fetchRounds(runtime.apiClient, eventId);
    const isConfirmed = await confirm({
      ...getFinalizeConfirmation(registrations, roundsOverview),
      cancelLabel: 'Not yet',
    });
    if (isConfirmed && (await saveDraft())) {
      await finalizeMutation.mutateAsync();
      draft.discardEdits();
      showToast('Results are final and XP is awarded');
      onFinalized();
    }
  }

  async function runAction(name, action) {
    setPendingAction(name);
    await reportOutcome(action());
    setPendingAction(null);
  }

  return {
    isSaving: pendingAction === 'save',
    isFinalizing: pendingAction === 'finalize',
    saveResults: () => runAction('save', saveResults),
    finalizeEvent: () => runAction('finalize', finalizeEvent),
  };
}
