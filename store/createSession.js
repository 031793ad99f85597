// The context of all work for one signed-in user. Closing it cancels that work and disconnects it from the
// store, so a late response can neither read nor change the next user's state.
import { ApiError } from '../services/ApiError.js';
import { createSyncScheduler } from './sync/createSyncScheduler.js';

/** `onUnauthenticated` is called when the server rejects `token`. */
export function createSession({ token, userId, dispatch, getState, services, onUnauthenticated }) {
  const { persistence, runExclusive } = services.runtime;
  const controller = new AbortController();

  function assertOpen() {
    if (controller.signal.aborted) throw new ApiError('canceled', `Session of user ${userId} is closed`);
  }

  const session = {
    token,
    userId,
    services,
    onUnauthenticated,
    signal: controller.signal,
    storage: persistence.getUserStorage(userId),

    // Work in progress.
    downloadsByName: new Map(),
    unwrittenDrafts: new Map(),
    unreportedRejectionIds: new Set(),
    uploadFailureCounts: new Map(),
    activeUpload: null,
    offlineDownloadController: null,
    lastPullCursor: null,
    reportedTimeZone: null,

    getState() {
      assertOpen();
      return getState();
    },
    dispatch(action) {
      if (!controller.signal.aborted) dispatch(action);
    },
    runExclusive: (task) =>
      runExclusive(() => {
        assertOpen();
        return task();
      }),
    writeUser: (user) => persistence.writeSession({ token, user }),
    close: () => controller.abort(),
  };
  session.scheduler = createSyncScheduler(session);
  return session;
}
