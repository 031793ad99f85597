// Test data and setup shared by the server tests.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { createTestBackend } from '../../support/createTestBackend.js';

export const FUTURE_DATE = '2999-01-01';

export function createImage(width, height, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const SMALL_JPEG = await createImage(80, 60).jpeg().toBuffer();

/** Starts a backend that closes when the test ends. */
export async function setUpBackend(testContext, overrides) {
  const backend = await createTestBackend(overrides);
  testContext.after(() => backend.close());
  return backend;
}

/** Starts a backend with a Pro owner who has one box with one item. */
export async function setUpBox(testContext, overrides) {
  const backend = await setUpBackend(testContext, overrides);
  const owner = await backend.createAccount({ isPro: true });
  const box = await owner.createBox({ name: 'Winter clothes', items: [{ name: 'Scarf', quantity: 2 }] });
  const boxPath = `/boxes/${box.id}`;
  return { backend, owner, box, boxPath, itemPath: `${boxPath}/items/${box.items[0].id}` };
}

export async function addMember({ backend, owner, box }, role) {
  const member = await backend.createAccount();
  await owner.shareBox(box.id, member.email, role);
  return member;
}

export function uploadPhoto(account, boxId, options) {
  return account.uploadFile('/photos', { id: randomUUID(), boxId, buffer: SMALL_JPEG, ...options });
}

export function uploadAttachment(account, boxId, options) {
  const file = { buffer: Buffer.from('%PDF-1.7'), fileName: 'a.pdf', mimeType: 'application/pdf' };
  return account.uploadFile('/attachments', { id: randomUUID(), boxId, ...file, ...options });
}

export async function deleteBoxPermanently(owner, boxId) {
  await owner.requestOrThrow('POST', `/boxes/${boxId}/trash`);
  await owner.requestOrThrow('DELETE', `/boxes/${boxId}`);
}

export async function getLastCode(backend) {
  return /Your code is (\d{6})/.exec((await backend.getMails()).at(-1).text)[1];
}

/** Returns the sorted relative paths of all files under `directory`. */
export function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

const temporaryDirectories = [];
process.once('exit', () => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true, force: true });
});

/** The directory is removed when the test process exits, after the servers that use it have stopped. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'underlid-test-'));
  temporaryDirectories.push(directory);
  return directory;
}
