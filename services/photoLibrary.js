// Opens the system's photo picker, which needs no permission.
import { launchImageLibraryAsync } from 'expo-image-picker';

export function launchPhotoLibrary(options) {
  return launchImageLibraryAsync({ mediaTypes: ['images'], ...options });
}
