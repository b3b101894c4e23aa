import { View } from 'react-native';

import {
  Card,
  hasUsableData,
  Header,
  QueryView,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useLiveEvents } from '../../notifications/useLiveEvents';
import { EventOverview } from '../components/EventOverview';
import { EventResults } from '../components/EventResults';
import { useEventWithFallbackQuery } from '../queries';

export function EventDetailScreen({ route }) {
  const { eventId, tab } = route.params;
  const query = useEventWithFallbackQuery(eventId);
  useLiveEvents([eventId]);

  if (!hasUsableData(query)) {
    return (
      <Screen edges={['top', 'bottom']}>
        <Header />
        <QueryView query={query} skeleton={<EventSkeleton />} />
      </Screen>
    );
  }

  const props = { event: query.data, updatedAt: query.dataUpdatedAt, onRefresh: query.refetch };
  return query.data.state === 'finalized' ? (
    <EventResults key={eventId} initialTab={tab} {...props} />
  ) : (
    <EventOverview key={eventId} {...props} />
  );
}

function EventSkeleton() {
  const { radius, size } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.sections}>
      <Skeleton height={size.coverBanner} radius={radius.cardLarge} />
      <Card style={styles.sections}>
        <Skeleton width="55%" />
        <Skeleton width="80%" height={28} />
        <SkeletonList rowCount={2} leadingSize={size.touchTarget} />
        <Skeleton height={size.progressBar} />
      </Card>
      <Skeleton height={82} radius={radius.card} />
      <Skeleton width="90%" />
      <Skeleton width="70%" />
    </View>
  );
}

const createStyles = theme => ({
  sections: { gap: theme.spacing[3], padding: theme.size.screenPadding },
});
