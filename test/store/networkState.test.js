// The online state, which follows the server's responses when the reported network state is stale or wrong.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectIsOnline } from '../../store/index.js';
import { setUpStoreTests } from './support/fixtures.js';

const { backend, createUserWithDevice } = await setUpStoreTests();

test('a device is offline as soon as it reports no network', async () => {
  const { device } = await createUserWithDevice();

  device.setConnected(false);

  assert.equal(device.select(selectIsOnline), false);
});

test('a device that reports no network is online once the server answers', async () => {
  const { device } = await createUserWithDevice();
  device.setConnected(false);

  await device.clock.runTimers(0);

  assert.equal(device.select(selectIsOnline), true);
});

test('a device that reconnected without an event is online after a return to the foreground', async () => {
  const { device } = await createUserWithDevice();
  device.setConnected(false);

  device.enterForeground();
  await device.clock.runTimers(0);

  assert.equal(device.select(selectIsOnline), true);
});

test('a device that is still disconnected is offline after a return to the foreground', async () => {
  const { device } = await createUserWithDevice();
  device.setConnected(false);
  await backend.setFaults([{ mode: 'disconnect' }]);

  device.enterForeground();
  await device.clock.runTimers(0);

  assert.equal(device.select(selectIsOnline), false);
});
