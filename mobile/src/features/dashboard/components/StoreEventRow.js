import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconLabel, NumberTile, ProgressBar, Tag, Text, Touchable } from '../../../components';
import { useHasRowArtwork, useStyles, useTheme } from '../../../theme';
import { formatDate, getDayOffset } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { EventStateTag } from '../../eventEditor/components/EventStateTag';

// Within this many days the weekday identifies a date; beyond it the tile names the month.
const WEEKDAY_RANGE_DAYS = 14;

/** `isHidden` marks a published event of a store that is not approved. */
export const StoreEventRow = memo(({ event, isHidden, onPress }) => {
  const styles = useStyles(createStyles);
  const category = useTheme().category[event.game.category];
  const lineCount = Math.ceil(useWindowDimensions().fontScale);
  const isSingleRow = useHasRowArtwork();
  const { timeZone } = event.store;
  const { formatTime } = useTimeFormatter(timeZone);
  const dayOffset = getDayOffset(event.startsAt, timeZone);
  const isSoon = dayOffset >= 0 && dayOffset < WEEKDAY_RANGE_DAYS;
  const status = <EventStatus event={event} isHidden={isHidden} color={category.text} />;

  return (
    <Touchable onPress={() => onPress(event)} style={styles.row}>
      <NumberTile
        label={formatDate(event.startsAt, isSoon ? 'weekday' : 'monthShort', timeZone)}
        value={formatDate(event.startsAt, 'day', timeZone)}
      />
      <View style={styles.titles}>
        <Text variant="bodyStrong" numberOfLines={lineCount}>
          {event.title}
        </Text>
        <IconLabel
          icon={category.icon}
          iconColor={category.text}
          label={joinDetails(formatTime(event.startsAt), event.game.name)}
          numberOfLines={lineCount}
        />
        {!isSingleRow && <View style={styles.stackedStatus}>{status}</View>}
      </View>
      {isSingleRow && status}
    </Touchable>
  );
});

function EventStatus({ event: { state, registeredCount, capacity }, isHidden, color }) {
  const styles = useStyles(createStyles);
  if (state === 'finalized') {
    return <Tag icon="trophy-outline" label={formatCount(registeredCount, 'player')} />;
  }
  if (state !== 'published') {
    return <EventStateTag state={state} />;
  }
  if (isHidden) {
    return <Tag icon="eye-off-outline" label="Hidden" />;
  }
  return (
    <View
      role="img"
      aria-label={`${registeredCount} of ${capacity} seats taken`}
      style={styles.seats}
    >
      <Text variant="bodySmall" tone="muted" align="right">
        <Text variant="label">{registeredCount}</Text>/{capacity}
      </Text>
      <ProgressBar value={registeredCount / capacity} color={color} />
    </View>
  );
}

const createStyles = theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingHorizontal: theme.size.screenPadding,
    paddingVertical: theme.spacing[3],
  },
  titles: { flex: 1 },
  stackedStatus: { alignItems: 'flex-start', marginTop: theme.spacing[1] },
  seats: { minWidth: theme.size.listRow, gap: theme.spacing[1] },
});
