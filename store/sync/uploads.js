// Uploads queued photos and attachments, one at a time, without delaying record changes.
import { createSelector } from '@reduxjs/toolkit';

import { isRejected, isUpload } from '../../domain/applyChange.js';
import { getLocalUri } from '../files.js';
import { createFileForm, PHOTO_MIME_TYPE } from '../fileTransfer.js';
import { selectChanges, selectPendingChanges } from '../slices/queueSlice.js';
import { rejectChange, sendChange } from './sendChange.js';

const BASE_TIMEOUT_MS = 30_000;
const MIN_BYTES_PER_MS = 16;

/** Returns the uploads among `changes` whose file or box is deleted by one of `laterChanges`. */
export function findCanceledUploads(changes, laterChanges) {
  const deletions = laterChanges.filter(
    (change) =>
      change.op === 'delete' && ['box', 'photo', 'attachment'].includes(change.entity) && !isRejected(change),
  );
  const deletedIds = new Set(deletions.map((change) => change.entityId));
  return changes.filter(
    (change) => isUpload(change) && (deletedIds.has(change.entityId) || deletedIds.has(change.boxId)),
  );
}

const selectCanceledUploadIds = createSelector(
  [selectChanges],
  (changes) => new Set(findCanceledUploads(changes, changes).map((change) => change.id)),
);

// An upload waits for the earlier record changes of its box, such as its creation, or a deletion that keeps
// the box within MAX_ATTACHMENTS_PER_BOX.
function listReadyUploads(state) {
  const canceledIds = selectCanceledUploadIds(state);
  const blockedBoxIds = new Set();
  const readyUploads = [];
  for (const change of selectPendingChanges(state)) {
    if (!isUpload(change)) blockedBoxIds.add(change.boxId);
    else if (!blockedBoxIds.has(change.boxId) && !canceledIds.has(change.id)) readyUploads.push(change);
  }
  return readyUploads;
}

// Fewest failures first, so that an upload that always fails does not block the others.
function findNextUpload(session) {
  const getFailureCount = (change) => session.uploadFailureCounts.get(change.id) ?? 0;
  const uploads = listReadyUploads(session.getState());
  return uploads.sort((first, second) => getFailureCount(first) - getFailureCount(second))[0];
}

async function buildUploadRequest(session, { entity, entityId, boxId, payload }) {
  // Android fails a file part that has no content type.
  const mimeType = entity === 'photo' ? PHOTO_MIME_TYPE : payload.mimeType || 'application/octet-stream';
  const attachmentFields = entity === 'attachment' ? { fileName: payload.fileName, mimeType } : {};
  const fields = { id: entityId, boxId, ...attachmentFields };
  return {
    method: 'POST',
    url: `/${entity}s`,
    data: await createFileForm(session, { fileId: entityId, mimeType, fields }),
    timeout: BASE_TIMEOUT_MS + Math.ceil(payload.sizeBytes / MIN_BYTES_PER_MS),
  };
}

async function uploadFile(session, change) {
  const controller = new AbortController();
  session.activeUpload = { changeId: change.id, controller };
  try {
    if (await getLocalUri(session, { kind: change.entity, id: change.entityId })) {
      const request = await buildUploadRequest(session, change);
      await sendChange(session, change, { ...request, signal: controller.signal });
    } else {
      await rejectChange(session, change, 'file_missing');
    }
  } catch (error) {
    if (controller.signal.aborted) return;
    session.uploadFailureCounts.set(change.id, (session.uploadFailureCounts.get(change.id) ?? 0) + 1);
    throw error;
  } finally {
    session.activeUpload = null;
  }
}

/** Aborts the running upload if its file or box has been deleted since it started. */
export function abortCanceledUpload(session) {
  const { activeUpload } = session;
  if (activeUpload && selectCanceledUploadIds(session.getState()).has(activeUpload.changeId)) {
    activeUpload.controller.abort();
  }
}

/** Throws at the first upload that must be retried. */
export async function uploadPendingFiles(session) {
  for (let change = findNextUpload(session); change; change = findNextUpload(session)) {
    await uploadFile(session, change);
  }
}
