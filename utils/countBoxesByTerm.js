// Counts the boxes that use each category, location and tag.

/** Returns a Map from term id to box count. A term that no box uses has no entry. */
export function countBoxesByTerm(boxes) {
  const boxCounts = new Map();
  for (const box of boxes) {
    for (const termId of [box.categoryId, box.locationId, ...box.tagIds]) {
      if (termId) boxCounts.set(termId, (boxCounts.get(termId) ?? 0) + 1);
    }
  }
  return boxCounts;
}
