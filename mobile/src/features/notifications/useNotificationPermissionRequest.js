import { permissionRequested, selectHasRequestedPermission } from './notificationsSlice';
import { reconcileReminders } from './reconcileReminders';
import { useRuntime } from '../../runtime/RuntimeContext';

async function requestPermissionOnce(runtime) {
  const { store, services } = runtime;
  if (!selectHasRequestedPermission(store.getState())) {
    store.dispatch(permissionRequested());
    await services.permissions.requestPermission('notifications');
    // The system may have dropped reminders that were scheduled without the permission.
    await reconcileReminders(runtime);
  }
}

/** Returns a function to call after each registration; only the first shows the system's prompt. */
export function useNotificationPermissionRequest() {
  const runtime = useRuntime();
  return () => requestPermissionOnce(runtime).catch(runtime.services.crashReports.captureError);
}
