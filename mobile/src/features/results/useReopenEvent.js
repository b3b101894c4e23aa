import { useReopenEventMutation } from './queries';
import { getServerNow } from '../../api';
import { useConfirm } from '../../components';
import { DAY_MS } from '../../utils/durations';
import { useActionFeedback } from '../eventManagement/useActionFeedback';

const REOPEN_WINDOW_MS = 14 * DAY_MS;

export function getReopenDeadline(event) {
  return Date.parse(event.finalizedAt) + REOPEN_WINDOW_MS;
}

export function canReopenEvent(event) {
  return event.state === 'finalized' && getServerNow() < getReopenDeadline(event);
}

export function useReopenEvent(eventId) {
  const confirm = useConfirm();
  const reportOutcome = useActionFeedback();
  const { mutateAsync, isPending } = useReopenEventMutation(eventId);

  async function reopenEvent() {
    const isConfirmed = await confirm({
      icon: 'lock-open-variant-outline',
      title: 'Reopen this event?',
      message:
        'You can correct check-ins and placements. XP and badges are worked out again when you finalize.',
      confirmLabel: 'Reopen event',
    });
    if (isConfirmed) {
      reportOutcome(mutateAsync(), 'Reopened. Finalize again when you’re done.');
    }
  }

  return { reopenEvent, isPending };
}
