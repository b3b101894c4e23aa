import { getErrorMessage } from '../../../api';
import { Banner } from '../../../components';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';

/** Says why a form cannot be sent, or why its last request failed. */
export function RequestStatusBanner({ error }) {
  if (!useIsServerReachable()) {
    return <ConnectionBanner message="Offline – connect to continue" />;
  }
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}
