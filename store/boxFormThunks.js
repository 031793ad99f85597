// The persisted draft of each box form.
import { createSelector } from '@reduxjs/toolkit';

import { createBlankBox, createBoxForm } from '../utils/boxForm.js';
import { deleteDraft, saveDraft } from './draftThunks.js';
import { selectActiveBoxes, selectBoxById, selectTermsById } from './inventorySelectors.js';
import { selectDraft, selectDrafts } from './slices/draftsSlice.js';
import { selectUser } from './slices/sessionSlice.js';

const getDraftKey = (boxId) => `boxForm:${boxId}`;

export const selectBoxForm = (state, boxId) => selectDraft(state, getDraftKey(boxId))?.data;

/** The id of the new box that has a draft, if there is one. */
export const selectUnsavedBoxId = (state) =>
  Object.values(selectDrafts(state)).find(({ data }) => data.isNew)?.data.boxId;

// The location of the user's newest box that has one.
const selectLastLocationId = createSelector([selectActiveBoxes, selectTermsById], (boxes, termsById) => {
  const [newestBox] = boxes
    .filter((box) => box.role === 'owner' && termsById[box.locationId])
    .sort((first, second) => second.number - first.number);
  return newestBox?.locationId ?? null;
});

const selectBlankBox = createSelector(
  [(state) => selectUser(state)?.id, selectLastLocationId],
  (ownerId, locationId) => createBlankBox({ ownerId, locationId }),
);

/** The box that a form edits. It is undefined if a saved box is no longer accessible. */
export function selectFormBox(state, { boxId, isNew }) {
  return selectBoxById(state, boxId) ?? (isNew ? selectBlankBox(state) : undefined);
}

/** Stores `getNextForm(form)`. The draft is created by its first update. */
export function updateBoxForm({ boxId, isNew }, getNextForm) {
  return (dispatch, getState) => {
    const form = getNextForm(selectBoxForm(getState(), boxId) ?? createBoxForm({ boxId, isNew }));
    const fileIds = [...form.photos.added, ...form.attachments.added].map(({ id }) => id);
    return dispatch(saveDraft(getDraftKey(boxId), { data: form, fileIds }));
  };
}

export function deleteBoxForm(boxId) {
  return deleteDraft(getDraftKey(boxId));
}
