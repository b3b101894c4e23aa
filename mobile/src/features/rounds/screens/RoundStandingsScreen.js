import { Header, QueryView, Screen } from '../../../components';
import { PlayerListSkeleton } from '../components/RoundSkeleton';
import { StandingList } from '../components/StandingList';
import { useRoundStandingsQuery } from '../queries';
import { useLiveRounds } from '../useLiveRounds';

export function RoundStandingsScreen({ route }) {
  const { eventId } = route.params;
  const query = useLiveRounds(eventId);
  const standingsQuery = useRoundStandingsQuery(eventId);
  const { event, overview } = query.data ?? {};

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title="Standings" subtitle={event?.title} />
      <QueryView query={overview ? standingsQuery : query} skeleton={<PlayerListSkeleton />}>
        {players => (
          <StandingList overview={overview} players={players} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
