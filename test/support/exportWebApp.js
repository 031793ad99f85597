// Builds the development entry point as a static, minified web app.
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Resolves to `outputDirectory`. */
export async function exportWebApp(outputDirectory = path.resolve('dist/dev-web')) {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    {
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    },
  );
  return outputDirectory;
}
