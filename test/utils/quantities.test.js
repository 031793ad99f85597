// Parsing of typed quantities.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseQuantity } from '../../utils/quantities.js';

for (const text of [' 12 ', '012', '１２', '١٢', '१२']) {
  test(`parseQuantity reads "${text}" as 12`, () => {
    assert.equal(parseQuantity(text), 12);
  });
}

for (const text of ['', '2.5', '1,000', '-1', '1e3']) {
  test(`parseQuantity leaves "${text}" as text`, () => {
    assert.equal(parseQuantity(text), text);
  });
}
