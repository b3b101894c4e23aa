import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useTheme } from '../../theme';

const QUIET_ZONE_MODULES = 4;
// The shortest payload, a personal code, has 29 modules a side. Denser codes get a wider zone.
const MIN_MODULE_COUNT = 29;

/** Black on white in both themes. `size` includes the quiet zone. */
export function QrCode({ value, size, label }) {
  const { black, white } = useTheme().color.fixed;
  return (
    <View accessible accessibilityIgnoresInvertColors role="img" aria-label={label}>
      <QRCode
        value={value}
        size={size}
        quietZone={(size * QUIET_ZONE_MODULES) / MIN_MODULE_COUNT}
        color={black}
        backgroundColor={white}
      />
    </View>
  );
}
