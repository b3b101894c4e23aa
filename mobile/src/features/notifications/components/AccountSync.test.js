import { act, waitFor } from '@testing-library/react-native';

import { AccountSync } from './AccountSync';
import {
  buildNotification,
  buildPage,
  buildRegistration,
  FakeWebSocket,
  renderScreen,
  setAppState,
} from '../../../../testing';
import { selectIsSessionExpired } from '../../auth/sessionSlice';

async function renderAccountSync(options) {
  const environment = await renderScreen(() => <AccountSync isPlayer />, options);
  const [socket] = FakeWebSocket.instances;
  await act(async () => socket.acceptConnection());
  return { ...environment, socket, controls: environment.services.controls };
}

test('sends the installation id as the push token at launch', async () => {
  const { api } = await renderAccountSync();

  expect(api.getRequests('PATCH /me/reminder-preferences')).toMatchObject([
    { body: { pushToken: 'fake-installation-id' } },
  ]);
});

test('delivers a notification that the socket announces', async () => {
  const { api, socket, controls } = await renderAccountSync();
  const notification = buildNotification();
  const { id, title, type, eventId } = notification;
  api.setRoutes({ 'GET /me/notifications': buildPage([notification]) });

  await act(async () => socket.receiveMessage({ type: 'notification_created' }));

  await waitFor(() =>
    expect(controls.getDisplayedNotifications()).toMatchObject([
      { id, title, data: { type, eventId } },
    ]),
  );
});

test('delivers a notification that is created during the first list request', async () => {
  const { api, socket, controls } = await renderAccountSync({
    routes: { 'GET /me/notifications': () => new Promise(() => {}) },
  });
  api.setRoutes({ 'GET /me/notifications': buildPage([buildNotification()]) });

  await act(async () => socket.receiveMessage({ type: 'notification_created' }));

  await waitFor(() => expect(controls.getDisplayedNotifications()).toHaveLength(1));
});

test('schedules reminders after a promotion message', async () => {
  const { api, controls } = await renderAccountSync();
  api.setRoutes({ 'GET /me/registrations': buildPage([buildRegistration()]) });

  await act(() => controls.fireMessage({ id: 'message-1', title: 'You got a seat', body: '' }));

  await waitFor(() => expect(controls.getScheduledNotifications()).toHaveLength(2));
});

test('requests the notification permission for a registration made on another device', async () => {
  const { controls } = await renderAccountSync({
    routes: { 'GET /me/registrations': buildPage([buildRegistration()]) },
    serviceOptions: { permissions: { notifications: 'denied' } },
  });

  await waitFor(() => expect(controls.getPermission('notifications')).toBe('granted'));
});

test('closes the socket in the background', async () => {
  const { socket } = await renderAccountSync();

  await setAppState('background');

  expect(socket.isClosed).toBe(true);
});

test('opens a new socket on return to the foreground', async () => {
  await renderAccountSync();
  await setAppState('background');

  await setAppState('active');

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('renews the session at launch and on return to the foreground', async () => {
  const { api } = await renderAccountSync();
  await setAppState('background');

  await setAppState('active');

  expect(api.getRequests('POST /auth/session/renewal')).toHaveLength(2);
});

test('expires the session when the socket reports its revocation', async () => {
  const { socket, store } = await renderAccountSync();

  await act(async () => socket.close(4401));

  expect(selectIsSessionExpired(store.getState())).toBe(true);
});
