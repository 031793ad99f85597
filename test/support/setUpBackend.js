// The test backend of one jest-expo test file.
import { stopApp } from './renderApp';
import { startBackend } from './startBackend';
import { waitForPromise } from './waitForPromise';

// The rendered app syncs and runs its timers while a test awaits one of these methods.
function wrapAsyncMethods(object) {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [
      name,
      typeof value === 'function' ? (...args) => waitForPromise(value(...args)) : value,
    ]),
  );
}

/** Starts one backend for the calling test file, and stops the app and clears the faults after each test. */
export function setUpBackend() {
  const backend = {};

  beforeAll(async () => {
    // `signAppleToken` stays unwrapped, because the app calls it through a mock.
    const { createAccount, signAppleToken, ...controls } = await startBackend();
    const createWrappedAccount = async (options) => wrapAsyncMethods(await createAccount(options));
    Object.assign(backend, wrapAsyncMethods({ ...controls, createAccount: createWrappedAccount }), {
      signAppleToken,
    });
  });
  afterEach(async () => {
    await stopApp();
    await backend.setFaults([]);
  });
  afterAll(() => backend.close());

  return backend;
}
