// Sign-up, sign-in, sessions, the profile, purchases and account deletion.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { SESSION_LIFETIME_MS } from '../../server/accounts/sessions.js';
import { RATE_LIMITS } from '../../server/limits.js';
import { assertError, assertProperties } from './support/assertions.js';
import {
  deleteBoxPermanently,
  FUTURE_DATE,
  listFiles,
  setUpBackend,
  setUpBox,
  uploadAttachment,
  uploadPhoto,
} from './support/fixtures.js';

const signIn = (backend, credentials) => backend.createClient().request('POST', '/auth/signin', credentials);
const signUp = (backend, fields) =>
  backend
    .createClient()
    .request('POST', '/auth/signup', { email: 'ada@example.com', password: 'long enough', ...fields });

describe('sign-up', () => {
  test('ignores isPro and isEmailVerified in the request', async (t) => {
    const { body } = await signUp(await setUpBackend(t), { isPro: true, isEmailVerified: true });
    assertProperties(body.user, { isPro: false, isEmailVerified: false });
  });

  test('stores the time zone', async (t) => {
    const { body } = await signUp(await setUpBackend(t), { timeZone: 'Europe/Oslo' });
    assert.equal(body.user.timeZone, 'Europe/Oslo');
  });

  test('rejects an address in use, in any letter case', async (t) => {
    const { backend, owner } = await setUpBox(t);
    assertError(await signUp(backend, { email: owner.email.toUpperCase() }), 409, 'email_taken');
  });

  test('creates one account for concurrent requests', async (t) => {
    const backend = await setUpBackend(t);
    const responses = await Promise.all([signUp(backend), signUp(backend)]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  test('rejects a password of 7 characters', async (t) => {
    assertError(await signUp(await setUpBackend(t), { password: '1234567' }), 400, 'invalid_request');
  });

  test('uses UTC for an unknown time zone', async (t) => {
    assert.equal(
      (await signUp(await setUpBackend(t), { timeZone: 'Etc/Unknown' })).body.user.timeZone,
      'UTC',
    );
  });

  test('succeeds while the mail server is down', async (t) => {
    const backend = await setUpBackend(t);
    await backend.setMailerFailing(true);
    assert.equal((await signUp(backend)).status, 200);
  });

  test('stores neither the password nor the token in plain text', async (t) => {
    const backend = await setUpBackend(t);
    const { body } = await signUp(backend);
    const storedText = JSON.stringify(backend.db.getRows('SELECT * FROM users, sessions'));

    assert.doesNotMatch(storedText, new RegExp(`long enough|${body.token}`));
  });
});

describe('sign-in', () => {
  test('ignores letter case and spaces around the address', async (t) => {
    const { backend, owner } = await setUpBox(t);
    const { body } = await signIn(backend, {
      email: ` ${owner.email.toUpperCase()} `,
      password: owner.password,
    });
    assert.equal((await backend.createClient(body).getBoxes()).length, 1);
  });

  test('gives one error for an incorrect password and an unknown address', async (t) => {
    const { backend, owner } = await setUpBox(t);
    const response = await signIn(backend, { email: owner.email, password: 'incorrect' });

    assertError(response, 401, 'invalid_credentials');
    assert.deepEqual(await signIn(backend, { email: 'nobody@example.com', password: 'incorrect' }), response);
  });

  test('limits failures per address, including concurrent ones', async (t) => {
    const { backend, owner } = await setUpBox(t);
    const { email, password } = owner;
    const { points } = RATE_LIMITS.failedSignInsPerEmail;
    const responses = await Promise.all(
      Array.from({ length: points + 2 }, () => signIn(backend, { email, password: 'incorrect' })),
    );

    assert.equal(responses.filter(({ status }) => status === 401).length, points);
    assertError(await signIn(backend, { email, password }), 429, 'rate_limited');
  });

  test('limits failures per IP address across email addresses', async (t) => {
    const rateLimits = { ...RATE_LIMITS, failedSignInsPerIp: { points: 1, duration: 60 } };
    const backend = await setUpBackend(t, { rateLimits });
    await signIn(backend, { email: 'a@example.com', password: 'incorrect' });

    assertError(
      await signIn(backend, { email: 'b@example.com', password: 'incorrect' }),
      429,
      'rate_limited',
    );
  });
});

describe('sessions', () => {
  test('sign-out ends only its own session', async (t) => {
    const { backend, owner } = await setUpBox(t);
    const otherDevice = backend.createClient(
      (await signIn(backend, { email: owner.email, password: owner.password })).body,
    );
    await owner.request('POST', '/auth/signout');

    assertError(await owner.request('GET', '/sync'), 401, 'unauthenticated');
    assert.equal((await otherDevice.request('GET', '/sync')).status, 200);
  });

  test('an unused session expires', async (t) => {
    const { backend, owner } = await setUpBox(t);
    await backend.setTime(Date.now() + SESSION_LIFETIME_MS + 1000);
    assertError(await owner.request('GET', '/sync'), 401, 'unauthenticated');
  });

  test('use renews a session', async (t) => {
    const { backend, owner } = await setUpBox(t);
    await backend.setTime(Date.now() + SESSION_LIFETIME_MS / 2);
    await owner.pullChanges();
    await backend.setTime(Date.now() + SESSION_LIFETIME_MS + 1000);

    assert.equal((await owner.request('GET', '/sync')).status, 200);
  });
});

describe('profile', () => {
  test('an update sets the name and time zone', async (t) => {
    const account = await (await setUpBackend(t)).createAccount();
    await account.request('PATCH', '/account', { displayName: ' Ada ', timeZone: 'Asia/Tokyo' });

    assertProperties((await account.pullChanges()).user, { displayName: 'Ada', timeZone: 'Asia/Tokyo' });
  });

  test('an update ignores isPro', async (t) => {
    const account = await (await setUpBackend(t)).createAccount();
    await account.requestOrThrow('PATCH', '/account', { isPro: true });

    assert.equal((await account.pullChanges()).user.isPro, false);
  });

  test('an unknown time zone is rejected', async (t) => {
    const { owner } = await setUpBox(t);
    assertError(
      await owner.request('PATCH', '/account', { timeZone: 'Mars/Olympus' }),
      400,
      'invalid_request',
    );
  });
});

describe('purchases', () => {
  test('a verified receipt grants Pro', async (t) => {
    const account = await (await setUpBackend(t)).createAccount();
    assert.equal(
      (await account.request('POST', '/purchases', { receipt: 'dev-receipt' })).body.user.isPro,
      true,
    );
  });

  test('a rejected receipt leaves the account free', async (t) => {
    const account = await (await setUpBackend(t)).createAccount();
    assertError(await account.request('POST', '/purchases', { receipt: 'other' }), 422, 'purchase_rejected');
    assert.equal((await account.pullChanges()).user.isPro, false);
  });
});

test('deleting the only account leaves no row and no file', async (t) => {
  const { backend, owner, box, boxPath, itemPath } = await setUpBox(t);
  await uploadPhoto(owner, box.id);
  await uploadAttachment(owner, box.id);
  await owner.createTerm('tags', { name: 'Fragile' });
  await owner.shareBox(box.id, 'friend@example.com', 'viewer');
  await owner.request('PUT', `${boxPath}/favorite`, undefined, { 'Idempotency-Key': 'key' });
  await owner.request('PUT', `${boxPath}/reminder`, { dueDate: FUTURE_DATE });
  await owner.request('DELETE', itemPath);
  await deleteBoxPermanently(owner, (await owner.createBox()).id);
  await owner.request('DELETE', '/account');

  const tables = backend.db.getValues("SELECT name FROM sqlite_schema WHERE type = 'table'");
  assert.deepEqual(
    tables.filter((table) => backend.db.getValue(`SELECT 1 FROM ${table}`)),
    ['syncState'],
  );
  assert.deepEqual(listFiles(backend.mediaDirectory), []);
});
