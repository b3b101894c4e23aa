import { View } from 'react-native';

import { Card, ScreenScrollView, Skeleton, SkeletonList } from '../../../components';
import { useStyles, useTheme } from '../../../theme';

/** `StoreBanner` above a list. */
export function StoreSkeleton() {
  const { size } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Card padded={false}>
        <Skeleton height={size.coverBanner} radius={0} />
        <View style={styles.content}>
          <Skeleton width="55%" height={24} />
          <Skeleton width="40%" />
          <View style={styles.stats}>
            <Skeleton width="30%" height={44} />
            <Skeleton width="30%" height={44} />
          </View>
        </View>
      </Card>
      <SkeletonList />
    </ScreenScrollView>
  );
}

const createStyles = theme => ({
  content: { alignItems: 'center', gap: theme.spacing[3], padding: theme.spacing[4] },
  stats: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-around' },
});
