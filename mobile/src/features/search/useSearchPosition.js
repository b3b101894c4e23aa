import { useSelector } from 'react-redux';

import { selectLocation } from './searchSlice';

const UNKNOWN_LOCATION = { position: null, source: null };

/**
 * Returns the player's last known position, which the map keeps current.
 *
 * @returns {{ position: { lat: number, lng: number } | null, source: 'device' | 'ip' | 'city' | null, cityName?: string }}
 */
export function useSearchPosition() {
  return useSelector(selectLocation) ?? UNKNOWN_LOCATION;
}
