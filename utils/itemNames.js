// Comparison and completion of item names.
import pluralize from 'pluralize';

import { foldText } from '../domain/text.js';

const MAX_COMPLETION_COUNT = 5;

/** Names with equal keys are the same item: letter case, accents, spacing and plural forms are ignored. */
export function getItemNameKey(name) {
  return foldText(name)
    .split(/[ -]/)
    .map((word) => pluralize.plural(word))
    .join(' ');
}

/** Returns `{ name, foldedName }` for each distinct one of `names`, keeping their order. */
export function buildNameIndex(names) {
  const entriesByFoldedName = new Map();
  for (const name of new Set(names)) {
    const foldedName = foldText(name);
    if (!entriesByFoldedName.has(foldedName)) entriesByFoldedName.set(foldedName, { name, foldedName });
  }
  return [...entriesByFoldedName.values()];
}

/** Returns the names that start with `text`, followed by those in which a later word does. */
export function findCompletions(nameIndex, text) {
  const query = foldText(text);
  if (query === '') return [];

  const prefixMatches = nameIndex.filter(({ foldedName }) => foldedName.startsWith(query));
  const wordMatches = nameIndex.filter(({ foldedName }) => foldedName.includes(` ${query}`));
  return [...new Set([...prefixMatches, ...wordMatches])]
    .map(({ name }) => name)
    .filter((name) => name !== text)
    .slice(0, MAX_COMPLETION_COUNT);
}
