// The /scan route, with a mock detector.
import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { describe, test } from 'node:test';

import { MAX_ATTACHMENT_BYTES, SCAN_TIMEOUT_MS } from '../../domain/limits.js';
import { assertApplied, assertError, assertProperties } from './support/assertions.js';
import { addMember, listFiles, setUpBox, SMALL_JPEG, uploadAttachment } from './support/fixtures.js';

const scanPhoto = (account, fields) => account.uploadFile('/scan', { buffer: SMALL_JPEG, ...fields });

// Emits 'scan' for each call, which stays pending until 'finish' is emitted or its signal aborts.
function createBlockingDetector() {
  const detector = new EventEmitter();
  detector.detectItems = async ({ signal }) => {
    detector.emit('scan', signal);
    await once(detector, 'finish', { signal });
    return [];
  };
  return detector;
}

test("a scan returns the detector's rows", async (t) => {
  const { backend, owner } = await setUpBox(t);
  const rows = [{ name: 'Mug', quantity: 3, isLikely: true, alternatives: [], regions: [] }];
  await backend.setSuggestions(rows);

  assert.deepEqual(await scanPhoto(owner), { status: 200, body: rows });
});

test('a scan stores nothing', async (t) => {
  const { backend, owner, box } = await setUpBox(t);
  assert.equal((await scanPhoto(owner)).status, 200);

  assert.deepEqual(await owner.getBoxes(), [box]);
  assert.deepEqual(listFiles(backend.mediaDirectory), []);
});

test('the detector gets the image, the point and the user', async (t) => {
  const detectItems = t.mock.fn(async () => []);
  const { owner } = await setUpBox(t, { detector: { detectItems } });
  await scanPhoto(owner, { x: 0, y: 0.25 });

  assertProperties(detectItems.mock.calls[0].arguments[0], {
    imageBuffer: SMALL_JPEG,
    point: { x: 0, y: 0.25 },
    userId: owner.user.id,
  });
});

for (const point of [{ x: 0.5 }, { x: 1.5, y: 0 }, { x: 'left', y: 0 }, { x: '', y: '' }]) {
  test(`the point ${JSON.stringify(point)} is rejected`, async (t) => {
    const { owner } = await setUpBox(t);
    assertError(await scanPhoto(owner, point), 400, 'invalid_request');
  });
}

test('a request without a file is rejected', async (t) => {
  const { owner } = await setUpBox(t);
  assertError(await owner.request('POST', '/scan', {}), 400, 'invalid_request');
});

const DETECTION_STATUSES = {
  detector_loading: 503,
  detector_unavailable: 503,
  scan_queue_full: 429,
  invalid_image: 422,
};

for (const [errorCode, status] of Object.entries(DETECTION_STATUSES)) {
  test(`${errorCode} is answered with ${status}`, async (t) => {
    const { backend, owner } = await setUpBox(t);
    await backend.setSuggestions({ errorCode });
    assertError(await scanPhoto(owner), status, errorCode);
  });
}

test('a client disconnect aborts the scan', { timeout: SCAN_TIMEOUT_MS / 2 }, async (t) => {
  const detector = createBlockingDetector();
  const { backend, owner } = await setUpBox(t, { detector });
  const controller = new AbortController();
  const body = new FormData();
  body.set('file', new Blob([SMALL_JPEG]));
  const headers = { Authorization: `Bearer ${owner.token}` };
  const response = fetch(`${backend.url}/scan`, { method: 'POST', headers, body, signal: controller.signal });

  const [signal] = await once(detector, 'scan');
  controller.abort();
  await Promise.all([assert.rejects(response), once(signal, 'abort')]);
  assert.equal(signal.aborted, true);
});

test('a scan is aborted after 30 seconds', async (t) => {
  const detector = createBlockingDetector();
  const { owner } = await setUpBox(t, { detector });
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const response = scanPhoto(owner);
  await once(detector, 'scan');
  t.mock.timers.tick(SCAN_TIMEOUT_MS);

  assertError(await response, 504, 'scan_timeout');
});

describe('the memory budget for uploads', () => {
  const buffer = Buffer.concat([SMALL_JPEG], MAX_ATTACHMENT_BYTES);

  async function fillUserBudget(testContext) {
    const detector = createBlockingDetector();
    const fixture = await setUpBox(testContext, { detector });
    const scans = [];
    for (let index = 0; index < 3; index += 1) {
      scans.push(scanPhoto(fixture.owner, { buffer }));
      await once(detector, 'scan');
    }
    async function finishScans() {
      detector.emit('finish');
      await Promise.all(scans);
    }
    return { ...fixture, finishScans };
  }

  test("rejects a user's upload until the earlier ones finish", async (t) => {
    const { owner, box, finishScans } = await fillUserBudget(t);
    assertError(await uploadAttachment(owner, box.id, { buffer }), 429, 'rate_limited');

    await finishScans();
    assertApplied(await uploadAttachment(owner, box.id, { buffer }));
  });

  test("leaves room for another user's upload", async (t) => {
    const fixture = await fillUserBudget(t);
    assertApplied(await uploadAttachment(await addMember(fixture, 'editor'), fixture.box.id, { buffer }));
    await fixture.finishScans();
  });
});
