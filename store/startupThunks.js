// Starts and stops the store: the initial load and the sync triggers.
import { closeSession, loadDeviceData, openSession } from './sessionThunks.js';
import { connectionUpdated } from './slices/connectionSlice.js';
import { preferencesUpdated } from './slices/preferencesSlice.js';
import { sessionEnded, sessionLoadFailed } from './slices/sessionSlice.js';

function unsubscribeFromTriggers(runtime) {
  for (const unsubscribe of runtime.unsubscribers.splice(0)) unsubscribe();
}

function subscribeToTriggers(dispatch, { appState, network, runtime }) {
  const requestCycle = () => runtime.session?.scheduler.requestCycle();
  unsubscribeFromTriggers(runtime);
  runtime.unsubscribers.push(
    appState.subscribeToForeground(requestCycle),
    network.subscribe((isConnected) => {
      // The reported state can be stale or wrong, so any response from the server overrides it.
      if (!isConnected) dispatch(connectionUpdated({ isOnline: false }));
      requestCycle();
    }),
  );
}

/** Loads what the device has stored and starts the sync triggers. A failure sets the status 'loadFailed'. */
export function initializeStore() {
  return (dispatch, getState, services) => {
    const { persistence, runExclusive } = services.runtime;
    subscribeToTriggers(dispatch, services);

    return runExclusive(async () => {
      try {
        const { storedSession, preferences } = await loadDeviceData(services);
        dispatch(preferencesUpdated(preferences));
        if (storedSession.token) {
          const userData = await persistence.getUserStorage(storedSession.user.id).readAll();
          await dispatch(openSession(storedSession, userData));
        } else {
          dispatch(sessionEnded(storedSession));
        }
      } catch {
        dispatch(sessionLoadFailed());
      }
    });
  };
}

/** Stops timers, listeners and requests. Resolves when running storage operations have ended. */
export function disposeStore() {
  return (dispatch, getState, { runtime }) => {
    unsubscribeFromTriggers(runtime);
    closeSession(runtime);
    // A load that is still running opens a session of its own.
    return runtime.runExclusive(() => closeSession(runtime));
  };
}
