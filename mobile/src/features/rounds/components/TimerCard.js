import { View } from 'react-native';

import { Button, Card, IconButton, Text, useErrorToast } from '../../../components';
import { useStyles } from '../../../theme';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useTimerMutation } from '../organizerQueries';
import { describeReportedTables } from '../overview';
import { useRoundTimer } from '../useRoundTimer';

const EXTENSION_MINUTES = 5;

function getTimerAppearance({ isPaused, isOvertime }) {
  if (isPaused) {
    return { tone: 'muted', status: 'Paused' };
  }
  return isOvertime ? { tone: 'danger', status: 'Time’s up' } : { tone: 'brand' };
}

export function TimerCard({ eventId, round }) {
  const styles = useStyles(createStyles);
  const isServerReachable = useIsServerReachable();
  const showError = useErrorToast();
  const timer = useRoundTimer(round);
  const extendTimer = useTimerMutation(eventId, 'extension');
  const toggleTimer = useTimerMutation(eventId, timer.isPaused ? 'resume' : 'pause');
  const { tone, status } = getTimerAppearance(timer);

  return (
    <Card style={styles.card}>
      <View accessible role="timer" style={styles.timer}>
        <Text variant="display" tone={tone} style={styles.countdown}>
          {timer.text}
        </Text>
        {status && (
          <Text variant="label" tone={tone}>
            {status}
          </Text>
        )}
        <Text variant="bodySmall" tone="muted">
          {describeReportedTables(round)}
        </Text>
      </View>
      <Button
        compact
        variant="secondary"
        label={`+${EXTENSION_MINUTES} min`}
        disabled={!isServerReachable || extendTimer.isPending}
        onPress={() => extendTimer.mutate({ minutes: EXTENSION_MINUTES }, { onError: showError })}
      />
      <IconButton
        variant="filled"
        icon={timer.isPaused ? 'play' : 'pause'}
        label={timer.isPaused ? 'Resume timer' : 'Pause timer'}
        disabled={!isServerReachable || toggleTimer.isPending}
        onPress={() => toggleTimer.mutate(undefined, { onError: showError })}
      />
    </Card>
  );
}

const createStyles = theme => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing[2] },
  timer: { flexGrow: 1, flexBasis: '45%' },
  countdown: { fontVariant: ['tabular-nums'] },
});
