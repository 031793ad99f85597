// Emailed codes: address verification and password reset.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { CODE_LIFETIME_MINUTES } from '../../server/accounts/emailCodes.js';
import { RATE_LIMITS } from '../../server/limits.js';
import { assertApplied, assertError } from './support/assertions.js';
import { getLastCode, setUpBackend } from './support/fixtures.js';

const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

describe('verification', () => {
  async function setUpVerification(testContext) {
    const backend = await setUpBackend(testContext);
    const account = await backend.createAccount({ isEmailVerified: false });
    const resendCode = (body) => account.request('POST', '/auth/verify/resend', body);
    await resendCode();
    const submitCode = (code) => account.request('POST', '/auth/verify', { code });
    return { backend, account, resendCode, submitCode, code: await getLastCode(backend) };
  }

  test('the code mailed at sign-up verifies the address', async (t) => {
    const backend = await setUpBackend(t);
    const credentials = { email: 'ada@example.com', password: 'long enough' };
    const account = backend.createClient(
      await backend.createClient().requestOrThrow('POST', '/auth/signup', credentials),
    );
    const { body } = await account.request('POST', '/auth/verify', { code: await getLastCode(backend) });

    assert.equal(body.user.isEmailVerified, true);
  });

  for (const [failureCount, expectedStatus] of [
    [4, 200],
    [5, 400],
  ]) {
    test(`the correct code gets ${expectedStatus} after ${failureCount} failures`, async (t) => {
      const { submitCode, code } = await setUpVerification(t);
      for (let index = 0; index < failureCount; index += 1) await submitCode(getIncorrectCode(code));
      assert.equal((await submitCode(code)).status, expectedStatus);
    });
  }

  test('a code expires', async (t) => {
    const { backend, submitCode, code } = await setUpVerification(t);
    await backend.setTime(Date.now() + (CODE_LIFETIME_MINUTES + 1) * 60_000);
    assertError(await submitCode(code), 400, 'invalid_code');
  });

  test('resends are capped', async (t) => {
    const { resendCode } = await setUpVerification(t);
    for (let index = 1; index < RATE_LIMITS.verificationMailsPerEmail.points; index += 1) await resendCode();
    assertError(await resendCode(), 429, 'rate_limited');
  });

  test('a corrected address gets the next code', async (t) => {
    const { backend, resendCode } = await setUpVerification(t);
    const { body } = await resendCode({ email: 'correct@example.com' });

    assert.equal(body.user.email, 'correct@example.com');
    assert.equal((await backend.getMails()).at(-1).to, 'correct@example.com');
  });

  test("an address cannot be corrected to another account's", async (t) => {
    const { backend, resendCode } = await setUpVerification(t);
    assertError(await resendCode({ email: (await backend.createAccount()).email }), 409, 'email_taken');
  });

  test('a verified address cannot be changed', async (t) => {
    const { resendCode, submitCode, code } = await setUpVerification(t);
    await submitCode(code);
    assertError(await resendCode({ email: 'other@example.com' }), 400, 'invalid_request');
  });

  test('a reset code mailed to the old address does not verify a corrected one', async (t) => {
    const { backend, account, resendCode } = await setUpVerification(t);
    await account.request('POST', '/auth/password/request', { email: account.email });
    const reset = { email: 'other@example.com', code: await getLastCode(backend), password: 'new password' };
    await resendCode({ email: reset.email });

    assertError(await account.request('POST', '/auth/password/reset', reset), 400, 'invalid_code');
  });

  test('a resend reports that the mail server is down', async (t) => {
    const backend = await setUpBackend(t);
    await backend.setMailerFailing(true);
    const account = await backend.createAccount({ isEmailVerified: false });

    assertError(await account.request('POST', '/auth/verify/resend'), 503, 'mail_unavailable');
  });
});

describe('password reset', () => {
  async function setUpReset(testContext, overrides) {
    const backend = await setUpBackend(testContext, overrides);
    const account = await backend.createAccount();
    const { email } = account;
    const client = backend.createClient();
    await client.request('POST', '/auth/password/request', { email });
    const code = await getLastCode(backend);
    return {
      account,
      code,
      resetPassword: (fields) =>
        client.request('POST', '/auth/password/reset', { email, code, password: 'new password', ...fields }),
      signIn: (password) => client.request('POST', '/auth/signin', { email, password }),
    };
  }

  test('replaces the password', async (t) => {
    const { account, resetPassword, signIn } = await setUpReset(t);
    await resetPassword();

    assert.equal((await signIn(account.password)).status, 401);
    assert.equal((await signIn('new password')).status, 200);
  });

  test('ends existing sessions', async (t) => {
    const { account, resetPassword } = await setUpReset(t);
    await resetPassword();
    assertError(await account.request('GET', '/sync'), 401, 'unauthenticated');
  });

  test('rejects an incorrect code', async (t) => {
    const { code, resetPassword } = await setUpReset(t);
    assertError(await resetPassword({ code: getIncorrectCode(code) }), 400, 'invalid_code');
  });

  test('accepts a code once', async (t) => {
    const { resetPassword } = await setUpReset(t);
    await resetPassword();
    assertError(await resetPassword(), 400, 'invalid_code');
  });

  test('resets the failed sign-in count of the address', async (t) => {
    const rateLimits = { ...RATE_LIMITS, failedSignInsPerEmail: { points: 1, duration: 60 } };
    const { resetPassword, signIn } = await setUpReset(t, { rateLimits });
    await signIn('incorrect');
    await resetPassword();

    assert.equal((await signIn('new password')).status, 200);
  });

  test('a request for an unknown address succeeds without a mail', async (t) => {
    const backend = await setUpBackend(t);
    assertApplied(
      await backend.createClient().request('POST', '/auth/password/request', { email: 'nobody@example.com' }),
    );
    assert.deepEqual(await backend.getMails(), []);
  });
});
