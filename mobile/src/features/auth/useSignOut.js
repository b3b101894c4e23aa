import { useConfirm } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { formatCount, selectPlural } from '../../utils/numbers';
import { selectQueuedScanCount } from '../checkins/checkInQueueSlice';
import { useIsServerReachable } from '../connectivity/reachability';
import { fetchClosedEventIds } from '../events/queries';
import { selectResultDraftEventIds } from '../results/resultDraftsSlice';

/** Returns the question to ask when signing out would lose something, otherwise `null`. */
function getSignOutWarning(state, { isServerReachable, closedEventIds }) {
  const queuedScanCount = selectQueuedScanCount(state);
  if (queuedScanCount > 0) {
    const verb = selectPlural(queuedScanCount, 'hasn’t', 'haven’t');
    return {
      title: `${formatCount(queuedScanCount, 'check-in')} ${verb} synced`,
      message: 'Unsynced check-ins are only on this phone. Signing out now deletes them.',
    };
  }
  if (selectResultDraftEventIds(state).some(eventId => !closedEventIds.includes(eventId))) {
    return {
      title: 'You have unsaved results',
      message: 'Unsaved results are only on this phone. Signing out now deletes them.',
    };
  }
  if (!isServerReachable) {
    return {
      title: 'Sign out while offline?',
      message:
        'Your saved events and QR codes leave this phone, and you’ll need a connection to sign in again.',
    };
  }
  return null;
}

/** Returns a function that signs out, and resolves to `false` if the user decides not to. */
export function useSignOut() {
  const { apiClient, sessionManager, store } = useRuntime();
  const isServerReachable = useIsServerReachable();
  const confirm = useConfirm();

  return async function signOut() {
    const closedEventIds = isServerReachable
      ? await fetchClosedEventIds(apiClient, selectResultDraftEventIds(store.getState()))
      : [];
    const warning = getSignOutWarning(store.getState(), { isServerReachable, closedEventIds });
    const isConfirmed =
      warning === null ||
      (await confirm({
        ...warning,
        icon: 'cloud-off-outline',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (isConfirmed) {
      await sessionManager.signOut();
    }
    return isConfirmed;
  };
}
