import { QueryCache, QueryClient } from '@tanstack/react-query';

import { evictInactiveQueries } from './queryCachePolicy';

export function createQueryClient() {
  const queryCache = new QueryCache({
    onSuccess: (data, query) => evictInactiveQueries(queryCache, query.queryKey[0]),
  });

  return new QueryClient({
    queryCache,
    // Requests fail instead of pausing while offline: a screen then shows its offline state, and no
    // change is sent later without the user. Queries are retried when the server is reachable again.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        // Saved data has no age limit; `evictInactiveQueries` bounds its amount.
        gcTime: Infinity,
      },
      // Mutation variables include passwords, so they are released at once.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
