import { configureStore } from '@reduxjs/toolkit';
import {
  createMigrate,
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';

import { rootReducer } from './rootReducer';

// Saved state outlives an app update. When the shape of a slice changes, raise the version and add
// a migration under the new number.
const FORMAT_VERSION = 1;
const MIGRATIONS = {};

/** Creates the store of client state, all of which is saved in `storage`. */
export function createStore(storage) {
  const persistConfig = {
    key: 'state',
    storage,
    version: FORMAT_VERSION,
    migrate: createMigrate(MIGRATIONS),
    // After its default timeout, redux-persist would overwrite the saved state with an empty one.
    timeout: 0,
    // Makes `persistor.flush()` reject, so that an unsaved scan is never confirmed.
    writeFailHandler(error) {
      throw error;
    },
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
  });

  let persistor;
  const rehydration = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydration };
}
