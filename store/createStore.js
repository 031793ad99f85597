// Builds the Redux store around the injected services.
import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createMutex } from './concurrency.js';
import { createPersistence } from './persistence.js';
import { connectionSlice } from './slices/connectionSlice.js';
import { draftsSlice } from './slices/draftsSlice.js';
import { offlineDownloadSlice } from './slices/offlineDownloadSlice.js';
import { preferencesSlice } from './slices/preferencesSlice.js';
import { queueSlice } from './slices/queueSlice.js';
import { serverCopySlice } from './slices/serverCopySlice.js';
import { sessionSlice } from './slices/sessionSlice.js';
import { toastSlice } from './slices/toastSlice.js';

const reducer = combineSlices(
  connectionSlice,
  draftsSlice,
  offlineDownloadSlice,
  preferencesSlice,
  queueSlice,
  serverCopySlice,
  sessionSlice,
  toastSlice,
);

export function createStore(services) {
  // Non-serializable state that thunks share. `runExclusive` orders all device storage access.
  const runtime = {
    persistence: createPersistence(services.deviceStorage),
    runExclusive: createMutex(),
    session: null,
    unsubscribers: [],
  };

  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, runtime } },
        // Both checks traverse the whole inventory on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
