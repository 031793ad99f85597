// Label HTML printed to real PDFs, which are rendered and decoded.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import * as fc from 'fast-check';
import sharp from 'sharp';

import { LABEL_FORMATS, LABEL_FORMATS_BY_ID } from '../../constants/LabelFormats.js';
import { formatQrPayload } from '../../domain/qrPayload.js';
import { buildLabelHtml } from '../../utils/labels/buildLabelHtml.js';
import { buildLabelTemplate, POINTS_PER_MM } from '../../utils/labels/buildLabelTemplate.js';
import { paginateLabels } from '../../utils/labels/paginateLabels.js';
import { decodeQrCodes } from '../support/decodeQrCodes.js';
import { launchChromium } from '../support/launchBrowser.js';
import { convertPixelsToMm, printHtmlToPdf, renderPdfPages } from '../support/renderPdf.js';

const THERMAL_DPI = 203;
const TOLERANCE_MM = 0.5;

// WebKit lays a printed page out at this many CSS pixels a point, and rounds its size down to whole pixels.
const WEBKIT_PIXELS_PER_POINT = 1.25;

const BOX_IDS = fc.sample(fc.noBias(fc.uuid({ version: 4 })), { seed: 1, numRuns: 31 });

let browser;
let page;

before(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

after(() => browser.close());

function createBoxes(boxCount, name = 'Winter clothes') {
  return BOX_IDS.slice(0, boxCount).map((id, index) => ({ id, number: index + 1, name }));
}

function buildDocument(formatId, boxes, firstSlotIndex) {
  const template = buildLabelTemplate(LABEL_FORMATS_BY_ID[formatId]);
  return {
    template,
    html: buildLabelHtml({ template, pages: paginateLabels(boxes, template.slots, firstSlotIndex) }),
  };
}

async function printLabels({ html }, dpi = THERMAL_DPI) {
  return renderPdfPages(await printHtmlToPdf(page, html), dpi);
}

async function decodePayloads(image) {
  return (await decodeQrCodes(image)).map(({ data }) => data).sort();
}

const getPayloads = (boxes) => boxes.map(({ id }) => formatQrPayload(id)).sort();

// Resolves to the top-left corner of the label of `box` on the first page, derived from its decoded code.
async function measureLabelOrigin(labelDocument, box) {
  const [{ image }] = await printLabels(labelDocument);
  const { bounds } = (await decodeQrCodes(image)).find(({ data }) => data === formatQrPayload(box.id));
  return ['x', 'y'].map(
    (axis) =>
      convertPixelsToMm(bounds.origin[axis], THERMAL_DPI) - labelDocument.template.code[axis] / POINTS_PER_MM,
  );
}

function assertWithinTolerance(actualLengths, expectedLengths) {
  const isClose = actualLengths.every(
    (length, index) => Math.abs(length - expectedLengths[index]) <= TOLERANCE_MM,
  );
  assert.ok(isClose, `[${actualLengths}] mm is not within ${TOLERANCE_MM} mm of [${expectedLengths}]`);
}

test('the last of 30 labels on Avery 5160 starts 144.5 mm across and 241.3 mm down', async () => {
  const boxes = createBoxes(30);
  assertWithinTolerance(
    await measureLabelOrigin(buildDocument('avery-5160', boxes), boxes[29]),
    [144.5, 241.3],
  );
});

test('on a part-used A4 sheet the first label is printed in the chosen slot', async () => {
  const boxes = createBoxes(1);
  assertWithinTolerance(
    await measureLabelOrigin(buildDocument('avery-l7160', boxes, 19), boxes[0]),
    [73.24, 243.75],
  );
});

for (const [labelCount, expectedPageCount] of [
  [5, 1],
  [30, 1],
  [31, 2],
]) {
  test(`${labelCount} labels on Avery 5160 have a page count of ${expectedPageCount}`, async () => {
    const pages = await printLabels(buildDocument('avery-5160', createBoxes(labelCount)), 18);
    assert.equal(pages.length, expectedPageCount);
  });
}

for (const { id, name, label } of LABEL_FORMATS.filter(({ kind }) => kind === 'thermal')) {
  test(`3 labels on ${name} are 3 pages of the label's size`, async () => {
    const pages = await printLabels(buildDocument(id, createBoxes(3)), 18);
    assert.equal(pages.length, 3);
    for (const { widthMm, heightMm } of pages) {
      assertWithinTolerance([widthMm, heightMm], [label.width, label.height]);
    }
  });
}

for (const { id, name, columnCount, rowCount } of LABEL_FORMATS) {
  test(`every code on a full page of ${name} decodes`, async () => {
    const boxes = createBoxes(columnCount * rowCount);
    const [{ image }] = await printLabels(buildDocument(id, boxes));
    assert.deepEqual(await decodePayloads(image), getPayloads(boxes));
  });
}

test("at WebKit's print scale, a page of any format fills the width and does not overflow the height", async () => {
  for (const { id } of LABEL_FORMATS) {
    const { template, html } = buildDocument(id, createBoxes(1));
    const width = Math.floor(template.page.width * WEBKIT_PIXELS_PER_POINT);
    const height = Math.floor((width * template.page.height) / template.page.width);
    await page.setViewportSize({ width, height });
    await page.setContent(html);

    const bodyBox = await page.locator('body').boundingBox();
    assert.equal((await page.locator('section > svg').boundingBox()).width, width, id);
    assert.ok(bodyBox.height <= height, id);
  }
});

test('the smallest label decodes at 203 dpi in black and white, with mild blur', async () => {
  const boxes = createBoxes(20);
  const pages = await printLabels(buildDocument('generic-40x30mm', boxes));
  for (const [index, box] of boxes.entries()) {
    const thermalImage = await sharp(pages[index].image).threshold().toBuffer();
    assert.deepEqual(
      await decodePayloads(await sharp(thermalImage).blur(1.2).toBuffer()),
      getPayloads([box]),
    );
  }
});

const PRINTED_TEXT_BY_NAME = {
  冬物: /冬物/,
  Ёлка: /Ёлка/,
  كتب: /كتب/,
  'Pots & <pans>': /Pots & <pans>/,
  ['W'.repeat(80)]: /W…/,
};

for (const [name, expectedPattern] of Object.entries(PRINTED_TEXT_BY_NAME)) {
  const title = name.slice(0, 16);
  const boxes = createBoxes(1, name);
  const labelDocument = buildDocument('avery-5160', boxes);

  test(`the name ${title} is shown as text`, async () => {
    await page.setContent(labelDocument.html);
    assert.match((await page.locator('text').allTextContents()).join(' '), expectedPattern);
  });

  test(`the name ${title} stays inside its label`, async () => {
    const { textArea } = labelDocument.template;
    await page.setContent(labelDocument.html);
    const lineWidths = await page
      .locator('text')
      .evaluateAll((lines) => lines.map((line) => line.getComputedTextLength()));
    assert.ok(Math.max(...lineWidths) <= textArea.width);
  });

  test(`the code beside the name ${title} decodes`, async () => {
    const [{ image }] = await printLabels(labelDocument);
    assert.deepEqual(await decodePayloads(image), getPayloads(boxes));
  });
}
