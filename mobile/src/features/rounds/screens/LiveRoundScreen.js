import {
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenScrollView,
  Tag,
} from '../../../components';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { isEventClosed } from '../../events/isEventClosed';
import { OwnMatchView } from '../components/OwnMatchView';
import { PlayerRoundLinks } from '../components/PlayerRoundLinks';
import { RoundProgress } from '../components/RoundProgress';
import { OwnMatchSkeleton } from '../components/RoundSkeleton';
import { findMatch, findOwnPlayer, getCurrentRound, isBye } from '../overview';
import { useLiveRounds } from '../useLiveRounds';
import { useRoundTimer } from '../useRoundTimer';

const UNSEATED_STATES = {
  cancelled: {
    plain: true,
    icon: 'calendar-remove-outline',
    title: 'This event was cancelled',
    message: 'No more rounds will be played.',
  },
  finalized: {
    icon: 'flag-checkered',
    title: 'This event has finished',
    message: 'Placements and XP have been awarded.',
    actionLabel: 'See final standings',
  },
  unpaired: {
    icon: 'timer-sand',
    title: 'Pairings aren’t up yet',
    message: 'We’ll send you your table as soon as the store pairs the round.',
  },
  bye: {
    icon: 'coffee-outline',
    title: 'You have a bye',
    message: 'It counts as a win. Take a break until the round ends.',
  },
  dropped: {
    icon: 'exit-run',
    title: 'You’ve dropped from this event',
    message: 'You keep your results and still earn XP. Ask the staff if you want to rejoin.',
  },
  noRoundsLeft: {
    icon: 'trophy-outline',
    title: 'Your rounds are done',
    message: 'Your placement and XP arrive when the store finalizes the event.',
  },
  sittingOut: {
    icon: 'seat-outline',
    title: 'You’re not in this round',
    message: 'Everyone who is checked in is paired in the next one.',
  },
};

function getUnseatedReason({ event, overview, round, match }) {
  if (isEventClosed(event)) {
    return event.state;
  }
  if (!round) {
    return 'unpaired';
  }
  if (findOwnPlayer(overview)?.isDropped) {
    return 'dropped';
  }
  if (match) {
    return 'bye';
  }
  return round.stage === 'regular' && overview.nextStage ? 'sittingOut' : 'noRoundsLeft';
}

export function LiveRoundScreen({ navigation, route }) {
  const query = useLiveRounds(route.params.eventId);
  const isServerReachable = useIsServerReachable();
  const { event, overview } = query.data ?? {};
  const round = overview && getCurrentRound(overview);
  const match = round && findMatch(round, overview.myRegistrationId);
  const isLive = Boolean(round) && event.state === 'in_progress';
  const isSeated = isLive && Boolean(match) && !isBye(match);

  function renderContent() {
    const links = round && <PlayerRoundLinks event={event} overview={overview} />;
    const seat = { event, overview, round, match };
    return isSeated ? (
      <OwnMatchView key={match.id} {...seat} onRefresh={query.refetch}>
        {links}
      </OwnMatchView>
    ) : (
      <ScreenScrollView onRefresh={query.refetch}>
        {isLive && <RoundProgress settings={overview.settings} round={round} />}
        <ConnectionBanner />
        <EmptyState
          {...UNSEATED_STATES[getUnseatedReason(seat)]}
          onAction={() =>
            navigation.replace('EventDetail', { eventId: event.id, tab: 'standings' })
          }
        />
        {isLive && <TimeLeftRow round={round} />}
        {links}
      </ScreenScrollView>
    );
  }

  return (
    <Screen edges={isSeated ? ['top'] : ['top', 'bottom']}>
      <Header
        title={isLive ? round.title : 'Rounds'}
        subtitle={event?.title}
        trailing={
          isLive && isServerReachable && <Tag tone="success" icon="access-point" label="Live" />
        }
      />
      <QueryView query={query} skeleton={<OwnMatchSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}

function TimeLeftRow({ round }) {
  const { isPaused, isOvertime, text } = useRoundTimer(round);
  return (
    <ListGroup>
      <ListRow
        icon="timer-outline"
        title={isOvertime ? 'Time’s up' : 'Time left'}
        subtitle={isPaused && 'Paused'}
        value={text}
      />
    </ListGroup>
  );
}
