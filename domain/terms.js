// A term is a category, a location or a tag: a named value that an owner assigns to boxes.
import { normalizeLine } from './text.js';

/** Maps each term kind to its collection name, which is also its API path and its key in a sync response. */
export const TERM_COLLECTIONS = { category: 'categories', location: 'locations', tag: 'tags' };

export const TERM_KINDS = Object.keys(TERM_COLLECTIONS);

/** Terms of one owner and kind with equal keys are the same term. Accents stay: they distinguish words. */
export function getTermKey(name) {
  return normalizeLine(name).toLowerCase().replace(/[‘’]/g, "'");
}
