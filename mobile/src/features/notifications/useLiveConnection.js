import { useEffect } from 'react';

import { createEventInvalidator } from './createEventInvalidator';
import { NOTIFICATIONS_KEY } from './queries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsForeground } from '../../runtime/useIsForeground';
import { probeServer, useIsServerReachable } from '../connectivity/reachability';

async function refetchNotifications(queryClient) {
  // A request that is already running may have been answered before the notification existed.
  await queryClient.cancelQueries({ queryKey: NOTIFICATIONS_KEY });
  await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

/** Holds the socket open in the foreground, and refetches what its messages name. */
export function useLiveConnection() {
  const { apiClient, liveSocket, queryClient } = useRuntime();
  const isForeground = useIsForeground();
  const isServerReachable = useIsServerReachable();

  useEffect(() => {
    if (isForeground && isServerReachable) {
      liveSocket.openConnection();
    }
    return liveSocket.closeConnection;
  }, [isForeground, isServerReachable, liveSocket]);

  useEffect(() => {
    const invalidateEvent = createEventInvalidator(queryClient);
    return liveSocket.onMessage(message => {
      if (message.type === 'ready') {
        // Anything may have changed while the socket was closed.
        queryClient.invalidateQueries({}, { cancelRefetch: false });
        refetchNotifications(queryClient);
      } else if (message.type === 'connection_lost') {
        // An idle screen sends no request that would reveal an outage.
        probeServer(apiClient);
      } else if (message.type === 'event_changed') {
        invalidateEvent(message.eventId);
      } else if (message.type === 'notification_created') {
        refetchNotifications(queryClient);
      }
    });
  }, [apiClient, liveSocket, queryClient]);
}
