// Reads QR codes from still images: a picture from the running camera, or a photo from the library.
import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';

import { convertToViewBounds, locateCode } from '../utils/labelScan/codeGeometry';
import { decodeImage } from './imageDecoder';
import { launchPhotoLibrary } from './photoLibrary';

const PICTURE_OPTIONS = { quality: 0.7, shutterSound: false };

// Keeps every pixel of a 12-megapixel photo, which a distant label needs.
const MAX_SCANNED_SIDE_PIXELS = 4096;

/** Resolves to a result for every code that `camera` sees, in view coordinates, or to none if the capture fails. */
export async function captureCameraResults(camera, viewSize) {
  try {
    const picture = await camera.takePictureAsync(PICTURE_OPTIONS);
    const results = await scanFromURLAsync(picture.uri, ['qr']).finally(() => new File(picture.uri).delete());
    return results.map(({ data, bounds }) => ({
      data,
      bounds: convertToViewBounds(bounds, picture, viewSize),
    }));
  } catch {
    return [];
  }
}

/** Resolves to the located codes of a photo that the user picks, or to null if the user cancels. */
export async function pickPhotoCodes() {
  const { canceled, assets } = await launchPhotoLibrary();
  if (canceled) return null;

  // Decoding applies the EXIF orientation, which the iOS code reader ignores when it reports bounds.
  const image = await decodeImage(assets[0].uri, MAX_SCANNED_SIDE_PIXELS);
  const photo = await image.saveAsync();
  image.release();

  const results = await scanFromURLAsync(photo.uri, ['qr']);
  return results.map((result) => locateCode(result, photo));
}
