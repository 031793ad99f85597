// Reports when the app returns to the foreground.
import { AppState } from 'react-native';

export function createAppState() {
  return {
    /** Returns the function that unsubscribes. */
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
