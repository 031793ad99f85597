// Wraps and shortens text for SVG, which has no line breaking. The preview and the PDF use different text
// engines, so widths are upper bounds for bold Helvetica, Arial and Roboto rather than measurements.
export const LINE_HEIGHT = 1.2;

const FONT_SIZE_STEP = 0.9;
const ELLIPSIS = '…';

// Hermes has no Intl.Segmenter. This keeps flags, accents, skin tones and joined emoji in one piece.
const GRAPHEME_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

// In em. The first matching pattern applies.
const WIDTH_CLASSES = [
  { pattern: /^[ ijlI.,'’|]/, width: 0.3 },
  { pattern: /^[frt!:;/()[\]-]/, width: 0.4 },
  { pattern: /^[MWmw@%ÆŒæœЖМФШЩЫЮЉЊжмфшщыюљњъΜΦΨπφψω]/, width: 1.05 },
  { pattern: /^[\p{Lu}&]/u, width: 0.78 },
  { pattern: /^[\u0020-\u05ff]/, width: 0.62 },
  { pattern: /^[\u0600-\u06ff]/, width: 0.8 },
  { pattern: /^[\u2010-\u2026\u3000-\ud7a3\uff00-\uffef]/, width: 1 },
];
const DEFAULT_WIDTH = 1.4;

function measureGrapheme(text) {
  return { text, width: WIDTH_CLASSES.find(({ pattern }) => pattern.test(text))?.width ?? DEFAULT_WIDTH };
}

function splitGraphemes(text) {
  return (text.match(GRAPHEME_PATTERN) ?? []).map(measureGrapheme);
}

function sumWidths(graphemes) {
  return graphemes.reduce((sum, { width }) => sum + width, 0);
}

/** Returns the width of `text` in em. */
export function estimateTextWidth(text) {
  return sumWidths(splitGraphemes(text));
}

const SPACE = measureGrapheme(' ');

// Words and lines are arrays of graphemes. A word wider than `maxWidth` continues on the next line.
function wrapWords(words, maxWidth) {
  const lines = [[]];
  let lineWidth = 0;

  function startLine() {
    lines.push([]);
    lineWidth = 0;
  }

  function appendGrapheme(grapheme) {
    if (lineWidth + grapheme.width > maxWidth) startLine();
    lines.at(-1).push(grapheme);
    lineWidth += grapheme.width;
  }

  for (const word of words) {
    if (lineWidth > 0 && lineWidth + SPACE.width + sumWidths(word) > maxWidth) startLine();
    if (lineWidth > 0) appendGrapheme(SPACE);
    word.forEach(appendGrapheme);
  }
  return lines;
}

function truncateLines(lines, maxLineCount, maxWidth) {
  if (lines.length <= maxLineCount) return lines;
  const ellipsis = measureGrapheme(ELLIPSIS);
  const lastLine = [...lines[maxLineCount - 1]];
  while (sumWidths(lastLine) + ellipsis.width > maxWidth || lastLine.at(-1) === SPACE) lastLine.pop();
  return [...lines.slice(0, maxLineCount - 1), [...lastLine, ellipsis]];
}

/**
 * Returns `{ fontSize, lines }` for the largest size at which `text` fits in `width` by `height` with no word
 * split. At `minFontSize`, long words are split and the text is cut with an ellipsis.
 */
export function fitText(text, { width, height, minFontSize, maxFontSize }) {
  const words = text.split(' ').map(splitGraphemes);
  const longestWordWidth = Math.max(...words.map(sumWidths));
  const getMaxLineCount = (size) => Math.floor(height / (size * LINE_HEIGHT));

  let fontSize = Math.max(minFontSize, Math.floor(Math.min(maxFontSize, width / longestWordWidth)));
  let lines = wrapWords(words, width / fontSize);
  while (lines.length > getMaxLineCount(fontSize) && fontSize > minFontSize) {
    fontSize = Math.max(minFontSize, Math.floor(fontSize * FONT_SIZE_STEP));
    lines = wrapWords(words, width / fontSize);
  }

  const visibleLines = truncateLines(lines, getMaxLineCount(fontSize), width / fontSize);
  return { fontSize, lines: visibleLines.map((line) => line.map((grapheme) => grapheme.text).join('')) };
}
