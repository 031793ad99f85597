// Routes picked photos to the form or review that requested them. A request is
// `{ boxId, isNew, destination: 'form' | 'box', purpose: 'scan' | 'attach' }`. It is stored while the picker is
// open, because Android may destroy the app meanwhile and deliver the photos after the next start.
import { addRecords } from '../utils/boxForm.js';
import { updateBoxForm } from './boxFormThunks.js';
import { deleteDraft, saveDraft } from './draftThunks.js';
import { importFile } from './fileThunks.js';
import { addReviewPhoto } from './reviewThunks.js';
import { selectDraft } from './slices/draftsSlice.js';

const DRAFT_KEY = 'photoRequest';

/** Resolves to the result of `pickImages()`, and stores `request` until then. */
export function runPhotoRequest(request, pickImages) {
  return async (dispatch) => {
    try {
      await dispatch(saveDraft(DRAFT_KEY, { data: { request } }));
      return await pickImages();
    } finally {
      // A failed deletion must not lose the images. The next start deletes the request again.
      await dispatch(deleteDraft(DRAFT_KEY)).catch(() => {});
    }
  };
}

/** Deletes and resolves to the request that was open when the app was last stopped, if there was one. */
export function takeInterruptedPhotoRequest() {
  return async (dispatch, getState) => {
    const request = selectDraft(getState(), DRAFT_KEY)?.data.request;
    if (request) await dispatch(deleteDraft(DRAFT_KEY));
    return request;
  };
}

/** Stores `images`, each `{ id, uri, width, height }`, for `request`. A repeated call makes no copy. */
export function importPickedImages(request, images) {
  return async (dispatch) => {
    for (const { id, uri, width, height } of images) {
      const { sizeBytes } = await dispatch(importFile({ id, sourceUri: uri }));
      const photo = { id, width, height, sizeBytes };
      const isScan = request.purpose === 'scan';

      // A scan also creates the form's draft, which its review adds to.
      if (request.destination === 'form') {
        await dispatch(
          updateBoxForm(request, (form) => (isScan ? form : addRecords(form, 'photos', [photo]))),
        );
      }
      if (isScan) await dispatch(addReviewPhoto(request.boxId, photo));
    }
  };
}
