// After the server is restored from a backup, queues again the boxes, items and files that it has lost.
// A record is lost if the server neither has it nor reports it as deleted.
import { hasPermission } from '../../domain/permissions.js';
import { describeAdditions } from '../describeBoxSave.js';
import { appendChanges, describeBoxChange, describeTermChange } from '../queue.js';
import { listTerms } from './diffPull.js';

function findLostBoxes(boxesById, { boxRevisions, deletedBoxIds }) {
  return Object.values(boxesById)
    .filter((box) => box.role === 'owner' && !(box.id in boxRevisions) && !deletedBoxIds.includes(box.id))
    .sort((first, second) => first.number - second.number);
}

function listChildIds(box) {
  return [...box.items, ...box.photos, ...box.attachments].map((child) => child.id);
}

// Returns the pulled boxes that the user may edit and that have lost an item, photo or attachment.
function findIncompleteBoxes(boxesById, { boxes, deletedChildIds }) {
  const deletedIds = new Set(deletedChildIds);
  return boxes
    .filter((serverBox) => boxesById[serverBox.id] && hasPermission(serverBox.role, 'edit'))
    .filter((serverBox) => {
      const serverIds = new Set(listChildIds(serverBox));
      return listChildIds(boxesById[serverBox.id]).some((id) => !serverIds.has(id) && !deletedIds.has(id));
    });
}

function describeLostTerms(boxes, termsById, response) {
  const serverTermIds = new Set(listTerms(response).map((term) => term.id));
  const referencedIds = new Set(boxes.flatMap((box) => [box.categoryId, box.locationId, ...box.tagIds]));
  return Object.values(termsById)
    .filter((term) => referencedIds.has(term.id) && !serverTermIds.has(term.id))
    .map(({ kind, id, name, color }) =>
      describeTermChange(kind, 'create', id, color ? { name, color } : { name }),
    );
}

// A file that was never downloaded to this device cannot be sent again.
function describeLostContents(box, serverBox, storedNames) {
  const isStored = (file) => storedNames.has(file.id);
  return [
    ...describeAdditions(serverBox, 'item', box.items),
    ...describeAdditions(serverBox, 'photo', box.photos.filter(isStored)),
    ...describeAdditions(serverBox, 'attachment', box.attachments.filter(isStored)),
  ];
}

function describeLostBox(box, storedNames) {
  const { id, number, name, categoryId, locationId, tagIds, notes, reminder, status } = box;
  const descriptions = [
    describeBoxChange(box, 'box', 'create', id, { number, name, categoryId, locationId, tagIds, notes }),
    ...describeLostContents(box, { ...box, items: [], photos: [], attachments: [] }, storedNames),
  ];
  if (box.isFavorite) descriptions.push(describeBoxChange(box, 'favorite', 'create', id));
  if (reminder?.state === 'scheduled') {
    descriptions.push(
      describeBoxChange(box, 'reminder', 'update', id, { dueDate: reminder.dueDate, note: reminder.note }),
    );
  }
  if (status === 'trashed') descriptions.push(describeBoxChange(box, 'box', 'update', id, { status }));
  return descriptions;
}

/**
 * Compares what the server had confirmed (`boxesById`, `termsById`) with `response`. The `unsettledChanges` of a
 * recovered box are queued again after its recovery; resolves to their originals, which the caller removes.
 */
export async function recoverLostBoxes(session, { boxesById, termsById, unsettledChanges, response }) {
  const lostBoxes = findLostBoxes(boxesById, response);
  const incompleteBoxes = findIncompleteBoxes(boxesById, response);
  const recoveredBoxIds = new Set([...lostBoxes, ...incompleteBoxes].map((box) => box.id));
  if (recoveredBoxIds.size === 0) return [];

  const storedNames = new Set((await session.services.fileStorage.describeFiles(session.userId)).names);
  const requeuedChanges = unsettledChanges.filter((change) => recoveredBoxIds.has(change.boxId));

  await appendChanges(session, [
    ...describeLostTerms(lostBoxes, termsById, response),
    ...lostBoxes.flatMap((box) => describeLostBox(box, storedNames)),
    ...incompleteBoxes.flatMap((box) => describeLostContents(boxesById[box.id], box, storedNames)),
    ...requeuedChanges,
  ]);
  return requeuedChanges;
}
