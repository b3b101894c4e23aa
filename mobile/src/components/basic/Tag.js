import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { getToneColors } from './tones';
import { useStyles, useTheme } from '../../theme';

export function Tag({ label, tone = 'muted', icon, variant = 'subtle', style }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const toneColors = getToneColors(theme, tone);
  const [backgroundColor, color] = {
    subtle: [toneColors.subtle, toneColors.text],
    solid: [toneColors.fill, toneColors.onFill],
    overlay: [theme.color.fixed.black, theme.color.fixed.white],
  }[variant];
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = theme => ({
  tag: {
    minHeight: theme.size.tag,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[1],
    paddingHorizontal: theme.spacing[2],
    borderRadius: theme.radius.tag,
  },
  label: { flexShrink: 1 },
});
