// Sharing: who gets a box, what they see of it, and the invitation mail.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { millisecondsInDay } from 'date-fns/constants';

import { MAX_INVITATION_MAILS_PER_DAY } from '../../server/limits.js';
import { assertError, assertProperties } from './support/assertions.js';
import { addMember, getLastCode, setUpBackend, setUpBox, uploadPhoto } from './support/fixtures.js';

async function setUpSharedBox(testContext, role) {
  const fixture = await setUpBox(testContext);
  const member = await addMember(fixture, role);
  const [share] = (await fixture.owner.getBox(fixture.box.id)).shares;
  const { cursor } = await member.pullChanges();
  return { ...fixture, member, cursor, sharePath: `${fixture.boxPath}/shares/${share.id}` };
}

test('an unverified invitee can neither read nor write the box', async (t) => {
  const { backend, owner, box, boxPath } = await setUpBox(t);
  const invitee = await backend.createAccount({ isEmailVerified: false });
  await owner.shareBox(box.id, invitee.email, 'editor');

  assert.deepEqual(await invitee.getBoxes(), []);
  assertError(await invitee.request('PATCH', boxPath, { name: 'x' }), 403, 'forbidden');
});

test('verifying the address brings an earlier share into the next pull', async (t) => {
  const { backend, owner, box } = await setUpBox(t);
  await owner.shareBox(box.id, ' Friend@Example.com ', 'viewer');
  const invitee = await backend.createAccount({ email: 'friend@example.com', isEmailVerified: false });
  const { cursor } = await invitee.pullChanges();
  await invitee.request('POST', '/auth/verify/resend');
  await invitee.request('POST', '/auth/verify', { code: await getLastCode(backend) });

  assertProperties((await invitee.pullChanges(cursor)).boxes[0], { id: box.id, role: 'viewer' });
});

test("a share to the owner's own address is rejected", async (t) => {
  const { owner, boxPath } = await setUpBox(t);
  assertError(
    await owner.request('POST', `${boxPath}/shares`, { email: owner.email.toUpperCase(), role: 'viewer' }),
    400,
    'own_email',
  );
});

test("correcting the owner's address to an invited one removes that share", async (t) => {
  const owner = await (await setUpBackend(t)).createAccount({ isEmailVerified: false });
  const box = await owner.createBox();
  await owner.shareBox(box.id, 'correct@example.com', 'viewer');
  await owner.request('POST', '/auth/verify/resend', { email: 'correct@example.com' });

  assert.deepEqual((await owner.getBox(box.id)).shares, []);
});

for (const email of ['friend', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
  test(`a share to ${JSON.stringify(email)} is rejected`, async (t) => {
    const { owner, boxPath } = await setUpBox(t);
    assertError(
      await owner.request('POST', `${boxPath}/shares`, { email, role: 'viewer' }),
      400,
      'invalid_request',
    );
  });
}

test('sharing again with a member changes the role', async (t) => {
  const { owner, box, member } = await setUpSharedBox(t, 'viewer');
  await owner.shareBox(box.id, member.email, 'editor');

  assert.deepEqual(
    (await owner.getBox(box.id)).shares.map((share) => share.role),
    ['editor'],
  );
});

test("a role change reaches the member's next pull", async (t) => {
  const { owner, member, cursor, sharePath } = await setUpSharedBox(t, 'editor');
  await owner.request('PATCH', sharePath, { role: 'viewer' });

  assert.equal((await member.pullChanges(cursor)).boxes[0].role, 'viewer');
});

test('only the owner sees the member list', async (t) => {
  const { box, member } = await setUpSharedBox(t, 'editor');
  assert.deepEqual((await member.getBox(box.id)).shares, []);
});

test('a favorite belongs to the user who set it', async (t) => {
  const { owner, box, boxPath, member } = await setUpSharedBox(t, 'viewer');
  await member.request('PUT', `${boxPath}/favorite`);

  assert.equal((await member.getBox(box.id)).isFavorite, true);
  assert.equal((await owner.getBox(box.id)).isFavorite, false);
});

const ACCESS_REVOCATIONS = {
  'removing the member': ({ owner, sharePath }) => owner.request('DELETE', sharePath),
  'trashing the box': ({ owner, boxPath }) => owner.request('POST', `${boxPath}/trash`),
  "deleting the owner's account": ({ owner }) => owner.request('DELETE', '/account'),
};

for (const [description, revokeAccess] of Object.entries(ACCESS_REVOCATIONS)) {
  test(`${description} hides the box, its terms and its photos`, async (t) => {
    const fixture = await setUpSharedBox(t, 'editor');
    const { owner, box, member } = fixture;
    const id = randomUUID();
    await uploadPhoto(owner, box.id, { id });
    await owner.createTerm('tags', { name: 'Fragile' });
    await revokeAccess(fixture);

    assertProperties(await member.pullChanges(), { boxes: [], boxRevisions: {}, tags: [] });
    assertError(await member.request('GET', `/photos/${id}`), 403, 'forbidden');
  });
}

test("an editor's write to a trashed box is there after a restore", async (t) => {
  const { owner, box, boxPath, member } = await setUpSharedBox(t, 'editor');
  await owner.request('POST', `${boxPath}/trash`);
  await member.request('PATCH', boxPath, { notes: 'Written offline' });
  await owner.request('POST', `${boxPath}/restore`);

  assert.equal((await member.getBox(box.id)).notes, 'Written offline');
});

test("a change of the owner's Pro reaches the member's next pull", async (t) => {
  const { backend, owner, member, cursor } = await setUpSharedBox(t, 'editor');
  await backend.setPro(owner.email, false);

  assert.equal((await member.pullChanges(cursor)).boxes[0].isOwnerPro, false);
});

test("deleting a member's account reaches the owner's next pull", async (t) => {
  const { owner, member, cursor } = await setUpSharedBox(t, 'editor');
  await member.request('DELETE', '/account');

  assert.deepEqual((await owner.pullChanges(cursor)).boxes[0].shares, []);
});

test('an invitee gets one mail for several boxes shared on one day', async (t) => {
  const { backend, owner, member } = await setUpSharedBox(t, 'viewer');
  await owner.shareBox((await owner.createBox()).id, member.email, 'viewer');

  assert.deepEqual(
    (await backend.getMails()).map((mail) => mail.to),
    [member.email],
  );
});

test('an invitee gets another mail for a box shared a day later', async (t) => {
  const { backend, owner, member } = await setUpSharedBox(t, 'viewer');
  await backend.setTime(Date.now() + millisecondsInDay + 1000);
  await owner.shareBox((await owner.createBox({ name: 'Tools' })).id, member.email, 'viewer');

  assert.match((await backend.getMails())[1].text, /shared the box "Tools"/);
});

test('shares past the daily mail limit are stored without a mail', async (t) => {
  const { backend, owner, box } = await setUpBox(t);
  const shareCount = MAX_INVITATION_MAILS_PER_DAY + 1;
  for (let index = 0; index < shareCount; index += 1) {
    await owner.shareBox(box.id, `friend${index}@example.com`, 'viewer');
  }

  assert.equal((await owner.getBox(box.id)).shares.length, shareCount);
  assert.equal((await backend.getMails()).length, MAX_INVITATION_MAILS_PER_DAY);
});
