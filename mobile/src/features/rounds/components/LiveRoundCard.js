import { useNavigation } from '@react-navigation/native';

import { IconTile, ListGroup, ListRow } from '../../../components';
import { describeOwnSeat, getCurrentRound } from '../overview';
import { useRoundsQuery } from '../queries';

/** Links an event's page to its rounds. Renders nothing until a round is paired. */
export function LiveRoundCard({ event, style }) {
  const navigation = useNavigation();
  const { data: overview } = useRoundsQuery(event.id);
  const round = overview && getCurrentRound(overview);
  if (!round || event.state === 'cancelled') {
    return null;
  }
  const isLive = event.state === 'in_progress';
  const routeName = overview.myRegistrationId ? 'LiveRound' : 'RoundStandings';
  return (
    <ListGroup style={style}>
      <ListRow
        leading={
          isLive ? <IconTile icon="access-point" tone="success" /> : <IconTile icon="tournament" />
        }
        title={isLive ? round.title : 'Rounds'}
        subtitle={
          isLive ? (describeOwnSeat(overview) ?? 'Live standings') : 'Points and tiebreakers'
        }
        onPress={() => navigation.navigate(routeName, { eventId: event.id })}
      />
    </ListGroup>
  );
}
