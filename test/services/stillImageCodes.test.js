// Reading QR codes from a picked photo.
import { pickPhotoCodes } from '../../services/stillImageCodes';
import { getLargestBitmapSide } from '../mocks/expo-image-manipulator';
import { queueImages } from '../mocks/expo-image-picker';
import { createBlankImage } from '../support/scanSteps';

test.each([
  [4032, 4032],
  [12000, 4096],
])('a photo %i pixels wide is decoded at a width of %i', async (sourceWidth, expectedWidth) => {
  queueImages({ buffer: await createBlankImage(sourceWidth, 300).jpeg().toBuffer() });

  await pickPhotoCodes();

  expect(getLargestBitmapSide()).toBe(expectedWidth);
});
