import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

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
import { cancelQueuedScan } from '../checkins/checkInSync';
import { describeScanResult } from '../checkins/describeScanResult';
import { describePlayer } from '../checkins/registrationList';
import { submitScan } from '../checkins/submitScan';
import { useIsServerReachable } from '../connectivity/reachability';

/**
 * What staff can do with one registration of `event`. Each function takes the registration.
 * `pendingIds` has the ids of the registrations with a request in progress.
 */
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
  const [pendingIds, setPendingIds] = useState([]);

  async function trackRequest({ id: registrationId, displayName }, request, successMessage) {
    setPendingIds(ids => [...ids, registrationId]);
    await reportOutcome(request, successMessage, displayName);
    setPendingIds(ids => ids.filter(id => id !== registrationId));
  }

  function checkInPlayer(registration) {
    submitScan(runtime, { event, registration, isServerReachable }, result => {
      if (result.type === 'checked_in') {
        runtime.services.haptics.triggerFeedback('success');
        AccessibilityInfo.announceForAccessibility(`${registration.displayName} is checked in`);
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

  async function undoCheckIn(registrationId) {
    if (await cancelQueuedScan(runtime, registrationId)) {
      await undoMutation.mutateAsync(registrationId);
    }
  }

  async function removePlayer(registration) {
    const { id, displayName, userId } = registration;
    const isConfirmed = await confirm({
      icon: 'account-remove-outline',
      title: `Remove ${displayName}?`,
      message: `They lose their place in this event${userId ? ' and get a notification' : ''}.`,
      confirmLabel: 'Remove player',
      cancelLabel: 'Keep player',
      destructive: true,
    });
    if (isConfirmed) {
      trackRequest(registration, removalMutation.mutateAsync(id), `${displayName} was removed`);
    }
  }

  function openPlayerMenu(registration) {
    const { id: registrationId, status, feePaid, queuedScan } = registration;
    const isActive = isEventActive(event);
    showActionSheet({
      title: registration.displayName,
      message: describePlayer(registration, timeFormatter),
      actions: [
        event.feeCents > 0 && {
          icon: feePaid ? 'cash-remove' : 'cash-check',
          label: `Mark ${formatFee(event)} fee as ${feePaid ? 'unpaid' : 'paid'}`,
          onPress: () =>
            trackRequest(
              registration,
              feeMutation.mutateAsync({ registrationId, feePaid: !feePaid }),
            ),
        },
        isActive &&
          status === 'checked_in' && {
            icon: 'undo-variant',
            label: 'Undo check-in',
            worksOffline: queuedScan?.wasSent === false,
            onPress: () =>
              trackRequest(registration, undoCheckIn(registrationId), 'Check-in undone'),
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
    pendingIds,
    onCheckIn: checkInPlayer,
    onAdmit: registration => trackRequest(registration, admitPlayer(registration)),
    onOpenMenu: openPlayerMenu,
  };
}
