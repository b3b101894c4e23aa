import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { cursorPagination, queryKeys, selectPageItems, useApiClient } from '../../api';

/** @returns {Promise<import('../../api/schema').LocationResponse['position']>} */
export async function fetchIpPosition(client) {
  const response = await client.get('/location');
  return response.data.position;
}

/** @returns {Promise<import('../../api/schema').EventPage>} */
async function fetchEvents(client, params, signal) {
  const response = await client.get('/events', { params, signal });
  return response.data;
}

/** @returns {Promise<import('../../api/schema').MapStore[]>} */
async function fetchMapStores(client, params, signal) {
  const response = await client.get('/map/stores', { params, signal });
  return response.data.items;
}

/** @param {import('./criteria').Criteria | null} criteria */
export function useEventSearchQuery(criteria) {
  const client = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.search('events', criteria),
    queryFn: ({ pageParam, signal }) =>
      fetchEvents(client, { ...criteria, cursor: pageParam }, signal),
    select: selectPageItems,
    enabled: criteria !== null,
  });
}

/** @param {import('./criteria').Criteria | null} criteria */
export function useMapStoresQuery(criteria) {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.search('stores', criteria),
    queryFn: ({ signal }) => fetchMapStores(client, criteria, signal),
    enabled: criteria !== null,
  });
}

/** Returns each cached event search as `{ criteria, events, isComplete }`, oldest first. */
export function getSavedSearches(queryClient) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.search('events') })
    .filter(query => query.state.data)
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .map(({ queryKey, state }) => ({
      criteria: queryKey.at(-1),
      events: selectPageItems(state.data),
      isComplete: state.data.pages.at(-1).nextCursor === null,
    }));
}
