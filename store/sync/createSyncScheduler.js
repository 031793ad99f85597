// Decides when a session syncs: one record pass and one upload pass at a time, a polling timer, and back-off.
import { coalesceCalls } from '../concurrency.js';
import { selectAcknowledgedIds } from '../slices/queueSlice.js';
import { notifyOfRejectedChanges } from './notifications.js';
import { syncRecords } from './syncRecords.js';
import { abortCanceledUpload, uploadPendingFiles } from './uploads.js';

const POLL_INTERVAL_MS = 30_000;
// Lets the screen draw a write before the cycle that pushes it starts.
export const WRITE_DELAY_MS = 200;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function getDelayMs(failureCount) {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export function createSyncScheduler(session) {
  const { clock } = session.services;
  const timers = { requested: undefined, periodic: undefined };
  const failureCounts = { records: 0, uploads: 0 };

  function scheduleCycle(timerName, delayMs) {
    clock.clearTimeout(timers[timerName]);
    if (!session.signal.aborted) timers[timerName] = clock.setTimeout(() => runCycle(), delayMs);
  }

  function scheduleNextCycle(minFailureCount) {
    const failureCount = Math.max(minFailureCount, failureCounts.records, failureCounts.uploads);
    scheduleCycle('periodic', getDelayMs(failureCount));
  }

  // Returns a function that runs `task` and resolves to whether it succeeded.
  function createPass(passName, task) {
    return coalesceCalls(async () => {
      try {
        await task(session).finally(() => notifyOfRejectedChanges(session));
        failureCounts[passName] = 0;
      } catch {
        failureCounts[passName] += 1;
      }
      scheduleNextCycle(0);
      return failureCounts[passName] === 0;
    });
  }

  const runRecordPass = createPass('records', syncRecords);
  const runUploadPass = createPass('uploads', uploadPendingFiles);

  async function syncFiles() {
    const isUploaded = await runUploadPass();
    if (session.signal.aborted) return false;
    const isPulled = selectAcknowledgedIds(session.getState()).length === 0 || (await runRecordPass());
    return isUploaded && isPulled;
  }

  /** Resolves to whether the cycle succeeded; never rejects. */
  async function runCycle({ shouldAwaitUploads = true } = {}) {
    abortCanceledUpload(session);
    if (!(await runRecordPass())) return false;
    const uploadResult = syncFiles();
    return shouldAwaitUploads ? uploadResult : true;
  }

  session.signal.addEventListener('abort', () => {
    for (const timer of Object.values(timers)) clock.clearTimeout(timer);
  });

  return {
    runCycle,
    requestCycle: () => scheduleCycle('requested', 0),
    requestCycleAfterWrite: () => scheduleCycle('requested', WRITE_DELAY_MS),
    requestRetry: () => scheduleNextCycle(1),
  };
}
