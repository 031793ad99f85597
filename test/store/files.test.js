// Uploading, opening, scanning and deleting files.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  deleteBox,
  detectItems,
  loadFile,
  runSyncCycle,
  saveBox,
  saveDraft,
  selectBoxById,
  selectPendingChangeCount,
  selectRejectedChanges,
  trashBox,
} from '../../store/index.js';
import { decodeDataUri } from './support/createFakeFileStorage.js';
import {
  addBox,
  importAttachment,
  importPhoto,
  JPEG_BUFFER,
  listBoxNames,
  listFileNames,
  removeShares,
  setUpStoreTests,
  uploadServerFile,
  waitForRequest,
} from './support/fixtures.js';

const { backend, createDevice, createUserWithDevice, createSharedBox } = await setUpStoreTests();

async function startHungUpload() {
  const { account, device } = await createUserWithDevice();
  const photo = await importPhoto(device);
  const boxId = await addBox(device, 'Tools', { addedPhotos: [photo] });
  await backend.setFaults([{ mode: 'hang', pathPrefix: '/photos' }]);
  device.runSync();
  await waitForRequest(device, '/photos');
  return { account, device, boxId, photoId: photo.id };
}

async function createSharedPhoto() {
  const { owner, member, boxId, device } = await createSharedBox('editor');
  const photoId = await uploadServerFile(owner, '/photos', boxId);
  await device.runSync();
  return { owner, member, boxId, device, photoId };
}

test('a photo is pending until it is uploaded', async () => {
  const { device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools', { addedPhotos: [await importPhoto(device)] });
  const getUploadState = () => device.select(selectBoxById, boxId).photos[0].uploadState;
  assert.equal(getUploadState(), 'pending');

  await device.runSync();

  assert.equal(getUploadState(), 'uploaded');
});

test('an attachment reaches a second device with its name, type and bytes', async () => {
  const { account, device } = await createUserWithDevice({ isPro: true });
  const attachment = await importAttachment(device, '保証書 (März) #2.pdf', 'warranty');
  const boxId = await addBox(device, 'Tools', { addedAttachments: [attachment] });
  await device.runSync();

  const secondDevice = await createDevice(account);
  const [{ id, fileName, mimeType }] = secondDevice.select(selectBoxById, boxId).attachments;
  const uri = await secondDevice.dispatch(loadFile({ kind: 'attachment', id }));

  assert.deepEqual(
    [fileName, mimeType, String(decodeDataUri(uri))],
    ['保証書 (März) #2.pdf', 'application/pdf', 'warranty'],
  );
});

test('an upload whose response was lost is not sent again', async () => {
  const { account, device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools', { addedPhotos: [await importPhoto(device)] });
  await backend.setFaults([{ mode: 'dropResponse', pathPrefix: '/photos', count: 1 }]);
  assert.equal(await device.runSync(), false);
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/photos' }]);

  await device.runSync();

  assert.equal(device.select(selectPendingChangeCount), 0);
  assert.equal((await account.getBox(boxId)).photos.length, 1);
});

test('a hung upload does not delay record changes', async () => {
  const { account, device, boxId } = await startHungUpload();

  await device.dispatch(saveBox({ boxId, fields: { name: 'Renamed' } }));
  await device.dispatch(runSyncCycle({ shouldAwaitUploads: false }));

  assert.equal((await account.getBox(boxId)).name, 'Renamed');
});

test('an upload that always fails does not block later ones', async () => {
  const { account, device } = await createUserWithDevice({ isPro: true });
  const boxId = await addBox(device, 'Tools', { addedAttachments: [await importAttachment(device)] });
  await device.dispatch(saveBox({ boxId, addedPhotos: [await importPhoto(device)] }));
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/attachments' }]);

  await device.runSync();
  await device.runSync();

  assert.equal((await account.getBox(boxId)).photos.length, 1);
});

test('removing a photo cancels its running upload and deletes its file', async () => {
  const { account, device, boxId, photoId } = await startHungUpload();

  await device.dispatch(saveBox({ boxId, removedPhotoIds: [photoId] }));

  assert.equal(await device.runSync(), true);
  assert.equal(device.select(selectPendingChangeCount), 0);
  assert.deepEqual(await listFileNames(device, account), []);
});

test('deleting a box cancels its queued uploads', async () => {
  const { device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Tools', { addedPhotos: [await importPhoto(device)] });
  await device.dispatch(trashBox(boxId));
  await device.dispatch(deleteBox(boxId));

  await device.runSync();

  assert.equal(device.select(selectPendingChangeCount), 0);
  assert.deepEqual(device.select(selectRejectedChanges), []);
});

test('the thumbnail of a pending photo is the photo itself', async () => {
  const { device } = await createUserWithDevice();
  const { id } = await importPhoto(device);

  const uri = await device.dispatch(loadFile({ kind: 'thumbnail', id }));

  assert.deepEqual(decodeDataUri(uri), JPEG_BUFFER);
});

test('a file is downloaded once for concurrent and later loads', async () => {
  const { device, photoId } = await createSharedPhoto();
  const loadThumbnail = () => device.dispatch(loadFile({ kind: 'thumbnail', id: photoId }));

  await Promise.all([loadThumbnail(), loadThumbnail()]);
  await loadThumbnail();

  const requests = await backend.getRequests();
  assert.equal(requests.filter(({ path }) => path === `/photos/${photoId}`).length, 1);
});

test('a box that is no longer shared leaves the device with its files', async () => {
  const { owner, member, boxId, device, photoId } = await createSharedPhoto();
  await device.dispatch(loadFile({ kind: 'thumbnail', id: photoId }));
  await device.dispatch(loadFile({ kind: 'photo', id: photoId }));
  await removeShares(owner, boxId);

  await device.runSync();

  assert.deepEqual(listBoxNames(device), []);
  assert.deepEqual(await listFileNames(device, member), []);
});

test('a start deletes only the files that no box, change or draft refers to', async () => {
  const { account, device } = await createUserWithDevice();
  const [synced, queued, drafted] = await Promise.all(Array.from({ length: 4 }, () => importPhoto(device)));
  await addBox(device, 'Synced', { addedPhotos: [synced] });
  await device.runSync();
  await addBox(device, 'Queued', { addedPhotos: [queued] });
  await device.dispatch(saveDraft('form', { data: {}, fileIds: [drafted.id] }));

  await device.restartApp();

  assert.deepEqual(await listFileNames(device, account), [synced.id, queued.id, drafted.id]);
});

test('detectItems scans a saved photo that is not on the device yet', async () => {
  const { device, photoId } = await createSharedPhoto();
  const rows = await device.dispatch(detectItems({ photoId }));
  assert.equal(rows.length, 3);
});

test('detectItems sends the tapped point', async () => {
  const { device, photoId } = await createSharedPhoto();
  const rows = await device.dispatch(detectItems({ photoId, point: { x: 0, y: 0.5 } }));
  assert.equal(rows.length, 1);
});

test('detectItems can be canceled', async () => {
  const { device, photoId } = await createSharedPhoto();
  await backend.setFaults([{ mode: 'hang', pathPrefix: '/scan' }]);
  const controller = new AbortController();
  const detection = device.dispatch(detectItems({ photoId, signal: controller.signal }));
  await waitForRequest(device, '/scan');

  controller.abort();

  await assert.rejects(detection, { code: 'canceled' });
});
