import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { getSavedSearches, useEventSearchQuery, useMapStoresQuery } from './queries';
import { filterEvents, mergeSearches, summarizeStores } from './savedEvents';
import { MINUTE_MS } from '../../utils/durations';
import { hasEventEnded } from '../../utils/eventWindows';
import { useNow } from '../../utils/useNow';
import { useIsServerReachable } from '../connectivity/reachability';
import { useLiveEvents } from '../notifications/useLiveEvents';

// Each change to a live event refetches the search, so only the first screenful is live.
const LIVE_EVENT_COUNT = 8;

/**
 * Returns the saved events that match `criteria` while `query` has no data or the server is
 * unreachable, and `null` otherwise.
 */
function useSavedEvents(query, criteria) {
  const queryClient = useQueryClient();
  const hasCurrentData = useIsServerReachable() && query.data !== undefined;

  return useMemo(() => {
    if (hasCurrentData) {
      return null;
    }
    return criteria ? filterEvents(mergeSearches(getSavedSearches(queryClient)), criteria) : [];
  }, [criteria, hasCurrentData, queryClient]);
}

function useUnfinishedEvents(events) {
  const now = useNow(MINUTE_MS);
  return useMemo(() => events?.filter(event => !hasEventEnded(event, now)), [events, now]);
}

/** The events that match `criteria`, which must be memoized. So is the result. */
export function useMatchingEvents(criteria) {
  const query = useEventSearchQuery(criteria);
  const events = useUnfinishedEvents(useSavedEvents(query, criteria) ?? query.data);
  const isReachable = useIsServerReachable();
  const { error, fetchNextPage, refetch } = query;
  useLiveEvents(events.slice(0, LIVE_EVENT_COUNT).map(event => event.id));
  const isLoading = query.isPending && isReachable;
  const hasMore = query.hasNextPage && isReachable;

  const loadMore = useCallback(() => {
    if (hasMore) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, hasMore]);

  return useMemo(
    () => ({ events, error, isLoading, hasMore, loadMore, refetch }),
    [events, error, isLoading, hasMore, loadMore, refetch],
  );
}

/** The stores with events that match `criteria`, which must be memoized. */
export function useMatchingStores(criteria) {
  const query = useMapStoresQuery(criteria);
  const savedEvents = useUnfinishedEvents(useSavedEvents(query, criteria));
  const isReachable = useIsServerReachable();
  const stores = useMemo(
    () => (savedEvents ? summarizeStores(savedEvents) : query.data),
    [query.data, savedEvents],
  );
  return {
    stores,
    /** `false` while saved stores fill in for a response that is pending or has failed. */
    isFinal: criteria !== null && (query.data !== undefined || !isReachable),
    error: query.error,
    refetch: query.refetch,
  };
}
