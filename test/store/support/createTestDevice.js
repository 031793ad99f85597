// A device that runs the real store and API client over fake storage, files, network state and clock.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { createApiClient } from '../../../services/apiClient.js';
import {
  createStore,
  disposeStore,
  initializeStore,
  runSyncCycle,
  startSession,
} from '../../../store/index.js';
import { createFakeClock } from './createFakeClock.js';
import { createFakeDeviceStorage } from './createFakeDeviceStorage.js';
import { createFakeFileStorage } from './createFakeFileStorage.js';

/** With `account` ({ token, user }) the device starts signed in and synced. */
export async function createTestDevice(apiUrl, account) {
  const events = new EventEmitter();
  const realApiClient = createApiClient(apiUrl);
  const apiClient = {
    request: (request) => device.interceptRequest(request, () => realApiClient.request(request)),
  };
  const notifications = [];

  const createSubscriber = (eventName) => (listener) => {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  };

  const services = {
    apiClient,
    appState: { subscribeToForeground: createSubscriber('foreground') },
    clock: createFakeClock(),
    createId: randomUUID,
    deviceStorage: createFakeDeviceStorage(),
    fileStorage: createFakeFileStorage(apiClient),
    network: { subscribe: createSubscriber('connection') },
    notify: (userId, message) => notifications.push({ userId, message }),
  };
  let store = createStore(services);

  const device = {
    ...services,
    notifications,
    /** A test replaces this to observe, delay or drop this device's requests. */
    interceptRequest: (request, sendRequest) => sendRequest(),
    dispatch: (action) => store.dispatch(action),
    select: (selector, ...args) => selector(store.getState(), ...args),
    runSync: async () => (await store.dispatch(runSyncCycle())).isSuccessful,
    setConnected: (isConnected) => events.emit('connection', isConnected),
    enterForeground: () => events.emit('foreground'),
    stopApp: () => store.dispatch(disposeStore()),

    async restartApp() {
      await device.stopApp();
      store = createStore(services);
      await store.dispatch(initializeStore());
    },
  };

  await device.dispatch(initializeStore());
  if (account) {
    await device.dispatch(startSession(account));
    await device.clock.runTimers(0);
  }
  return device;
}
