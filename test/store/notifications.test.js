// Notifications about pulled boxes.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addBox, setUpStoreTests } from './support/fixtures.js';

const { backend, createUserWithDevice, createSharedBox } = await setUpStoreTests();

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
