// Scans real QR frames through Chromium's fake camera and the bundled decoder.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { decodeQrCodes } from '../support/decodeQrCodes.js';
import { exportWebApp } from '../support/exportWebApp.js';
import { API_HOST, APP_HOST, launchBrowser, signInOnPage } from '../support/launchBrowser.js';
import { renderCodeImage } from '../support/renderCodeImage.js';
import { startBackend } from '../support/startBackend.js';

const requestedOrigins = new Set();
let backend;
let browser;
let page;
let nearestBox;

before(async () => {
  backend = await startBackend();
  const account = await backend.createAccount();
  nearestBox = await account.createBox({ name: 'Winter clothes' });
  const frame = await renderCodeImage([
    { data: (await account.createBox({ name: 'Above' })).qrPayload, y: -260 },
    { data: (await account.createBox({ name: 'Beside' })).qrPayload, x: -230 },
    { data: nearestBox.qrPayload, x: 60, y: 120 },
  ]);

  browser = await launchBrowser({ webDirectory: await exportWebApp(), apiUrl: backend.url });
  await browser.setCameraFrame(frame);
  page = await browser.openPage({ colorScheme: 'dark' });
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await signInOnPage(page, account);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.waitForURL('/box/*');
});

after(async () => {
  await browser?.close();
  await backend.close();
});

test('the label nearest the center opens', () => {
  assert.equal(new URL(page.url()).pathname, `/box/${nearestBox.id}`);
});

test('scanning requests no outside host', () => {
  assert.deepEqual(requestedOrigins, new Set([`http://${APP_HOST}`, `http://${API_HOST}`]));
});

test("the QR code on Box detail decodes to the box's payload in dark mode", async () => {
  const [code] = await decodeQrCodes(await page.getByTestId('box-qr-code').screenshot());
  assert.equal(code.data, nearestBox.qrPayload);
});
