// Decodes an image file to an upright bitmap of a limited size.
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

/** Resolves to an ImageRef of expo-image-manipulator, which the caller releases. */
export async function decodeImage(uri, maxSidePixels) {
  // expo-image subsamples as it decodes. Given the URI, the manipulator would allocate 432 MB for 12000 × 9000.
  const source = await Image.loadAsync(uri, { maxWidth: maxSidePixels, maxHeight: maxSidePixels });
  const context = ImageManipulator.manipulate(source);
  try {
    return await context.renderAsync();
  } finally {
    context.release();
    source.release();
  }
}
