import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import {
  locationRequested,
  selectHasRequestedLocation,
  selectLocation,
  setLocation,
} from './searchSlice';
import { useLocationLookup } from './useLocationLookup';
import { useServices } from '../../services/ServicesContext';
import { useForegroundListener } from '../../services/useForegroundListener';
import { getDistanceKm } from '../../utils/distance';

// A smaller change is noise in the fix, and would start a new search on every return to the app.
const MIN_MOVEMENT_KM = 0.1;

function shouldReplaceLocation(saved, found, hasPermission) {
  if (saved === null) {
    return true;
  }
  if (saved.source === found?.source) {
    return getDistanceKm(saved.position, found.position) >= MIN_MOVEMENT_KM;
  }
  if (saved.source === 'device') {
    // A fix can time out indoors, and a mobile network's IP address can be in another city.
    // Offline, the saved events need the position at which they were found.
    return !hasPermission && onlineManager.isOnline();
  }
  // A city that the player chose is better than a guess from the IP address.
  return found?.source === 'device';
}

/**
 * Updates the saved location at mount and on each return to the foreground. `refreshLocation`
 * takes the options and returns the result of `useLocationLookup`'s function.
 */
export function usePlayerLocation() {
  const store = useStore();
  const { permissions } = useServices();
  const location = useSelector(selectLocation);
  const findLocation = useLocationLookup();
  const [hasLookedUp, setHasLookedUp] = useState(false);

  const refreshLocation = useCallback(
    async options => {
      const found = await findLocation(options);
      const hasPermission = (await permissions.checkPermission('location')) === 'granted';
      if (shouldReplaceLocation(selectLocation(store.getState()), found, hasPermission)) {
        store.dispatch(setLocation(found));
      }
      setHasLookedUp(true);
      return found;
    },
    [findLocation, permissions, store],
  );

  useEffect(() => {
    // A returning player skips onboarding, which otherwise requests the permission.
    const shouldPrompt = !selectHasRequestedLocation(store.getState());
    store.dispatch(locationRequested());
    refreshLocation({ shouldPrompt });
  }, [refreshLocation, store]);
  useForegroundListener(refreshLocation);

  return { location, isLocationUnknown: hasLookedUp && location === null, refreshLocation };
}
