// Categories, locations and tags: merging, renaming, deletion and visibility.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError, assertProperties } from './support/assertions.js';
import { addMember, setUpBox } from './support/fixtures.js';

const getTagNames = async (account) => (await account.pullChanges()).tags.map((tag) => tag.name);

test('terms whose names differ only in case and spacing end as one', async (t) => {
  const { owner } = await setUpBox(t);
  await owner.createTerm('tags', { name: 'Ёлка' });
  await owner.createTerm('tags', { name: ' ёлка ' });

  assert.deepEqual(await getTagNames(owner), ['Ёлка']);
});

test('a reference to a merged term resolves to the surviving term', async (t) => {
  const { owner } = await setUpBox(t);
  const tagId = await owner.createTerm('tags', { name: 'Fragile' });
  const aliasId = await owner.createTerm('tags', { name: 'fragile' });

  assert.deepEqual((await owner.createBox({ tagIds: [aliasId, tagId] })).tagIds, [tagId]);
});

test('a rename to a name in use is rejected and changes nothing', async (t) => {
  const { owner } = await setUpBox(t);
  await owner.createTerm('tags', { name: 'Fragile' });
  const tagId = await owner.createTerm('tags', { name: 'Heavy' });

  assertError(await owner.request('PATCH', `/tags/${tagId}`, { name: 'FRAGILE' }), 409, 'name_taken');
  assert.deepEqual(await getTagNames(owner), ['Fragile', 'Heavy']);
});

test('a rename may change only the letter case', async (t) => {
  const { owner } = await setUpBox(t);
  const tagId = await owner.createTerm('tags', { name: 'fragile' });
  await owner.request('PATCH', `/tags/${tagId}`, { name: 'Fragile' });

  assert.deepEqual(await getTagNames(owner), ['Fragile']);
});

test('deleting a term clears it from its boxes', async (t) => {
  const { owner } = await setUpBox(t);
  const locationId = await owner.createTerm('locations', { name: 'Attic' });
  const tagIds = [
    await owner.createTerm('tags', { name: 'A' }),
    await owner.createTerm('tags', { name: 'B' }),
  ];
  const box = await owner.createBox({ locationId, tagIds });
  await owner.request('DELETE', `/locations/${locationId}`);
  await owner.request('DELETE', `/tags/${tagIds[0]}`);

  assertProperties((await owner.pullChanges(box.revision)).boxes[0], {
    locationId: null,
    tagIds: [tagIds[1]],
  });
});

test('a deleted term cannot be created again', async (t) => {
  const { owner } = await setUpBox(t);
  const id = await owner.createTerm('tags', { name: 'A' });
  await owner.request('DELETE', `/tags/${id}`);

  assertError(await owner.request('POST', '/tags', { id, name: 'A' }), 410, 'deleted');
});

test("references to deleted terms, other kinds and other users' terms are dropped", async (t) => {
  const { backend, owner } = await setUpBox(t);
  const deletedId = await owner.createTerm('tags', { name: 'A' });
  await owner.request('DELETE', `/tags/${deletedId}`);
  const locationId = await owner.createTerm('locations', { name: 'B' });
  const foreignId = await (await backend.createAccount()).createTerm('tags', { name: 'C' });

  assert.deepEqual((await owner.createBox({ tagIds: [deletedId, locationId, foreignId] })).tagIds, []);
});

for (const [role, expectedNames] of Object.entries({
  viewer: ['Assigned'],
  editor: ['Assigned', 'Unassigned'],
})) {
  test(`a member with the ${role} role gets the tags: ${expectedNames.join(', ')}`, async (t) => {
    const fixture = await setUpBox(t);
    const { owner, boxPath } = fixture;
    await owner.createTerm('tags', { name: 'Unassigned' });
    await owner.request('PATCH', boxPath, { tagIds: [await owner.createTerm('tags', { name: 'Assigned' })] });

    assert.deepEqual(await getTagNames(await addMember(fixture, role)), expectedNames);
  });
}

test("a stranger gets none of an owner's terms", async (t) => {
  const { backend, owner } = await setUpBox(t);
  await owner.createTerm('tags', { name: 'Private' });

  assert.deepEqual(await getTagNames(await backend.createAccount()), []);
});
