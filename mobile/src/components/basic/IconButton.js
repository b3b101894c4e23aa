import { View } from 'react-native';

import { Icon } from './Icon';
import { getSelectionProps } from './selectionProps';
import { Touchable } from './Touchable';
import { useStyles, useTheme } from '../../theme';

function getIconColor({ color }, { variant, selected, disabled }) {
  if (disabled) {
    return color.fg.disabled;
  }
  if (selected) {
    return color.brand.onFill;
  }
  return variant === 'overlay' ? color.fixed.white : color.fg.default;
}

/**
 * A round button. `label` is its accessible name, and `variant` is `outline`, `filled`,
 * `floating` (over the map), `overlay` (over a cover or the camera) or `plain`.
 */
export function IconButton({
  icon,
  label,
  variant = 'outline',
  size,
  hasDot = false,
  selected,
  disabled = false,
  role,
  style,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const diameter = size ?? theme.size.touchTarget;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={Math.max(0, (theme.size.touchTarget - diameter) / 2)}
      style={[
        styles.button,
        styles[variant],
        selected && styles.selected,
        { width: diameter, height: diameter },
        style,
      ]}
      {...getSelectionProps(selected, role)}
      {...props}
    >
      <Icon name={icon} color={getIconColor(theme, { variant, selected, disabled })} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const createStyles = ({ color, radius, shadow, isDark }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.fixed.transparent,
  },
  outline: { backgroundColor: color.bg.card, borderColor: color.stroke.default },
  filled: { backgroundColor: color.bg.control },
  floating: {
    backgroundColor: color.bg.floating,
    borderColor: isDark ? color.stroke.strong : color.stroke.default,
    boxShadow: shadow.floating,
  },
  overlay: { backgroundColor: color.fixed.overlay, borderColor: color.fixed.overlayStroke },
  plain: { backgroundColor: color.fixed.transparent },
  selected: { backgroundColor: color.brand.fill, borderColor: color.brand.fill },
  dot: {
    position: 'absolute',
    top: '20%',
    right: '22%',
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: color.bg.card,
    backgroundColor: isDark ? color.brand.fill : color.danger.fill,
  },
});
