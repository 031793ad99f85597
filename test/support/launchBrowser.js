// Serves an exported web app and opens it in Chromium at phone size.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';
import { chromium } from 'playwright-core';
import sharp from 'sharp';

import { renderCodeImage } from './renderCodeImage.js';

// The development bundle calls port 3000 of its own host. Chromium maps both addresses to ephemeral ports.
export const APP_HOST = 'localhost:8081';
export const API_HOST = 'localhost:3000';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error(`none of ${EXECUTABLE_NAMES} is on PATH and CHROMIUM_PATH is unset`);
  return executablePath;
}

/** Launches Chromium with name resolution disabled for every host that `hostRules` does not map. */
export function launchChromium({ hostRules = [], args = [] } = {}) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${[...hostRules, 'MAP * ~NOTFOUND'].join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      ...args,
    ],
  });
}

async function serveDirectory(webDirectory) {
  const server = express()
    .use(express.static(webDirectory, { dotfiles: 'allow' }))
    .use((request, response) => response.sendFile('index.html', { root: webDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

export async function launchBrowser({ webDirectory, apiUrl }) {
  const cameraDirectory = await mkdtemp(path.join(tmpdir(), 'underlid-camera-'));
  const cameraVideoPath = path.join(cameraDirectory, 'camera.mjpeg');
  const setCameraFrame = (image) => sharp(image).jpeg().toFile(cameraVideoPath);
  await setCameraFrame(await renderCodeImage([]));

  const server = await serveDirectory(webDirectory);
  const browser = await launchChromium({
    hostRules: [
      `MAP ${APP_HOST} 127.0.0.1:${server.address().port}`,
      `MAP ${API_HOST} ${new URL(apiUrl).host}`,
    ],
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraVideoPath}`],
  });

  return {
    /** Resolves to a blank page with its own storage. `contextOptions` are Playwright's. */
    openPage: (contextOptions) =>
      browser.newPage({
        baseURL: `http://${APP_HOST}`,
        viewport: { width: 390, height: 844 },
        permissions: ['camera'],
        ...contextOptions,
      }),
    /** Sets the image buffer that the fake camera shows from the next time a page opens it. */
    setCameraFrame,
    close: async () => {
      await browser.close();
      server.close();
      await rm(cameraDirectory, { recursive: true });
    },
  };
}

/** Signs in through the form and waits for the Boxes tab. */
export async function signInOnPage(page, { email, password }) {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Boxes' }).waitFor();
}
