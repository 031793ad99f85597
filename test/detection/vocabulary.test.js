// The vocabulary's format, its generated files, and naming by it.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { ITEM_NAMES } from '../../constants/itemNames.js';
import { MAX_NAME_LENGTH } from '../../domain/limits.js';
import { classifyEmbedding } from '../../server/detection/pipeline/classifyEmbedding.js';
import { parseEntries } from '../../server/detection/vocabulary/parseEntries.js';
import { attachEmbeddings, readEntries } from '../../server/detection/vocabulary/vocabularyFiles.js';

const entries = await readEntries();
const embeddingsBuffer = readFileSync(
  new URL('../../server/detection/vocabulary/embeddings.bin', import.meta.url),
);

// Each entry has one axis, so an embedding lists its similarities to Cable, USB, HDMI, Rope and Floor.
const AXIS_VOCABULARY = parseEntries('Cable\n  USB cable\n  HDMI cable\nRope\n!Floor').map(
  (entry, index) => ({
    ...entry,
    embeddings: [[0, 0, 0, 0, 0].with(index, 1)],
  }),
);

test('the stored embeddings were built from the current phrases', () => {
  assert.equal(attachEmbeddings(entries, embeddingsBuffer).at(-1).embeddings.at(-1).length, 768);
});

test('embeddings of other phrases are rejected with the remedy', () => {
  const editedEntries = entries.with(0, { ...entries[0], phrases: ['anvil'] });
  assert.throws(() => attachEmbeddings(editedEntries, embeddingsBuffer), /npm run vocabulary/);
});

test("the app's item names are the entries that are not background", () => {
  const expectedNames = entries.filter((entry) => !entry.isBackground).map((entry) => entry.name);
  assert.deepEqual(ITEM_NAMES.toSorted(), expectedNames.sort());
});

test('every name is a valid item name', () => {
  assert.deepEqual(
    entries.filter(({ name }) => !name || name.length > MAX_NAME_LENGTH),
    [],
  );
});

for (const key of ['name', 'phrases']) {
  test(`no two entries share their ${key}`, () => {
    const values = entries.flatMap((entry) => entry[key]);
    assert.deepEqual(
      values.filter((value, index) => values.indexOf(value) !== index),
      [],
    );
  });
}

test('a name before = is not one of its phrases', () => {
  const [level, mug] = parseEntries('Level = spirit level\nMug | coffee mug');
  assert.deepEqual(level.phrases, ['spirit level']);
  assert.deepEqual(mug.phrases, ['mug', 'coffee mug']);
});

test('the kinds of a paired entry are paired', () => {
  assert.deepEqual(
    parseEntries('&Shoes\n  Boots\nHat').map((entry) => entry.isPaired),
    [true, true, false],
  );
});

test('a clear kind is suggested, with its general name as the first alternative', () => {
  const { name, alternatives } = classifyEmbedding([0.05, 0.15, 0.1, 0.1, 0.1], AXIS_VOCABULARY);
  assert.deepEqual([name, alternatives[0]], ['USB cable', 'Cable']);
});

test('kinds that share the probability win together under their general name', () => {
  assert.equal(classifyEmbedding([0.05, 0.15, 0.15, 0.152, 0.05], AXIS_VOCABULARY).name, 'Cable');
});

test('background is never an alternative', () => {
  assert.ok(!classifyEmbedding([0, 0, 0, 0.15, 0.14], AXIS_VOCABULARY).alternatives.includes('Floor'));
});
