// Explains a search result that matched through a field that its row does not show.
import { foldSearchText, matchesToken } from './searchQuery.js';

const LEADING_WORD_COUNT = 2;

/**
 * Returns the first of `hiddenTexts` that has a token which `visibleText` lacks, starting shortly before the
 * matching word, or undefined if there is none. `hiddenTexts` may hold null and undefined.
 */
export function getMatchExcerpt(tokens, visibleText, hiddenTexts) {
  const foldedVisibleText = foldSearchText(visibleText);
  const hiddenTokens = tokens.filter((token) => !matchesToken(foldedVisibleText, token));

  for (const text of hiddenTexts.filter(Boolean)) {
    const words = text.split(/\s+/);
    const matchIndex = words.findIndex((word) =>
      hiddenTokens.some((token) => matchesToken(foldSearchText(word), token)),
    );
    if (matchIndex > LEADING_WORD_COUNT) return `…${words.slice(matchIndex - LEADING_WORD_COUNT).join(' ')}`;
    if (matchIndex >= 0) return words.join(' ');
  }
  return undefined;
}
