import { View } from 'react-native';

import { SeatMeter } from './SeatMeter';
import { Card, Icon, IconTile, Text } from '../../../components';
import { useHasRowArtwork, useStyles, useTheme } from '../../../theme';
import { formatDateWithYear } from '../../../utils/dates';
import {
  getCheckInOpensAt,
  getRegistrationClosesAt,
  hasEventEnded,
  isRegistrationOpen,
} from '../../../utils/eventWindows';
import { formatFee } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { useNow } from '../../../utils/useNow';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useRoundsQuery } from '../../rounds/queries';
import { formatRoundSettings } from '../../rounds/roundSettings';

const MAX_LARGE_TITLE_LENGTH = 40;

/** `updatedAt` is when `event` was fetched; offline, the seat count is labelled with it. */
export function EventSummary({ event, updatedAt }) {
  const styles = useStyles(createStyles);
  const category = useTheme().category[event.game.category];
  const now = useNow();
  const roundSettings = useRoundsQuery(event.id).data?.settings;
  const isReachable = useIsServerReachable();
  const { formatTime, formatTimeRange, formatShortDateTime } = useTimeFormatter(
    event.store.timeZone,
  );
  const isUpcoming =
    ['published', 'in_progress'].includes(event.state) && !hasEventEnded(event, now);

  function getSeatNote() {
    const formatInSentence = instant => formatShortDateTime(instant, now).replace('Today', 'today');
    if (!isReachable) {
      return `As of ${formatInSentence(updatedAt)}`;
    }
    if (event.waitlistCount > 0) {
      return `${event.waitlistCount} on the waitlist`;
    }
    return isRegistrationOpen(event, now)
      ? `Closes ${formatInSentence(getRegistrationClosesAt(event))}`
      : null;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <View style={styles.game}>
          <Icon name={category.icon} size={18} color={category.text} />
          <Text variant="bodySmall" tone="muted" style={styles.fill}>
            <Text variant="label" color={category.text}>
              {event.game.name}
            </Text>
            {` · ${category.label}`}
          </Text>
        </View>
        <Text
          role="heading"
          variant={event.title.length > MAX_LARGE_TITLE_LENGTH ? 'headingMedium' : 'headingLarge'}
        >
          {event.title}
        </Text>
      </View>
      <Fact
        icon="calendar-blank-outline"
        title={formatDateWithYear(event.startsAt, 'full', event.store.timeZone, now)}
        detail={joinDetails(
          formatTimeRange(event.startsAt, event.endsAt),
          isUpcoming && `check-in from ${formatTime(getCheckInOpensAt(event))}`,
        )}
      />
      <Fact
        icon="tournament"
        title={event.format}
        detail={joinDetails(
          roundSettings && formatRoundSettings(roundSettings),
          `${formatFee(event)} entry`,
        )}
      />
      {isUpcoming && <SeatMeter event={event} note={getSeatNote()} style={styles.seats} />}
    </Card>
  );
}

function Fact({ icon, title, detail }) {
  const styles = useStyles(createStyles);
  const hasArtwork = useHasRowArtwork();
  return (
    <View accessible style={styles.fact}>
      {hasArtwork && <IconTile icon={icon} />}
      <View style={styles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodySmall" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[3], borderRadius: theme.radius.cardLarge },
  titles: { gap: theme.spacing[1] },
  game: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[1.5] },
  fact: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
  fill: { flex: 1 },
  seats: { marginTop: theme.spacing[1] },
});
