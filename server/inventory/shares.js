// Writes to the member list of a box.
import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { HttpError } from '../http/HttpError.js';
import { MAX_INVITATION_MAILS_PER_DAY } from '../limits.js';
import { authorizeBoxWrite } from './boxAccess.js';
import { setBoxRevisions } from './revisions.js';

// Returns false if the owner has mailed this invitee, or too many others, within the last day.
function reserveInvitationMail(db, { user, now }, inviteeEmail) {
  db.run('DELETE FROM invitationMails WHERE sentAt <= ?', now - millisecondsInDay);
  const recentEmails = db.getValues('SELECT inviteeEmail FROM invitationMails WHERE ownerId = ?', user.id);
  if (recentEmails.includes(inviteeEmail) || recentEmails.length >= MAX_INVITATION_MAILS_PER_DAY) {
    return false;
  }

  db.run(
    'INSERT INTO invitationMails (ownerId, inviteeEmail, sentAt) VALUES (?, ?, ?)',
    user.id,
    inviteeEmail,
    now,
  );
  return true;
}

/** Sharing with an existing member changes the role. Returns the invitation to mail, or null. */
export function createShare(db, change, boxId, { email, role }) {
  const { user, now, revision } = change;
  const box = authorizeBoxWrite(db, user, boxId, 'share');
  if (email === user.email) throw new HttpError('own_email', "email is the owner's own address");

  const userId = db.getValue('SELECT id FROM users WHERE email = ? AND isEmailVerified', email) ?? null;
  db.run(
    `INSERT INTO shares (id, boxId, inviteeEmail, userId, role, createdAt)
     VALUES (:id, :boxId, :email, :userId, :role, :now)
     ON CONFLICT (boxId, inviteeEmail) DO UPDATE SET role = :role`,
    { id: randomUUID(), boxId, email, userId, role, now },
  );
  setBoxRevisions(db, [boxId], revision);

  if (!reserveInvitationMail(db, change, email)) return null;
  return { inviteeEmail: email, ownerEmail: user.email, boxName: box.name, role };
}

function authorizeShareWrite(db, user, { boxId, id }) {
  authorizeBoxWrite(db, user, boxId, 'share');
  if (!db.getValue('SELECT 1 FROM shares WHERE id = ? AND boxId = ?', id, boxId)) {
    throw new HttpError('not_found', `Share ${id} does not exist on box ${boxId}`);
  }
}

export function updateShare(db, { user, revision }, { boxId, id }, { role }) {
  authorizeShareWrite(db, user, { boxId, id });
  db.run('UPDATE shares SET role = ? WHERE id = ?', role, id);
  setBoxRevisions(db, [boxId], revision);
}

export function deleteShare(db, { user, revision }, { boxId, id }) {
  authorizeShareWrite(db, user, { boxId, id });
  db.run('DELETE FROM shares WHERE id = ?', id);
  setBoxRevisions(db, [boxId], revision);
}
