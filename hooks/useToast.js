// Returns functions that show a toast, which outlives the calling screen.
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { setToast } from '../store/slices/toastSlice';
import { getErrorMessage } from '../utils/getErrorMessage';

/** `showToast` takes `{ title, message?, tone?, icon?, action?: { label, onPress } }`. */
export function useToast() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      showToast: (toast) => dispatch(setToast(toast)),
      showError: (error) => dispatch(setToast({ title: getErrorMessage(error), tone: 'danger' })),
    }),
    [dispatch],
  );
}
