// Gives expo-camera a bundled QR decoder, because its default one is downloaded from a CDN.

// eslint-disable-next-line import/named -- the rule does not follow the re-exports of this package's types
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import { convertToViewBounds } from '../utils/labelScan/codeGeometry';

prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
globalThis.BarcodeDetector = BarcodeDetector;

/** Returns `result` with its bounds in view coordinates. expo-camera scales them by the wrong dimensions. */
export function normalizeCameraResult(result) {
  const video = document.querySelector('video');
  if (!video) return result;

  const { origin, size } = result.bounds;
  const scaleX = video.clientHeight / video.videoWidth;
  const scaleY = video.videoHeight / video.clientWidth;
  const isMirrored = getComputedStyle(video).transform !== 'none';
  const left = isMirrored ? video.clientHeight - origin.x - size.width : origin.x;
  const bounds = convertToViewBounds(
    {
      origin: { x: left / scaleX, y: origin.y / scaleY },
      size: { width: size.width / scaleX, height: size.height / scaleY },
    },
    { width: video.videoWidth, height: video.videoHeight },
    { width: video.clientWidth, height: video.clientHeight },
  );
  return { ...result, bounds };
}
