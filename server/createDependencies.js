// Builds the real storage, mail and sign-in dependencies of createApi from the settings.
import { mkdirSync } from 'node:fs';

import { createRemoteJWKSet } from 'jose';

import { APPLE_KEY_SET_URL, createAppleVerifier } from './accounts/createAppleVerifier.js';
import { openDatabase } from './database/openDatabase.js';
import { createSmtpMailer } from './mail/createSmtpMailer.js';
import { createMediaStore } from './media/createMediaStore.js';

export function createDependencies(settings) {
  const { dataDirectory, databasePath, mediaDirectory, appleClientId, trustedProxies } = settings;
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const db = openDatabase(databasePath);

  return {
    db,
    mediaStore: createMediaStore({ db, mediaDirectory }),
    clock: { now: Date.now },
    mailer: createSmtpMailer(settings),
    appleVerifier:
      appleClientId &&
      createAppleVerifier({ clientId: appleClientId, keySet: createRemoteJWKSet(APPLE_KEY_SET_URL) }),
    trustedProxies,
    reportError: (message, error) => console.error(`${message}: ${error.stack}`),
  };
}
