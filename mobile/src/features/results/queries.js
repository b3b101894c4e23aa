import {
  queryOptions,
  useMutation,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { queryKeys, useApiClient } from '../../api';
import { requeueLateScans } from '../checkins/checkInQueueSlice';
import { changeEventState } from '../eventManagement/queries';
import { useEventMutation } from '../eventManagement/useEventMutation';

/** @returns {Promise<import('../../api/schema').SavedResults>} */
async function fetchResults(client, eventId) {
  const response = await client.get(`/events/${eventId}/results`);
  return response.data;
}

/**
 * @param {import('../../api/schema').ResultsUpdate} update
 * @returns {Promise<import('../../api/schema').SavedResults>}
 */
async function saveResults(client, eventId, update) {
  const response = await client.put(`/events/${eventId}/results`, update);
  return response.data;
}

/** @returns {Promise<import('../../api/schema').ImportedResult[]>} */
async function parseStandings(client, eventId, { file, text }) {
  const formData = new FormData();
  formData.append(file ? 'file' : 'text', file ?? text);
  const response = await client.postForm(`/events/${eventId}/results/import`, formData);
  return response.data.items;
}

/** @param {import('../../api/schema').NameMatchChoice[]} matches */
export async function saveNameMatches(client, eventId, matches) {
  await client.put(`/events/${eventId}/results/name-matches`, { matches });
}

function getResultsOptions(client, eventId) {
  return queryOptions({
    queryKey: queryKeys.event(eventId, 'results'),
    queryFn: () => fetchResults(client, eventId),
  });
}

export function useResultsQuery(eventId) {
  return useQuery(getResultsOptions(useApiClient(), eventId));
}

/** Saves the results ahead of time, so that their entry can start without a network. */
export function usePrefetchResults(eventId) {
  usePrefetchQuery(getResultsOptions(useApiClient(), eventId));
}

export function useSaveResultsMutation(eventId) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { queryKey } = getResultsOptions(client, eventId);
  return useMutation({
    mutationFn: update => saveResults(client, eventId, update),
    async onSuccess(savedResults) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, savedResults);
    },
    onError() {
      // A rejection means that the results or the players changed on another device.
      queryClient.invalidateQueries({ queryKey: queryKeys.event(eventId) });
    },
  });
}

export function useParseStandingsMutation(eventId) {
  const client = useApiClient();
  return useMutation({ mutationFn: source => parseStandings(client, eventId, source) });
}

export function useFinalizeEventMutation(eventId) {
  return useEventMutation(eventId, client => changeEventState(client, eventId, 'finalize'));
}

/** Reopening also resends this device's scans that arrived after the event was finalized. */
export function useReopenEventMutation(eventId) {
  const dispatch = useDispatch();
  return useEventMutation(eventId, async client => {
    await changeEventState(client, eventId, 'reopen');
    dispatch(requeueLateScans(eventId));
  });
}
