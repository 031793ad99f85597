// Maps a queued change, other than an upload, to its HTTP request.
import { TERM_COLLECTIONS } from '../../domain/terms.js';
import { selectHighestBoxNumber } from '../inventorySelectors.js';

function buildCollectionRequest(collectionUrl, { op, entityId, payload }) {
  if (op === 'create') return { method: 'POST', url: collectionUrl, data: { id: entityId, ...payload } };
  if (op === 'update') return { method: 'PATCH', url: `${collectionUrl}/${entityId}`, data: payload };
  return { method: 'DELETE', url: `${collectionUrl}/${entityId}` };
}

function buildBoxRequest(state, change) {
  const { boxId, op, payload } = change;
  if (payload.status) {
    return { method: 'POST', url: `/boxes/${boxId}/${payload.status === 'trashed' ? 'trash' : 'restore'}` };
  }
  if (op === 'create') {
    // If `number` is taken, the server assigns one above `highestNumber`, so no other queued box has to move.
    const data = { id: boxId, ...payload, highestNumber: selectHighestBoxNumber(state) };
    return { method: 'POST', url: '/boxes', data };
  }
  return buildCollectionRequest('/boxes', change);
}

export function buildRecordRequest(state, change) {
  const { entity, boxId, op, payload } = change;
  switch (entity) {
    case 'box':
      return buildBoxRequest(state, change);
    case 'item':
    case 'photo':
    case 'attachment':
      return buildCollectionRequest(`/boxes/${boxId}/${entity}s`, change);
    case 'favorite':
    case 'reminder': {
      const url = `/boxes/${boxId}/${entity}`;
      return op === 'delete' ? { method: 'DELETE', url } : { method: 'PUT', url, data: payload };
    }
    default:
      return buildCollectionRequest(`/${TERM_COLLECTIONS[entity]}`, change);
  }
}
