import { IconLabel } from '../../../components';

/** A suspended store is shown as pending. */
export function StoreStatusLabel({ store }) {
  return store.status === 'approved' ? (
    <IconLabel icon="check-decagram" label="Approved store" variant="caption" tone="success" />
  ) : (
    <IconLabel icon="timer-sand" label="Pending approval" variant="caption" tone="warning" />
  );
}
