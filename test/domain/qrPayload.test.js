// The label payload format.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { extractBoxId, formatQrPayload } from '../../domain/qrPayload.js';

const BOX_ID = '0b1f6c1e-52c7-4d0a-9a55-3f2f1c7e8d90';

test('a payload has the form app-box:v1:<boxId>', () => {
  assert.equal(formatQrPayload(BOX_ID), `app-box:v1:${BOX_ID}`);
});

test('extractBoxId inverts formatQrPayload', () => {
  fc.assert(
    fc.property(fc.uuid(), (boxId) => assert.equal(extractBoxId(formatQrPayload(boxId)), boxId)),
    { seed: 1 },
  );
});

test('extractBoxId ignores letter case and white space', () => {
  assert.equal(extractBoxId(` APP-BOX: V1:${BOX_ID.toUpperCase()}\r\n`), BOX_ID);
});

const FOREIGN_PAYLOADS = [
  '',
  BOX_ID,
  `app-box:v2:${BOX_ID}`,
  `app-box:v1:${BOX_ID}/edit`,
  `https://example.com/?q=app-box:v1:${BOX_ID}`,
];

for (const payload of FOREIGN_PAYLOADS) {
  test(`extractBoxId returns null for "${payload}"`, () => {
    assert.equal(extractBoxId(payload), null);
  });
}
