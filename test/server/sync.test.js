// What GET /sync returns for a cursor.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertError, assertProperties } from './support/assertions.js';
import { deleteBoxPermanently, setUpBackend, setUpBox } from './support/fixtures.js';

test('a new account gets a positive cursor and no boxes', async (t) => {
  const account = await (await setUpBackend(t)).createAccount({ isEmailVerified: false });
  const pull = await account.pullChanges();

  assert.ok(pull.cursor > 0);
  assertProperties(pull, { user: account.user, boxes: [], boxRevisions: {}, deletedBoxIds: [], tags: [] });
});

test('a pull returns only the boxes changed after the cursor, and every revision', async (t) => {
  const { owner, box } = await setUpBox(t);
  const { cursor } = await owner.pullChanges();
  const newBox = await owner.createBox();

  assertProperties(await owner.pullChanges(cursor), {
    boxes: [newBox],
    boxRevisions: { [box.id]: box.revision, [newBox.id]: newBox.revision },
  });
});

test('a write after the server clock moved back is still pulled', async (t) => {
  const { backend, owner, boxPath } = await setUpBox(t);
  const { cursor } = await owner.pullChanges();
  await backend.setTime(Date.now() - 3_600_000);
  await owner.request('PATCH', boxPath, { name: 'Renamed' });

  assert.equal((await owner.pullChanges(cursor)).boxes[0].name, 'Renamed');
});

test('a deleted box is reported to its owner', async (t) => {
  const { owner, box } = await setUpBox(t);
  await deleteBoxPermanently(owner, box.id);

  assertProperties(await owner.pullChanges(box.revision), { deletedBoxIds: [box.id], boxRevisions: {} });
});

test('a deleted item is reported with its box', async (t) => {
  const { owner, box, itemPath } = await setUpBox(t);
  await owner.requestOrThrow('DELETE', itemPath);

  assert.deepEqual((await owner.pullChanges(box.revision)).deletedChildIds, [box.items[0].id]);
});

test('a deleted item is not reported to a stranger', async (t) => {
  const { backend, owner, itemPath } = await setUpBox(t);
  const stranger = await backend.createAccount();
  await owner.requestOrThrow('DELETE', itemPath);

  assert.deepEqual((await stranger.pullChanges()).deletedChildIds, []);
});

test('items are ordered by creation time, then by arrival', async (t) => {
  const { owner, box, boxPath } = await setUpBox(t);
  for (const [name, changedAt] of Object.entries({ Z: 2000, A: 2000, M: 1000 })) {
    await owner.request(
      'POST',
      `${boxPath}/items`,
      { id: randomUUID(), name, quantity: 1 },
      { 'Changed-At': changedAt },
    );
  }

  assert.deepEqual(
    (await owner.getBox(box.id)).items.map((item) => item.name),
    ['M', 'Z', 'A', 'Scarf'],
  );
});

test("an item change updates the box's updatedAt", async (t) => {
  const { owner, box, itemPath } = await setUpBox(t);
  await owner.request('PATCH', itemPath, { quantity: 3 });

  assert.ok((await owner.getBox(box.id)).updatedAt > box.updatedAt);
});

test('a favorite is pulled without changing updatedAt', async (t) => {
  const { owner, box, boxPath } = await setUpBox(t);
  await owner.request('PUT', `${boxPath}/favorite`);

  assertProperties((await owner.pullChanges(box.revision)).boxes[0], {
    isFavorite: true,
    updatedAt: box.updatedAt,
  });
});

test('a restored box has its items', async (t) => {
  const { owner, box, boxPath } = await setUpBox(t);
  await owner.requestOrThrow('POST', `${boxPath}/trash`);
  await owner.requestOrThrow('POST', `${boxPath}/restore`);

  assertProperties(await owner.getBox(box.id), { status: 'active', trashedAt: null, items: box.items });
});

test('a malformed cursor is rejected', async (t) => {
  const { owner } = await setUpBox(t);
  assertError(await owner.request('GET', '/sync?since=abc'), 400, 'invalid_request');
});

for (const encoding of ['gzip', 'br']) {
  test(`a pull is compressed with ${encoding} on request`, async (t) => {
    const { backend, owner, boxPath } = await setUpBox(t);
    await owner.request('PATCH', boxPath, { notes: 'Ёлка '.repeat(300) });
    const headers = { Authorization: `Bearer ${owner.token}`, 'Accept-Encoding': encoding };
    const response = await fetch(`${backend.url}/sync`, { headers });

    assert.equal(response.headers.get('Content-Encoding'), encoding);
    assert.deepEqual((await response.json()).boxes, await owner.getBoxes());
  });
}
