import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatCount } from '../../../utils/numbers';

const SELECTED_SCALE = 1.3;
const PIN_HEIGHT = 36;
const TAIL_SIZE = 14;

export const StorePinButton = memo(({ store, isSelected, onPress }) => {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const category = theme.category[store.category];
  const { fill, onFill } = isSelected ? theme.color.brand : category;
  const timing = theme.motion.quick;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isSelected ? SELECTED_SCALE : 1, timing) }],
  }));

  return (
    <Touchable
      aria-label={`${store.name}, ${formatCount(store.eventCount, 'event')}`}
      aria-expanded={isSelected}
      onPress={() => onPress(store)}
      style={styles.target}
    >
      <Animated.View style={[styles.pin, scaleStyle]}>
        <View style={[styles.body, { backgroundColor: fill }]}>
          <Icon name={category.icon} size={18} color={onFill} />
          <Text variant="bodyStrong" color={onFill} maxFontSizeMultiplier={1.3}>
            {store.eventCount}
          </Text>
        </View>
        <View style={[styles.tail, { backgroundColor: fill }]} />
      </Animated.View>
    </Touchable>
  );
});

const createStyles = theme => ({
  // Android clips a marker to its view, so the padding leaves room for the selected size.
  target: { paddingTop: theme.spacing[3.5], paddingHorizontal: theme.spacing[2.5] },
  pin: { alignItems: 'center', transformOrigin: 'bottom' },
  body: {
    height: PIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[1],
    paddingHorizontal: theme.spacing[2.5],
    borderRadius: theme.radius.input,
    boxShadow: theme.shadow.card,
  },
  tail: {
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    marginTop: -theme.spacing[2] - 1,
    marginBottom: theme.spacing[0.5],
    borderRadius: theme.spacing[0.5],
    transform: [{ rotate: '45deg' }],
    zIndex: -1,
  },
});
