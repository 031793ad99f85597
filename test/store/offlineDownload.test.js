// "Download for offline": size, progress, cancellation, resumption and failures.
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';

import {
  cancelOfflineDownload,
  loadFile,
  measureOfflineDownload,
  selectOfflineCachedAt,
  selectOfflineDownload,
  startOfflineDownload,
} from '../../store/index.js';
import { decodeDataUri } from './support/createFakeFileStorage.js';
import {
  listBoxNames,
  listFileNames,
  setUpStoreTests,
  uploadServerFile,
  waitForRequest,
} from './support/fixtures.js';

const { backend, createDevice } = await setUpStoreTests();

// Three boxes, each with a photo and an attachment that the device has not downloaded.
async function createInventory() {
  const account = await backend.createAccount({ isPro: true });
  const files = [];
  for (const name of ['A', 'B', 'C']) {
    const { id: boxId } = await account.createBox({ name });
    files.push(
      { kind: 'photo', boxId, id: await uploadServerFile(account, '/photos', boxId) },
      {
        kind: 'attachment',
        boxId,
        id: await uploadServerFile(account, '/attachments', boxId, Buffer.from(name)),
      },
    );
  }
  return { account, files, device: await createDevice(account) };
}

test('after the download, every box, photo and attachment opens without a network', async () => {
  const { account, files, device } = await createInventory();
  await account.createBox({ name: 'Not synced before' });
  await device.dispatch(startOfflineDownload());

  await backend.setFaults([{ mode: 'disconnect' }]);
  await device.restartApp();

  assert.deepEqual(listBoxNames(device), ['A', 'B', 'C', 'Not synced before']);
  for (const { kind, id } of files) {
    const { body: expectedBuffer } = await account.request('GET', `/${kind}s/${id}`);
    assert.deepEqual(decodeDataUri(await device.dispatch(loadFile({ kind, id }))), expectedBuffer);
  }
  assert.ok(await device.dispatch(loadFile({ kind: 'thumbnail', id: files[0].id })));
});

test('the size measured beforehand is the size downloaded and used', async () => {
  const { device } = await createInventory();
  const { remainingBytes: totalBytes } = await device.dispatch(measureOfflineDownload());

  await device.dispatch(startOfflineDownload());

  assert.deepEqual(device.select(selectOfflineDownload), {
    status: 'complete',
    downloadedBytes: totalBytes,
    totalBytes,
    errorCode: null,
  });
  assert.deepEqual(await device.dispatch(measureOfflineDownload()), {
    fileCount: 6,
    totalBytes,
    remainingBytes: 0,
    usedBytes: totalBytes,
  });
});

test('the completion time survives a restart', async () => {
  const { device } = await createInventory();
  await device.dispatch(startOfflineDownload());

  await device.restartApp();

  assert.equal(typeof device.select(selectOfflineCachedAt), 'number');
});

test('the user is notified when the download completes', async () => {
  const { account, device } = await createInventory();

  await device.dispatch(startOfflineDownload());

  assert.deepEqual(device.notifications, [
    { userId: account.user.id, message: 'Your boxes are ready to use offline' },
  ]);
});

test('a canceled download resumes with the missing files only', async () => {
  const { account, files, device } = await createInventory();
  await backend.setFaults([{ mode: 'hang', pathPrefix: '/attachments' }]);
  const requestedIds = [];
  device.interceptRequest = ({ url }, sendRequest) => {
    if (!url.startsWith('/sync')) requestedIds.push(url.split('/')[2]);
    if (requestedIds.length === files.length) device.dispatch(cancelOfflineDownload());
    return sendRequest();
  };
  await device.dispatch(startOfflineDownload());
  assert.equal(device.select(selectOfflineDownload).status, 'canceled');
  const storedIds = await listFileNames(device, account);
  assert.ok(storedIds.length > 0);
  requestedIds.length = 0;
  await backend.setFaults([]);
  await device.restartApp();

  await device.dispatch(startOfflineDownload());

  assert.equal(device.select(selectOfflineDownload).status, 'complete');
  assert.deepEqual([...storedIds, ...requestedIds].sort(), files.map((file) => file.id).sort());
});

test('a download can restart immediately after it is canceled', async () => {
  const { device } = await createInventory();
  device.dispatch(startOfflineDownload());
  await waitForRequest(device, '/photos');

  device.dispatch(cancelOfflineDownload());
  await device.dispatch(startOfflineDownload());

  const { status, downloadedBytes, totalBytes } = device.select(selectOfflineDownload);
  assert.deepEqual([status, downloadedBytes], ['complete', totalBytes]);
});

test('a lost connection fails the download', async () => {
  const { device } = await createInventory();
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/attachments' }]);

  await device.dispatch(startOfflineDownload());

  const { status, errorCode } = device.select(selectOfflineDownload);
  assert.deepEqual([status, errorCode], ['failed', 'network_error']);
  assert.equal(device.select(selectOfflineCachedAt), null);
});

test('a file that the server cannot provide fails the download after the others are stored', async () => {
  const { account, files, device } = await createInventory();
  await backend.setFaults([{ mode: 'status', status: 500, pathPrefix: `/photos/${files[0].id}` }]);

  await device.dispatch(startOfflineDownload());

  assert.equal(device.select(selectOfflineDownload).status, 'failed');
  assert.equal((await listFileNames(device, account)).length, 5);
});

test('a file that is deleted during the download does not fail it', async () => {
  const { account, files, device } = await createInventory();
  const { id, boxId } = files[0];
  device.interceptRequest = async ({ url }, sendRequest) => {
    if (url === `/photos/${id}`) await account.requestOrThrow('DELETE', `/boxes/${boxId}/photos/${id}`);
    return sendRequest();
  };

  await device.dispatch(startOfflineDownload());

  assert.equal(device.select(selectOfflineDownload).status, 'complete');
});
