import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { BadgeArt, getBadgeScale } from '../../../components';
import { themes, useTheme } from '../../../theme';

const RING_SCALES = [1.9, 1.56, 1.22];
const CONFETTI_COLORS = [
  themes.dark.color.brand.fill,
  ...Object.values(themes.dark.category).map(category => category.fill),
];

/** The badge, springing into view at the centre of rings in its colour. */
export function BadgeSpotlight({ badgeId, size }) {
  const ringColor = getBadgeScale(useTheme(), badgeId)[500];
  const scale = useSharedValue(0.4);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 600, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <View style={[styles.spotlight, { minHeight: size * RING_SCALES[0] }]}>
      {RING_SCALES.map(ringScale => (
        <View
          key={ringScale}
          style={[
            styles.ring,
            { width: size * ringScale, height: size * ringScale, backgroundColor: ringColor },
          ]}
        />
      ))}
      <Animated.View style={entryStyle}>
        <BadgeArt badgeId={badgeId} size={size} />
      </Animated.View>
    </View>
  );
}

/** Fires once on mount, unless the phone asks for reduced motion. */
export function Confetti() {
  const { width } = useWindowDimensions();
  return useReducedMotion() ? null : (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.confetti]}>
      <ConfettiCannon
        count={90}
        origin={{ x: width / 2, y: -20 }}
        colors={CONFETTI_COLORS}
        fadeOut
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spotlight: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: '50%', opacity: 0.11 },
  confetti: { overflow: 'hidden', pointerEvents: 'none' },
});
