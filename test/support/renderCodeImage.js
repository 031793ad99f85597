// Draws QR codes on a plain background, as a photo or a frame for Chromium's fake camera.
import { Buffer } from 'node:buffer';

import QRCode from 'qrcode';
import sharp from 'sharp';

const BACKGROUND_COLOR = '#A67C52';

/** Each code is `{ data, x?, y?, side? }`, with its center `x` and `y` pixels from the image's. Resolves to a JPEG. */
export async function renderCodeImage(codes, { width = 720, height = 1280 } = {}) {
  const layers = await Promise.all(
    codes.map(async ({ data, x = 0, y = 0, side = 205 }) => ({
      input: Buffer.from(await QRCode.toString(data, { type: 'svg', width: side })),
      left: Math.round((width - side) / 2 + x),
      top: Math.round((height - side) / 2 + y),
    })),
  );
  return sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .jpeg()
    .toBuffer();
}
