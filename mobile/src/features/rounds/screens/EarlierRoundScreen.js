import { Banner, Header, QueryView, Screen } from '../../../components';
import { MatchList } from '../components/MatchList';
import { NoRoundsState } from '../components/NoRoundsState';
import { RoundSkeleton } from '../components/RoundSkeleton';
import { useManagedRounds } from '../useManagedRounds';
import { usePlacementEntry } from '../usePlacementEntry';

/** Where staff correct the results of a round that is over. */
export function EarlierRoundScreen({ route }) {
  const { eventId, roundNumber } = route.params;
  const query = useManagedRounds(eventId, roundNumber);
  const { event, overview } = query.data ?? {};
  const { reviewPlacements } = usePlacementEntry(eventId);
  const round = overview?.rounds[roundNumber - 1];

  function renderContent() {
    if (!query.isRunnable || !round) {
      return <NoRoundsState eventId={eventId} />;
    }
    return (
      <MatchList
        eventId={eventId}
        overview={overview}
        round={round}
        onRefresh={query.refetch}
        onResultSaved={reviewPlacements}
      >
        <Banner
          tone="brand"
          icon="history"
          message="Tap a table to correct it. The standings follow."
        />
      </MatchList>
    );
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <Header title={round?.title ?? 'Rounds'} subtitle={event?.title} />
      <QueryView query={query} skeleton={<RoundSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
