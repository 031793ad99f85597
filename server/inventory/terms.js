// Writes to categories, locations and tags.
import { getTermKey } from '../../domain/terms.js';
import { HttpError } from '../http/HttpError.js';
import { createForbiddenError } from './boxAccess.js';
import { mergeFields } from './lastWriteWins.js';
import { setBoxRevisions } from './revisions.js';

const DEFAULT_TAG_COLOR = '#607D8B';

// `id` is a term's own id or one of its aliases.
function findTerm(db, id) {
  return db.getRow(
    'SELECT id, ownerId, kind FROM terms WHERE id = coalesce((SELECT termId FROM termAliases WHERE id = :id), :id)',
    { id },
  );
}

function findOwnTerm(db, user, { kind, id }) {
  const term = findTerm(db, id);
  if (term && (term.ownerId !== user.id || term.kind !== kind)) throw createForbiddenError();
  return term;
}

function findTermIdByName(db, user, { kind, name }) {
  return db.getValue(
    'SELECT id FROM terms WHERE ownerId = ? AND kind = ? AND nameKey = ?',
    user.id,
    kind,
    getTermKey(name),
  );
}

function findReferencingBoxIds(db, { id, ownerId }) {
  return db.getValues(
    `SELECT id FROM boxes
     WHERE ownerId = :ownerId AND (:id IN (categoryId, locationId) OR :id IN (SELECT value FROM json_each(tagIds)))`,
    { id, ownerId },
  );
}

function assertTermNotDeleted(db, user, id) {
  if (db.getValue('SELECT 1 FROM deletedTerms WHERE ownerId = ? AND id = ?', user.id, id)) {
    throw new HttpError('deleted', `Term ${id} was deleted`);
  }
}

/** Returns the id of the owner's term of that kind which `id` refers to, or null. */
export function resolveTermId(db, { ownerId, kind, id }) {
  const term = findTerm(db, id);
  return term?.ownerId === ownerId && term.kind === kind ? term.id : null;
}

/** A term with the name of an existing one becomes its alias, so two created offline end as one. */
export function createTerm(db, { user }, kind, { id, name, color = DEFAULT_TAG_COLOR }) {
  assertTermNotDeleted(db, user, id);
  if (findOwnTerm(db, user, { kind, id })) return;

  const existingId = findTermIdByName(db, user, { kind, name });
  if (existingId) {
    db.run('INSERT INTO termAliases (id, termId) VALUES (?, ?)', id, existingId);
    return;
  }
  db.run(
    `INSERT INTO terms (id, ownerId, kind, name, nameKey, color)
     VALUES (:id, :ownerId, :kind, :name, :nameKey, :color)`,
    { id, ownerId: user.id, kind, name, nameKey: getTermKey(name), color: kind === 'tag' ? color : null },
  );
}

export function updateTerm(db, { user, revision, changedAt }, { kind, id }, fields) {
  assertTermNotDeleted(db, user, id);
  const term = findOwnTerm(db, user, { kind, id });
  if (!term) throw createForbiddenError();

  const { name } = mergeFields(db, { table: 'terms', id: term.id, fields, changedAt });
  if (name !== undefined) {
    const existingId = findTermIdByName(db, user, { kind, name });
    if (existingId && existingId !== term.id) {
      throw new HttpError('name_taken', `name is used by ${kind} ${existingId}`);
    }
    db.run('UPDATE terms SET nameKey = ? WHERE id = ?', getTermKey(name), term.id);
  }
  setBoxRevisions(db, findReferencingBoxIds(db, term), revision);
}

function removeTermFromBoxes(db, term, revision) {
  for (const boxId of findReferencingBoxIds(db, term)) {
    db.run(
      `UPDATE boxes SET
         revision = :revision,
         categoryId = nullif(categoryId, :termId),
         locationId = nullif(locationId, :termId),
         tagIds = (SELECT json_group_array(value) FROM json_each(tagIds) WHERE value != :termId)
       WHERE id = :boxId`,
      { revision, termId: term.id, boxId },
    );
  }
}

/** Succeeds for an id that is unknown or already deleted. */
export function deleteTerm(db, { user, revision }, { kind, id }) {
  const deletedIds = [id];
  const term = findOwnTerm(db, user, { kind, id });
  if (term) {
    deletedIds.push(term.id, ...db.getValues('SELECT id FROM termAliases WHERE termId = ?', term.id));
    removeTermFromBoxes(db, term, revision);
    db.run('DELETE FROM terms WHERE id = ?', term.id);
  }
  for (const deletedId of deletedIds) {
    db.run('INSERT OR IGNORE INTO deletedTerms (ownerId, id) VALUES (?, ?)', user.id, deletedId);
  }
}
