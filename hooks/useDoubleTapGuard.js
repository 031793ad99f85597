// Wraps a press handler so that it ignores the second tap of a double tap. When the first tap removes a row, the
// second one would reach the same button of the row that moves into its position.
import { useCallback, useRef } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;

export function useDoubleTapGuard(onPress) {
  const lastPressTimeRef = useRef(-Infinity);

  return useCallback(
    (...args) => {
      const pressTime = performance.now();
      if (pressTime - lastPressTimeRef.current < DOUBLE_TAP_TIMEOUT_MS) return;
      lastPressTimeRef.current = pressTime;
      onPress(...args);
    },
    [onPress],
  );
}
