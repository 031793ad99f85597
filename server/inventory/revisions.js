// The monotonic server revision, which clients use as their sync cursor.

export function getRevision(db) {
  return db.getValue('SELECT revision FROM syncState');
}

/** The revision follows the clock, so it stays above clients' cursors after a backup is restored. */
export function advanceRevision(db, now) {
  return db.getValue('UPDATE syncState SET revision = max(?, revision + 1) RETURNING revision', now);
}

/** Includes the boxes in every client's next pull without changing their `updatedAt`. */
export function setBoxRevisions(db, boxIds, revision) {
  for (const boxId of boxIds) db.run('UPDATE boxes SET revision = ? WHERE id = ?', revision, boxId);
}

/** Records that `change` modified the contents of a box. */
export function markBoxUpdated(db, change, boxId) {
  db.run(
    'UPDATE boxes SET revision = ?, updatedAt = max(updatedAt, ?) WHERE id = ?',
    change.revision,
    change.changedAt,
    boxId,
  );
}
