// Checks every screen and main dialog against WCAG A and AA, in light and dark, and for horizontal overflow.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';

import { exportWebApp } from '../support/exportWebApp.js';
import { launchBrowser, signInOnPage } from '../support/launchBrowser.js';
import { startBackend } from '../support/startBackend.js';
import { createFixtures } from './accessibility/createFixtures.js';
import { findHorizontalOverflows, findWcagViolations, waitForRendering } from './accessibility/pageChecks.js';
import { SCREEN_STATES } from './accessibility/screenStates.js';

const SMALL_VIEWPORT = { width: 320, height: 568 };
// axe does not measure the contrast of text that is scrolled out of view.
const TALL_VIEWPORT = { width: 320, height: 2000 };
const EMPTY_STORAGE_STATE = { cookies: [], origins: [] };

let backend;
let browser;
let page;
let fixtures;
const storageStates = {};

before(async () => {
  backend = await startBackend();
  fixtures = await createFixtures(backend);
  browser = await launchBrowser({ webDirectory: await exportWebApp(), apiUrl: backend.url });
  page = await browser.openPage();

  for (const [accountName, account] of Object.entries(fixtures.accounts)) {
    await resetPage();
    await signInOnPage(page, account);
    await page.getByText(/No boxes yet|Recently updated/).waitFor();
    storageStates[accountName] = await page.context().storageState();
  }
});

after(async () => {
  await browser?.close();
  await backend.close();
});

// One page serves all states, because a new browser context takes several times as long to load the app.
async function resetPage({ storageState = EMPTY_STORAGE_STATE, permissions = ['camera'] } = {}) {
  await page.goto('about:blank');
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.context().setStorageState(storageState);
  await page.context().clearPermissions();
  await page.context().grantPermissions(permissions);
}

async function openState(state) {
  const {
    route,
    accountName = 'owner',
    getId = ({ box }) => box.id,
    permissions,
    steps = [],
    expectedText,
  } = state;
  await resetPage({ storageState: storageStates[accountName], permissions });
  await page.goto(route.replace('[id]', getId(fixtures)));
  for (const runStep of steps) await runStep(page);
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await waitForRendering(page);
}

async function collectFindings() {
  const findings = await findHorizontalOverflows(page);
  await page.setViewportSize(TALL_VIEWPORT);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitForRendering(page);
    const violations = await findWcagViolations(page);
    findings.push(...violations.map((violation) => `${colorScheme} ${violation}`));
  }
  return findings;
}

// Converts each route file to its path, such as app/(tabs)/index.js to "/" and app/box/new.js to "/box/new".
function listRoutes() {
  return readdirSync('app', { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !/[_+]/.test(filePath))
    .map((filePath) => `/${filePath.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index\.js$|\.js$/g, '')}`);
}

describe('has no WCAG violation or horizontal overflow', () => {
  for (const [name, state] of Object.entries(SCREEN_STATES)) {
    test(name, async () => {
      await openState(state);

      assert.deepEqual(await collectFindings(), []);
    });
  }
});

test('every route has a checked state', () => {
  const checkedRoutes = Object.values(SCREEN_STATES).map((state) => state.route);
  const uncheckedRoutes = listRoutes().filter((route) => !checkedRoutes.includes(route));

  assert.deepEqual(uncheckedRoutes, []);
});

test('the checks report injected text that is too wide, or too dark for the dark scheme', async () => {
  await openState(SCREEN_STATES['Settings with Pro']);
  await page.getByText('Delete account').evaluate((element) => {
    element.innerHTML =
      '<p dir="auto" style="width: 400px">Wide text</p><p style="color: #333">Dark text</p>';
  });

  const findingKinds = (await collectFindings()).map((finding) => finding.split(':')[0]);

  assert.deepEqual(findingKinds, ['overflow', 'dark color-contrast']);
});
