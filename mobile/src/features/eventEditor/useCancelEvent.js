import { countRecipients } from './eventForm';
import { useCancelEventMutation } from './queries';
import { useScopeSelection } from './useScopeSelection';
import { useConfirm, useErrorToast, useToast } from '../../components';
import { formatCount } from '../../utils/numbers';

function getDeletionTexts(draft, scope) {
  if (scope === 'following') {
    return {
      title: `Delete this draft and ${formatCount(draft.laterOccurrenceCount, 'later date')}?`,
      message:
        'Any date that you already published is cancelled, and its players are notified. This can’t be undone.',
      confirmLabel: 'Delete drafts',
      cancelLabel: 'Keep drafts',
      successMessage: 'Drafts deleted',
    };
  }
  return {
    title: 'Delete this draft?',
    message: 'This can’t be undone.',
    confirmLabel: 'Delete draft',
    cancelLabel: 'Keep draft',
    successMessage: 'Draft deleted',
  };
}

function getCancellationTexts(event, scope) {
  if (scope === 'following') {
    const eventCount = event.laterOccurrenceCount + 1;
    return {
      title: `Cancel ${eventCount} events?`,
      message: 'Everyone who signed up will be notified. This can’t be undone.',
      confirmLabel: 'Cancel events',
      cancelLabel: 'Keep events',
      successMessage: `${eventCount} events cancelled`,
    };
  }
  const playerCount = countRecipients(event);
  const notice =
    playerCount > 0
      ? `${formatCount(playerCount, 'player')} will be notified.`
      : 'Nobody needs to be notified.';
  return {
    title: 'Cancel this event?',
    message: `${notice} This can’t be undone.`,
    confirmLabel: 'Cancel event',
    cancelLabel: 'Keep event',
    successMessage: 'Event cancelled',
  };
}

/** Returns `cancelEvent(event)`, which asks first. Cancelling a draft deletes it. */
export function useCancelEvent({ onCancelled } = {}) {
  const cancellation = useCancelEventMutation();
  const selectScope = useScopeSelection();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  async function confirmCancellation(event, scope) {
    const getTexts = event.state === 'draft' ? getDeletionTexts : getCancellationTexts;
    const { successMessage, ...texts } = getTexts(event, scope);
    const isConfirmed = await confirm({
      ...texts,
      icon: 'calendar-remove-outline',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    cancellation.mutate(
      { eventId: event.id, scope },
      {
        onSuccess: () => {
          showToast(successMessage);
          onCancelled?.(event);
        },
        onError: showError,
      },
    );
  }

  return function cancelEvent(event) {
    const title = event.state === 'draft' ? 'Delete which drafts?' : 'Cancel which events?';
    selectScope(event, title, scope => confirmCancellation(event, scope));
  };
}
