import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPagination, queryKeys, selectPageItems, useApiClient } from '../../api';
import { MINUTE_MS } from '../../utils/durations';

export const NOTIFICATIONS_KEY = queryKeys.me('notifications');
export const REMINDER_PREFERENCES_KEY = queryKeys.me('reminderPreferences');

/** @returns {Promise<import('../../api/schema').NotificationPage>} */
async function fetchNotifications(client, cursor) {
  const response = await client.get('/me/notifications', { params: { cursor } });
  return response.data;
}

/** @param {import('../../api/schema').NotificationReadRequest} request */
async function markNotificationsRead(client, request) {
  await client.post('/me/notifications/read', request);
}

/** @returns {Promise<import('../../api/schema').ReminderPreferences>} */
async function fetchReminderPreferences(client) {
  const response = await client.get('/me/reminder-preferences');
  return response.data;
}

/**
 * @param {import('../../api/schema').ReminderPreferencesUpdate} changes
 * @returns {Promise<import('../../api/schema').ReminderPreferences>}
 */
export async function updateReminderPreferences(client, changes) {
  const response = await client.patch('/me/reminder-preferences', changes);
  return response.data;
}

export function getNotificationsOptions(client) {
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({ pageParam }) => fetchNotifications(client, pageParam),
  });
}

export function useNotificationsQuery() {
  return useInfiniteQuery({ ...getNotificationsOptions(useApiClient()), select: selectPageItems });
}

export function useUnreadCount() {
  const { data } = useInfiniteQuery({
    ...getNotificationsOptions(useApiClient()),
    select: ({ pages }) => pages[0].unreadCount,
    // Live updates keep the count current, so each mounted bell need not refetch it.
    staleTime: MINUTE_MS,
  });
  return data ?? 0;
}

export function useMarkNotificationsReadMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request => markNotificationsRead(client, request),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}

export function getReminderPreferencesOptions(client) {
  return queryOptions({
    queryKey: REMINDER_PREFERENCES_KEY,
    queryFn: () => fetchReminderPreferences(client),
  });
}

export function useReminderPreferencesQuery() {
  return useQuery(getReminderPreferencesOptions(useApiClient()));
}

export function useUpdateReminderPreferencesMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => updateReminderPreferences(client, changes),
    // Mutations of one scope run in order, so quick toggling ends on the last value.
    scope: { id: 'reminderPreferences' },
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: REMINDER_PREFERENCES_KEY });
      queryClient.setQueryData(REMINDER_PREFERENCES_KEY, preferences);
    },
  });
}
