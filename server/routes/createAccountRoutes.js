// Routes for the signed-in user's own account: verification, profile, purchases, sign-out and deletion.
import { Router } from 'express';
import { z } from 'zod';

import { emailSchema, verificationCodeSchema } from '../../domain/schemas.js';
import { consumeCode, issueCode } from '../accounts/emailCodes.js';
import { displayNameSchema, timeZoneSchema } from '../accounts/profileSchemas.js';
import { deleteSession } from '../accounts/sessions.js';
import {
  changeUnverifiedEmail,
  deleteUser,
  getUser,
  markEmailVerified,
  setProStatus,
  updateProfile,
} from '../accounts/users.js';
import { HttpError } from '../http/HttpError.js';
import { parseInput } from '../http/parseInput.js';
import { buildCodeMail } from '../mail/messages.js';

const verifySchema = z.object({ code: verificationCodeSchema });
const resendSchema = z.object({ email: emailSchema.optional() }).default({});
const profileSchema = z.object({ timeZone: timeZoneSchema, displayName: displayNameSchema });
const purchaseSchema = z.object({ receipt: z.string().min(1) });

export function createAccountRoutes({ db, clock, mailer, mediaStore, purchases, rateLimiter, reportError }) {
  const router = Router();

  async function sendVerificationCode(user) {
    const code = issueCode(db, { user, purpose: 'verification', now: clock.now() });
    try {
      await mailer.sendMail(buildCodeMail({ email: user.email, purpose: 'verification', code }));
    } catch (error) {
      reportError('Sending a verification code failed', error);
      throw new HttpError('mail_unavailable', 'The SMTP server did not accept the mail');
    }
  }

  router.post('/auth/verify', (request, response) => {
    const { user } = request;
    const { code } = parseInput(verifySchema, request.body);
    consumeCode(db, { user, purpose: 'verification', code, now: clock.now() });
    markEmailVerified(db, user.id, clock.now());
    response.json({ user: getUser(db, user.id) });
  });

  router.post('/auth/verify/resend', async (request, response) => {
    const { user } = request;
    const { email = user.email } = parseInput(resendSchema, request.body);
    if (user.isEmailVerified && email !== user.email) {
      throw new HttpError('invalid_request', 'email: a verified address cannot be changed');
    }
    if (!user.isEmailVerified) {
      await rateLimiter.countEvent('verificationMailsPerUser', user.id);
      await rateLimiter.countEvent('verificationMailsPerEmail', email);
      if (email !== user.email) changeUnverifiedEmail(db, { userId: user.id, email, now: clock.now() });
      await sendVerificationCode(getUser(db, user.id));
    }
    response.json({ user: getUser(db, user.id) });
  });

  router.post('/auth/signout', (request, response) => {
    deleteSession(db, request.token);
    response.json({ applied: true });
  });

  router.patch('/account', (request, response) => {
    updateProfile(db, request.user.id, parseInput(profileSchema, request.body));
    response.json({ applied: true });
  });

  router.delete('/account', (request, response) => {
    deleteUser(db, request.user.id, clock.now());
    mediaStore.unlinkDeletedFiles();
    response.json({ applied: true });
  });

  router.post('/purchases', async (request, response) => {
    if (!purchases) throw new HttpError('billing_unavailable', 'This server has no purchase verifier');

    const userId = request.user.id;
    const { receipt } = parseInput(purchaseSchema, request.body);
    const { isPro } = await purchases.verifyReceipt({ userId, receipt });
    if (!isPro) throw new HttpError('purchase_rejected', 'receipt does not grant Pro');

    setProStatus(db, { userId, isPro, now: clock.now() });
    response.json({ user: getUser(db, userId) });
  });

  return router;
}
