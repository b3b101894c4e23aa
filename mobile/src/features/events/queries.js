import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isEventClosed } from './isEventClosed';
import { findSavedEvent } from './savedEvents';
import { queryKeys, useApiClient } from '../../api';
import { SECOND_MS } from '../../utils/durations';

// Shorter than the default, because a sign-out waits for these requests.
const EVENT_STATE_TIMEOUT_MS = 2 * SECOND_MS;

/** @returns {Promise<import('../../api/schema').EventDetail>} */
async function fetchEvent(client, eventId, requestConfig) {
  const response = await client.get(`/events/${eventId}`, requestConfig);
  return response.data;
}

/**
 * Returns those of `eventIds` that the server confirms as finalized or cancelled. A cached state
 * would miss that another device has reopened the event.
 */
export async function fetchClosedEventIds(client, eventIds) {
  const events = await Promise.all(
    eventIds.map(eventId =>
      fetchEvent(client, eventId, { timeout: EVENT_STATE_TIMEOUT_MS }).catch(() => null),
    ),
  );
  return events.filter(event => event && isEventClosed(event)).map(({ id }) => id);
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
