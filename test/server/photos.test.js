// Photo uploads: orientation, metadata, size, formats and storage failures.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import sharp from 'sharp';

import { assertApplied, assertError, assertProperties } from './support/assertions.js';
import { createImage, listFiles, setUpBox, uploadPhoto } from './support/fixtures.js';

async function storePhoto(testContext, buffer) {
  const { owner, box } = await setUpBox(testContext);
  const id = randomUUID();
  assertApplied(await uploadPhoto(owner, box.id, { id, buffer }));
  return {
    record: (await owner.getBox(box.id)).photos[0],
    photo: (await owner.request('GET', `/photos/${id}`)).body,
    thumbnail: (await owner.request('GET', `/photos/${id}?size=thumbnail`)).body,
  };
}

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];

async function describeImage(buffer) {
  const { width, height, orientation } = await sharp(buffer).metadata();
  const pixels = await sharp(buffer).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  return {
    isLandscape: width > height,
    orientation,
    whiteCorner: CORNERS[pixels.indexOf(Math.max(...pixels))],
  };
}

// Where each EXIF orientation displays the stored image's top left corner.
const CORNER_BY_ORIENTATION = {
  1: 'top left',
  2: 'top right',
  3: 'bottom right',
  4: 'bottom left',
  5: 'top left',
  6: 'top right',
  7: 'bottom right',
  8: 'bottom left',
};
const markedImage = await createImage(2016, 1512, 'white')
  .extend({ right: 2016, bottom: 1512, background: 'black' })
  .jpeg()
  .toBuffer();

for (const [orientation, whiteCorner] of Object.entries(CORNER_BY_ORIENTATION)) {
  test(`EXIF orientation ${orientation} gives an upright photo and thumbnail`, async (t) => {
    const buffer = await sharp(markedImage)
      .withMetadata({ orientation: Number(orientation) })
      .toBuffer();
    const { photo, thumbnail } = await storePhoto(t, buffer);

    const expected = { isLandscape: Number(orientation) <= 4, orientation: undefined, whiteCorner };
    assert.deepEqual(await describeImage(photo), expected);
    assert.deepEqual(await describeImage(thumbnail), expected);
  });
}

test('GPS metadata is removed', async (t) => {
  const buffer = await createImage(80, 60)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { photo, thumbnail } = await storePhoto(t, buffer);

  const hasExif = async (image) => 'exif' in (await sharp(image).metadata());
  assert.deepEqual(await Promise.all([buffer, photo, thumbnail].map(hasExif)), [true, false, false]);
});

test('12000 x 9000 is stored as 1568 x 1176', async (t) => {
  const { record, photo } = await storePhoto(
    t,
    await createImage(12_000, 9000).jpeg({ optimiseCoding: false }).toBuffer(),
  );
  assertProperties(record, { width: 1568, height: 1176, sizeBytes: photo.length });
});

test('800 x 600 is not enlarged', async (t) => {
  const { record } = await storePhoto(t, await createImage(800, 600).jpeg().toBuffer());
  assertProperties(record, { width: 800, height: 600 });
});

const WHITE_IMAGE_VARIANTS = {
  'transparent PNG': createImage(80, 60, 'black').ensureAlpha(0).png(),
  '16-bit PNG': createImage(80, 60, 'white').toColourspace('rgb16').png(),
  WebP: createImage(80, 60, 'white').webp(),
  'CMYK JPEG': createImage(80, 60, 'white').toColourspace('cmyk').jpeg(),
  'progressive JPEG': createImage(80, 60, 'white').jpeg({ progressive: true }),
};

for (const [description, image] of Object.entries(WHITE_IMAGE_VARIANTS)) {
  test(`a ${description} is stored as an sRGB JPEG`, async (t) => {
    const { photo } = await storePhoto(t, await image.toBuffer());

    assertProperties(await sharp(photo).metadata(), { format: 'jpeg', space: 'srgb' });
    assert.ok((await sharp(photo).raw().toBuffer()).every((value) => value > 245));
  });
}

test('a repeated upload keeps the first file', async (t) => {
  const { owner, box } = await setUpBox(t);
  const id = randomUUID();
  await uploadPhoto(owner, box.id, { id });
  assertApplied(await uploadPhoto(owner, box.id, { id, buffer: await createImage(10, 10).png().toBuffer() }));

  assert.equal((await sharp((await owner.request('GET', `/photos/${id}`)).body).metadata()).width, 80);
});

test('a late upload cannot bring back a removed photo', async (t) => {
  const { owner, box, boxPath } = await setUpBox(t);
  const id = randomUUID();
  await owner.request('DELETE', `${boxPath}/photos/${id}`);

  assertError(await uploadPhoto(owner, box.id, { id }), 410, 'deleted');
});

test('removing a photo deletes its files', async (t) => {
  const { backend, owner, box, boxPath } = await setUpBox(t);
  const id = randomUUID();
  assertApplied(await uploadPhoto(owner, box.id, { id }));
  await owner.request('DELETE', `${boxPath}/photos/${id}`);

  assert.deepEqual(listFiles(backend.mediaDirectory), []);
});

test('a storage failure is an error, and the retry stores one photo', async (t) => {
  const { backend, owner, box } = await setUpBox(t, { reportError: t.mock.fn() });
  const id = randomUUID();
  const thumbnailDirectory = path.join(backend.mediaDirectory, 'thumbnails');
  rmSync(thumbnailDirectory, { recursive: true });
  assertError(await uploadPhoto(owner, box.id, { id }), 500, 'internal_error');
  assert.deepEqual((await owner.getBox(box.id)).photos, []);

  mkdirSync(thumbnailDirectory);
  assertApplied(await uploadPhoto(owner, box.id, { id }));
  assert.deepEqual(listFiles(backend.mediaDirectory), [`photos/${id}`, `thumbnails/${id}`]);
});

test('a file missing from the disk is a server error that names no path', async (t) => {
  const { backend, owner, box } = await setUpBox(t, { reportError: t.mock.fn() });
  const id = randomUUID();
  await uploadPhoto(owner, box.id, { id });
  rmSync(path.join(backend.mediaDirectory, 'photos', id));

  assert.deepEqual((await owner.request('GET', `/photos/${id}`)).body.error, {
    code: 'internal_error',
    message: 'Internal server error',
  });
});
