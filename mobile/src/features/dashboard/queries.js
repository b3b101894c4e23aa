import { useInfiniteQuery } from '@tanstack/react-query';

import { DASHBOARD_TABS } from './tabs';
import { cursorPagination, selectPageItems, useApiClient } from '../../api';
import { OWN_STORE_KEY } from '../stores/organizerQueries';

/** @returns {Promise<import('../../api/schema').DashboardPage>} */
async function fetchStoreEvents(client, params) {
  const response = await client.get('/me/store/events', { params });
  return response.data;
}

function selectCounts(data) {
  return data.pages[0].counts;
}

export function useStoreEventsQuery(tab, select = selectPageItems) {
  const client = useApiClient();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...OWN_STORE_KEY, 'events', tab],
    queryFn: ({ pageParam }) =>
      fetchStoreEvents(client, { ...DASHBOARD_TABS[tab].params, cursor: pageParam }),
    select,
  });
}

/** @returns {import('../../api/schema').EventCounts | undefined} */
export function useEventCounts() {
  return useStoreEventsQuery('published', selectCounts).data;
}
