import { useNavigation } from '@react-navigation/native';

import { IconTile, ListGroup, ListRow } from '../../../components';
import { isEventActive } from '../../eventManagement/eventStates';
import { describeReportedTables, getCurrentRound } from '../overview';
import { useRoundsQuery } from '../queries';
import { formatRoundSettings } from '../roundSettings';

/** Opens round management. Renders nothing unless `event` is active and uses rounds. */
export function RoundManagementEntry({ event, style }) {
  const navigation = useNavigation();
  const { data: overview } = useRoundsQuery(event.id);
  if (!overview?.settings || !isEventActive(event)) {
    return null;
  }
  const round = getCurrentRound(overview);
  return (
    <ListGroup style={style}>
      <ListRow
        leading={<IconTile icon="tournament" tone={round ? 'success' : 'brand'} />}
        title={round?.title ?? 'Rounds'}
        subtitle={round ? describeReportedTables(round) : formatRoundSettings(overview.settings)}
        onPress={() => navigation.navigate('RoundManagement', { eventId: event.id })}
      />
    </ListGroup>
  );
}
