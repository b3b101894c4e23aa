import { getDistanceKm } from '../../utils/distance';
import { normalizeText } from '../../utils/text';

// Runs a search over the events of earlier searches, for when the server has not answered.

const toSearchForm = text => normalizeText(text).replaceAll("'", '');

const isAllowed = (allowedValues, value) =>
  allowedValues.length === 0 || allowedValues.includes(value);

const compareStartTimes = (first, second) =>
  Date.parse(first.startsAt) - Date.parse(second.startsAt);

function matchesCriteria(event, criteria) {
  const { storeId, from, to, searchText } = criteria;
  const containsSearchText = text => toSearchForm(text).includes(toSearchForm(searchText));
  return (
    (!storeId || event.storeId === storeId) &&
    isAllowed(criteria.categories, event.game.category) &&
    isAllowed(criteria.games, event.game.id) &&
    (!from || Date.parse(event.endsAt) > Date.parse(from)) &&
    (!to || Date.parse(event.startsAt) < Date.parse(to)) &&
    getDistanceKm(criteria, event) <= criteria.radiusKm &&
    (!searchText || [event.title, event.game.name, event.store.name].some(containsSearchText))
  );
}

/** Tests whether `search` would have returned `event` if it were still listed. */
function isCoveredBy(search, event) {
  if (!matchesCriteria(event, search.criteria)) {
    return false;
  }
  const storeEvents = search.events.filter(other => other.storeId === event.storeId);
  const hasWholeStore =
    search.isComplete && storeEvents.length < (search.criteria.perStoreLimit ?? Infinity);
  return hasWholeStore || storeEvents.some(other => compareStartTimes(other, event) > 0);
}

/** Merges `searches`, oldest first, without the events that a later one shows to be cancelled. */
export function mergeSearches(searches) {
  return searches.reduce((events, search) => {
    const newIds = new Set(search.events.map(event => event.id));
    const keptEvents = events.filter(event => !newIds.has(event.id) && !isCoveredBy(search, event));
    return [...keptEvents, ...search.events];
  }, []);
}

/** Returns every event that matches `criteria`, by distance and then start time. */
export function filterEvents(events, criteria) {
  return events
    .filter(event => matchesCriteria(event, criteria))
    .sort(
      (first, second) =>
        getDistanceKm(criteria, first) - getDistanceKm(criteria, second) ||
        compareStartTimes(first, second),
    );
}

/** Builds the items of `GET /map/stores` from `events` in search order. */
export function summarizeStores(events) {
  const stores = new Map();
  for (const { storeId, store, game, lat, lng } of events) {
    if (!stores.has(storeId)) {
      const { name } = store;
      stores.set(storeId, { storeId, name, lat, lng, category: game.category, eventCount: 0 });
    }
    stores.get(storeId).eventCount += 1;
  }
  return [...stores.values()];
}
