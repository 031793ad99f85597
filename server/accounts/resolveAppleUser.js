// Maps a verified Apple identity to an account, linking or creating one on first use.
import { HttpError } from '../http/HttpError.js';
import { createUser, markEmailVerified } from './users.js';

/** Returns the user id. */
export function resolveAppleUser(db, { subject, email, displayName }, now) {
  return db.runWriteTransaction(() => {
    const linkedUserId = db.getValue('SELECT id FROM users WHERE appleSubject = ?', subject);
    if (linkedUserId) return linkedUserId;
    if (!email) throw new HttpError('invalid_credentials', 'identityToken has no verified email claim');

    // An unverified account may have been registered by someone else, so it is never linked:
    // createUser throws `email_taken` for it.
    const userId =
      db.getValue(
        'SELECT id FROM users WHERE email = ? AND isEmailVerified AND appleSubject IS NULL',
        email,
      ) ?? createUser(db, { email, displayName }, now);
    db.run('UPDATE users SET appleSubject = ? WHERE id = ?', subject, userId);
    markEmailVerified(db, userId, now);
    return userId;
  });
}
