import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useStyles, useTheme } from '../../theme';

export function Skeleton({ width = '100%', height = 14, radius, style }) {
  const theme = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, theme.motion.slow), -1, true));
  }, [opacity, theme.motion]);

  const shape = {
    width,
    height,
    borderRadius: radius ?? theme.radius.tag,
    backgroundColor: theme.color.skeleton,
  };
  return <Animated.View style={[shape, pulseStyle, style]} />;
}

/** Placeholder rows with a leading thumbnail, or an avatar when `round`. It has no padding. */
export function SkeletonList({ rowCount = 6, leadingSize = 52, round = false, style }) {
  const { radius } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, index > 0 && styles.dividedRow]}>
          <Skeleton
            width={leadingSize}
            height={leadingSize}
            radius={round ? radius.pill : radius.thumbnail}
          />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '60%' : '72%'} height={16} />
            <Skeleton width="85%" height={12} />
          </View>
          <Skeleton width={36} height={16} />
        </View>
      ))}
    </View>
  );
}

const createStyles = theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    paddingVertical: theme.spacing[2.5],
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: theme.color.stroke.default },
  lines: { flex: 1, gap: theme.spacing[2] },
});
