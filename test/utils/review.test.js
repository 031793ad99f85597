// The pure rules of a suggestion review.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { itemFieldsSchema } from '../../domain/schemas.js';
import { buildReviewChanges } from '../../utils/review/buildReviewChanges.js';
import { describeRows } from '../../utils/review/describeRows.js';
import { describeScanProblem } from '../../utils/review/describeScanProblem.js';
import { findRowAtPoint } from '../../utils/review/outlines.js';
import { getCropLayout } from '../../utils/review/regions.js';
import {
  addRow,
  createReview,
  findRowForSameObject,
  mergeScanResult,
  updateRow,
} from '../../utils/review/reviewState.js';
import { sanitizeSuggestions } from '../../utils/review/sanitizeSuggestions.js';
import { BLANKET, createSuggestion, HAMMER, MUGS } from '../support/suggestions.js';

const SEED = 1568;

// Each suggestion's name is also its id.
function mergePhoto(review, photoId, suggestions) {
  return mergeScanResult(
    review,
    photoId,
    suggestions.map((suggestion) => ({ ...suggestion, id: suggestion.name })),
  );
}

const createScannedReview = (suggestions) => mergePhoto(createReview('box'), 'first', suggestions);
const getChanges = (review, boxItems = []) => buildReviewChanges(describeRows(review, boxItems), []);

test('every sanitized suggestion is a valid item', () => {
  const row = fc.record({
    name: fc.oneof(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), fc.jsonValue()),
    quantity: fc.oneof(fc.double(), fc.jsonValue()),
    alternatives: fc.jsonValue(),
    regions: fc.jsonValue(),
  });
  fc.assert(
    fc.property(fc.array(fc.oneof(row, fc.jsonValue())), (rows) =>
      sanitizeSuggestions(rows).every((suggestion) => itemFieldsSchema.safeParse(suggestion).success),
    ),
    { seed: SEED },
  );
});

test('a name in several photos has one row with its largest count', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1 }), (counts) => {
      const review = counts.reduce(
        (current, quantity, index) => mergePhoto(current, `photo-${index}`, [{ ...MUGS, quantity }]),
        createReview('box'),
      );
      assert.deepEqual(
        review.rows.map(({ quantity }) => quantity),
        [Math.max(...counts)],
      );
    }),
    { seed: SEED },
  );
});

test('a renamed row absorbs its detected name from a later photo', () => {
  const review = updateRow(createScannedReview([MUGS]), 'Mug', { name: 'Teacup' });

  assert.deepEqual(
    mergePhoto(review, 'second', [MUGS]).rows.map(({ name }) => name),
    ['Teacup'],
  );
});

test('a later photo does not select a row that the user deselected', () => {
  const review = updateRow(createScannedReview([MUGS]), 'Mug', { isSelected: false });

  assert.equal(mergePhoto(review, 'second', [MUGS]).rows[0].isSelected, false);
});

test('an uncertain row becomes selected when a later photo finds it likely', () => {
  const review = createScannedReview([{ ...HAMMER, isLikely: false }]);

  assert.equal(mergePhoto(review, 'second', [HAMMER]).rows[0].isSelected, true);
});

test('selected rows with one name become one item', () => {
  const review = updateRow(createScannedReview([MUGS, HAMMER]), 'Hammer', { name: 'mugs' });

  assert.deepEqual(getChanges(review).addedItems, [{ id: 'Mug', name: 'Mug', quantity: 4, source: 'ai' }]);
});

test('a typed row that is left blank is not an item', () => {
  assert.deepEqual(getChanges(addRow(createReview('box'), { id: 'typed' })).addedItems, []);
});

test('adding to an existing item stops at the maximum quantity', () => {
  const review = updateRow(createScannedReview([MUGS]), 'Mug', { quantityUpdate: 'add' });

  const { updatedItems } = getChanges(review, [{ id: 'saved', name: 'Mug', quantity: 9998 }]);

  assert.deepEqual(updatedItems, [{ id: 'saved', quantity: 9999 }]);
});

test('a point inside nested outlines belongs to the smallest', () => {
  const key = createSuggestion('Key', { regions: [{ x: 0.2, y: 0.6, width: 0.1, height: 0.1 }] });
  const { rows } = createScannedReview([key, BLANKET]);

  assert.equal(findRowAtPoint(rows, 'first', { x: 0.25, y: 0.65 }).name, 'Key');
});

test('a larger region of the same name around a listed object is that object', () => {
  const { rows } = createScannedReview([HAMMER]);
  const suggestion = { ...HAMMER, regions: [{ x: 0.3, y: 0, width: 0.7, height: 1 }] };

  assert.equal(findRowForSameObject(rows, 'first', suggestion), rows[0]);
});

test('an uncertain outline around most of the photo does not intercept taps', () => {
  const regions = [{ x: 0, y: 0, width: 1, height: 0.9 }];
  const { rows } = createScannedReview([createSuggestion('Poster', { isLikely: false, regions })]);

  assert.equal(findRowAtPoint(rows, 'first', { x: 0.5, y: 0.5 }), undefined);
});

test('the crop of a region in a corner stays inside the photo', () => {
  const layout = getCropLayout({ width: 800, height: 600 }, { x: 0, y: 0.9, width: 0.3, height: 0.1 }, 44);

  assert.equal(layout.left, 0);
  assert.equal(layout.top + layout.height, 44);
});

test("the server's scan timeout has the same message as the client's", () => {
  const { title } = describeScanProblem({ status: 'failed', errorCode: 'scan_timeout' }, []);

  assert.equal(title, "Couldn't detect items – add them manually");
});
