// Whole-photo and point scans of synthetic scenes, with fake models and the real vocabulary.
import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { computeContainment, computeIou } from '../../domain/boundingBoxes.js';
import { MAX_CROPS, scanPhoto } from '../../server/detection/pipeline/scanPhoto.js';
import { scanPoint } from '../../server/detection/pipeline/scanPoint.js';
import { loadVocabulary } from '../../server/detection/vocabulary/vocabularyFiles.js';
import { getCellBox, listQuantities } from './support/scanFixtures.js';

const vocabulary = await loadVocabulary();
const LARGE_BOX = { x: 0.05, y: 0.05, width: 0.9, height: 0.6 };

const toTileBox = (box, tileBox) => ({
  x: (box.x - tileBox.x) / tileBox.width,
  y: (box.y - tileBox.y) / tileBox.height,
  width: box.width / tileBox.width,
  height: box.height / tileBox.height,
});

/** The fake models see each of `sceneObjects` exactly. Any other crop looks like `backdropName`. */
function createScan(sceneObjects, backdropName = 'Floor') {
  const objects = sceneObjects.map((object, index) => ({ box: getCellBox(index), score: 0.6, ...object }));
  const localizeObjects = async (_image, tile) =>
    objects
      .filter(({ box }) => computeContainment(box, tile.box) > 0.99)
      .map(({ box, score }) => ({ box: toTileBox(box, tile.box), score }));
  const embedCrop = mock.fn(async (_image, cropBox) => {
    const name = objects.find(({ box }) => computeIou(box, cropBox) > 0.9)?.name ?? backdropName;
    return vocabulary.find((entry) => entry.name === name).embeddings[0];
  });
  return { models: { vocabulary, localizeObjects, embedCrop } };
}

const getCropCount = (scan) => scan.models.embedCrop.mock.callCount();

test('things are counted, and the carton and the floor are not listed', async () => {
  const scan = createScan([
    { name: 'Mug', score: 0.8 },
    { name: 'Mug' },
    { name: 'Mug' },
    { name: 'Hammer' },
    { name: 'Book', score: 0.4 },
    { name: 'Cardboard box', score: 0.9, box: LARGE_BOX },
    { name: 'Floor', box: { x: 0, y: 0.7, width: 1, height: 0.3 } },
  ]);
  assert.deepEqual(listQuantities(await scanPhoto(scan)), [
    ['Mug', 3],
    ['Hammer', 1],
    ['Book', 1],
  ]);
});

test('a region is in fractions of the photo, whichever tiles found it', async () => {
  const [{ regions }] = await scanPhoto(createScan([{ name: 'Mug', box: getCellBox(54) }]));
  assert.ok(computeIou(regions[0], getCellBox(54)) > 0.99);
});

test('a thing that fills the frame is named without a proposal', async () => {
  assert.deepEqual(listQuantities(await scanPhoto(createScan([], 'Blanket'))), [['Blanket', 1]]);
});

test('a weak proposal inside a named item costs no encoder call', async () => {
  const scan = createScan([
    { name: 'Laptop', box: LARGE_BOX },
    { name: 'Keyboard', score: 0.15 },
  ]);
  await scanPhoto(scan);
  assert.equal(getCropCount(scan), 1);
});

test('a proposal around named items costs no encoder call', async () => {
  const scan = createScan([
    { name: 'Hammer' },
    { name: 'Pliers' },
    { name: 'Toolbox', score: 0.3, box: LARGE_BOX },
  ]);
  await scanPhoto(scan);
  assert.equal(getCropCount(scan), 2);
});

test('a crowded photo costs at most MAX_CROPS encoder calls', async () => {
  const scan = createScan(Array(60).fill({ name: 'Mug' }));
  await scanPhoto(scan);
  assert.equal(getCropCount(scan), MAX_CROPS);
});

test('an aborted scan stops before the next crop', async () => {
  const scan = createScan(Array(5).fill({ name: 'Mug' }));
  const controller = new AbortController();
  scan.models.embedCrop.mock.mockImplementationOnce(async () => {
    controller.abort();
    return vocabulary[0].embeddings[0];
  });
  await assert.rejects(scanPhoto({ ...scan, signal: controller.signal }), { name: 'AbortError' });
  assert.equal(getCropCount(scan), 1);
});

test('a point gives the small thing there, not what it lies in', async () => {
  const scan = createScan([
    { name: 'Toolbox', score: 0.9, box: LARGE_BOX },
    { name: 'Pliers', score: 0.3, box: getCellBox(20) },
    { name: 'Hammer' },
  ]);
  assert.deepEqual(listQuantities(await scanPoint({ x: 0.54, y: 0.34 }, scan)), [['Pliers', 1]]);
});

test('a point in a corner with no proposal is named from a crop inside the photo', async () => {
  const [row] = await scanPoint({ x: 1, y: 0 }, createScan([], 'Scarf'));
  assert.equal(row.name, 'Scarf');
  assert.deepEqual(row.regions, [{ x: 0.8, y: 0, width: 0.2, height: 0.2 }]);
});

test('a point on the background gives no row', async () => {
  assert.deepEqual(await scanPoint({ x: 0.9, y: 0.9 }, createScan([{ name: 'Mug' }])), []);
});
