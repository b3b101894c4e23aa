import { useEffect } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useIsForeground } from '../../../runtime/useIsForeground';
import { useSessionRenewal } from '../../auth/useSessionRenewal';
import { useMyRegistrationsQuery } from '../../registrations/queries';
import { useReminderPreferencesQuery } from '../queries';
import { reconcileReminders } from '../reconcileReminders';
import { useLiveConnection } from '../useLiveConnection';
import { useNotificationPermissionRequest } from '../useNotificationPermissionRequest';
import { usePushMessages } from '../usePushMessages';

function ReminderSync() {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  const { data: registrations } = useMyRegistrationsQuery();
  const { data: preferences } = useReminderPreferencesQuery();
  const requestNotificationPermission = useNotificationPermissionRequest();
  const hasRegistrations = registrations?.length > 0;

  // On a new phone, the first registration is one that was made on another device.
  useEffect(() => {
    if (hasRegistrations && isForeground) {
      requestNotificationPermission();
    }
  }, [hasRegistrations, isForeground, requestNotificationPermission]);

  useEffect(() => {
    reconcileReminders(runtime);
  }, [isForeground, preferences, registrations, runtime]);

  return null;
}

/** Keeps the session, live data, notifications and reminders current. Renders nothing. */
export function AccountSync({ isPlayer }) {
  useSessionRenewal();
  useLiveConnection();
  usePushMessages();
  return isPlayer ? <ReminderSync /> : null;
}
