// Decodes an image file to an upright bitmap of a limited size. In a browser, expo-image ignores `maxWidth`.
import { ImageManipulator } from 'expo-image-manipulator';

import { fitSize } from '../utils/fitSize';

export async function decodeImage(uri, maxSidePixels) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  if (Math.max(image.width, image.height) <= maxSidePixels) return image;

  return context.resize(fitSize(image, { width: maxSidePixels, height: maxSidePixels })).renderAsync();
}
