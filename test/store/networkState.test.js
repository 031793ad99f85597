// A network state that became stale while the app was in the background.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectIsOnline } from '../../store/index.js';
import { setUpStoreTests } from './support/fixtures.js';

const { backend, createUserWithDevice } = await setUpStoreTests();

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
