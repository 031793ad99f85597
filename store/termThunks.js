// Local-first writes to the user's categories, locations and tags.
import { termFieldsSchema, termUpdateSchema } from '../domain/schemas.js';
import { getTermKey } from '../domain/terms.js';
import { ApiError } from '../services/ApiError.js';
import { createSessionThunk } from './createSessionThunk.js';
import { selectTermById, selectTerms } from './inventorySelectors.js';
import { describeTermChange, enqueueChanges } from './queue.js';
import { parseFields } from './validation.js';

function findTermByName(state, kind, name) {
  const key = getTermKey(name);
  return selectTerms(state, kind).find((term) => getTermKey(term.name) === key);
}

function assertOwnTerm(state, userId, kind, termId) {
  const term = selectTermById(state, termId);
  if (term?.kind !== kind || term.ownerId !== userId) {
    throw new ApiError('not_found', `User ${userId} has no ${kind} with id ${termId}`);
  }
}

/** Resolves to the id of the new term, or of the user's existing term with an equal name. */
export const createTerm = createSessionThunk(async (session, kind, fields) => {
  const payload = parseFields(termFieldsSchema, fields);
  let termId;
  await enqueueChanges(session, (state) => {
    const existingTerm = findTermByName(state, kind, payload.name);
    termId = existingTerm?.id ?? session.services.createId();
    return existingTerm ? [] : [describeTermChange(kind, 'create', termId, payload)];
  });
  return termId;
});

export const updateTerm = createSessionThunk((session, kind, termId, fields) =>
  enqueueChanges(session, (state) => {
    assertOwnTerm(state, session.userId, kind, termId);
    const payload = parseFields(termUpdateSchema, fields);
    const existingTerm = payload.name && findTermByName(state, kind, payload.name);
    if (existingTerm && existingTerm.id !== termId) {
      throw new ApiError('name_taken', `name is already used by ${kind} ${existingTerm.id}`);
    }
    return Object.keys(payload).length > 0 ? [describeTermChange(kind, 'update', termId, payload)] : [];
  }),
);

export const deleteTerm = createSessionThunk((session, kind, termId) =>
  enqueueChanges(session, (state) => {
    assertOwnTerm(state, session.userId, kind, termId);
    return [describeTermChange(kind, 'delete', termId)];
  }),
);
