import { View } from 'react-native';

import {
  Button,
  Footer,
  Header,
  IconButton,
  QueryView,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { isCheckInOpen } from '../../../utils/eventWindows';
import { useNow } from '../../../utils/useNow';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { QueueBanner } from '../../checkins/components/QueueBanner';
import { RejectedScansBanner } from '../../checkins/components/RejectedScansBanner';
import { useManagedEvent } from '../../checkins/useManagedEvent';
import { canReopenEvent } from '../../results/useReopenEvent';
import { ActiveEventView } from '../components/ActiveEventView';
import { FinalizedEventView } from '../components/FinalizedEventView';
import { InactiveEventView } from '../components/InactiveEventView';
import { isEventActive } from '../eventStates';
import { useEventMenu } from '../useEventMenu';

const VIEWS_BY_STATE = {
  draft: InactiveEventView,
  published: ActiveEventView,
  in_progress: ActiveEventView,
  finalized: FinalizedEventView,
  cancelled: InactiveEventView,
};

export function EventManagementScreen({ navigation, route }) {
  const styles = useStyles(createStyles);
  const { event, registrations, query } = useManagedEvent(route.params.eventId);
  const { formatSchedule } = useTimeFormatter(event?.store.timeZone);
  const EventView = VIEWS_BY_STATE[event?.state];
  const hasFooter = event && (isEventActive(event) || canReopenEvent(event));

  return (
    <Screen edges={hasFooter ? ['top'] : ['top', 'bottom']}>
      <Header
        title={event?.title ?? 'Event'}
        subtitle={event && formatSchedule(event)}
        trailing={event && <EventMenuButton event={event} />}
      />
      <QueueBanner style={styles.banner} />
      <RejectedScansBanner style={styles.banner} />
      <QueryView query={query} skeleton={<EventManagementSkeleton />}>
        {() => <EventView event={event} registrations={registrations} onRefresh={query.refetch} />}
      </QueryView>
      {event && isEventActive(event) && !registrations && query.isError && (
        <UnverifiedScanFooter
          event={event}
          onScan={() => navigation.navigate('Scanner', { eventId: event.id })}
        />
      )}
    </Screen>
  );
}

function UnverifiedScanFooter({ event, onScan }) {
  const isOpen = isCheckInOpen(event, useNow());
  return (
    <Footer note={isOpen ? 'You can still scan passes. They’re checked when they sync.' : null}>
      <Button variant="secondary" icon="qrcode-scan" label="Scan QR" onPress={onScan} />
    </Footer>
  );
}

function EventMenuButton({ event }) {
  return <IconButton icon="dots-horizontal" label="Event actions" onPress={useEventMenu(event)} />;
}

function EventManagementSkeleton() {
  const { radius, size } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.skeleton}>
      <Skeleton height={110} radius={radius.card} />
      <Skeleton height={size.searchBar} radius={radius.pill} />
      <Skeleton width="75%" height={size.tag} />
      <SkeletonList round leadingSize={40} rowCount={7} />
    </View>
  );
}

const createStyles = theme => ({
  banner: { marginVertical: theme.spacing[1], marginHorizontal: theme.size.screenPadding },
  skeleton: {
    gap: theme.spacing[3],
    padding: theme.size.screenPadding,
    paddingTop: theme.spacing[2],
  },
});
