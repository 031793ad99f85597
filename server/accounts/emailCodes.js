// Six-digit, single-use codes that prove control of an email address.
import { randomInt } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import { HttpError } from '../http/HttpError.js';
import { hashSha256 } from './hashSha256.js';

export const CODE_LIFETIME_MINUTES = 30;
const MAX_ATTEMPT_COUNT = 5;

// The address is part of the hash, so a code is void once the account's address changes.
function hashCode(user, code) {
  return hashSha256(`${user.id}:${user.email}:${code}`);
}

/** Returns a new code, which replaces the user's previous code for the same purpose. */
export function issueCode(db, { user, purpose, now }) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  db.run(
    'REPLACE INTO emailCodes (userId, purpose, codeHash, expiresAt) VALUES (?, ?, ?, ?)',
    user.id,
    purpose,
    hashCode(user, code),
    now + CODE_LIFETIME_MINUTES * millisecondsInMinute,
  );
  return code;
}

/**
 * Deletes the code if it is valid, and otherwise throws `invalid_code`, as it does for an undefined `user`.
 * Call it outside a transaction: a rollback would undo the attempt count.
 */
export function consumeCode(db, { user, purpose, code, now }) {
  const codeHash =
    user &&
    db.getValue(
      `UPDATE emailCodes SET attemptCount = attemptCount + 1
       WHERE userId = ? AND purpose = ? AND expiresAt > ? AND attemptCount < ?
       RETURNING codeHash`,
      user.id,
      purpose,
      now,
      MAX_ATTEMPT_COUNT,
    );
  if (!codeHash || codeHash !== hashCode(user, code)) {
    throw new HttpError('invalid_code', `code is incorrect, expired or past ${MAX_ATTEMPT_COUNT} attempts`);
  }
  db.run('DELETE FROM emailCodes WHERE userId = ? AND purpose = ?', user.id, purpose);
}
