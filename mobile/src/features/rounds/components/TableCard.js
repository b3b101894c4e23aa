import { View } from 'react-native';

import { Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { useRoundTimer } from '../useRoundTimer';

export function TableCard({ tableNumber, round, timeZone }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { formatTime } = useTimeFormatter(timeZone);
  const { isPaused, isOvertime, text } = useRoundTimer(round);
  const { fill, onFill: color } = isOvertime ? theme.color.danger : theme.color.brand;
  const endLabel = isOvertime ? 'Ended at' : 'Ends at';
  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <View accessible role="heading" aria-label={`Your table: ${tableNumber}`}>
        <Text variant="bodyStrong" color={color}>
          Your table
        </Text>
        <Text variant="numeral" color={color} style={styles.tableNumber}>
          {tableNumber}
        </Text>
      </View>
      <View accessible role="timer" style={styles.timer}>
        <Text variant="bodyStrong" color={color}>
          {isOvertime ? 'Time’s up' : 'Time left'}
        </Text>
        <Text variant="display" color={color} style={styles.countdown}>
          {text}
        </Text>
        <Text variant="label" color={color}>
          {isPaused ? 'Paused' : `${endLabel} ${formatTime(round.endsAt)}`}
        </Text>
      </View>
    </View>
  );
}

const createStyles = theme => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing[2],
    paddingHorizontal: theme.spacing[6],
    paddingTop: theme.spacing[5],
    paddingBottom: theme.spacing[2],
    borderRadius: theme.radius.cardLarge,
  },
  // iOS clips the top of a glyph whose line height is below its font size.
  tableNumber: { lineHeight: theme.typography.numeral.fontSize },
  timer: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: theme.spacing[3] },
  countdown: { marginTop: 'auto', fontVariant: ['tabular-nums'] },
});
