// Steps and assertions that the Scan tab's tests share.
import { setTimeout as delay } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { emitFrame } from '../mocks/expo-camera';
import { renderApp } from './renderApp';

const FRAME_INTERVAL_MS = 33;

/** Opens the Scan tab for a new account that has two boxes. */
export async function renderScanTab(backend, accountOptions) {
  const account = await backend.createAccount(accountOptions);
  const clothesBox = await account.createBox({
    name: 'Winter clothes',
    items: [{ name: 'Scarf', quantity: 3 }],
  });
  const toolsBox = await account.createBox({ name: 'Tools' });
  const { store } = await renderApp({ backend, account, initialUrl: '/scan' });
  return { account, clothesBox, toolsBox, store };
}

/** Delivers `codes` in `frameCount` consecutive frames, at 30 frames per second. */
export async function emitFrames(codes, frameCount = 30) {
  for (let frameIndex = 0; frameIndex < frameCount && screen.queryByTestId('camera-view'); frameIndex += 1) {
    await emitFrame(codes);
    await act(() => delay(FRAME_INTERVAL_MS));
  }
}

/** Calls the AppState listeners that have not been removed. React Native's mock records them but emits nothing. */
export async function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}
