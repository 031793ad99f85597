// The life cycle of the inference process, with real child processes and a fake model.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { startInferenceProcess } from '../../server/detection/startInferenceProcess.js';
import { superviseInference } from '../../server/detection/superviseInference.js';
import { waitForStatus } from './support/waitForStatus.js';

const modulePath = new URL('./support/fakeInferenceMain.js', import.meta.url);

/** The first starts fail, one for each of `loadErrorMessages`. */
function createSupervisor(
  testContext,
  { loadErrorMessages = [], scanTimeoutMs, initialRetryDelayMs = 1 } = {},
) {
  const events = [];
  const detector = superviseInference({
    startProcess: (signal) =>
      startInferenceProcess({ modulePath, args: loadErrorMessages.splice(0, 1), signal, scanTimeoutMs }),
    onEvent: (event) => events.push(event),
    initialRetryDelayMs,
  });
  testContext.after(() => detector.close());
  const requestScan = (behavior, options) =>
    detector.detectItems({ imageBuffer: Buffer.from(behavior), userId: 'user', ...options });
  return { detector, events, requestScan };
}

async function createReadySupervisor(testContext, options) {
  const supervisor = createSupervisor(testContext, options);
  await waitForStatus(supervisor.detector, 'ready');
  return supervisor;
}

test('a scan is rejected while the detector loads', async (t) => {
  const { requestScan } = createSupervisor(t);
  await assert.rejects(requestScan('succeed'), { code: 'detector_loading' });
});

test('a scan runs in another process', async (t) => {
  const { requestScan } = await createReadySupervisor(t);
  const [row] = await requestScan('succeed', { point: { x: 0.25, y: 0.5 } });
  assert.deepEqual(row.point, { x: 0.25, y: 0.5 });
  assert.notEqual(row.processId, process.pid);
});

test('a DetectionError keeps its code across the process boundary', async (t) => {
  const { requestScan } = await createReadySupervisor(t);
  await assert.rejects(requestScan('rejectImage'), { name: 'DetectionError', code: 'invalid_image' });
});

test('a crash fails the running scan, and the queued scan runs in a new process', async (t) => {
  const { requestScan } = await createReadySupervisor(t);
  const [crashed, queued] = await Promise.allSettled([requestScan('crash'), requestScan('succeed')]);
  assert.equal(crashed.reason.code, 'detector_unavailable');
  assert.equal(queued.value[0].name, 'Mug');
});

test('a queued scan is rejected when the restart fails', async (t) => {
  const loadErrorMessages = [];
  const { requestScan } = await createReadySupervisor(t, { loadErrorMessages });
  loadErrorMessages.push('out of memory');
  const [, queued] = await Promise.allSettled([requestScan('crash'), requestScan('succeed')]);
  assert.equal(queued.reason.code, 'detector_unavailable');
});

test('a hung process is killed and replaced', async (t) => {
  const { detector, events, requestScan } = await createReadySupervisor(t, { scanTimeoutMs: 50 });
  await assert.rejects(requestScan('blockEventLoop'), {
    code: 'detector_unavailable',
    message: /timeoutMs 50/,
  });
  await waitForStatus(detector, 'ready');
  assert.deepEqual(events, [{ type: 'ready' }, { type: 'ready' }]);
});

test('aborting a running scan frees the same process for the next scan', async (t) => {
  const { requestScan } = await createReadySupervisor(t);
  const [rowBefore] = await requestScan('succeed');
  const controller = new AbortController();
  const abortedScan = requestScan('waitForAbort', { signal: controller.signal });
  await waitForNextTurn();
  controller.abort();
  await assert.rejects(abortedScan, { name: 'AbortError' });
  const [rowAfter] = await requestScan('succeed');
  assert.equal(rowAfter.processId, rowBefore.processId);
});

test('a failed load makes the detector unavailable and reports the cause', async (t) => {
  const { detector, events, requestScan } = createSupervisor(t, {
    loadErrorMessages: ['out of memory'],
    initialRetryDelayMs: 60_000,
  });
  await waitForStatus(detector, 'unavailable');
  assert.match(events[0].error.message, /out of memory/);
  await assert.rejects(requestScan('succeed'), { code: 'detector_unavailable' });
});

test('an unavailable detector retries until it loads', async (t) => {
  const { events } = await createReadySupervisor(t, { loadErrorMessages: ['first', 'second'] });
  assert.deepEqual(
    events.map((event) => event.type),
    ['unavailable', 'unavailable', 'ready'],
  );
});

test('close ends the process', async (t) => {
  const { detector, requestScan } = await createReadySupervisor(t);
  const [{ processId }] = await requestScan('succeed');
  await detector.close();
  assert.throws(() => process.kill(processId, 0), { code: 'ESRCH' });
});
