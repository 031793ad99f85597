// The state of the box form. It holds only the user's edits, so changes from another device stay visible
// and are never overwritten by a save.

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

export function applyEdits(savedRecords, { added, updatesById, removedIds }) {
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
