import { screen, userEvent } from '@testing-library/react-native';
import { useSelector } from 'react-redux';

import { SettingsScreen } from './SettingsScreen';
import {
  buildErrorResponse,
  buildEvent,
  buildOrganizer,
  buildPlayer,
  renderScreen,
  setAppState,
} from '../../../../testing';
import { selectIsSignedIn } from '../../auth/sessionSlice';
import { enqueueScan, selectQueuedScanCount } from '../../checkins/checkInQueueSlice';
import { setResultDraft } from '../../results/resultDraftsSlice';

const NOTIFICATIONS_OFF_MESSAGE = /Notifications are off/;
const BLOCKED_NOTIFICATIONS = { serviceOptions: { permissions: { notifications: 'blocked' } } };

// `AppNavigator` unmounts the screen in the same way when the session ends.
function SignedInSettings() {
  return useSelector(selectIsSignedIn) ? <SettingsScreen /> : null;
}

function renderSettings(options) {
  return renderScreen(SignedInSettings, { routeNames: ['ConfirmEmail'], ...options });
}

async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons.at(-1));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves a reminder toggle', async () => {
  const { api } = await renderSettings();

  await userEvent.press(await screen.findByRole('switch', { name: '24 hours before' }));

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  expect(api.getRequests('PATCH /me/reminder-preferences')[0].body).toEqual({ remind24h: false });
});

test('reverts a reminder toggle that fails to save', async () => {
  await renderSettings({
    routes: {
      'PATCH /me/reminder-preferences': buildErrorResponse(429, { message: 'Slow down.' }),
    },
  });

  await userEvent.press(await screen.findByRole('switch', { name: '24 hours before' }));

  expect(await screen.findByText('Slow down.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: '24 hours before' })).toBeChecked();
});

test('passes the chosen appearance to the system', async () => {
  const { services } = await renderSettings();

  await userEvent.press(screen.getByRole('radio', { name: 'Light' }));

  expect(services.controls.getCalls('device.setAppearance')).toEqual([['system'], ['light']]);
});

test('opens the system settings when notifications are blocked', async () => {
  const { services } = await renderSettings(BLOCKED_NOTIFICATIONS);

  await pressButton('Turn on');

  expect(services.controls.getCalls('permissions.openSettings')).toHaveLength(1);
});

test('hides the notification warning after a change in the system settings', async () => {
  const { services } = await renderSettings(BLOCKED_NOTIFICATIONS);
  await screen.findByText(NOTIFICATIONS_OFF_MESSAGE);
  services.controls.setPermission('notifications', 'granted');

  await setAppState('active');

  expect(screen.queryByText(NOTIFICATIONS_OFF_MESSAGE)).not.toBeOnTheScreen();
});

test('shows an organizer no reminder settings', async () => {
  await renderSettings({ user: buildOrganizer() });

  expect(screen.queryByText('Event reminders')).not.toBeOnTheScreen();
});

test('leads to email confirmation before a data export', async () => {
  const { navigation } = await renderSettings({ user: buildPlayer({ emailConfirmed: false }) });

  await pressButton(/Email me my data/);

  expect(navigation.getCurrentRoute().name).toBe('ConfirmEmail');
});

test('opens the privacy page at the API address', async () => {
  const { services } = await renderSettings();

  await userEvent.press(screen.getByRole('link', { name: 'Privacy' }));

  expect(services.controls.getCalls('links.openUrl')).toEqual([
    ['https://api.turnout.test/privacy'],
  ]);
});

test('revokes the session with its own token at sign-out', async () => {
  const { api, user } = await renderSettings();

  await pressButton('Sign out');

  const [request] = api.getRequests('DELETE /auth/session');
  expect(request.headers.Authorization).toBe(`Bearer token-${user.id}`);
});

test('asks before a sign-out that would delete queued scans', async () => {
  const { store } = await renderSettings({
    user: buildOrganizer(),
    actions: [enqueueScan({ requestId: 'request-1', eventId: 'event-1' })],
  });

  await pressButton('Sign out');

  expect(screen.getByText('1 check-in hasn’t synced')).toBeOnTheScreen();
  expect(selectQueuedScanCount(store.getState())).toBe(1);
});

describe('a sign-out with unsaved results', () => {
  function renderWithDrafts(eventStates) {
    const events = eventStates.map(state => buildEvent({ state }));
    return renderSettings({
      user: buildOrganizer(),
      actions: events.map(({ id }) => setResultDraft({ eventId: id, draft: {} })),
      routes: Object.fromEntries(events.map(event => [`GET /events/${event.id}`, event])),
    });
  }

  test.each(['finalized', 'cancelled'])('does not ask when the event is %s', async state => {
    const { store } = await renderWithDrafts([state]);

    await pressButton('Sign out');

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  test('asks when one of the events is in progress', async () => {
    await renderWithDrafts(['finalized', 'in_progress']);

    await pressButton('Sign out');

    expect(await screen.findByText('You have unsaved results')).toBeOnTheScreen();
  });

  test('asks when the event request fails', async () => {
    await renderSettings({
      user: buildOrganizer(),
      actions: [setResultDraft({ eventId: 'event-1', draft: {} })],
      routes: { 'GET /events/:id': buildErrorResponse(500) },
    });

    await pressButton('Sign out');

    expect(await screen.findByText('You have unsaved results')).toBeOnTheScreen();
  });

  test('asks offline', async () => {
    const { setOnline } = await renderWithDrafts(['finalized']);
    await setOnline(false);

    await pressButton('Sign out');

    expect(await screen.findByText('You have unsaved results')).toBeOnTheScreen();
  });
});

test('tells a store’s last organizer that deletion closes the store', async () => {
  await renderSettings({
    user: buildOrganizer(),
    routes: { 'GET /me/deletion': { closesStore: true } },
  });

  await pressButton('Delete my account');

  expect(await screen.findByText(/your store will close/)).toBeOnTheScreen();
});

test('deletes nothing when the confirmation is declined', async () => {
  const { api } = await renderSettings({ routes: { 'GET /me/deletion': { closesStore: false } } });
  await pressButton('Delete my account');

  await pressButton('Keep my account');

  expect(api.getRequests('POST /me/deletion')).toEqual([]);
});

test('stays signed in when the deletion fails', async () => {
  const { store } = await renderSettings({
    routes: {
      'GET /me/deletion': { closesStore: false },
      'POST /me/deletion': buildErrorResponse(500, { message: 'Try again later.' }),
    },
  });
  await pressButton('Delete my account');

  await pressButton('Delete my account');

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test.each(['Email me my data', 'Delete my account'])('disables "%s" while offline', async name => {
  await renderSettings({ isOnline: false });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
