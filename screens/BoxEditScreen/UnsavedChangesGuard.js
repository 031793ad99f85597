// Asks before the form is left with unsaved changes: by the header, Android's back button or iOS's swipe.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { deleteBoxForm, selectBoxForm } from '../../store/boxFormThunks';
import { deleteFormAndReview, selectReview } from '../../store/reviewThunks';
import { hasUnsavedChanges } from '../../utils/boxFormChanges';

export default function UnsavedChangesGuard({ box, boxId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showError } = useToast();
  const form = useSelector((state) => selectBoxForm(state, boxId));
  const hasReview = useSelector((state) => selectReview(state, boxId) !== undefined);
  const [blockedAction, setBlockedAction] = useState(null);
  const { title, message, keepEditing } = strings.boxEdit.unsavedChanges;

  // The review of a saved box can be resumed from Box detail, but that of a new box ends with its form.
  const wouldLoseReview = hasReview && form?.isNew;

  function discardAndNavigate(action) {
    dispatch(wouldLoseReview ? deleteFormAndReview(boxId) : deleteBoxForm(boxId)).catch(showError);
    navigation.dispatch(action);
  }

  usePreventRemove(form !== undefined, ({ data }) => {
    Keyboard.dismiss();
    if (wouldLoseReview || hasUnsavedChanges(box, form)) setBlockedAction(data.action);
    else discardAndNavigate(data.action);
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={strings.common.discard}
      cancelLabel={keepEditing}
      onConfirm={() => discardAndNavigate(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
