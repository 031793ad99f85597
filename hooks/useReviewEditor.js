// The rows of a review with the highlight that links them to the shown photo, and the actions that edit them.
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../contexts/ServicesContext';
import { updateReview } from '../store/reviewThunks';
import { describeRows } from '../utils/review/describeRows';
import { addRow, updatePhoto, updateRow } from '../utils/review/reviewState';
import { useToast } from './useToast';

/** `highlight` is null or `{ rowId, shouldRevealPhoto }`, a new object each time a row is highlighted. */
export function useReviewEditor(review, boxItems) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const { showError } = useToast();
  const [highlight, setHighlight] = useState(null);
  const [shownPhotoId, setShownPhotoId] = useState(null);
  const shownPhoto = review.photos.find(({ id }) => id === shownPhotoId) ?? review.photos.at(-1);

  function changeReview(getNextReview) {
    dispatch(updateReview(review.boxId, getNextReview)).catch(showError);
  }

  /** Also shows a photo on which the row has an outline. */
  function highlightRow({ id, regions = [] }, { shouldRevealPhoto = false } = {}) {
    setHighlight({ rowId: id, shouldRevealPhoto });
    const photoIds = regions.map(({ photoId }) => photoId);
    if (photoIds.length > 0 && !photoIds.includes(shownPhoto.id)) setShownPhotoId(photoIds[0]);
  }

  /** A null `photoId` shows the newest photo. */
  function showPhoto(photoId) {
    setHighlight(null);
    setShownPhotoId(photoId);
  }

  function addManualRow(regions = []) {
    const row = { id: createId(), regions };
    highlightRow(row);
    changeReview((current) => addRow(current, row));
  }

  return {
    boxId: review.boxId,
    photos: review.photos,
    rows: describeRows(review, boxItems),
    shownPhoto,
    highlight,
    highlightRow,
    clearHighlight: () => setHighlight(null),
    showPhoto,
    addManualRow,
    changeReview,
    changeRow: (rowId, fields) => changeReview((current) => updateRow(current, rowId, fields)),
    changePhoto: (photoId, fields) => changeReview((current) => updatePhoto(current, photoId, fields)),
  };
}
