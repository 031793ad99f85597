// Downloading and verifying model files, against a loopback HTTP server.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { ensureModelFiles } from '../../server/detection/ensureModelFiles.js';
import { createTemporaryDirectory } from '../server/support/fixtures.js';
import { startLoopbackServer } from '../support/backend/startLoopbackServer.js';

const CONTENT = 'first part, second part';
const RESPONSES = {
  '/model.part0': (response) => response.end('first part, '),
  '/model.part1': (response) => response.end('second part'),
  '/mirror/model.onnx': (response) => response.end(CONTENT),
};

/** `sendSecondPart` replaces the response for the second part. */
async function setUpDownload(testContext, sendSecondPart = RESPONSES['/model.part1']) {
  const responses = { ...RESPONSES, '/model.part1': sendSecondPart };
  const requestedPaths = [];
  const server = await startLoopbackServer((request, response) => {
    requestedPaths.push(request.url);
    responses[request.url](response);
  });
  testContext.after(() => server.close());

  const modelDirectory = createTemporaryDirectory();
  const modelFile = {
    fileName: 'model.onnx',
    sizeBytes: CONTENT.length,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
    partUrls: [`${server.url}/model.part0`, `${server.url}/model.part1`],
  };
  const events = [];
  const ensureFile = (options) =>
    ensureModelFiles([modelFile], { modelDirectory, onEvent: (event) => events.push(event), ...options });
  return {
    ensureFile,
    events,
    requestedPaths,
    server,
    modelDirectory,
    filePath: join(modelDirectory, 'model.onnx'),
  };
}

test('parts are joined in order', async (t) => {
  const { ensureFile, filePath } = await setUpDownload(t);
  await ensureFile();
  assert.equal(readFileSync(filePath, 'utf8'), CONTENT);
});

test('progress counts the bytes of all parts', async (t) => {
  const { ensureFile, events } = await setUpDownload(t);
  await ensureFile();
  assert.deepEqual(events.at(-1), {
    type: 'progress',
    fileName: 'model.onnx',
    receivedBytes: 23,
    totalBytes: 23,
  });
});

test('a mirror is asked for the whole file by name', async (t) => {
  const { ensureFile, requestedPaths, server } = await setUpDownload(t);
  await ensureFile({ modelUrl: `${server.url}/mirror/` });
  assert.deepEqual(requestedPaths, ['/mirror/model.onnx']);
});

test('a damaged file is replaced', async (t) => {
  const { ensureFile, filePath } = await setUpDownload(t);
  writeFileSync(filePath, CONTENT.toUpperCase());
  await ensureFile();
  assert.equal(readFileSync(filePath, 'utf8'), CONTENT);
});

test('a complete read-only directory needs no request and no write', async (t) => {
  const { ensureFile, filePath, modelDirectory, requestedPaths } = await setUpDownload(t);
  writeFileSync(filePath, CONTENT, { mode: 0o444 });
  chmodSync(modelDirectory, 0o555);
  t.after(() => chmodSync(modelDirectory, 0o755));
  const { mtimeMs } = statSync(modelDirectory);
  await ensureFile();
  assert.deepEqual(requestedPaths, []);
  assert.equal(statSync(modelDirectory).mtimeMs, mtimeMs);
});

const FAILURES = [
  ['a wrong hash', (response) => response.end('SECOND PART'), /has SHA-256 \w+, expected/],
  ['an error status', (response) => response.writeHead(404).end(), /model\.part1 returned status 404/],
  ['an oversized body', (response) => response.end('x'.repeat(1000)), /exceeds sizeBytes 23/],
  [
    'a dropped connection',
    (response) => response.write('sec', () => response.destroy()),
    /could not be downloaded/,
  ],
];

for (const [description, sendSecondPart, expectedMessage] of FAILURES) {
  test(`${description} is reported and leaves no file`, async (t) => {
    const { ensureFile, modelDirectory } = await setUpDownload(t, sendSecondPart);
    await assert.rejects(ensureFile(), expectedMessage);
    assert.deepEqual(readdirSync(modelDirectory), []);
  });
}

test('an aborted download leaves no file', async (t) => {
  const controller = new AbortController();
  const { ensureFile, modelDirectory } = await setUpDownload(t, () => controller.abort());
  await assert.rejects(ensureFile({ signal: controller.signal }), /aborted/);
  assert.deepEqual(readdirSync(modelDirectory), []);
});
