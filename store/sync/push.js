// Sends pending record changes in order. Files have their own queue, in uploads.js.
import { isUpload } from '../../domain/applyChange.js';
import { selectPendingChanges } from '../slices/queueSlice.js';
import { buildRecordRequest } from './buildRecordRequest.js';
import { sendChange } from './sendChange.js';

function findNextChange(session) {
  return selectPendingChanges(session.getState()).find((change) => !isUpload(change));
}

/** Throws at the first change that must be retried, so that no later change overtakes it. */
export async function pushRecordChanges(session) {
  for (let change = findNextChange(session); change; change = findNextChange(session)) {
    await sendChange(session, change, buildRecordRequest(session.getState(), change));
  }
}
