// Builds the body of GET /sync from one consistent snapshot of the database.
import { getUser } from '../accounts/users.js';
import { getRevision } from '../inventory/revisions.js';
import { getReadableTerms } from './getReadableTerms.js';
import { serializeChangedBoxes } from './serializeChangedBoxes.js';

/** Returns JSON text. */
export function serializePull(db, { userId, since, now }) {
  return db.runReadTransaction(() => {
    const { categories, locations, tags } = getReadableTerms(db, userId);
    const deletedBoxIds = db.getValues(
      'SELECT id FROM deletedBoxes WHERE ownerId = ? AND revision > ?',
      userId,
      since,
    );
    const jsonByKey = {
      cursor: getRevision(db),
      serverTime: now,
      user: JSON.stringify(getUser(db, userId)),
      boxRevisions: db.getValue(
        'SELECT json_group_object(boxId, revision) FROM readableBoxes WHERE userId = ?',
        userId,
      ),
      boxes: serializeChangedBoxes(db, userId, since),
      deletedBoxIds: JSON.stringify(deletedBoxIds),
      categories: JSON.stringify(categories),
      locations: JSON.stringify(locations),
      tags: JSON.stringify(tags),
    };
    const members = Object.entries(jsonByKey).map(([key, json]) => `"${key}":${json}`);
    return `{${members.join(',')}}`;
  });
}
