// Reporting the device's time zone, in which the server validates and sends reminders.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLocalTime } from '../../server/reminders/localTime.js';
import { addBox, setUpStoreTests } from './support/fixtures.js';

const { createUserWithDevice, createBoxOnTwoDevices } = await setUpStoreTests();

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

test("a reminder for today in the device's new time zone is accepted", async () => {
  // These zones are 25 hours apart, so the date in the second is always past in the first.
  const { account, device } = await createUserWithDevice({ isPro: true });
  device.clock.timeZone = 'Pacific/Kiritimati';
  await device.runSync();
  device.clock.timeZone = 'Pacific/Pago_Pago';
  const dueDate = getLocalTime(Date.now(), device.clock.timeZone).date;
  const boxId = await addBox(device, 'Tools', { reminder: { dueDate } });

  await device.runSync();

  assert.equal((await account.getBox(boxId)).reminder?.dueDate, dueDate);
});
