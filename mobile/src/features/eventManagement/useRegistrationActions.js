import { isEventActive } from './eventStates';
import {
  useAdmitPlayerMutation,
  useRemovePlayerMutation,
  useSetFeePaidMutation,
  useUndoCheckInMutation,
} from './queries';
import { useActionFeedback } from './useActionFeedback';
import { useOnlineActionSheet } from './useOnlineActionSheet';
import { useSeatRequest } from './useSeatRequest';
import { useConfirm, useToast } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { formatFee } from '../../utils/money';
import { useTimeFormatter } from '../../utils/useTimeFormatter';
import { removeScan } from '../checkins/checkInQueueSlice';
import { syncCheckInQueue } from '../checkins/checkInSync';
import { describeScanResult } from '../checkins/describeScanResult';
import { describePlayer } from '../checkins/registrationList';
import { submitScan } from '../checkins/submitScan';
import { useIsServerReachable } from '../connectivity/reachability';

/** What staff can do with one registration of `event`. Each function takes the registration. */
export function useRegistrationActions(event) {
  const runtime = useRuntime();
  const isServerReachable = useIsServerReachable();
  const timeFormatter = useTimeFormatter(event.store.timeZone);
  const confirm = useConfirm();
  const showToast = useToast();
  const showActionSheet = useOnlineActionSheet();
  const reportOutcome = useActionFeedback();
  const requestAdmission = useSeatRequest(useAdmitPlayerMutation(event.id));
  const feeMutation = useSetFeePaidMutation(event.id);
  const undoMutation = useUndoCheckInMutation(event.id);
  const removalMutation = useRemovePlayerMutation(event.id);

  function checkInPlayer(registration) {
    submitScan(runtime, { event, registration, isServerReachable }, result => {
      if (result.type === 'checked_in') {
        runtime.services.haptics.triggerFeedback('success');
        return;
      }
      const { title, subtitle, message, tone } = describeScanResult(
        { displayName: registration.displayName, ...result },
        event,
        timeFormatter,
      );
      showToast(`${title}. ${subtitle ?? message}`, { tone: tone === 'danger' ? tone : 'default' });
    });
  }

  async function admitPlayer({ id, displayName }) {
    if (await requestAdmission({ registrationId: id })) {
      showToast(`${displayName} is checked in`);
    }
  }

  async function undoCheckIn({ id, queuedRequestId }) {
    if (queuedRequestId && !isServerReachable) {
      runtime.store.dispatch(removeScan(queuedRequestId));
      return;
    }
    // A check-in that is still on its way would otherwise arrive after its undo.
    await syncCheckInQueue(runtime);
    await undoMutation.mutateAsync(id);
  }

  async function removePlayer({ id, displayName, userId }) {
    const isConfirmed = await confirm({
      icon: 'account-remove-outline',
      title: `Remove ${displayName}?`,
      message: `They lose their place in this event${userId ? ' and get a notification' : ''}.`,
      confirmLabel: 'Remove player',
      cancelLabel: 'Keep player',
      destructive: true,
    });
    if (isConfirmed) {
      reportOutcome(removalMutation.mutateAsync(id), `${displayName} was removed`);
    }
  }

  function openPlayerMenu(registration) {
    const { id: registrationId, status, feePaid } = registration;
    const isActive = isEventActive(event);
    showActionSheet({
      title: registration.displayName,
      message: describePlayer(registration, timeFormatter),
      actions: [
        event.feeCents > 0 && {
          icon: feePaid ? 'cash-remove' : 'cash-check',
          label: `Mark ${formatFee(event)} fee as ${feePaid ? 'unpaid' : 'paid'}`,
          onPress: () =>
            reportOutcome(feeMutation.mutateAsync({ registrationId, feePaid: !feePaid })),
        },
        isActive &&
          status === 'checked_in' && {
            icon: 'undo-variant',
            label: 'Undo check-in',
            worksOffline: Boolean(registration.queuedRequestId),
            onPress: () => reportOutcome(undoCheckIn(registration), 'Check-in undone'),
          },
        isActive &&
          status !== 'checked_in' && {
            icon: 'account-remove-outline',
            label: 'Remove from event',
            destructive: true,
            onPress: () => removePlayer(registration),
          },
      ],
    });
  }

  return {
    onCheckIn: checkInPlayer,
    onAdmit: registration => reportOutcome(admitPlayer(registration)),
    onOpenMenu: openPlayerMenu,
  };
}
