// Derives what the review shows for its rows: order, numbers, colors and matches with the box's items.
import { OUTLINE_COLORS } from '../../constants/OutlineColors.js';
import { getItemNameKey } from '../itemNames.js';

/**
 * Returns the rows of `review`, likely ones first. Each gains `color`, `existingItem` (the one of `boxItems`
 * with the same name, if any) and, if it has an outline, `number`.
 */
export function describeRows(review, boxItems) {
  const rowIds = new Set(review.rows.map(({ id }) => id));
  const itemsByNameKey = new Map(
    boxItems
      .filter(({ id, name }) => name.trim() !== '' && !rowIds.has(id))
      .map((item) => [getItemNameKey(item.name), item]),
  );

  const rows = review.rows.map((row, index) => {
    const existingItem = itemsByNameKey.get(getItemNameKey(row.name));
    const isSelected = existingItem ? row.quantityUpdate !== null : row.isSelected;
    return { ...row, existingItem, isSelected, color: OUTLINE_COLORS[index % OUTLINE_COLORS.length] };
  });
  const orderedRows = [...rows.filter((row) => row.isLikely), ...rows.filter((row) => !row.isLikely)];
  const outlinedRows = orderedRows.filter((row) => row.regions.length > 0);
  return orderedRows.map((row) =>
    row.regions.length > 0 ? { ...row, number: outlinedRows.indexOf(row) + 1 } : row,
  );
}
