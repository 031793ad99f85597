// Device storage: restarts, failures, and costs that do not grow with the inventory.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createTerm,
  deleteDraft,
  initializeStore,
  saveBox,
  saveDraft,
  selectActiveBoxes,
  selectBoxById,
  selectDraft,
  selectDrafts,
  selectPendingChangeCount,
  selectSessionStatus,
  selectSortMode,
  selectTermsById,
  selectUser,
  setSortMode,
} from '../../store/index.js';
import {
  addBox,
  createItem,
  importPhoto,
  listBoxNames,
  listNames,
  setUpStoreTests,
} from './support/fixtures.js';
import { insertBoxes } from './support/insertBoxes.js';

const { backend, createDevice, createUserWithDevice } = await setUpStoreTests();

async function createInventory(boxCount, itemsPerBox) {
  const account = await backend.createAccount();
  const boxIds = insertBoxes(backend.db, account.user, { boxCount, itemsPerBox });
  return { boxIds, device: await createDevice(account) };
}

test('500 boxes of 30 items load after a restart, under a 2 MB limit per value', async () => {
  const { device } = await createInventory(500, 30);

  await device.restartApp();

  const boxes = device.select(selectActiveBoxes);
  assert.equal(boxes.length, 500);
  assert.equal(boxes.flatMap((box) => box.items).length, 15_000);
});

test('a save writes as many bytes at 600 boxes as at 60', async () => {
  async function measureSaveBytes(boxCount) {
    const { boxIds, device } = await createInventory(boxCount, 2);
    const initialBytes = device.deviceStorage.getWrittenBytes();
    await device.dispatch(saveBox({ boxId: boxIds[0], addedItems: [createItem('Saw')] }));
    return device.deviceStorage.getWrittenBytes() - initialBytes;
  }

  assert.equal(await measureSaveBytes(600), await measureSaveBytes(60));
});

test('an idle sync writes at most the checkpoint', async (context) => {
  const { device } = await createInventory(60, 2);
  const { mock } = context.mock.method(device.deviceStorage, 'writeEntries');

  assert.equal(await device.runSync(), true);

  const writtenKeys = mock.calls.flatMap((call) => call.arguments[0]).map(([key]) => key);
  assert.deepEqual(
    writtenKeys.filter((key) => !key.endsWith('/checkpoint')),
    [],
  );
});

test('an idle sync changes nothing that lists select', async () => {
  const { device } = await createInventory(3, 2);
  await device.dispatch(createTerm('location', { name: 'Attic' }));
  await device.runSync();
  const selectors = [selectActiveBoxes, selectTermsById, selectUser];
  const expectedValues = selectors.map((selector) => device.select(selector));

  await device.runSync();

  selectors.forEach((selector, index) => assert.equal(device.select(selector), expectedValues[index]));
});

test('synced and pending boxes keep their identity when another box is saved', async () => {
  const { boxIds, device } = await createInventory(2, 2);
  const observedIds = [boxIds[0], await addBox(device, 'Pending', { addedItems: [createItem('Saw')] })];
  const expectedBoxes = observedIds.map((boxId) => device.select(selectBoxById, boxId));

  await device.dispatch(saveBox({ boxId: boxIds[1], fields: { name: 'Renamed' } }));

  for (const expectedBox of expectedBoxes) {
    assert.equal(device.select(selectBoxById, expectedBox.id), expectedBox);
  }
});

test('the queue keeps its order across a restart', async () => {
  const { device } = await createUserWithDevice();
  const addedItems = Array.from({ length: 12 }, (_, index) => createItem(`Item ${index}`));
  const boxId = await addBox(device, 'Tools', { addedItems });

  await device.restartApp();

  assert.deepEqual(listNames(device.select(selectBoxById, boxId).items), listNames(addedItems));
});

for (const successfulWriteCount of [0, 1, 2, 3]) {
  test(`a save that fails after ${successfulWriteCount} of its 4 writes leaves nothing`, async () => {
    const { device } = await createUserWithDevice();
    device.deviceStorage.failWriteAfter(successfulWriteCount);
    const addedItems = [createItem('Saw'), createItem('Nail')];
    await assert.rejects(addBox(device, 'Failed', { addedItems }), { code: 'storage_error' });

    await addBox(device, 'Saved');
    await device.restartApp();

    assert.deepEqual(listBoxNames(device), ['Saved']);
    assert.equal(device.select(selectPendingChangeCount), 1);
  });
}

test('repeating a save after a storage failure uploads one photo', async () => {
  const { account, device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools');
  const save = { boxId, addedPhotos: [await importPhoto(device)] };
  device.deviceStorage.failWriteAfter(0);
  await assert.rejects(device.dispatch(saveBox(save)), { code: 'storage_error' });

  await device.dispatch(saveBox(save));
  await device.runSync();

  assert.equal((await account.getBox(boxId)).photos.length, 1);
});

test('a pull that is interrupted while it is stored is repeated', async () => {
  const { account, device } = await createUserWithDevice();
  for (const name of ['A', 'B', 'C']) await account.createBox({ name });
  device.deviceStorage.failWriteAfter(2);
  assert.equal(await device.runSync(), false);

  await device.restartApp();
  await device.runSync();

  assert.deepEqual(listBoxNames(device), ['A', 'B', 'C']);
});

test('a failed read is reported, and a second attempt loads everything', async () => {
  const { device } = await createUserWithDevice();
  await addBox(device, 'Tools');
  device.deviceStorage.failNextRead();
  await device.restartApp();
  assert.equal(device.select(selectSessionStatus), 'loadFailed');

  await device.dispatch(initializeStore());

  assert.deepEqual(listBoxNames(device), ['Tools']);
});

test('data in an unknown format version is neither loaded nor modified', async () => {
  const { device } = await createUserWithDevice();
  device.deviceStorage.values.set('underlid/formatVersion', '2');
  const expectedValues = new Map(device.deviceStorage.values);

  await device.restartApp();

  assert.equal(device.select(selectSessionStatus), 'loadFailed');
  assert.deepEqual(device.deviceStorage.values, expectedValues);
});

test('the sort mode survives a restart', async () => {
  const device = await createDevice();
  await device.dispatch(setSortMode('name'));

  await device.restartApp();

  assert.equal(device.select(selectSortMode), 'name');
});

test('a burst of draft saves stores the last one in one write', async (context) => {
  const { device } = await createUserWithDevice();
  const { mock } = context.mock.method(device.deviceStorage, 'writeEntries');

  await Promise.all(
    ['T', 'To', 'Tools'].map((name) => device.dispatch(saveDraft('box/new', { data: { name } }))),
  );
  await device.restartApp();

  assert.deepEqual(device.select(selectDraft, 'box/new').data, { name: 'Tools' });
  assert.equal(mock.callCount(), 1);
});

test('a deleted draft does not return after a restart', async () => {
  const { device } = await createUserWithDevice();
  await device.dispatch(saveDraft('form', { data: 'Tools' }));

  await device.dispatch(deleteDraft('form'));
  await device.restartApp();

  assert.deepEqual(device.select(selectDrafts), {});
});
