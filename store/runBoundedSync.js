// A sync for actions that the user waits on.
import { runSyncCycle } from './syncThunks.js';

const SYNC_TIMEOUT_MS = 5000;

/** Resolves when `runSyncCycle(options)` ends or after SYNC_TIMEOUT_MS, in which case the cycle continues. */
export function runBoundedSync(options) {
  return async (dispatch, getState, { clock }) => {
    let timer;
    const timeout = new Promise((resolve) => {
      timer = clock.setTimeout(resolve, SYNC_TIMEOUT_MS);
    });
    await Promise.race([dispatch(runSyncCycle(options)), timeout]);
    clock.clearTimeout(timer);
  };
}
