// The scroll offset that brings a form row into view.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getRevealOffset } from '../../utils/getRevealOffset.js';

const VIEWPORT = { offset: 100, height: 300 };

test('a visible target does not scroll', () => {
  assert.equal(getRevealOffset(VIEWPORT, { top: 200, height: 50 }), 100);
});

test('a target below the viewport ends just above its bottom edge', () => {
  assert.equal(getRevealOffset(VIEWPORT, { top: 500, height: 50 }), 258);
});

test('a target taller than the viewport shows its top', () => {
  assert.equal(getRevealOffset(VIEWPORT, { top: 500, height: 400 }), 492);
});
