// Pure replay of pending changes over the last server copy of a box or a term.
import { formatQrPayload } from './qrPayload.js';

/** A rejected change stays in the queue and is not sent until the user retries or discards it. */
export function isRejected(change) {
  return change.errorCode !== null;
}

export function isUpload(change) {
  return change.op === 'create' && (change.entity === 'photo' || change.entity === 'attachment');
}

export function isBoxCreation(change) {
  return change.op === 'create' && change.entity === 'box';
}

function createBox({ boxId, payload, createdAt }, owner) {
  return {
    id: boxId,
    ownerId: owner.id,
    ownerEmail: owner.email,
    isOwnerPro: owner.isPro,
    role: 'owner',
    revision: 0,
    categoryId: null,
    locationId: null,
    tagIds: [],
    notes: null,
    isFavorite: false,
    status: 'active',
    trashedAt: null,
    createdAt,
    updatedAt: createdAt,
    qrPayload: formatQrPayload(boxId),
    items: [],
    photos: [],
    attachments: [],
    reminder: null,
    shares: [],
    ...payload,
  };
}

function applyRecordChange(records, { op, entityId, payload, createdAt }, defaultFields) {
  if (op === 'delete') return records.filter((record) => record.id !== entityId);
  if (op === 'update') {
    return records.map((record) => (record.id === entityId ? { ...record, ...payload } : record));
  }
  if (records.some((record) => record.id === entityId)) return records;
  return [...records, { id: entityId, ...defaultFields, ...payload, createdAt }];
}

function getChangedFields(box, change) {
  const { entity, op, payload, createdAt } = change;
  const uploadState = isRejected(change) ? 'failed' : 'pending';

  switch (entity) {
    case 'box':
      if (!payload.status) return payload;
      return { status: payload.status, trashedAt: payload.status === 'trashed' ? createdAt : null };
    case 'item':
      return { items: applyRecordChange(box.items, change, { note: null }) };
    case 'photo':
      return { photos: applyRecordChange(box.photos, change, { uploadState }) };
    case 'attachment':
      return { attachments: applyRecordChange(box.attachments, change, { uploadState }) };
    case 'reminder':
      if (op === 'delete') return { reminder: null };
      return { reminder: { id: change.idempotencyKey, note: null, ...payload, state: 'scheduled' } };
    default:
      throw new Error(`Unknown change entity ${entity}`);
  }
}

/**
 * Returns `box` after `change`, made by `user`. An absent box is undefined, before and after. Updates never
 * insert and creates never overwrite. A rejected change has no effect, except that its file shows as failed.
 */
export function applyBoxChange(box, change, user) {
  if (isRejected(change) && !isUpload(change)) return box;
  if (isBoxCreation(change)) return box ?? createBox(change, user);
  if (!box || (change.entity === 'box' && change.op === 'delete')) return undefined;
  if (change.entity === 'favorite') return { ...box, isFavorite: change.op === 'create' };
  const updatedAt = isRejected(change) ? box.updatedAt : Math.max(box.updatedAt, change.createdAt);
  return { ...box, ...getChangedFields(box, change), updatedAt };
}

/** Returns `term` after `change`, made by `user`, by the same rules as `applyBoxChange`. */
export function applyTermChange(term, change, user) {
  const { entity, entityId, op, payload } = change;
  if (isRejected(change)) return term;
  if (op === 'create') return term ?? { id: entityId, ownerId: user.id, ...payload, kind: entity };
  if (!term || op === 'delete') return undefined;
  return { ...term, ...payload };
}
