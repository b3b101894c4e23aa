import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, Card, CategoryCover, ProgressBar, StatRow, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { countAttendance } from '../../checkins/registrationList';
import { useManagedEvent } from '../../checkins/useManagedEvent';
import { GameLabel } from '../../events/components/GameLabel';
import { getTimeStat } from '../todayEvent';

export function TodayCard({ event, now }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const eventId = event.id;
  const { formatSchedule } = useTimeFormatter(event.store.timeZone);
  // Also saves the tokens, so that scanning works if the network drops before the scanner opens.
  const { registrations } = useManagedEvent(eventId);
  const { checkedInCount } = registrations ? countAttendance(registrations) : event;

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
          label="Scan QR"
          icon="qrcode-scan"
          onPress={() => navigation.navigate('Scanner', { eventId })}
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
