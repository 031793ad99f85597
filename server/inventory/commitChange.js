// Runs one client change in one transaction, at most once per idempotency key.
import { advanceRevision } from './revisions.js';

/**
 * Calls `write({ user, now, revision, changedAt })` and returns its result, or undefined for a known key.
 * `changedAt` is clamped to the revision, so a client with a fast clock cannot win later conflicts.
 */
export function commitChange(db, { user, now, idempotencyKey, changedAt = Infinity }, write) {
  return db.runWriteTransaction(() => {
    if (idempotencyKey) {
      const { changes: insertedRowCount } = db.run(
        'INSERT OR IGNORE INTO appliedChanges (userId, idempotencyKey) VALUES (?, ?)',
        user.id,
        idempotencyKey,
      );
      if (insertedRowCount === 0) return undefined;
    }
    const revision = advanceRevision(db, now);
    return write({ user, now, revision, changedAt: Math.min(changedAt, revision) });
  });
}
