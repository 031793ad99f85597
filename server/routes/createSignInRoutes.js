// Public routes that start a session: sign-up, sign-in, Apple sign-in and password reset.
import { Router } from 'express';
import pLimit from 'p-limit';
import { z } from 'zod';

import { credentialsSchema, emailSchema, verificationCodeSchema } from '../../domain/schemas.js';
import { consumeCode, issueCode } from '../accounts/emailCodes.js';
import { hashPassword, verifyPassword } from '../accounts/passwords.js';
import { deviceTimeZoneSchema, displayNameSchema } from '../accounts/profileSchemas.js';
import { resolveAppleUser } from '../accounts/resolveAppleUser.js';
import { createSession, deleteUserSessions } from '../accounts/sessions.js';
import {
  assertEmailAvailable,
  createUser,
  findUserByEmail,
  getPasswordHash,
  getUser,
  markEmailVerified,
  setPasswordHash,
  updateProfile,
} from '../accounts/users.js';
import { HttpError } from '../http/HttpError.js';
import { parseInput } from '../http/parseInput.js';
import { buildCodeMail } from '../mail/messages.js';
import { sendMailInBackground } from '../mail/sendMailInBackground.js';

const signUpSchema = credentialsSchema.extend({ timeZone: deviceTimeZoneSchema });
// A password that breaks the length rules is an incorrect password, not an invalid request.
const signInSchema = signUpSchema.extend({ password: z.string().normalize('NFC') });
const resetRequestSchema = z.object({ email: emailSchema });
const resetSchema = signUpSchema.extend({ code: verificationCodeSchema });
const appleSchema = z.object({
  identityToken: z.string().min(1),
  nonce: z.string().min(1),
  displayName: displayNameSchema,
  timeZone: deviceTimeZoneSchema,
});

// scrypt shares four worker threads with file access and compression, and must not occupy them all.
const enqueueHashing = pLimit(2);

export function createSignInRoutes(context) {
  const { db, clock, rateLimiter, appleVerifier } = context;
  const router = Router();

  function startSession(userId, timeZone) {
    updateProfile(db, userId, { timeZone });
    return { token: createSession(db, userId, clock.now()), user: getUser(db, userId) };
  }

  function mailCode(user, purpose) {
    const code = issueCode(db, { user, purpose, now: clock.now() });
    sendMailInBackground(context, buildCodeMail({ email: user.email, purpose, code }));
  }

  async function assertSignInAllowed(email, ip) {
    await rateLimiter.assertBelowLimit('failedSignInsPerIp', ip);
    await rateLimiter.assertBelowLimit('failedSignInsPerEmail', email);
  }

  router.post('/auth/signup', async (request, response) => {
    const { email, password, timeZone } = parseInput(signUpSchema, request.body);
    await rateLimiter.countEvent('signUpsPerIp', request.ip);
    assertEmailAvailable(db, email);
    await rateLimiter.countEvent('verificationMailsPerEmail', email);

    const passwordHash = await enqueueHashing(() => hashPassword(password));
    const session = startSession(createUser(db, { email, passwordHash }, clock.now()), timeZone);
    mailCode(session.user, 'verification');
    response.json(session);
  });

  router.post('/auth/signin', async (request, response) => {
    const { email, password, timeZone } = parseInput(signInSchema, request.body);
    const passwordHash = getPasswordHash(db, email);
    const isMatch = await enqueueHashing(async () => {
      await assertSignInAllowed(email, request.ip);
      return verifyPassword(password, passwordHash);
    });
    // While the hash was computed, concurrent attempts may have reached the limit or reset the password.
    await assertSignInAllowed(email, request.ip);
    if (!isMatch || passwordHash !== getPasswordHash(db, email)) {
      await rateLimiter.countEvent('failedSignInsPerIp', request.ip);
      await rateLimiter.countEvent('failedSignInsPerEmail', email);
      throw new HttpError('invalid_credentials', 'email or password is incorrect');
    }
    response.json(startSession(findUserByEmail(db, email).id, timeZone));
  });

  router.post('/auth/apple', async (request, response) => {
    if (!appleVerifier) throw new HttpError('apple_unavailable', 'APPLE_CLIENT_ID is not set');

    const { identityToken, nonce, displayName, timeZone } = parseInput(appleSchema, request.body);
    const identity = await appleVerifier.verifyIdentity({ identityToken, nonce });
    response.json(startSession(resolveAppleUser(db, { ...identity, displayName }, clock.now()), timeZone));
  });

  // The response is the same whether or not the address has an account.
  router.post('/auth/password/request', async (request, response) => {
    const { email } = parseInput(resetRequestSchema, request.body);
    await rateLimiter.countEvent('passwordResetRequestsPerIp', request.ip);
    await rateLimiter.countEvent('passwordResetMailsPerEmail', email);

    const user = findUserByEmail(db, email);
    if (user) mailCode(user, 'passwordReset');
    response.json({ applied: true });
  });

  router.post('/auth/password/reset', async (request, response) => {
    const { email, code, password, timeZone } = parseInput(resetSchema, request.body);
    await rateLimiter.countEvent('passwordResetRequestsPerIp', request.ip);
    const passwordHash = await enqueueHashing(() => hashPassword(password));

    const user = findUserByEmail(db, email);
    consumeCode(db, { user, purpose: 'passwordReset', code, now: clock.now() });
    db.runWriteTransaction(() => {
      setPasswordHash(db, user.id, passwordHash);
      deleteUserSessions(db, user.id);
      markEmailVerified(db, user.id, clock.now());
    });
    await rateLimiter.resetCount('failedSignInsPerEmail', email);
    response.json(startSession(user.id, timeZone));
  });

  return router;
}
