import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { describeOwnSeat, getCurrentRound } from '../overview';
import { useLiveRounds } from '../useLiveRounds';

/** Opens a checked-in player's table, and keeps it saved for offline use. */
export function LiveRoundButton({ event, style }) {
  const navigation = useNavigation();
  const { data } = useLiveRounds(event.id);
  const round = data?.event.state === 'in_progress' && getCurrentRound(data.overview);
  return round ? (
    <Button
      icon="access-point"
      label={joinDetails(describeOwnSeat(data.overview), round.title)}
      onPress={() => navigation.navigate('LiveRound', { eventId: event.id })}
      style={style}
    />
  ) : null;
}
