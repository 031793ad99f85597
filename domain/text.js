// Canonical forms of user-entered text, for storage and for comparison.

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const DIACRITIC_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655]/g;

// Characters that Unicode decomposition leaves unchanged.
const FOLDED_CHARACTERS = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '`': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

/** Returns `text` as one trimmed NFC line with single spaces and no control characters. */
export function normalizeLine(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

/** Returns the search form of `text`, which ignores case, accents, width and typographic punctuation. */
export function foldText(text) {
  return normalizeLine(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(DIACRITIC_PATTERN, '')
      .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character]),
  );
}
