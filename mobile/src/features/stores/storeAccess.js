import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { OWN_STORE_KEY, useOwnStoreQuery } from './organizerQueries';
import { useApiClient } from '../../api';
import { CURRENT_USER_KEY } from '../accounts/queries';

/** Leaves the store's screens as soon as any request shows that the organizer was removed. */
export function useStoreAccessMonitor() {
  const client = useApiClient();
  const queryClient = useQueryClient();

  useEffect(() => {
    const interceptorId = client.interceptors.response.use(undefined, error => {
      if (error.code === 'store_required') {
        queryClient.setQueryData(CURRENT_USER_KEY, user => ({ ...user, storeId: null }));
      }
      throw error;
    });
    return () => client.interceptors.response.eject(interceptorId);
  }, [client, queryClient]);
}

/**
 * For an organizer without a store: returns the store that they left, if any, and erases its saved
 * events, staff and registration lists, which hold players' check-in tokens.
 */
export function useFormerStore() {
  const queryClient = useQueryClient();

  useEffect(() => {
    queryClient.removeQueries({ queryKey: ['events'] });
    queryClient.removeQueries({
      queryKey: OWN_STORE_KEY,
      predicate: ({ queryKey }) => queryKey.length > OWN_STORE_KEY.length,
    });
  }, [queryClient]);

  return useOwnStoreQuery().data;
}
