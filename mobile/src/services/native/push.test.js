import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import { createPushService } from './push';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const MESSAGE = {
  id: 'n1',
  title: 'You got a seat',
  body: 'See you there',
  data: { eventId: 'e1' },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: MESSAGE } };

const createPush = (storage = createFakeServices().storage) => createPushService(storage);

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test('the installation id survives a restart', async () => {
  const { storage } = createFakeServices();
  const firstId = await createPush(storage).registerToken();

  expect(await createPush(storage).registerToken()).toBe(firstId);
});

test('a delivered message is displayed and reaches the handlers', async () => {
  const push = createPush();
  const handler = jest.fn();
  push.onMessage(handler);

  await push.deliverMessage(MESSAGE);

  expect(handler).toHaveBeenCalledWith(MESSAGE);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(MESSAGE);
});

test('without permission a message is passed to the system on Android only', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  notifee.displayNotification.mockClear();

  await createPush().deliverMessage(MESSAGE);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('markup in a message is displayed as text', async () => {
  await createPush().deliverMessage({ ...MESSAGE, body: '<b>Pip</b> & Pawn' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: '&lt;b>Pip&lt;/b> &amp; Pawn', ios: '<b>Pip</b> & Pawn' }),
  );
});

test('a reminder is scheduled with an inexact alarm', async () => {
  const date = new Date('2099-01-01T12:00:00Z');

  await createPush().scheduleLocal('r1', date, 'Starts at 19:00', { title: 'Draft' });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'r1', title: 'Draft', body: 'Starts at 19:00' }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
});

test('the press that launched the app is reported once', async () => {
  const push = createPush();
  const handler = jest.fn();
  notifee.getInitialNotification.mockResolvedValue({ notification: MESSAGE });
  await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

  push.onPress(handler);
  await notifee.getInitialNotification();

  expect(handler.mock.calls).toEqual([[MESSAGE.data]]);
});

test('the press that launched the app is not repeated to a later subscriber', async () => {
  const push = createPush();
  const handler = jest.fn();
  const emitEvent = notifee.onForegroundEvent.mock.lastCall[0];
  notifee.getInitialNotification.mockResolvedValue({ notification: MESSAGE });
  const unsubscribe = push.onPress(jest.fn());
  await emitEvent(PRESS_EVENT);
  await emitEvent({ ...PRESS_EVENT, detail: { notification: { id: 'n2' } } });
  unsubscribe();

  push.onPress(handler);
  await notifee.getInitialNotification();

  expect(handler).not.toHaveBeenCalled();
});

test('a dismissed notification is not a press', async () => {
  const handler = jest.fn();
  createPush().onPress(handler);

  await notifee.onForegroundEvent.mock.lastCall[0]({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(handler).not.toHaveBeenCalled();
});
