// Every signed-in route as owner, editor, viewer, stranger and signed out.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';

import { createTestBackend } from '../support/createTestBackend.js';
import { FUTURE_DATE, SMALL_JPEG, uploadAttachment, uploadPhoto } from './support/fixtures.js';

const backend = await createTestBackend();
after(() => backend.close());

const clients = {
  owner: await backend.createAccount({ isPro: true }),
  editor: await backend.createAccount(),
  viewer: await backend.createAccount({ isPro: true }),
  stranger: await backend.createAccount({ isPro: true }),
  signedOut: backend.createClient(),
};
const { owner, editor, viewer, stranger } = clients;

const OWNER = ['owner'];
const WRITERS = [...OWNER, 'editor'];
const MEMBERS = [...WRITERS, 'viewer'];
const SIGNED_IN = [...MEMBERS, 'stranger'];

const buildRename = () => ({ name: randomUUID() });
const buildRecord = () => ({ id: randomUUID(), name: randomUUID(), quantity: 1 });
const buildUpload = ({ box }) => ({ id: randomUUID(), boxId: box, buffer: SMALL_JPEG });

// [route, allowed roles, body builder]
const ROUTES = [
  ['GET /sync', SIGNED_IN],
  ['POST /scan', SIGNED_IN, () => ({ buffer: SMALL_JPEG })],
  ['POST /boxes', SIGNED_IN, buildRecord],
  ['PATCH /boxes/:box', WRITERS, buildRename],
  ['POST /boxes/:box/trash', OWNER],
  ['POST /boxes/:trashedBox/restore', OWNER],
  ['DELETE /boxes/:trashedBox', OWNER],
  ['PUT /boxes/:box/favorite', MEMBERS],
  ['DELETE /boxes/:box/favorite', MEMBERS],
  ['PUT /boxes/:box/reminder', OWNER, () => ({ dueDate: FUTURE_DATE })],
  ['DELETE /boxes/:box/reminder', OWNER],
  ['POST /boxes/:box/items', WRITERS, buildRecord],
  ['PATCH /boxes/:box/items/:items', WRITERS, buildRename],
  ['DELETE /boxes/:box/items/:items', WRITERS],
  ['POST /boxes/:box/shares', OWNER, () => ({ email: 'friend@example.com', role: 'viewer' })],
  ['PATCH /boxes/:box/shares/:shares', OWNER, () => ({ role: 'viewer' })],
  ['DELETE /boxes/:box/shares/:shares', OWNER],
  ...['photos', 'attachments'].flatMap((collection) => [
    [`POST /${collection}`, WRITERS, buildUpload],
    [`GET /${collection}/:${collection}`, MEMBERS],
    [`DELETE /boxes/:box/${collection}/:${collection}`, WRITERS],
  ]),
  ['GET /photos/:photos?size=thumbnail', MEMBERS],
  ...['categories', 'locations', 'tags'].flatMap((collection) => [
    [`POST /${collection}`, SIGNED_IN, buildRecord],
    [`PATCH /${collection}/:${collection}`, OWNER, buildRename],
    [`DELETE /${collection}/:${collection}`, OWNER],
  ]),
];

// These act on the caller's own account, so no role applies.
const ACCOUNT_ROUTES = [
  'POST /auth/verify',
  'POST /auth/verify/resend',
  'POST /auth/signout',
  'PATCH /account',
  'DELETE /account',
  'POST /purchases',
];

// Returns the id of one owned record for each path parameter in ROUTES.
async function createOwnedRecords() {
  const { cursor } = await stranger.pullChanges(Number.MAX_SAFE_INTEGER);
  const ids = Object.fromEntries(
    ['box', 'trashedBox', 'items', 'photos', 'attachments'].map((key) => [key, randomUUID()]),
  );
  for (const id of [ids.box, ids.trashedBox]) {
    await owner.requestOrThrow('POST', '/boxes', { id, name: 'Box' });
    await owner.shareBox(id, editor.email, 'editor');
    await owner.shareBox(id, viewer.email, 'viewer');
  }
  await owner.requestOrThrow('POST', `/boxes/${ids.trashedBox}/trash`);
  await owner.requestOrThrow('POST', `/boxes/${ids.box}/items`, { ...buildRecord(), id: ids.items });
  await owner.requestOrThrow('PUT', `/boxes/${ids.box}/reminder`, { dueDate: FUTURE_DATE });
  await uploadPhoto(owner, ids.box, { id: ids.photos });
  await uploadAttachment(owner, ids.box, { id: ids.attachments });
  for (const collection of ['categories', 'locations', 'tags']) {
    ids[collection] = await owner.createTerm(collection, { name: 'Term' });
  }

  const readOwnerData = async () => {
    const { boxes, categories, locations, tags } = await owner.pullChanges(cursor);
    return { boxes, categories, locations, tags };
  };
  ids.shares = (await readOwnerData()).boxes.find((box) => box.id === ids.box).shares[0].id;
  return { ids, readOwnerData };
}

function callRoute(client, route, ids, buildBody) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => ids[name]);
  const body = buildBody?.(ids);
  return body?.buffer ? client.uploadFile(path, body) : client.request(method, path, body);
}

// A rejected request changes nothing, so all such tests share one set of records.
const sharedRecords = await createOwnedRecords();
const strangerBox = await stranger.createBox();

async function assertRejected(sendRequest, expectedStatus) {
  const expectedData = await sharedRecords.readOwnerData();
  assert.equal((await sendRequest(sharedRecords.ids)).status, expectedStatus);
  assert.deepEqual(await sharedRecords.readOwnerData(), expectedData);
}

for (const [route, allowedRoles, buildBody] of ROUTES) {
  describe(route, () => {
    for (const [role, client] of Object.entries(clients)) {
      if (allowedRoles.includes(role)) {
        test(`succeeds for ${role}`, async () => {
          const { ids } = await createOwnedRecords();
          assert.equal((await callRoute(client, route, ids, buildBody)).status, 200);
        });
      } else {
        test(`is rejected for ${role}`, () =>
          assertRejected(
            (ids) => callRoute(client, route, ids, buildBody),
            role === 'signedOut' ? 401 : 403,
          ));
      }
    }
  });
}

for (const route of ACCOUNT_ROUTES) {
  test(`${route} is rejected for signedOut`, () =>
    assertRejected(() => callRoute(clients.signedOut, route), 401));
}

for (const [route, , buildBody] of ROUTES.filter(([candidate]) => /:box\/\w+\/:/.test(candidate))) {
  test(`${route} cannot reach another box's child through the caller's own box`, () =>
    assertRejected(
      (ids) => callRoute(stranger, route, { ...ids, box: strangerBox.id }, buildBody),
      route.includes('shares') ? 404 : 403,
    ));
}

const CREATE_ROUTES_BY_ID_KEY = {
  box: ['POST /boxes', buildRecord],
  items: ['POST /boxes/:box/items', buildRecord],
  photos: ['POST /photos', buildUpload],
  attachments: ['POST /attachments', buildUpload],
  tags: ['POST /tags', buildRecord],
};

for (const [idKey, [route, buildBody]] of Object.entries(CREATE_ROUTES_BY_ID_KEY)) {
  test(`${route} cannot reuse the id of another user's record`, () =>
    assertRejected(
      (ids) =>
        callRoute(stranger, route, { box: strangerBox.id }, (ownIds) => ({
          ...buildBody(ownIds),
          id: ids[idKey],
        })),
      403,
    ));
}

test('an unknown box and a forbidden box get the same response', async () => {
  assert.deepEqual(
    await stranger.request('PATCH', `/boxes/${randomUUID()}`, { name: 'x' }),
    await stranger.request('PATCH', `/boxes/${sharedRecords.ids.box}`, { name: 'x' }),
  );
});
