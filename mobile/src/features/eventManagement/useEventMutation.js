import { useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApiClient, useExclusiveMutation } from '../../api';

/** Resolves once the event's own queries are current. The dashboard refetches in the background. */
export function invalidateEventQueries(queryClient, eventId) {
  queryClient.invalidateQueries({ queryKey: queryKeys.stores() });
  return queryClient.invalidateQueries({ queryKey: queryKeys.event(eventId) });
}

/** A mutation that calls `sendRequest(client, variables)` and then refetches the event. */
export function useEventMutation(eventId, sendRequest) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: variables => sendRequest(client, variables),
    onSuccess: () => invalidateEventQueries(queryClient, eventId),
    onError() {
      // A rejection usually means that the screen showed stale data. The error is not delayed.
      invalidateEventQueries(queryClient, eventId);
    },
  });
}
