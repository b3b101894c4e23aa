import { View } from 'react-native';

import { Card, ScreenScrollView, Skeleton, SkeletonList } from '../../../components';
import { useStyles, useTheme } from '../../../theme';

export function DashboardSkeleton() {
  const { radius, size } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Card style={styles.card}>
        <SkeletonList rowCount={1} leadingSize={76} />
        <Skeleton height={size.progressBar} />
        <View style={styles.row}>
          <Skeleton width="48%" height={size.button} radius={radius.pill} />
          <Skeleton width="48%" height={size.button} radius={radius.pill} />
        </View>
      </Card>
      <View style={styles.row}>
        <Skeleton width="25%" height={24} />
        <Skeleton width="36%" height={size.buttonCompact} radius={radius.pill} />
      </View>
      <SkeletonList />
    </ScreenScrollView>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[3.5], borderRadius: theme.radius.cardLarge },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
