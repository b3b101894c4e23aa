import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundListener(listener) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }, [listener]);
}
