// Focuses an input when it mounts. Android's `autoFocus` runs before a dialog's window can open the keyboard.
import { useEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

const WINDOW_FOCUS_DELAY_MS = 250;

/** Returns the value for the input's `autoFocus` prop. */
export function useAutoFocus(inputRef, isEnabled) {
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return undefined;
    // A keyboard that stayed open would send no event to the dialog's new KeyboardAvoidingView.
    Keyboard.dismiss();
    const timer = setTimeout(() => inputRef.current.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);

  return isEnabled && !isDelayed;
}
