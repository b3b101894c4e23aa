import { deliverNotifications } from './deliverNotifications';
import { getNotificationsOptions, getReminderPreferencesOptions } from './queries';
import { reconcileReminders } from './reconcileReminders';
import { getRuntime } from '../../runtime/getRuntime';
import { CURRENT_USER_KEY, getCurrentUserOptions } from '../accounts/queries';
import { getMyRegistrationsOptions } from '../registrations/queries';

/**
 * The background task: shows new notifications, and updates the saved profile, registrations and
 * reminders. A failed request leaves the saved data as it was.
 *
 * It takes the props of `App` and needs no component, so it is also Android's headless task.
 */
export async function runBackgroundSync({ services, config }) {
  const runtime = getRuntime(services, config);
  await runtime.restoration;
  const { apiClient, queryClient, sessionManager } = runtime;
  if (!sessionManager.getToken()) {
    await sessionManager.sendPendingRevocation();
    return;
  }
  const isPlayer = queryClient.getQueryData(CURRENT_USER_KEY)?.role === 'player';
  // The requests run together because iOS allows the task 30 seconds.
  await Promise.allSettled([
    queryClient.query({ ...getCurrentUserOptions(apiClient), staleTime: 0 }),
    queryClient.infiniteQuery({ ...getNotificationsOptions(apiClient), pages: 1 }),
    isPlayer && queryClient.query(getMyRegistrationsOptions(apiClient)),
    isPlayer && queryClient.query(getReminderPreferencesOptions(apiClient)),
  ]);
  await Promise.all([
    deliverNotifications(runtime),
    reconcileReminders(runtime),
    sessionManager.flushCache(),
  ]);
}
