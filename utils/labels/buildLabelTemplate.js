// The geometry that all labels of one format share, in PDF points.
export const POINTS_PER_MM = 72 / 25.4;

// Printers misregister by a millimeter or two, so nothing is drawn this close to a label's edge.
const MIN_MARGIN = 2 * POINTS_PER_MM;

// Label printers cannot print on the first 3 mm (Brother) to 6 mm (Dymo) of a narrow roll's label.
const FEED_MARGIN = 6 * POINTS_PER_MM;

// The quiet zone is 4 modules wide, and a box's symbol has at least 33 modules a side.
const QUIET_ZONE_RATIO = 4 / 33;

// Level Q survives more glare and scuffs. Level M has larger modules, which a small symbol needs.
const MIN_LEVEL_Q_SYMBOL_SIZE = 38 * POINTS_PER_MM;

// The fraction of the label's longer side that the QR code and its quiet zone may take.
const MAX_CODE_FRACTION = { beside: 0.55, above: 0.62 };

// Labels with a higher ratio of length to width are narrow rolls, which are laid out along the feed.
const MAX_UPRIGHT_ASPECT_RATIO = 1.55;

function measureCode(outerSize) {
  const size = outerSize / (1 + 2 * QUIET_ZONE_RATIO);
  return {
    size,
    quietZone: size * QUIET_ZONE_RATIO,
    errorCorrectionLevel: size >= MIN_LEVEL_Q_SYMBOL_SIZE ? 'Q' : 'M',
  };
}

function placeTextBesideCode({ width, height }, minSideMargin) {
  const code = measureCode(Math.min(height, width * MAX_CODE_FRACTION.beside));
  const leftMargin = Math.max(minSideMargin, code.quietZone);
  const rightMargin = Math.max(minSideMargin, code.quietZone / 2);
  const textX = leftMargin + code.size + code.quietZone;
  return {
    code: { ...code, x: leftMargin, y: (height - code.size) / 2 },
    textArea: {
      x: textX,
      y: code.quietZone,
      width: width - textX - rightMargin,
      height: height - 2 * code.quietZone,
      anchor: 'start',
    },
  };
}

function placeTextBelowCode({ width, height }) {
  const outerSize = Math.min(width, height * MAX_CODE_FRACTION.above);
  const code = measureCode(outerSize);
  const margin = Math.max(MIN_MARGIN, code.quietZone / 2);
  return {
    code: { ...code, x: (width - code.size) / 2, y: code.quietZone },
    textArea: {
      x: margin,
      y: outerSize,
      width: width - 2 * margin,
      height: height - outerSize - margin,
      anchor: 'middle',
    },
  };
}

function listSlots({ origin, pitch, columnCount, rowCount }) {
  return Array.from({ length: columnCount * rowCount }, (_, slotIndex) => ({
    x: (origin.x + (slotIndex % columnCount) * pitch.x) * POINTS_PER_MM,
    y: (origin.y + Math.floor(slotIndex / columnCount) * pitch.y) * POINTS_PER_MM,
  }));
}

/**
 * `slots` are the labels' top-left corners on the `page`, in reading order. `label` is the size of a label as it
 * is read, and `code` and `textArea` lie within it. With `isRotated` it is printed a quarter turn clockwise.
 */
export function buildLabelTemplate(format) {
  const width = format.label.width * POINTS_PER_MM;
  const height = format.label.height * POINTS_PER_MM;
  const isRotated = height / width > MAX_UPRIGHT_ASPECT_RATIO;
  const label = isRotated ? { width: height, height: width } : { width, height };
  const minSideMargin = isRotated ? FEED_MARGIN : MIN_MARGIN;

  return {
    // expo-print takes whole points on Android.
    page: {
      width: Math.round(format.page.width * POINTS_PER_MM),
      height: Math.round(format.page.height * POINTS_PER_MM),
    },
    slots: listSlots(format),
    label,
    isRotated,
    ...(label.width > label.height ? placeTextBesideCode(label, minSideMargin) : placeTextBelowCode(label)),
  };
}
