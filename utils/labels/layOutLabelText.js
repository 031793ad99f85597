// Positions a box's number and name in a label's text area, for the preview and the PDF alike.
import { strings } from '../../locales/index.js';
import { estimateTextWidth, fitText, LINE_HEIGHT } from './fitText.js';

// In em: the height of a digit, the distance from the top of a line to its baseline, and the gap under the number.
const DIGIT_HEIGHT = 0.72;
const BASELINE_OFFSET = 0.92;
const NUMBER_GAP = 0.16;

// As fractions of the text area's shorter side.
const MAX_NUMBER_SIZE_FRACTION = 0.5;
const MAX_NAME_SIZE_FRACTION = 0.22;
const MIN_NAME_SIZE_FRACTION = 0.1;

// Smaller text is illegible at 203 dpi, and Android's WebView enlarges it.
const MIN_FONT_SIZE = 8;

const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08ff]/u;

// A right-to-left isolate keeps punctuation, digits and the ellipsis on the correct side of a line.
function isolateRightToLeft(line) {
  return `\u2067${line}\u2069`;
}

function createLine(text, fontSize, top) {
  return { text, fontSize, top, baseline: top + fontSize * BASELINE_OFFSET };
}

/** Returns `{ text, fontSize, top, baseline }` for each line, centered vertically in `textArea`. */
export function layOutLabelText({ number, name }, textArea) {
  const { width, height } = textArea;
  const shortSide = Math.min(width, height);
  const numberText = strings.common.formatBoxNumber(number);
  const numberSize = Math.floor(
    Math.min(shortSide * MAX_NUMBER_SIZE_FRACTION, width / estimateTextWidth(numberText)),
  );
  const numberHeight = numberSize * (DIGIT_HEIGHT + NUMBER_GAP);

  const { fontSize, lines } = fitText(name, {
    width,
    height: height - numberHeight,
    minFontSize: Math.max(MIN_FONT_SIZE, Math.floor(shortSide * MIN_NAME_SIZE_FRACTION)),
    maxFontSize: shortSide * MAX_NAME_SIZE_FRACTION,
  });

  const top = textArea.y + (height - numberHeight - lines.length * fontSize * LINE_HEIGHT) / 2;
  const nameLines = RIGHT_TO_LEFT_PATTERN.test(name) ? lines.map(isolateRightToLeft) : lines;

  return [
    createLine(numberText, numberSize, top - numberSize * (BASELINE_OFFSET - DIGIT_HEIGHT)),
    ...nameLines.map((text, lineIndex) =>
      createLine(text, fontSize, top + numberHeight + lineIndex * fontSize * LINE_HEIGHT),
    ),
  ];
}
