import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';

const PIN_PATH =
  'M20 2h24a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14h-2.5l-7.4 7.6a3 3 0 0 1-4.2 0L22.5 54H20A14 14 0 0 1 6 40V16A14 14 0 0 1 20 2z';
const PIPS_PATH = 'M19.5 16.5h.01M32 16.5h.01M44.5 16.5h.01M32 29h.01M32 41.5h.01';

export function Logo({ size = 48, hasWordmark = false, style }) {
  const { color } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Turnout"
      style={[styles.logo, { gap: size / 5 }, style]}
    >
      <PinShape size={size}>
        <Path d={PIPS_PATH} stroke={color.brand.onFill} strokeWidth={10} strokeLinecap="round" />
      </PinShape>
      {hasWordmark && (
        <Text
          variant="display"
          allowFontScaling={false}
          style={{ fontSize: size * 0.75, lineHeight: size * 0.88 }}
        >
          Turnout
        </Text>
      )}
    </View>
  );
}

/** The yellow marker of a store. Its tip is at the bottom centre. */
export function StorePin({ size = 56, style }) {
  const { color } = useTheme();
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <PinShape size={size} />
      <View style={styles.pinBody}>
        <Icon name="storefront" size={size / 2} color={color.brand.onFill} />
      </View>
    </View>
  );
}

function PinShape({ size, children }) {
  const { color } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path d={PIN_PATH} fill={color.brand.fill} />
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row' },
  pinBody: {
    position: 'absolute',
    width: '100%',
    height: '88%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
