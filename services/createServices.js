// Builds the services that thunks receive as their extra argument and components get from context.
import { randomUUID } from 'expo-crypto';

import { createApiClient } from './apiClient';
import { createAppState } from './appState';
import { createClock } from './clock';
import { createDeviceStorage } from './deviceStorage';
import { createFileStorage } from './fileStorage';
import { createNetwork } from './network';

/** The entry point injects `billing` ({ getStatus, purchase, restore }) and `notify(userId, message)`. */
export function createServices({ apiUrl, billing, notify }) {
  const apiClient = createApiClient(apiUrl);
  return {
    apiClient,
    appState: createAppState(),
    billing,
    clock: createClock(),
    createId: () => randomUUID(),
    deviceStorage: createDeviceStorage(),
    fileStorage: createFileStorage(apiClient),
    network: createNetwork(),
    notify,
  };
}
