import { useQueryClient } from '@tanstack/react-query';

import { useRoundsQuery } from './queries';
import { queryKeys } from '../../api';
import { hasUsableData } from '../../components';
import { useEventQuery } from '../events/queries';
import { useLiveEvents } from '../notifications/useLiveEvents';

/** One live query for `QueryView`, whose data is `{ event, overview }`. */
export function useLiveRounds(eventId, roundNumber) {
  const queryClient = useQueryClient();
  const eventQuery = useEventQuery(eventId);
  const roundsQuery = useRoundsQuery(eventId, roundNumber);
  useLiveEvents([eventId]);

  const unloadedQuery = [eventQuery, roundsQuery].find(query => !hasUsableData(query));
  return {
    data: unloadedQuery ? undefined : { event: eventQuery.data, overview: roundsQuery.data },
    error: unloadedQuery?.error,
    isError: unloadedQuery?.isError,
    refetch: () => queryClient.invalidateQueries({ queryKey: queryKeys.event(eventId) }),
  };
}
