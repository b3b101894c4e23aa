export const EVENTS_PER_STORE = 3;

export function countEvents(stores) {
  return stores.reduce((total, store) => total + store.eventCount, 0);
}

/**
 * Returns the Nearest list: `{ key, event }` for each store's next events, followed by
 * `{ key, store, remainingCount }` when the store has more.
 */
export function buildNearestRows(events, stores) {
  const storesById = new Map(stores.map(store => [store.storeId, store]));
  const listedCounts = new Map();
  const rows = [];

  for (const event of events) {
    const listedCount = (listedCounts.get(event.storeId) ?? 0) + 1;
    listedCounts.set(event.storeId, listedCount);
    if (listedCount <= EVENTS_PER_STORE) {
      rows.push({ key: event.id, event });
    }
    const store = storesById.get(event.storeId);
    if (listedCount === EVENTS_PER_STORE && store?.eventCount > EVENTS_PER_STORE) {
      rows.push({ key: store.storeId, store, remainingCount: store.eventCount - EVENTS_PER_STORE });
    }
  }
  return rows;
}
