import { formatNumber } from './numbers';

export const EARTH_RADIUS_KM = 6371.0088;

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance between two `{ lat, lng }` positions. */
export function getDistanceKm(origin, destination) {
  const latitudeDelta = toRadians(destination.lat - origin.lat);
  const longitudeDelta = toRadians(destination.lng - origin.lng);
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(longitudeDelta / 2) ** 2;
  // Rounding can push `haversine` above 1 for antipodal positions.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** "0.8 km", "10.6 km", or whole kilometres from 100: "1,250 km". */
export function formatDistance(distanceKm) {
  const roundedKm = Math.round(distanceKm);
  return roundedKm < 100 ? `${distanceKm.toFixed(1)} km` : `${formatNumber(roundedKm)} km`;
}
