// Jest mock of expo-image-manipulator over sharp and real files. Like both native loaders, it applies the EXIF
// orientation, drops metadata, and decodes a URI at full size. It also takes an image from the expo-image mock.
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

let largestBitmapSide = 0;

// Every test file loads this mock, so the native library is loaded on first use.
function createPipeline(source) {
  const sharp = require('sharp');
  if (typeof source === 'string') return sharp(fileURLToPath(source)).autoOrient();
  return sharp(source.data, { raw: source.info });
}

function renderBitmap(pipeline) {
  return pipeline.raw().toBuffer({ resolveWithObject: true });
}

class SharedObject {
  isReleased = false;

  release() {
    this.isReleased = true;
  }

  assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}

class ImageRef extends SharedObject {
  constructor(bitmap) {
    super();
    this.bitmap = bitmap;
    this.width = bitmap.info.width;
    this.height = bitmap.info.height;
    largestBitmapSide = Math.max(largestBitmapSide, this.width, this.height);
  }

  async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
    this.assertNotReleased();
    const quality = Math.round(compress * 100);
    const buffer = await createPipeline(this.bitmap).toFormat(format, { quality }).toBuffer();
    const file = new File(Paths.cache, `${randomUUID()}.${format}`);
    file.write(buffer);
    return { uri: file.uri, width: this.width, height: this.height };
  }
}

class ImageManipulatorContext extends SharedObject {
  constructor(source) {
    super();
    this.bitmapPromise =
      typeof source === 'string' ? renderBitmap(createPipeline(source)) : Promise.resolve(source.bitmap);
  }

  async renderAsync() {
    this.assertNotReleased();
    return new ImageRef(await this.bitmapPromise);
  }
}

export const ImageManipulator = { manipulate: (source) => new ImageManipulatorContext(source) };

/** Test control: the longest side, in pixels, of all the bitmaps that were rendered. */
export function getLargestBitmapSide() {
  return largestBitmapSide;
}

export function resetMock() {
  largestBitmapSide = 0;
}
