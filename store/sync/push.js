// Sends pending record changes in order. Files have their own queue, in uploads.js.
import { isUpload } from '../../domain/applyChange.js';
import { selectPendingChanges } from '../slices/queueSlice.js';
import { buildRecordRequest } from './buildRecordRequest.js';
import { sendChange } from './sendChange.js';

// Acknowledgements are lost at a restart until a pull follows them, so a long queue is sent in batches.
const BATCH_SIZE = 200;

function findNextChange(session) {
  return selectPendingChanges(session.getState()).find((change) => !isUpload(change));
}

/**
 * Sends one batch and resolves to whether the queue is drained. Throws at the first change that must be
 * retried, so that no later change overtakes it.
 */
export async function pushRecordChanges(session) {
  for (let sentCount = 0; sentCount < BATCH_SIZE; sentCount += 1) {
    const change = findNextChange(session);
    if (!change) return true;
    await sendChange(session, change, buildRecordRequest(session.getState(), change));
  }
  return false;
}
