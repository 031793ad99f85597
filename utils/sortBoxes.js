// The sort orders of the box list.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { foldText } from '../domain/text.js';

const PADDED_NUMBER_LENGTH = 20;

// Names are compared through cached keys, because Hermes on Android calls into Java for every comparison made
// by `localeCompare` or `Intl.Collator`. Padding the numbers puts "Books 2" before "Books 10".
const getNameKey = weakMapMemoize((box) =>
  foldText(box.name).replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
);

// Each function returns a box's sort keys, most significant first. Keys are sorted in ascending order.
const KEY_GETTERS_BY_MODE = {
  updated: (box) => [-box.updatedAt, -box.number, box.id],
  newest: (box) => [-box.createdAt, -box.number, box.id],
  name: (box) => [getNameKey(box), box.number, box.id],
  favorites: (box) => [box.isFavorite ? 0 : 1, -box.updatedAt, -box.number, box.id],
};

export const SORT_MODES = Object.keys(KEY_GETTERS_BY_MODE);

function compareKeys(firstKeys, secondKeys) {
  for (let index = 0; index < firstKeys.length; index += 1) {
    if (firstKeys[index] !== secondKeys[index]) return firstKeys[index] < secondKeys[index] ? -1 : 1;
  }
  return 0;
}

/** Returns a sorted copy of `boxes`. The order is total, so it does not depend on the order of the input. */
export function sortBoxes(boxes, sortMode) {
  const getKeys = KEY_GETTERS_BY_MODE[sortMode];
  return boxes
    .map((box) => ({ box, keys: getKeys(box) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ box }) => box);
}

export function sortBoxesByNumber(boxes) {
  return [...boxes].sort((first, second) => first.number - second.number);
}
