import { notificationDelivered, selectNeedsDelivery } from './notificationsSlice';
import { NOTIFICATIONS_KEY } from './queries';
import { serializeCalls } from '../../utils/serializeCalls';
import { selectIsSignedIn } from '../auth/sessionSlice';

/** @returns {import('../../services/ServicesContext').PushMessage} */
function buildPushMessage({ id, type, title, body, eventId, storeId }) {
  return {
    id,
    title,
    body,
    data: { type, ...(eventId && { eventId }), ...(storeId && { storeId }) },
  };
}

/**
 * Passes each new notification in the query cache to the push service, oldest first. The socket
 * and the background task both end here, and calls never overlap, so each is delivered once.
 *
 * @type {(runtime: import('../../runtime/getRuntime').Runtime) => Promise<void>}
 */
export const deliverNotifications = serializeCalls(
  async ({ queryClient, store, persistor, services }) => {
    const notifications = queryClient.getQueryData(NOTIFICATIONS_KEY)?.pages[0].items ?? [];
    for (const notification of [...notifications].reverse()) {
      const state = store.getState();
      if (selectIsSignedIn(state) && selectNeedsDelivery(state, notification)) {
        // One that the system rejects stays in the list, and must not block the others.
        await services.push
          .deliverMessage(buildPushMessage(notification))
          .catch(services.crashReports.captureError);
        store.dispatch(notificationDelivered(notification.id));
        await persistor.flush();
      }
    }
  },
);
