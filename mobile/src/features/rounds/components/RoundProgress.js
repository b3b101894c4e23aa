import { View } from 'react-native';

import { ProgressBar } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { MINUTE_MS } from '../../../utils/durations';
import { useRoundTimer } from '../useRoundTimer';

// Keeps the current segment visible at the start of its round.
const MIN_PROGRESS = 0.08;

/** One segment per round. The current one fills as its time passes. */
export function RoundProgress({ settings, round }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  const { remainingMs } = useRoundTimer(round);
  const progress = 1 - remainingMs / (settings.roundDurationMinutes * MINUTE_MS);
  const currentIndex = round.roundNumber - 1;
  return (
    <View style={styles.segments}>
      {Array.from({ length: Math.max(settings.roundCount, round.roundNumber) }, (_, index) => (
        <ProgressBar
          key={index}
          value={
            index === currentIndex ? Math.max(MIN_PROGRESS, progress) : Number(index < currentIndex)
          }
          color={index === currentIndex ? color.brand.fill : color.fg.default}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const createStyles = theme => ({
  segments: { flexDirection: 'row', gap: theme.spacing[1] },
  segment: { flex: 1 },
});
