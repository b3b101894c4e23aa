import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntryProgress } from './useEntryProgress';
import { useStyles } from '../../theme';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';

const MIN_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 80;
const TONE_ICONS = { success: 'check-circle', danger: 'alert-circle' };

export function Toast({ message, tone, onHide }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const progress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * 16 }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [message, onHide]);

  return (
    <View style={[styles.position, { top }]}>
      <Animated.View role="status" style={[styles.toast, entryStyle]}>
        <Icon name={TONE_ICONS[tone] ?? 'information'} tone={tone} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const createStyles = theme => ({
  position: {
    position: 'absolute',
    left: theme.size.screenPadding,
    right: theme.size.screenPadding,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minHeight: theme.size.banner,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    marginTop: theme.size.header,
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[3],
    borderRadius: theme.radius.cardLarge,
    borderWidth: 1,
    borderColor: theme.color.stroke.strong,
    backgroundColor: theme.color.bg.card,
    boxShadow: theme.shadow.floating,
  },
  message: { flexShrink: 1 },
});
