import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RegistrationTag } from './RegistrationTag';
import { Button, Card, CategoryCover, Divider, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { GameLabel } from '../../events/components/GameLabel';
import { LiveRoundButton } from '../../rounds/components/LiveRoundButton';

export function RegistrationCard({ registration }) {
  const { event } = registration;
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatTimeRange } = useTimeFormatter(event.store.timeZone);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={styles.summary}
      >
        <CategoryCover category={event.game.category} />
        <View style={styles.texts}>
          <GameLabel game={event.game} />
          <Text variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="bodySmall" tone="muted" numberOfLines={2}>
            {joinDetails(formatTimeRange(event.startsAt, event.endsAt), event.store.name)}
          </Text>
        </View>
      </Touchable>
      {registration.status === 'checked_in' && <LiveRoundButton event={event} />}
      <Divider />
      <View style={styles.status}>
        <RegistrationTag registration={registration} />
        {registration.status === 'waitlisted' ? (
          <Text variant="bodySmall" tone="muted">
            We’ll tell you if you get a seat.
          </Text>
        ) : (
          <Button
            variant="secondary"
            compact
            label="Show QR"
            icon="qrcode"
            onPress={() => navigation.navigate('QrCode', { registrationId: registration.id })}
          />
        )}
      </View>
    </Card>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[3], paddingBottom: theme.spacing[3] },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingBottom: theme.spacing[1],
  },
  texts: { flex: 1, gap: theme.spacing[0.5] },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing[2],
  },
});
