// Sign in with Apple, verified against a local signing key.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hashSha256 } from '../../server/accounts/hashSha256.js';
import { createFakeApple } from '../support/backend/createFakeApple.js';
import { assertError, assertProperties } from './support/assertions.js';
import { setUpBackend } from './support/fixtures.js';

const NONCE = 'raw-nonce';
const CLAIMS = { sub: 'apple-subject', email: 'ada@example.com', nonce: hashSha256(NONCE) };
const apple = createFakeApple();

async function setUpApple(testContext) {
  const backend = await setUpBackend(testContext, { appleVerifier: apple.verifier });
  const submitToken = (identityToken) =>
    backend
      .createClient()
      .request('POST', '/auth/apple', { identityToken, nonce: NONCE, displayName: 'Ada' });
  return {
    backend,
    submitToken,
    signIn: async (claims) => submitToken(await apple.signToken({ ...CLAIMS, ...claims })),
  };
}

test('the first sign-in creates a verified account', async (t) => {
  const { signIn } = await setUpApple(t);
  const { body } = await signIn({ email_verified: 'true' });
  assertProperties(body.user, { email: CLAIMS.email, displayName: 'Ada', isEmailVerified: true });
});

test('a later sign-in is identified by subject, not by email', async (t) => {
  const { signIn } = await setUpApple(t);
  const { body } = await signIn();
  assert.equal((await signIn({ email: undefined })).body.user.id, body.user.id);
});

test('an account with the same verified address is linked', async (t) => {
  const { backend, signIn } = await setUpApple(t);
  const account = await backend.createAccount({ email: CLAIMS.email });
  assert.equal((await signIn()).body.user.id, account.user.id);
});

test('an account with the same unverified address is not linked', async (t) => {
  const { backend, signIn } = await setUpApple(t);
  await backend.createAccount({ email: CLAIMS.email, isEmailVerified: false });
  assertError(await signIn(), 409, 'email_taken');
});

test('an account created with Apple has no password', async (t) => {
  const { backend, signIn } = await setUpApple(t);
  await signIn();
  assertError(
    await backend.createClient().request('POST', '/auth/signin', { email: CLAIMS.email, password: '' }),
    401,
    'invalid_credentials',
  );
});

const INVALID_CLAIMS = {
  'another issuer': { iss: 'https://example.com' },
  'another audience': { aud: 'com.example.other' },
  'a past expiry': { exp: 1 },
  'no expiry': { exp: undefined },
  'another nonce': { nonce: hashSha256('other') },
  'an unverified email': { email_verified: 'false' },
};

for (const [description, claims] of Object.entries(INVALID_CLAIMS)) {
  test(`a token with ${description} is rejected`, async (t) => {
    const { signIn } = await setUpApple(t);
    assertError(await signIn(claims), 401, 'invalid_credentials');
  });
}

test('a token signed with another key is rejected', async (t) => {
  const { submitToken } = await setUpApple(t);
  assertError(await submitToken(await createFakeApple().signToken(CLAIMS)), 401, 'invalid_credentials');
});

test('text that is not a token is rejected', async (t) => {
  const { submitToken } = await setUpApple(t);
  assertError(await submitToken('not-a-token'), 401, 'invalid_credentials');
});
