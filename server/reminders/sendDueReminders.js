// One run of the reminder job: mails each reminder whose due date has reached 09:00 for its owner.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { advanceRevision, setBoxRevisions } from '../inventory/revisions.js';
import { buildReminderMail } from '../mail/messages.js';
import { getLocalTime } from './localTime.js';

const SEND_HOUR = 9;
export const CLAIM_TIMEOUT_MS = 5 * millisecondsInMinute;
export const RETRY_DELAYS_MS = [1, 5, 15].map((minutes) => minutes * millisecondsInMinute);

// A trashed box or a lapsed Pro leaves its reminder scheduled.
const SENDABLE_REMINDERS_SQL = `
  SELECT reminders.id, boxId, dueDate, note, failureCount, email, timeZone,
    boxes.name AS boxName, boxes.number AS boxNumber, terms.name AS locationName
  FROM reminders
  JOIN boxes ON boxes.id = reminders.boxId
  JOIN users ON users.id = boxes.ownerId
  LEFT JOIN terms ON terms.id = boxes.locationId
  WHERE state = 'scheduled' AND nextAttemptAt <= :now AND trashedAt IS NULL AND isPro`;

function isDue({ dueDate, timeZone }, now) {
  const { date, hour } = getLocalTime(now, timeZone);
  return dueDate < date || (dueDate === date && hour >= SEND_HOUR);
}

function findDueReminders(db, now) {
  // No time zone is a full day ahead of UTC.
  const latestDate = getLocalTime(now + millisecondsInDay, 'UTC').date;
  return db
    .getRows(`${SENDABLE_REMINDERS_SQL} AND dueDate <= :latestDate`, { now, latestDate })
    .filter((reminder) => isDue(reminder, now));
}

// Returns undefined if the reminder was changed or claimed while earlier ones were being sent.
// The claim expires, so a crash may repeat a mail but never loses one.
function claimReminder(db, id, now) {
  return db.runWriteTransaction(() => {
    const reminder = db.getRow(`${SENDABLE_REMINDERS_SQL} AND reminders.id = :id`, { now, id });
    if (reminder) db.run('UPDATE reminders SET nextAttemptAt = ? WHERE id = ?', now + CLAIM_TIMEOUT_MS, id);
    return reminder;
  });
}

function setReminderState(db, reminder, state, now) {
  db.runWriteTransaction(() => {
    db.run('UPDATE reminders SET state = ? WHERE id = ?', state, reminder.id);
    setBoxRevisions(db, [reminder.boxId], advanceRevision(db, now));
  });
}

function recordFailure(db, reminder, now) {
  if (reminder.failureCount === RETRY_DELAYS_MS.length) {
    setReminderState(db, reminder, 'failed', now);
    return;
  }
  db.run(
    'UPDATE reminders SET failureCount = failureCount + 1, nextAttemptAt = ? WHERE id = ?',
    now + RETRY_DELAYS_MS[reminder.failureCount],
    reminder.id,
  );
}

/** An aborted `signal` ends the run after the mail in progress. */
export async function sendDueReminders({ db, mailer, clock, reportError, signal }) {
  for (const { id } of findDueReminders(db, clock.now())) {
    if (signal?.aborted) return;
    const reminder = claimReminder(db, id, clock.now());
    if (!reminder) continue;

    const items = db.getRows(
      'SELECT name, quantity FROM items WHERE boxId = ? ORDER BY createdAt',
      reminder.boxId,
    );
    try {
      await mailer.sendMail(buildReminderMail(reminder, items));
    } catch (error) {
      reportError(`Sending reminder ${id} failed`, error);
      recordFailure(db, reminder, clock.now());
      continue;
    }
    setReminderState(db, reminder, 'sent', clock.now());
  }
}
