// Wraps an async event handler: tracks its busy state, ignores calls while it runs and reports its error.
import { useRef, useState } from 'react';

import { useToast } from './useToast';

/** Returns `[runAction, isRunning]`. Without `onError`, a rejection is shown in a toast. */
export function useAsyncAction(action, onError) {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      (onError ?? showError)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
