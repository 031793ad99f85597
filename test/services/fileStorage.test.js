// The device's file storage and uploads, through the real services and the real server.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';

import { createServices } from '../../services/createServices';
import { decodeImage } from '../../services/imageDecoder';
import {
  cancelOfflineDownload,
  createStore,
  disposeStore,
  importFile,
  initializeStore,
  loadFile,
  measureOfflineDownload,
  runSyncCycle,
  saveBox,
  signOut,
  startOfflineDownload,
  startSession,
} from '../../store';
import { emptyCacheDirectory, failNextWrite, moveDocumentDirectory } from '../mocks/expo-file-system';
import { listCachedUris } from '../mocks/expo-image';
import { startBackend } from '../support/startBackend';

const PNG_BUFFER = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGgAAAGEAQEDkg2VAAAAAElFTkSuQmCC',
  'base64',
);

let backend;
let account;
let store;

async function startStore() {
  await store?.dispatch(disposeStore());
  store = createStore(createServices({ apiUrl: backend.url, notify: jest.fn() }));
  await store.dispatch(initializeStore());
}

function createCacheFile(content) {
  const file = new File(Paths.cache, 'picked file #1');
  file.write(content);
  return file.uri;
}

// Resolves to the id of a file that the server has and the device has not downloaded.
async function createRemoteFile(path, buffer) {
  const id = randomUUID();
  await account.uploadFile(path, { id, boxId: (await account.createBox()).id, buffer });
  await store.dispatch(runSyncCycle());
  return id;
}

async function saveNewBox(save) {
  const boxId = randomUUID();
  await store.dispatch(saveBox({ boxId, isNew: true, fields: { name: 'Tools' }, ...save }));
  return boxId;
}

const getUsedBytes = async () => (await store.dispatch(measureOfflineDownload())).usedBytes;

const readFile = async (kind, id) =>
  Buffer.from(await new File(await store.dispatch(loadFile({ kind, id }))).bytes());

beforeAll(async () => {
  backend = await startBackend();
});

beforeEach(async () => {
  account = await backend.createAccount({ isPro: true });
  await startStore();
  await store.dispatch(startSession(account));
});

afterEach(async () => {
  await store.dispatch(disposeStore());
  await backend.setFaults([]);
});

afterAll(() => backend.close());

test('an offline photo shows and uploads after the documents directory moves and the cache is emptied', async () => {
  await backend.setFaults([{ mode: 'disconnect' }]);
  const id = randomUUID();
  const { sizeBytes } = await store.dispatch(importFile({ id, sourceUri: createCacheFile(PNG_BUFFER) }));
  const boxId = await saveNewBox({ addedPhotos: [{ id, width: 1, height: 1, sizeBytes }] });

  moveDocumentDirectory();
  emptyCacheDirectory();
  await startStore();

  expect(await readFile('photo', id)).toEqual(PNG_BUFFER);
  await backend.setFaults([]);
  await store.dispatch(runSyncCycle());
  expect((await account.getBox(boxId)).photos).toMatchObject([{ id }]);
});

test('an attachment uploads with its name, type and bytes', async () => {
  const id = randomUUID();
  const { sizeBytes } = await store.dispatch(importFile({ id, sourceUri: createCacheFile('warranty') }));
  const attachment = { id, fileName: '保証書 (März) #2.pdf', mimeType: 'application/pdf', sizeBytes };
  const boxId = await saveNewBox({ addedAttachments: [attachment] });

  await store.dispatch(runSyncCycle());

  expect((await account.getBox(boxId)).attachments).toMatchObject([attachment]);
  expect(String((await account.request('GET', `/attachments/${id}`)).body)).toBe('warranty');
});

test('an import that fails once keeps the source and succeeds when repeated', async () => {
  const file = { id: randomUUID(), sourceUri: createCacheFile('manual') };
  failNextWrite();
  await expect(store.dispatch(importFile(file))).rejects.toMatchObject({ code: 'storage_error' });

  await expect(store.dispatch(importFile(file))).resolves.toEqual({ sizeBytes: 6 });
});

test('a thumbnail downloads as a JPEG', async () => {
  const id = await createRemoteFile('/photos', PNG_BUFFER);
  expect((await readFile('thumbnail', id)).toString('hex', 0, 2)).toBe('ffd8');
});

test('downloaded files open after a restart without a network', async () => {
  const photoId = await createRemoteFile('/photos', PNG_BUFFER);
  const attachmentId = await createRemoteFile('/attachments', Buffer.from('manual'));
  await store.dispatch(startOfflineDownload());

  await backend.setFaults([{ mode: 'disconnect' }]);
  await startStore();

  expect(await readFile('photo', photoId)).toEqual((await account.request('GET', `/photos/${photoId}`)).body);
  expect(String(await readFile('attachment', attachmentId))).toBe('manual');
});

test.each(['photo', 'thumbnail'])("a captive portal's page is not stored as a %s", async (kind) => {
  const id = await createRemoteFile('/photos', PNG_BUFFER);
  await backend.setFaults([{ mode: 'status', status: 200 }]);

  await expect(readFile(kind, id)).rejects.toMatchObject({ code: 'network_error' });

  expect(await getUsedBytes()).toBe(0);
});

test('a 403 for a download is reported as forbidden', async () => {
  const id = await createRemoteFile('/photos', PNG_BUFFER);
  await backend.setFaults([{ mode: 'status', status: 403 }]);
  await expect(readFile('photo', id)).rejects.toMatchObject({ code: 'forbidden', status: 403 });
});

test("the status is also read from iOS's wording of a failed download", async () => {
  const id = await createRemoteFile('/photos', PNG_BUFFER);
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockRejectedValueOnce(new Error('Unable to download a file: response has status 404'));
  await expect(readFile('photo', id)).rejects.toMatchObject({ code: 'not_found' });
});

test('a download to a full disk is a storage error', async () => {
  const id = await createRemoteFile('/photos', PNG_BUFFER);
  failNextWrite();
  await expect(readFile('photo', id)).rejects.toMatchObject({ code: 'storage_error' });
});

test('canceling ends a hung download', async () => {
  const id = await createRemoteFile('/photos', PNG_BUFFER);
  await backend.setFaults([{ mode: 'hang', pathPrefix: '/photos' }]);
  const download = store.dispatch(startOfflineDownload());
  await waitFor(async () =>
    expect(await backend.getRequests()).toContainEqual({ method: 'GET', path: `/photos/${id}` }),
  );

  await store.dispatch(cancelOfflineDownload());
  await download;

  expect(await getUsedBytes()).toBe(0);
});

test("signing out deletes the user's files", async () => {
  await store.dispatch(importFile({ id: randomUUID(), sourceUri: createCacheFile('private') }));

  await store.dispatch(signOut());

  expect(Paths.document.size).toBe(0);
});

test("signing out deletes expo-image's copies of picked photos", async () => {
  await decodeImage(createCacheFile(PNG_BUFFER), 1);

  await store.dispatch(signOut());

  expect(listCachedUris()).toEqual([]);
});

test.each(['sharing', 'DocumentPicker'])('signing out deletes the cache directory %s', async (name) => {
  const directory = new Directory(Paths.cache, name);
  directory.create();
  new File(directory, 'receipt.pdf').write('private');

  await store.dispatch(signOut());

  expect(Paths.cache.size).toBe(0);
});
