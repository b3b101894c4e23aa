import { getListItems } from '../../api';

/**
 * Finds the newest copy of an event in the cached lists of events, registrations and history.
 *
 * @returns {{data: import('../../api/schema').EventSummary, dataUpdatedAt: number} | undefined}
 */
export function findSavedEvent(queryClient, eventId) {
  const copies = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ state }) =>
      getListItems(state.data)
        .map(item => item.event ?? item)
        .filter(item => item.id === eventId)
        .map(data => ({ data, dataUpdatedAt: state.dataUpdatedAt })),
    );
  return copies.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}
