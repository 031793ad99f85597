// Awaits I/O while the app keeps running. React reports an update during a plain `await` as outside act().
import { waitFor } from '@testing-library/react-native';

export async function waitForPromise(promise) {
  await waitFor(() => Promise.allSettled([promise]));
  return promise;
}
