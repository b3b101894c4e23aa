import { matchQuery } from '@tanstack/react-query';

import { CURRENT_USER_KEY } from './queries';
import { storeLeft } from '../auth/sessionSlice';

/** The store's own details, `['stores', 'own']`, stay so that the app can name the former store. */
function isStaffOnlyQuery({ queryKey }) {
  return queryKey[0] === 'events' || (queryKey[0] === 'stores' && queryKey.length > 2);
}

/**
 * Erases a store's events, lists and scans, which hold players' names and check-in tokens, as soon
 * as the organizer's profile no longer has that `storeId`.
 */
export function watchStoreMembership({ queryClient, store }) {
  let previousStoreId;
  queryClient.getQueryCache().subscribe(({ query }) => {
    if (!matchQuery({ queryKey: CURRENT_USER_KEY }, query)) {
      return;
    }
    const storeId = queryClient.getQueryData(CURRENT_USER_KEY)?.storeId;
    // `storeId` is undefined at the end of a session, which erases its data by its own rules.
    const hasLeftStore = previousStoreId && storeId !== undefined && storeId !== previousStoreId;
    previousStoreId = storeId;
    if (hasLeftStore) {
      queryClient.removeQueries({ predicate: isStaffOnlyQuery });
      store.dispatch(storeLeft());
    }
  });
}
