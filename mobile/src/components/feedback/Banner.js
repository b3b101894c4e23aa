import { useWindowDimensions, View } from 'react-native';

import { useLiveRegion } from './useLiveRegion';
import { useHasRowArtwork, useMaxNoticeFontScale, useStyles, useTheme } from '../../theme';
import { Button } from '../basic/Button';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';
import { getToneColors } from '../basic/tones';

const TONE_ICONS = { success: 'check-circle', warning: 'alert-outline', danger: 'alert-circle' };
// At font scale 1. An action that leaves the message less than this wraps below it.
const MIN_MESSAGE_WIDTH = 80;

export function Banner({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone] ?? 'information-outline',
  actionLabel,
  onAction,
  trailing,
  style,
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const hasArtwork = useHasRowArtwork();
  const { fontScale } = useWindowDimensions();
  const maxFontScale = useMaxNoticeFontScale();
  // Other tones are part of a screen's content, and inactive screens mount them too.
  const liveRegionProps = useLiveRegion(tone === 'danger' ? message : null);
  return (
    <View
      role="alert"
      {...liveRegionProps}
      style={[styles.banner, { backgroundColor: getToneColors(theme, tone).subtle }, style]}
    >
      {hasArtwork && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </Text>
      {actionLabel ? (
        <Button variant="ghost" compact label={actionLabel} onPress={onAction} />
      ) : null}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const createStyles = theme => ({
  banner: {
    minHeight: theme.size.banner,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: theme.spacing[2],
    paddingHorizontal: theme.spacing[3.5],
    borderRadius: theme.radius.input,
  },
  message: { flexGrow: 1, paddingVertical: theme.spacing[3] },
  trailing: { maxWidth: '100%', paddingVertical: theme.spacing[2] },
});
