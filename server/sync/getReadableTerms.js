// Lists the categories, locations and tags that a user may see.
import { TERM_COLLECTIONS } from '../../domain/terms.js';

// An editor picks from all of the owner's terms. A viewer gets only those on the shared boxes.
const READABLE_TERMS_SQL = `
  WITH sharedBoxes AS (
    SELECT role, ownerId, categoryId, locationId, tagIds
    FROM readableBoxes JOIN boxes ON boxes.id = readableBoxes.boxId
    WHERE userId = :userId AND role != 'owner'
  )
  SELECT id, ownerId, kind, name, color FROM terms
  WHERE ownerId IN (SELECT :userId UNION SELECT ownerId FROM sharedBoxes WHERE role = 'editor')
    OR id IN (
      SELECT categoryId FROM sharedBoxes
      UNION SELECT locationId FROM sharedBoxes
      UNION SELECT value FROM sharedBoxes, json_each(tagIds)
    )
  ORDER BY nameKey, id`;

/** Returns `{ categories, locations, tags }`. */
export function getReadableTerms(db, userId) {
  const collections = { categories: [], locations: [], tags: [] };
  for (const { kind, color, ...term } of db.getRows(READABLE_TERMS_SQL, { userId })) {
    collections[TERM_COLLECTIONS[kind]].push(kind === 'tag' ? { ...term, color } : term);
  }
  return collections;
}
