// The sort orders of the box list.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { SORT_MODES, sortBoxes } from '../../utils/sortBoxes.js';
import { boxesArbitrary, buildBoxes, getNames, PROPERTY_OPTIONS } from '../support/inventoryFixtures.js';

const sortModeArbitrary = fc.constantFrom(...SORT_MODES);

function sortNames(names) {
  return getNames(sortBoxes(buildBoxes(...names.map((name) => ({ name }))), 'name'));
}

function assertAdjacentPairs(sortMode, isOrdered) {
  const property = fc.property(boxesArbitrary, (boxes) => {
    const sortedBoxes = sortBoxes(boxes, sortMode);
    return sortedBoxes.slice(1).every((box, index) => isOrdered(sortedBoxes[index], box));
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('the name order ignores case', () => {
  assert.deepEqual(sortNames(['Cables', 'books', 'ATTIC']), ['ATTIC', 'books', 'Cables']);
});

test('the name order ignores accents', () => {
  assert.deepEqual(sortNames(['Zips', 'Été', 'Dishes']), ['Dishes', 'Été', 'Zips']);
});

test('the name order compares numbers by value', () => {
  assert.deepEqual(sortNames(['Books 10', 'Books 2', 'Books']), ['Books', 'Books 2', 'Books 10']);
});

test('the updated order descends by updatedAt', () => {
  assertAdjacentPairs('updated', (first, second) => first.updatedAt >= second.updatedAt);
});

test('the newest order descends by createdAt', () => {
  assertAdjacentPairs('newest', (first, second) => first.createdAt >= second.createdAt);
});

test('the favorites order puts favorites first, then descends by updatedAt', () => {
  assertAdjacentPairs('favorites', (first, second) =>
    first.isFavorite === second.isFavorite ? first.updatedAt >= second.updatedAt : first.isFavorite,
  );
});

test('every order returns each box once without mutating its input', () => {
  const getSortedIds = (boxes) => boxes.map((box) => box.id).sort();
  const property = fc.property(boxesArbitrary, sortModeArbitrary, (boxes, sortMode) => {
    assert.deepEqual(getSortedIds(sortBoxes(Object.freeze(boxes), sortMode)), getSortedIds(boxes));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no order depends on the order of its input', () => {
  const property = fc.property(boxesArbitrary, sortModeArbitrary, (boxes, sortMode) => {
    assert.deepEqual(sortBoxes(boxes.toReversed(), sortMode), sortBoxes(boxes, sortMode));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
