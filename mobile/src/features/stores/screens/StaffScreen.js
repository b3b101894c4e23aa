import {
  Avatar,
  Button,
  Footer,
  Header,
  IconButton,
  IconLabel,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenScrollView,
  SkeletonList,
  Tag,
  useConfirm,
  useErrorToast,
} from '../../../components';
import { useHasRowArtwork } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useCurrentUser } from '../../accounts/queries';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { InvitationCard } from '../components/InvitationCard';
import {
  useCreateInvitationMutation,
  useRemoveStaffMemberMutation,
  useStaffQuery,
} from '../organizerQueries';

const LEAVE_CONFIRMATION = {
  title: 'Leave this store?',
  message: 'You’ll need a new code from the owner to come back.',
  confirmLabel: 'Leave store',
};

function getMemberName(member) {
  return member.displayName ?? member.email;
}

function getRemovalConfirmation(member) {
  return {
    title: `Remove ${getMemberName(member)}?`,
    message: 'They lose access to your events and players at once.',
    confirmLabel: 'Remove from staff',
  };
}

export function StaffScreen() {
  const user = useCurrentUser();
  const createInvitation = useCreateInvitationMutation();
  const staffQuery = useStaffQuery({ isPolling: createInvitation.isSuccess });
  const removeMember = useRemoveStaffMemberMutation();
  const isServerReachable = useIsServerReachable();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const isOwner = staffQuery.data?.some(member => member.isOwner && member.userId === user.id);

  async function confirmRemoval(userId, confirmation) {
    if (await confirm({ ...confirmation, icon: 'account-remove-outline', destructive: true })) {
      removeMember.mutate(userId, { onError: showError });
    }
  }

  function renderMemberAction(member) {
    if (member.isOwner) {
      return <Tag label="Owner" tone="brand" />;
    }
    return isOwner ? (
      <IconButton
        variant="filled"
        icon="account-remove-outline"
        label={`Remove ${getMemberName(member)}`}
        disabled={!isServerReachable || removeMember.isPending}
        onPress={() => confirmRemoval(member.userId, getRemovalConfirmation(member))}
      />
    ) : null;
  }

  return (
    <Screen>
      <Header title="Staff" />
      <QueryView
        query={staffQuery}
        skeleton={
          <ScreenScrollView scrollEnabled={false}>
            <SkeletonList rowCount={3} leadingSize={40} round />
          </ScreenScrollView>
        }
      >
        {staff => (
          <>
            <ScreenScrollView onRefresh={staffQuery.refetch}>
              {createInvitation.data && <InvitationCard invitation={createInvitation.data} />}
              <ListGroup>
                {staff.map(member => (
                  <MemberRow
                    key={member.userId}
                    member={member}
                    isCurrentUser={member.userId === user.id}
                    trailing={renderMemberAction(member)}
                  />
                ))}
              </ListGroup>
              <IconLabel
                icon="shield-account-outline"
                label="Staff can edit events, check players in and enter results. Only the owner can invite or remove them."
              />
            </ScreenScrollView>
            <Footer note={<ConnectionBanner />}>
              {isOwner ? (
                <Button
                  label="Invite staff"
                  icon="account-plus-outline"
                  disabled={!isServerReachable}
                  loading={createInvitation.isPending}
                  onPress={() => createInvitation.mutate(undefined, { onError: showError })}
                />
              ) : (
                <Button
                  label="Leave this store"
                  variant="secondary"
                  disabled={!isServerReachable}
                  loading={removeMember.isPending}
                  onPress={() => confirmRemoval(user.id, LEAVE_CONFIRMATION)}
                />
              )}
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function MemberRow({ member, isCurrentUser, trailing }) {
  const hasArtwork = useHasRowArtwork();
  const name = getMemberName(member);
  return (
    <ListRow
      leading={
        hasArtwork && (
          <Avatar name={name} avatarUrl={member.avatarUrl} highlighted={isCurrentUser} />
        )
      }
      title={name}
      subtitle={joinDetails(
        isCurrentUser ? 'You' : member.displayName && member.email,
        `Joined ${formatDate(member.joinedAt, 'dayMonthYear')}`,
      )}
      trailing={trailing}
    />
  );
}
