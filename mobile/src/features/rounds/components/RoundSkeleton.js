import { ScreenScrollView, Skeleton, SkeletonList } from '../../../components';
import { useTheme } from '../../../theme';

export function RoundSkeleton() {
  const { radius, size } = useTheme();
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Skeleton height={size.progressBar} />
      <Skeleton height={size.coverBanner} radius={radius.cardLarge} />
      <SkeletonList />
    </ScreenScrollView>
  );
}

export function OwnMatchSkeleton() {
  const { radius, size } = useTheme();
  return (
    <ScreenScrollView scrollEnabled={false}>
      <Skeleton height={size.progressBar} />
      <Skeleton height={160} radius={radius.cardLarge} />
      <Skeleton height={148} radius={radius.cardLarge} />
      <Skeleton width="40%" height={22} />
      <Skeleton height={74} radius={radius.input} />
    </ScreenScrollView>
  );
}

export function PlayerListSkeleton() {
  return (
    <ScreenScrollView scrollEnabled={false}>
      <SkeletonList rowCount={9} leadingSize={40} round />
    </ScreenScrollView>
  );
}
