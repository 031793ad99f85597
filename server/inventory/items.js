// Creates and updates the items of a box.
import { HttpError } from '../http/HttpError.js';
import { authorizeChildWrite } from './boxChildren.js';
import { mergeFields } from './lastWriteWins.js';
import { markBoxUpdated } from './revisions.js';

export function createItem(db, change, boxId, item) {
  const { isStored } = authorizeChildWrite(db, change.user, { table: 'items', boxId, id: item.id });
  if (isStored) return;

  db.run(
    `INSERT INTO items (id, boxId, name, quantity, note, source, createdAt)
     VALUES (:id, :boxId, :name, :quantity, :note, :source, :createdAt)`,
    { note: null, ...item, boxId, createdAt: change.changedAt },
  );
  markBoxUpdated(db, change, boxId);
}

export function updateItem(db, change, { boxId, id }, fields) {
  const { isStored } = authorizeChildWrite(db, change.user, { table: 'items', boxId, id });
  if (!isStored) throw new HttpError('not_found', `Item ${id} does not exist in box ${boxId}`);

  mergeFields(db, { table: 'items', id, fields, changedAt: change.changedAt });
  markBoxUpdated(db, change, boxId);
}
