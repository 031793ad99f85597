// Converts the selected rows of a review, as `describeRows` returns them, to changes to the box.
import { normalizeLine } from '../../domain/text.js';
import { getItemNameKey } from '../itemNames.js';
import { sumQuantities } from '../quantities.js';

/** Returns the selected rows, except typed rows that were left blank. */
export function listConfirmedRows(rows) {
  return rows.filter((row) => row.isSelected && (row.source === 'ai' || normalizeLine(row.name) !== ''));
}

// Renaming can give several rows one name. They become one item.
function combineEqualNames(rows) {
  const rowsByNameKey = new Map();
  for (const row of rows) {
    const key = getItemNameKey(row.name);
    const firstRow = rowsByNameKey.get(key);
    const quantity = sumQuantities([firstRow?.quantity, row.quantity]);
    const shouldReplaceQuantity = firstRow?.shouldReplaceQuantity || row.quantityUpdate === 'replace';
    rowsByNameKey.set(key, { ...(firstRow ?? row), quantity, shouldReplaceQuantity });
  }
  return [...rowsByNameKey.values()];
}

function describeItemUpdate({ existingItem, quantity, shouldReplaceQuantity }) {
  return {
    id: existingItem.id,
    quantity: shouldReplaceQuantity ? quantity : sumQuantities([existingItem.quantity, quantity]),
  };
}

/** Returns `{ addedItems, updatedItems, addedPhotos }`, as `saveBox` takes them. Nothing is ever removed. */
export function buildReviewChanges(rows, photos) {
  const itemRows = combineEqualNames(listConfirmedRows(rows));
  return {
    addedItems: itemRows
      .filter((row) => !row.existingItem)
      .map(({ id, name, quantity, source }) => ({ id, name: normalizeLine(name), quantity, source })),
    updatedItems: itemRows.filter((row) => row.existingItem).map(describeItemUpdate),
    addedPhotos: photos
      .filter((photo) => photo.shouldKeep)
      .map(({ id, width, height, sizeBytes }) => ({ id, width, height, sizeBytes })),
  };
}
