import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { findSavedEvent } from './savedEvents';
import { queryKeys, useApiClient } from '../../api';

/** @returns {Promise<import('../../api/schema').EventDetail>} */
export async function fetchEvent(client, eventId, requestConfig) {
  const response = await client.get(`/events/${eventId}`, requestConfig);
  return response.data;
}

export function useEventQuery(eventId) {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.event(eventId),
    queryFn: () => fetchEvent(client, eventId),
    enabled: Boolean(eventId),
  });
}

/** `useEventQuery` that prefers a newer copy of the event in a saved list, while loading or offline. */
export function useEventWithFallbackQuery(eventId) {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, isError, refetch } = useEventQuery(eventId);
  const listCopy = useMemo(() => findSavedEvent(queryClient, eventId), [queryClient, eventId]);
  const newestCopy = useMemo(
    () =>
      listCopy?.dataUpdatedAt > dataUpdatedAt
        ? { ...listCopy, data: { ...data, ...listCopy.data } }
        : { data, dataUpdatedAt },
    [data, dataUpdatedAt, listCopy],
  );
  return { error, isError, refetch, ...newestCopy };
}
