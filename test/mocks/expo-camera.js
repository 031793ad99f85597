// Jest mock of expo-camera, with the event shapes and the delivery rules of its iOS and Android sources.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { act, waitFor } from '@testing-library/react-native';
import { createPermissionHook } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Component } from 'react';
import { Dimensions, Platform, View } from 'react-native';

import { decodeQrCodes } from '../support/decodeQrCodes';

const IDENTICAL_EVENT_THROTTLE_MS = 500;
const ML_KIT_QR_FORMAT = 256;
const PICTURE_SIZE = { width: 1440, height: 1920 };
const PERMISSIONS_BY_STATUS = {
  granted: { status: 'granted', granted: true, canAskAgain: true, expires: 'never' },
  denied: { status: 'denied', granted: false, canAskAgain: false, expires: 'never' },
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true, expires: 'never' },
};

/** What both platforms report for a code with no corner points. */
export const EMPTY_BOUNDS = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };

const codesByPictureUri = new Map();
let mountedCamera = null;
let visibleCodes = [];
let permissionStatus = 'granted';
let promptResult = 'granted';

function getCornerPoints({ origin: { x, y }, size: { width, height } }) {
  if (width === 0) return [];
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

function createResult({ data, bounds }, androidFields) {
  const result = { type: 'qr', data, bounds, cornerPoints: getCornerPoints(bounds) };
  return Platform.OS === 'android' ? { ...result, raw: data, extra: {}, ...androidFields } : result;
}

// The preview shows the center of the picture, scaled to the height of the view.
function convertToPictureBounds({ origin, size }) {
  const view = Dimensions.get('window');
  const scale = PICTURE_SIZE.height / view.height;
  if (size.width === 0) return EMPTY_BOUNDS;
  return {
    origin: { x: (origin.x - view.width / 2) * scale + PICTURE_SIZE.width / 2, y: origin.y * scale },
    size: { width: size.width * scale, height: size.height * scale },
  };
}

export class CameraView extends Component {
  lastEvent = { json: null, timestamp: 0 };

  componentDidMount() {
    mountedCamera = this;
    this.props.onCameraReady?.();
  }

  componentWillUnmount() {
    mountedCamera = null;
  }

  deliverCode(code) {
    const event = createResult(code, { target: 1 });
    const json = JSON.stringify(event);
    const elapsedMs = Date.now() - this.lastEvent.timestamp;
    if (json === this.lastEvent.json && elapsedMs < IDENTICAL_EVENT_THROTTLE_MS) return;
    this.lastEvent = { json, timestamp: Date.now() };
    this.props.onBarcodeScanned?.(event);
  }

  async takePictureAsync() {
    const file = new File(Paths.cache, `picture-${codesByPictureUri.size}.jpg`);
    file.create();
    codesByPictureUri.set(
      file.uri,
      visibleCodes.map(({ data, bounds }) => ({ data, bounds: convertToPictureBounds(bounds) })),
    );
    return { uri: file.uri, format: 'jpg', ...PICTURE_SIZE };
  }

  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}

export const useCameraPermissions = createPermissionHook({
  getMethod: async () => PERMISSIONS_BY_STATUS[permissionStatus],
  requestMethod: async () => {
    if (permissionStatus === 'undetermined') permissionStatus = promptResult;
    return PERMISSIONS_BY_STATUS[permissionStatus];
  },
});

/** Resolves to every code in the image, in pixels. Android leaves `type` as ML Kit's number. */
export async function scanFromURLAsync(uri) {
  const codes = codesByPictureUri.get(uri) ?? (await decodeQrCodes(await readFile(fileURLToPath(uri))));
  return codes.map((code) => createResult(code, { type: ML_KIT_QR_FORMAT }));
}

/** Test control: the bounds of a square code whose center is `x` and `y` dp from the center of the view. */
export function createBounds({ x = 0, y = 0, side = 100 } = {}) {
  const { width, height } = Dimensions.get('window');
  return {
    origin: { x: (width - side) / 2 + x, y: (height - side) / 2 + y },
    size: { width: side, height: side },
  };
}

/**
 * Test control: waits for a mounted camera and delivers one frame that holds `codes` (`{ data, bounds? }`).
 * iOS sends an event for each code. Android sends one for the first code only.
 */
export async function emitFrame(codes) {
  if (!mountedCamera) await waitFor(() => expect(mountedCamera).not.toBeNull());
  visibleCodes = codes.map(({ data, bounds = createBounds() }) => ({ data, bounds }));
  const reportedCodes = Platform.OS === 'android' ? visibleCodes.slice(0, 1) : visibleCodes;
  await act(async () => reportedCodes.forEach((code) => mountedCamera.deliverCode(code)));
}

/** Test control: delivers a frame with one code, at the center of the view unless `bounds` is given. */
export function emitCode(data, bounds) {
  return emitFrame([{ data, bounds }]);
}

/** Test control: `status` is granted, denied or undetermined. `nextPromptResult` is the answer to a prompt. */
export function setCameraPermission(status, nextPromptResult = 'granted') {
  permissionStatus = status;
  promptResult = nextPromptResult;
}

/** Test control: the number of `takePictureAsync` calls. */
export function getPictureCount() {
  return codesByPictureUri.size;
}

export function resetMock() {
  codesByPictureUri.clear();
  visibleCodes = [];
  setCameraPermission('granted');
}
