// Decoding uploads to upright RGB pixels.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeImage } from '../../server/detection/pipeline/images.js';
import { createImage } from '../server/support/fixtures.js';
import { drawScene } from './support/drawScene.js';
import { IMAGE_VARIANTS } from './support/imageVariants.js';

// White, 80 x 60, with a black top left quadrant.
const uprightBuffer = await createImage(40, 30, 'black')
  .extend({ right: 40, bottom: 30, background: 'white' })
  .png()
  .toBuffer();

for (const { description, encodeImage } of IMAGE_VARIANTS) {
  test(`a ${description} decodes to the upright RGB picture`, async () => {
    const { data, width, height } = await decodeImage(await encodeImage(uprightBuffer));
    const isDark = (x, y) => data[3 * (y * width + x)] < 128;
    assert.deepEqual([width, height, data.length], [80, 60, 80 * 60 * 3]);
    assert.deepEqual(
      [isDark(10, 10), isDark(70, 10), isDark(10, 50), isDark(70, 50)],
      [true, false, false, false],
    );
  });
}

test('transparent pixels become white', async () => {
  const { data } = await decodeImage(await createImage(1, 1, 'black').ensureAlpha(0).png().toBuffer());
  assert.deepEqual([...data], [255, 255, 255]);
});

test('a large photo is reduced to 1568 pixels', async () => {
  const { width, height } = await decodeImage(await createImage(4032, 3024).jpeg().toBuffer());
  assert.deepEqual([width, height], [1568, 1176]);
});

test('a truncated file is an invalid image', async () => {
  const sceneBuffer = await drawScene();
  await assert.rejects(decodeImage(sceneBuffer.subarray(0, sceneBuffer.length / 2)), {
    code: 'invalid_image',
  });
});
