// Runs one query over boxes, items and locations.
import { findMatchingBoxes } from './filterBoxes.js';
import { matchesAllTokens, matchesToken } from './searchQuery.js';

// A box that matches by number or name ranks before one that matches through its notes or terms.
function searchBoxes({ boxes, textsByBox }, query) {
  const matches = findMatchingBoxes(boxes, query, (box) => textsByBox.get(box).boxText);
  const nameMatches = findMatchingBoxes(matches, query, (box) => textsByBox.get(box).nameText);
  return [...new Set([...nameMatches, ...matches])];
}

// `getTokens(boxText)` returns the tokens that an item of that box must match. An item with a word that starts
// with the first token ranks first, so "pan" lists "Frying pan" before "Japanese bowl".
function findMatchingItems({ boxes, textsByBox }, getTokens) {
  const prefixMatches = [];
  const otherMatches = [];
  for (const box of boxes) {
    const { boxText, itemTexts } = textsByBox.get(box);
    const tokens = getTokens(boxText);
    if (tokens.length === 0) continue;

    const { stem, singularPattern } = tokens[0];
    const isStemSufficient = tokens.length === 1 && singularPattern === null;
    const spacedStem = ` ${stem}`;
    // Hermes interprets this loop, so one built-in call decides most items.
    for (let index = 0; index < itemTexts.length; index += 1) {
      const text = itemTexts[index];
      if (!text.includes(stem)) continue;
      if (!isStemSufficient && !matchesAllTokens(text, tokens)) continue;
      const matches = text.startsWith(stem) || text.includes(spacedStem) ? prefixMatches : otherMatches;
      matches.push({ item: box.items[index], box });
    }
  }
  return prefixMatches.concat(otherMatches);
}

// If no item has every token, its box may supply some: "christmas lights" finds "Lights" in the box "Christmas".
function searchItems(index, tokens) {
  const directMatches = findMatchingItems(index, () => tokens);
  if (directMatches.length > 0 || tokens.length === 1) return directMatches;
  return findMatchingItems(index, (boxText) => tokens.filter((token) => !matchesToken(boxText, token)));
}

/**
 * Takes the results of `buildSearchIndex` and `parseQuery`. Returns `{ boxes, items, locations }`, where an item
 * result is `{ item, box }` and a location result has `location` and `boxCount`.
 */
export function searchInventory(index, query) {
  if (query.tokens.length === 0) return { boxes: [], items: [], locations: [] };
  return {
    boxes: searchBoxes(index, query),
    items: searchItems(index, query.tokens),
    locations: index.locations.filter(({ text }) => matchesAllTokens(text, query.tokens)),
  };
}
