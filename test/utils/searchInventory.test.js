// The fields, groups and ranking of Search.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { foldText } from '../../domain/text.js';
import { buildSearchIndex } from '../../utils/search/buildSearchIndex.js';
import { getMatchExcerpt } from '../../utils/search/getMatchExcerpt.js';
import { searchInventory } from '../../utils/search/searchInventory.js';
import { parseQuery } from '../../utils/search/searchQuery.js';
import {
  boxesArbitrary,
  buildBoxes,
  getNames,
  nameArbitrary,
  PROPERTY_OPTIONS,
  TERMS_BY_ID,
} from '../support/inventoryFixtures.js';

function runSearch(boxes, input, termsById = TERMS_BY_ID) {
  return searchInventory(buildSearchIndex(boxes, termsById), parseQuery(input));
}

const findItems = (boxes, input) => runSearch(boxes, input).items.map(({ item }) => item);

for (const [input, fields] of Object.entries({
  lamps: { name: 'Lamps' },
  dry: { notes: 'Keep\ndry' },
  attic: { locationId: 'attic' },
  holiday: { categoryId: 'holiday' },
  fragile: { tagIds: ['deleted-tag', 'fragile'] },
})) {
  test(`finds a box by its ${Object.keys(fields)}`, () => {
    const boxes = buildBoxes({}, fields);
    assert.deepEqual(runSearch(boxes, input).boxes, [boxes[1]]);
  });
}

test('finds an item by its note', () => {
  const boxes = buildBoxes({ items: ['Mug', { name: 'Cable', note: 'For the printer' }] });
  assert.deepEqual(getNames(findItems(boxes, 'printer')), ['Cable']);
});

test('finds a location with its box count', () => {
  const boxes = buildBoxes({ locationId: 'attic' }, { locationId: 'garage' }, { locationId: 'attic' });
  const results = runSearch(boxes, 'att').locations.map(({ location, boxCount }) => [
    location.name,
    boxCount,
  ]);
  assert.deepEqual(results, [['Attic', 2]]);
});

test('ranks a box that matches by name before one that matches by category', () => {
  const boxes = buildBoxes({ name: 'Wreaths', categoryId: 'holiday' }, { name: 'Holiday cards' });
  assert.deepEqual(getNames(runSearch(boxes, 'holiday').boxes), ['Holiday cards', 'Wreaths']);
});

test('ranks the start of a word before the middle of one', () => {
  const boxes = buildBoxes({ items: ['Japanese bowl', 'Frying pan'] });
  assert.deepEqual(getNames(findItems(boxes, 'pan')), ['Frying pan', 'Japanese bowl']);
});

test('takes missing words from the box when no item has them all', () => {
  const boxes = buildBoxes({ name: 'Christmas', items: ['Lights', 'Star'] }, { items: ['Bike lights'] });
  assert.deepEqual(getNames(findItems(boxes, 'christmas lights')), ['Lights']);
});

test('takes no word from the box when an item has them all', () => {
  const boxes = buildBoxes({ name: 'Lights', items: ['Lights for the tree', 'Tree stand'] });
  assert.deepEqual(getNames(findItems(boxes, 'tree lights')), ['Lights for the tree']);
});

test('returns nothing for blank input', () => {
  assert.deepEqual(runSearch(buildBoxes({ items: ['Mug'] }), '  '), { boxes: [], items: [], locations: [] });
});

test('does not reuse cached text after a term is renamed', () => {
  const boxes = buildBoxes({ locationId: 'attic' });
  runSearch(boxes, 'attic');
  const renamedTerms = { attic: { ...TERMS_BY_ID.attic, name: 'Loft' } };
  assert.deepEqual(runSearch(boxes, 'loft', renamedTerms).boxes, boxes);
});

test('an excerpt starts shortly before the matching word', () => {
  const notes = 'Packed in May.\nThe spare passport is at the bottom';
  assert.equal(
    getMatchExcerpt(parseQuery('passport').tokens, 'Papers', [null, notes]),
    '…The spare passport is at the bottom',
  );
});

test('there is no excerpt when the visible text matches', () => {
  assert.equal(getMatchExcerpt(parseQuery('papers').tokens, 'Papers', ['Old papers']), undefined);
});

test('finds the same items as folding and filtering every record', () => {
  const property = fc.property(boxesArbitrary, nameArbitrary, (boxes, name) => {
    const input = name.slice(0, 3);
    const words = foldText(input).split(' ');
    const expectedItems = boxes
      .flatMap((box) => box.items)
      .filter((item) => words.every((word) => foldText(item.name).includes(word)));
    fc.pre(expectedItems.length > 0);
    assert.deepEqual(getNames(findItems(boxes, input)).sort(), getNames(expectedItems).sort());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('finds any item by its words in upper case and reverse order', () => {
  const property = fc.property(boxesArbitrary, (boxes) => {
    const [item] = boxes[0].items;
    return findItems(boxes, item.name.toUpperCase().split(' ').reverse().join(' ')).includes(item);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('finds an item with arbitrary characters by its own name', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (unicodeText, asciiText) => {
    const name = `${unicodeText}x${asciiText}`;
    return findItems(buildBoxes({ items: [name] }), name).length === 1;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
