import { useCallback } from 'react';

import { fetchIpPosition } from './queries';
import { useApiClient } from '../../api';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns `findLocation({ shouldPrompt })`, which tries the device and then the server's IP
 * lookup. It resolves to `{ position, source }`, or to `null` when both fail.
 */
export function useLocationLookup() {
  const client = useApiClient();
  const { location, permissions } = useServices();

  return useCallback(
    async ({ shouldPrompt = false } = {}) => {
      const status = await (shouldPrompt
        ? permissions.requestPermission('location')
        : permissions.checkPermission('location'));
      const devicePosition =
        status === 'granted' ? await location.getCurrentPosition().catch(() => null) : null;
      if (devicePosition) {
        return { position: devicePosition, source: 'device' };
      }
      const ipPosition = await fetchIpPosition(client).catch(() => null);
      return ipPosition && { position: ipPosition, source: 'ip' };
    },
    [client, location, permissions],
  );
}
