// Fairness, bounds and cancellation in the scan queue.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createScanQueue,
  MAX_QUEUED_SCANS,
  MAX_QUEUED_SCANS_PER_USER,
} from '../../server/detection/createScanQueue.js';

/** A queue whose running scan, by user "a", lasts until `finishRunningScan` is called. */
function createBusyQueue() {
  const queue = createScanQueue();
  const startedUserIds = [];
  let finishRunningScan;
  queue.enqueueScan({ userId: 'a', runScan: () => new Promise((resolve) => (finishRunningScan = resolve)) });
  const enqueueScan = (userId, options) =>
    queue.enqueueScan({ userId, runScan: async () => startedUserIds.push(userId), ...options });
  return { enqueueScan, finishRunningScan, startedUserIds };
}

test('users take turns, however many scans one of them has queued', async () => {
  const { enqueueScan, finishRunningScan, startedUserIds } = createBusyQueue();
  const scans = ['a', 'a', 'a', 'b', 'b', 'c'].map((userId) => enqueueScan(userId));
  finishRunningScan();
  await Promise.all(scans);
  assert.deepEqual(startedUserIds, ['b', 'c', 'a', 'b', 'a', 'a']);
});

test("one user's limit does not affect another user", async () => {
  const { enqueueScan, finishRunningScan } = createBusyQueue();
  for (let index = 0; index < MAX_QUEUED_SCANS_PER_USER; index += 1) enqueueScan('a');
  await assert.rejects(enqueueScan('a'), { code: 'scan_queue_full' });
  const otherScan = enqueueScan('b');
  finishRunningScan();
  await assert.doesNotReject(otherScan);
});

test('a full queue rejects a new user', async () => {
  const { enqueueScan } = createBusyQueue();
  for (let index = 0; index < MAX_QUEUED_SCANS; index += 1) enqueueScan(`user-${index}`);
  await assert.rejects(enqueueScan('b'), { code: 'scan_queue_full' });
});

test('a scan that is aborted while it waits never runs', async () => {
  const { enqueueScan, finishRunningScan, startedUserIds } = createBusyQueue();
  const controller = new AbortController();
  const abortedScan = enqueueScan('b', { signal: controller.signal });
  const laterScan = enqueueScan('c');
  controller.abort(new Error('client disconnected'));
  await assert.rejects(abortedScan, /client disconnected/);
  finishRunningScan();
  await laterScan;
  assert.deepEqual(startedUserIds, ['c']);
});

test('a scan that is already aborted is not queued', async () => {
  const { enqueueScan } = createBusyQueue();
  await assert.rejects(enqueueScan('b', { signal: AbortSignal.abort() }), { name: 'AbortError' });
});

test('a failed scan does not stop the queue', async () => {
  const { enqueueScan, finishRunningScan, startedUserIds } = createBusyQueue();
  const scans = [enqueueScan('b', { runScan: () => Promise.reject(new Error('failed')) }), enqueueScan('c')];
  finishRunningScan();
  await Promise.allSettled(scans);
  assert.deepEqual(startedUserIds, ['c']);
});
