import { useEffect } from 'react';

import { renewSession } from './requests';
import { ignoreApiError, useApiClient } from '../../api';
import { useIsForeground } from '../../runtime/useIsForeground';
import { DAY_MS } from '../../utils/durations';
import { useIsServerReachable } from '../connectivity/reachability';

/** Extends the session whenever the app is opened, and daily on a device that keeps it open. */
export function useSessionRenewal() {
  const client = useApiClient();
  const isForeground = useIsForeground();
  const isServerReachable = useIsServerReachable();

  useEffect(() => {
    if (!isForeground || !isServerReachable) {
      return undefined;
    }
    const requestRenewal = () => renewSession(client).catch(ignoreApiError);
    requestRenewal();
    const intervalId = setInterval(requestRenewal, DAY_MS);
    return () => clearInterval(intervalId);
  }, [client, isForeground, isServerReachable]);
}
