// Strings of the Labels screen.
import { formatCount } from './formatCount.js';

const MM_PER_INCH = 25.4;
const NO_BREAK_SPACE = '\u00a0';

const formatBoxName = ({ number, name }) => `${name}, box ${number}`;

function formatSize(label, displayUnit) {
  const formatLength = (mm) =>
    displayUnit === 'in' ? Number((mm / MM_PER_INCH).toFixed(2)) : Math.round(mm);
  return [formatLength(label.width), '×', formatLength(label.height), displayUnit].join(NO_BREAK_SPACE);
}

export default {
  title: 'Labels',
  documentTitle: 'Underlid labels',
  empty: {
    title: 'No boxes to label yet',
    message: 'Each box gets its own QR label.',
    action: 'Add a box',
  },
  selection: {
    prompt: 'Choose boxes to label',
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
    shared: 'Shared with you',
    formatCount: (selectedCount, boxCount) => `${selectedCount} of ${boxCount} selected`,
    formatContinue: (count) => (count === 0 ? 'Preview labels' : `Preview ${formatCount(count, 'label')}`),
  },
  options: {
    kinds: { sheet: 'Sheet', thermal: 'Thermal' },
    kindGroup: 'Label type',
    changeBoxes: 'Change boxes',
    formatTitles: { sheet: 'Sheet layout', thermal: 'Label size' },
    formatDescription: ({ kind, label, displayUnit, page, columnCount, rowCount }) =>
      kind === 'sheet'
        ? `${columnCount * rowCount} per ${page.name} sheet · ${formatSize(label, displayUnit)}`
        : formatSize(label, displayUnit),
    formatFirstSlot: (slotNumber) => `Start at label ${slotNumber}`,
    firstSlotHint: 'Partly used sheet? Tap its first free label below.',
    earlierSlot: 'Start one label earlier',
    laterSlot: 'Start one label later',
  },
  preview: {
    formatPosition: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
    formatBoxName,
    formatSlotName: (slotNumber, box) => `Label ${slotNumber}: ${box ? formatBoxName(box) : 'blank'}`,
    previousPage: 'Previous page',
    nextPage: 'Next page',
    hints: {
      sheet: 'Print one-sided at 100%, not “Fit to page”.',
      thermal: "Printer not listed? Share the PDF to the printer's own app.",
    },
  },
  print: 'Print',
  share: 'Share PDF',
  outputFailed: "Couldn't print or share the labels. Try again.",
};
