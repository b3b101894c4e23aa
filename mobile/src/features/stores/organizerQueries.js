import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchStore } from './queries';
import { queryKeys, useApiClient, useExclusiveMutation } from '../../api';
import { CURRENT_USER_KEY, useCurrentUser } from '../accounts/queries';

/** The prefix of every query about the organizer's own store. */
export const OWN_STORE_KEY = queryKeys.stores('own');
const STAFF_KEY = [...OWN_STORE_KEY, 'staff'];
const STAFF_POLL_INTERVAL_MS = 5000;

/**
 * @param {import('../../api/schema').StoreCreate} store
 * @returns {Promise<import('../../api/schema').StoreResponse>}
 */
async function createStore(client, store) {
  const response = await client.post('/stores', store);
  return response.data;
}

/**
 * @param {import('../../api/schema').StoreUpdate} changes
 * @returns {Promise<import('../../api/schema').StoreResponse>}
 */
async function updateStore(client, storeId, changes) {
  const response = await client.patch(`/stores/${storeId}`, changes);
  return response.data;
}

/** @returns {Promise<import('../../api/schema').StoreResponse>} */
async function joinStore(client, code) {
  const response = await client.post('/me/store-membership', { code });
  return response.data;
}

/** @returns {Promise<import('../../api/schema').StaffMember[]>} */
async function fetchStaff(client, storeId) {
  const response = await client.get(`/stores/${storeId}/staff`);
  return response.data.items;
}

/** @returns {Promise<import('../../api/schema').StaffInvitationResponse>} */
async function createInvitation(client, storeId) {
  const response = await client.post(`/stores/${storeId}/invitations`);
  return response.data;
}

async function removeStaffMember(client, storeId, userId) {
  await client.delete(`/stores/${storeId}/staff/${userId}`);
}

/** For an organizer without a store, `data` is the store that they were removed from, if any. */
export function useOwnStoreQuery() {
  const client = useApiClient();
  const { storeId } = useCurrentUser();
  return useQuery({
    queryKey: OWN_STORE_KEY,
    queryFn: () => fetchStore(client, storeId),
    enabled: storeId !== null,
  });
}

/** `sendRequest` resolves to the organizer's store. */
function useOwnStoreMutation(sendRequest) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: variables => sendRequest(client, variables),
    onSuccess: store => {
      queryClient.setQueryData(OWN_STORE_KEY, store);
      queryClient.setQueryData(CURRENT_USER_KEY, user => ({ ...user, storeId: store.id }));
    },
    // The server may have linked the store although its response was lost.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
    },
  });
}

export function useCreateStoreMutation() {
  return useOwnStoreMutation(createStore);
}

export function useJoinStoreMutation() {
  return useOwnStoreMutation(joinStore);
}

export function useUpdateStoreMutation() {
  const { storeId } = useCurrentUser();
  return useOwnStoreMutation((client, changes) => updateStore(client, storeId, changes));
}

/** With `isPolling`, an invited colleague appears without a refresh. */
export function useStaffQuery({ isPolling }) {
  const client = useApiClient();
  const { storeId } = useCurrentUser();
  return useQuery({
    queryKey: STAFF_KEY,
    queryFn: () => fetchStaff(client, storeId),
    refetchInterval: isPolling && STAFF_POLL_INTERVAL_MS,
  });
}

export function useCreateInvitationMutation() {
  const client = useApiClient();
  const { storeId } = useCurrentUser();
  return useExclusiveMutation({ mutationFn: () => createInvitation(client, storeId) });
}

/** Organizers leave their store by removing themselves. */
export function useRemoveStaffMemberMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  return useExclusiveMutation({
    mutationFn: userId => removeStaffMember(client, user.storeId, userId),
    onSuccess: (_, userId) =>
      queryClient.invalidateQueries({
        queryKey: userId === user.id ? CURRENT_USER_KEY : STAFF_KEY,
      }),
  });
}
