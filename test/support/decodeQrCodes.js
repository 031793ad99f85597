// Decodes the QR codes in an image with zxing-wasm. Loads under both jest-expo and node:test.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const WASM_PATH = createRequire(path.resolve('package.json')).resolve('zxing-wasm/reader/zxing_reader.wasm');

let decoderPromise = null;

function loadDecoder() {
  // The module constructs a UTF-16 TextDecoder as it starts, and the one that jest-expo installs is UTF-8 only.
  const environmentTextDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = TextDecoder;
  // Without these overrides, zxing-wasm downloads its binary from a CDN.
  const promise = prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(readFileSync(WASM_PATH)).buffer, locateFile: () => WASM_PATH },
    fireImmediately: true,
  });
  globalThis.TextDecoder = environmentTextDecoder;
  return promise;
}

function getBounds({ topLeft, topRight, bottomRight, bottomLeft }) {
  const corners = [topLeft, topRight, bottomRight, bottomLeft];
  const xValues = corners.map(({ x }) => x);
  const yValues = corners.map(({ y }) => y);
  const origin = { x: Math.min(...xValues), y: Math.min(...yValues) };
  return {
    origin,
    size: { width: Math.max(...xValues) - origin.x, height: Math.max(...yValues) - origin.y },
  };
}

/** `imageBuffer` is a PNG or JPEG file. Resolves to `[{ data, bounds: { origin, size } }]`, in pixels. */
export async function decodeQrCodes(imageBuffer) {
  decoderPromise ??= loadDecoder();
  await decoderPromise;
  const results = await readBarcodes(new Uint8Array(imageBuffer), { formats: ['QRCode'] });
  return results.map(({ text, position }) => ({ data: text, bounds: getBounds(position) }));
}
