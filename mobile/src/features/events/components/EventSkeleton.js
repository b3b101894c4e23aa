import { View } from 'react-native';

import { FloatingActions } from './FloatingActions';
import { Hero } from './Hero';
import { Card, Skeleton } from '../../../components';
import { useStyles, useTheme } from '../../../theme';

export function EventSkeleton() {
  const { radius, size } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={styles.content}>
        <Hero />
        <Card style={styles.summary}>
          <Skeleton width="55%" />
          <Skeleton width="80%" height={32} />
          <FactSkeleton tileSize={size.touchTarget} />
          <FactSkeleton tileSize={size.touchTarget} />
          <Skeleton width="35%" height={20} />
          <Skeleton height={size.progressBar} />
        </Card>
        <Card style={styles.store}>
          <FactSkeleton tileSize={size.listRow} />
        </Card>
      </View>
      <FloatingActions>
        <Skeleton height={size.actionBar} radius={radius.pill} />
      </FloatingActions>
    </>
  );
}

function FactSkeleton({ tileSize }) {
  const { radius } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.fact}>
      <Skeleton width={tileSize} height={tileSize} radius={radius.thumbnail} />
      <View style={styles.lines}>
        <Skeleton width="50%" height={16} />
        <Skeleton width="75%" height={12} />
      </View>
    </View>
  );
}

const createStyles = ({ radius, size, spacing }) => ({
  content: { flex: 1, overflow: 'hidden', paddingHorizontal: size.screenPadding },
  summary: { gap: spacing[3], borderRadius: radius.cardLarge },
  store: { marginTop: spacing[3], padding: spacing[3] },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  lines: { flex: 1, gap: spacing[2] },
});
