import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cursorPagination,
  queryKeys,
  selectPageItems,
  useApiClient,
  useExclusiveMutation,
} from '../../api';

const FOLLOWED_STORES_KEY = queryKeys.me('followed-stores');

/** @returns {Promise<import('../../api/schema').StoreResponse>} */
export async function fetchStore(client, storeId) {
  const response = await client.get(`/stores/${storeId}`);
  return response.data;
}

/** @returns {Promise<import('../../api/schema').EventPage>} */
async function fetchUpcomingEvents(client, storeId, cursor) {
  const response = await client.get(`/stores/${storeId}/events`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('../../api/schema').StorePage>} */
async function fetchFollowedStores(client, cursor) {
  const response = await client.get('/me/followed-stores', { params: { cursor } });
  return response.data;
}

async function updateFollow(client, storeId, isFollowed) {
  await client.request({ method: isFollowed ? 'put' : 'delete', url: `/stores/${storeId}/follow` });
}

export function useStoreQuery(storeId) {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.stores(storeId),
    queryFn: () => fetchStore(client, storeId),
  });
}

export function useUpcomingEventsQuery(storeId) {
  const client = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.stores(storeId, 'events'),
    queryFn: ({ pageParam }) => fetchUpcomingEvents(client, storeId, pageParam),
    select: selectPageItems,
  });
}

export function useFollowedStoresQuery() {
  const client = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: FOLLOWED_STORES_KEY,
    queryFn: ({ pageParam }) => fetchFollowedStores(client, pageParam),
    select: selectPageItems,
  });
}

export function useFollowMutation(storeId) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: isFollowed => updateFollow(client, storeId, isFollowed),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: FOLLOWED_STORES_KEY });
      return queryClient.invalidateQueries({ queryKey: queryKeys.stores(storeId), exact: true });
    },
  });
}
