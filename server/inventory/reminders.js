// Sets and clears the reminder of a box, which is one last-write-wins field of that box.
import { randomUUID } from 'node:crypto';

import { HttpError } from '../http/HttpError.js';
import { getLocalTime } from '../reminders/localTime.js';
import { assertOwnerIsPro, authorizeBoxWrite } from './boxAccess.js';
import { claimFields } from './lastWriteWins.js';
import { markBoxUpdated } from './revisions.js';

function replaceReminder(db, change, boxId, reminder) {
  const { changedAt } = change;
  const claimedFields = claimFields(db, { table: 'boxes', id: boxId, fields: { reminder }, changedAt });
  if (!('reminder' in claimedFields)) return;

  db.run('DELETE FROM reminders WHERE boxId = ?', boxId);
  if (reminder) {
    const { dueDate, note = null } = reminder;
    db.run(
      'INSERT INTO reminders (id, boxId, dueDate, note) VALUES (?, ?, ?, ?)',
      randomUUID(),
      boxId,
      dueDate,
      note,
    );
  }
  markBoxUpdated(db, change, boxId);
}

export function setReminder(db, change, boxId, reminder) {
  const { user, now, changedAt } = change;
  assertOwnerIsPro(authorizeBoxWrite(db, user, boxId, 'remind'));
  if (!user.isEmailVerified) throw new HttpError('email_not_verified', 'Reminders require a verified email');

  // Compared with the day on which the change was made, so a reminder set offline is sent late, not rejected.
  const earliestDate = getLocalTime(Math.min(changedAt, now), user.timeZone).date;
  if (reminder.dueDate < earliestDate) {
    throw new HttpError('invalid_due_date', `dueDate ${reminder.dueDate} is before ${earliestDate}`);
  }
  replaceReminder(db, change, boxId, reminder);
}

export function clearReminder(db, change, boxId) {
  authorizeBoxWrite(db, change.user, boxId, 'remind');
  replaceReminder(db, change, boxId, null);
}
