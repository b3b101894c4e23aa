import { useCallback } from 'react';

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

/** Returns a function that shows the system's prompt on its first call in a session. */
export function useNotificationPermissionRequest() {
  const runtime = useRuntime();
  return useCallback(
    () => requestPermissionOnce(runtime).catch(runtime.services.crashReports.captureError),
    [runtime],
  );
}
