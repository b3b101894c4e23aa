import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, Text, useEntryProgress } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useMaxNoticeFontScale, useStyles, useTheme } from '../../../theme';

// Shared by every panel, so that the frame above does not move between scans.
export const PANEL_MIN_HEIGHT = 152;
const ICON_CIRCLE_SIZE = 52;
// The panel does not scroll, and shares the screen with the camera frame.
const MAX_FONT_SCALE = 1.5;
const HAPTIC_TYPES = { success: 'success', warning: 'warning', danger: 'error' };

/** The panel before the first scan, and while a scan `isPending`. */
export function ScanPrompt({ isPending }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.panel, styles.prompt]}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={color.fg.default} />
      ) : (
        <Icon name="qrcode-scan" size={28} />
      )}
      <Text variant="headingSmall" align="center">
        {isPending ? 'Checking…' : 'Point at a player’s pass'}
      </Text>
      {!isPending && (
        <Text variant="bodySmall" tone="muted" align="center">
          No need to tap between players.
        </Text>
      )}
    </View>
  );
}

/** One result of `describeScanResult`. Mounting it vibrates and announces, so key it by scan. */
export function ScanPanel({ tone, icon, overline, title, subtitle, message, children }) {
  const { fill, onFill } = useTheme().color[tone];
  const styles = useStyles(createStyles);
  const textProps = {
    color: onFill,
    maxFontSizeMultiplier: Math.min(useMaxNoticeFontScale(), MAX_FONT_SCALE),
  };
  const { haptics } = useServices();
  const progress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * 16 }, { scale: 0.94 + progress.get() * 0.06 }],
  }));
  const announcement = [title, overline, subtitle, message].filter(Boolean).join('. ');

  useEffect(() => {
    haptics.triggerFeedback(HAPTIC_TYPES[tone]);
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, haptics, tone]);

  return (
    <Animated.View
      role="status"
      aria-label="Scan result"
      style={[styles.panel, { backgroundColor: fill }, entryStyle]}
    >
      <View style={styles.summary}>
        <View style={[styles.iconCircle, { backgroundColor: onFill }]}>
          <Icon name={icon} size={28} color={fill} />
        </View>
        <View style={styles.titles}>
          {overline && (
            <Text variant="bodyStrong" {...textProps}>
              {overline}
            </Text>
          )}
          <Text
            variant={overline ? 'headingLarge' : 'headingMedium'}
            {...textProps}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="bodyStrong" {...textProps}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {message && <Text {...textProps}>{message}</Text>}
      {children}
    </Animated.View>
  );
}

const createStyles = theme => ({
  panel: {
    minHeight: PANEL_MIN_HEIGHT,
    justifyContent: 'center',
    gap: theme.spacing[3],
    padding: theme.spacing[5],
    borderRadius: theme.radius.sheet,
  },
  prompt: {
    alignItems: 'center',
    gap: theme.spacing[1.5],
    borderWidth: 1,
    borderColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
  },
  titles: { flex: 1 },
});
