// Signing in and out: pending work survives a 401, and no account sees another's data.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  deleteAccount,
  saveDraft,
  selectDrafts,
  selectIsSessionExpired,
  selectLastEmail,
  selectPendingChangeCount,
  selectSessionStatus,
  selectUser,
  signIn,
  signOut,
  signUp,
  startSession,
} from '../../store/index.js';
import {
  addBox,
  createItem,
  holdNextResponse,
  importPhoto,
  listBoxNames,
  listFileNames,
  setUpStoreTests,
} from './support/fixtures.js';

const { backend, createDevice, createUserWithDevice } = await setUpStoreTests();

// Five queued changes, and a draft with a photo.
async function createPendingWork() {
  const { account, device } = await createUserWithDevice();
  const boxId = await addBox(device, 'Private', {
    addedItems: ['Saw', 'Nail', 'Drill'].map((name) => createItem(name)),
    addedPhotos: [await importPhoto(device)],
  });
  const draft = { data: { name: 'Draft' }, fileIds: [(await importPhoto(device)).id] };
  await device.dispatch(saveDraft('review', draft));
  return { account, device, boxId, draft };
}

async function expireSession({ account, device }) {
  await backend.revokeSessions(account.email);
  await device.runSync();
}

async function assertWiped({ account, device }) {
  const storedText = JSON.stringify([...device.deviceStorage.values]);
  for (const value of [account.user.id, account.email, account.token]) assert.ok(!storedText.includes(value));
  assert.deepEqual(await listFileNames(device, account), []);
}

test('a user who signs up is still signed in after a restart', async () => {
  const device = await createDevice();
  await device.dispatch(signUp({ email: 'new@example.com', password: 'long enough' }));

  await device.restartApp();

  assert.equal(device.select(selectUser).email, 'new@example.com');
});

test('an incorrect password is not an expired session', async () => {
  const { email } = await backend.createAccount();
  const device = await createDevice();

  await assert.rejects(device.dispatch(signIn({ email, password: 'incorrect password' })), {
    code: 'invalid_credentials',
  });

  assert.equal(device.select(selectIsSessionExpired), false);
});

test('a 401 signs out and remembers the email address', async () => {
  const { account, device } = await createUserWithDevice();

  await expireSession({ account, device });
  await device.restartApp();

  assert.equal(device.select(selectSessionStatus), 'signedOut');
  assert.equal(device.select(selectIsSessionExpired), true);
  assert.equal(device.select(selectLastEmail), account.email);
});

test('a 401 keeps pending changes, files and drafts for the same user', async () => {
  const { account, device, draft } = await createPendingWork();
  await expireSession({ account, device });

  await device.dispatch(signIn(account));

  assert.equal(device.select(selectPendingChangeCount), 5);
  assert.deepEqual(device.select(selectDrafts), { review: draft });
  assert.equal((await listFileNames(device, account)).length, 2);
});

test("another user neither sees nor sends the first user's work", async () => {
  const { account, device } = await createPendingWork();
  await expireSession({ account, device });
  const otherAccount = await backend.createAccount();

  await device.dispatch(startSession(otherAccount));
  await device.runSync();

  assert.deepEqual(listBoxNames(device), []);
  assert.deepEqual(device.select(selectDrafts), {});
  assert.deepEqual(await otherAccount.getBoxes(), []);
});

test("a response that arrives after sign-out does not reach storage or the next user's state", async () => {
  const { account, device } = await createUserWithDevice();
  await account.createBox({ name: 'Private' });
  const heldResponse = holdNextResponse(device);
  const cycle = device.runSync();
  const releaseResponse = await heldResponse;
  await device.dispatch(signOut());
  await device.dispatch(startSession(await backend.createAccount()));

  releaseResponse();
  await cycle;

  assert.deepEqual(listBoxNames(device), []);
  await assertWiped({ account, device });
});

test("signing out offline wipes the user's data", async () => {
  const { account, device } = await createPendingWork();
  await backend.setFaults([{ mode: 'disconnect' }]);

  await device.dispatch(signOut());

  await assertWiped({ account, device });
});

test('signing out revokes the token', async () => {
  const { account, device } = await createUserWithDevice();
  await device.dispatch(signOut());
  assert.equal((await account.request('GET', '/sync')).status, 401);
});

test('a draft saved during sign-out is wiped too', async () => {
  const { account, device } = await createUserWithDevice();

  await Promise.all([device.dispatch(signOut()), device.dispatch(saveDraft('form', { data: 'Private' }))]);

  await assertWiped({ account, device });
});

test('an interrupted wipe completes at the next start', async () => {
  const { account, device } = await createPendingWork();
  device.deviceStorage.failWriteAfter(2);
  await assert.rejects(device.dispatch(signOut()), { code: 'storage_error' });

  await device.restartApp();

  await assertWiped({ account, device });
});

test("deleting the account wipes the user's data", async () => {
  const { account, device } = await createPendingWork();
  await device.dispatch(deleteAccount());
  await assertWiped({ account, device });
});

test('deleting the account wipes the device even if a sync gets its 401 first', async () => {
  const { account, device } = await createPendingWork();
  const heldResponse = holdNextResponse(device);
  const deletion = device.dispatch(deleteAccount());
  const releaseResponse = await heldResponse;
  await device.runSync();

  releaseResponse();
  await deletion;

  await assertWiped({ account, device });
});

test('a failed account deletion keeps pending work', async () => {
  const { device } = await createPendingWork();
  await backend.setFaults([{ mode: 'disconnect' }]);

  await assert.rejects(device.dispatch(deleteAccount()), { code: 'network_error' });

  assert.equal(device.select(selectPendingChangeCount), 5);
});
