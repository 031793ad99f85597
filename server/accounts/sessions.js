// Bearer tokens: random, stored hashed, and renewed by use.
import { randomBytes } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { hashSha256 } from './hashSha256.js';

export const SESSION_LIFETIME_MS = 3 * 365 * millisecondsInDay;
const RENEWAL_INTERVAL_MS = millisecondsInDay;

/** Returns the token of a new session. */
export function createSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  db.run(
    'INSERT INTO sessions (tokenHash, userId, renewedAt) VALUES (?, ?, ?)',
    hashSha256(token),
    userId,
    now,
  );
  return token;
}

/** Returns the id of the token's user, or null if the token is unknown or expired. */
export function resolveSession(db, token, now) {
  const tokenHash = hashSha256(token);
  const session = db.getRow('SELECT userId, renewedAt FROM sessions WHERE tokenHash = ?', tokenHash);
  if (!session || now - session.renewedAt > SESSION_LIFETIME_MS) return null;

  if (now - session.renewedAt > RENEWAL_INTERVAL_MS) {
    db.run('UPDATE sessions SET renewedAt = ? WHERE tokenHash = ?', now, tokenHash);
  }
  return session.userId;
}

export function deleteSession(db, token) {
  db.run('DELETE FROM sessions WHERE tokenHash = ?', hashSha256(token));
}

export function deleteUserSessions(db, userId) {
  db.run('DELETE FROM sessions WHERE userId = ?', userId);
}
