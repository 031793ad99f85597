// Builds the development entry point as a static, minified web app.
import path from 'node:path';

import { runExpoExport } from '../../dev/expoCli.js';

/** Resolves to `outputDirectory`. */
export async function exportWebApp(outputDirectory = path.resolve('dist/dev-web')) {
  await runExpoExport(['--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  return outputDirectory;
}
