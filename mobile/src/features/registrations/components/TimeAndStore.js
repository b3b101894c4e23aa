import { Text } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';

export function TimeAndStore({ event: { startsAt, endsAt, store } }) {
  const { formatTimeRange } = useTimeFormatter(store.timeZone);
  return (
    <Text variant="bodySmall" tone="muted" numberOfLines={2}>
      {joinDetails(formatTimeRange(startsAt, endsAt), store.name)}
    </Text>
  );
}
