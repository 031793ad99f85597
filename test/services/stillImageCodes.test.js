// Reading QR codes from a picked photo.
import { pickPhotoCodes } from '../../services/stillImageCodes';
import { getLargestBitmapSide } from '../mocks/expo-image-manipulator';
import { queueImages } from '../mocks/expo-image-picker';
import { createBlankJpeg } from '../support/blankImages';

test.each([
  [4032, 4032],
  [12000, 4096],
])('a photo %i pixels wide is decoded at a width of %i', async (sourceWidth, expectedWidth) => {
  queueImages({ buffer: await createBlankJpeg(sourceWidth, 300) });

  await pickPhotoCodes();

  expect(getLargestBitmapSide()).toBe(expectedWidth);
});
