import { View } from 'react-native';

import { Skeleton } from './Skeleton';
import { useStyles, useTheme } from '../../theme';

/** Placeholder labels and inputs, padded like `FormScrollView`. */
export function FormSkeleton({ fieldCount = 6 }) {
  const { radius, size } = useTheme();
  const styles = useStyles(createStyles);
  return Array.from({ length: fieldCount }, (_, index) => (
    <View key={index} style={styles.field}>
      <Skeleton width="25%" />
      <Skeleton height={size.input} radius={radius.input} />
    </View>
  ));
}

const createStyles = theme => ({
  field: {
    gap: theme.spacing[2],
    paddingHorizontal: theme.size.screenPadding,
    paddingVertical: theme.spacing[2],
  },
});
