// The state of a suggestion review, `{ boxId, photos, rows }`, and its transitions.
// A photo's `status` is 'pending', 'scanned' or 'failed'. A row's id becomes the id of its item.
import { computeIou, computeOverlap } from '../../domain/boundingBoxes.js';
import { getItemNameKey } from '../itemNames.js';
import { clampQuantity, sumQuantities } from '../quantities.js';

// Two regions show one object if they nearly coincide, or if they have one name and one lies in the other.
const SAME_OBJECT_OVERLAP = 0.6;
const SAME_NAME_CONTAINMENT = 0.7;

export function createReview(boxId) {
  return { boxId, photos: [], rows: [] };
}

function updateRecord(records, id, fields) {
  return records.map((record) => (record.id === id ? { ...record, ...fields } : record));
}

export function updatePhoto(review, photoId, fields) {
  return { ...review, photos: updateRecord(review.photos, photoId, fields) };
}

export function updateRow(review, rowId, fields) {
  return { ...review, rows: updateRecord(review.rows, rowId, fields) };
}

/** Queues a photo for scanning, unless the review has it. `isSaved` marks a photo that the box already has. */
export function addPhoto(review, { id, width, height, sizeBytes, isSaved = false }) {
  if (review.photos.some((photo) => photo.id === id)) return review;
  const photo = { id, width, height, sizeBytes, isSaved, shouldKeep: !isSaved, status: 'pending' };
  return { ...review, photos: [...review.photos, photo] };
}

/** Appends a row. With only `id` in `fields`, it is a blank row for the user to type in. */
export function addRow(review, fields) {
  const row = {
    name: '',
    quantity: 1,
    source: 'manual',
    isLikely: true,
    isSelected: true,
    // 'replace' or 'add'. It replaces `isSelected` while the box has an item of the same name.
    quantityUpdate: null,
    // The detected name, followed by its alternatives.
    suggestedNames: [],
    regions: [],
    countsByPhotoId: {},
    ...fields,
  };
  return { ...review, rows: [...review.rows, row] };
}

// A renamed row still matches its detected name, so a later photo does not list the same object again.
export function findRowByName(rows, name) {
  const key = getItemNameKey(name);
  return (
    rows.find((row) => getItemNameKey(row.name) === key) ??
    rows.find((row) => getItemNameKey(row.suggestedNames[0] ?? '') === key)
  );
}

function getPhotoRegions(suggestion, photoId) {
  return suggestion.regions.map((region) => ({ ...region, photoId }));
}

function addSuggestedRow(review, photoId, suggestion) {
  const { id, name, quantity, isLikely, alternatives } = suggestion;
  return addRow(review, {
    id,
    name,
    quantity,
    source: 'ai',
    isLikely,
    isSelected: isLikely,
    suggestedNames: [name, ...alternatives],
    regions: getPhotoRegions(suggestion, photoId),
    countsByPhotoId: { [photoId]: quantity },
  });
}

// Counts within one photo are summed. Two photos may show the same objects, so the larger count is used.
function mergeSuggestion(review, photoId, suggestion) {
  const row = findRowByName(review.rows, suggestion.name);
  if (!row) return addSuggestedRow(review, photoId, suggestion);

  const countInPhoto = sumQuantities([row.countsByPhotoId[photoId], suggestion.quantity]);
  const becomesLikely = suggestion.isLikely && !row.isLikely;
  return updateRow(review, row.id, {
    quantity: Math.max(clampQuantity(row.quantity), countInPhoto),
    isLikely: row.isLikely || becomesLikely,
    isSelected: row.isSelected || becomesLikely,
    regions: [...row.regions, ...getPhotoRegions(suggestion, photoId)],
    countsByPhotoId: { ...row.countsByPhotoId, [photoId]: countInPhoto },
  });
}

/** Merges the result of scanning a whole photo. Each of `suggestions` has the `id` that its new row would get. */
export function mergeScanResult(review, photoId, suggestions) {
  return suggestions.reduce(
    (mergedReview, suggestion) => mergeSuggestion(mergedReview, photoId, suggestion),
    updatePhoto(review, photoId, { status: 'scanned' }),
  );
}

/** Returns the row that already outlines the object in `suggestion`, if there is one. */
export function findRowForSameObject(rows, photoId, suggestion) {
  const [suggestedRegion] = suggestion.regions;
  if (!suggestedRegion) return undefined;

  const sameNameRow = findRowByName(rows, suggestion.name);
  const isSameObject = (row, region) =>
    row === sameNameRow
      ? computeOverlap(region, suggestedRegion) > SAME_NAME_CONTAINMENT
      : computeIou(region, suggestedRegion) > SAME_OBJECT_OVERLAP;
  return rows.find((row) =>
    row.regions.some((region) => region.photoId === photoId && isSameObject(row, region)),
  );
}

/** Merges the suggestion for a tapped point. The user pointed at the object, so its row is selected. */
export function mergePointResult(review, photoId, suggestion) {
  const mergedReview = mergeSuggestion(review, photoId, { ...suggestion, isLikely: true });
  const { id } = findRowByName(mergedReview.rows, suggestion.name);
  return updateRow(mergedReview, id, { isSelected: true });
}
