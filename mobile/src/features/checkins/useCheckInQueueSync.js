import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectQueuedScans } from './checkInQueueSlice';
import { syncCheckInQueue } from './checkInSync';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SECOND_MS } from '../../utils/durations';
import { useIsServerReachable } from '../connectivity/reachability';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Sends queued check-ins whenever the server is reachable, whichever screen is open. */
export function useCheckInQueueSync() {
  const runtime = useRuntime();
  const isServerReachable = useIsServerReachable();
  const hasQueuedScans = useSelector(state => selectQueuedScans(state).length > 0);

  useEffect(() => {
    if (!isServerReachable || !hasQueuedScans) {
      return undefined;
    }
    syncCheckInQueue(runtime);
    const intervalId = setInterval(() => syncCheckInQueue(runtime), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasQueuedScans, isServerReachable, runtime]);
}
