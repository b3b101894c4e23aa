import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useMarkNotificationsReadMutation } from './queries';
import { useIsForeground } from '../../runtime/useIsForeground';
import { useIsServerReachable } from '../connectivity/reachability';

/**
 * Marks `notifications` as read while they are on screen. Returns the ids that were unread at any
 * time during this visit, so that a row stays under "New" until the user leaves.
 */
export function useNewNotificationIds(notifications) {
  const { mutate: markRead } = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isServerReachable = useIsServerReachable();
  const [newIds, setNewIds] = useState(() => new Set());

  const unreadIds = notifications.filter(({ readAt }) => readAt === null).map(({ id }) => id);
  if (unreadIds.some(id => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadIds]));
  }

  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (newestUnreadId && isFocused && isForeground && isServerReachable) {
      markRead({ latestId: newestUnreadId });
    }
  }, [isFocused, isForeground, isServerReachable, markRead, newestUnreadId]);

  return newIds;
}
