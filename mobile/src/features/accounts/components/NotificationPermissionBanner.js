import { Banner } from '../../../components';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { reconcileReminders } from '../../notifications/reconcileReminders';
import { usePermissionSetting } from '../usePermissionSetting';

/** Renders nothing while the system allows notifications. */
export function NotificationPermissionBanner() {
  const runtime = useRuntime();
  const { status, changePermission } = usePermissionSetting('notifications');

  async function enableNotifications() {
    await changePermission();
    await reconcileReminders(runtime);
  }

  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      message="Notifications are off for Turnout on this phone."
      actionLabel="Turn on"
      onAction={enableNotifications}
    />
  );
}
