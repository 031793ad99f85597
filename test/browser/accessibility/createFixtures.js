// Server data that fills every screen, with long values wherever users can enter text.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { renderCodeImage } from '../../support/renderCodeImage.js';

const LONG_WORD = 'Weihnachtsbaumbeleuchtungsverlängerungskabel';
const LONG_DOMAIN = 'mail.with.a.very.long.subdomain.example.com';

export const PHOTO_FILE = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await renderCodeImage([]) };

async function createFullBox(owner) {
  const box = await owner.createBox({
    name: `Kitchen ${LONG_WORD}`,
    notes: `Kitchen notes ${LONG_WORD}`,
    categoryId: await owner.createTerm('categories', { name: `Category ${LONG_WORD}` }),
    locationId: await owner.createTerm('locations', { name: `Kitchen shelf ${LONG_WORD}` }),
    tagIds: [await owner.createTerm('tags', { name: `Fragile ${LONG_WORD}`, color: '#FFC107' })],
    items: [{ name: 'Mug' }, { name: `Kitchen light ${LONG_WORD}`, quantity: 9999, note: LONG_WORD }],
  });
  const uploadFile = (path, file) => owner.uploadFile(path, { id: randomUUID(), boxId: box.id, ...file });
  const photo = { buffer: PHOTO_FILE.buffer, fileName: PHOTO_FILE.name, mimeType: PHOTO_FILE.mimeType };

  await uploadFile('/photos', photo);
  await uploadFile('/photos', photo);
  await uploadFile('/attachments', {
    buffer: Buffer.from('text'),
    fileName: `${LONG_WORD}.txt`,
    mimeType: 'text/plain',
  });
  await owner.requestOrThrow('PUT', `/boxes/${box.id}/reminder`, { dueDate: '2099-01-01', note: LONG_WORD });
  return box;
}

/** Resolves to `{ accounts: { owner, viewer, newUser }, box, emptyBox }`. */
export async function createFixtures(backend) {
  const owner = await backend.createAccount({ email: `owner@${LONG_DOMAIN}`, isPro: true });
  const viewer = await backend.createAccount({ email: `viewer@${LONG_DOMAIN}` });
  const newUser = await backend.createAccount({ email: `new@${LONG_DOMAIN}`, isEmailVerified: false });

  const box = await createFullBox(owner);
  const emptyBox = await owner.createBox({ name: 'Books' });
  const trashedBox = await owner.createBox({ name: `Trashed ${LONG_WORD}` });
  await owner.requestOrThrow('POST', `/boxes/${trashedBox.id}/trash`);
  await owner.shareBox(box.id, viewer.email, 'viewer');
  await owner.shareBox(emptyBox.id, `editor@${LONG_DOMAIN}`, 'editor');

  // Marking this box as a favorite produces a rejected change.
  await backend.setFaults([{ mode: 'status', status: 403, pathPrefix: `/boxes/${emptyBox.id}/favorite` }]);
  return { accounts: { owner, viewer, newUser }, box, emptyBox };
}
