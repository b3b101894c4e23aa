import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { OWN_STORE_KEY } from './organizerQueries';

/** Refetches the store and its event lists on each focus, and returns the function that does so. */
export function useOwnStoreRefresh() {
  const queryClient = useQueryClient();
  const refreshStore = useCallback(
    () => queryClient.invalidateQueries({ queryKey: OWN_STORE_KEY }, { cancelRefetch: false }),
    [queryClient],
  );

  useFocusEffect(
    useCallback(() => {
      refreshStore();
    }, [refreshStore]),
  );
  return refreshStore;
}
