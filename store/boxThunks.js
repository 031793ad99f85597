// Local-first writes to boxes. Each resolves when its changes are stored on the device.
import { ApiError } from '../services/ApiError.js';
import { createSessionThunk } from './createSessionThunk.js';
import { describeBoxSave } from './describeBoxSave.js';
import { selectBoxById } from './inventorySelectors.js';
import { describeBoxChange, enqueueChanges } from './queue.js';
import { assertPermission } from './validation.js';

function getPermittedBox(state, boxId, action) {
  const box = selectBoxById(state, boxId);
  assertPermission(box, action);
  return box;
}

function setBoxStatus(session, boxId, status) {
  return enqueueChanges(session, (state) => {
    const box = getPermittedBox(state, boxId, 'trash');
    return box.status === status ? [] : [describeBoxChange(box, 'box', 'update', boxId, { status })];
  });
}

/**
 * Saves all of `{ boxId, isNew, fields, addedItems, updatedItems, removedItemIds, addedPhotos, removedPhotoIds,
 * addedAttachments, removedAttachmentIds, reminder }` or nothing. Only `boxId` is required. A null `reminder`
 * clears it. Adding an id that exists does nothing, so a repeated save makes no copy.
 */
export const saveBox = createSessionThunk((session, save) =>
  enqueueChanges(session, (state) => describeBoxSave(state, save)),
);

export const trashBox = createSessionThunk((session, boxId) => setBoxStatus(session, boxId, 'trashed'));

export const restoreBox = createSessionThunk((session, boxId) => setBoxStatus(session, boxId, 'active'));

/** Deletes a trashed box permanently. */
export const deleteBox = createSessionThunk((session, boxId) =>
  enqueueChanges(session, (state) => {
    const box = getPermittedBox(state, boxId, 'trash');
    if (box.status !== 'trashed') throw new ApiError('not_trashed', `Box ${boxId} has status ${box.status}`);
    return [describeBoxChange(box, 'box', 'delete', boxId)];
  }),
);

export const setFavorite = createSessionThunk((session, boxId, isFavorite) =>
  enqueueChanges(session, (state) => {
    const box = getPermittedBox(state, boxId, 'favorite');
    if (box.isFavorite === isFavorite) return [];
    return [describeBoxChange(box, 'favorite', isFavorite ? 'create' : 'delete', boxId)];
  }),
);
