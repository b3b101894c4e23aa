import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from './queries';
import { queryKeys, useApiClient, useExclusiveMutation } from '../../api';
import { useRuntime } from '../../runtime/RuntimeContext';

const CALENDAR_KEY = queryKeys.me('calendar');

/** @returns {Promise<import('../../api/schema').CalendarSubscriptionResponse>} */
async function fetchCalendar(client) {
  const response = await client.get('/me/calendar');
  return response.data;
}

/** @returns {Promise<import('../../api/schema').CalendarSubscriptionResponse>} */
async function resetCalendar(client) {
  const response = await client.post('/me/calendar/reset');
  return response.data;
}

/** @see {import('../../api/schema').paths['/me/export']['post']} */
async function requestDataExport(client) {
  await client.post('/me/export');
}

/** @returns {Promise<import('../../api/schema').DeletionPreview>} */
async function fetchDeletionPreview(client) {
  const response = await client.get('/me/deletion');
  return response.data;
}

/** @see {import('../../api/schema').paths['/me/deletion']['post']} */
async function deleteAccount(client) {
  await client.post('/me/deletion');
}

export function useCalendarQuery() {
  const client = useApiClient();
  return useQuery({ queryKey: CALENDAR_KEY, queryFn: () => fetchCalendar(client) });
}

export function useResetCalendarMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: () => resetCalendar(client),
    onSuccess: calendar => queryClient.setQueryData(CALENDAR_KEY, calendar),
  });
}

export function useDataExportMutation() {
  const client = useApiClient();
  return useExclusiveMutation({ mutationFn: () => requestDataExport(client) });
}

/**
 * Deletes the account and ends its session, if `confirmDeletion` resolves to `true`.
 *
 * @param {object} callbacks
 * @param {(preview: import('../../api/schema').DeletionPreview) => Promise<boolean>} callbacks.confirmDeletion
 * @param {() => void} callbacks.onDeleted
 */
export function useDeleteAccountMutation({ confirmDeletion, onDeleted }) {
  const { apiClient, sessionManager } = useRuntime();
  const user = useCurrentUser();
  return useExclusiveMutation({
    async mutationFn() {
      if (await confirmDeletion(await fetchDeletionPreview(apiClient))) {
        await deleteAccount(apiClient);
        await sessionManager.clearDeletedAccount(user.id);
        onDeleted();
      }
    },
  });
}
