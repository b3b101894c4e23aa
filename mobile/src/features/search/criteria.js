import { getDateInterval } from './dateRanges';

export const RADIUS_OPTIONS = [5, 10, 25, 50, 100].map(value => ({ value, label: `${value} km` }));
export const MAX_SEARCH_TEXT_LENGTH = 80;

/**
 * The query parameters of `GET /events` and `GET /map/stores`.
 *
 * @typedef {import('../../api/schema').paths['/events']['get']['parameters']['query']} Criteria
 */

/** @returns {Criteria} The same search always gives equal criteria, which are its cache key. */
export function buildCriteria({ center, filters, searchText, today }) {
  const interval = getDateInterval(filters, today);
  return {
    lat: center.lat,
    lng: center.lng,
    radiusKm: filters.radiusKm,
    categories: [...filters.categories].sort(),
    games: [...filters.gameIds].sort(),
    from: interval?.start.toISOString(),
    to: interval?.end.toISOString(),
    searchText: searchText.trim() || undefined,
  };
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}
