import { View } from 'react-native';

import { ProgressBar, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { getSeatAvailability } from '../seats';

/** The seats left and a bar of the seats taken. `note` is right-aligned text. */
export function SeatMeter({ event, note, style }) {
  const { category } = useTheme();
  const styles = useStyles(createStyles);
  const { seatsLeft, isFull, isLow } = getSeatAvailability(event);
  return (
    <View style={[styles.meter, style]}>
      <View style={styles.labels}>
        <Text variant="bodySmall" tone="muted">
          <Text variant="label" tone={isFull || isLow ? 'warning' : 'default'}>
            {isFull ? 'Full' : `${formatCount(seatsLeft, 'seat')} left`}
          </Text>
          {isFull ? ` · 0 of ${event.capacity} seats left` : ` of ${event.capacity}`}
        </Text>
        {note ? (
          <Text variant="bodySmall" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <ProgressBar
        value={event.registeredCount / event.capacity}
        color={category[event.game.category].text}
      />
    </View>
  );
}

const createStyles = theme => ({
  meter: { gap: theme.spacing[2] },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing[2],
  },
});
