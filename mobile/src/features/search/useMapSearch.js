import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { buildCriteria } from './criteria';
import { useToday } from './dateRanges';
import { countEvents, EVENTS_PER_STORE } from './nearestRows';
import { selectFilters } from './searchSlice';
import { useMatchingEvents, useMatchingStores } from './useSearchResults';
import { formatCount } from '../../utils/numbers';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useIsServerReachable } from '../connectivity/reachability';

/** The map's search around `playerPosition`, or around the `area` that the player panned to. */
export function useMapSearch(playerPosition) {
  const filters = useSelector(selectFilters);
  const today = useToday();
  const [area, setArea] = useState(null);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const center = area ?? playerPosition;

  const criteria = useMemo(
    () => center && buildCriteria({ center, filters, searchText, today }),
    [center, filters, searchText, today],
  );
  const { stores, isFinal, refetch: refetchStores } = useMatchingStores(criteria);
  const eventResults = useMatchingEvents(
    useMemo(() => criteria && { ...criteria, perStoreLimit: EVENTS_PER_STORE }, [criteria]),
  );
  const refetchEvents = eventResults.refetch;
  const noun = useIsServerReachable() ? 'event' : 'saved event';
  const { radiusKm } = filters;
  const pendingSummary = eventResults.error ? null : 'Finding events…';

  return {
    area,
    center,
    criteria,
    eventResults,
    radiusKm,
    searchText,
    stores,
    typedText,
    isEmpty: isFinal && stores.length === 0,
    hasFailed: eventResults.error !== null && eventResults.events.length === 0,
    summary: isFinal
      ? `${formatCount(countEvents(stores), noun)} within ${radiusKm} km`
      : pendingSummary,
    setArea,
    setTypedText,
    clearText: useCallback(() => setTypedText(''), []),
    refetch: useCallback(
      () => criteria && Promise.all([refetchEvents(), refetchStores()]),
      [criteria, refetchEvents, refetchStores],
    ),
  };
}
