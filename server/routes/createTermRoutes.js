// Write routes for /categories, /locations and /tags.
import { Router } from 'express';

import { idSchema, termFieldsSchema, termUpdateSchema } from '../../domain/schemas.js';
import { TERM_COLLECTIONS } from '../../domain/terms.js';
import { createChangeHandler } from '../http/changeRequests.js';
import { parseInput } from '../http/parseInput.js';
import { createTerm, deleteTerm, updateTerm } from '../inventory/terms.js';

const newTermSchema = termFieldsSchema.extend({ id: idSchema });

export function createTermRoutes(context) {
  const { db } = context;
  const router = Router();
  const addRoute = (method, path, write) => router[method](path, createChangeHandler(context, write));

  for (const [kind, collection] of Object.entries(TERM_COLLECTIONS)) {
    addRoute('post', `/${collection}`, (change, ids, body) =>
      createTerm(db, change, kind, parseInput(newTermSchema, body)),
    );
    addRoute('patch', `/${collection}/:id`, (change, { id }, body) =>
      updateTerm(db, change, { kind, id }, parseInput(termUpdateSchema, body)),
    );
    addRoute('delete', `/${collection}/:id`, (change, { id }) => deleteTerm(db, change, { kind, id }));
  }

  return router;
}
