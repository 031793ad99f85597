// Concurrent writes from two devices: fields, deletions, term names and box numbers.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { millisecondsInDay } from 'date-fns/constants';

import {
  createTerm,
  dismissRenumberedBox,
  saveBox,
  selectBoxById,
  selectRenumberedBoxes,
  selectTerms,
} from '../../store/index.js';
import { addBox, listBoxNames, listNames, setUpStoreTests } from './support/fixtures.js';

const { backend, createUserWithDevice, createBoxOnTwoDevices } = await setUpStoreTests();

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
