import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// Reachability is kept in React Query's online manager, so that queries refetch on recovery.

export function markServerUnreachable() {
  onlineManager.setOnline(false);
}

/**
 * The only way back to the reachable state. If any successful response counted, one failing route
 * beside a working one would cause an endless series of refetches.
 */
export async function probeServer(client) {
  const isReachable = await client.get('/health/ready').then(
    () => true,
    () => false,
  );
  onlineManager.setOnline(isReachable);
  return isReachable;
}

/** `false` from a lost network, a timeout or a 503 until the server responds again. */
export function useIsServerReachable() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
