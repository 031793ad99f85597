// Write routes for boxes and their items, favorites and reminders.
import { Router } from 'express';
import { z } from 'zod';

import {
  boxFieldsSchema,
  boxUpdateSchema,
  idSchema,
  itemUpdateSchema,
  newItemSchema,
  reminderSchema,
} from '../../domain/schemas.js';
import { createChangeHandler } from '../http/changeRequests.js';
import { parseInput } from '../http/parseInput.js';
import { deleteChild } from '../inventory/boxChildren.js';
import { createBox, deleteBox, restoreBox, setFavorite, trashBox, updateBox } from '../inventory/boxes.js';
import { createItem, updateItem } from '../inventory/items.js';
import { clearReminder, setReminder } from '../inventory/reminders.js';

const newBoxSchema = boxFieldsSchema.extend({
  id: idSchema,
  number: z.int32().min(1).optional(),
  highestNumber: z.int32().min(0).optional(),
});

export function createBoxRoutes(context) {
  const { db } = context;
  const router = Router();
  const addRoute = (method, path, write) => router[method](path, createChangeHandler(context, write));

  addRoute('post', '/boxes', (change, ids, body) => createBox(db, change, parseInput(newBoxSchema, body)));
  addRoute('patch', '/boxes/:boxId', (change, { boxId }, body) =>
    updateBox(db, change, boxId, parseInput(boxUpdateSchema, body)),
  );
  addRoute('post', '/boxes/:boxId/trash', (change, { boxId }) => trashBox(db, change, boxId));
  addRoute('post', '/boxes/:boxId/restore', (change, { boxId }) => restoreBox(db, change, boxId));
  addRoute('delete', '/boxes/:boxId', (change, { boxId }) => deleteBox(db, change, boxId));

  addRoute('put', '/boxes/:boxId/favorite', (change, { boxId }) => setFavorite(db, change, boxId, true));
  addRoute('delete', '/boxes/:boxId/favorite', (change, { boxId }) => setFavorite(db, change, boxId, false));

  addRoute('put', '/boxes/:boxId/reminder', (change, { boxId }, body) =>
    setReminder(db, change, boxId, parseInput(reminderSchema, body)),
  );
  addRoute('delete', '/boxes/:boxId/reminder', (change, { boxId }) => clearReminder(db, change, boxId));

  addRoute('post', '/boxes/:boxId/items', (change, { boxId }, body) =>
    createItem(db, change, boxId, parseInput(newItemSchema, body)),
  );
  addRoute('patch', '/boxes/:boxId/items/:id', (change, ids, body) =>
    updateItem(db, change, ids, parseInput(itemUpdateSchema, body)),
  );
  for (const table of ['items', 'photos', 'attachments']) {
    addRoute('delete', `/boxes/:boxId/${table}/:id`, (change, { boxId, id }) =>
      deleteChild(db, change, { table, boxId, id }),
    );
  }

  return router;
}
