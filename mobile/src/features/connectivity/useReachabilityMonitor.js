import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markServerUnreachable, probeServer, useIsServerReachable } from './reachability';
import { useIsForeground } from '../../runtime/useIsForeground';
import { SECOND_MS } from '../../utils/durations';

export const PROBE_INTERVAL_MS = 3 * SECOND_MS;

/** Follows the device's network state, and probes an unreachable server until it responds. */
export function useReachabilityMonitor({ apiClient, services }) {
  const isReachable = useIsServerReachable();
  const isForeground = useIsForeground();

  useEffect(() => {
    let wasOnline = true;
    return services.connectivity.subscribe(isOnline => {
      if (!isOnline) {
        markServerUnreachable();
      } else if (!wasOnline) {
        probeServer(apiClient);
      }
      wasOnline = isOnline;
    });
  }, [apiClient, services]);

  // A request that the system cut off in the background is no reason to keep the banner.
  useEffect(() => {
    if (isForeground && !onlineManager.isOnline()) {
      probeServer(apiClient);
    }
  }, [apiClient, isForeground]);

  useEffect(() => {
    if (isReachable || !isForeground) {
      return undefined;
    }
    let isProbing = false;
    const intervalId = setInterval(async () => {
      if (!isProbing) {
        isProbing = true;
        await probeServer(apiClient);
        isProbing = false;
      }
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [apiClient, isForeground, isReachable]);
}
