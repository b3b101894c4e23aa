import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useStyles, useTheme } from '../../theme';

export function IconLabel({
  icon,
  label,
  variant = 'bodySmall',
  tone = 'muted',
  color,
  iconColor = color,
  style,
  ...textProps
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const iconSize = Math.round(theme.typography[variant].fontSize * 1.25);
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={iconSize} tone={tone} color={iconColor} />
      <Text variant={variant} tone={tone} color={color} style={styles.label} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = theme => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[1.5] },
  label: { flexShrink: 1 },
});
