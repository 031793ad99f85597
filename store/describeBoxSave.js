// Validates the argument of `saveBox` and converts it to change descriptions.
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS_PER_BOX } from '../domain/limits.js';
import {
  boxFieldsSchema,
  boxUpdateSchema,
  itemUpdateSchema,
  newItemSchema,
  reminderSchema,
} from '../domain/schemas.js';
import { ApiError } from '../services/ApiError.js';
import { selectBoxById, selectHasProForBox, selectHighestBoxNumber } from './inventorySelectors.js';
import { describeBoxChange } from './queue.js';
import { selectUser } from './slices/sessionSlice.js';
import { assertPermission, parseFields } from './validation.js';

const COLLECTIONS = { item: 'items', photo: 'photos', attachment: 'attachments' };

const PAYLOAD_FIELDS = {
  item: ['name', 'quantity', 'note', 'source'],
  photo: ['width', 'height', 'sizeBytes'],
  attachment: ['fileName', 'mimeType', 'sizeBytes'],
};

function hasRecord(box, entity, id) {
  return box[COLLECTIONS[entity]].some((record) => record.id === id);
}

/** Describes the creation of each of `records` (items, photos or attachments) that `box` does not have. */
export function describeAdditions(box, entity, records = []) {
  return records
    .filter((record) => !hasRecord(box, entity, record.id))
    .map((record) => {
      const payload = Object.fromEntries(
        PAYLOAD_FIELDS[entity].map((field) => [field, record[field] ?? null]),
      );
      return describeBoxChange(box, entity, 'create', record.id, payload);
    });
}

function describeRemovals(box, entity, ids = []) {
  return [...new Set(ids)]
    .filter((id) => hasRecord(box, entity, id))
    .map((id) => describeBoxChange(box, entity, 'delete', id));
}

function describeUpdate(box, entity, id, payload) {
  return Object.keys(payload).length > 0 ? [describeBoxChange(box, entity, 'update', id, payload)] : [];
}

function assertPro(state, box) {
  if (!selectHasProForBox(state, box.id)) {
    throw new ApiError('pro_required', `Owner of box ${box.id} lacks Pro`);
  }
}

function describeItemChanges(box, { addedItems = [], updatedItems = [], removedItemIds }) {
  const newItems = addedItems.map((item) => parseFields(newItemSchema, item));
  return [
    ...describeRemovals(box, 'item', removedItemIds),
    ...updatedItems
      .filter(({ id }) => hasRecord(box, 'item', id) && !removedItemIds?.includes(id))
      .flatMap((item) => describeUpdate(box, 'item', item.id, parseFields(itemUpdateSchema, item))),
    ...describeAdditions(box, 'item', newItems),
  ];
}

function describeAttachmentChanges(state, box, { addedAttachments, removedAttachmentIds }) {
  const removals = describeRemovals(box, 'attachment', removedAttachmentIds);
  const additions = describeAdditions(box, 'attachment', addedAttachments);
  if (additions.length === 0) return removals;

  assertPro(state, box);
  const sizeBytes = Math.max(...additions.map(({ payload }) => payload.sizeBytes));
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new ApiError(
      'file_too_large',
      `sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
    );
  }
  const attachmentCount = box.attachments.length - removals.length + additions.length;
  if (attachmentCount > MAX_ATTACHMENTS_PER_BOX) {
    throw new ApiError(
      'attachment_limit',
      `attachmentCount ${attachmentCount} exceeds MAX_ATTACHMENTS_PER_BOX ${MAX_ATTACHMENTS_PER_BOX}`,
    );
  }
  return [...removals, ...additions];
}

function describeReminderChange(state, box, reminder) {
  if (reminder === undefined) return [];
  assertPermission(box, 'remind');
  if (reminder === null) return box.reminder ? [describeBoxChange(box, 'reminder', 'delete', box.id)] : [];

  assertPro(state, box);
  if (!selectUser(state).isEmailVerified) {
    throw new ApiError('email_not_verified', 'A reminder requires a verified email address');
  }
  return describeUpdate(box, 'reminder', box.id, parseFields(reminderSchema, reminder));
}

function describeContentChanges(state, box, save) {
  return [
    ...describeItemChanges(box, save),
    ...describeRemovals(box, 'photo', save.removedPhotoIds),
    ...describeAdditions(box, 'photo', save.addedPhotos),
    ...describeAttachmentChanges(state, box, save),
    ...describeReminderChange(state, box, save.reminder),
  ];
}

function describeNewBox(state, save) {
  const payload = {
    ...parseFields(boxFieldsSchema, save.fields ?? {}),
    number: selectHighestBoxNumber(state) + 1,
  };
  const box = { id: save.boxId, name: payload.name, role: 'owner', items: [], photos: [], attachments: [] };
  return [
    describeBoxChange(box, 'box', 'create', box.id, payload),
    ...describeContentChanges(state, box, save),
  ];
}

function omitUnchangedFields(fields, box) {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(box[field])),
  );
}

export function describeBoxSave(state, save) {
  const box = selectBoxById(state, save.boxId);
  if (!box && save.isNew) return describeNewBox(state, save);

  assertPermission(box, 'edit');
  const fields = parseFields(boxUpdateSchema, save.fields ?? {});
  // A repeated save of a new box holds every field, not only the changed ones.
  const changedFields = save.isNew ? omitUnchangedFields(fields, box) : fields;
  return [...describeUpdate(box, 'box', box.id, changedFields), ...describeContentChanges(state, box, save)];
}
