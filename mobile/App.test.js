import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from './App';
import { enqueueScan, selectQueuedScanCount } from './src/features/checkins/checkInQueueSlice';
import {
  buildErrorResponse,
  buildEvent,
  buildGame,
  buildOrganizer,
  buildPage,
  buildPlayer,
  buildRegistration,
  createTestEnvironment,
  FakeWebSocket,
} from './testing';
import { renderApp } from './testing/renderApp';

const EVENT = buildEvent();
const REGISTRATION = buildRegistration({ event: EVENT });
const ROUTES = { 'GET /me/registrations': buildPage([REGISTRATION]), 'GET /events/:id': EVENT };
const SCAN = { requestId: 'request-1', eventId: EVENT.id, token: 'scanned-token' };

async function signIn(api, user) {
  api.setRoutes({ 'POST /auth/session': { token: `token-${user.id}`, user }, 'GET /me': user });
  await userEvent.paste(await screen.findByLabelText('Email'), user.email);
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

/** Renders an organizer's app whose queued scan is answered with a 401. */
async function renderExpiredOrganizerSession() {
  const environment = await renderApp({
    user: buildOrganizer(),
    actions: [enqueueScan(SCAN)],
    routes: { 'POST /checkins': buildErrorResponse(401) },
  });
  await screen.findByText(/You’ve been signed out/);
  environment.api.setRoutes({ 'POST /checkins': { ...REGISTRATION, status: 'checked_in' } });
  return environment;
}

async function renderOpenConfirmation() {
  const environment = await renderApp({ routes: ROUTES });
  await act(async () => environment.services.controls.pressNotification({ eventId: EVENT.id }));
  await userEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  await screen.findByText('Give up your seat?');
  return environment;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a signed-out user', null, 'New to Turnout?'],
  ['a player without a name', buildPlayer({ displayName: null }), 'Make it yours'],
  ['a player', buildPlayer(), 'Nearest'],
  ['an organizer without a store', buildOrganizer({ storeId: null }), 'Store name'],
  ['an organizer', buildOrganizer(), 'Store'],
])('opens the first screen of %s', async (description, user, expectedText) => {
  await renderApp({ user });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['an organizer with a store', 'granted', buildOrganizer()],
  ['an organizer without a store', 'denied', buildOrganizer({ storeId: null })],
  ['a player without a registration', 'denied', buildPlayer()],
])(
  'after the launch of %s, notification permission is %s',
  async (description, expectedStatus, user) => {
    const serviceOptions = { permissions: { notifications: 'denied' } };

    const { services } = await renderApp({ user, serviceOptions });

    expect(services.controls.getPermission('notifications')).toBe(expectedStatus);
  },
);

test('shows the saved QR code after a cold start with no network', async () => {
  const { waitForSavedText, closeApp } = await renderApp({ routes: ROUTES });
  await waitForSavedText(REGISTRATION.checkInToken);
  await renderApp({ ...(await closeApp()), isOnline: false });

  await userEvent.press(screen.getByRole('tab', { name: 'My events' }));
  await userEvent.press(await screen.findByRole('button', { name: /Show QR/ }));

  expect(await screen.findByLabelText('Check-in QR code')).toBeOnTheScreen();
});

test('offers the game filter offline although Filters was never opened', async () => {
  const game = buildGame();
  const { setOnline } = await renderApp({ routes: { 'GET /games': buildPage([game]) } });
  await setOnline(false);

  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));

  expect(await screen.findByRole('checkbox', { name: game.name })).toBeOnTheScreen();
});

test('leaves nothing of an account on the device after sign-out', async () => {
  const { services, sessionManager, user, waitForSavedText } = await renderApp({ routes: ROUTES });
  await waitForSavedText(REGISTRATION.checkInToken);

  await act(sessionManager.signOut);

  expect(await services.keychain.getToken()).toBeNull();
  expect(await services.storage.getItem('queryCache')).toBeNull();
  expect(await services.storage.getItem('persist:state')).not.toContain(user.id);
  expect(services.controls.getScheduledNotifications()).toEqual([]);
  expect(FakeWebSocket.instances.at(-1).isClosed).toBe(true);
});

test('sends a queued scan when its account signs in again after an expired session', async () => {
  const { api, store, user } = await renderExpiredOrganizerSession();

  await signIn(api, user);

  await screen.findByRole('tab', { name: 'Store' });
  expect(api.getRequests('POST /checkins')).toHaveLength(2);
  expect(selectQueuedScanCount(store.getState())).toBe(0);
});

test('does not send a queued scan from another account', async () => {
  const { api } = await renderExpiredOrganizerSession();

  await signIn(api, buildOrganizer());

  await screen.findByRole('tab', { name: 'Store' });
  expect(api.getRequests('POST /checkins')).toHaveLength(1);
});

test('retries a failed push token registration at the next launch', async () => {
  const route = 'PATCH /me/reminder-preferences';
  const { closeApp } = await renderApp({ routes: { [route]: buildErrorResponse(500) } });

  const { api } = await renderApp(await closeApp());

  await screen.findByText('Nearest');
  expect(api.getRequests(route)).toMatchObject([{ body: { pushToken: 'fake-installation-id' } }]);
});

test('keeps the background task registered after the app is closed', async () => {
  const { api, services, closeApp } = await renderApp();
  await closeApp();
  api.setRoutes(ROUTES);

  await services.controls.runBackgroundFetch();

  expect(services.controls.getScheduledNotifications()).toHaveLength(2);
});

test('opens the event of a pressed notification', async () => {
  const { services } = await renderApp({ routes: ROUTES });

  await act(async () => services.controls.pressNotification({ eventId: EVENT.id }));

  expect(await screen.findByText(EVENT.description)).toBeOnTheScreen();
});

test('opens the event of the notification that launched the app', async () => {
  const { services, config } = await createTestEnvironment({ routes: ROUTES });
  services.controls.pressNotification({ eventId: EVENT.id });

  render(<App services={services} config={config} />);

  expect(await screen.findByText(EVENT.description)).toBeOnTheScreen();
});

test('opens the event of the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`turnout://events/${EVENT.id}`);

  await renderApp({ routes: ROUTES });

  expect(await screen.findByText(EVENT.description)).toBeOnTheScreen();
});

test('opens the event of a link after the user signs in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`turnout://events/${EVENT.id}`);
  const { api } = await renderApp({ user: null, routes: ROUTES });

  await signIn(api, buildPlayer());

  expect(await screen.findByText(EVENT.description)).toBeOnTheScreen();
});

test('closes an open confirmation when the session ends', async () => {
  const { sessionManager } = await renderOpenConfirmation();

  await act(sessionManager.signOut);

  expect(screen.queryByText('Give up your seat?')).not.toBeOnTheScreen();
});

test('closes an open confirmation when a notification opens another event', async () => {
  const { services } = await renderOpenConfirmation();

  await act(async () => services.controls.pressNotification({ eventId: buildEvent().id }));

  expect(screen.queryByText('Give up your seat?')).not.toBeOnTheScreen();
});

test('closes a screen’s own sheet when a notification opens an event', async () => {
  const { services } = await renderApp({ routes: ROUTES });
  await userEvent.press(await screen.findByRole('button', { name: 'Distance: 25 km' }));
  const option = screen.getByRole('radio', { name: '50 km' });

  await act(async () => services.controls.pressNotification({ eventId: EVENT.id }));

  expect(option).not.toBeOnTheScreen();
});

describe('the location permission', () => {
  // Android reports `denied` after the first denial, and would prompt again.
  const serviceOptions = {
    permissions: { location: 'denied' },
    permissionResponses: { location: 'denied' },
  };
  const getRequests = services => services.controls.getCalls('permissions.requestPermission');

  test('is requested when a returning player signs in', async () => {
    const { api, services } = await renderApp({ user: null, serviceOptions });

    await signIn(api, buildPlayer());

    await screen.findByText(/^We couldn’t find your location/);
    expect(getRequests(services)).toEqual([['location']]);
  });

  test('is not requested again after onboarding', async () => {
    const user = buildPlayer({ displayName: null });
    const routes = { 'PATCH /me': { ...user, displayName: 'NovaFinch' } };
    const { services } = await renderApp({ user, routes, serviceOptions });
    await userEvent.paste(await screen.findByLabelText('Display name'), 'NovaFinch');

    await userEvent.press(screen.getByRole('button', { name: 'Find events' }));

    await screen.findByText(/^We couldn’t find your location/);
    expect(getRequests(services)).toEqual([['location']]);
  });

  test('is not requested again at the next launch', async () => {
    const { closeApp } = await renderApp({ serviceOptions });
    await screen.findByText(/^We couldn’t find your location/);

    const { services } = await renderApp(await closeApp());

    await screen.findByText(/^We couldn’t find your location/);
    expect(getRequests(services)).toEqual([]);
  });
});
