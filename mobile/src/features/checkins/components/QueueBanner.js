import { useSelector } from 'react-redux';

import { Banner, Tag } from '../../../components';
import { formatCount } from '../../../utils/numbers';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { selectQueuedScans } from '../checkInQueueSlice';
import { SERVER_RESPONSE_TIMEOUT_MS } from '../submitScan';

/** The number of queued check-ins, or `ConnectionBanner` with `offlineMessage` without any. */
export function QueueBanner({ offlineMessage, style }) {
  const isServerReachable = useIsServerReachable();
  const queuedCount = useSelector(state => selectQueuedScans(state).length);
  // Every online scan passes through the queue; without the delay the banner would flash.
  const isSyncSlow = useDebouncedValue(queuedCount > 0, SERVER_RESPONSE_TIMEOUT_MS);

  if (queuedCount === 0 || (isServerReachable && !isSyncSlow)) {
    return <ConnectionBanner message={offlineMessage} style={style} />;
  }
  return (
    <Banner
      icon={isServerReachable ? 'cloud-sync-outline' : 'cloud-off-outline'}
      message={isServerReachable ? 'Syncing…' : 'Offline – will sync later'}
      trailing={
        <Tag
          variant="solid"
          tone="warning"
          label={`${formatCount(queuedCount, 'check-in')} queued`}
        />
      }
      style={style}
    />
  );
}
