// Forms of typed text, each tried against Search and against the list filter.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildSearchIndex } from '../../utils/search/buildSearchIndex.js';
import { filterBoxes } from '../../utils/search/filterBoxes.js';
import { searchInventory } from '../../utils/search/searchInventory.js';
import { parseQuery } from '../../utils/search/searchQuery.js';
import { buildBoxes, getNames } from '../support/inventoryFixtures.js';

const BOX_NAMES = [
  'Size 7 boots',
  'Гирлянда',
  'Écharpe',
  'Kid’s T-shirts',
  '100% wool',
  'Lamp (broken)',
  'Lights for the tree',
  'Tree stand',
  'Mug',
  'Battery',
  'Carpet',
  'Straße',
  '冬物',
];
const BOXES = buildBoxes(...BOX_NAMES.map((name) => ({ name })));

const CASES = [
  ['case outside ASCII', ['гирлянда', 'ГИРЛЯНДА'], ['Гирлянда']],
  ['accents', ['echarpe', 'ÉCHARPE', 'e\u0301charpe'], ['Écharpe']],
  ['apostrophes', ["kid's", 'kid’s', 'kid`s', 'kids'], ['Kid’s T-shirts']],
  ['hyphens', ['t-shirt', 'tshirt', 't shirt', 't\u2011shirt', 't–shirt'], ['Kid’s T-shirts']],
  ['a percent sign as itself', ['%'], ['100% wool']],
  ['a parenthesis as itself', ['('], ['Lamp (broken)']],
  ['no pattern syntax', ['.*', '_', '\\', '[a-z]', '.'], []],
  ['any word order', ['tree lights', 'lights tree'], ['Lights for the tree']],
  [
    'stray white space',
    ['  tree   lights ', 'tree\u00a0lights', 'tree\tlights\r\n'],
    ['Lights for the tree'],
  ],
  ['sentence punctuation', ['tree, lights.', '“tree lights”', 'tree lights?'], ['Lights for the tree']],
  ['invisible characters in pasted text', ['\ufeffmug', '\u200emug\u200f', 'mu\u00adg'], ['Mug']],
  ['full-width letters', ['ｍｕｇ'], ['Mug']],
  ['a regular plural', ['mugs'], ['Mug']],
  ['an irregular plural', ['batteries'], ['Battery']],
  ['no singular that only starts a word', ['cars'], []],
  ['a sharp s', ['strasse'], ['Straße']],
  ['part of a word', ['arpet'], ['Carpet']],
  ['text without spaces', ['冬'], ['冬物']],
  ['a bare number, with that box first', ['7', ' 7 ', '７'], ['Lights for the tree', 'Size 7 boots']],
  ['a label number', ['#7', '# 7', 'Box 7', 'box #7', 'No. 7', '007'], ['Lights for the tree']],
];

const FINDERS_BY_FEATURE = {
  Search: (input) => searchInventory(buildSearchIndex(BOXES, {}), parseQuery(input)).boxes,
  'the list filter': (input) => filterBoxes(BOXES, {}, input),
};

for (const [feature, findBoxes] of Object.entries(FINDERS_BY_FEATURE)) {
  describe(feature, () => {
    for (const [description, inputs, expectedNames] of CASES) {
      test(`matches ${description}`, () => {
        for (const input of inputs) {
          assert.deepEqual(getNames(findBoxes(input)), expectedNames, `input ${JSON.stringify(input)}`);
        }
      });
    }
  });
}
