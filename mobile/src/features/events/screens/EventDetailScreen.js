import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../../api';
import { hasUsableData, QueryView, Screen } from '../../../components';
import { useLiveEvents } from '../../notifications/useLiveEvents';
import { useMyRegistrationsQuery } from '../../registrations/queries';
import { EventOverview } from '../components/EventOverview';
import { EventResults } from '../components/EventResults';
import { EventSkeleton } from '../components/EventSkeleton';
import { HeroHeader } from '../components/Hero';
import { useEventWithFallbackQuery } from '../queries';

export function EventDetailScreen({ route }) {
  const { eventId, tab } = route.params;
  const query = useEventWithFallbackQuery(eventId);
  const queryClient = useQueryClient();
  const { refetch: refetchRegistrations } = useMyRegistrationsQuery();
  useLiveEvents([eventId]);

  function refetchScreen() {
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.event(eventId) }),
      refetchRegistrations(),
    ]);
  }

  if (!hasUsableData(query)) {
    return (
      <Screen edges={query.isError ? ['top', 'bottom'] : []}>
        <HeroHeader />
        <QueryView query={query} skeleton={<EventSkeleton />} />
      </Screen>
    );
  }

  const props = { event: query.data, updatedAt: query.dataUpdatedAt, onRefresh: refetchScreen };
  return query.data.state === 'finalized' ? (
    <EventResults key={eventId} initialTab={tab} {...props} />
  ) : (
    <EventOverview key={eventId} {...props} />
  );
}
