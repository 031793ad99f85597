// Opens the browser's file dialog, in which the user can override the filter and pick any file.
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ApiError } from './ApiError';

export async function launchPhotoLibrary(options) {
  try {
    return await launchImageLibraryAsync({ mediaTypes: ['images'], ...options });
  } catch (cause) {
    throw new ApiError('unsupported_image', cause.message, { cause });
  }
}
