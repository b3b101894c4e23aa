import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';

import { prepareRegistrations } from './registrationList';
import { queryKeys, useApiClient } from '../../api';

/** @returns {Promise<import('../../api/schema').OrganizerRegistration[]>} */
async function fetchEventRegistrations(client, eventId) {
  const response = await client.get(`/events/${eventId}/registrations`);
  return response.data.items;
}

/**
 * @param {import('./checkInQueueSlice').Scan} scan
 * @returns {Promise<import('../../api/schema').OrganizerRegistration>}
 */
export async function createCheckIn(client, scan) {
  const { eventId, requestId, scannedAt, token, registrationId } = scan;
  const identifier = token ? { token } : { registrationId };
  const response = await client.post('/checkins', { eventId, requestId, scannedAt, ...identifier });
  return response.data;
}

export function getEventRegistrationsOptions(client, eventId) {
  return queryOptions({
    queryKey: queryKeys.event(eventId, 'registrations'),
    queryFn: () => fetchEventRegistrations(client, eventId),
    select: prepareRegistrations,
  });
}

/** The organizer's list. It carries the tokens, so its saved copy verifies scans offline. */
export function useEventRegistrationsQuery(eventId) {
  return useQuery(getEventRegistrationsOptions(useApiClient(), eventId));
}

/** Keeps the lists of `events` saved, so that check-in works if the network drops first. */
export function useSavedRegistrations(events) {
  const client = useApiClient();
  useQueries({ queries: events.map(({ id }) => getEventRegistrationsOptions(client, id)) });
}
