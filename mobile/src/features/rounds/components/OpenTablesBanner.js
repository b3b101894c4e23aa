import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components';
import { describeOpenTables } from '../overview';
import { useRoundsQuery } from '../queries';

/** Leads from the results to the current round while it has a pending or disputed table. */
export function OpenTablesBanner({ eventId }) {
  const navigation = useNavigation();
  const { data: overview } = useRoundsQuery(eventId);
  const message = overview && describeOpenTables(overview);
  return message ? (
    <Banner
      message={message}
      actionLabel="View"
      onAction={() => navigation.replace('RoundManagement', { eventId })}
    />
  ) : null;
}
