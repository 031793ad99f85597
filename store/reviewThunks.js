// The persisted suggestion review of each box, and the requests that fill it.
import { addRecords, updateItem } from '../utils/boxForm.js';
import { addPhoto, createReview, mergeScanResult, updatePhoto } from '../utils/review/reviewState.js';
import { sanitizeSuggestions } from '../utils/review/sanitizeSuggestions.js';
import { deleteBoxForm, updateBoxForm } from './boxFormThunks.js';
import { saveBox } from './boxThunks.js';
import { deleteDraft, saveDraft } from './draftThunks.js';
import { detectItems } from './fileThunks.js';
import { selectDraft } from './slices/draftsSlice.js';

const getDraftKey = (boxId) => `review:${boxId}`;

export const selectReview = (state, boxId) => selectDraft(state, getDraftKey(boxId))?.data;

function saveReview(review) {
  return saveDraft(getDraftKey(review.boxId), { data: review, fileIds: review.photos.map(({ id }) => id) });
}

/** Queues `photo` for scanning, in the box's unfinished review or in a new one. */
export function addReviewPhoto(boxId, photo) {
  return (dispatch, getState) =>
    dispatch(saveReview(addPhoto(selectReview(getState(), boxId) ?? createReview(boxId), photo)));
}

/** Stores `getNextReview(review)`. Does nothing once the review is confirmed or discarded. */
export function updateReview(boxId, getNextReview) {
  return async (dispatch, getState) => {
    const review = selectReview(getState(), boxId);
    if (review) await dispatch(saveReview(getNextReview(review)));
  };
}

export function deleteReview(boxId) {
  return deleteDraft(getDraftKey(boxId));
}

export function deleteFormAndReview(boxId) {
  return (dispatch) => Promise.all([dispatch(deleteReview(boxId)), dispatch(deleteBoxForm(boxId))]);
}

/** Takes the argument of `detectItems`. Resolves to valid suggestions, each with a new `id`. */
export function fetchSuggestions(request) {
  return async (dispatch, getState, { createId }) => {
    const rows = await dispatch(detectItems(request));
    return sanitizeSuggestions(rows).map((suggestion) => ({ ...suggestion, id: createId() }));
  };
}

/** Scans a pending photo and stores its suggestions or its error code. An aborted scan leaves it pending. */
export function scanReviewPhoto({ boxId, photoId, signal }) {
  return async (dispatch) => {
    let getNextReview;
    try {
      const suggestions = await dispatch(fetchSuggestions({ photoId, signal }));
      getNextReview = (review) => mergeScanResult(review, photoId, suggestions);
    } catch (error) {
      getNextReview = (review) => updatePhoto(review, photoId, { status: 'failed', errorCode: error.code });
    }
    if (!signal.aborted) await dispatch(updateReview(boxId, getNextReview));
  };
}

/** Applies a review's `changes` to its `destination`: the open box 'form', or the saved 'box'. */
export function applyReviewChanges({ boxId, destination, changes }) {
  if (destination === 'box') return saveBox({ boxId, ...changes });

  return updateBoxForm({ boxId }, (form) => {
    const formWithUpdates = changes.updatedItems.reduce(updateItem, form);
    return addRecords(
      addRecords(formWithUpdates, 'items', changes.addedItems),
      'photos',
      changes.addedPhotos,
    );
  });
}
