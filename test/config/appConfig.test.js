// The native configuration that Expo generates from app.config.js and its plugins.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/expoCli.js';

async function readNativeConfig(environment) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', ...environment } },
  );
  return JSON.parse(stdout);
}

const readReleaseConfig = (apiUrl) => readNativeConfig({ NODE_ENV: 'production', API_URL: apiUrl });

test('the iOS app adopts the scene life cycle', async () => {
  const { ios } = await readReleaseConfig('https://underlid.example.com');

  assert.ok(ios.infoPlist.UIApplicationSceneManifest);
});

for (const apiUrl of [undefined, 'http://underlid.example.com']) {
  test(`a release build fails when API_URL is ${apiUrl}`, async () => {
    await assert.rejects(readReleaseConfig(apiUrl), /API_URL must be an https:\/\/ URL/);
  });
}

test('a debug build needs no API_URL', async () => {
  await assert.doesNotReject(readNativeConfig({ NODE_ENV: 'development', API_URL: undefined }));
});
