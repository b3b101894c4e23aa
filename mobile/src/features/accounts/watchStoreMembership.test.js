import { CURRENT_USER_KEY } from './queries';
import { buildOrganizer, createTestEnvironment } from '../../../testing';
import { queryKeys } from '../../api';
import { enqueueScan, selectQueuedScanCount } from '../checkins/checkInQueueSlice';

const REGISTRATIONS_KEY = queryKeys.event('event-1', 'registrations');
const STAFF_KEY = queryKeys.stores('own', 'staff');

async function changeProfile(changes) {
  const environment = await createTestEnvironment({
    user: buildOrganizer(),
    queryData: [
      [REGISTRATIONS_KEY, []],
      [STAFF_KEY, []],
    ],
    actions: [enqueueScan({ requestId: 'request-1', eventId: 'event-1' })],
  });
  environment.queryClient.setQueryData(CURRENT_USER_KEY, user => ({ ...user, ...changes }));
  return environment;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([null, 'other-store'])(
  'erases the store’s lists when storeId becomes %s',
  async storeId => {
    const { queryClient } = await changeProfile({ storeId });

    expect(queryClient.getQueryData(REGISTRATIONS_KEY)).toBeUndefined();
    expect(queryClient.getQueryData(STAFF_KEY)).toBeUndefined();
  },
);

test('erases the queued scans of a removed organizer', async () => {
  const { store } = await changeProfile({ storeId: null });

  expect(selectQueuedScanCount(store.getState())).toBe(0);
});

test('keeps the store’s data after another profile change', async () => {
  const { queryClient, store } = await changeProfile({ displayName: 'Robin' });

  expect(queryClient.getQueryData(REGISTRATIONS_KEY)).toEqual([]);
  expect(selectQueuedScanCount(store.getState())).toBe(1);
});
