import { useMemo } from 'react';

import { labelDuplicateNames } from './duplicateNames';
import { useLiveRounds } from './useLiveRounds';
import { useTimeFormatter } from '../../utils/useTimeFormatter';
import { useEventRegistrationsQuery } from '../checkins/queries';
import { isEventActive } from '../eventManagement/eventStates';

/**
 * `useLiveRounds` for staff, with duplicate names labelled. `isRunnable` is false until it has
 * loaded, and for an event that is over or uses no rounds.
 */
export function useManagedRounds(eventId, roundNumber) {
  const query = useLiveRounds(eventId, roundNumber);
  const { data: registrations } = useEventRegistrationsQuery(eventId);
  const { event, overview } = query.data ?? {};
  const timeFormatter = useTimeFormatter(event?.store.timeZone);
  const players = overview?.players;
  const labelledPlayers = useMemo(
    () => labelDuplicateNames(players ?? [], registrations ?? [], timeFormatter),
    [players, registrations, timeFormatter],
  );
  return {
    ...query,
    data: overview && { event, overview: { ...overview, players: labelledPlayers } },
    isRunnable: Boolean(overview?.settings) && isEventActive(event),
  };
}
