import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../../api';
import { Banner, useToast } from '../../../components';
import { probeServer, useIsServerReachable } from '../reachability';

/** Renders nothing while the server is reachable. */
export function ConnectionBanner({ message = 'Offline – showing saved data', style }) {
  const isServerReachable = useIsServerReachable();
  const client = useApiClient();
  const showToast = useToast();
  const probe = useMutation({
    mutationFn: () => probeServer(client),
    onSuccess(isReachable) {
      if (!isReachable) {
        showToast('Still offline. We’ll keep trying.', { tone: 'default' });
      }
    },
  });

  if (isServerReachable) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      message={message}
      actionLabel={probe.isPending ? 'Retrying…' : 'Retry'}
      onAction={() => probe.mutate()}
      style={style}
    />
  );
}
