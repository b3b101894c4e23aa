import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../theme';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side, which stack on a narrow screen or with large text. */
export function FieldRow({ children }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const createStyles = theme => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing[2],
    rowGap: theme.spacing[4],
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
