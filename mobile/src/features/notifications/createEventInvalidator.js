import { getListItems } from '../../api';

/** Tests whether `query` is about one of `eventIds`, or is a list that includes one. */
function containsEvent({ queryKey, state }, eventIds) {
  if (queryKey[0] === 'events') {
    return eventIds.has(queryKey[1]);
  }
  return getListItems(state.data).some(item => eventIds.has(item.event?.id ?? item.id));
}

/**
 * Returns a function that refetches the queries that show an event. Changes that arrive during a
 * refetch share the next one, so a slow network never has a backlog of requests.
 */
export function createEventInvalidator(queryClient) {
  let pendingIds = new Set();
  let isRefetching = false;

  return async function invalidateEvent(eventId) {
    pendingIds.add(eventId);
    if (isRefetching) {
      return;
    }
    isRefetching = true;
    while (pendingIds.size > 0) {
      const eventIds = pendingIds;
      pendingIds = new Set();
      await queryClient.invalidateQueries({ predicate: query => containsEvent(query, eventIds) });
    }
    isRefetching = false;
  };
}
