import { useCallback, useEffect, useState } from 'react';

import { useServices } from './ServicesContext';
import { useForegroundListener } from './useForegroundListener';

/**
 * Tracks a permission, also when the user changes it in the system settings and returns.
 * `status` is `null` until the first check resolves.
 *
 * @param {import('./ServicesContext').PermissionName} name
 */
export function usePermission(name) {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  const refreshStatus = useCallback(() => {
    permissions.checkPermission(name).then(setStatus);
  }, [name, permissions]);
  useEffect(refreshStatus, [refreshStatus]);
  useForegroundListener(refreshStatus);

  const requestPermission = useCallback(async () => {
    const nextStatus = await permissions.requestPermission(name);
    setStatus(nextStatus);
    return nextStatus;
  }, [name, permissions]);

  return { status, requestPermission };
}
