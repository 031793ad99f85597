// Canonical forms of user-entered text, for storage and for comparison.

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const DIACRITIC_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655]/g;

// Soft hyphens, direction marks and word joiners, which pasted text carries. Emoji and Persian need the other joiners.
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u061c\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

// The digits of the Arabic, Persian, Devanagari and Bengali number pads, each from 0 to 9.
const LOCALIZED_DIGITS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९', '০১২৩৪৫৬৭৮৯'].join('');
const LOCALIZED_DIGIT_PATTERN = new RegExp(`[${LOCALIZED_DIGITS}]`, 'g');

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

/** Returns `text` as one trimmed NFC line with single spaces and no control or invisible characters. */
export function normalizeLine(text) {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

/** Returns `text` as one line in which full-width and localized digits are ASCII digits. */
export function normalizeDigits(text) {
  return normalizeLine(text.normalize('NFKC')).replace(
    LOCALIZED_DIGIT_PATTERN,
    (digit) => LOCALIZED_DIGITS.indexOf(digit) % 10,
  );
}

/** Returns the search form of `text`, which ignores case, accents, width and typographic punctuation. */
export function foldText(text) {
  return normalizeDigits(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(DIACRITIC_PATTERN, '')
      .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character]),
  );
}
