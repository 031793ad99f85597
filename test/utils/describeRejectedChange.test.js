// The wording of rejected changes.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeRejectedChange } from '../../utils/describeRejectedChange.js';

function createChange(fields) {
  return {
    entity: 'item',
    op: 'update',
    entityId: 'id',
    boxName: 'Dishes',
    payload: {},
    errorCode: 'forbidden',
    ...fields,
  };
}

const TITLE_CASES = [
  ['box', 'create', { name: 'Dishes' }, 'Create the box'],
  ['box', 'update', { name: 'Plates' }, 'Rename the box to “Plates”'],
  ['box', 'update', { notes: null }, "Edit the box's details"],
  ['box', 'update', { status: 'trashed' }, 'Move the box to the trash'],
  ['box', 'update', { status: 'active' }, 'Restore the box'],
  ['box', 'delete', {}, 'Delete the box forever'],
  ['item', 'create', { name: 'Mug' }, 'Add item “Mug”'],
  ['item', 'delete', {}, 'Remove item'],
  ['photo', 'create', {}, 'Add a photo'],
  ['photo', 'delete', {}, 'Remove a photo'],
  ['attachment', 'create', { fileName: 'a.pdf' }, 'Add file “a.pdf”'],
  ['favorite', 'create', {}, 'Add to favorites'],
  ['favorite', 'delete', {}, 'Remove from favorites'],
  ['reminder', 'update', { dueDate: '2030-01-01' }, 'Set the reminder'],
  ['reminder', 'delete', {}, 'Clear the reminder'],
  ['category', 'create', { name: 'Kitchen' }, 'Add category “Kitchen”'],
  ['location', 'update', { name: 'Attic' }, 'Edit location “Attic”'],
  ['tag', 'delete', {}, 'Remove tag'],
];

for (const [entity, op, payload, expectedTitle] of TITLE_CASES) {
  test(`${entity} ${op} with ${JSON.stringify(payload)} has the title "${expectedTitle}"`, () => {
    assert.equal(describeRejectedChange(createChange({ entity, op, payload })).title, expectedTitle);
  });
}

test('an item that the payload does not name takes its name from the box', () => {
  const box = { items: [{ id: 'id', name: 'Mug' }] };

  assert.equal(describeRejectedChange(createChange(), { box }).title, 'Edit item “Mug”');
});

test('the entered quantity and note are listed', () => {
  const change = createChange({ payload: { quantity: 6, note: 'Chipped' } });

  assert.deepEqual(describeRejectedChange(change).details, ['Quantity: 6', 'Note: Chipped']);
});

test('an unknown error code has a general reason', () => {
  const change = createChange({ errorCode: 'unknown_code' });

  assert.equal(describeRejectedChange(change).reason, "The server didn't accept it.");
});
