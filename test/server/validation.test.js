// Malformed and unusual request input.
import assert from 'node:assert/strict';
import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { assertApplied, assertError, assertProperties } from './support/assertions.js';
import { setUpBox } from './support/fixtures.js';

const INVALID_ITEM_FIELDS = [
  { name: '  ' },
  { name: 'x'.repeat(81) },
  { quantity: 0 },
  { quantity: 2.5 },
  { quantity: 10_000 },
  { id: '../x' },
];
for (const fields of INVALID_ITEM_FIELDS) {
  test(`an item with ${JSON.stringify(fields).slice(0, 24)} is rejected by field name`, async (t) => {
    const { owner, boxPath } = await setUpBox(t);
    const response = await owner.request('POST', `${boxPath}/items`, {
      id: randomUUID(),
      name: 'Mug',
      quantity: 1,
      ...fields,
    });

    assertError(response, 400, 'invalid_request');
    assert.ok(response.body.error.message.startsWith(Object.keys(fields)[0]));
  });
}

test('malformed JSON is rejected', async (t) => {
  const { owner } = await setUpBox(t);
  assertError(await owner.request('POST', '/boxes', Buffer.from('{"name":')), 400, 'invalid_request');
});

test('a malformed Changed-At header is rejected', async (t) => {
  const { owner, boxPath } = await setUpBox(t);
  assertError(
    await owner.request('PATCH', boxPath, {}, { 'Changed-At': 'yesterday' }),
    400,
    'invalid_request',
  );
});

test('a body over the size limit is rejected', async (t) => {
  const { owner, boxPath } = await setUpBox(t);
  assertError(
    await owner.request('PATCH', boxPath, { notes: 'x'.repeat(200_000) }),
    413,
    'payload_too_large',
  );
});

test('an upper-case id names the same box', async (t) => {
  const { owner, box } = await setUpBox(t);
  assertApplied(await owner.request('PATCH', `/boxes/${box.id.toUpperCase()}`, { name: 'x' }));
});

test('an edit cannot set the owner, number or status', async (t) => {
  const { owner, box, boxPath } = await setUpBox(t);
  await owner.request('PATCH', boxPath, {
    ownerId: randomUUID(),
    number: 9,
    status: 'trashed',
    trashedAt: 1,
  });

  assertProperties(await owner.getBox(box.id), { ownerId: owner.user.id, number: 1, status: 'active' });
});

test('any text in notes is returned unchanged', async (t) => {
  const { owner, box, boxPath } = await setUpBox(t);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      const notes = `[${text}]`;
      await owner.request('PATCH', boxPath, { notes });
      assert.equal((await owner.getBox(box.id)).notes, notes);
    }),
    {
      seed: 1,
      numRuns: 40,
      examples: [['1'], ['\0"\\\n\u2028'], ["'); DROP TABLE boxes; --"], ['冬物 Ёлка كتب 📦']],
    },
  );
});

test('a lone surrogate in a name leaves the pull valid UTF-8', async (t) => {
  const { backend, owner, boxPath } = await setUpBox(t);
  await owner.requestOrThrow('PATCH', boxPath, { name: 'Ёлка 🎄'.slice(0, -1) });

  const response = await fetch(`${backend.url}/sync`, {
    headers: { Authorization: `Bearer ${owner.token}` },
  });

  assert.equal(isUtf8(await response.arrayBuffer()), true);
});

test('JSON sent under another content type is rejected with the expected type', async (t) => {
  const { owner, boxPath } = await setUpBox(t);
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  const response = await owner.request('PATCH', boxPath, { name: 'Tools' }, headers);

  assertError(response, 400, 'invalid_request');
  assert.match(response.body.error.message, /Content-Type: application\/json/);
});
