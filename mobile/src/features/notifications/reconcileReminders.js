import { buildReminders, MAX_REMINDER_COUNT } from './buildReminders';
import { REMINDER_PREFERENCES_KEY } from './queries';
import { queryKeys } from '../../api';
import { serializeCalls } from '../../utils/serializeCalls';
import { selectIsSignedIn } from '../auth/sessionSlice';

/**
 * Makes the scheduled notifications match the cached registrations and preferences.
 *
 * @type {(runtime: import('../../runtime/getRuntime').Runtime) => Promise<void>}
 */
export const reconcileReminders = serializeCalls(async ({ queryClient, store, services }) => {
  const { crashReports, device, push } = services;
  const registrations = queryClient.getQueryData(queryKeys.me('registrations'));
  const preferences = queryClient.getQueryData(REMINDER_PREFERENCES_KEY);
  if (!registrations || !preferences) {
    return;
  }

  // The system schedules by the device's clock, so the server's offset does not apply.
  const now = Date.now();
  const uses24HourClock = device.uses24HourClock();
  const reminders = buildReminders({ registrations, preferences, now, uses24HourClock });
  const upcomingReminders = reminders.filter(({ date }) => date > now).slice(0, MAX_REMINDER_COUNT);
  // A reminder that is due but still scheduled is one that Android is about to deliver late.
  const dueReminders = reminders.filter(({ date }) => date <= now);
  const validIds = [...dueReminders, ...upcomingReminders].map(({ id }) => id);

  const scheduledIds = await push.getScheduledIds();
  await Promise.all(
    scheduledIds.filter(id => !validIds.includes(id)).map(id => push.cancelLocal(id)),
  );

  for (const { id, date, text, title, data } of upcomingReminders) {
    if (selectIsSignedIn(store.getState())) {
      // The system rejects a `date` that passed during this run, which must not block the others.
      await push.scheduleLocal(id, date, text, { title, data }).catch(crashReports.captureError);
    }
  }
});
