import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Text } from '../basic/Text';

/** @param {{stats: {value: string | number, label: string}[], align?: 'center' | 'left'}} props */
export function StatRow({ stats, align = 'center', style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, style]}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.stat,
            index > 0 && styles.divided,
            index > 0 && align === 'left' && styles.indented,
          ]}
        >
          <Text variant="headingMedium" align={align} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" tone="muted" align={align} maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = theme => ({
  row: { flexDirection: 'row' },
  stat: { flex: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: theme.color.stroke.default },
  indented: { paddingLeft: theme.spacing[3] },
});
