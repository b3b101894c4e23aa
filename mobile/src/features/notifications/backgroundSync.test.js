import { runBackgroundSync } from './backgroundSync';
import { createMemoryStorage } from '../../../dev/fakes/deviceState';
import {
  buildEvent,
  buildInstant,
  buildNotification,
  buildOrganizer,
  buildPage,
  buildRegistration,
  createTestEnvironment,
} from '../../../testing';
import { queryKeys } from '../../api';
import { HOUR_MS } from '../../utils/durations';

function createEnvironment(notifications, options) {
  return createTestEnvironment({
    routes: { 'GET /me/notifications': buildPage(notifications) },
    ...options,
  });
}

function getDisplayedIds({ services }) {
  return services.controls.getDisplayedNotifications().map(({ id }) => id);
}

async function createEnvironmentWithReminders() {
  const event = buildEvent({ startsAt: buildInstant(30 * HOUR_MS) });
  const environment = await createTestEnvironment({
    routes: { 'GET /me/registrations': buildPage([buildRegistration({ event })]) },
  });
  await runBackgroundSync(environment);
  return environment;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('delivers new notifications oldest first', async () => {
  const [newer, older] = [buildNotification(), buildNotification()];
  const environment = await createEnvironment([newer, older]);

  await runBackgroundSync(environment);

  expect(getDisplayedIds(environment)).toEqual([older.id, newer.id]);
});

test('delivers a notification once when two runs overlap', async () => {
  const environment = await createEnvironment([buildNotification()]);

  await Promise.all([runBackgroundSync(environment), runBackgroundSync(environment)]);

  expect(getDisplayedIds(environment)).toHaveLength(1);
});

test('does not deliver a notification again after a restart', async () => {
  const notifications = [buildNotification()];
  const serviceOptions = { backingStorage: createMemoryStorage() };
  await runBackgroundSync(await createEnvironment(notifications, { serviceOptions }));
  const environment = await createEnvironment(notifications, { serviceOptions, user: null });

  await runBackgroundSync(environment);

  expect(environment.api.getRequests('GET /me/notifications')).toHaveLength(1);
  expect(getDisplayedIds(environment)).toHaveLength(1);
});

test('delivers the next notification after the system rejects one', async () => {
  const environment = await createEnvironment([buildNotification(), buildNotification()]);
  jest
    .spyOn(environment.services.push, 'deliverMessage')
    .mockRejectedValueOnce(new Error('Channel is missing'));

  await runBackgroundSync(environment);

  expect(getDisplayedIds(environment)).toHaveLength(1);
});

test('skips a notification that was read on another device', async () => {
  const environment = await createEnvironment([buildNotification({ readAt: buildInstant() })]);

  await runBackgroundSync(environment);

  expect(getDisplayedIds(environment)).toEqual([]);
});

test('skips a notification from before the sign-in', async () => {
  const environment = await createEnvironment([
    buildNotification({ createdAt: buildInstant(-HOUR_MS) }),
  ]);

  await runBackgroundSync(environment);

  expect(getDisplayedIds(environment)).toEqual([]);
});

test('gives one notification and no reminder for an event cancelled 30 hours ahead', async () => {
  const environment = await createEnvironmentWithReminders();
  environment.api.setRoutes({
    'GET /me/registrations': buildPage(),
    'GET /me/notifications': buildPage([buildNotification({ type: 'event_cancelled' })]),
  });

  await runBackgroundSync(environment);

  expect(getDisplayedIds(environment)).toHaveLength(1);
  expect(environment.services.controls.getScheduledNotifications()).toEqual([]);
});

test('keeps the reminders when the server is unreachable', async () => {
  const environment = await createEnvironmentWithReminders();
  environment.api.setReachable(false);

  await runBackgroundSync(environment);

  expect(environment.services.controls.getScheduledNotifications()).toHaveLength(2);
});

test('requests no registrations for an organizer', async () => {
  const environment = await createEnvironment([], { user: buildOrganizer() });

  await runBackgroundSync(environment);

  expect(environment.api.getRequests('GET /me/registrations')).toEqual([]);
});

test('sends no request while signed out', async () => {
  const environment = await createEnvironment([], { user: null });

  await runBackgroundSync(environment);

  expect(environment.api.getRequests('GET /me/notifications')).toEqual([]);
});

test('saves a new registration’s token before the task ends', async () => {
  const registration = buildRegistration();
  const environment = await createTestEnvironment({
    routes: { 'GET /me/registrations': buildPage([registration]) },
  });

  await runBackgroundSync(environment);

  const savedCache = await environment.services.storage.getItem('queryCache');
  expect(savedCache).toContain(registration.checkInToken);
});

test('erases the saved tokens of an organizer who was removed while the app was closed', async () => {
  const user = buildOrganizer();
  const environment = await createTestEnvironment({
    user,
    routes: { 'GET /me': { ...user, storeId: null } },
    queryData: [[queryKeys.event('event-1', 'registrations'), [{ checkInToken: 'player-token' }]]],
  });
  await environment.sessionManager.flushCache();

  await runBackgroundSync(environment);

  expect(await environment.services.storage.getItem('queryCache')).not.toContain('player-token');
});
