import { Header, IconLabel, QueryView, Screen } from '../../../components';
import { useIsServerReachable } from '../../connectivity/reachability';
import { PlayerListSkeleton } from '../components/RoundSkeleton';
import { StandingList } from '../components/StandingList';
import { useDropConfirmation } from '../useDropConfirmation';
import { useManagedRounds } from '../useManagedRounds';

/** The standings for staff, who drop players here. Their overview already lists every player. */
export function ManagedStandingsScreen({ route }) {
  const { eventId } = route.params;
  const query = useManagedRounds(eventId);
  const event = query.data?.event;
  const confirmDropChange = useDropConfirmation(eventId);
  const canDropPlayers = useIsServerReachable() && event?.state === 'in_progress';

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title="Standings" subtitle={event?.title} />
      <QueryView query={query} skeleton={<PlayerListSkeleton />}>
        {({ overview }) => (
          <StandingList
            overview={overview}
            players={overview.players}
            onPlayerPress={canDropPlayers ? confirmDropChange : undefined}
            onRefresh={query.refetch}
          >
            {canDropPlayers && (
              <IconLabel icon="exit-run" label="Tap a player to drop them or bring them back." />
            )}
          </StandingList>
        )}
      </QueryView>
    </Screen>
  );
}
