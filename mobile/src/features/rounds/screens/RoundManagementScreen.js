import { useState } from 'react';

import { Banner, Button, EmptyState, Footer, Header, QueryView, Screen } from '../../../components';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { isEventActive } from '../../eventManagement/eventStates';
import { FirstRoundView } from '../components/FirstRoundView';
import { MatchList } from '../components/MatchList';
import { NextRoundFooter } from '../components/NextRoundFooter';
import { RoundMenu } from '../components/RoundMenu';
import { RoundProgress } from '../components/RoundProgress';
import { RoundSkeleton } from '../components/RoundSkeleton';
import { TimerCard } from '../components/TimerCard';
import { getCurrentRound } from '../overview';
import { useLiveRounds } from '../useLiveRounds';
import { usePlacementEntry } from '../usePlacementEntry';

export function RoundManagementScreen({ navigation, route }) {
  const { eventId } = route.params;
  const query = useLiveRounds(eventId);
  const placementEntry = usePlacementEntry(eventId);
  const [earlierRoundNumber, setEarlierRoundNumber] = useState(null);

  const { event, overview } = query.data ?? {};
  const isRunnable = Boolean(overview?.settings) && isEventActive(event);
  const currentRound = overview && getCurrentRound(overview);
  const earlierRound = overview?.rounds
    .slice(0, -1)
    .find(({ roundNumber }) => roundNumber === earlierRoundNumber);

  function renderMatches(round, header) {
    return (
      <MatchList
        key={round.roundNumber}
        eventId={eventId}
        overview={overview}
        round={round}
        header={
          <>
            {header}
            <ConnectionBanner />
          </>
        }
        onRefresh={query.refetch}
      />
    );
  }

  function renderContent() {
    if (!isRunnable) {
      return (
        <EmptyState
          plain
          icon="flag-checkered"
          title="No rounds to run"
          message="This event is over, or its rounds were turned off."
          actionLabel="Back to the event"
          onAction={() => navigation.goBack()}
        />
      );
    }
    if (earlierRound) {
      return (
        <>
          {renderMatches(
            earlierRound,
            <Banner
              tone="brand"
              icon="history"
              message="Tap a table to correct it. The standings follow."
            />,
          )}
          <Footer>
            <Button label="Back to the current round" onPress={() => setEarlierRoundNumber(null)} />
          </Footer>
        </>
      );
    }
    return (
      <>
        {currentRound ? (
          renderMatches(
            currentRound,
            <>
              <RoundProgress settings={overview.settings} round={currentRound} />
              <TimerCard eventId={eventId} round={currentRound} />
            </>,
          )
        ) : (
          <FirstRoundView eventId={eventId} overview={overview} onRefresh={query.refetch} />
        )}
        <NextRoundFooter event={event} overview={overview} placementEntry={placementEntry} />
      </>
    );
  }

  return (
    <Screen>
      <Header
        title={(earlierRound ?? currentRound)?.title ?? 'Rounds'}
        subtitle={event?.title}
        trailing={
          isRunnable && (
            <RoundMenu
              eventId={eventId}
              overview={overview}
              onSelectRound={setEarlierRoundNumber}
              onFinishEarly={placementEntry.openResults}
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
