import { Header, QueryView, Screen } from '../../../components';
import { FirstRoundView } from '../components/FirstRoundView';
import { MatchList } from '../components/MatchList';
import { NextRoundFooter } from '../components/NextRoundFooter';
import { NoRoundsState } from '../components/NoRoundsState';
import { RoundMenu } from '../components/RoundMenu';
import { RoundProgress } from '../components/RoundProgress';
import { RoundSkeleton } from '../components/RoundSkeleton';
import { TimerCard } from '../components/TimerCard';
import { getCurrentRound } from '../overview';
import { useManagedRounds } from '../useManagedRounds';
import { usePlacementEntry } from '../usePlacementEntry';

export function RoundManagementScreen({ route }) {
  const { eventId } = route.params;
  const query = useManagedRounds(eventId);
  const { event, overview } = query.data ?? {};
  const placementEntry = usePlacementEntry(eventId);
  const round = overview && getCurrentRound(overview);

  function renderContent() {
    if (!query.isRunnable) {
      return <NoRoundsState eventId={eventId} />;
    }
    const viewProps = { eventId, overview, onRefresh: query.refetch };
    return (
      <>
        {round ? (
          <MatchList
            key={round.roundNumber}
            round={round}
            onResultSaved={placementEntry.reviewPlacements}
            {...viewProps}
          >
            <RoundProgress settings={overview.settings} round={round} />
            <TimerCard eventId={eventId} round={round} />
          </MatchList>
        ) : (
          <FirstRoundView {...viewProps} />
        )}
        <NextRoundFooter event={event} overview={overview} placementEntry={placementEntry} />
      </>
    );
  }

  return (
    <Screen>
      <Header
        title={query.isRunnable && round ? round.title : 'Rounds'}
        subtitle={event?.title}
        trailing={
          query.isRunnable && (
            <RoundMenu
              eventId={eventId}
              overview={overview}
              onFinishEarly={placementEntry.enterPlacements}
            />
          )
        }
      />
      <QueryView query={query} skeleton={<RoundSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
