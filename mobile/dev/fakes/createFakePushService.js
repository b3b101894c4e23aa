import { createPersistedValue } from './deviceState';
import { createBufferedEmitter, createEmitter } from '../../src/services/createEmitter';

/** Like iOS, it neither displays nor schedules a notification while `isPermitted()` is false. */
export function createFakePushService({ backingStorage, isPermitted }) {
  const messages = createEmitter();
  const presses = createBufferedEmitter();
  const scheduled = createPersistedValue(backingStorage, 'scheduledNotifications', []);
  const displayed = createPersistedValue(backingStorage, 'displayedNotifications', []);
  const getScheduledExcept = id => scheduled.read().filter(item => item.id !== id);

  async function deliverMessage(message) {
    if (isPermitted()) {
      displayed.write([...displayed.read(), message]);
    }
    messages.emit(message);
  }

  return {
    service: {
      registerToken: async () => 'fake-installation-id',
      onMessage: messages.subscribe,
      deliverMessage,
      async scheduleLocal(id, date, text, options) {
        if (!isPermitted()) {
          return;
        }
        if (date <= Date.now()) {
          throw new Error(`date=${date.toISOString()} must be in the future`);
        }
        const notification = { id, date: date.toISOString(), text, ...options };
        scheduled.write([...getScheduledExcept(id), notification]);
      },
      cancelLocal: async id => scheduled.write(getScheduledExcept(id)),
      getScheduledIds: async () => scheduled.read().map(item => item.id),
      async cancelAll() {
        scheduled.write([]);
        displayed.write([]);
      },
      onPress: presses.subscribe,
    },
    controls: {
      fireMessage: deliverMessage,
      pressNotification: presses.emit,
      /** @returns {{ id: string, date: string, text: string, title?: string, data?: object }[]} */
      getScheduledNotifications: scheduled.read,
      getDisplayedNotifications: displayed.read,
    },
  };
}
