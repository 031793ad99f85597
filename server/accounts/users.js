// Reads and writes user accounts.
import { randomUUID } from 'node:crypto';

import { HttpError } from '../http/HttpError.js';
import { getHighestBoxNumber } from '../inventory/boxNumbers.js';
import { advanceRevision, setBoxRevisions } from '../inventory/revisions.js';

/** Returns the user in the API's shape, which has no credentials, or undefined. */
export function getUser(db, userId) {
  const row = db.getRow(
    'SELECT id, email, displayName, timeZone, isEmailVerified, isPro, proCheckedAt FROM users WHERE id = ?',
    userId,
  );
  if (!row) return undefined;
  return {
    ...row,
    isEmailVerified: Boolean(row.isEmailVerified),
    isPro: Boolean(row.isPro),
    highestBoxNumber: getHighestBoxNumber(db, userId),
  };
}

export function findUserByEmail(db, email) {
  return getUser(db, db.getValue('SELECT id FROM users WHERE email = ?', email));
}

export function getPasswordHash(db, email) {
  return db.getValue('SELECT passwordHash FROM users WHERE email = ?', email);
}

export function assertEmailAvailable(db, email) {
  if (findUserByEmail(db, email)) throw new HttpError('email_taken', 'email belongs to an existing account');
}

/** Returns the id of the new user. */
export function createUser(db, { email, passwordHash, displayName, timeZone = 'UTC' }, now) {
  assertEmailAvailable(db, email);
  const id = randomUUID();
  db.run(
    `INSERT INTO users (id, email, passwordHash, displayName, timeZone, createdAt)
     VALUES (:id, :email, :passwordHash, :displayName, :timeZone, :now)`,
    { id, email, passwordHash, displayName, timeZone, now },
  );
  return id;
}

export function updateProfile(db, userId, { timeZone, displayName }) {
  if (timeZone !== undefined) db.run('UPDATE users SET timeZone = ? WHERE id = ?', timeZone, userId);
  if (displayName !== undefined) db.run('UPDATE users SET displayName = ? WHERE id = ?', displayName, userId);
}

export function setPasswordHash(db, userId, passwordHash) {
  db.run('UPDATE users SET passwordHash = ? WHERE id = ?', passwordHash, userId);
}

// A pulled box carries its owner's email and Pro status, so clients must pull it again when they change.
function advanceOwnedBoxRevisions(db, userId, now) {
  setBoxRevisions(
    db,
    db.getValues('SELECT id FROM boxes WHERE ownerId = ?', userId),
    advanceRevision(db, now),
  );
}

export function changeUnverifiedEmail(db, { userId, email, now }) {
  db.runWriteTransaction(() => {
    assertEmailAvailable(db, email);
    db.run('UPDATE users SET email = ? WHERE id = ? AND NOT isEmailVerified', email, userId);
    // An owner is never also a member of the same box.
    db.run(
      'DELETE FROM shares WHERE inviteeEmail = ? AND boxId IN (SELECT id FROM boxes WHERE ownerId = ?)',
      email,
      userId,
    );
    advanceOwnedBoxRevisions(db, userId, now);
  });
}

/** Marks the user's address as verified, which activates the shares addressed to it. */
export function markEmailVerified(db, userId, now) {
  db.runWriteTransaction(() => {
    const email = db.getValue('UPDATE users SET isEmailVerified = 1 WHERE id = ? RETURNING email', userId);
    const boxIds = db.getValues(
      'UPDATE shares SET userId = ? WHERE inviteeEmail = ? AND userId IS NULL RETURNING boxId',
      userId,
      email,
    );
    setBoxRevisions(db, boxIds, advanceRevision(db, now));
  });
}

export function setProStatus(db, { userId, isPro, now }) {
  db.runWriteTransaction(() => {
    if (getUser(db, userId).isPro !== isPro) advanceOwnedBoxRevisions(db, userId, now);
    db.run('UPDATE users SET isPro = ?, proCheckedAt = ? WHERE id = ?', Number(isPro), now, userId);
  });
}

/** Foreign keys cascade the deletion to the user's data, sessions and shares in both directions. */
export function deleteUser(db, userId, now) {
  db.runWriteTransaction(() => {
    const sharedBoxIds = db.getValues('SELECT boxId FROM shares WHERE userId = ?', userId);
    setBoxRevisions(db, sharedBoxIds, advanceRevision(db, now));
    db.run('DELETE FROM users WHERE id = ?', userId);
  });
}
