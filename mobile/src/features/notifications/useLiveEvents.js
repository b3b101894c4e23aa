import { useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';

/** Keeps the queries about `eventIds` current while the caller is mounted. */
export function useLiveEvents(eventIds) {
  const { liveSocket } = useRuntime();
  // A string compares by value, so callers need not memoize the array.
  const joinedIds = eventIds.join();

  useEffect(
    () => (joinedIds ? liveSocket.subscribeToEvents(joinedIds.split(',')) : undefined),
    [joinedIds, liveSocket],
  );
}
