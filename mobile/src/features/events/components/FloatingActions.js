import { useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useStyles, useTheme } from '../../../theme';

const FADE_HEIGHT = 20;

/** Holds `children` below a scroll view, whose content fades out as it reaches them. */
export function FloatingActions({ children }) {
  const { color, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const gradientId = useId();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing[3]);
  return (
    <View style={[styles.actions, { paddingBottom }]}>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height={FADE_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} x2={0} y1={0} y2={1}>
              <Stop offset={0} stopColor={color.bg.screen} stopOpacity={0} />
              <Stop offset={1} stopColor={color.bg.screen} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const createStyles = theme => ({
  actions: { gap: theme.spacing[2], paddingHorizontal: theme.size.screenPadding },
  fade: { position: 'absolute', top: -FADE_HEIGHT, left: 0, right: 0, pointerEvents: 'none' },
});
