// Label stock, in millimeters. The measurements come from the label templates of LibreOffice (Avery 5160, 5163,
// L7160 and L7163) and of gLabels (the other Avery, Dymo and Brother stock). Generic rolls have nominal sizes.
const LETTER = { name: 'Letter', width: 215.9, height: 279.4 };
const A4 = { name: 'A4', width: 210, height: 297 };

// `origin` is the top-left corner of the first label, and `pitch` is the distance from corner to corner.
const SHEETS = [
  {
    id: 'avery-5160',
    name: 'Avery 5160',
    page: LETTER,
    label: { width: 66.68, height: 25.4 },
    origin: { x: 4.78, y: 12.7 },
    pitch: { x: 69.85, y: 25.4 },
    columnCount: 3,
    rowCount: 10,
  },
  {
    id: 'avery-5163',
    name: 'Avery 5163',
    page: LETTER,
    label: { width: 101.6, height: 50.8 },
    origin: { x: 3.96, y: 12.7 },
    pitch: { x: 106.36, y: 50.8 },
    columnCount: 2,
    rowCount: 5,
  },
  {
    id: 'avery-5164',
    name: 'Avery 5164',
    page: LETTER,
    label: { width: 101.6, height: 84.667 },
    origin: { x: 3.969, y: 12.7 },
    pitch: { x: 106.363, y: 84.667 },
    columnCount: 2,
    rowCount: 3,
  },
  {
    id: 'avery-22805',
    name: 'Avery 22805',
    page: LETTER,
    label: { width: 38.1, height: 38.1 },
    origin: { x: 19.842, y: 12.7 },
    pitch: { x: 46.037, y: 43.18 },
    columnCount: 4,
    rowCount: 6,
  },
  {
    id: 'avery-l7160',
    name: 'Avery L7160',
    page: A4,
    label: { width: 63.5, height: 38.1 },
    origin: { x: 7.2, y: 15.15 },
    pitch: { x: 66.04, y: 38.1 },
    columnCount: 3,
    rowCount: 7,
  },
  {
    id: 'avery-l7163',
    name: 'Avery L7163',
    page: A4,
    label: { width: 99.06, height: 38.1 },
    origin: { x: 4.67, y: 15.15 },
    pitch: { x: 101.6, y: 38.1 },
    columnCount: 2,
    rowCount: 7,
  },
  {
    id: 'avery-l7165',
    name: 'Avery L7165',
    page: A4,
    label: { width: 99.06, height: 67.73 },
    origin: { x: 4.67, y: 13.04 },
    pitch: { x: 101.64, y: 67.73 },
    columnCount: 2,
    rowCount: 4,
  },
];

// `width` runs across the roll and `height` along the feed.
const ROLLS = [
  { id: 'dymo-30252', name: 'Dymo 30252', label: { width: 28, height: 89 } },
  { id: 'dymo-30334', name: 'Dymo 30334', label: { width: 57, height: 32 } },
  { id: 'dymo-99012', name: 'Dymo 99012', label: { width: 36, height: 89 } },
  { id: 'brother-dk-11201', name: 'Brother DK-11201 / DK-1201', label: { width: 28.96, height: 89.83 } },
  { id: 'brother-dk-11202', name: 'Brother DK-11202 / DK-1202', label: { width: 61.98, height: 99.82 } },
  { id: 'generic-4x6in', name: 'Generic 4 × 6 in', label: { width: 101.6, height: 152.4 } },
  { id: 'generic-50x30mm', name: 'Generic 50 × 30 mm', label: { width: 50, height: 30 } },
  { id: 'generic-40x30mm', name: 'Generic 40 × 30 mm', label: { width: 40, height: 30 } },
];

const SINGLE_LABEL_GRID = { origin: { x: 0, y: 0 }, pitch: { x: 0, y: 0 }, columnCount: 1, rowCount: 1 };

export const LABEL_FORMATS = [
  ...SHEETS.map((sheet) => ({ ...sheet, kind: 'sheet', displayUnit: sheet.page === LETTER ? 'in' : 'mm' })),
  ...ROLLS.map((roll) => ({
    ...roll,
    ...SINGLE_LABEL_GRID,
    page: roll.label,
    kind: 'thermal',
    displayUnit: 'mm',
  })),
];

export const LABEL_FORMATS_BY_ID = Object.fromEntries(LABEL_FORMATS.map((format) => [format.id, format]));

export const DEFAULT_FORMAT_IDS = { sheet: 'avery-5163', thermal: 'dymo-30252' };
