import { useActionSheet } from '../../components';
import { useIsServerReachable } from '../connectivity/reachability';

/** An action sheet that skips falsy `actions` and, offline, disables those without `worksOffline`. */
export function useOnlineActionSheet() {
  const showActionSheet = useActionSheet();
  const isServerReachable = useIsServerReachable();

  return function showOnlineActionSheet({ title, message, actions }) {
    showActionSheet({
      title,
      message: isServerReachable ? message : 'You’re offline. Most actions need a connection.',
      actions: actions.filter(Boolean).map(action => ({
        ...action,
        disabled: action.disabled || (!isServerReachable && !action.worksOffline),
      })),
    });
  };
}
