// Builds the folded text that Search scans. Only records that changed since the last build are folded again.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { countBoxesByTerm } from '../countBoxesByTerm.js';
import { getBoxTerms } from '../getBoxTerms.js';
import { sortBoxesByNumber } from '../sortBoxes.js';
import { foldSearchText } from './searchQuery.js';

const getItemTexts = weakMapMemoize((items) =>
  items.map((item) => foldSearchText(item.note ? `${item.name} ${item.note}` : item.name)),
);

const getBoxTexts = weakMapMemoize((box, termsById) => {
  const { category, location, tags } = getBoxTerms(box, termsById);
  const fields = [box.name, box.notes, category?.name, location?.name, ...tags.map((tag) => tag.name)];
  return {
    nameText: foldSearchText(box.name),
    boxText: foldSearchText(fields.filter(Boolean).join(' ')),
    itemTexts: getItemTexts(box.items),
  };
});

/** Returns the index that `searchInventory` takes. `itemTexts` is parallel to the box's `items`. */
export function buildSearchIndex(boxes, termsById) {
  const boxCounts = countBoxesByTerm(boxes);
  return {
    boxes: sortBoxesByNumber(boxes),
    textsByBox: new Map(boxes.map((box) => [box, getBoxTexts(box, termsById)])),
    locations: Object.values(termsById)
      .filter((term) => term.kind === 'location')
      .map((location) => ({
        location,
        boxCount: boxCounts.get(location.id) ?? 0,
        text: foldSearchText(location.name),
      }))
      .sort((first, second) => second.boxCount - first.boxCount),
  };
}
