import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../../api';
import { Banner, Button, Card, IconLabel, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useEventQuery } from '../../events/queries';
import { useReopenEventMutation } from '../../results/queries';
import { isLateScan, removeScan, requeueLateScans } from '../checkInQueueSlice';

export function RejectedScanCard({ scan }) {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const { formatShortDateTime } = useTimeFormatter(scan.timeZone);
  const reason = isLateScan(scan)
    ? 'Synced after the results were finalized.'
    : joinDetails(scan.error.message, scan.error.details.reason);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="bodyStrong">{scan.displayName ?? 'Unknown pass'}</Text>
          <Text variant="bodySmall" tone="muted">
            {joinDetails(scan.eventTitle, formatShortDateTime(scan.scannedAt))}
          </Text>
        </View>
        <Button
          compact
          variant="secondary"
          label="Dismiss"
          onPress={() => dispatch(removeScan(scan.requestId))}
        />
      </View>
      <IconLabel icon="alert-circle" tone="danger" label={reason} />
      {isLateScan(scan) && <LateScanAction eventId={scan.eventId} />}
    </Card>
  );
}

function LateScanAction({ eventId }) {
  const dispatch = useDispatch();
  const isServerReachable = useIsServerReachable();
  const reopenMutation = useReopenEventMutation(eventId);
  const isReopened = useEventQuery(eventId).data?.state === 'in_progress';

  if (isReopened) {
    return (
      <Button compact label="Check in now" onPress={() => dispatch(requeueLateScans(eventId))} />
    );
  }
  return (
    <>
      {reopenMutation.isError && (
        <Banner tone="danger" message={getErrorMessage(reopenMutation.error)} />
      )}
      <Button
        compact
        label="Reopen event and check in"
        loading={reopenMutation.isPending}
        disabled={!isServerReachable}
        onPress={() => reopenMutation.mutate()}
      />
      <Text variant="caption" tone="muted" align="center">
        {isServerReachable
          ? 'Then give them a placement and finalize again.'
          : 'Reopening needs a connection.'}
      </Text>
    </>
  );
}

const createStyles = theme => ({
  card: { gap: theme.spacing[3] },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
  titles: { flex: 1 },
});
