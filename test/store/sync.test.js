// The sync cycle against the real server: conflicts, unreliable networks and what the user is told.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { millisecondsInDay } from 'date-fns/constants';

import {
  createTerm,
  dismissRenumberedBox,
  pullChanges,
  saveBox,
  selectBoxById,
  selectHasSynced,
  selectIsOnline,
  selectPendingChangeCount,
  selectRenumberedBoxes,
  selectTerms,
  selectUser,
  updateUser,
} from '../../store/index.js';
import {
  addBox,
  createItem,
  holdNextResponse,
  listBoxNames,
  listNames,
  setUpStoreTests,
  waitForRequest,
} from './support/fixtures.js';

const { backend, createDevice, createUserWithDevice, createSharedBox } = await setUpStoreTests();

async function createBoxOnTwoDevices() {
  const account = await backend.createAccount();
  const { id: boxId, items } = await account.createBox({ name: 'Tools', items: [{ name: 'Saw' }] });
  const [firstDevice, secondDevice] = [await createDevice(account), await createDevice(account)];
  return { account, boxId, itemId: items[0].id, firstDevice, secondDevice };
}

// Resolves, once the server has answered, to the function that lets the pull finish.
async function startDelayedPull(device) {
  const heldResponse = holdNextResponse(device);
  const pull = device.dispatch(pullChanges());
  const releaseResponse = await heldResponse;
  return () => {
    releaseResponse();
    return pull;
  };
}

test('a box created offline reaches a second device after reconnecting', async () => {
  const { account, device } = await createUserWithDevice();
  await backend.setFaults([{ mode: 'disconnect' }]);
  const boxId = await addBox(device, 'Tools', { addedItems: [createItem('Saw'), createItem('Nail')] });
  assert.equal(await device.runSync(), false);
  assert.equal(device.select(selectPendingChangeCount), 3);

  await backend.setFaults([]);
  await device.runSync();

  const secondDevice = await createDevice(account);
  assert.deepEqual(listNames(secondDevice.select(selectBoxById, boxId).items), ['Saw', 'Nail']);
  assert.equal(device.select(selectPendingChangeCount), 0);
});

test('a change whose response was lost does not overwrite a later edit when it is sent again', async () => {
  const { account, boxId, firstDevice } = await createBoxOnTwoDevices();
  firstDevice.clock.skewMs = millisecondsInDay;
  await firstDevice.dispatch(saveBox({ boxId, fields: { name: 'Earlier' } }));
  await backend.setFaults([{ mode: 'dropResponse', method: 'PATCH', count: 1 }]);
  await firstDevice.runSync();
  await account.requestOrThrow('PATCH', `/boxes/${boxId}`, { name: 'Later' });

  await firstDevice.runSync();

  assert.deepEqual(listBoxNames(firstDevice), ['Later']);
});

test('an acknowledged change stays visible while the pull fails', async () => {
  const { device } = await createUserWithDevice();
  await addBox(device, 'Tools');
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/sync' }]);

  await device.runSync();

  assert.deepEqual(listBoxNames(device), ['Tools']);
  assert.equal(device.select(selectPendingChangeCount), 0);
});

test('the pull runs after a failed push', async () => {
  const { account, device } = await createUserWithDevice();
  await addBox(device, 'Local');
  await account.createBox({ name: 'Remote' });
  await backend.setFaults([{ mode: 'disconnect', method: 'POST' }]);

  await device.runSync();

  assert.deepEqual(listBoxNames(device), ['Local', 'Remote']);
});

test('the last write wins per field, whichever device syncs first', async () => {
  const { account, boxId, firstDevice, secondDevice } = await createBoxOnTwoDevices();
  await firstDevice.dispatch(saveBox({ boxId, fields: { name: 'Earlier', notes: 'Kept' } }));
  secondDevice.clock.skewMs = 60_000;
  await secondDevice.dispatch(saveBox({ boxId, fields: { name: 'Later' } }));
  await backend.setTime(Date.now() + 60_000);

  await secondDevice.runSync();
  await firstDevice.runSync();

  const { name, notes } = await account.getBox(boxId);
  assert.deepEqual({ name, notes }, { name: 'Later', notes: 'Kept' });
});

test('a device with a slow clock can overwrite a value that it has seen', async () => {
  const { account, boxId, firstDevice } = await createBoxOnTwoDevices();
  await account.requestOrThrow('PATCH', `/boxes/${boxId}`, { name: 'Earlier' });
  await firstDevice.runSync();
  firstDevice.clock.skewMs = -millisecondsInDay;

  await firstDevice.dispatch(saveBox({ boxId, fields: { name: 'Later' } }));
  await firstDevice.runSync();

  assert.equal((await account.getBox(boxId)).name, 'Later');
});

test('a delete beats a later edit', async () => {
  const { boxId, itemId, firstDevice, secondDevice } = await createBoxOnTwoDevices();
  await firstDevice.dispatch(saveBox({ boxId, removedItemIds: [itemId] }));
  await secondDevice.dispatch(saveBox({ boxId, updatedItems: [{ id: itemId, quantity: 5 }] }));

  await firstDevice.runSync();
  await secondDevice.runSync();

  assert.deepEqual(secondDevice.select(selectBoxById, boxId).items, []);
});

test('two locations created offline with the same name end as one', async () => {
  const { boxId, firstDevice, secondDevice } = await createBoxOnTwoDevices();
  const expectedId = await firstDevice.dispatch(createTerm('location', { name: 'Attic' }));
  const locationId = await secondDevice.dispatch(createTerm('location', { name: 'attic' }));
  await secondDevice.dispatch(saveBox({ boxId, fields: { locationId } }));

  await firstDevice.runSync();
  await secondDevice.runSync();

  assert.deepEqual(listNames(secondDevice.select(selectTerms, 'location')), ['Attic']);
  assert.equal(secondDevice.select(selectBoxById, boxId).locationId, expectedId);
});

test('only the box whose number was taken is renumbered', async () => {
  const { account, device } = await createUserWithDevice();
  const boxIds = [await addBox(device, 'Moved'), await addBox(device, 'Kept')];
  await account.createBox({ name: 'Remote' });

  await device.runSync();

  assert.deepEqual(
    boxIds.map((boxId) => device.select(selectBoxById, boxId).number),
    [3, 2],
  );
});

test('a renumbered box is reported until it is dismissed', async () => {
  const { account, device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Moved');
  await account.createBox({ name: 'Remote' });
  await device.runSync();
  await device.restartApp();
  assert.deepEqual(device.select(selectRenumberedBoxes), [{ boxId, previousNumber: 1 }]);

  await device.dispatch(dismissRenumberedBox(boxId));
  await device.restartApp();

  assert.deepEqual(device.select(selectRenumberedBoxes), []);
});

test("a captive portal's 200 neither acknowledges a change nor empties the local copy", async () => {
  const { firstDevice } = await createBoxOnTwoDevices();
  await addBox(firstDevice, 'Unsent');
  await backend.setFaults([{ mode: 'status', status: 200 }]);

  assert.equal(await firstDevice.runSync(), false);

  assert.equal(firstDevice.select(selectPendingChangeCount), 1);
  assert.deepEqual(listBoxNames(firstDevice), ['Tools', 'Unsent']);
});

test('a JSON 200 from another server is not an acknowledgement', async () => {
  const { device } = await createUserWithDevice();
  await addBox(device, 'Unsent');
  device.interceptRequest = async () => ({ loginRequired: true });

  assert.equal(await device.runSync(), false);

  assert.equal(device.select(selectPendingChangeCount), 1);
});

test('a save completes while every request hangs', async () => {
  const { device } = await createUserWithDevice();
  await backend.setFaults([{ mode: 'hang' }]);
  await addBox(device, 'First');
  device.runSync();
  await waitForRequest(device, '/boxes');

  await addBox(device, 'Second');

  assert.deepEqual(listBoxNames(device), ['First', 'Second']);
});

test('pullChanges does not wait for a hung cycle', async () => {
  const { account, device } = await createUserWithDevice();
  await backend.setFaults([{ mode: 'hang', method: 'POST' }]);
  await addBox(device, 'Local');
  device.runSync();
  await account.createBox({ name: 'Remote' });

  await device.dispatch(pullChanges());

  assert.deepEqual(listBoxNames(device), ['Local', 'Remote']);
});

test('pullChanges rejects at its timeout', async () => {
  const { device } = await createUserWithDevice();
  await backend.setFaults([{ mode: 'hang' }]);
  await assert.rejects(device.dispatch(pullChanges({ timeout: 20 })), { code: 'timeout' });
});

test('a delayed pull response does not replace a newer one', async () => {
  const { account, boxId, firstDevice } = await createBoxOnTwoDevices();
  await account.requestOrThrow('PATCH', `/boxes/${boxId}`, { name: 'Older' });
  const finishPull = await startDelayedPull(firstDevice);
  await account.requestOrThrow('PATCH', `/boxes/${boxId}`, { name: 'Newer' });
  await firstDevice.runSync();

  await finishPull();

  assert.deepEqual(listBoxNames(firstDevice), ['Newer']);
});

test('a delayed pull response does not replace a newer one that was partly stored', async () => {
  const { account, boxId, firstDevice } = await createBoxOnTwoDevices();
  await account.requestOrThrow('PATCH', `/boxes/${boxId}`, { name: 'Older' });
  const finishPull = await startDelayedPull(firstDevice);
  await firstDevice.dispatch(saveBox({ boxId, fields: { name: 'Newer' } }));
  // The box is written and the change is removed; the checkpoint fails.
  firstDevice.deviceStorage.failWriteAfter(2);
  await firstDevice.runSync();

  await finishPull();
  await firstDevice.restartApp();

  assert.deepEqual(listBoxNames(firstDevice), ['Newer']);
});

test('a pull that started before an acknowledgement does not remove that change', async () => {
  const { boxId, firstDevice } = await createBoxOnTwoDevices();
  const finishPull = await startDelayedPull(firstDevice);
  await firstDevice.dispatch(saveBox({ boxId, fields: { name: 'Renamed' } }));
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/sync' }]);
  await firstDevice.runSync();

  await finishPull();

  assert.deepEqual(listBoxNames(firstDevice), ['Renamed']);
});

test('a delayed pull response does not undo a purchase', async () => {
  const { account, device } = await createUserWithDevice();
  const finishPull = await startDelayedPull(device);
  await device.dispatch(updateUser({ ...account.user, isPro: true }));

  await finishPull();

  assert.equal(device.select(selectUser).isPro, true);
});

test('a queue longer than one batch is sent in one cycle', async () => {
  const { account, device } = await createUserWithDevice();
  const addedItems = Array.from({ length: 220 }, (_, index) => createItem(`Item ${index}`));
  const boxId = await addBox(device, 'Screws', { addedItems });

  await device.runSync();

  assert.deepEqual(listNames((await account.getBox(boxId)).items), listNames(addedItems));
});

test('the device is offline while requests get no answer', async () => {
  const { device } = await createUserWithDevice();
  await backend.setFaults([{ mode: 'disconnect' }]);
  await device.runSync();
  assert.equal(device.select(selectIsOnline), false);

  await backend.setFaults([]);
  await device.runSync();

  assert.equal(device.select(selectIsOnline), true);
});

test('selectHasSynced is false until a first pull is stored', async () => {
  await backend.setFaults([{ mode: 'disconnect' }]);
  const { device } = await createUserWithDevice();
  assert.equal(device.select(selectHasSynced), false);

  await backend.setFaults([]);
  await device.runSync();

  assert.equal(device.select(selectHasSynced), true);
});

test("a change of the device's time zone reaches the server", async () => {
  const { account, device } = await createUserWithDevice();
  device.clock.timeZone = 'Asia/Tokyo';

  await device.runSync();

  assert.equal((await account.pullChanges()).user.timeZone, 'Asia/Tokyo');
});

test('a device that stays in its time zone does not overwrite the zone of one that moved', async () => {
  const { account, firstDevice, secondDevice } = await createBoxOnTwoDevices();
  firstDevice.clock.timeZone = 'Asia/Tokyo';
  await firstDevice.runSync();

  await secondDevice.runSync();

  assert.equal((await account.pullChanges()).user.timeZone, 'Asia/Tokyo');
});

test('the user is notified only of a box shared since the first sync', async () => {
  const { owner, member, device } = await createSharedBox('viewer');
  const box = await owner.createBox({ name: 'Camping' });
  await owner.shareBox(box.id, member.email, 'viewer');

  await device.runSync();

  const message = `${owner.email} shared “Camping” with you`;
  assert.deepEqual(device.notifications, [{ userId: member.user.id, message }]);
});

test('the owner is notified once of a failed reminder', async () => {
  const { account, device } = await createUserWithDevice({ isPro: true });
  const boxId = await addBox(device, 'Tools', { reminder: { dueDate: '2099-01-01' } });
  await device.runSync();
  backend.db.run("UPDATE reminders SET state = 'failed' WHERE boxId = ?", boxId);

  for (const notes of ['First revision', 'Second revision']) {
    await account.requestOrThrow('PATCH', `/boxes/${boxId}`, { notes });
    await device.runSync();
  }

  const message = "The reminder email for “Tools” couldn't be sent";
  assert.deepEqual(device.notifications, [{ userId: account.user.id, message }]);
});
