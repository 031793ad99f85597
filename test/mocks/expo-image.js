// Jest mock of expo-image's loader over sharp and real files. Like Glide and SDWebImage, it applies the EXIF
// orientation, never enlarges, and keeps a copy of each image in a disk cache. The component is the real one.
import { fileURLToPath } from 'node:url';

const cachedUris = new Set();

export class Image extends jest.requireActual('expo-image').Image {
  static async loadAsync(uri, { maxWidth, maxHeight }) {
    // Every test file loads this mock, so the native library is loaded on first use.
    const bitmap = await require('sharp')(fileURLToPath(uri))
      .autoOrient()
      .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
      .raw()
      .toBuffer({ resolveWithObject: true });
    cachedUris.add(uri);
    return { bitmap, release() {} };
  }

  static async clearDiskCache() {
    cachedUris.clear();
    return true;
  }
}

/** Test control: the URIs of the images in the disk cache. */
export function listCachedUris() {
  return [...cachedUris];
}

export function resetMock() {
  cachedUris.clear();
}
