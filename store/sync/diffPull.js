// Pure comparison of a sync response with the stored server copy.
import { isBoxCreation } from '../../domain/applyChange.js';
import { TERM_COLLECTIONS, TERM_KINDS } from '../../domain/terms.js';

// Smaller differences are network latency, and storing them would make every idle sync write.
const SERVER_OFFSET_TOLERANCE_MS = 1000;

export function isEqualJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** False when applying the incremental `response` to `boxesById` would not reproduce the server's boxes. */
export function isCompleteResponse(boxesById, { boxes, boxRevisions, deletedBoxIds }) {
  const updatedIds = new Set([...boxes.map((box) => box.id), ...deletedBoxIds]);
  const hasAllRevisions = Object.keys(boxRevisions).every(
    (id) => updatedIds.has(id) || boxesById[id]?.revision === boxRevisions[id],
  );
  const hasAllOwnBoxes = Object.values(boxesById).every(
    (box) => box.role !== 'owner' || box.id in boxRevisions || updatedIds.has(box.id),
  );
  return hasAllRevisions && hasAllOwnBoxes;
}

function markFilesUploaded(box) {
  const markUploaded = (file) => ({ ...file, uploadState: 'uploaded' });
  return { ...box, photos: box.photos.map(markUploaded), attachments: box.attachments.map(markUploaded) };
}

export function diffBoxes(boxesById, { boxes, boxRevisions }) {
  // Comparing revisions first avoids serializing a box that is known to have changed.
  const isChanged = (box) =>
    box.revision !== boxesById[box.id]?.revision || !isEqualJson(box, boxesById[box.id]);
  return {
    changed: boxes.map(markFilesUploaded).filter(isChanged),
    removedIds: Object.keys(boxesById).filter((id) => !(id in boxRevisions)),
  };
}

export function listTerms(response) {
  return TERM_KINDS.flatMap((kind) => response[TERM_COLLECTIONS[kind]].map((term) => ({ ...term, kind })));
}

export function diffTerms(termsById, response) {
  const terms = listTerms(response);
  const termIds = new Set(terms.map((term) => term.id));
  return {
    changed: terms.filter((term) => !isEqualJson(term, termsById[term.id])),
    removedIds: Object.keys(termsById).filter((id) => !termIds.has(id)),
  };
}

/** Returns `{ boxId, previousNumber }` for each new box whose number is not the one that this device proposed. */
export function findRenumberedBoxes(boxesById, changes, { boxes }) {
  const proposedNumbers = new Map(
    changes.filter(isBoxCreation).map(({ boxId, payload }) => [boxId, payload.number]),
  );
  return boxes
    .filter(
      (box) =>
        !boxesById[box.id] && proposedNumbers.has(box.id) && proposedNumbers.get(box.id) !== box.number,
    )
    .map((box) => ({ boxId: box.id, previousNumber: proposedNumbers.get(box.id) }));
}

/** Returns `checkpoint` itself when nothing in it needs to be stored again. */
export function getNextCheckpoint(checkpoint, { cursor, serverTime }, receivedAt) {
  const serverOffsetMs = serverTime - receivedAt;
  const isUnchanged =
    checkpoint?.cursor === cursor &&
    Math.abs(checkpoint.serverOffsetMs - serverOffsetMs) < SERVER_OFFSET_TOLERANCE_MS;
  return isUnchanged ? checkpoint : { cursor, serverOffsetMs };
}
