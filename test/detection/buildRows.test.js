// From synthetic detections to the rows of a scan result.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { FULL_IMAGE_BOX } from '../../domain/boundingBoxes.js';
import { buildRows } from '../../server/detection/pipeline/buildRows.js';
import { getCellBox, listQuantities } from './support/scanFixtures.js';

/** Each detection is confident and has a box of its own, unless it says otherwise. */
function buildRowsFrom(...detections) {
  return buildRows(
    detections.map((detection, index) => ({
      generalName: detection.name,
      confidence: 0.7,
      alternatives: [],
      box: getCellBox(index),
      ...detection,
    })),
  );
}

const createShoe = (embedding) => ({ name: 'Shoes', isPaired: true, embedding });

test('a part of an item is not counted again', () => {
  const rows = buildRowsFrom(
    { name: 'Scissors', box: FULL_IMAGE_BOX },
    { name: 'Scissors', confidence: 0.4 },
  );
  assert.deepEqual(listQuantities(rows), [['Scissors', 1]]);
});

test('one item is not listed under both its kind and its general name', () => {
  const box = getCellBox(0);
  const rows = buildRowsFrom(
    { name: 'USB cable', generalName: 'Cable', box },
    { name: 'Cable', confidence: 0.4, box },
  );
  assert.deepEqual(listQuantities(rows), [['USB cable', 1]]);
});

test('a heap does not hide the items in it', () => {
  const rows = buildRowsFrom(
    { name: 'Toy', confidence: 0.9, box: FULL_IMAGE_BOX },
    { name: 'Toy car', generalName: 'Toy' },
    { name: 'Toy robot', generalName: 'Toy' },
  );
  assert.deepEqual(
    rows.map((row) => row.name),
    ['Toy car', 'Toy robot'],
  );
});

test('an item that lies on another is listed with it', () => {
  const rows = buildRowsFrom({ name: 'Book', box: FULL_IMAGE_BOX }, { name: 'Pen' });
  assert.deepEqual(
    rows.map((row) => row.name),
    ['Book', 'Pen'],
  );
});

test('two matching shoes are one pair with both regions', () => {
  const [row] = buildRowsFrom(createShoe([1, 0]), createShoe([1, 0]));
  assert.equal(row.quantity, 1);
  assert.deepEqual(row.regions, [getCellBox(0), getCellBox(1)]);
});

test('shoes that do not match are separate pairs', () => {
  const [row] = buildRowsFrom(createShoe([1, 0]), createShoe([0, 1]));
  assert.equal(row.quantity, 2);
});

test('an unsure detection does not raise a quantity', () => {
  assert.deepEqual(listQuantities(buildRowsFrom({ name: 'Mug' }, { name: 'Mug', confidence: 0.3 })), [
    ['Mug', 1],
  ]);
});

test('an alternative that has its own row gives way to the next one', () => {
  const [row] = buildRowsFrom(
    { name: 'Pen', alternatives: ['Ruler', 'Pencil', 'Marker', 'Stylus'] },
    { name: 'Ruler' },
  );
  assert.deepEqual(row.alternatives, ['Pencil', 'Marker', 'Stylus']);
});

test('rows are always unique, likely ones first, with at most 6 unlikely ones', () => {
  const detectionArbitrary = fc.record({
    name: fc.constantFrom(...'ABCDEFGHIJKL'),
    confidence: fc.nat(40).map((percent) => percent / 100),
    box: fc.nat(30).map(getCellBox),
  });
  const property = fc.property(fc.array(detectionArbitrary, { maxLength: 32, size: 'max' }), (detections) => {
    const rows = buildRowsFrom(...detections);
    assert.equal(new Set(rows.map((row) => row.name)).size, rows.length);
    assert.match(rows.map((row) => (row.isLikely ? 'L' : 'u')).join(''), /^L*u{0,6}$/);
  });
  fc.assert(property, { seed: 1 });
});
