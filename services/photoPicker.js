// Gets photos from the camera or the library as upright image files of at most MAX_PHOTO_SIDE_PIXELS.
// Each function resolves to `{ images, errors }`: `{ id, uri, width, height }` for each converted photo, and an
// error for each other one. Both are empty if the user cancels.
import { randomUUID } from 'expo-crypto';
import { SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_SIDE_PIXELS } from '../domain/limits';
import { ApiError } from './ApiError';
import { decodeImage } from './imageDecoder';
import { launchPhotoLibrary } from './photoLibrary';
import { StorageError } from './StorageError';

const JPEG_QUALITY = 0.85;
// Android and browsers encode transparent pixels as black in a JPEG, and the native manipulator cannot fill a
// background. These types are therefore saved as PNG, which the server flattens onto white.
const ALPHA_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];

export class CameraDeniedError extends Error {}

async function decodeAsset({ uri, type }) {
  try {
    return await decodeImage(uri, MAX_PHOTO_SIDE_PIXELS);
  } catch (cause) {
    const code = type === 'image' ? 'invalid_image' : 'unsupported_image';
    throw new ApiError(code, `Failed to decode an asset of type ${type}`, { cause });
  }
}

async function saveImage(image, sourceMimeType) {
  const format = ALPHA_MIME_TYPES.includes(sourceMimeType) ? SaveFormat.PNG : SaveFormat.JPEG;

  try {
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { id: randomUUID(), uri, width, height };
  } catch (cause) {
    throw new StorageError(`Failed to write a ${format} file to the cache directory`, { cause });
  } finally {
    image.release();
  }
}

// Assets are converted in sequence, so that only one bitmap is in memory.
async function convertResult(result) {
  const images = [];
  const errors = [];
  for (const asset of result?.assets ?? []) {
    try {
      images.push(await saveImage(await decodeAsset(asset), asset.mimeType));
    } catch (error) {
      errors.push(error);
    }
  }
  return { images, errors };
}

async function launchCamera() {
  try {
    return await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
  } catch (error) {
    // Android 9 and earlier also ask for the storage permission at this point.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new CameraDeniedError(error.message) : error;
  }
}

export async function captureImages() {
  const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError(`Camera permission has status ${status}`);
  return convertResult(await launchCamera());
}

export async function pickLibraryImages({ allowsMultipleSelection }) {
  return convertResult(await launchPhotoLibrary({ allowsMultipleSelection }));
}

/** Resolves to the photos that were picked while Android had destroyed the app's activity. */
export async function getPendingImages() {
  return convertResult(await ImagePicker.getPendingResultAsync());
}
