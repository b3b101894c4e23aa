import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RegistrationTag } from './RegistrationTag';
import { ShowQrButton } from './ShowQrButton';
import { TimeAndStore } from './TimeAndStore';
import { Card, CategoryCover, IconButton, Tag, Text, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatDuration } from '../../../utils/durations';
import { useNow } from '../../../utils/useNow';
import { GameLabel } from '../../events/components/GameLabel';
import { getEventVenue, useOpenDirections } from '../../events/directions';
import { LiveRoundButton } from '../../rounds/components/LiveRoundButton';
import { hasEventStarted } from '../registrationState';

function formatStartStatus(event, now) {
  return hasEventStarted(event, now)
    ? 'Happening now'
    : `Starts in ${formatDuration(Date.parse(event.startsAt) - now)}`;
}

export function FeaturedRegistrationCard({ registration }) {
  const { event } = registration;
  const isCheckedIn = registration.status === 'checked_in';
  const { size } = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const now = useNow();
  const openDirections = useOpenDirections();
  return (
    <Card padded={false} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
        <CategoryCover category={event.game.category} variant="banner" style={styles.cover}>
          <Tag variant="overlay" label={formatStartStatus(event, now)} />
        </CategoryCover>
        <View style={styles.summary}>
          <View style={[styles.row, styles.labels]}>
            <GameLabel game={event.game} />
            <RegistrationTag registration={registration} />
          </View>
          <Text variant="headingMedium" numberOfLines={3}>
            {event.title}
          </Text>
          <TimeAndStore event={event} />
        </View>
      </Touchable>
      <View style={styles.actions}>
        {isCheckedIn && <LiveRoundButton event={event} />}
        <View style={styles.row}>
          <ShowQrButton
            registration={registration}
            icon="qrcode"
            variant={isCheckedIn ? 'secondary' : 'primary'}
            style={styles.fill}
          />
          <IconButton
            variant="filled"
            size={size.button}
            icon="directions"
            label="Directions"
            onPress={() => openDirections(getEventVenue(event))}
          />
        </View>
      </View>
    </Card>
  );
}

const createStyles = theme => ({
  card: { borderRadius: theme.radius.cardLarge },
  cover: { alignItems: 'flex-start', padding: theme.spacing[3] },
  summary: {
    gap: theme.spacing[0.5],
    paddingHorizontal: theme.spacing[4],
    paddingTop: theme.spacing[3.5],
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[2] },
  labels: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fill: { flex: 1 },
  actions: { gap: theme.spacing[2], padding: theme.spacing[4] },
});
