// Assigns boxes to the slots of label pages.

/** Returns one array of `{ box, slot }` for each page. The first page leaves its first `firstSlotIndex` slots empty. */
export function paginateLabels(boxes, slots, firstSlotIndex = 0) {
  const pages = [];
  boxes.forEach((box, boxIndex) => {
    const position = firstSlotIndex + boxIndex;
    const pageIndex = Math.floor(position / slots.length);
    pages[pageIndex] ??= [];
    pages[pageIndex].push({ box, slot: slots[position % slots.length] });
  });
  return pages;
}
