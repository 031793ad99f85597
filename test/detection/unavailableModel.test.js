// What the release and development detectors do when the model files cannot be had.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createDevDetector } from '../../dev/detection/createDevDetector.js';
import { createDetector } from '../../server/detection/createDetector.js';
import { LOCALIZER_FILE } from '../../server/detection/modelFiles.js';
import { createEventReporter } from '../../server/detection/reportDetectorEvent.js';
import { createTemporaryDirectory, SMALL_JPEG } from '../server/support/fixtures.js';
import { startEmptyMirror } from './support/startEmptyMirror.js';
import { waitForStatus } from './support/waitForStatus.js';

const modelUrl = await startEmptyMirror();

function getFirstEvent(testContext, modelDirectory) {
  return new Promise((resolve) => {
    const detector = createDetector({ modelDirectory, modelUrl, onEvent: resolve });
    testContext.after(() => detector.close());
  });
}

function getPrintedLines(events) {
  const lines = [];
  events.forEach(createEventReporter((line) => lines.push(line)));
  return lines;
}

test('a missing model is reported with the cause of the failed download', async (t) => {
  const { error } = await getFirstEvent(t, createTemporaryDirectory());
  assert.match(error.message, /\.onnx is missing .* status 404/);
});

test('a damaged model is reported as damaged', async (t) => {
  const modelDirectory = createTemporaryDirectory();
  writeFileSync(join(modelDirectory, LOCALIZER_FILE.fileName), Buffer.alloc(LOCALIZER_FILE.sizeBytes));
  const { error } = await getFirstEvent(t, modelDirectory);
  assert.match(error.message, /\.onnx is damaged/);
});

test('the terminal shows the cause and the remedy once, however many retries fail', () => {
  const failure = { type: 'unavailable', error: new Error('no route to host') };
  const lines = getPrintedLines([failure, failure, failure]);
  assert.equal(lines.length, 1);
  assert.match(lines[0], /no route to host.*MODEL_DIR/s);
});

test('the terminal shows download progress in steps', () => {
  const events = [1e6, 2e6, 55e6, 56e6, 100e6].map((receivedBytes) => ({
    type: 'progress',
    fileName: 'model.onnx',
    receivedBytes,
    totalBytes: 100e6,
  }));
  assert.deepEqual(getPrintedLines(events), [
    'Downloading model.onnx (100 MB): 0%',
    'Downloading model.onnx (100 MB): 50%',
    'Downloading model.onnx (100 MB): 100%',
  ]);
});

test('the development detector answers with CenterNet and says so', async (t) => {
  const log = t.mock.method(console, 'log', () => {});
  const detector = createDevDetector({
    modelDirectory: createTemporaryDirectory(),
    modelUrl,
  });
  t.after(() => detector.close());
  await waitForStatus(detector, 'ready');
  assert.equal(detector.isFallbackActive(), true);
  assert.match(log.mock.calls.at(-1).arguments[0], /development detector \(CenterNet\)/);
  assert.deepEqual(await detector.detectItems({ imageBuffer: SMALL_JPEG, userId: 'user' }), []);
});
