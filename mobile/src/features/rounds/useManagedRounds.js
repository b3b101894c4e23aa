import { useMemo } from 'react';

import { hasDuplicateName } from './overview';
import { useLiveRounds } from './useLiveRounds';
import { useTimeFormatter } from '../../utils/useTimeFormatter';
import { useEventRegistrationsQuery } from '../checkins/queries';
import { describePlayer } from '../checkins/registrationList';
import { isEventActive } from '../eventManagement/eventStates';

function describeDuplicates(players, registrations, timeFormatter) {
  return players.map(player => {
    const registration =
      hasDuplicateName(player) && registrations.find(({ id }) => id === player.registrationId);
    return registration
      ? { ...player, description: describePlayer(registration, timeFormatter) }
      : player;
  });
}

/**
 * `useLiveRounds` for staff. Players who share a name also have a `description`. `isRunnable` is
 * false until the data has loaded, and for an event that is over or uses no rounds.
 */
export function useManagedRounds(eventId, roundNumber) {
  const query = useLiveRounds(eventId, roundNumber);
  const { data: registrations } = useEventRegistrationsQuery(eventId);
  const { event, overview } = query.data ?? {};
  const timeFormatter = useTimeFormatter(event?.store.timeZone);
  const players = overview?.players;
  const describedPlayers = useMemo(
    () => describeDuplicates(players ?? [], registrations ?? [], timeFormatter),
    [players, registrations, timeFormatter],
  );
  return {
    ...query,
    data: overview && { event, overview: { ...overview, players: describedPlayers } },
    isRunnable: Boolean(overview?.settings) && isEventActive(event),
  };
}
