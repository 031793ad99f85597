// White images for the photo picker and for uploads.
import sharp from 'sharp';

import { waitForPromise } from './waitForPromise';

export function createBlankImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function createBlankJpeg(width, height) {
  return waitForPromise(createBlankImage(width, height).jpeg().toBuffer());
}
