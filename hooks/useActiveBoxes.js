// The active boxes for a screen that stays mounted behind others.
import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { selectActiveBoxes } from '../store';

const UNFOCUSED_DELAY_MS = 400;

function subscribeThrottled(store, listener, delayMs) {
  let timer = null;
  const unsubscribe = store.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = null;
      listener();
    }, delayMs);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** An unfocused screen receives a change late, so that it does not delay the screen that made the change. */
export function useActiveBoxes() {
  const store = useStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener) =>
      isFocused ? store.subscribe(listener) : subscribeThrottled(store, listener, UNFOCUSED_DELAY_MS),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selectActiveBoxes(store.getState()));
}
