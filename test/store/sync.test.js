// The sync cycle against the real server: outages, hung requests and delayed responses.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  pullChanges,
  saveBox,
  selectBoxById,
  selectHasSynced,
  selectIsOnline,
  selectPendingChangeCount,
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

const { backend, createDevice, createUserWithDevice, createBoxOnTwoDevices } = await setUpStoreTests();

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

test("a captive portal's 200 neither acknowledges a change nor empties the local copy", async () => {
  const { firstDevice } = await createBoxOnTwoDevices();
  await addBox(firstDevice, 'Pending');
  await backend.setFaults([{ mode: 'status', status: 200 }]);

  assert.equal(await firstDevice.runSync(), false);

  assert.equal(firstDevice.select(selectPendingChangeCount), 1);
  assert.deepEqual(listBoxNames(firstDevice), ['Pending', 'Tools']);
});

test('a JSON 200 from another server is not an acknowledgement', async () => {
  const { device } = await createUserWithDevice();
  await addBox(device, 'Pending');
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
  // The skew exceeds the error that latency causes in the device's server offset.
  firstDevice.clock.skewMs = 60_000;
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
