// The rules that every write follows: idempotency, last-write-wins and deletion.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import { assertApplied, assertError, assertProperties } from './support/assertions.js';
import {
  addMember,
  deleteBoxPermanently,
  FUTURE_DATE,
  listFiles,
  setUpBox,
  uploadAttachment,
  uploadPhoto,
} from './support/fixtures.js';

const buildHeaders = (changedAt) => ({ 'Changed-At': changedAt });

describe('idempotency', () => {
  test('a repeated key succeeds without applying the change again', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    const headers = { 'Idempotency-Key': 'key' };
    await owner.request('PATCH', boxPath, { name: 'First' }, headers);
    await owner.request('PATCH', boxPath, { name: 'Second' });

    assertApplied(await owner.request('PATCH', boxPath, { name: 'First' }, headers));
    assert.equal((await owner.getBox(box.id)).name, 'Second');
  });

  test('the key of a rejected change can be retried', async (t) => {
    const { backend, owner, box, boxPath } = await setUpBox(t);
    const setReminder = () =>
      owner.request('PUT', `${boxPath}/reminder`, { dueDate: FUTURE_DATE }, { 'Idempotency-Key': 'key' });
    await backend.setPro(owner.email, false);
    await setReminder();
    await backend.setPro(owner.email, true);
    await setReminder();

    assert.equal((await owner.getBox(box.id)).reminder.dueDate, FUTURE_DATE);
  });

  test('keys are scoped to the user', async (t) => {
    const fixture = await setUpBox(t);
    const editor = await addMember(fixture, 'editor');
    await fixture.owner.request('PATCH', fixture.boxPath, { name: 'Owner' }, { 'Idempotency-Key': 'key' });
    await editor.request('PATCH', fixture.boxPath, { name: 'Editor' }, { 'Idempotency-Key': 'key' });

    assert.equal((await editor.getBox(fixture.box.id)).name, 'Editor');
  });

  test('a repeated create overwrites nothing', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    assertApplied(await owner.request('POST', '/boxes', { id: box.id, name: 'Other' }));
    assertApplied(await owner.request('POST', `${boxPath}/items`, { ...box.items[0], name: 'Other' }));

    assert.deepEqual(await owner.getBoxes(), [box]);
  });
});

describe('last write wins', () => {
  test('each field ends with its newest value in any arrival order', async (t) => {
    const { owner } = await setUpBox(t);
    const fieldsArbitrary = fc.record(
      {
        name: fc.stringMatching(/^[a-z]{1,8}$/),
        quantity: fc.integer({ min: 1, max: 9999 }),
        note: fc.constantFrom(null, 'a', 'b'),
      },
      { requiredKeys: [] },
    );
    const editsArbitrary = fc.uniqueArray(fc.record({ changedAt: fc.nat(1000), fields: fieldsArbitrary }), {
      selector: (edit) => edit.changedAt,
    });

    await fc.assert(
      fc.asyncProperty(editsArbitrary, async (edits) => {
        const box = await owner.createBox({ items: [{ name: 'Mug' }] });
        const [item] = box.items;
        for (const { changedAt, fields } of edits) {
          await owner.request('PATCH', `/boxes/${box.id}/items/${item.id}`, fields, buildHeaders(changedAt));
        }
        const orderedFields = edits
          .toSorted((first, second) => first.changedAt - second.changedAt)
          .map((edit) => edit.fields);
        assert.deepEqual((await owner.getBox(box.id)).items, [Object.assign({}, item, ...orderedFields)]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('an older box edit loses only the fields that a newer edit wrote', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    await owner.request('PATCH', boxPath, { name: 'Newer' }, buildHeaders(2000));
    await owner.request('PATCH', boxPath, { name: 'Older', notes: 'Older' }, buildHeaders(1000));

    assertProperties(await owner.getBox(box.id), { name: 'Newer', notes: 'Older' });
  });

  test('a timestamp in the future does not block later edits', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    await owner.request('PATCH', boxPath, { name: 'Fast clock' }, buildHeaders(Date.parse(FUTURE_DATE)));
    await owner.request('PATCH', boxPath, { name: 'Later' });

    assert.equal((await owner.getBox(box.id)).name, 'Later');
  });

  test('an older trash loses to a newer restore', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    await owner.request('POST', `${boxPath}/restore`, undefined, buildHeaders(2000));
    await owner.request('POST', `${boxPath}/trash`, undefined, buildHeaders(1000));

    assertProperties(await owner.getBox(box.id), { status: 'active', trashedAt: null });
  });

  test('an older favorite loses to a newer removal', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    await owner.request('DELETE', `${boxPath}/favorite`, undefined, buildHeaders(2000));
    assertApplied(await owner.request('PUT', `${boxPath}/favorite`, undefined, buildHeaders(1000)));

    assert.equal((await owner.getBox(box.id)).isFavorite, false);
  });

  test('an older reminder loses to a newer clear', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    await owner.request('DELETE', `${boxPath}/reminder`, undefined, buildHeaders(2000));
    assertApplied(
      await owner.request('PUT', `${boxPath}/reminder`, { dueDate: FUTURE_DATE }, buildHeaders(1000)),
    );

    assert.equal((await owner.getBox(box.id)).reminder, null);
  });
});

describe('deletion', () => {
  test('an older delete removes an item that has a newer edit', async (t) => {
    const { owner, box, itemPath } = await setUpBox(t);
    await owner.request('PATCH', itemPath, { quantity: 5 }, buildHeaders(2000));
    await owner.request('DELETE', itemPath, undefined, buildHeaders(1000));

    assert.deepEqual((await owner.getBox(box.id)).items, []);
  });

  test('a deleted item cannot be edited', async (t) => {
    const { owner, itemPath } = await setUpBox(t);
    await owner.request('DELETE', itemPath);

    assertError(await owner.request('PATCH', itemPath, { quantity: 5 }), 410, 'deleted');
  });

  test('a deleted item cannot be created again', async (t) => {
    const { owner, box, boxPath, itemPath } = await setUpBox(t);
    await owner.request('DELETE', itemPath);

    assertError(await owner.request('POST', `${boxPath}/items`, box.items[0]), 410, 'deleted');
  });

  test('a deleted box cannot be edited', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    await deleteBoxPermanently(owner, box.id);

    assertError(await owner.request('PATCH', boxPath, { name: 'x' }), 410, 'deleted');
  });

  test('a deleted box cannot be created again', async (t) => {
    const { owner, box } = await setUpBox(t);
    await deleteBoxPermanently(owner, box.id);

    assertError(await owner.request('POST', '/boxes', { id: box.id, name: 'x' }), 410, 'deleted');
  });

  test('a second device can delete the same box', async (t) => {
    const { owner, box, boxPath } = await setUpBox(t);
    await deleteBoxPermanently(owner, box.id);

    assertApplied(await owner.request('DELETE', boxPath));
  });

  test('a box that is not in the trash cannot be deleted', async (t) => {
    const { owner, boxPath } = await setUpBox(t);
    assertError(await owner.request('DELETE', boxPath), 409, 'not_trashed');
  });

  test('deleting a box removes its files', async (t) => {
    const { backend, owner, box } = await setUpBox(t);
    assertApplied(await uploadPhoto(owner, box.id));
    assertApplied(await uploadAttachment(owner, box.id));
    await deleteBoxPermanently(owner, box.id);

    assert.deepEqual(listFiles(backend.mediaDirectory), []);
  });

  test('an update never inserts', async (t) => {
    const { owner, boxPath } = await setUpBox(t);
    assertError(
      await owner.request('PATCH', `${boxPath}/items/${randomUUID()}`, { name: 'x' }),
      404,
      'not_found',
    );
  });
});

test('a queue of 60 boxes, each with 25 items and a photo, is not rate limited', async (t) => {
  const { owner } = await setUpBox(t);
  for (let boxIndex = 0; boxIndex < 60; boxIndex += 1) {
    const box = await owner.createBox({ items: Array(25).fill({ name: 'Mug' }) });
    assertApplied(await uploadPhoto(owner, box.id));
  }
});
