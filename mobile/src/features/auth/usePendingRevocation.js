import { useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsServerReachable } from '../connectivity/reachability';

/** Completes a sign-out that was made offline, at launch and whenever the connection returns. */
export function usePendingRevocation() {
  const { sessionManager } = useRuntime();
  const isServerReachable = useIsServerReachable();

  useEffect(() => {
    if (isServerReachable) {
      sessionManager.sendPendingRevocation();
    }
  }, [isServerReachable, sessionManager]);
}
