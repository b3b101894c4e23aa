import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { getToneColors } from './tones';
import { useTheme } from '../../theme';

export function IconTile({ icon, tone = 'default', size = 44, round = false, style }) {
  const theme = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (round ? 0.5 : 0.3),
    backgroundColor: getToneColors(theme, tone).subtle,
  };
  return (
    <View style={[styles.tile, shape, style]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
