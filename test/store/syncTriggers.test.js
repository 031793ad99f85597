// What starts a sync cycle, and how retries back off.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { requestApi } from '../../store/index.js';
import { WRITE_DELAY_MS } from '../../store/sync/createSyncScheduler.js';
import { addBox, importPhoto, listBoxNames, setUpStoreTests } from './support/fixtures.js';

const { backend, createUserWithDevice } = await setUpStoreTests();

const TRIGGERS = {
  'a start': (device) => device.restartApp(),
  'a return to the foreground': (device) => device.enterForeground(),
  'a reconnection': (device) => device.setConnected(true),
};

async function collectRetryDelays(device, cycleCount) {
  const delays = [];
  await device.clock.runTimers(WRITE_DELAY_MS);
  for (let index = 0; index < cycleCount; index += 1) {
    delays.push(...device.clock.getTimerDelays());
    await device.clock.runTimers();
  }
  return delays;
}

for (const [triggerName, fireTrigger] of Object.entries(TRIGGERS)) {
  test(`${triggerName} starts a cycle`, async () => {
    const { account, device } = await createUserWithDevice();
    await account.createBox({ name: 'Remote' });

    await fireTrigger(device);
    await device.clock.runTimers(0);

    assert.ok(listBoxNames(device).includes('Remote'));
  });
}

test('a write starts a cycle after WRITE_DELAY_MS', async () => {
  const { account, device } = await createUserWithDevice();
  await addBox(device, 'Local');

  await device.clock.runTimers(WRITE_DELAY_MS - 1);
  assert.equal((await account.getBoxes()).length, 0);

  await device.clock.runTimers(WRITE_DELAY_MS);
  assert.equal((await account.getBoxes()).length, 1);
});

test('the timer starts a cycle even when the device reports no network', async () => {
  const { account, device } = await createUserWithDevice();
  await account.createBox({ name: 'Remote' });
  device.setConnected(false);

  await device.clock.runTimers(30_000);

  assert.deepEqual(listBoxNames(device), ['Remote']);
});

for (const pathPrefix of ['/boxes', '/photos', '/sync']) {
  test(`retries back off while ${pathPrefix} gets no answer`, async () => {
    const { device } = await createUserWithDevice();
    await backend.setFaults([{ mode: 'disconnect', pathPrefix }]);
    await addBox(device, 'Tools', { addedPhotos: [await importPhoto(device)] });

    const delays = await collectRetryDelays(device, 8);

    assert.deepEqual(delays, [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
  });
}

test('a successful cycle ends the back-off', async () => {
  const { device } = await createUserWithDevice();
  await backend.setFaults([{ mode: 'status', status: 502, count: 1 }]);
  await device.runSync();

  await device.clock.runTimers(1000);

  assert.deepEqual(device.clock.getTimerDelays(), [30_000]);
});

test('an unanswered request outside a cycle schedules a retry', async () => {
  const { device } = await createUserWithDevice();
  await backend.setFaults([{ mode: 'disconnect' }]);

  await assert.rejects(device.dispatch(requestApi({ url: '/health' })), { code: 'network_error' });

  assert.deepEqual(device.clock.getTimerDelays(), [1000]);
});

test('a disposed store leaves no timer or listener', async () => {
  const { device } = await createUserWithDevice();

  await device.stopApp();
  device.enterForeground();

  assert.deepEqual(device.clock.getTimerDelays(), []);
});
