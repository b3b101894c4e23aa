import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ScannerScreen } from './ScannerScreen';
import { buildErrorResponse, buildId, buildInstant } from '../../../../testing';
import {
  buildCheckedInRegistration,
  buildOpenEvent,
  buildOrganizerRegistration,
  renderEventScreen,
} from '../../../../testing/counterFixtures';
import { DAY_MS } from '../../../utils/durations';
import { CODE_ABSENCE_MS } from '../createRepeatFilter';

const event = buildOpenEvent();
const player = buildOrganizerRegistration({ displayName: 'NovaFinch' });
const waitlistedPlayer = buildOrganizerRegistration({
  displayName: 'Quillon',
  status: 'waitlisted',
});
const playerCode = `${event.id}:${player.checkInToken}`;

async function renderScanner({ routes, ...options } = {}) {
  const environment = await renderEventScreen(ScannerScreen, {
    event,
    registrations: [player, waitlistedPlayer],
    routes: { 'POST /checkins': buildCheckedInRegistration(player), ...routes },
    routeNames: ['EventManagement'],
    ...options,
  });
  await screen.findByText(/0 of 1 in/);
  const scanCode = code => act(async () => environment.services.controls.scanCode(code));
  return { ...environment, scanCode };
}

async function renderOfflineScanner(options) {
  const environment = await renderScanner(options);
  await environment.setOnline(false);
  return environment;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the camera stays off while the event loads', async () => {
  const { services } = await renderEventScreen(ScannerScreen, {
    event,
    routes: { 'GET /events/:id': () => new Promise(() => {}) },
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(services.controls.isScannerActive()).toBe(false);
});

test('an event that fails to load offers a retry', async () => {
  await renderEventScreen(ScannerScreen, {
    event,
    routes: { 'GET /events/:id': buildErrorResponse(500) },
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('online', () => {
  test('an invalid code and then a valid one need no tap between them', async () => {
    const { scanCode } = await renderScanner();
    await scanCode('https://example.com');
    await screen.findByText('Not valid for this event');

    await scanCode(playerCode);

    expect(await screen.findByText(/^Checked in at/)).toBeOnTheScreen();
  });

  test('a code on consecutive frames is sent once', async () => {
    const { scanCode, api } = await renderScanner();

    await scanCode(playerCode);
    await scanCode(playerCode);

    expect(await screen.findByText(/^Checked in at/)).toBeOnTheScreen();
    expect(api.getRequests('POST /checkins')).toHaveLength(1);
  });

  test('a personal code that returns to the frame during its request is sent once', async () => {
    const { scanCode, api } = await renderScanner({
      routes: { 'POST /events/:id/walk-ins': () => new Promise(() => {}) },
    });
    await scanCode('player:token');
    jest.setSystemTime(Date.now() + CODE_ABSENCE_MS);

    await scanCode('player:token');

    expect(api.getRequests('POST /events/:id/walk-ins')).toHaveLength(1);
  });

  test('a result is announced and vibrates', async () => {
    const { scanCode, services } = await renderScanner();

    await scanCode(playerCode);

    await screen.findByText('NovaFinch');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^NovaFinch\. Checked in at/),
    );
    expect(services.controls.getCalls('haptics.triggerFeedback')).toEqual([['success']]);
  });

  test('a lost response is retried with the same requestId and stays a success', async () => {
    const { scanCode, api, store, setOnline } = await renderScanner({
      routes: { 'POST /checkins': () => api.setReachable(false) },
    });
    await scanCode(playerCode);
    await setOnline(false);
    api.setRoutes({ 'POST /checkins': buildCheckedInRegistration(player) });

    await setOnline(true);

    await waitFor(() => expect(store.getState().checkInQueue.scans).toEqual([]));
    const [first, retry] = api.getRequests('POST /checkins');
    expect(retry.body).toEqual(first.body);
    expect(screen.getByText(/^Checked in at/)).toBeOnTheScreen();
  });

  test('a rejection that is shown at once is not kept for review', async () => {
    const { scanCode } = await renderScanner({
      routes: { 'POST /checkins': buildErrorResponse(422, { code: 'invalid_token' }) },
    });

    await scanCode(`${event.id}:unknown`);

    expect(await screen.findByText('Not valid for this event')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  });
});

describe('when a request fails slowly', () => {
  const FAILURE_DELAY_MS = 5000;
  const failSlowly = () =>
    new Promise(resolve => setTimeout(resolve, FAILURE_DELAY_MS, buildErrorResponse(500)));
  const waitForFailure = () => act(() => jest.advanceTimersByTimeAsync(FAILURE_DELAY_MS));

  test('a personal code is reported after the next scan', async () => {
    const { scanCode } = await renderScanner({
      routes: { 'POST /events/:id/walk-ins': failSlowly },
    });
    await scanCode('player:token');
    await scanCode(playerCode);

    await waitForFailure();

    expect(screen.getByText(/^Earlier scan: Not checked in/)).toBeOnTheScreen();
    expect(screen.getByText(/^Checked in at/)).toBeOnTheScreen();
  });

  test('a personal code is reported after the scanner has closed', async () => {
    const { scanCode, navigation } = await renderScanner({
      routes: { 'POST /events/:id/walk-ins': failSlowly },
    });
    await scanCode('player:token');
    await act(async () => navigation.goBack());

    await waitForFailure();

    expect(screen.getByText(/^Earlier scan: Not checked in/)).toBeOnTheScreen();
  });

  test('a fee error names its player', async () => {
    const { scanCode } = await renderScanner({
      routes: { 'PATCH /registrations/:id': failSlowly },
    });
    await scanCode(playerCode);
    await userEvent.press(await screen.findByRole('button', { name: 'Mark as paid' }));

    await waitForFailure();

    expect(screen.getByText(/^Couldn’t update NovaFinch\./)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a valid scan is confirmed and queued with no mode switch', async () => {
    const { scanCode, api } = await renderScanner();
    api.setReachable(false);

    await scanCode(playerCode);

    expect(await screen.findByText(/^Checked in at/)).toBeOnTheScreen();
    expect(screen.getByText('1 check-in queued')).toBeOnTheScreen();
  });

  test("another event's code is rejected and not queued", async () => {
    const { scanCode } = await renderOfflineScanner();

    await scanCode(`${buildId()}:${player.checkInToken}`);

    expect(await screen.findByText('Not valid for this event')).toBeOnTheScreen();
    expect(screen.queryByText(/queued/)).toBeNull();
  });

  test('an unknown token is queued as not verified', async () => {
    const { scanCode } = await renderOfflineScanner();

    await scanCode(`${event.id}:unknown`);

    expect(await screen.findByText('Not verified yet')).toBeOnTheScreen();
    expect(screen.getByText('1 check-in queued')).toBeOnTheScreen();
  });

  test("a waitlisted player's code is rejected with the reason", async () => {
    const { scanCode } = await renderOfflineScanner();

    await scanCode(`${event.id}:${waitlistedPlayer.checkInToken}`);

    expect(await screen.findByText('Not valid for this event')).toBeOnTheScreen();
    expect(screen.getByText('Quillon is on the waitlist.')).toBeOnTheScreen();
  });

  test('an early scan says when check-in opens', async () => {
    const { scanCode } = await renderOfflineScanner({
      event: buildOpenEvent({ id: event.id, startsAt: buildInstant(DAY_MS) }),
    });

    await scanCode(playerCode);

    expect(await screen.findByText(/^Check-in opens .*\d\d:\d\d/)).toBeOnTheScreen();
  });

  test('a scan that the server later rejects stays until it is dismissed', async () => {
    const { scanCode, setOnline } = await renderOfflineScanner({
      routes: { 'POST /checkins': buildErrorResponse(422, { code: 'invalid_token' }) },
    });
    await scanCode(playerCode);
    await setOnline(true);
    await userEvent.press(await screen.findByRole('button', { name: 'Review' }));

    await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(screen.queryByText(/didn’t go through/)).toBeNull();
  });
});

describe('camera', () => {
  const blockedCamera = { serviceOptions: { permissions: { camera: 'blocked' } } };

  test('a blocked camera offers check-in by name', async () => {
    const { navigation } = await renderScanner(blockedCamera);
    await screen.findByText('Camera access is off');

    await userEvent.press(screen.getByRole('button', { name: 'Check in by name' }));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EventManagement',
      params: { eventId: event.id, shouldFocusSearch: true },
    });
  });

  test('a blocked camera links to the system settings', async () => {
    const { services } = await renderScanner(blockedCamera);

    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(services.controls.getCalls('permissions.openSettings')).toHaveLength(1);
  });

  test('the camera stops while another screen covers the scanner', async () => {
    const { navigation, services } = await renderScanner();

    await act(async () => navigation.navigate('EventManagement'));

    expect(services.controls.isScannerActive()).toBe(false);
  });

  test('a camera that failed can be restarted', async () => {
    const { services } = await renderScanner();
    await act(async () => services.controls.failCamera());

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(services.controls.isScannerActive()).toBe(true);
  });
});
