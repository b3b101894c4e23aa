import { useCallback, useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectLocation, setLocation } from './searchSlice';
import { useLocationLookup } from './useLocationLookup';
import { useForegroundListener } from '../../services/useForegroundListener';
import { getDistanceKm } from '../../utils/distance';

// A smaller change is noise in the fix, and would start a new search on every return to the app.
const MIN_MOVEMENT_KM = 0.1;

function shouldReplaceLocation(current, next) {
  if (current?.source === next.source) {
    return getDistanceKm(current.position, next.position) >= MIN_MOVEMENT_KM;
  }
  // A city that the player chose is better than a guess from the IP address.
  return !(current?.source === 'city' && next.source === 'ip');
}

/**
 * Updates the saved location at mount and on each return to the foreground. `refreshLocation`
 * takes the options and returns the result of `useLocationLookup`'s function.
 */
export function usePlayerLocation() {
  const store = useStore();
  const location = useSelector(selectLocation);
  const findLocation = useLocationLookup();
  const [hasLookedUp, setHasLookedUp] = useState(false);

  const refreshLocation = useCallback(
    async options => {
      const next = await findLocation(options);
      if (next && shouldReplaceLocation(selectLocation(store.getState()), next)) {
        store.dispatch(setLocation(next));
      }
      setHasLookedUp(true);
      return next;
    },
    [findLocation, store],
  );

  useEffect(() => {
    refreshLocation();
  }, [refreshLocation]);
  useForegroundListener(refreshLocation);

  return { location, isLocationUnknown: hasLookedUp && location === null, refreshLocation };
}
