import { ScreenScrollView, Skeleton, SkeletonList } from '../../../components';
import { useTheme } from '../../../theme';

/** A large card above a list: the layout of the store pages and the dashboard. */
export function StoreSkeleton() {
  const { radius, size } = useTheme();
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Skeleton height={2 * size.coverBanner} radius={radius.card} />
      <SkeletonList />
    </ScreenScrollView>
  );
}
