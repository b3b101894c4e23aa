import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from './durations';
import { getServerNow } from '../api/serverClock';

/** Returns the server's time in epoch milliseconds and updates it every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS) {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const intervalId = setInterval(updateNow, intervalMs);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
