// Wrapping and shortening of the name on a label.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fitText } from '../../utils/labels/fitText.js';

const AREA = { width: 100, height: 30, minFontSize: 8, maxFontSize: 20 };

test('a short name is one line at the largest size', () => {
  assert.deepEqual(fitText('Books', AREA), { fontSize: 20, lines: ['Books'] });
});

test('a longer name wraps between words', () => {
  assert.deepEqual(fitText('Christmas decorations', AREA).lines, ['Christmas', 'decorations']);
});

test('a long word is made smaller rather than split', () => {
  assert.deepEqual(fitText('Weihnachtsschmuck', AREA).lines, ['Weihnachtsschmuck']);
});

test('a name that is too long at the smallest size ends in an ellipsis', () => {
  assert.deepEqual(fitText('W'.repeat(80), AREA), {
    fontSize: 8,
    lines: ['W'.repeat(11), 'W'.repeat(11), `${'W'.repeat(10)}…`],
  });
});

for (const [description, grapheme] of [
  ['a joined emoji', '👨‍👩‍👧'],
  ['a flag', '🇩🇪'],
  ['a letter with a vowel sign', 'कि'],
]) {
  test(`a line never ends inside ${description}`, () => {
    assert.deepEqual(fitText(grapheme.repeat(9), AREA).lines, [grapheme.repeat(8), grapheme]);
  });
}
