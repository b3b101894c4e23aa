import { useNavigation } from '@react-navigation/native';

import { ValueRow } from './ValueRow';
import { ListGroup, ListRow, NumberTile } from '../../../components';
import { formatOrdinal } from '../../../utils/numbers';
import { useIsServerReachable } from '../../connectivity/reachability';
import { formatResult, toResult } from '../matchResults';
import { findMatch, findOwnPlayer, getOwnTable, hasResult, isBye } from '../overview';
import { useDropConfirmation } from '../useDropConfirmation';

/** The link to the standings, the player's earlier results and the way to drop. */
export function PlayerRoundLinks({ event, overview }) {
  const navigation = useNavigation();
  const isServerReachable = useIsServerReachable();
  const confirmDropChange = useDropConfirmation(event.id, overview.myRegistrationId);
  const player = findOwnPlayer(overview);
  const isLive = event.state === 'in_progress';
  // A final placement can differ from the rank, because staff can edit it.
  const hasRank = isLive && player && player.wins + player.losses + player.draws > 0;
  const canDrop = player && !player.isDropped && isLive && overview.nextStage;
  const earlierMatches = overview.rounds
    .slice(0, isLive ? -1 : undefined)
    .flatMap(round => findMatch(round, overview.myRegistrationId) ?? [])
    .filter(hasResult);

  return (
    <>
      <ListGroup>
        <ValueRow
          icon="format-list-numbered"
          title={isLive ? 'Standings so far' : 'Points and tiebreakers'}
          value={hasRank ? `You’re ${formatOrdinal(player.rank)}` : undefined}
          onPress={() => navigation.navigate('RoundStandings', { eventId: event.id })}
        />
        {canDrop && (
          <ListRow
            icon="exit-run"
            title="Drop from the event"
            tone="danger"
            hasChevron={false}
            disabled={!isServerReachable}
            onPress={() => confirmDropChange(player)}
          />
        )}
      </ListGroup>
      {earlierMatches.length > 0 && (
        <ListGroup title="Your rounds">
          {earlierMatches.map(match => (
            <ListRow
              key={match.id}
              leading={<NumberTile label="Round" value={match.roundNumber} />}
              {...describeMatch(overview, match)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function describeMatch(overview, match) {
  if (isBye(match)) {
    return { title: 'Bye', subtitle: 'Counts as a win' };
  }
  const { players, names } = getOwnTable(overview, match);
  return {
    title: formatResult(toResult(match, players), names, overview.settings.scoringPreset),
    subtitle: `Against ${names.slice(1).join(', ')}`,
  };
}
