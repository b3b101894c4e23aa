import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GameLabel } from './GameLabel';
import { getServerNow } from '../../../api';
import { CategoryCover, Text, Touchable } from '../../../components';
import { useHasRowArtwork, useStyles } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { isRegistrationOpen } from '../../../utils/eventWindows';
import { formatFee } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { getSeatAvailability } from '../seats';

function getAvailabilityLabel(event) {
  if (!isRegistrationOpen(event, getServerNow())) {
    return { text: event.state === 'in_progress' ? 'Started' : 'Closed', isLow: false };
  }
  const { seatsLeft, isFull, isLow } = getSeatAvailability(event);
  return { text: isFull ? 'Full' : `${seatsLeft} left`, isLow };
}

/** A list row without horizontal padding. `onPress` receives the event. */
export const EventRow = memo(({ event, distanceKm, onPress, style }) => {
  const styles = useStyles(createStyles);
  const { formatShortDateTime } = useTimeFormatter(event.store.timeZone);
  const lineCount = Math.ceil(useWindowDimensions().fontScale);
  const hasArtwork = useHasRowArtwork();
  const availability = getAvailabilityLabel(event);
  return (
    <Touchable onPress={() => onPress(event)} style={[styles.row, style]}>
      {hasArtwork && <CategoryCover category={event.game.category} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <GameLabel game={event.game} style={styles.mainText} />
          {Number.isFinite(distanceKm) && (
            <Text variant="caption" tone="muted">
              {formatDistance(distanceKm)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={lineCount} style={styles.mainText}>
            {event.title}
          </Text>
          <Text variant="bodyStrong">{formatFee(event)}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="bodySmall" tone="muted" numberOfLines={lineCount} style={styles.mainText}>
            {joinDetails(formatShortDateTime(event.startsAt), event.store.name)}
          </Text>
          <Text
            variant={availability.isLow ? 'label' : 'bodySmall'}
            tone={availability.isLow ? 'warning' : 'muted'}
          >
            {availability.text}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const createStyles = theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingVertical: theme.spacing[2.5],
  },
  lines: { flex: 1, gap: theme.spacing[0.5] },
  line: { flexDirection: 'row', gap: theme.spacing[2] },
  mainText: { flex: 1 },
});
