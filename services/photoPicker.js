// Gets photos from the camera or the library as upright JPEG files of at most MAX_PHOTO_SIDE_PIXELS.
// Each function resolves to `{ images, errors }`: `{ id, uri, width, height }` for each converted photo, and an
// error for each other one. Both are empty if the user cancels.
import { randomUUID } from 'expo-crypto';
import { SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_SIDE_PIXELS } from '../domain/limits';
import { ApiError } from './ApiError';
import { decodeImage } from './imageDecoder';
import { StorageError } from './StorageError';

const JPEG_QUALITY = 0.85;

export class CameraDeniedError extends Error {}

async function decodePhoto(uri) {
  try {
    return await decodeImage(uri, MAX_PHOTO_SIDE_PIXELS);
  } catch (cause) {
    throw new ApiError('invalid_image', 'The picked file could not be decoded as an image', { cause });
  }
}

async function saveJpeg(image) {
  try {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { id: randomUUID(), uri, width, height };
  } catch (cause) {
    throw new StorageError('Failed to write the JPEG file to the cache directory', { cause });
  } finally {
    image.release();
  }
}

// Assets are converted in sequence, so that only one bitmap is in memory.
async function convertResult(result) {
  const images = [];
  const errors = [];
  for (const { uri } of result?.assets ?? []) {
    try {
      images.push(await saveJpeg(await decodePhoto(uri)));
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

/** The system's photo picker needs no permission. */
export async function pickLibraryImages({ allowsMultipleSelection }) {
  return convertResult(
    await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection }),
  );
}

/** Resolves to the photos that were picked while Android had destroyed the app's activity. */
export async function getPendingImages() {
  return convertResult(await ImagePicker.getPendingResultAsync());
}
