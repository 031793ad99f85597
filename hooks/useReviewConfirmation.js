// Validates a review's selected rows and applies all of them, or none, to its destination.
import { router } from 'expo-router';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { strings } from '../locales';
import { playSuccessHaptic, playWarningHaptic } from '../services/hapticFeedback';
import { navigateBack } from '../services/navigation';
import { applyReviewChanges, deleteReview, selectReview } from '../store/reviewThunks';
import { buildReviewChanges, listConfirmedRows } from '../utils/review/buildReviewChanges';
import { validateItems } from '../utils/validateItems';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

function getSavedMessage({ addedItems }) {
  const { formatAdded, updated } = strings.suggestions.confirmed;
  return addedItems.length > 0 ? formatAdded(addedItems.length) : updated;
}

/** `editor` comes from useReviewEditor. `errorsByRowId` is empty until a confirmation fails validation. */
export function useReviewConfirmation(editor, destination) {
  const { boxId, rows, photos } = editor;
  const store = useStore();
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const changes = buildReviewChanges(rows, photos);
  const errorsByRowId = validateItems(listConfirmedRows(rows));

  const [confirmReview, isConfirming] = useAsyncAction(async () => {
    const isAlreadyConfirmed = !selectReview(store.getState(), boxId);
    if (isAlreadyConfirmed) return;

    const invalidRow = rows.find(({ id }) => errorsByRowId[id]);
    if (invalidRow) {
      playWarningHaptic();
      setHasFailedValidation(true);
      editor.highlightRow(invalidRow);
      return;
    }

    await dispatch(applyReviewChanges({ boxId, destination, changes }));
    playSuccessHaptic();
    if (destination === 'form') {
      navigateBack();
    } else {
      const hasChanges = Object.values(changes).some((records) => records.length > 0);
      if (hasChanges) showToast({ title: getSavedMessage(changes) });
      router.dismissTo(`/box/${boxId}`);
    }
    await dispatch(deleteReview(boxId));
  });

  return { changes, errorsByRowId: hasFailedValidation ? errorsByRowId : {}, confirmReview, isConfirming };
}
