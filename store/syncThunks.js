// Sync actions that screens start.
import { isBoxCreation, isRejected, isUpload } from '../domain/applyChange.js';
import { createSessionThunk } from './createSessionThunk.js';
import { releaseFiles } from './fileCleanup.js';
import { removeChanges, updateChanges } from './queue.js';
import { renumberedBoxDismissed } from './slices/serverCopySlice.js';
import { pullServerChanges } from './sync/pull.js';
import { findAffectedChanges } from './sync/sendChange.js';

/**
 * Pushes, pulls and uploads, and resolves to `{ isSuccessful }`; never rejects. With `shouldAwaitUploads` false
 * it resolves once the records are synced, and the uploads continue.
 */
export function runSyncCycle({ shouldAwaitUploads = true } = {}) {
  return async (dispatch, getState, { runtime }) => ({
    isSuccessful: (await runtime.session?.scheduler.runCycle({ shouldAwaitUploads })) ?? false,
  });
}

/** One pull that does not wait for a running cycle. Rejects on failure. */
export const pullChanges = createSessionThunk(pullServerChanges);

function findRejectedChange(changes, changeId) {
  return changes.find((change) => change.id === changeId && isRejected(change));
}

// A change to a box whose creation was rejected can succeed only together with that creation.
function findChangesToRetry(changes, changeId) {
  const change = findRejectedChange(changes, changeId);
  if (!change) return [];
  const creation = changes.find(
    (other) => other.boxId === change.boxId && isBoxCreation(other) && isRejected(other),
  );
  return findAffectedChanges(changes, creation ?? change);
}

export const retryRejectedChange = createSessionThunk(async (session, changeId) => {
  await updateChanges(session, (changes) => findChangesToRetry(changes, changeId), {
    attempts: 0,
    errorCode: null,
  });
  session.scheduler.requestCycle();
});

/** Discarding a box's creation also discards that box's other changes. */
export const discardRejectedChange = createSessionThunk(async (session, changeId) => {
  const discardedChanges = await removeChanges(session, (changes) => {
    const change = findRejectedChange(changes, changeId);
    return change ? findAffectedChanges(changes, change) : [];
  });
  const fileIds = discardedChanges.filter(isUpload).map((change) => change.entityId);
  await releaseFiles(session, fileIds);
});

export const dismissRenumberedBox = createSessionThunk((session, boxId) =>
  session.runExclusive(async () => {
    await session.storage.removeRenumberedBox(boxId);
    session.dispatch(renumberedBoxDismissed(boxId));
  }),
);
