import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApiClient, useExclusiveMutation } from '../../api';
import { MINUTE_MS } from '../../utils/durations';

export const CURRENT_USER_KEY = queryKeys.me('profile');

/** @returns {Promise<import('../../api/schema').UserResponse>} */
async function fetchCurrentUser(client) {
  const response = await client.get('/me');
  return response.data;
}

/**
 * @param {import('../../api/schema').UserUpdate} changes
 * @returns {Promise<import('../../api/schema').UserResponse>}
 */
async function updateProfile(client, changes) {
  const response = await client.patch('/me', changes);
  return response.data;
}

export function getCurrentUserOptions(client) {
  return queryOptions({
    queryKey: CURRENT_USER_KEY,
    queryFn: () => fetchCurrentUser(client),
    staleTime: MINUTE_MS,
  });
}

export function useCurrentUserQuery() {
  return useQuery(getCurrentUserOptions(useApiClient()));
}

/**
 * Returns the signed-in user. `AppNavigator` loads the user before it shows any signed-in screen.
 *
 * @returns {import('../../api/schema').UserResponse}
 */
export function useCurrentUser() {
  return useCurrentUserQuery().data;
}

export function useUpdateProfileMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: changes => updateProfile(client, changes),
    onSuccess: user => queryClient.setQueryData(CURRENT_USER_KEY, user),
  });
}
