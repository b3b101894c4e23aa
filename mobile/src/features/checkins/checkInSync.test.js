import { selectQueuedScans, selectRejectedScans } from './checkInQueueSlice';
import { syncCheckInQueue } from './checkInSync';
import { SERVER_RESPONSE_TIMEOUT_MS, submitScan } from './submitScan';
import { createMemoryStorage } from '../../../dev/fakes/deviceState';
import { buildErrorResponse, buildOrganizer, createTestEnvironment } from '../../../testing';
import {
  buildCheckedInRegistration,
  buildOpenEvent,
  buildOrganizerRegistration,
} from '../../../testing/counterFixtures';
import { MINUTE_MS } from '../../utils/durations';

const event = buildOpenEvent({ startsAt: '2027-01-16T13:00:00Z' });
const INVALID_TOKEN = buildErrorResponse(422, { code: 'invalid_token' });

function createEnvironment({ checkInResponse = buildCheckedInRegistration(), ...options } = {}) {
  return createTestEnvironment({
    user: buildOrganizer(),
    routes: { 'POST /checkins': checkInResponse },
    ...options,
  });
}

/** Resolves to the types of the results that the scanner would show. */
async function scanPlayer(runtime, options) {
  const registration = buildOrganizerRegistration();
  const resultTypes = [];
  await submitScan(
    runtime,
    { event, registration, token: registration.checkInToken, isServerReachable: false, ...options },
    result => resultTypes.push(result.type),
  );
  return resultTypes;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-16T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('three offline scans sync with their scan times after a restart', async () => {
  const serviceOptions = { backingStorage: createMemoryStorage() };
  const { runtime } = await createEnvironment({ serviceOptions });
  const scanTimes = ['12:01', '12:02', '12:03'].map(time => `2027-01-16T${time}:00.000Z`);
  for (const scanTime of scanTimes) {
    jest.setSystemTime(Date.parse(scanTime));
    await scanPlayer(runtime);
  }
  jest.setSystemTime(Date.parse('2027-01-17T09:00:00Z'));
  const restarted = await createEnvironment({ serviceOptions, user: null });

  await syncCheckInQueue(restarted.runtime);

  const requests = restarted.api.getRequests('POST /checkins');
  expect(requests.map(({ body }) => body.scannedAt)).toEqual(scanTimes);
  expect(selectQueuedScans(restarted.store.getState())).toEqual([]);
});

test('the scan time is corrected by the last known server offset', async () => {
  const backingStorage = createMemoryStorage();
  backingStorage.setItem('serverClockOffset', String(7 * MINUTE_MS));
  const { runtime, store } = await createEnvironment({ serviceOptions: { backingStorage } });

  await scanPlayer(runtime);

  expect(selectQueuedScans(store.getState())[0].scannedAt).toBe('2027-01-16T12:07:00.000Z');
});

test('a scan is in device storage when its confirmation shows', async () => {
  const backingStorage = createMemoryStorage();
  const { runtime } = await createEnvironment({ serviceOptions: { backingStorage } });
  const registration = buildOrganizerRegistration();
  let storedState;

  await submitScan(runtime, { event, registration, isServerReachable: false }, () => {
    storedState = backingStorage.getItem('persist:state');
  });

  expect(storedState).toContain(registration.id);
});

test('an offline scan that cannot be stored is not confirmed', async () => {
  const { runtime, services } = await createEnvironment();
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  expect(await scanPlayer(runtime)).toEqual(['storage_failed']);
});

test('a slow response is preceded by the local result, and then corrects it', async () => {
  const { runtime } = await createEnvironment({
    checkInResponse: () =>
      new Promise(resolve => setTimeout(resolve, 2 * SERVER_RESPONSE_TIMEOUT_MS, INVALID_TOKEN)),
  });

  const resultTypes = scanPlayer(runtime, { isServerReachable: true });
  await jest.advanceTimersByTimeAsync(3 * SERVER_RESPONSE_TIMEOUT_MS);

  expect(await resultTypes).toEqual(['checked_in', 'invalid_token']);
});

test('the server overrules a stale waitlist status in the saved list', async () => {
  const { runtime } = await createEnvironment();
  const registration = buildOrganizerRegistration({ status: 'waitlisted' });

  const resultTypes = await scanPlayer(runtime, { registration, isServerReachable: true });

  expect(resultTypes).toEqual(['checked_in']);
});

test('an unverified token that is scanned twice is queued once', async () => {
  const { runtime, store } = await createEnvironment();
  const unknownPass = { registration: undefined, token: 'unknown' };
  await scanPlayer(runtime, unknownPass);

  await scanPlayer(runtime, unknownPass);

  expect(selectQueuedScans(store.getState())).toHaveLength(1);
});

test.each([429, 500, 503])('a scan stays queued after status %i', async status => {
  const { runtime, store } = await createEnvironment({
    checkInResponse: buildErrorResponse(status),
  });
  await scanPlayer(runtime);

  await syncCheckInQueue(runtime);

  expect(selectQueuedScans(store.getState())).toHaveLength(1);
});

test('a scan of a player whom another device checked in leaves the queue silently', async () => {
  const { runtime, store } = await createEnvironment({
    checkInResponse: buildErrorResponse(409, { code: 'already_checked_in' }),
  });
  await scanPlayer(runtime);

  await syncCheckInQueue(runtime);

  expect(store.getState().checkInQueue.scans).toEqual([]);
});

test('a rejected scan does not block the scans behind it', async () => {
  const responses = [INVALID_TOKEN, buildCheckedInRegistration()];
  const { runtime, store } = await createEnvironment({ checkInResponse: () => responses.shift() });
  await scanPlayer(runtime);
  await scanPlayer(runtime);

  await syncCheckInQueue(runtime);

  expect(selectRejectedScans(store.getState())).toHaveLength(1);
  expect(selectQueuedScans(store.getState())).toEqual([]);
});

test.each([500, 503])(
  'a scan that always gets status %i does not block a later one',
  async status => {
    const { runtime, store } = await createEnvironment({
      checkInResponse: ({ body }) =>
        body.token === 'failing' ? buildErrorResponse(status) : buildCheckedInRegistration(),
    });
    await scanPlayer(runtime, { token: 'failing' });
    await scanPlayer(runtime);
    await syncCheckInQueue(runtime);

    await syncCheckInQueue(runtime);

    expect(selectQueuedScans(store.getState())).toMatchObject([{ token: 'failing' }]);
  },
);

test('two concurrent syncs send a scan once', async () => {
  const { runtime, api } = await createEnvironment();
  await scanPlayer(runtime);

  await Promise.all([syncCheckInQueue(runtime), syncCheckInQueue(runtime)]);

  expect(api.getRequests('POST /checkins')).toHaveLength(1);
});

describe('after the session expires with a queued scan', () => {
  async function createExpiredEnvironment() {
    const environment = await createEnvironment({ checkInResponse: buildErrorResponse(401) });
    await scanPlayer(environment.runtime);
    await syncCheckInQueue(environment.runtime);
    await jest.advanceTimersByTimeAsync(0);
    return environment;
  }

  test('the same account gets the scan back', async () => {
    const { sessionManager, store, user } = await createExpiredEnvironment();

    await sessionManager.startSession({ token: 'renewed', user });

    expect(selectQueuedScans(store.getState())).toHaveLength(1);
  });

  test('another account does not get the scan', async () => {
    const { sessionManager, store } = await createExpiredEnvironment();

    await sessionManager.startSession({ token: 'other', user: buildOrganizer() });

    expect(selectQueuedScans(store.getState())).toEqual([]);
  });
});
