// The state of the box form. It holds only the user's edits, so changes from another device show through it
// and are never overwritten by a save.
import { boxFieldsSchema } from '../domain/schemas.js';
import { normalizeLine } from '../domain/text.js';
import { strings } from '../locales/index.js';
import { validateForm } from './validateForm.js';
import { validateItems } from './validateItems.js';
import { validateReminder } from './validateReminder.js';

const NO_EDITS = { added: [], updatesById: {}, removedIds: [] };

export function createBoxForm({ boxId, isNew }) {
  return { boxId, isNew, fields: {}, items: NO_EDITS, photos: NO_EDITS, attachments: NO_EDITS };
}

/** Returns the box that the form of a new box edits. */
export function createBlankBox({ ownerId, locationId }) {
  return {
    ownerId,
    role: 'owner',
    status: 'active',
    name: '',
    categoryId: null,
    locationId,
    tagIds: [],
    notes: null,
    items: [],
    photos: [],
    attachments: [],
    reminder: null,
  };
}

export function createBlankItem(id) {
  return { id, name: '', quantity: 1, source: 'manual' };
}

/** `fields` holds any of name, categoryId, locationId, tagIds, notes and reminder. */
export function setFields(form, fields) {
  return { ...form, fields: { ...form.fields, ...fields } };
}

function setEdits(form, collection, edits) {
  return { ...form, [collection]: { ...form[collection], ...edits } };
}

/** `collection` is 'items', 'photos' or 'attachments'. A record whose id was already added is skipped. */
export function addRecords(form, collection, records) {
  const { added } = form[collection];
  const newRecords = records.filter((record) => !added.some(({ id }) => id === record.id));
  return setEdits(form, collection, { added: [...added, ...newRecords] });
}

export function removeRecord(form, collection, id) {
  return setEdits(form, collection, { removedIds: [...form[collection].removedIds, id] });
}

export function updateItem(form, { id, ...fields }) {
  const { updatesById } = form.items;
  return setEdits(form, 'items', {
    updatesById: { ...updatesById, [id]: { ...updatesById[id], ...fields } },
  });
}

function applyEdits(savedRecords, { added, updatesById, removedIds }) {
  const unsavedRecords = added.filter((record) => !savedRecords.some(({ id }) => id === record.id));
  return [...savedRecords, ...unsavedRecords]
    .filter((record) => !removedIds.includes(record.id))
    .map((record) => (updatesById[record.id] ? { ...record, ...updatesById[record.id] } : record));
}

/** Returns `box` as the form shows it. */
export function applyBoxForm(box, form) {
  return {
    ...box,
    ...form.fields,
    items: applyEdits(box.items, form.items),
    photos: applyEdits(box.photos, form.photos),
    attachments: applyEdits(box.attachments, form.attachments),
  };
}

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
