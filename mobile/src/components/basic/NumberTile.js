import { View } from 'react-native';

import { Text } from './Text';
import { useStyles } from '../../theme';

/** A number below a short label, such as "Sun 17" or "Table 4". */
export function NumberTile({ label, value }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text variant="headingSmall" maxFontSizeMultiplier={1.4} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const createStyles = theme => ({
  tile: {
    minWidth: theme.spacing[12],
    minHeight: theme.spacing[12],
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing[1],
    borderRadius: theme.radius.thumbnail,
    backgroundColor: theme.color.bg.control,
  },
  value: { marginVertical: -theme.spacing[0.5] },
});
