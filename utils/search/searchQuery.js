// Parses search input and matches it against folded text. Search and the list filters share these rules.
import pluralize from 'pluralize';

import { foldText } from '../../domain/text.js';

const NON_ASCII_PATTERN = /[^ -~]/;
// Apostrophes, hyphens, and the invisible joiners and emoji selectors.
const IGNORED_CHARACTER_PATTERN = /[\ufe0f'`\-\u200c-\u200d]/g;
const OUTER_PUNCTUATION_PATTERN = /^[",.;:!?]+|[",.;:!?]+$/g;
const BOX_NUMBER_PATTERN = /^(?:box ?)?(?:#|no\.?|number)? ?(\d+)\.?$/;
const ENGLISH_WORD_PATTERN = /^[a-z]{3,}$/;

/**
 * Returns `text` in the form that tokens are matched against: "Kid’s T-shirt" becomes "kids tshirt". ASCII
 * text skips Unicode normalization, which Hermes on Android delegates to Java.
 */
export function foldSearchText(text) {
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldText(text) : text.toLowerCase();
  return foldedText.replace(IGNORED_CHARACTER_PATTERN, '');
}

function getCommonPrefix(first, second) {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return first.slice(0, length);
}

// Items are usually named in the singular ("Mug" × 6) and searched for in the plural, so a token also matches
// its singular at the end of a word. Every match contains `stem`.
function createToken(word) {
  const text = word.replace(OUTER_PUNCTUATION_PATTERN, '') || word;
  const singular = ENGLISH_WORD_PATTERN.test(text) ? pluralize.singular(text) : text;
  if (singular === text || !ENGLISH_WORD_PATTERN.test(singular)) {
    return { text, stem: text, singularPattern: null };
  }
  return { text, stem: getCommonPrefix(text, singular), singularPattern: new RegExp(`${singular}\\b`) };
}

/** Returns `{ tokens, boxNumber }`. `boxNumber` is null unless `input` is a number such as "7" or "#7". */
export function parseQuery(input) {
  const words = foldSearchText(input).split(' ').filter(Boolean);
  const numberMatch = BOX_NUMBER_PATTERN.exec(words.join(' '));
  return { tokens: words.map(createToken), boxNumber: numberMatch ? Number(numberMatch[1]) : null };
}

export function matchesToken(foldedText, { text, singularPattern }) {
  return foldedText.includes(text) || (singularPattern !== null && singularPattern.test(foldedText));
}

export function matchesAllTokens(foldedText, tokens) {
  return tokens.every((token) => matchesToken(foldedText, token));
}
