// How the development tools run the Expo CLI: without its hosted services, and without opening windows.
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const EXPO_CLI_PATH = path.resolve('node_modules/expo/bin/cli');

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs `expo export` with `args`, and rejects with its output if it fails. */
export async function runExpoExport(args, environment) {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...args], {
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}
