// Writes to boxes: create, update, trash, restore, delete and favorite.
import { HttpError } from '../http/HttpError.js';
import { assertBoxNotDeleted, authorizeBoxWrite, createForbiddenError } from './boxAccess.js';
import { allocateBoxNumber } from './boxNumbers.js';
import { mergeFields } from './lastWriteWins.js';
import { markBoxUpdated, setBoxRevisions } from './revisions.js';
import { resolveTermId } from './terms.js';

const DEFAULT_COLUMNS = { categoryId: null, locationId: null, tagIds: '[]', notes: null };

// Resolves term aliases, and drops references to terms that are deleted or not the owner's.
function convertToColumns(db, ownerId, { categoryId, locationId, tagIds, ...textFields }) {
  const resolveId = (kind, id) => resolveTermId(db, { ownerId, kind, id });
  const columns = { ...textFields };
  if (categoryId !== undefined) columns.categoryId = resolveId('category', categoryId);
  if (locationId !== undefined) columns.locationId = resolveId('location', locationId);
  if (tagIds !== undefined) {
    const resolvedIds = tagIds.map((id) => resolveId('tag', id)).filter((id) => id !== null);
    columns.tagIds = JSON.stringify([...new Set(resolvedIds)]);
  }
  return columns;
}

export function createBox(db, change, { id, number: proposedNumber, highestNumber, ...fields }) {
  const { user, revision, changedAt } = change;
  assertBoxNotDeleted(db, id);
  const existingOwnerId = db.getValue('SELECT ownerId FROM boxes WHERE id = ?', id);
  if (existingOwnerId === user.id) return;
  if (existingOwnerId) throw createForbiddenError();

  const number = allocateBoxNumber(db, {
    ownerId: user.id,
    proposedNumber,
    clientHighestNumber: highestNumber,
  });
  const columns = { ...DEFAULT_COLUMNS, ...convertToColumns(db, user.id, fields) };
  db.run(
    `INSERT INTO boxes
       (id, ownerId, revision, number, name, categoryId, locationId, tagIds, notes, createdAt, updatedAt)
     VALUES
       (:id, :ownerId, :revision, :number, :name, :categoryId, :locationId, :tagIds, :notes, :changedAt, :changedAt)`,
    { ...columns, id, ownerId: user.id, revision, number, changedAt },
  );
}

function mergeBoxColumns(db, change, boxId, columns) {
  mergeFields(db, { table: 'boxes', id: boxId, fields: columns, changedAt: change.changedAt });
  markBoxUpdated(db, change, boxId);
}

export function updateBox(db, change, boxId, fields) {
  const box = authorizeBoxWrite(db, change.user, boxId, 'edit');
  mergeBoxColumns(db, change, boxId, convertToColumns(db, box.ownerId, fields));
}

export function trashBox(db, change, boxId) {
  authorizeBoxWrite(db, change.user, boxId, 'trash');
  mergeBoxColumns(db, change, boxId, { trashedAt: change.changedAt });
}

export function restoreBox(db, change, boxId) {
  authorizeBoxWrite(db, change.user, boxId, 'trash');
  mergeBoxColumns(db, change, boxId, { trashedAt: null });
}

/** Succeeds again for a box that the user has already deleted, for example from another device. */
export function deleteBox(db, { user, revision }, boxId) {
  if (db.getValue('SELECT 1 FROM deletedBoxes WHERE id = ? AND ownerId = ?', boxId, user.id)) return;

  const box = authorizeBoxWrite(db, user, boxId, 'trash');
  if (box.trashedAt === null) throw new HttpError('not_trashed', `Box ${boxId} is not in the trash`);
  db.run('DELETE FROM boxes WHERE id = ?', boxId);
  db.run('INSERT INTO deletedBoxes (id, ownerId, revision) VALUES (?, ?, ?)', boxId, user.id, revision);
}

export function setFavorite(db, { user, revision, changedAt }, boxId, isFavorite) {
  authorizeBoxWrite(db, user, boxId, 'favorite');
  db.run(
    `INSERT INTO favorites (boxId, userId, isFavorite, changedAt) VALUES (:boxId, :userId, :isFavorite, :changedAt)
     ON CONFLICT DO UPDATE SET isFavorite = :isFavorite, changedAt = :changedAt WHERE changedAt <= :changedAt`,
    { boxId, userId: user.id, isFavorite: Number(isFavorite), changedAt },
  );
  setBoxRevisions(db, [boxId], revision);
}
