import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useStyles, useTheme } from '../../theme';

function getButtonColors({ color }, variant, isInactive) {
  const { black, white, transparent } = color.fixed;
  const [background, foreground] = {
    primary: [color.brand.fill, color.brand.onFill],
    secondary: [color.bg.control, color.fg.default],
    danger: [color.danger.fill, color.danger.onFill],
    ghost: [transparent, color.fg.default],
    link: [transparent, color.brand.text],
    black: [black, white],
    white: [white, black],
  }[variant];
  if (isInactive) {
    return {
      background: background === transparent ? transparent : color.bg.control,
      foreground: color.fg.disabled,
    };
  }
  return { background, foreground };
}

/** A `blocked` button looks disabled but still calls `onPress`, so that it can show the reason. */
export function Button({
  label,
  variant = 'primary',
  compact = false,
  loading = false,
  disabled = false,
  blocked = false,
  icon = blocked ? 'lock-outline' : undefined,
  style,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground } = getButtonColors(theme, variant, disabled || blocked);
  const isTextOnly = variant === 'ghost' || variant === 'link';
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        icon && styles.withIcon,
        compact && styles.compact,
        isTextOnly && styles.textOnly,
        { backgroundColor: background },
        style,
      ]}
      pressedStyle={styles.pressed}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !loading ? <Icon name={icon} size={20} color={foreground} /> : null}
      <Text
        variant={compact ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={[styles.label, variant === 'link' && styles.linkLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = theme => ({
  button: {
    minHeight: theme.size.button,
    minWidth: theme.size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing[2],
    paddingHorizontal: theme.spacing[5],
    paddingVertical: theme.spacing[2],
    borderRadius: theme.radius.pill,
  },
  withIcon: { paddingHorizontal: theme.spacing[3] },
  compact: {
    minHeight: theme.size.buttonCompact,
    gap: theme.spacing[1.5],
    paddingHorizontal: theme.spacing[4],
  },
  textOnly: { paddingHorizontal: theme.spacing[2] },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  label: { flexShrink: 1 },
  // Yellow text has too little contrast on white, so the light theme underlines links instead.
  linkLabel: { textDecorationLine: theme.isDark ? 'none' : 'underline' },
});
