// Opens, expires and ends the signed-in user's session on the device.
import { ApiError } from '../services/ApiError.js';
import { createSession } from './createSession.js';
import { createSessionThunk } from './createSessionThunk.js';
import { deleteOrphanedFiles } from './fileCleanup.js';
import { selectUser, sessionEnded, sessionStarted, userUpdated } from './slices/sessionSlice.js';

export function closeSession(runtime) {
  runtime.session?.close();
  runtime.session = null;
}

/** Signs out after our 401. The user's stored data stays for their next sign-in. */
export function expireSession() {
  return async (dispatch, getState, { runtime }) => {
    const expiredEmail = selectUser(getState()).email;
    closeSession(runtime);
    dispatch(sessionEnded({ expiredEmail }));
    // If this write fails, the next start loads the rejected token and expires it again.
    await runtime.runExclusive(() => runtime.persistence.writeSession({ expiredEmail })).catch(() => {});
  };
}

export function openSession({ token, user }, userData) {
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

export async function loadDeviceData(services) {
  const deviceData = await services.runtime.persistence.readDeviceData();
  const { userIdToWipe } = deviceData.storedSession;
  if (userIdToWipe) await wipeUserData(services, userIdToWipe);
  return deviceData;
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

/** Stores `user` and syncs, because email verification and Pro change what a pull returns. */
export const updateUser = createSessionThunk(async (session, user) => {
  if (user.id !== session.userId) return;
  await session.runExclusive(async () => {
    await session.writeUser(user);
    session.dispatch(userUpdated(user));
  });
  session.scheduler.requestCycle();
});

export function endSessionAndWipe(userId) {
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
