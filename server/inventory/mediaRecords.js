// The database rows of photos and attachments.
import { MAX_ATTACHMENTS_PER_BOX } from '../../domain/limits.js';
import { HttpError } from '../http/HttpError.js';
import { assertOwnerIsPro, createForbiddenError } from './boxAccess.js';
import { authorizeChildWrite } from './boxChildren.js';
import { markBoxUpdated } from './revisions.js';

/** Returns the row of `table` (photos or attachments) if `user` may read the box that it belongs to. */
export function getReadableRecord(db, user, { table, id }) {
  const boxId = db.getValue(`SELECT boxId FROM ${table} WHERE id = ?`, id);
  if (!db.getValue('SELECT 1 FROM readableBoxes WHERE userId = ? AND boxId = ?', user.id, boxId)) {
    throw createForbiddenError();
  }
  return db.getRow(`SELECT * FROM ${table} WHERE id = ?`, id);
}

/** Returns false if the photo already exists. */
export function createPhoto(db, change, photo) {
  const { id, boxId } = photo;
  const { isStored } = authorizeChildWrite(db, change.user, { table: 'photos', boxId, id });
  if (isStored) return false;

  db.run(
    `INSERT INTO photos (id, boxId, width, height, sizeBytes, createdAt)
     VALUES (:id, :boxId, :width, :height, :sizeBytes, :createdAt)`,
    { ...photo, createdAt: change.changedAt },
  );
  markBoxUpdated(db, change, boxId);
  return true;
}

/** Returns false if the attachment already exists. */
export function createAttachment(db, change, attachment) {
  const { id, boxId } = attachment;
  const { box, isStored } = authorizeChildWrite(db, change.user, { table: 'attachments', boxId, id });
  if (isStored) return false;

  assertOwnerIsPro(box);
  if (db.getValue('SELECT count(*) FROM attachments WHERE boxId = ?', boxId) >= MAX_ATTACHMENTS_PER_BOX) {
    throw new HttpError(
      'attachment_limit',
      `Box ${boxId} has the maximum of ${MAX_ATTACHMENTS_PER_BOX} attachments`,
    );
  }
  db.run(
    `INSERT INTO attachments (id, boxId, fileName, mimeType, sizeBytes, createdAt)
     VALUES (:id, :boxId, :fileName, :mimeType, :sizeBytes, :createdAt)`,
    { ...attachment, createdAt: change.changedAt },
  );
  markBoxUpdated(db, change, boxId);
  return true;
}
