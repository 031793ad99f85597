// A sheet of labels from the Labels screen to a PDF, and back through the camera.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import sharp from 'sharp';

import { decodeQrCodes } from '../support/decodeQrCodes.js';
import { exportWebApp } from '../support/exportWebApp.js';
import { launchBrowser, signInOnPage } from '../support/launchBrowser.js';
import { printHtmlToPdf, renderPdfPages } from '../support/renderPdf.js';
import { startBackend } from '../support/startBackend.js';

const BOX_NAMES = ['Winter clothes', 'Books', 'Pots & <pans>', 'Camping gear', 'Christmas lights'];
const RENDER_DPI = 150;

// The first label of an Avery 5163 sheet, in pixels at RENDER_DPI.
const FIRST_LABEL_REGION = { left: 23, top: 75, width: 600, height: 300 };

let backend;
let browser;
let page;
let pdfPages;
const boxes = [];

// A PDF stores no line breaks, so PDFium infers the whitespace in extracted text.
const removeWhitespace = (text) => text.replace(/\s/g, '');

before(async () => {
  backend = await startBackend();
  const account = await backend.createAccount();
  for (const name of BOX_NAMES) boxes.push(await account.createBox({ name }));

  browser = await launchBrowser({ webDirectory: await exportWebApp(), apiUrl: backend.url });
  page = await browser.openPage();
  await signInOnPage(page, account);
  for (const name of ['Print labels', 'Select all', 'Preview 5 labels', 'Print']) {
    await page.getByRole('button', { name, exact: true }).click();
  }

  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  pdfPages = await renderPdfPages(await printHtmlToPdf(await browser.openPage(), html), RENDER_DPI);
});

after(async () => {
  await browser?.close();
  await backend.close();
});

test("acceptance check 11: 5 boxes make a one-page PDF of 5 QR labels with each box's number and name", async () => {
  assert.equal(pdfPages.length, 1);
  const [{ image, text }] = pdfPages;
  const payloads = (await decodeQrCodes(image)).map(({ data }) => data);

  assert.deepEqual(payloads.sort(), boxes.map(({ qrPayload }) => qrPayload).sort());
  assert.equal(
    removeWhitespace(text),
    boxes.map(({ number, name }) => `#${number}${removeWhitespace(name)}`).join(''),
  );
});

test('acceptance check 11: a label cut from that PDF opens its box through the Scan tab', async () => {
  const frame = await sharp(pdfPages[0].image)
    .extract(FIRST_LABEL_REGION)
    .extend({ top: 210, bottom: 210, left: 490, right: 190, background: 'tan' })
    .toBuffer();
  await browser.setCameraFrame(frame);

  await page.goto('/');
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('heading', { name: 'Winter clothes' }).waitFor();

  assert.equal(new URL(page.url()).pathname, `/box/${boxes[0].id}`);
});
