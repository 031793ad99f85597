// A server that is restored from a backup gets back what a device still has.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { openDatabase } from '../../server/database/openDatabase.js';
import {
  createTerm,
  deleteBox,
  saveBox,
  selectBoxById,
  selectPendingChangeCount,
  selectRejectedChanges,
  selectTrashedBoxes,
  setFavorite,
  trashBox,
} from '../../store/index.js';
import { WRITE_DELAY_MS } from '../../store/sync/createSyncScheduler.js';
import {
  addBox,
  createItem,
  importPhoto,
  listBoxNames,
  listNames,
  setUpStoreTests,
} from './support/fixtures.js';

const { backend, createDevice, createUserWithDevice, createSharedBox, createBoxOnTwoDevices } =
  await setUpStoreTests();

// Resolves to the function that makes the running server use the backup.
async function createBackup(context) {
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'underlid-backup-'));
  const backupPath = path.join(backupDirectory, 'backup.db');
  const originalMethods = { ...backend.db };
  await backend.db.writeSnapshot(backupPath);
  const restoredDatabase = openDatabase(backupPath);

  context.after(async () => {
    Object.assign(backend.db, originalMethods);
    restoredDatabase.close();
    await rm(backupDirectory, { recursive: true });
  });
  return () => Object.assign(backend.db, restoredDatabase);
}

async function createBoxWithLostItem(context) {
  const { account, device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools', { addedItems: [createItem('Saw')] });
  await device.runSync();
  const restoreBackup = await createBackup(context);
  await device.dispatch(saveBox({ boxId, addedItems: [createItem('Nail')] }));
  await device.runSync();
  restoreBackup();
  return { account, device, boxId };
}

async function syncAfterRestore(device) {
  await device.runSync();
  await device.clock.runTimers(WRITE_DELAY_MS);
}

test('a box that the restored server lacks is sent again whole', async (context) => {
  const { account, device } = await createUserWithDevice();
  const restoreBackup = await createBackup(context);
  const locationId = await device.dispatch(createTerm('location', { name: 'Attic' }));
  const boxId = await addBox(device, 'Tools', {
    fields: { locationId },
    addedItems: [createItem('Saw')],
    addedPhotos: [await importPhoto(device)],
  });
  await device.dispatch(setFavorite(boxId, true));
  await device.dispatch(trashBox(boxId));
  await device.runSync();

  restoreBackup();
  await syncAfterRestore(device);

  const box = await account.getBox(boxId);
  assert.deepEqual(
    [box.number, box.locationId, listNames(box.items), box.photos.length, box.isFavorite, box.status],
    [1, locationId, ['Saw'], 1, true, 'trashed'],
  );
});

test('a pending change to a lost box is applied after its recovery', async (context) => {
  const { account, device } = await createUserWithDevice();
  const restoreBackup = await createBackup(context);
  const boxId = await addBox(device, 'Tools');
  await device.runSync();
  await device.dispatch(saveBox({ boxId, fields: { name: 'Renamed' } }));

  restoreBackup();
  await syncAfterRestore(device);

  assert.equal((await account.getBox(boxId)).name, 'Renamed');
  assert.deepEqual([device.select(selectRejectedChanges), device.notifications], [[], []]);
});

test('a box that was acknowledged but never pulled is recovered', async (context) => {
  const { account, device } = await createUserWithDevice();
  const restoreBackup = await createBackup(context);
  await addBox(device, 'Tools');
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/sync', count: 1 }]);
  await device.runSync();

  restoreBackup();
  await syncAfterRestore(device);

  assert.deepEqual(listNames(await account.getBoxes()), ['Tools']);
});

test('items added to an older box since the backup are sent again', async (context) => {
  const { account, device, boxId } = await createBoxWithLostItem(context);

  await syncAfterRestore(device);

  assert.deepEqual(listNames((await account.getBox(boxId)).items), ['Saw', 'Nail']);
});

const WRITES_AFTER_RESTORE = {
  "the device's own pending change": ({ device, boxId }) =>
    device.dispatch(saveBox({ boxId, fields: { name: 'Renamed' } })),
  "another device's change": ({ account, boxId }) =>
    account.requestOrThrow('PUT', `/boxes/${boxId}/favorite`),
  'a change of Pro': ({ account }) => backend.setPro(account.email, true),
};

for (const [description, writeToBox] of Object.entries(WRITES_AFTER_RESTORE)) {
  test(`a lost item is sent again after ${description} has advanced the box's revision`, async (context) => {
    const { account, device, boxId } = await createBoxWithLostItem(context);

    await writeToBox({ account, device, boxId });
    await syncAfterRestore(device);

    assert.deepEqual(listNames((await account.getBox(boxId)).items), ['Saw', 'Nail']);
  });
}

test('a second device sends the photo that the first one never downloaded', async (context) => {
  const { account, device } = await createUserWithDevice();
  const restoreBackup = await createBackup(context);
  const boxId = await addBox(device, 'Tools', { addedPhotos: [await importPhoto(device)] });
  await device.runSync();
  const deviceWithoutPhoto = await createDevice(account);

  restoreBackup();
  await syncAfterRestore(deviceWithoutPhoto);
  await syncAfterRestore(device);

  assert.equal((await account.getBox(boxId)).photos.length, 1);
});

test("an editor's device sends its lost photo again", async (context) => {
  const { owner, boxId, device } = await createSharedBox('editor');
  const restoreBackup = await createBackup(context);
  await device.dispatch(saveBox({ boxId, addedPhotos: [await importPhoto(device)] }));
  await device.runSync();

  restoreBackup();
  await syncAfterRestore(device);

  assert.equal((await owner.getBox(boxId)).photos.length, 1);
});

test("a viewer's device queues nothing for a lost item", async (context) => {
  const { owner, boxId, device } = await createSharedBox('viewer');
  const restoreBackup = await createBackup(context);
  await owner.requestOrThrow('POST', `/boxes/${boxId}/items`, createItem('Saw'));
  await device.runSync();

  restoreBackup();
  await device.runSync();

  assert.equal(device.select(selectPendingChangeCount), 0);
});

test('an item deleted on another device is not mistaken for a lost one', async () => {
  const { account, boxId, itemId, firstDevice } = await createBoxOnTwoDevices();
  await account.requestOrThrow('DELETE', `/boxes/${boxId}/items/${itemId}`);

  await firstDevice.runSync();

  assert.deepEqual(firstDevice.select(selectBoxById, boxId).items, []);
});

test("a member's device returns to the restored version of a shared box", async (context) => {
  const { owner, boxId, device } = await createSharedBox('viewer');
  const restoreBackup = await createBackup(context);
  await owner.requestOrThrow('PATCH', `/boxes/${boxId}`, { name: 'Renamed' });
  await device.runSync();

  restoreBackup();
  await syncAfterRestore(device);

  assert.deepEqual(listBoxNames(device), ['Garage']);
});

test('a box deleted on another device is not mistaken for a lost one', async () => {
  const { account, device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools');
  await device.dispatch(trashBox(boxId));
  await device.runSync();
  const secondDevice = await createDevice(account);
  await secondDevice.dispatch(deleteBox(boxId));
  await secondDevice.runSync();

  await device.runSync();

  assert.deepEqual(device.select(selectTrashedBoxes), []);
});
