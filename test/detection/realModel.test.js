// The real detector on drawn pictures. Skipped unless MODEL_DIR holds the model files.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { containsPoint } from '../../domain/boundingBoxes.js';
import { createDetector } from '../../server/detection/createDetector.js';
import { SCAN_MODEL_FILES } from '../../server/detection/modelFiles.js';
import { readModelSettings } from '../../server/settings.js';
import { createImage } from '../server/support/fixtures.js';
import { drawScene, PENCIL_CENTER, SCISSORS_CENTER } from './support/drawScene.js';
import { IMAGE_VARIANTS } from './support/imageVariants.js';
import { listQuantities } from './support/scanFixtures.js';
import { startEmptyMirror } from './support/startEmptyMirror.js';
import { waitForStatus } from './support/waitForStatus.js';

const { modelDirectory } = readModelSettings(process.env);
const hasModelFiles = SCAN_MODEL_FILES.every(({ fileName }) => existsSync(join(modelDirectory, fileName)));
const modelUrl = await startEmptyMirror();
const sceneBuffer = await drawScene();

const findNameAt = (rows, point) => rows.find(({ regions }) => containsPoint(regions[0], point))?.name;

describe(
  'the real model',
  { skip: !hasModelFiles && 'MODEL_DIR lacks the model files; run `npm run models`' },
  () => {
    let detector;
    const scanImage = (imageBuffer, options) =>
      detector.detectItems({ imageBuffer, userId: 'user', ...options });

    before(async () => {
      detector = createDetector({ modelDirectory, modelUrl });
      await waitForStatus(detector, 'ready');
    });
    after(() => detector.close());

    test('lists each thing once', async () => {
      const likelyRows = (await scanImage(sceneBuffer)).filter((row) => row.isLikely);
      assert.deepEqual(listQuantities(likelyRows).sort(), [
        ['Pencil', 1],
        ['Scissors', 1],
      ]);
    });

    for (const { description, encodeImage } of IMAGE_VARIANTS) {
      test(`gives upright regions for a ${description}`, async () => {
        const rows = await scanImage(await encodeImage(sceneBuffer));
        assert.equal(findNameAt(rows, PENCIL_CENTER), 'Pencil');
        assert.equal(findNameAt(rows, SCISSORS_CENTER), 'Scissors');
      });
    }

    test('names only the thing at a point', async () => {
      assert.deepEqual(listQuantities(await scanImage(sceneBuffer, { point: PENCIL_CENTER })), [
        ['Pencil', 1],
      ]);
    });

    test('names nothing at a bare point', async () => {
      assert.deepEqual(await scanImage(sceneBuffer, { point: { x: 0.15, y: 0.85 } }), []);
    });

    for (const [width, height] of [
      [800, 600],
      [1, 1],
      [20_000, 1],
      [2, 3000],
    ]) {
      test(`selects nothing in a blank ${width} x ${height} picture`, async () => {
        const rows = await scanImage(await createImage(width, height, 'white').png().toBuffer());
        assert.deepEqual(
          rows.filter((row) => row.isLikely),
          [],
        );
      });
    }
  },
);
