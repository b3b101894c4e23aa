import { View } from 'react-native';

import { Icon } from './Icon';
import { getSelectionProps } from './selectionProps';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useStyles, useTheme } from '../../theme';

/** A chip with a `trailingIcon` opens something, so it is a button even while `selected`. */
export function Chip({
  label,
  selected,
  icon,
  iconColor,
  trailingIcon,
  floating = false,
  role = trailingIcon && 'button',
  disabled = false,
  style,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const enabledTone = selected ? 'brand' : 'default';
  const tone = disabled ? 'disabled' : enabledTone;
  const leadingIcon = icon ?? (selected && !trailingIcon ? 'check' : null);
  return (
    <Touchable
      disabled={disabled}
      hitSlop={theme.size.chipHitSlop}
      style={[styles.chip, floating && styles.floating, selected && styles.selected, style]}
      {...getSelectionProps(selected, role)}
      {...props}
    >
      {leadingIcon && (
        <Icon name={leadingIcon} size={18} tone={tone} color={selected ? undefined : iconColor} />
      )}
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} tone={tone} style={styles.trailingIcon} />
      )}
    </Touchable>
  );
}

export function ChipGroup({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.group, style]} {...props} />;
}

const createStyles = theme => ({
  chip: {
    minHeight: theme.size.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[1.5],
    paddingHorizontal: theme.spacing[3.5],
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.color.stroke.strong,
    backgroundColor: theme.color.bg.card,
  },
  floating: { backgroundColor: theme.color.bg.floating, boxShadow: theme.shadow.card },
  selected: { backgroundColor: theme.color.brand.subtle, borderColor: theme.color.stroke.focus },
  label: { flexShrink: 1 },
  trailingIcon: { marginHorizontal: -theme.spacing[0.5] },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing[2] },
});
