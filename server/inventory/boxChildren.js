// Existence checks and deletion for the children of a box. `table` is items, photos or attachments.
import { HttpError } from '../http/HttpError.js';
import { authorizeBoxWrite, createForbiddenError } from './boxAccess.js';
import { markBoxUpdated } from './revisions.js';

// Access to one box must not reach the child of another.
function hasChild(db, { table, boxId, id }) {
  const storedBoxId = db.getValue(`SELECT boxId FROM ${table} WHERE id = ?`, id);
  if (storedBoxId && storedBoxId !== boxId) throw createForbiddenError();
  return storedBoxId === boxId;
}

/** Authorizes creating or updating a child, and returns `{ box, isStored }`. */
export function authorizeChildWrite(db, user, { table, boxId, id }) {
  const box = authorizeBoxWrite(db, user, boxId, 'edit');
  if (db.getValue('SELECT 1 FROM deletedChildren WHERE boxId = ? AND id = ?', boxId, id)) {
    throw new HttpError('deleted', `Record ${id} was deleted from ${table}`);
  }
  return { box, isStored: hasChild(db, { table, boxId, id }) };
}

/** An id that is not stored yet is recorded too, so that a late create or upload cannot add it. */
export function deleteChild(db, change, { table, boxId, id }) {
  authorizeBoxWrite(db, change.user, boxId, 'edit');
  if (hasChild(db, { table, boxId, id })) {
    db.run(`DELETE FROM ${table} WHERE id = ?`, id);
    markBoxUpdated(db, change, boxId);
  }
  db.run('INSERT OR IGNORE INTO deletedChildren (boxId, id) VALUES (?, ?)', boxId, id);
}
