import { useCallback, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Header,
  PagedList,
  QueryView,
  Screen,
  SectionHeader,
  Tabs,
} from '../../../components';
import { useStyles } from '../../../theme';
import { DAY_MS } from '../../../utils/durations';
import { useNow } from '../../../utils/useNow';
import { QueueBanner } from '../../checkins/components/QueueBanner';
import { RejectedScansBanner } from '../../checkins/components/RejectedScansBanner';
import { useSavedRegistrations } from '../../checkins/queries';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { useLiveEvents } from '../../notifications/useLiveEvents';
import { PendingApprovalCard } from '../../stores/components/PendingApprovalCard';
import { StoreStatusLabel } from '../../stores/components/StoreStatusLabel';
import { useOwnStoreQuery } from '../../stores/organizerQueries';
import { useOwnStoreRefresh } from '../../stores/useOwnStoreRefresh';
import { useStoreAccessMonitor } from '../../stores/useStoreAccessMonitor';
import { DashboardSkeleton } from '../components/DashboardSkeleton';
import { StoreEventRow } from '../components/StoreEventRow';
import { TodayCard } from '../components/TodayCard';
import { useEventCounts, useStoreEventsQuery } from '../queries';
import { DASHBOARD_TABS, getTabOptions } from '../tabs';
import { selectTodayEvent } from '../todayEvent';

// Seat counts of the soonest events update live; the others on focus and on refresh.
const LIVE_EVENT_COUNT = 20;

export function DashboardScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const [tab, setTab] = useState('published');
  const storeQuery = useOwnStoreQuery();
  const eventsQuery = useStoreEventsQuery(tab);
  const { data: publishedEvents = [] } = useStoreEventsQuery('published');
  const counts = useEventCounts();
  const refreshStore = useOwnStoreRefresh();
  const now = useNow();
  const liveEvents = publishedEvents.slice(0, LIVE_EVENT_COUNT);
  useLiveEvents(liveEvents.map(event => event.id));
  useSavedRegistrations(liveEvents.filter(event => Date.parse(event.startsAt) < now + DAY_MS));
  useStoreAccessMonitor();

  const store = storeQuery.data;
  const isApproved = store?.status === 'approved';
  const todayEvent = selectTodayEvent(publishedEvents, now);
  const openEvent = useCallback(
    ({ id, state }) =>
      navigation.navigate(state === 'draft' ? 'EventEditor' : 'EventManagement', { eventId: id }),
    [navigation],
  );

  const header = (
    <>
      <View style={styles.summary}>
        <QueueBanner />
        <RejectedScansBanner />
        {!isApproved && <PendingApprovalCard />}
        {todayEvent && <TodayCard event={todayEvent} now={now} />}
        <SectionHeader
          title="Events"
          variant="headingMedium"
          style={styles.sectionHeader}
          trailing={
            <Button
              compact
              label="New event"
              icon="plus"
              variant={todayEvent ? 'secondary' : 'primary'}
              onPress={() => navigation.navigate('EventEditor')}
            />
          }
        />
      </View>
      <Tabs options={getTabOptions(counts, tab)} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen>
      <Header
        large
        title={store?.name ?? 'Events'}
        subtitle={isApproved ? <StoreStatusLabel store={store} /> : store?.address}
        trailing={<NotificationBell />}
      />
      <QueryView query={storeQuery} skeleton={<DashboardSkeleton />}>
        {() => (
          <PagedList
            query={eventsQuery}
            header={header}
            empty={<EmptyState {...DASHBOARD_TABS[tab].empty} style={styles.empty} />}
            onRefresh={refreshStore}
            renderItem={({ item }) => (
              <StoreEventRow event={item} isHidden={!isApproved} onPress={openEvent} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const createStyles = theme => ({
  summary: {
    gap: theme.spacing[3],
    paddingHorizontal: theme.size.screenPadding,
    paddingTop: theme.spacing[2],
    paddingBottom: theme.spacing[1],
  },
  sectionHeader: { marginTop: theme.spacing[2] },
  empty: { paddingTop: theme.spacing[10] },
});
