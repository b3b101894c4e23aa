import { memo } from 'react';
import { View } from 'react-native';

import { Avatar, Button, Icon, Tag, Text, Touchable } from '../../../components';
import { useHasRowArtwork, useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { describePlayer } from '../../checkins/registrationList';

const ROW_MIN_HEIGHT = 64;

function describeStatus(registration, hasCheckInOpened, { formatTime }) {
  switch (registration.status) {
    case 'checked_in':
      return joinDetails(
        registration.isWalkIn ? 'Walk-in' : 'Checked in',
        formatTime(registration.checkedInAt),
        registration.queuedScan && 'Queued',
      );
    case 'waitlisted':
      return `Waitlist #${registration.waitlistPosition}`;
    case 'no_show':
      return 'No-show';
    default:
      return hasCheckInOpened ? 'Not here yet' : 'Registered';
  }
}

/**
 * `onCheckIn` and `onAdmit` are undefined while the event does not allow them. Admission is for the
 * waitlist, and for a registered player once the check-in window has closed.
 */
export const RegistrationRow = memo(function RegistrationRowContent({
  registration,
  timeFormatter,
  isServerReachable,
  isPending,
  onOpenMenu,
  onCheckIn,
  onAdmit,
}) {
  const styles = useStyles(createStyles);
  const hasArtwork = useHasRowArtwork();
  const { displayName, status, queuedScan } = registration;
  const needsAdmission = status === 'waitlisted' || (status === 'registered' && !onCheckIn);
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onOpenMenu(registration)} style={styles.player}>
        {hasArtwork && <Avatar name={displayName} avatarUrl={registration.avatarUrl} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="bodySmall" tone={status === 'waitlisted' ? 'warning' : 'muted'}>
            {isPending ? 'Saving…' : describeStatus(registration, Boolean(onAdmit), timeFormatter)}
          </Text>
          {registration.hasDuplicateName && (
            <Text variant="caption" tone="muted">
              {describePlayer(registration, timeFormatter)}
            </Text>
          )}
        </View>
        {registration.feePaid && <Tag label="Paid" />}
        {status === 'checked_in' && (
          <Icon
            name={queuedScan ? 'clock-check-outline' : 'check-circle'}
            tone={queuedScan ? 'warning' : 'success'}
            size={26}
          />
        )}
      </Touchable>
      {status === 'registered' && onCheckIn && (
        <Button
          compact
          variant="secondary"
          label="Check in"
          aria-label={`Check in ${displayName}`}
          disabled={isPending}
          onPress={() => onCheckIn(registration)}
        />
      )}
      {needsAdmission && onAdmit && (
        <Button
          compact
          variant="secondary"
          label="Admit"
          aria-label={`Admit ${displayName}`}
          icon={isServerReachable ? undefined : 'cloud-off-outline'}
          disabled={isPending || !isServerReachable}
          onPress={() => onAdmit(registration)}
        />
      )}
    </View>
  );
});

const createStyles = theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    marginHorizontal: theme.size.screenPadding,
    borderBottomWidth: 1,
    borderBottomColor: theme.color.stroke.default,
  },
  player: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingVertical: theme.spacing[2],
  },
  texts: { flex: 1 },
});
