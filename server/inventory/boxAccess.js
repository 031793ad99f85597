// Authorizes writes against the stored box.
import { hasPermission } from '../../domain/permissions.js';
import { HttpError } from '../http/HttpError.js';

/** An unknown id and another user's id get this same error. */
export function createForbiddenError() {
  return new HttpError('forbidden', 'The record does not exist or the user lacks permission for this action');
}

export function assertBoxNotDeleted(db, boxId) {
  if (db.getValue('SELECT 1 FROM deletedBoxes WHERE id = ?', boxId)) {
    throw new HttpError('deleted', `Box ${boxId} was deleted`);
  }
}

/**
 * Returns the box if `user` may perform `action` on it. A trashed box accepts writes, so that a member's
 * offline changes are there after a restore.
 */
export function authorizeBoxWrite(db, user, boxId, action) {
  assertBoxNotDeleted(db, boxId);
  const box = db.getRow(
    `SELECT ownerId, name, trashedAt, users.isPro AS isOwnerPro,
       iif(ownerId = :userId, 'owner', shares.role) AS role
     FROM boxes
     JOIN users ON users.id = boxes.ownerId
     LEFT JOIN shares ON shares.boxId = boxes.id AND shares.userId = :userId
     WHERE boxes.id = :boxId`,
    { userId: user.id, boxId },
  );
  if (!hasPermission(box?.role, action)) throw createForbiddenError();
  return box;
}

export function assertOwnerIsPro(box) {
  if (!box.isOwnerPro) throw new HttpError('pro_required', 'The owner of the box does not have Pro');
}
