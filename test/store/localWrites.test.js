// Local-first writes: validation, permissions, replay and what reaches the server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_ATTACHMENT_BYTES } from '../../domain/limits.js';
import {
  createTerm,
  deleteBox,
  deleteTerm,
  restoreBox,
  saveBox,
  selectBoxById,
  selectHasProForBox,
  selectPendingChangeCount,
  selectTerms,
  selectTrashedBoxes,
  setFavorite,
  trashBox,
  updateTerm,
} from '../../store/index.js';
import {
  addBox,
  createItem,
  importAttachment,
  listBoxNames,
  listNames,
  setUpStoreTests,
} from './support/fixtures.js';

const { createUserWithDevice, createSharedBox } = await setUpStoreTests();

function importAttachments(device, attachmentCount) {
  return Promise.all(Array.from({ length: attachmentCount }, () => importAttachment(device)));
}

test('a pending box equals the box that the server later returns', async () => {
  const { account, device } = await createUserWithDevice();
  const tagId = await device.dispatch(createTerm('tag', { name: 'Winter', color: '#112233' }));
  const boxId = await addBox(device, '  Winter   clothes ', {
    fields: { tagIds: [tagId], notes: ' Top shelf ' },
    addedItems: [createItem('Scarf', { quantity: 2, source: 'ai' }), createItem('Hat', { note: 'Red' })],
  });
  await device.dispatch(setFavorite(boxId, true));
  const localBox = device.select(selectBoxById, boxId);

  await device.runSync();

  const omitTimestamps = (box) =>
    JSON.parse(JSON.stringify(box), (key, value) =>
      ['revision', 'createdAt', 'updatedAt'].includes(key) ? undefined : value,
    );
  assert.deepEqual(omitTimestamps(localBox), omitTimestamps(await account.getBox(boxId)));
});

test('a repeated save makes no copy', async () => {
  const { device } = await createUserWithDevice();
  const save = {
    boxId: randomUUID(),
    isNew: true,
    fields: { name: 'Tools' },
    addedItems: [createItem('Saw')],
  };

  await Promise.all([device.dispatch(saveBox(save)), device.dispatch(saveBox(save))]);

  assert.equal(device.select(selectPendingChangeCount), 2);
});

test('one invalid item fails the whole save', async () => {
  const { device } = await createUserWithDevice();
  const addedItems = [createItem('Saw'), createItem('Nail', { quantity: 10_000 })];

  await assert.rejects(addBox(device, 'Tools', { addedItems }), { code: 'invalid_request' });

  assert.equal(device.select(selectPendingChangeCount), 0);
});

test('item updates and removals reach the server', async () => {
  const { account, device } = await createUserWithDevice();
  const [saw, nail] = [createItem('Saw', { note: 'Sharp' }), createItem('Nail')];
  const boxId = await addBox(device, 'Tools', { addedItems: [saw, nail] });

  await device.dispatch(
    saveBox({ boxId, updatedItems: [{ id: saw.id, quantity: 3 }], removedItemIds: [nail.id] }),
  );
  await device.runSync();

  const { items } = await account.getBox(boxId);
  assert.deepEqual(
    items.map(({ name, quantity, note }) => [name, quantity, note]),
    [['Saw', 3, 'Sharp']],
  );
});

test('a viewer cannot edit', async () => {
  const { boxId, device } = await createSharedBox('viewer');
  await assert.rejects(device.dispatch(saveBox({ boxId, fields: { name: 'Mine' } })), { code: 'forbidden' });
});

test('an editor cannot trash', async () => {
  const { boxId, device } = await createSharedBox('editor');
  await assert.rejects(device.dispatch(trashBox(boxId)), { code: 'forbidden' });
});

test('a restored box returns with its items', async () => {
  const { device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools', { addedItems: [createItem('Saw')] });
  await device.dispatch(trashBox(boxId));
  await device.runSync();
  assert.deepEqual(listNames(device.select(selectTrashedBoxes)), ['Tools']);

  await device.dispatch(restoreBox(boxId));

  assert.deepEqual(listBoxNames(device), ['Tools']);
  assert.deepEqual(listNames(device.select(selectBoxById, boxId).items), ['Saw']);
});

test('the number of a deleted box is not reused', async () => {
  const { device } = await createUserWithDevice();
  const deletedBoxId = await addBox(device, 'First');
  await device.dispatch(trashBox(deletedBoxId));
  await device.dispatch(deleteBox(deletedBoxId));
  await device.runSync();

  const boxId = await addBox(device, 'Second');

  assert.equal(device.select(selectBoxById, boxId).number, 2);
});

test('a favorite does not change updatedAt', async () => {
  const { device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools');
  const expectedUpdatedAt = device.select(selectBoxById, boxId).updatedAt;

  await device.dispatch(setFavorite(boxId, true));

  assert.equal(device.select(selectBoxById, boxId).updatedAt, expectedUpdatedAt);
});

test('creating a term with an equal name returns the existing id', async () => {
  const { device } = await createUserWithDevice();
  const expectedId = await device.dispatch(createTerm('location', { name: 'Attic' }));
  assert.equal(await device.dispatch(createTerm('location', { name: ' ATTIC ' })), expectedId);
});

test('a term cannot take the name of another', async () => {
  const { device } = await createUserWithDevice();
  await device.dispatch(createTerm('location', { name: 'Attic' }));
  const termId = await device.dispatch(createTerm('location', { name: 'Garage' }));

  await assert.rejects(device.dispatch(updateTerm('location', termId, { name: 'attic' })), {
    code: 'name_taken',
  });
});

test('term renames and deletions give the same list before and after a sync', async () => {
  const { device } = await createUserWithDevice();
  const renamedId = await device.dispatch(createTerm('category', { name: 'Tols' }));
  const deletedId = await device.dispatch(createTerm('category', { name: 'Toys' }));
  await device.dispatch(updateTerm('category', renamedId, { name: 'Tools' }));
  await device.dispatch(deleteTerm('category', deletedId));
  const localTerms = device.select(selectTerms, 'category');

  await device.runSync();

  assert.deepEqual(listNames(localTerms), ['Tools']);
  assert.deepEqual(device.select(selectTerms, 'category'), localTerms);
});

test('an attachment needs Pro', async () => {
  const { device } = await createUserWithDevice();
  const addedAttachments = await importAttachments(device, 1);
  await assert.rejects(addBox(device, 'Tools', { addedAttachments }), { code: 'pro_required' });
});

test("the owner's Pro counts on a shared box", async () => {
  const { boxId, device } = await createSharedBox('editor', { isPro: true });
  assert.equal(device.select(selectHasProForBox, boxId), true);
});

test("another owner's Pro does not count on a new box", async () => {
  const { device } = await createSharedBox('editor', { isPro: true });
  assert.equal(device.select(selectHasProForBox, randomUUID()), false);
});

test('an eleventh attachment is rejected', async () => {
  const { device } = await createUserWithDevice({ isPro: true });
  const addedAttachments = await importAttachments(device, 11);
  await assert.rejects(addBox(device, 'Tools', { addedAttachments }), { code: 'attachment_limit' });
});

test('an attachment above the size limit is rejected', async () => {
  const { device } = await createUserWithDevice({ isPro: true });
  const addedAttachments = [{ ...(await importAttachment(device)), sizeBytes: MAX_ATTACHMENT_BYTES + 1 }];
  await assert.rejects(addBox(device, 'Tools', { addedAttachments }), { code: 'file_too_large' });
});

test('one of ten attachments can be replaced in one save', async () => {
  const { account, device } = await createUserWithDevice({ isPro: true });
  const attachments = await importAttachments(device, 10);
  const boxId = await addBox(device, 'Tools', { addedAttachments: attachments });
  await device.runSync();

  const addedAttachments = [await importAttachment(device, 'new.pdf')];
  await device.dispatch(saveBox({ boxId, addedAttachments, removedAttachmentIds: [attachments[0].id] }));
  await device.runSync();

  assert.equal((await account.getBox(boxId)).attachments[9].fileName, 'new.pdf');
});

async function createSyncedReminder() {
  const { account, device } = await createUserWithDevice({ isPro: true });
  const boxId = await addBox(device, 'Tools', { reminder: { dueDate: '2099-01-01', note: 'Oil them' } });
  await device.runSync();
  return { account, device, boxId };
}

test('a new reminder reaches the server', async () => {
  const { account, boxId } = await createSyncedReminder();
  assert.equal((await account.getBox(boxId)).reminder.note, 'Oil them');
});

test('a cleared reminder is deleted on the server', async () => {
  const { account, device, boxId } = await createSyncedReminder();

  await device.dispatch(saveBox({ boxId, reminder: null }));
  await device.runSync();

  assert.equal((await account.getBox(boxId)).reminder, null);
});
