// Comparison and completion of item names.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildNameIndex, findCompletions, getItemNameKey } from '../../utils/itemNames.js';

const EQUAL_NAMES = [
  ['Mug', ' mugs '],
  ['Kitchen knife', 'KITCHEN KNIVES'],
  ['Hoodie', 'hoodies'],
  ['Battery', 'Batteries'],
  ['T-shirt', 't shirts'],
  ['Écharpe', 'echarpe'],
];

for (const [firstName, secondName] of EQUAL_NAMES) {
  test(`"${firstName}" and "${secondName}" are the same item`, () => {
    assert.equal(getItemNameKey(firstName), getItemNameKey(secondName));
  });
}

test('a longer name is a different item', () => {
  assert.notEqual(getItemNameKey('Mug'), getItemNameKey('Travel mug'));
});

test('completions that start with the text come before those with a later matching word', () => {
  const nameIndex = buildNameIndex(['USB cable', 'Cable tie', 'Vocabulary cards']);

  assert.deepEqual(findCompletions(nameIndex, 'cab'), ['Cable tie', 'USB cable']);
});

test('names that differ only in letter case are one completion', () => {
  assert.deepEqual(findCompletions(buildNameIndex(['LEGO', 'Lego']), 'le'), ['LEGO']);
});
