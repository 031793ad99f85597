// The main user flow in Chromium: sign up, create a box, confirm suggestions, then scan the box's QR code.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import sharp from 'sharp';

import { createTestBackend } from '../support/createTestBackend.js';
import { exportWebApp } from '../support/exportWebApp.js';
import { API_HOST, APP_HOST, launchBrowser } from '../support/launchBrowser.js';
import { BLANKET, HAMMER, MUGS } from '../support/suggestions.js';
import { PHOTO_FILE } from './accessibility/createFixtures.js';

const CREDENTIALS = { email: 'new-user@example.com', password: 'test-password' };

const requestedOrigins = new Set();
let backend;
let browser;
let page;

before(async () => {
  backend = await createTestBackend();
  await backend.setSuggestions([MUGS, HAMMER, BLANKET]);
  browser = await launchBrowser({ webDirectory: await exportWebApp(), apiUrl: backend.url });
  page = await browser.openPage();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
});

after(async () => {
  await browser?.close();
  await backend.close();
});

function pressButton(name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function signUp() {
  await page.goto('/');
  await pressButton('Create an account');
  await page.getByLabel('Email', { exact: true }).fill(CREDENTIALS.email);
  await page.getByLabel('Password', { exact: true }).fill(CREDENTIALS.password);
  await pressButton('Create account');
  await page.getByText('No boxes yet – add your first box').waitFor();
}

async function confirmTwoSuggestions() {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton('Scan contents with AI');
  await (await fileChooserPromise).setFiles(PHOTO_FILE);
  await page.getByRole('checkbox', { name: BLANKET.name }).click();
  await pressButton('Add 2 items');
}

async function waitUntilSynced() {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('No pending changes').waitFor();
}

async function getServerBoxes() {
  const session = await backend.createClient().requestOrThrow('POST', '/auth/signin', CREDENTIALS);
  return backend.createClient(session).getBoxes();
}

test('a new user fills a box from a photo and opens it by its QR code', async (context) => {
  await signUp();
  await pressButton('Add your first box');
  await page.getByLabel('Name', { exact: true }).fill('Winter clothes');
  await confirmTwoSuggestions();
  await pressButton('Save');

  const codeImage = await page.getByTestId('box-qr-code').screenshot();
  const margins = { top: 400, bottom: 400, left: 250, right: 250, background: 'tan' };
  await browser.setCameraFrame(await sharp(codeImage).resize(220, 220).extend(margins).toBuffer());
  await pressButton('Back');
  await waitUntilSynced();
  await page.getByRole('tab', { name: 'Scan' }).click();
  await page.getByRole('heading', { name: 'Winter clothes' }).waitFor();

  const [box] = await getServerBoxes();

  await context.test('the box has number 1', () => {
    assert.equal(box.number, 1);
  });

  await context.test('the server holds exactly the 2 confirmed items, with source ai', () => {
    assert.deepEqual(
      box.items.map(({ name, quantity, source }) => ({ name, quantity, source })),
      [
        { name: 'Mug', quantity: 3, source: 'ai' },
        { name: 'Hammer', quantity: 1, source: 'ai' },
      ],
    );
  });

  await context.test('the scanned photo is a box photo', () => {
    assert.equal(box.photos.length, 1);
  });

  await context.test('the scan opens that box', () => {
    assert.equal(new URL(page.url()).pathname, `/box/${box.id}`);
  });

  await context.test('the page requests no outside host', () => {
    assert.deepEqual(requestedOrigins, new Set([`http://${APP_HOST}`, `http://${API_HOST}`]));
  });
});
