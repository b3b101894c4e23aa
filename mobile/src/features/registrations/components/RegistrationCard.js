import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RegistrationTag } from './RegistrationTag';
import { ShowQrButton } from './ShowQrButton';
import { TimeAndStore } from './TimeAndStore';
import { Card, CategoryCover, Divider, Text, Touchable } from '../../../components';
import { useHasRowArtwork, useStyles } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { GameLabel } from '../../events/components/GameLabel';
import { LiveRoundButton } from '../../rounds/components/LiveRoundButton';
import { hasEventStarted } from '../registrationState';

export function RegistrationCard({ registration }) {
  const { event } = registration;
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const hasArtwork = useHasRowArtwork();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={styles.summary}
      >
        {hasArtwork && <CategoryCover category={event.game.category} />}
        <View style={styles.texts}>
          <GameLabel game={event.game} />
          <Text variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </Text>
          <TimeAndStore event={event} />
        </View>
      </Touchable>
      {registration.status === 'checked_in' && <LiveRoundButton event={event} />}
      <Divider />
      <View style={styles.status}>
        <RegistrationTag registration={registration} />
        {registration.status === 'waitlisted' ? (
          <WaitlistNote event={event} />
        ) : (
          <ShowQrButton registration={registration} variant="secondary" compact icon="qrcode" />
        )}
      </View>
    </Card>
  );
}

/** Promotion from the waitlist stops at the start. After it, only staff can admit a player. */
function WaitlistNote({ event }) {
  const hasStarted = hasEventStarted(event, useNow());
  return (
    <Text variant="bodySmall" tone="muted">
      {hasStarted ? 'Ask for a seat at the counter.' : 'We’ll tell you if you get a seat.'}
    </Text>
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
