// The timing and geometry rules that choose one code from the camera's events.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, mock, test } from 'node:test';

import * as fc from 'fast-check';

import { formatQrPayload } from '../../domain/qrPayload.js';
import {
  BATCH_DURATIONS_MS,
  createCodeSelector,
  IDLE_TIMEOUT_MS,
} from '../../utils/labelScan/createCodeSelector.js';

const VIEW_SIZE = { width: 390, height: 844 };
const FRAME_INTERVAL_MS = 33;

function createResult(data, { x = 0, y = 0, side = 60 } = {}) {
  const origin = { x: (VIEW_SIZE.width - side) / 2 + x, y: (VIEW_SIZE.height - side) / 2 + y };
  return { data, bounds: { origin, size: { width: side, height: side } } };
}

function createLabel(position) {
  const boxId = randomUUID();
  return { boxId, ...createResult(formatQrPayload(boxId), position) };
}

function startSelector(captureResults) {
  const selector = createCodeSelector();
  const selectedIds = [];
  const options = {
    viewSize: VIEW_SIZE,
    captureResults,
    onSelect: (code) => selectedIds.push(code.boxId),
    onCandidateChange() {},
  };
  selector.start(options);

  function emitFrames(results, durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      results.forEach(selector.addResult);
      mock.timers.tick(FRAME_INTERVAL_MS);
    }
  }

  return { selector, options, selectedIds, emitFrames };
}

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.timers.reset());

test('a label that covers the center is selected with no delay', () => {
  const { selector, selectedIds } = startSelector();
  const label = createLabel({ x: 20 });
  selector.addResult(label);
  mock.timers.tick(1);
  assert.deepEqual(selectedIds, [label.boxId]);
});

test('the nearest of stacked labels is selected once, in any event order', () => {
  const gridCells = [-1, 0, 1].flatMap((column) => [-2, -1, 0, 1, 2].map((row) => ({ column, row })));
  const neighborCells = gridCells.filter(({ column, row }) => column !== 0 || row !== 0);
  const aimError = fc.integer({ min: -49, max: 49 });

  fc.assert(
    fc.property(fc.shuffledSubarray(neighborCells), fc.nat(), aimError, aimError, (cells, index, x, y) => {
      const { selectedIds, emitFrames } = startSelector();
      const target = createLabel({ x, y });
      const neighbors = cells.map(({ column, row }) =>
        createLabel({ x: x + 100 * column, y: y + 100 * row }),
      );
      emitFrames(neighbors.toSpliced(index % (cells.length + 1), 0, target), 1000);
      assert.deepEqual(selectedIds, [target.boxId]);
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('a distant neighbor is never selected while the aimed label is unreadable', () => {
  const { selectedIds, emitFrames } = startSelector();
  emitFrames([createLabel({ y: -300 })], 10_000);
  assert.deepEqual(selectedIds, []);
});

test('neither of two labels outside the frame is selected', () => {
  const { selectedIds, emitFrames } = startSelector();
  emitFrames([createLabel({ y: -150 }), createLabel({ y: 200 })], 10_000);
  assert.deepEqual(selectedIds, []);
});

test('a lone label that stays just outside the frame is selected', () => {
  const { selectedIds, emitFrames } = startSelector();
  const label = createLabel({ y: -150 });
  emitFrames([label], 1000);
  assert.deepEqual(selectedIds, [label.boxId]);
});

test('a label that passes outside the frame is not selected', () => {
  const { selectedIds, emitFrames } = startSelector();
  emitFrames([createLabel({ y: -150 })], 300);
  emitFrames([], 2000);
  assert.deepEqual(selectedIds, []);
});

test('a label with empty bounds loses to one inside the frame', () => {
  const { selectedIds, emitFrames } = startSelector();
  const label = createLabel({ y: 80 });
  emitFrames([createLabel({ side: 0 }), label], 1000);
  assert.deepEqual(selectedIds, [label.boxId]);
});

test('a foreign code is not reported when a label is decoded shortly after it', () => {
  const { selectedIds, emitFrames } = startSelector();
  const label = createLabel({ y: 100 });
  emitFrames([createResult('shipping code')], 300);
  emitFrames([createResult('shipping code'), label], 1000);
  assert.deepEqual(selectedIds, [label.boxId]);
});

test('a foreign code is not reported while the label beside it is intermittently unreadable', () => {
  const { selectedIds, emitFrames } = startSelector();
  const label = createLabel({ y: 100 });
  emitFrames([createResult('shipping code'), label], 500);
  emitFrames([createResult('shipping code')], 300);
  emitFrames([createResult('shipping code'), label], 500);
  assert.deepEqual(selectedIds, [label.boxId]);
});

test('a label is selected again after it has left the view', () => {
  const { selectedIds, emitFrames } = startSelector();
  const label = createLabel();
  emitFrames([label], 100);
  emitFrames([], IDLE_TIMEOUT_MS);
  emitFrames([label], 100);
  assert.deepEqual(selectedIds, [label.boxId, label.boxId]);
});

test('time without a running camera does not count as out of view', () => {
  const { selector, options, selectedIds, emitFrames } = startSelector();
  const label = createLabel();
  emitFrames([label], 100);
  selector.stop();
  mock.timers.tick(10 * IDLE_TIMEOUT_MS);
  selector.start(options);
  emitFrames([label], 10 * IDLE_TIMEOUT_MS);
  assert.deepEqual(selectedIds, [label.boxId]);
});

test('a label that reaches the center does not wait for a capture in progress', () => {
  const { selectedIds, emitFrames } = startSelector(() => new Promise(() => {}));
  const label = createLabel();
  emitFrames([createLabel({ y: 100 })], 2 * BATCH_DURATIONS_MS.frame);
  emitFrames([label], FRAME_INTERVAL_MS);
  assert.deepEqual(selectedIds, [label.boxId]);
});

test('a capture that finishes after the camera stops selects nothing', async () => {
  const capture = Promise.resolve([createLabel()]);
  const { selector, selectedIds, emitFrames } = startSelector(() => capture);
  emitFrames([createLabel({ y: 100 })], 2 * BATCH_DURATIONS_MS.frame);
  selector.stop();
  await capture;
  assert.deepEqual(selectedIds, []);
});
