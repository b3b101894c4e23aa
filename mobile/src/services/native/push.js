import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import { createRandomId } from '../../utils/randomId';
import { createBufferedEmitter, createEmitter } from '../createEmitter';

const INSTALLATION_ID_KEY = 'installationId';
const UPDATES_CHANNEL = { id: 'updates', name: 'Event updates' };
const REMINDERS_CHANNEL = { id: 'reminders', name: 'Event reminders' };

const escapeHtml = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');

async function buildNotification({ id, title = 'Turnout', body, data = {} }, channel) {
  if (Platform.OS === 'ios') {
    return { id, title, body, data, ios: { sound: 'default' } };
  }
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  // On Android the library reads each text as HTML, and stores write these texts.
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    },
  };
}

// Without permission iOS rejects a notification, while Android drops it at display time.
async function canPostNotifications() {
  return (
    Platform.OS === 'android' ||
    (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED
  );
}

function createPressEmitter() {
  const presses = createBufferedEmitter();
  const pressedIds = new Set();

  // Android reports the press that launched the app as an event, and again to every later call of
  // `getInitialNotification`.
  function emitPress({ id, data = {} }) {
    if (!pressedIds.has(id)) {
      pressedIds.add(id);
      presses.emit(data);
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribe(handler) {
      if (Platform.OS === 'android') {
        notifee.getInitialNotification().then(press => press && emitPress(press.notification));
      }
      return presses.subscribe(handler);
    },
  };
}

/**
 * Create it before the root component registers: the library needs its background handler then.
 *
 * @returns {import('../ServicesContext').PushService}
 */
export function createPushService(storage) {
  const messages = createEmitter();

  return {
    async registerToken() {
      const installationId = (await storage.getItem(INSTALLATION_ID_KEY)) ?? createRandomId();
      await storage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },
    onMessage: messages.subscribe,
    async deliverMessage(message) {
      messages.emit(message);
      if (await canPostNotifications()) {
        await notifee.displayNotification(await buildNotification(message, UPDATES_CHANNEL));
      }
    },
    async scheduleLocal(id, date, text, options) {
      if (!(await canPostNotifications())) {
        return;
      }
      await notifee.createTriggerNotification(
        await buildNotification({ id, body: text, ...options }, REMINDERS_CHANNEL),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: date.getTime(),
          // An inexact alarm needs no special permission on Android.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancelLocal: id => notifee.cancelTriggerNotification(id),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: createPressEmitter().subscribe,
  };
}
