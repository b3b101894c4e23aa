import { memo } from 'react';
import { View } from 'react-native';

import { Button, Card, CategoryCover, IconButton, IconLabel, Tag, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { formatFee } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { SeatMeter } from '../../events/components/SeatMeter';

const MIN_SEAT_METER_WIDTH = 120;

/** `isCompact` shortens the cover, so that a small screen still shows the map above the card. */
export const EventCard = memo(
  ({ event, pageLabel, distanceKm, width, isCompact, onPress, onClose }) => {
    const theme = useTheme();
    const styles = useStyles(createStyles);
    const { game, store } = event;
    const { formatSchedule } = useTimeFormatter(store.timeZone);

    return (
      <Card padded={false} role="group" aria-label={event.title} style={[styles.card, { width }]}>
        <CategoryCover
          variant="banner"
          category={game.category}
          style={[styles.cover, isCompact && styles.compactCover]}
        >
          <Tag variant="overlay" label={pageLabel} style={styles.pageLabel} />
          <IconButton variant="overlay" icon="close" label="Close" onPress={onClose} />
        </CategoryCover>
        <View style={styles.body}>
          <Text variant="caption" color={theme.category[game.category].text} numberOfLines={1}>
            {game.name}
          </Text>
          <View style={styles.titleRow}>
            <Text
              variant={isCompact ? 'bodyStrong' : 'headingMedium'}
              numberOfLines={1}
              style={styles.title}
            >
              {event.title}
            </Text>
            <Text variant={isCompact ? 'bodyStrong' : 'headingSmall'}>{formatFee(event)}</Text>
          </View>
          <IconLabel icon="clock-outline" label={formatSchedule(event)} numberOfLines={1} />
          <IconLabel
            icon="storefront-outline"
            label={joinDetails(formatDistance(distanceKm), store.name)}
            numberOfLines={1}
          />
          <View style={styles.actionRow}>
            <View style={styles.seats}>
              <SeatMeter event={event} />
            </View>
            <Button compact label="View event" onPress={() => onPress(event)} />
          </View>
        </View>
      </Card>
    );
  },
);

const createStyles = ({ radius, size, spacing }) => ({
  card: { borderRadius: radius.cardLarge },
  cover: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing[2],
  },
  compactCover: { height: size.touchTarget + spacing[4] },
  pageLabel: { flexShrink: 1, margin: spacing[1] },
  body: { flexGrow: 1, gap: spacing[1], padding: spacing[4], paddingTop: spacing[3] },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing[3] },
  title: { flex: 1 },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing[3],
    marginTop: 'auto',
    paddingTop: spacing[2],
  },
  seats: { flex: 1, minWidth: MIN_SEAT_METER_WIDTH },
});
