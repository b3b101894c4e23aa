import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useStyles, useTheme } from '../../theme';
import { Touchable } from '../basic/Touchable';
import { ListRow } from '../layout/ListRow';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export function Switch({ label, value, onValueChange, disabled = false, style }) {
  const { spacing } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      hitSlop={spacing[2]}
      onPress={() => onValueChange(!value)}
      style={style}
    >
      <SwitchTrack value={value} disabled={disabled} />
    </Touchable>
  );
}

/** A `ListRow` that toggles when any part of it is pressed. */
export function SwitchRow({ value, onValueChange, disabled = false, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      hasChevron={false}
      trailing={<SwitchTrack value={value} disabled={disabled} />}
      {...rowProps}
    />
  );
}

function SwitchTrack({ value, disabled }) {
  const { motion } = useTheme();
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, motion.quick) }],
  }));
  return (
    <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
    </View>
  );
}

const createStyles = ({ color, radius }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: color.bg.track,
  },
  checkedTrack: { backgroundColor: color.brand.fill },
  disabled: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: color.fg.muted,
  },
  checkedThumb: { backgroundColor: color.brand.onFill },
});
