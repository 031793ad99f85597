// Runs the real API in this process, on an in-memory database, behind a fault layer.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakePurchases } from '../../dev/server/createFakePurchases.js';
import { hashPassword } from '../../server/accounts/passwords.js';
import { createSession, deleteUserSessions } from '../../server/accounts/sessions.js';
import {
  createUser,
  findUserByEmail,
  getUser,
  markEmailVerified,
  setProStatus,
} from '../../server/accounts/users.js';
import { createApi } from '../../server/createApi.js';
import { openDatabase } from '../../server/database/openDatabase.js';
import { createMediaStore } from '../../server/media/createMediaStore.js';
import { sendDueReminders } from '../../server/reminders/sendDueReminders.js';
import { createAccountClient } from './backend/createAccountClient.js';
import { createFakeApple } from './backend/createFakeApple.js';
import { createFakeDetector } from './backend/createFakeDetector.js';
import { createFakeMailer } from './backend/createFakeMailer.js';
import { createFaultLayer } from './backend/createFaultLayer.js';
import { startLoopbackServer } from './backend/startLoopbackServer.js';

const PASSWORD = 'test-password';
// scrypt is slow by design, so all test accounts share one hash.
const passwordHashPromise = hashPassword(PASSWORD);

function reportUnexpectedError(message, error) {
  if (!error.message.startsWith('Injected')) console.error(message, error);
}

/** `overrides` replaces dependencies of createApi, such as `clock`, `mailer` or `detector`. */
export async function createTestBackend(overrides = {}) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'underlid-media-'));
  const db = openDatabase(':memory:');
  const apple = createFakeApple();
  let clockOffsetMs = 0;
  const dependencies = {
    db,
    mediaStore: createMediaStore({ db, mediaDirectory }),
    clock: { now: () => Date.now() + clockOffsetMs },
    mailer: createFakeMailer(),
    detector: createFakeDetector(),
    purchases: createFakePurchases(),
    appleVerifier: apple.verifier,
    reportError: reportUnexpectedError,
    ...overrides,
  };
  const { clock, mailer, detector } = dependencies;

  const api = createApi(dependencies);
  const faultLayer = createFaultLayer(api);
  const server = await startLoopbackServer(faultLayer.handleRequest);
  // Account clients bypass the fault layer, so a test can act as a second device during a simulated outage.
  const directServer = await startLoopbackServer(api);

  const getUserId = (email) => findUserByEmail(db, email).id;

  async function createAccount({
    email = `user-${randomUUID().slice(0, 8)}@example.com`,
    isEmailVerified = true,
    isPro = false,
    timeZone,
  } = {}) {
    const userId = createUser(db, { email, passwordHash: await passwordHashPromise, timeZone }, clock.now());
    if (isEmailVerified) markEmailVerified(db, userId, clock.now());
    if (isPro) setProStatus(db, { userId, isPro, now: clock.now() });
    const token = createSession(db, userId, clock.now());
    return createAccountClient(directServer.url, {
      email,
      password: PASSWORD,
      token,
      user: getUser(db, userId),
    });
  }

  return {
    url: server.url,
    directUrl: directServer.url,
    db,
    mediaDirectory,
    createAccount,
    createClient: (account = {}) => createAccountClient(directServer.url, account),
    setFaults: async (faults) => faultLayer.setFaults(faults),
    getRequests: async () => faultLayer.getRequests(),
    setSuggestions: async (suggestions) => detector.setSuggestions(suggestions),
    getMails: async () => mailer.getMails(),
    setMailerFailing: async (isFailing) => mailer.setFailing(isFailing),
    setPro: async (email, isPro) => setProStatus(db, { userId: getUserId(email), isPro, now: clock.now() }),
    revokeSessions: async (email) => deleteUserSessions(db, getUserId(email)),
    signAppleToken: apple.signToken,
    runReminderJob: () => sendDueReminders(dependencies),

    /** Moves the server's clock to `timestamp`, from where it keeps running. */
    async setTime(timestamp) {
      clockOffsetMs = timestamp - Date.now();
    },

    async close() {
      await Promise.all([server.close(), directServer.close()]);
      db.close();
      await rm(mediaDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
