import { useCallback } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Header,
  IconLabel,
  PagedList,
  QueryView,
  Screen,
  SectionHeader,
  useErrorToast,
  useToast,
} from '../../../components';
import { useStyles } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { EventRow } from '../../events/components/EventRow';
import { useOpenDirections } from '../../events/directions';
import { useLiveEvents } from '../../notifications/useLiveEvents';
import { StoreBanner } from '../components/StoreBanner';
import { StoreSkeleton } from '../components/StoreSkeleton';
import { useFollowMutation, useStoreQuery, useUpcomingEventsQuery } from '../queries';

// Each change to a live event refetches the list, so only the soonest events are live.
const LIVE_EVENT_COUNT = 20;

export function StoreDetailScreen({ navigation, route }) {
  const { storeId } = route.params;
  const styles = useStyles(createStyles);
  const storeQuery = useStoreQuery(storeId);
  const eventsQuery = useUpcomingEventsQuery(storeId);
  useLiveEvents(eventsQuery.data?.slice(0, LIVE_EVENT_COUNT).map(event => event.id) ?? []);
  const openEvent = useCallback(
    event => navigation.push('EventDetail', { eventId: event.id }),
    [navigation],
  );

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title="Store" />
      <QueryView query={storeQuery} skeleton={<StoreSkeleton />}>
        {store => (
          <PagedList
            query={eventsQuery}
            onRefresh={() => Promise.all([storeQuery.refetch(), eventsQuery.refetch()])}
            renderItem={({ item }) => (
              <EventRow event={item} onPress={openEvent} style={styles.row} />
            )}
            header={
              <View style={styles.header}>
                <ConnectionBanner />
                <StoreSummary store={store} />
                <SectionHeader title="Upcoming events" style={styles.section} />
              </View>
            }
            empty={
              <EmptyState
                icon="calendar-blank-outline"
                title="Nothing scheduled yet"
                message={
                  store.isFollowed
                    ? 'We’ll tell you when this store publishes an event.'
                    : 'Follow this store to hear about its next event.'
                }
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function StoreSummary({ store }) {
  const styles = useStyles(createStyles);
  const openDirections = useOpenDirections();
  return (
    <StoreBanner
      store={store}
      subtitle={
        <>
          <IconLabel icon="map-marker-outline" label={store.address} />
          <IconLabel icon="clock-outline" label={store.hours} />
        </>
      }
    >
      <View style={styles.actions}>
        <FollowButton store={store} style={styles.action} />
        <Button
          compact
          role="link"
          variant="secondary"
          icon="directions"
          label="Directions"
          onPress={() => openDirections(store)}
          style={styles.action}
        />
      </View>
    </StoreBanner>
  );
}

function FollowButton({ store: { id, name, isFollowed }, style }) {
  const follow = useFollowMutation(id);
  const showToast = useToast();
  const showError = useErrorToast();
  const isServerReachable = useIsServerReachable();

  function toggleFollow() {
    const message = isFollowed ? `Unfollowed ${name}` : 'We’ll tell you about new events here';
    follow.mutate(!isFollowed, { onSuccess: () => showToast(message), onError: showError });
  }

  return (
    <Button
      compact
      label={isFollowed ? 'Following' : 'Follow'}
      accessibilityHint={isFollowed ? 'Stops following this store' : 'Notifies you of new events'}
      icon={isFollowed ? 'check' : 'bell-plus-outline'}
      variant={isFollowed ? 'secondary' : 'primary'}
      disabled={!isServerReachable}
      loading={follow.isPending}
      onPress={toggleFollow}
      style={style}
    />
  );
}

const createStyles = theme => ({
  header: {
    gap: theme.spacing[3],
    paddingHorizontal: theme.size.screenPadding,
    paddingTop: theme.spacing[2],
  },
  section: { marginTop: theme.spacing[2] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing[2] },
  action: { flexGrow: 1 },
  row: { paddingHorizontal: theme.size.screenPadding },
});
