// The conversion of picked images to upright files of a limited size.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { pickLibraryImages } from '../../services/photoPicker';
import { getLargestBitmapSide } from '../mocks/expo-image-manipulator';
import { queueImages } from '../mocks/expo-image-picker';
import { createBlankImage, createBlankJpeg } from '../support/blankImages';

async function convertImage(asset) {
  queueImages(asset);
  const { images } = await pickLibraryImages({ allowsMultipleSelection: false });
  return sharp(readFileSync(fileURLToPath(images[0].uri))).metadata();
}

test('a HEIF photo becomes a JPEG', async () => {
  const buffer = await createBlankImage(64, 48).heif({ compression: 'av1' }).toBuffer();

  expect(await convertImage({ buffer, fileName: 'IMG_0001.HEIC' })).toMatchObject({ format: 'jpeg' });
});

test.each(['png', 'webp', 'gif'])('a transparent %s keeps its alpha channel', async (format) => {
  const buffer = await createBlankImage().ensureAlpha(0).toFormat(format).toBuffer();

  expect(await convertImage({ buffer, mimeType: `image/${format}` })).toMatchObject({
    format: 'png',
    hasAlpha: true,
  });
});

test('a file of unknown media type that is not an image is reported as unsupported', async () => {
  queueImages({ buffer: Buffer.from('plain text'), fileName: 'notes.txt', type: null });

  const { errors } = await pickLibraryImages({ allowsMultipleSelection: false });

  expect(errors).toMatchObject([{ code: 'unsupported_image' }]);
});

test.each([
  [12000, 9000, 1568, 1176],
  [1000, 4000, 392, 1568],
  [800, 600, 800, 600],
])('%i × %i becomes %i × %i', async (sourceWidth, sourceHeight, width, height) => {
  const buffer = await createBlankImage(sourceWidth, sourceHeight).jpeg({ optimizeCoding: false }).toBuffer();

  expect(await convertImage({ buffer })).toMatchObject({ width, height });
});

test('a large photo is never held in memory at full size', async () => {
  const buffer = await createBlankJpeg(4032, 3024);

  await convertImage({ buffer });

  expect(getLargestBitmapSide()).toBe(1568);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i is applied, although the picker reports the unrotated size',
  async (orientation) => {
    const buffer = await createBlankImage(4032, 3024).withMetadata({ orientation }).jpeg().toBuffer();
    const expectedSize = orientation >= 5 ? { width: 1176, height: 1568 } : { width: 1568, height: 1176 };

    const metadata = await convertImage({ buffer, width: 4032, height: 3024 });

    expect(metadata).toMatchObject(expectedSize);
    expect(metadata.exif).toBeUndefined();
  },
);
