import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, Card, CategoryCover, ProgressBar, StatRow, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { hasEventEnded } from '../../../utils/eventWindows';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { countAttendance } from '../../checkins/registrationList';
import { useManagedEvent } from '../../checkins/useManagedEvent';
import { GameLabel } from '../../events/components/GameLabel';
import { getTimeStat } from '../todayEvent';

const SCAN_ACTION = { label: 'Scan QR', icon: 'qrcode-scan', routeName: 'Scanner' };
const RESULTS_ACTION = { label: 'Enter results', routeName: 'ResultsEntry' };

export function TodayCard({ event, now }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const eventId = event.id;
  const { formatSchedule } = useTimeFormatter(event.store.timeZone);
  const { registrations } = useManagedEvent(eventId);
  const { checkedInCount } = registrations ? countAttendance(registrations) : event;
  const needsResults = event.state === 'in_progress' && hasEventEnded(event, now);
  const action = needsResults ? RESULTS_ACTION : SCAN_ACTION;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <CategoryCover category={event.game.category} size={76} />
        <View style={styles.titles}>
          <Text variant="label" tone="brand">
            {formatSchedule(event, now)}
          </Text>
          <Text role="heading" variant="headingMedium" numberOfLines={2}>
            {event.title}
          </Text>
          <GameLabel game={event.game} />
        </View>
      </View>
      <StatRow
        align="left"
        stats={[
          { value: checkedInCount, label: 'Checked in' },
          { value: event.registeredCount, label: 'Registered' },
          getTimeStat(event, now),
        ]}
      />
      <ProgressBar value={checkedInCount / event.registeredCount} color={color.success.fill} />
      <View style={styles.actions}>
        <Button
          label={action.label}
          icon={action.icon}
          onPress={() => navigation.navigate(action.routeName, { eventId })}
          style={styles.action}
        />
        <Button
          label="Manage"
          variant="secondary"
          onPress={() => navigation.navigate('EventManagement', { eventId })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[3.5], borderRadius: theme.radius.cardLarge },
  summary: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
  titles: { flex: 1, gap: theme.spacing[0.5] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing[2] },
  action: { flexGrow: 1, minWidth: '42%' },
});
