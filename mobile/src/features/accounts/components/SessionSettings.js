import { useSelector } from 'react-redux';

import { ListGroup, ListRow, useConfirm, useToast } from '../../../components';
import { formatCount } from '../../../utils/numbers';
import { useSignOut } from '../../auth/useSignOut';
import { useToastCallbacks } from '../../auth/useToastCallbacks';
import { selectQueuedScanCount } from '../../checkins/checkInQueueSlice';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useCurrentUser } from '../queries';
import { useDeleteAccountMutation } from '../settingsQueries';

function buildDeletionMessage({ role, closesStore, queuedScanCount }) {
  return [
    'You’ll be signed out now, and your personal data will be removed within 30 days.',
    role === 'player' && 'Past results stay, shown as “Deleted player”.',
    closesStore &&
      'You’re the last organizer, so your store will close and its upcoming events will be cancelled.',
    queuedScanCount > 0 && `${formatCount(queuedScanCount, 'unsynced check-in')} will be lost.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function DeleteAccountRow() {
  const { role } = useCurrentUser();
  const queuedScanCount = useSelector(selectQueuedScanCount);
  const isServerReachable = useIsServerReachable();
  const confirm = useConfirm();
  const showToast = useToast();
  const toastCallbacks = useToastCallbacks();
  const mutation = useDeleteAccountMutation({
    confirmDeletion: ({ closesStore }) =>
      confirm({
        title: 'Delete your account?',
        message: buildDeletionMessage({ role, closesStore, queuedScanCount }),
        icon: 'trash-can-outline',
        confirmLabel: 'Delete my account',
        cancelLabel: 'Keep my account',
        destructive: true,
      }),
    onDeleted: () => showToast('Your account has been deleted.'),
  });

  return (
    <ListRow
      icon="trash-can-outline"
      title="Delete my account"
      tone="danger"
      hasChevron={false}
      disabled={!isServerReachable || mutation.isPending}
      onPress={() => mutation.mutate(undefined, toastCallbacks)}
    />
  );
}

export function SessionSettings() {
  const signOut = useSignOut();
  return (
    <ListGroup>
      <ListRow icon="logout" title="Sign out" hasChevron={false} onPress={signOut} />
      <DeleteAccountRow />
    </ListGroup>
  );
}
