// Canonical text forms.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { getTermKey } from '../../domain/terms.js';
import { foldText, normalizeLine } from '../../domain/text.js';

const FOLDING_CASES = [
  ['Гирлянда', 'гирлянда'],
  ['Écharpe', 'echarpe'],
  ['E\u0301charpe', 'echarpe'],
  ['Kid’s', "kid's"],
  ['Straße', 'strasse'],
  ['İĞNE', 'igne'],
  ['ＵＳＢ\u00a0 cable ', 'usb cable'],
  ['ガラス', 'ガラス'],
  ['٨ ۴۲ १० ৯', '8 42 10 9'],
];

for (const [input, expected] of FOLDING_CASES) {
  test(`foldText maps "${input}" to "${expected}"`, () => {
    assert.equal(foldText(input), expected);
  });
}

test('normalizeLine replaces line breaks and control characters with one space', () => {
  assert.equal(normalizeLine('\ufeff Winter\r\n\u0000clothes\t'), 'Winter clothes');
});

test('normalizeLine removes direction marks and soft hyphens', () => {
  assert.equal(normalizeLine('\u202aWin\u00adter\u202c \u200e'), 'Winter');
});

test('normalizeLine keeps the joiners of an emoji sequence', () => {
  assert.equal(normalizeLine('👩\u200d🔧'), '👩\u200d🔧');
});

test('normalizeLine is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      assert.equal(normalizeLine(normalizeLine(text)), normalizeLine(text));
    }),
    { seed: 1 },
  );
});

test('term keys ignore letter case and white space', () => {
  assert.equal(getTermKey(' Top  SHELF'), getTermKey('top shelf'));
});

test('term keys ignore the shape of an apostrophe', () => {
  assert.equal(getTermKey('Kid’s room'), getTermKey("Kid's room"));
});

test('term keys distinguish words that differ in an accent', () => {
  assert.notEqual(getTermKey('bàn'), getTermKey('bán'));
});
