// Unused queries that are kept for offline use, by the first part of their key.
const INACTIVE_QUERY_LIMITS = { events: 150, search: 12 };
const DEFAULT_INACTIVE_QUERY_LIMIT = 30;

// Android cannot read a stored value of more than about 2 MB.
export const MAX_SAVED_CHARACTERS = 1_000_000;

/** `['me', name]` queries hold the profile and the QR tokens, and are never dropped. */
function isPermanent({ queryKey }) {
  return queryKey[0] === 'me' && queryKey.length === 2;
}

function compareByPriority(first, second) {
  return (
    isPermanent(second) - isPermanent(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Removes the oldest unused queries under `keyPrefix` that exceed its limit. */
export function evictInactiveQueries(queryCache, keyPrefix) {
  queryCache
    .findAll({ queryKey: [keyPrefix], fetchStatus: 'idle' })
    .filter(query => query.getObserversCount() === 0 && !isPermanent(query))
    .sort(compareByPriority)
    .slice(INACTIVE_QUERY_LIMITS[keyPrefix] ?? DEFAULT_INACTIVE_QUERY_LIMIT)
    .forEach(query => queryCache.remove(query));
}

/**
 * React Query's default saves successful queries only, so one failed refetch without a network
 * would erase the saved data. Here data is dropped only when the server denies access to it.
 */
export function shouldSaveQuery({ state: { data, error } }) {
  const isDenied = error?.hasErrorBody && [403, 404].includes(error.status);
  return data !== undefined && !isDenied;
}

/** Returns the dehydrated `queries` that fit in storage, without errors and marked as stale. */
export function selectSavedQueries(queries) {
  const savedQueries = [];
  let remainingCharacters = MAX_SAVED_CHARACTERS;
  for (const query of [...queries].sort(compareByPriority)) {
    const characterCount = JSON.stringify(query.state.data).length;
    if (isPermanent(query) || characterCount <= remainingCharacters) {
      remainingCharacters -= characterCount;
      savedQueries.push({
        ...query,
        state: {
          ...query.state,
          status: 'success',
          error: null,
          fetchFailureReason: null,
          isInvalidated: true,
        },
      });
    }
  }
  return savedQueries;
}
