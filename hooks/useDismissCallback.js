// Defers a callback until a dialog has closed. iOS cannot present a picker or another modal during a dismissal.
import { useRef } from 'react';
import { Platform } from 'react-native';

/** Pass `handleDismiss` as the dialog's `onDismiss`, and keep the dialog mounted while it closes. */
export function useDismissCallback() {
  const callbackRef = useRef(null);

  function runAfterDismiss(callback) {
    if (Platform.OS === 'ios') callbackRef.current = callback;
    else callback();
  }

  function handleDismiss() {
    const callback = callbackRef.current;
    callbackRef.current = null;
    callback?.();
  }

  return { runAfterDismiss, handleDismiss };
}
