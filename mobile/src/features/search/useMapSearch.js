import { useCallback, useMemo, useState } from 'react';

import { buildCriteria } from './criteria';
import { countEvents, EVENTS_PER_STORE } from './nearestRows';
import { useFilters } from './useFilters';
import { useMatchingEvents, useMatchingStores } from './useSearchResults';
import { formatCount } from '../../utils/numbers';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useIsServerReachable } from '../connectivity/reachability';

/** The map's search around `playerPosition`, or around the `area` that the player panned to. */
export function useMapSearch(playerPosition) {
  const { filters, today } = useFilters();
  const [area, setArea] = useState(null);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const center = area ?? playerPosition;

  const criteria = useMemo(
    () => center && buildCriteria({ center, filters, searchText, today }),
    [center, filters, searchText, today],
  );
  const {
    stores,
    isFinal,
    error: storesError,
    refetch: refetchStores,
  } = useMatchingStores(criteria);
  const matchingEvents = useMatchingEvents(
    useMemo(() => criteria && { ...criteria, perStoreLimit: EVENTS_PER_STORE }, [criteria]),
  );
  // The list reports a failure of either request.
  const eventResults = useMemo(
    () => ({ ...matchingEvents, error: matchingEvents.error ?? storesError }),
    [matchingEvents, storesError],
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
