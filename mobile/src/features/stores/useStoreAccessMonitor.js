import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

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
