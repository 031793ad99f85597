// Filters a list of boxes by text or by box number.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { foldSearchText, matchesAllTokens, parseQuery } from './searchQuery.js';

const getFilterText = weakMapMemoize((box, location) =>
  foldSearchText(`${box.name} ${location?.name ?? ''}`),
);

/** Returns the boxes with the query's number, then those whose `getFoldedText(box)` has all of its tokens. */
export function findMatchingBoxes(boxes, { tokens, boxNumber }, getFoldedText) {
  return [
    ...boxes.filter((box) => box.number === boxNumber),
    ...boxes.filter((box) => box.number !== boxNumber && matchesAllTokens(getFoldedText(box), tokens)),
  ];
}

/** Filters `boxes` by name, location or number. Blank `input` keeps every box. */
export function filterBoxes(boxes, termsById, input) {
  const query = parseQuery(input);
  if (query.tokens.length === 0) return boxes;
  return findMatchingBoxes(boxes, query, (box) => getFilterText(box, termsById[box.locationId]));
}
