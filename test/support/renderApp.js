// Renders the whole app, with its real store and services, against a test backend.
import { act, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect } from 'react';

import AppProviders from '../../components/AppProviders';
import { createFakeBilling } from '../../dev/createFakeBilling';
import { createServices } from '../../services/createServices';
import { createStore, disposeStore, initializeStore, runSyncCycle, startSession } from '../../store';

let runningApp = null;
let currentPathname = null;

function PathnameObserver() {
  const pathname = usePathname();
  useEffect(() => {
    currentPathname = pathname;
  }, [pathname]);
  return null;
}

export function getPathname() {
  return currentPathname;
}

export function waitForPathname(pathname) {
  return waitFor(() => expect(getPathname()).toBe(pathname));
}

/** Unmounts the running app and stops its store. Device storage and files are kept. */
export async function stopApp() {
  if (!runningApp) return;
  const { view, store } = runningApp;
  runningApp = null;
  view.unmount();
  await store.dispatch(disposeStore());
}

/**
 * Starts the app at `initialUrl` and resolves to `{ store, services }`. With `account`, it signs in and syncs
 * first. A second call without `account` is a restart: it loads what the first app stored.
 */
export async function renderApp({
  backend,
  account,
  initialUrl = '/',
  billing = createFakeBilling(),
  notify = jest.fn(),
}) {
  await stopApp();
  const services = createServices({ apiUrl: backend.url, billing, notify });
  const store = createStore(services);
  await store.dispatch(initializeStore());
  if (account) {
    await store.dispatch(startSession({ token: account.token, user: account.user }));
    await store.dispatch(runSyncCycle());
  }

  const view = render(
    <AppProviders services={services} store={store}>
      <ExpoRoot context={getMockContext('./app')} location={initialUrl} />
      <PathnameObserver />
    </AppProviders>,
  );
  runningApp = { view, store };
  // Flushes the promise that loads the fonts.
  await act(async () => {});
  return { store, services };
}
