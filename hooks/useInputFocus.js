// Tracks whether one of the inputs that receive `focusHandlers` has the focus.
import { useState } from 'react';

export function useInputFocus(onFocus, onBlur) {
  const [isFocused, setIsFocused] = useState(false);

  const focusHandlers = {
    onFocus() {
      setIsFocused(true);
      onFocus?.();
    },
    onBlur() {
      setIsFocused(false);
      onBlur?.();
    },
  };
  return { isFocused, focusHandlers };
}
