import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { selectSavedQueries, shouldSaveQuery } from './queryCachePolicy';

const STORAGE_KEY = 'queryCache';
const SAVE_INTERVAL_MS = 250;
const DEHYDRATE_OPTIONS = { shouldDehydrateQuery: shouldSaveQuery };

function serializeCache(cache) {
  const queries = selectSavedQueries(cache.clientState.queries);
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Keeps the signed-in account's queries in `storage`, across restarts and app updates. */
export function createQueryPersistence(queryClient, storage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    throttleTime: SAVE_INTERVAL_MS,
    serialize: serializeCache,
  });
  let stopSaving = null;

  return {
    restoreCache: () => persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }),

    startSaving() {
      stopSaving = persistQueryClientSubscribe({
        queryClient,
        persister,
        dehydrateOptions: DEHYDRATE_OPTIONS,
      });
    },

    /** Saves without the throttle's timer, which does not fire once the system suspends the app. */
    async flushCache() {
      if (stopSaving) {
        await persistQueryClientSave({
          queryClient,
          persister: {
            persistClient: cache => storage.setItem(STORAGE_KEY, serializeCache(cache)),
          },
          dehydrateOptions: DEHYDRATE_OPTIONS,
        });
      }
    },

    /** Stops saving and erases the queries from memory and from `storage`. */
    async clearCache() {
      stopSaving?.();
      stopSaving = null;
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
