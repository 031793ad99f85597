// The values, errors and save action of the form that edits `box`.
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { playSuccessHaptic, playWarningHaptic } from '../services/hapticFeedback';
import { saveBox, selectHasProForBox } from '../store';
import { deleteBoxForm, selectBoxForm, updateBoxForm } from '../store/boxFormThunks';
import { applyBoxForm, createBoxForm } from '../utils/boxForm';
import { buildBoxSave, validateBoxForm } from '../utils/boxFormChanges';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/** `errors` is empty until a save fails validation. Each such save makes a new `firstError`, `{ key }`. */
export function useBoxForm({ box, boxId, isNew }) {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const form = useSelector((state) => selectBoxForm(state, boxId)) ?? createBoxForm({ boxId, isNew });
  const hasPro = useSelector((state) => selectHasProForBox(state, boxId));
  const [firstError, setFirstError] = useState(null);

  const updateForm = useCallback(
    (getNextForm) => dispatch(updateBoxForm({ boxId, isNew }, getNextForm)).catch(showError),
    [dispatch, boxId, isNew, showError],
  );

  const [saveForm, isSaving] = useAsyncAction(async () => {
    Keyboard.dismiss();
    const [invalidKey] = Object.keys(validateBoxForm(box, form, { hasPro }));
    if (invalidKey) {
      playWarningHaptic();
      setFirstError({ key: invalidKey });
      return;
    }

    await dispatch(saveBox(buildBoxSave(box, form)));
    await dispatch(deleteBoxForm(boxId));
    playSuccessHaptic();
    router.dismissTo(`/box/${boxId}`);
  });

  const errors = firstError ? validateBoxForm(box, form, { hasPro }) : {};
  return { values: applyBoxForm(box, form), errors, firstError, updateForm, saveForm, isSaving };
}
