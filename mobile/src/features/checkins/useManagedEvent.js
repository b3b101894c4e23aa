import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectQueuedEventScans } from './checkInQueueSlice';
import { useEventRegistrationsQuery } from './queries';
import { applyQueuedScans } from './registrationList';
import { queryKeys } from '../../api';
import { useEventWithFallbackQuery } from '../events/queries';
import { useLiveEvents } from '../notifications/useLiveEvents';

/**
 * The live event and its registrations, with this device's queued check-ins applied. Either is
 * undefined until loaded. `query` covers both, for `QueryView` and pull to refresh.
 */
export function useManagedEvent(eventId) {
  const queryClient = useQueryClient();
  const eventQuery = useEventWithFallbackQuery(eventId);
  const registrationsQuery = useEventRegistrationsQuery(eventId);
  const queuedScans = useSelector(state => selectQueuedEventScans(state, eventId));
  useLiveEvents([eventId]);

  const event = eventQuery.data;
  const registrations = useMemo(
    () => registrationsQuery.data && applyQueuedScans(registrationsQuery.data, queuedScans),
    [registrationsQuery.data, queuedScans],
  );
  const error = eventQuery.error ?? registrationsQuery.error;

  return {
    event,
    registrations,
    query: {
      data: event && registrations,
      error,
      isError: error !== null,
      refetch: () => queryClient.invalidateQueries({ queryKey: queryKeys.event(eventId) }),
    },
  };
}
