import { ApiError } from './ApiError';
import { createQueryClient } from './createQueryClient';
import { createQueryPersistence } from './createQueryPersistence';
import { MAX_SAVED_CHARACTERS } from './queryCachePolicy';
import { queryKeys } from './queryKeys';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DAY_MS } from '../utils/durations';

const REGISTRATIONS_KEY = queryKeys.me('registrations');
const REGISTRATIONS = [{ checkInToken: 'token-1' }];

let storage;
let queryClient;
let persistence;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createFakeServices().storage;
  queryClient = createQueryClient();
  persistence = createQueryPersistence(queryClient, storage);
  persistence.startSaving();
  queryClient.setQueryData(REGISTRATIONS_KEY, REGISTRATIONS);
});

afterEach(() => jest.useRealTimers());

async function restoreClient({ elapsedMs = 1000 } = {}) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  const restoredClient = createQueryClient();
  await createQueryPersistence(restoredClient, storage).restoreCache();
  return restoredClient;
}

async function failQuery(queryKey, error) {
  await expect(queryClient.query({ queryKey, queryFn: () => Promise.reject(error) })).rejects.toBe(
    error,
  );
}

async function runSearches(searchCount, data) {
  for (let index = 0; index < searchCount; index += 1) {
    jest.advanceTimersByTime(1);
    await queryClient.query({ queryKey: queryKeys.search(index), queryFn: () => data });
  }
}

function getSearchIndexes(client) {
  return client.getQueriesData({ queryKey: queryKeys.search() }).map(([queryKey]) => queryKey[1]);
}

test('restores registrations that were saved a year ago', async () => {
  const restoredClient = await restoreClient({ elapsedMs: 365 * DAY_MS });

  expect(restoredClient.getQueryData(REGISTRATIONS_KEY)).toEqual(REGISTRATIONS);
});

test('keeps saved data after a refetch fails offline', async () => {
  await failQuery(REGISTRATIONS_KEY, new ApiError());

  const restoredClient = await restoreClient();

  expect(restoredClient.getQueryState(REGISTRATIONS_KEY)).toMatchObject({
    status: 'success',
    data: REGISTRATIONS,
  });
});

test('drops saved data that the server no longer allows', async () => {
  queryClient.setQueryData(queryKeys.event('a'), { title: 'Draft night' });
  await failQuery(queryKeys.event('a'), new ApiError({ status: 404, code: 'not_found' }));

  const restoredClient = await restoreClient();

  expect(restoredClient.getQueryData(queryKeys.event('a'))).toBeUndefined();
});

test('keeps saved data after a proxy responds with status 403', async () => {
  await failQuery(REGISTRATIONS_KEY, new ApiError({ status: 403 }));

  const restoredClient = await restoreClient();

  expect(restoredClient.getQueryData(REGISTRATIONS_KEY)).toEqual(REGISTRATIONS);
});

test('keeps the latest 12 unused searches', async () => {
  await runSearches(40, []);

  expect(Math.min(...getSearchIndexes(queryClient))).toBe(40 - 12);
});

test('saves registrations and the newest searches when the storage budget is exceeded', async () => {
  await runSearches(4, 'x'.repeat(MAX_SAVED_CHARACTERS * 0.4));

  const restoredClient = await restoreClient();

  expect(getSearchIndexes(restoredClient)).toEqual([3, 2]);
  expect(restoredClient.getQueryData(REGISTRATIONS_KEY)).toEqual(REGISTRATIONS);
});

test('saves nothing that arrives after the cache is cleared', async () => {
  await persistence.clearCache();

  queryClient.setQueryData(REGISTRATIONS_KEY, REGISTRATIONS);
  await jest.runAllTimersAsync();

  expect(await storage.getItem('queryCache')).toBeNull();
});

test('flushes nothing after the cache is cleared', async () => {
  await persistence.clearCache();
  queryClient.setQueryData(REGISTRATIONS_KEY, REGISTRATIONS);

  await persistence.flushCache();

  expect(await storage.getItem('queryCache')).toBeNull();
});
