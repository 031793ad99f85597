// The pure rules of the box form.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addRecords,
  applyBoxForm,
  createBlankBox,
  createBoxForm,
  removeRecord,
  setFields,
  updateItem,
} from '../../utils/boxForm.js';
import { buildBoxSave, hasUnsavedChanges, validateBoxForm } from '../../utils/boxFormChanges.js';

const MUG = { id: 'mug', name: 'Mug', quantity: 6, note: null };
const BOX = { ...createBlankBox({ ownerId: 'owner', locationId: null }), name: 'Kitchen', items: [MUG] };
const FORM = createBoxForm({ boxId: 'box', isNew: false });

test('a save holds only the box fields whose values changed', () => {
  const form = setFields(FORM, { name: 'Pantry', notes: '', tagIds: [] });

  assert.deepEqual(buildBoxSave(BOX, form).fields, { name: 'Pantry' });
});

test('a save holds only the item fields whose values changed', () => {
  const form = updateItem(FORM, { id: 'mug', name: 'Mug', quantity: 7 });

  assert.deepEqual(buildBoxSave(BOX, form).updatedItems, [{ id: 'mug', quantity: 7 }]);
});

test('an item that is added and removed again is no change', () => {
  const form = addRecords(FORM, 'items', [{ id: 'pan', name: 'Pan', quantity: 1 }]);

  assert.equal(hasUnsavedChanges(BOX, removeRecord(form, 'items', 'pan')), false);
});

test('an added row that is left blank is not saved', () => {
  const form = addRecords(FORM, 'items', [{ id: 'blank', name: ' ', quantity: 1 }]);

  assert.deepEqual(buildBoxSave(BOX, form).addedItems, []);
});

test('an added row with a quantity but no name is an error', () => {
  const form = addRecords(FORM, 'items', [{ id: 'unnamed', name: '', quantity: 4 }]);

  assert.deepEqual(validateBoxForm(BOX, form, { hasPro: false }), { unnamed: 'Enter a name.' });
});

test('an edited item that another device deleted leaves the form', () => {
  const form = updateItem(FORM, { id: 'mug', quantity: 7 });

  assert.deepEqual(applyBoxForm({ ...BOX, items: [] }, form).items, []);
});

test('an unchanged reminder in the past does not prevent a save', () => {
  const box = { ...BOX, reminder: { dueDate: '2001-01-01', note: null, state: 'sent' } };

  assert.deepEqual(validateBoxForm(box, FORM, { hasPro: true }), {});
});

test('a new reminder is an error without Pro', () => {
  const form = setFields(FORM, { reminder: { dueDate: '2099-01-01', note: null } });

  assert.match(validateBoxForm(BOX, form, { hasPro: false }).reminder, /needs Pro/);
});

test('a failed reminder that is set again with equal values is saved', () => {
  const reminder = { dueDate: '2099-01-01', note: null };
  const box = { ...BOX, reminder: { ...reminder, state: 'failed' } };

  assert.deepEqual(buildBoxSave(box, setFields(FORM, { reminder })).reminder, reminder);
});
