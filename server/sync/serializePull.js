// Builds the body of GET /sync from one consistent snapshot of the database.
import { getUser } from '../accounts/users.js';
import { getRevision } from '../inventory/revisions.js';
import { getReadableTerms } from './getReadableTerms.js';
import { serializeChangedBoxes } from './serializeChangedBoxes.js';

/** Returns a Buffer of JSON. */
export function serializePull(db, { userId, since, now }) {
  return db.runReadTransaction(() => {
    const envelopeJson = JSON.stringify({
      cursor: getRevision(db),
      serverTime: now,
      user: getUser(db, userId),
      deletedBoxIds: db.getValues(
        'SELECT id FROM deletedBoxes WHERE ownerId = ? AND revision > ?',
        userId,
        since,
      ),
      deletedChildIds: db.getValues(
        `SELECT id FROM deletedChildren
         WHERE boxId IN (SELECT boxId FROM readableBoxes WHERE userId = ? AND revision > ?)`,
        userId,
        since,
      ),
      ...getReadableTerms(db, userId),
    });
    const revisionsJson = db.getValue(
      'SELECT json_group_object(boxId, revision) FROM readableBoxes WHERE userId = ?',
      userId,
    );

    // SQLite has already serialized the two large members, so they are inserted before the closing brace.
    return Buffer.concat([
      Buffer.from(`${envelopeJson.slice(0, -1)},"boxRevisions":${revisionsJson},"boxes":`),
      serializeChangedBoxes(db, userId, since),
      Buffer.from('}'),
    ]);
  });
}
