// server/main.js and the maintenance commands, as real processes on a file database.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, watch } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';

import Database from 'better-sqlite3';

import { TEST_ACCOUNTS } from '../../dev/server/testAccounts.js';
import { getDataPaths } from '../../server/settings.js';
import { startReleaseServer } from '../support/startReleaseServer.js';
import { assertApplied, assertError, assertProperties } from './support/assertions.js';
import {
  createTemporaryDirectory,
  listFiles,
  SMALL_JPEG,
  uploadAttachment,
  uploadPhoto,
} from './support/fixtures.js';

async function setUpServer(testContext, dataDirectory = createTemporaryDirectory()) {
  const server = await startReleaseServer({ DATA_DIR: dataDirectory });
  testContext.after(() => server.stop());
  return { server, ...getDataPaths(dataDirectory) };
}

function runServerCommand(dataDirectory, name, ...args) {
  return promisify(execFile)(process.execPath, [`server/commands/${name}.js`, ...args], {
    env: { DATA_DIR: dataDirectory },
  });
}

test('the server exits with an error that names a missing SMTP_URL', async () => {
  await assert.rejects(
    startReleaseServer({ DATA_DIR: createTemporaryDirectory(), SMTP_URL: '' }),
    /code 1: SMTP_URL must name/,
  );
});

test('the server stops on a database from a newer release', async () => {
  const { dataDirectory, databasePath } = getDataPaths(createTemporaryDirectory());
  new Database(databasePath).exec('PRAGMA user_version = 999').close();

  await assert.rejects(startReleaseServer({ DATA_DIR: dataDirectory }), /schema version 999 is newer/);
});

test('SIGTERM ends the server with exit code 0', async (t) => {
  const { server } = await setUpServer(t);
  await server.createClient().requestOrThrow('GET', '/health');
  assert.equal(await server.stop(), 0);
});

test('the server has no test login', async (t) => {
  const { server } = await setUpServer(t);
  const response = await server.createClient().request('POST', '/auth/signin', TEST_ACCOUNTS[0]);

  assertError(response, 401, 'invalid_credentials');
});

test('the server has no fake purchase verifier', async (t) => {
  const { server } = await setUpServer(t);
  const account = await server.signUp('ada@example.com');

  assertError(
    await account.request('POST', '/purchases', { receipt: 'dev-receipt' }),
    501,
    'billing_unavailable',
  );
});

test('the server has no fallback detector', async (t) => {
  const { server } = await setUpServer(t);
  const account = await server.signUp('ada@example.com');

  assert.equal((await account.uploadFile('/scan', { buffer: SMALL_JPEG })).status, 503);
});

test('SIGKILL during writes loses no acknowledged change and leaves no partial file', async (t) => {
  const { server, dataDirectory, mediaDirectory } = await setUpServer(t);
  const account = await server.signUp('ada@example.com');
  await runServerCommand(dataDirectory, 'pro', account.email, 'on');
  const buffer = Buffer.alloc(4 * 1024 * 1024, 'attachment');
  const acknowledgedIds = [];

  // The server is killed as soon as it starts on another file.
  const watcher = watch(path.join(mediaDirectory, 'tmp'), () => {
    if (acknowledgedIds.length >= 30) server.stop('SIGKILL');
  });

  async function writeUntilDisconnected() {
    for (;;) {
      const [boxId, itemId, attachmentId] = [randomUUID(), randomUUID(), randomUUID()];
      assertApplied(await account.request('POST', '/boxes', { id: boxId, name: 'Box' }));
      acknowledgedIds.push(boxId);
      assertApplied(
        await account.request('POST', `/boxes/${boxId}/items`, { id: itemId, name: 'Mug', quantity: 1 }),
      );
      acknowledgedIds.push(itemId);
      assertApplied(await uploadAttachment(account, boxId, { id: attachmentId, buffer }));
      acknowledgedIds.push(attachmentId);
    }
  }
  const writers = Array.from({ length: 4 }, () =>
    assert.rejects(writeUntilDisconnected, { code: /^(ECONN|EPIPE)/ }),
  );
  await Promise.all(writers).finally(() => watcher.close());
  await server.stop();

  const boxes = await (await setUpServer(t, dataDirectory)).server.createClient(account).getBoxes();
  const storedIds = boxes.flatMap((box) => [box, ...box.items, ...box.attachments]).map(({ id }) => id);
  assert.deepEqual(
    acknowledgedIds.filter((id) => !storedIds.includes(id)),
    [],
  );

  const referencedPaths = boxes.flatMap((box) => box.attachments).map(({ id }) => `attachments/${id}`);
  for (const filePath of new Set([...referencedPaths, ...listFiles(mediaDirectory)])) {
    assert.ok(readFileSync(path.join(mediaDirectory, filePath)).equals(buffer), `${filePath} is partial`);
  }
});

describe('the pro command', () => {
  test('grants and ends Pro while the server runs', async (t) => {
    const { server, dataDirectory } = await setUpServer(t);
    const account = await server.signUp('ada@example.com');

    await runServerCommand(dataDirectory, 'pro', 'Ada@Example.com', 'on');
    assert.equal((await account.pullChanges()).user.isPro, true);
    await runServerCommand(dataDirectory, 'pro', 'ada@example.com', 'off');
    assert.equal((await account.pullChanges()).user.isPro, false);
  });

  test('fails on a directory without a database', async () => {
    await assert.rejects(
      runServerCommand(createTemporaryDirectory(), 'pro', 'ada@example.com', 'on'),
      /No database at/,
    );
  });
});

describe('the backup command', () => {
  test('copies a running server to a directory that another server starts from', async (t) => {
    const { server, dataDirectory } = await setUpServer(t);
    const account = await server.signUp('ada@example.com');
    const box = await account.createBox({ items: [{ name: 'Mug' }] });
    const id = randomUUID();
    await uploadPhoto(account, box.id, { id });
    const outputDirectory = path.join(createTemporaryDirectory(), 'backup');
    await runServerCommand(dataDirectory, 'backup', outputDirectory);

    const restoredAccount = (await setUpServer(t, outputDirectory)).server.createClient(account);
    assert.deepEqual(await restoredAccount.getBoxes(), await account.getBoxes());
    assert.deepEqual(
      await restoredAccount.requestOrThrow('GET', `/photos/${id}`),
      await account.requestOrThrow('GET', `/photos/${id}`),
    );
  });

  test('a box that the backup lacks is not reported as deleted and can be sent again', async (t) => {
    const { server, dataDirectory } = await setUpServer(t);
    const account = await server.signUp('ada@example.com');
    const outputDirectory = createTemporaryDirectory();
    await runServerCommand(dataDirectory, 'backup', outputDirectory);
    const { id, number } = await account.createBox({ number: 7 });
    const { cursor } = await account.pullChanges();

    const restoredAccount = (await setUpServer(t, outputDirectory)).server.createClient(account);
    assertProperties(await restoredAccount.pullChanges(cursor), { boxRevisions: {}, deletedBoxIds: [] });
    await restoredAccount.createBox({ id, number });
    assertProperties((await restoredAccount.pullChanges(cursor)).boxes[0], { id, number: 7 });
  });

  test('does not overwrite a directory that has files', async () => {
    const { dataDirectory, databasePath } = getDataPaths(createTemporaryDirectory());
    new Database(databasePath).close();
    await assert.rejects(runServerCommand(dataDirectory, 'backup', dataDirectory), /is not empty/);
  });
});
