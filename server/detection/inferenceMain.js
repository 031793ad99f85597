// Entry point of the inference child process. Its one argument is the model directory.
import { loadScanner } from './pipeline/loadScanner.js';
import { serveScans } from './serveScans.js';

const [modelDirectory] = process.argv.slice(2);
await serveScans(() => loadScanner(modelDirectory));
