import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { getToneColors } from './tones';
import { useTheme } from '../../theme';

/** A decorative Material Design icon. The enclosing control carries the accessible name. */
export function Icon({ name, size, tone = 'default', color, style }) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size ?? theme.size.icon}
      color={color ?? getToneColors(theme, tone).text}
      style={style}
    />
  );
}
