import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';

/**
 * Tracks a permission, also when the user changes it in the system settings and returns.
 * `status` is `null` until the first check resolves.
 *
 * @param {import('./ServicesContext').PermissionName} name
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const refreshStatus = () => permissions.checkPermission(name).then(setStatus);
    refreshStatus();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStatus();
      }
    });
    return () => subscription.remove();
  }, [name, permissions]);

  const requestPermission = useCallback(async () => {
    const nextStatus = await permissions.requestPermission(name);
    setStatus(nextStatus);
    return nextStatus;
  }, [name, permissions]);

  return { status, requestPermission };
}
