// Changes that the server rejects: they are listed, block nothing, and can be retried or discarded.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  discardRejectedChange,
  retryRejectedChange,
  saveBox,
  selectBoxById,
  selectPendingChangeCount,
  selectRejectedChanges,
} from '../../store/index.js';
import {
  addBox,
  createItem,
  importPhoto,
  listFileNames,
  listNames,
  setUpStoreTests,
} from './support/fixtures.js';

const { backend, createUserWithDevice, createSharedBox } = await setUpStoreTests();

function listRejections(device) {
  return device.select(selectRejectedChanges).map(({ entity, errorCode }) => [entity, errorCode]);
}

async function createRejectedBox() {
  const { account, device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Rejected', {
    addedItems: [createItem('Saw')],
    addedPhotos: [await importPhoto(device)],
  });
  await addBox(device, 'Accepted');
  await backend.setFaults([{ mode: 'status', status: 403, code: 'forbidden', count: 1 }]);
  await device.runSync();
  return { account, device, boxId };
}

test('a 403 for the first of three changes lets the other two sync, and is listed', async () => {
  const { owner, member, boxId, device } = await createSharedBox('editor');
  await device.dispatch(saveBox({ boxId, addedItems: [createItem('Saw')] }));
  await addBox(device, 'Second');
  await addBox(device, 'Third');
  await owner.shareBox(boxId, member.email, 'viewer');

  await device.runSync();

  assert.deepEqual(listNames(await member.getBoxes()).sort(), ['Garage', 'Second', 'Third']);
  assert.deepEqual(listRejections(device), [['item', 'forbidden']]);
  assert.deepEqual(device.select(selectBoxById, boxId).items, []);
});

test("a rejected box creation rejects only that box's other changes", async () => {
  const { account, device } = await createRejectedBox();

  assert.deepEqual(listRejections(device), [
    ['box', 'forbidden'],
    ['item', 'forbidden'],
    ['photo', 'forbidden'],
  ]);
  assert.deepEqual(listNames(await account.getBoxes()), ['Accepted']);
});

test('the user gets one notification for the rejections of a cycle', async () => {
  const { account, device } = await createRejectedBox();
  await device.runSync();
  assert.deepEqual(device.notifications, [{ userId: account.user.id, message: "3 changes couldn't sync" }]);
});

test('after a restart, a retry sends a rejected box with its item and photo', async () => {
  const { account, device, boxId } = await createRejectedBox();
  await device.restartApp();

  await device.dispatch(retryRejectedChange(device.select(selectRejectedChanges)[1].id));
  await device.runSync();

  const { items, photos } = await account.getBox(boxId);
  assert.deepEqual([items.length, photos.length], [1, 1]);
  assert.deepEqual(listRejections(device), []);
});

test('discarding a rejected box removes its changes and its files', async () => {
  const { account, device } = await createRejectedBox();

  await device.dispatch(discardRejectedChange(device.select(selectRejectedChanges)[0].id));

  assert.deepEqual(listRejections(device), []);
  assert.deepEqual(await listFileNames(device, account), []);
});

test('the fifth 500 for one change rejects it, counted across restarts', async () => {
  const { device } = await createUserWithDevice();
  await addBox(device, 'Tools');
  await backend.setFaults([{ mode: 'status', status: 500, method: 'POST' }]);
  for (let index = 0; index < 4; index += 1) await device.runSync();
  await device.restartApp();
  assert.deepEqual(listRejections(device), []);

  await device.runSync();

  assert.deepEqual(listRejections(device), [['box', 'internal_error']]);
});

const RETRYABLE_FAULTS = {
  'our 429': { status: 429 },
  "a proxy's 401": { status: 401, code: null },
  "a proxy's 404": { status: 404, code: null },
  "a proxy's 500": { status: 500, code: null },
};

for (const [faultName, fault] of Object.entries(RETRYABLE_FAULTS)) {
  test(`${faultName} leaves a change pending`, async () => {
    const { device } = await createUserWithDevice();
    await addBox(device, 'Tools');
    await backend.setFaults([{ mode: 'status', ...fault }]);

    for (let index = 0; index < 6; index += 1) await device.runSync();

    assert.equal(device.select(selectPendingChangeCount), 1);
  });
}

test("a proxy's 413 marks the photo as failed", async () => {
  const { device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools', { addedPhotos: [await importPhoto(device)] });
  await backend.setFaults([{ mode: 'status', status: 413, code: null, pathPrefix: '/photos' }]);

  await device.runSync();

  assert.deepEqual(listRejections(device), [['photo', 'payload_too_large']]);
  assert.equal(device.select(selectBoxById, boxId).photos[0].uploadState, 'failed');
});

test('a rejected upload does not count as an update of its box', async () => {
  const { account, device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools', { addedPhotos: [await importPhoto(device)] });
  await backend.setFaults([{ mode: 'status', status: 413, pathPrefix: '/photos' }]);

  await device.runSync();

  assert.equal(device.select(selectBoxById, boxId).updatedAt, (await account.getBox(boxId)).updatedAt);
});

test('an upload whose file is missing is rejected', async () => {
  const { account, device } = await createUserWithDevice();
  await addBox(device, 'Tools', { addedPhotos: [await importPhoto(device)] });
  await device.fileStorage.deleteAllFiles(account.user.id);

  await device.runSync();

  assert.deepEqual(listRejections(device), [['photo', 'file_missing']]);
});
