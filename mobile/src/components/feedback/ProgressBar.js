import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useStyles, useTheme } from '../../theme';

/**
 * `value` is a fraction from 0 to 1. Without a `label` the bar is decorative. With
 * `animateOnMount` it grows from zero when first shown.
 */
export function ProgressBar({ value, color, height, label, animateOnMount = false, style }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const shownPercent = useSharedValue(animateOnMount ? 0 : percent);
  const fillWidth = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));

  useEffect(() => {
    shownPercent.set(withTiming(percent, theme.motion.slow));
  }, [percent, shownPercent, theme.motion]);

  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };
  return (
    <View
      style={[styles.track, { height: height ?? theme.size.progressBar }, style]}
      {...accessibilityProps}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: color ?? theme.color.brand.fill }, fillWidth]}
      />
    </View>
  );
}

const createStyles = theme => ({
  track: {
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.bg.track,
  },
  fill: { height: '100%', borderRadius: theme.radius.pill },
});
