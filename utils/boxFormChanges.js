// The changes that a box form makes to its box, and their validation.
import { boxFieldsSchema } from '../domain/schemas.js';
import { normalizeLine } from '../domain/text.js';
import { strings } from '../locales/index.js';
import { applyBoxForm, applyEdits } from './boxForm.js';
import { validateForm } from './validateForm.js';
import { validateItems } from './validateItems.js';
import { validateReminder } from './validateReminder.js';

// An emptied text field equals a stored null.
function pickChangedFields(fields, savedRecord) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) => JSON.stringify(value ?? '') !== JSON.stringify(savedRecord[field] ?? ''),
    ),
  );
}

function isBlankItem({ name, quantity, note }) {
  return normalizeLine(name) === '' && quantity === 1 && !note;
}

function listUpdatedItems(box, { updatesById, removedIds }) {
  return box.items.flatMap((item) => {
    const fields = pickChangedFields(updatesById[item.id] ?? {}, item);
    const isUpdated = Object.keys(fields).length > 0 && !removedIds.includes(item.id);
    return isUpdated ? [{ id: item.id, ...fields }] : [];
  });
}

function listRemovedIds(savedRecords, { removedIds }) {
  return savedRecords.map(({ id }) => id).filter((id) => removedIds.includes(id));
}

function listRecordChanges(box, form) {
  return {
    addedItems: applyEdits([], form.items).filter((item) => !isBlankItem(item)),
    updatedItems: listUpdatedItems(box, form.items),
    removedItemIds: listRemovedIds(box.items, form.items),
    addedPhotos: applyEdits([], form.photos),
    removedPhotoIds: listRemovedIds(box.photos, form.photos),
    addedAttachments: applyEdits([], form.attachments),
    removedAttachmentIds: listRemovedIds(box.attachments, form.attachments),
  };
}

export function hasUnsavedChanges(box, form) {
  const hasChangedFields = Object.keys(pickChangedFields(form.fields, box)).length > 0;
  return hasChangedFields || Object.values(listRecordChanges(box, form)).some((list) => list.length > 0);
}

/** Returns the argument of `saveBox`. */
export function buildBoxSave(box, form) {
  const { reminder, ...changedFields } = pickChangedFields(form.fields, box);
  return {
    boxId: form.boxId,
    isNew: form.isNew,
    fields: form.isNew ? { locationId: box.locationId, ...changedFields } : changedFields,
    reminder,
    ...listRecordChanges(box, form),
  };
}

/** Maps each invalid field name or item id to its message, in the order in which the form shows them. */
export function validateBoxForm(box, form, { hasPro }) {
  const editedBox = applyBoxForm(box, form);
  const { addedItems, updatedItems, addedAttachments, reminder } = buildBoxSave(box, form);
  const changedItemIds = new Set([...addedItems, ...updatedItems].map(({ id }) => id));
  const { name, ...otherFieldErrors } = validateForm(boxFieldsSchema, editedBox).errors;
  const errors = {
    name,
    ...validateItems(editedBox.items.filter(({ id }) => changedItemIds.has(id))),
    ...otherFieldErrors,
    reminder: reminder && (hasPro ? validateReminder(reminder) : strings.pro.reminder.requiresPro),
    attachments: addedAttachments.length > 0 && !hasPro && strings.pro.attachments.requiresPro,
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}
