// Bundles the release app for every platform, and fails if a bundle contains development or server code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoExport } from '../dev/expoCli.js';

const OUTPUT_DIRECTORY = 'dist/release';
const PLATFORMS = ['ios', 'android', 'web'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench|server)\//;

/** Returns the source paths in the source maps of `platform`. They start with a slash at the project root. */
function readBundleSources(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

// Compiling to bytecode proves that Hermes accepts the bundles, but its compiler has no Linux Arm build.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const exportArgs = ['--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
if (!hasHermesCompiler) exportArgs.push('--no-bytecode');

await runExpoExport(exportArgs, { API_URL: 'https://underlid.example.com' });

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  if (!sources.includes('/startApp.js')) {
    throw new Error(`the ${platform} source map does not list /startApp.js`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
