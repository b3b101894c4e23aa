import { useMemo, useState } from 'react';

import { Header, Screen, Tabs } from '../../../components';
import { useStyles } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { useLiveEvents } from '../../notifications/useLiveEvents';
import { HistoryList } from '../../progression/components/HistoryList';
import { useHistoryQuery } from '../../progression/queries';
import { useBadgeCelebration } from '../../progression/useBadgeCelebration';
import { UpcomingList } from '../components/UpcomingList';
import { useMyRegistrationsQuery } from '../queries';
import { buildUpcomingItems } from '../upcomingItems';

const LIVE_EVENT_COUNT = 5;

export function MyEventsScreen() {
  const styles = useStyles(createStyles);
  const [tab, setTab] = useState('upcoming');
  const now = useNow();
  const registrationsQuery = useMyRegistrationsQuery();
  const historyQuery = useHistoryQuery();
  const upcomingItems = useMemo(
    () => buildUpcomingItems(registrationsQuery.data ?? [], now),
    [registrationsQuery.data, now],
  );
  useLiveEvents(upcomingItems.slice(0, LIVE_EVENT_COUNT).map(item => item.registration.eventId));
  useBadgeCelebration();

  const tabs = [
    { value: 'upcoming', label: 'Upcoming', count: upcomingItems.length },
    { value: 'history', label: 'History', count: historyQuery.data?.pages[0].totalCount },
  ];
  return (
    <Screen>
      <Header large title="My events" trailing={<NotificationBell />} />
      <Tabs options={tabs} value={tab} onChange={setTab} />
      <ConnectionBanner style={styles.banner} />
      {tab === 'upcoming' ? (
        <UpcomingList query={registrationsQuery} items={upcomingItems} />
      ) : (
        <HistoryList query={historyQuery} />
      )}
    </Screen>
  );
}

const createStyles = theme => ({
  banner: { marginHorizontal: theme.size.screenPadding, marginTop: theme.spacing[3] },
});
