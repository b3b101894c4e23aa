import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS's `inactive` state, as under a permission prompt, counts as the foreground. */
export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
