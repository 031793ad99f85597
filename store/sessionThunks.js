// Start-up, sign-in and sign-out: the thunks that open and close a session.
import { ApiError } from '../services/ApiError.js';
import { createSession } from './createSession.js';
import { createSessionThunk } from './createSessionThunk.js';
import { deleteOrphanedFiles } from './files.js';
import { assertApplied } from './requests.js';
import { connectionUpdated } from './slices/connectionSlice.js';
import { preferencesUpdated } from './slices/preferencesSlice.js';
import {
  selectUser,
  sessionEnded,
  sessionLoadFailed,
  sessionStarted,
  userUpdated,
} from './slices/sessionSlice.js';

const SIGN_OUT_TIMEOUT_MS = 5000;

function closeSession(runtime) {
  runtime.session?.close();
  runtime.session = null;
}

// Signs out after our 401. The user's stored data stays for their next sign-in.
function expireSession() {
  return async (dispatch, getState, { runtime }) => {
    const expiredEmail = selectUser(getState()).email;
    closeSession(runtime);
    dispatch(sessionEnded({ expiredEmail }));
    // If this write fails, the next start loads the rejected token and expires it again.
    await runtime.runExclusive(() => runtime.persistence.writeSession({ expiredEmail })).catch(() => {});
  };
}

function openSession({ token, user }, userData) {
  return async (dispatch, getState, services) => {
    const onUnauthenticated = () => dispatch(expireSession());
    const session = createSession({
      token,
      userId: user.id,
      dispatch,
      getState,
      services,
      onUnauthenticated,
    });
    closeSession(services.runtime);
    services.runtime.session = session;
    dispatch(sessionStarted({ user, ...userData }));
    session.scheduler.requestCycle();
    await deleteOrphanedFiles(session);
  };
}

// The stored session holds `userIdToWipe` until the wipe is complete, so an interrupted one is resumed.
async function wipeUserData({ fileStorage, runtime }, userId) {
  await runtime.persistence.getUserStorage(userId).removeAll();
  await fileStorage.deleteAllFiles(userId);
  await runtime.persistence.writeSession({});
}

async function loadDeviceData(services) {
  const deviceData = await services.runtime.persistence.readDeviceData();
  const { userIdToWipe } = deviceData.storedSession;
  if (userIdToWipe) await wipeUserData(services, userIdToWipe);
  return deviceData;
}

function unsubscribeFromTriggers(runtime) {
  for (const unsubscribe of runtime.unsubscribers.splice(0)) unsubscribe();
}

function subscribeToTriggers(dispatch, { appState, network, runtime }) {
  const requestCycle = () => runtime.session?.scheduler.requestCycle();
  unsubscribeFromTriggers(runtime);
  runtime.unsubscribers.push(
    appState.subscribeToForeground(requestCycle),
    network.subscribe((isConnected) => {
      dispatch(connectionUpdated({ isConnected }));
      if (isConnected) requestCycle();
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

/** Signs in with an authentication response, and loads what the device has stored for that user. */
export function startSession({ token, user }) {
  return async (dispatch, getState, services) => {
    if (!token || !user) throw new ApiError('network_error', 'Authentication response lacks token or user');
    const { persistence, runExclusive } = services.runtime;

    await runExclusive(async () => {
      await loadDeviceData(services);
      const userData = await persistence.getUserStorage(user.id).readAll();
      await persistence.writeSession({ token, user });
      await dispatch(openSession({ token, user }, userData));
    });
  };
}

function authenticateUser(url, { email, password }) {
  return async (dispatch, getState, { apiClient, clock }) => {
    const data = { email, password, timeZone: clock.getTimeZone() };
    await dispatch(startSession(await apiClient.request({ method: 'POST', url, data })));
  };
}

export const signUp = (credentials) => authenticateUser('/auth/signup', credentials);

export const signIn = (credentials) => authenticateUser('/auth/signin', credentials);

/** Stores a fresh User from the server, and syncs, since a confirmed address or Pro changes what it returns. */
export const updateUser = createSessionThunk(async (session, user) => {
  if (user.id !== session.userId) return;
  await session.runExclusive(async () => {
    await session.writeUser(user);
    session.dispatch(userUpdated(user));
  });
  session.scheduler.requestCycle();
});

function endSessionAndWipe(userId) {
  return (dispatch, getState, services) =>
    services.runtime.runExclusive(async () => {
      await services.runtime.persistence.writeSession({ userIdToWipe: userId });
      // A draft write that is waiting for the mutex would otherwise run after the wipe.
      services.runtime.session?.unwrittenDrafts.clear();
      closeSession(services.runtime);
      dispatch(sessionEnded());
      await wipeUserData(services, userId);
    });
}

/** Cancels running requests and deletes the user's data from the device, unsent changes included. */
export function signOut() {
  return async (dispatch, getState, { apiClient, runtime }) => {
    if (!runtime.session) return;
    const { token, userId } = runtime.session;
    await dispatch(endSessionAndWipe(userId));
    // Signing out works offline: the device no longer has the token, whether or not the server revokes it.
    await apiClient
      .request({ method: 'POST', url: '/auth/signout', token, timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(() => {});
  };
}

/** Deletes the account on the server, and then the user's data on the device. */
export function deleteAccount() {
  return async (dispatch, getState, { apiClient, runtime }) => {
    const { token, userId, signal } = runtime.session;
    try {
      // Not bound to the session: the 401 that the deletion causes for a running sync must not cancel the wipe.
      const body = await apiClient.request({ method: 'DELETE', url: '/account', token });
      assertApplied(body);
    } catch (error) {
      if (error.code === 'unauthenticated' && !signal.aborted) await dispatch(expireSession());
      throw error;
    }
    await dispatch(endSessionAndWipe(userId));
  };
}
