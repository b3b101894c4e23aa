import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Card, IconLabel, ProgressBar, Text, useConfirm } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { getCheckInOpensAt } from '../../../utils/eventWindows';
import { useNow } from '../../../utils/useNow';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { countAttendance } from '../../checkins/registrationList';
import { useIsServerReachable } from '../../connectivity/reachability';
import { usePrefetchResults } from '../../results/queries';
import { selectResultDraft } from '../../results/resultDraftsSlice';
import { useStartEventMutation } from '../queries';
import { useActionFeedback } from '../useActionFeedback';

/** Counts seats before check-in opens and arrivals after, beside the event's next step. */
export function AttendanceCard({ event, registrations }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const hasResultDraft = useSelector(state => Boolean(selectResultDraft(state, event.id)));
  const { formatDateTime } = useTimeFormatter(event.store.timeZone);
  const opensAt = getCheckInOpensAt(event);
  const isEarly = useNow() < opensAt;
  const { checkedInCount, seatedCount } = countAttendance(registrations);
  const { count, total, label, color } = isEarly
    ? {
        count: seatedCount,
        total: event.capacity,
        label: 'seats taken',
        color: theme.category[event.game.category].fill,
      }
    : {
        count: checkedInCount,
        total: seatedCount,
        label: 'checked in',
        color: theme.color.success.fill,
      };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible>
          <View style={styles.counts}>
            <Text variant="display">{count}</Text>
            <Text variant="headingSmall" tone="muted">
              of {total}
            </Text>
          </View>
          <Text variant="bodySmall" tone="muted">
            {label}
          </Text>
        </View>
        {event.state === 'published' ? (
          <StartEventButton eventId={event.id} isEarly={isEarly} />
        ) : (
          <EnterResultsButton eventId={event.id} />
        )}
      </View>
      <ProgressBar value={count / total} color={color} />
      {isEarly && (
        <IconLabel
          icon="clock-outline"
          label={`Check in and start from ${formatDateTime(opensAt)}`}
        />
      )}
      {hasResultDraft && (
        <IconLabel icon="pencil-outline" tone="warning" label="Unsaved results on this phone" />
      )}
    </Card>
  );
}

function EnterResultsButton({ eventId }) {
  const { navigate } = useNavigation();
  usePrefetchResults(eventId);
  return (
    <Button
      compact
      variant="secondary"
      icon="podium"
      label="Enter results"
      onPress={() => navigate('ResultsEntry', { eventId })}
    />
  );
}

function StartEventButton({ eventId, isEarly }) {
  const isServerReachable = useIsServerReachable();
  const confirm = useConfirm();
  const reportOutcome = useActionFeedback();
  const startMutation = useStartEventMutation(eventId);

  async function startEvent() {
    const isConfirmed = await confirm({
      icon: 'play',
      title: 'Start the event?',
      message:
        'Registration in the app closes. You can still check in latecomers and add walk-ins.',
      confirmLabel: 'Start event',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) {
      reportOutcome(startMutation.mutateAsync(), 'The event has started');
    }
  }

  return (
    <Button
      compact
      variant="secondary"
      icon={isServerReachable ? 'play' : 'cloud-off-outline'}
      label="Start event"
      loading={startMutation.isPending}
      disabled={isEarly || !isServerReachable}
      onPress={startEvent}
    />
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[2.5] },
  counts: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing[2] },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing[2],
  },
});
