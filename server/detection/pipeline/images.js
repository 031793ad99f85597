// Decodes an upload to upright RGB pixels and cuts model inputs from them.
import sharp from 'sharp';

import { MAX_PHOTO_SIDE_PIXELS } from '../../../domain/limits.js';
import { DetectionError } from '../DetectionError.js';

// Every input is used once, so libvips' operation cache would only hold memory.
sharp.cache(false);

/** Returns `{ data, width, height }` with 8-bit sRGB `data`, upright, and transparency shown as white. */
export async function decodeImage(imageBuffer) {
  try {
    const { data, info } = await sharp(imageBuffer, { autoOrient: true, failOn: 'error' })
      .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (error) {
    throw new DetectionError('invalid_image', `imageBuffer cannot be decoded: ${error.message}`, {
      cause: error,
    });
  }
}

function toPixelRange(start, length, pixelCount) {
  const offset = Math.min(Math.round(start * pixelCount), pixelCount - 1);
  return [offset, Math.max(1, Math.min(Math.round(length * pixelCount), pixelCount - offset))];
}

/** Returns the RGB bytes of `box` as a square of `sidePixels`. `fit` is sharp's 'fill' or 'contain'. */
export function cropImage({ data, width, height }, box, { sidePixels, fit }) {
  const [left, cropWidth] = toPixelRange(box.x, box.width, width);
  const [top, cropHeight] = toPixelRange(box.y, box.height, height);
  return sharp(data, { raw: { width, height, channels: 3 } })
    .extract({ left, top, width: cropWidth, height: cropHeight })
    .resize(sidePixels, sidePixels, { fit, background: 'white' })
    .raw()
    .toBuffer();
}
