// Shared arrangement for the store's tests.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { after, afterEach } from 'node:test';

import sharp from 'sharp';

import { importFile, saveBox, selectActiveBoxes } from '../../../store/index.js';
import { createTestBackend } from '../../support/createTestBackend.js';
import { encodeDataUri } from './createFakeFileStorage.js';
import { createTestDevice } from './createTestDevice.js';

export const JPEG_BUFFER = await sharp({ create: { width: 16, height: 12, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** Starts one backend for the calling test file. Devices stop and faults clear after each test. */
export async function setUpStoreTests() {
  const backend = await createTestBackend();
  const devices = [];

  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.stopApp()));
    await backend.setFaults([]);
  });
  after(() => backend.close());

  async function createDevice(account) {
    const device = await createTestDevice(backend.url, account);
    devices.push(device);
    return device;
  }

  async function createUserWithDevice(accountOptions) {
    const account = await backend.createAccount(accountOptions);
    return { account, device: await createDevice(account) };
  }

  /** Resolves to an owner's box and the synced device of a member who has `role` on it. */
  async function createSharedBox(role, ownerOptions) {
    const owner = await backend.createAccount(ownerOptions);
    const member = await backend.createAccount();
    const { id: boxId } = await owner.createBox({ name: 'Garage' });
    await owner.shareBox(boxId, member.email, role);
    return { owner, member, boxId, device: await createDevice(member) };
  }

  async function createBoxOnTwoDevices() {
    const account = await backend.createAccount();
    const { id: boxId, items } = await account.createBox({ name: 'Tools', items: [{ name: 'Saw' }] });
    const [firstDevice, secondDevice] = [await createDevice(account), await createDevice(account)];
    return { account, boxId, itemId: items[0].id, firstDevice, secondDevice };
  }

  return { backend, createDevice, createUserWithDevice, createSharedBox, createBoxOnTwoDevices };
}

export const createItem = (name, fields) => ({ id: randomUUID(), name, quantity: 1, ...fields });

export const listNames = (records) => records.map((record) => record.name);

export const listBoxNames = (device) => listNames(device.select(selectActiveBoxes)).sort();

export async function listFileNames(device, account) {
  return (await device.fileStorage.describeFiles(account.user.id)).names;
}

/** Resolves to the id of the new box. */
export async function addBox(device, name, { fields, ...save } = {}) {
  const boxId = randomUUID();
  await device.dispatch(saveBox({ boxId, isNew: true, fields: { name, ...fields }, ...save }));
  return boxId;
}

async function importBuffer(device, buffer) {
  const id = randomUUID();
  return { id, ...(await device.dispatch(importFile({ id, sourceUri: encodeDataUri(buffer) }))) };
}

export async function importPhoto(device) {
  return { ...(await importBuffer(device, JPEG_BUFFER)), width: 16, height: 12 };
}

export async function importAttachment(device, fileName = 'a.pdf', content = '%PDF') {
  return { ...(await importBuffer(device, Buffer.from(content))), fileName, mimeType: 'application/pdf' };
}

/** Uploads straight to the server. `path` is /photos or /attachments. Resolves to the file's id. */
export async function uploadServerFile(account, path, boxId, buffer = JPEG_BUFFER) {
  const id = randomUUID();
  const { status } = await account.uploadFile(path, { id, boxId, buffer });
  if (status !== 200) throw new Error(`POST ${path} returned ${status}`);
  return id;
}

export async function removeShares(owner, boxId) {
  for (const share of (await owner.getBox(boxId)).shares) {
    await owner.requestOrThrow('DELETE', `/boxes/${boxId}/shares/${share.id}`);
  }
}

/** Resolves when `device` next sends a request whose URL starts with `urlPrefix`. */
export function waitForRequest(device, urlPrefix) {
  return new Promise((resolve) => {
    device.interceptRequest = (request, sendRequest) => {
      if (request.url.startsWith(urlPrefix)) resolve();
      return sendRequest();
    };
  });
}

/** Resolves, once the server has answered the next request, to the function that delivers that response. */
export function holdNextResponse(device) {
  const previousInterceptor = device.interceptRequest;
  return new Promise((resolve) => {
    device.interceptRequest = (request, sendRequest) => {
      device.interceptRequest = previousInterceptor;
      const waitForRelease = () => new Promise((releaseResponse) => resolve(releaseResponse));
      return previousInterceptor(request, sendRequest).finally(waitForRelease);
    };
  });
}
