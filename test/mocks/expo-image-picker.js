// Jest mock of expo-image-picker. Each launch takes the next queued result, and is canceled when there is none.
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

let queuedResults = [];
let pendingResult = null;
let hasRequestedCamera = false;
let isCameraAllowed = true;

// The dimensions are 0, which the library documents for a system that does not report them.
function createAsset({ buffer = Buffer.alloc(0), fileName = 'photo.jpg', ...assetFields }) {
  const file = new File(Paths.cache, `${randomUUID()}${path.extname(fileName)}`);
  file.write(buffer);
  return { uri: file.uri, type: 'image', fileName, width: 0, height: 0, ...assetFields };
}

function createResult(images) {
  return { canceled: false, assets: images.map(createAsset) };
}

function takeResult({ allowsMultipleSelection } = {}) {
  const result = queuedResults.shift();
  if (!result) return { canceled: true, assets: null };
  return allowsMultipleSelection ? result : { ...result, assets: result.assets.slice(0, 1) };
}

async function launchCamera() {
  // iOS rejects a launch without a prior grant, and Android shows the permission prompt itself.
  if (Platform.OS === 'ios' && !(hasRequestedCamera && isCameraAllowed)) {
    throw Object.assign(new Error('Missing camera permission'), { code: 'ERR_MISSING_CAMERA_PERMISSION' });
  }
  if (!isCameraAllowed) {
    throw Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  }
  return takeResult();
}

export const launchCameraAsync = jest.fn();
export const launchImageLibraryAsync = jest.fn();

export async function requestCameraPermissionsAsync() {
  hasRequestedCamera = true;
  const status = isCameraAllowed ? 'granted' : 'denied';
  return { status, granted: isCameraAllowed, canAskAgain: isCameraAllowed, expires: 'never' };
}

export async function getPendingResultAsync() {
  const result = Platform.OS === 'android' ? pendingResult : null;
  pendingResult = null;
  return result;
}

/** Test control: the next launch returns `images`, each `{ buffer?, fileName?, ...assetFields }`. */
export function queueImages(...images) {
  const result = createResult(images);
  queuedResults.push(result);
  return result.assets;
}

/** Test control: `images` were picked while Android had destroyed the app's activity. */
export function setPendingImages(...images) {
  pendingResult = createResult(images);
}

/** Test control: the user's answer to the camera permission prompt. */
export function setCameraAllowed(isAllowed) {
  isCameraAllowed = isAllowed;
}

export function resetMock() {
  queuedResults = [];
  pendingResult = null;
  hasRequestedCamera = false;
  isCameraAllowed = true;
  launchCameraAsync.mockReset().mockImplementation(launchCamera);
  launchImageLibraryAsync.mockReset().mockImplementation(async (options) => takeResult(options));
}
