// The photo detector: verifies or downloads the models, then runs them in a supervised child process.
import { ensureModelFiles } from './ensureModelFiles.js';
import { SCAN_MODEL_FILES } from './modelFiles.js';
import { startInferenceProcess } from './startInferenceProcess.js';
import { superviseInference } from './superviseInference.js';

const INFERENCE_MODULE_URL = new URL('./inferenceMain.js', import.meta.url);

/**
 * Returns at once and loads in the background. The detector has:
 * - `getStatus()`: 'loading', 'ready' or 'unavailable'.
 * - `detectItems({ imageBuffer, point, userId, signal })`: resolves with
 *   `[{ name, quantity, isLikely, alternatives, regions }]`, or rejects with a DetectionError or `signal.reason`.
 * - `close()`.
 *
 * `onEvent` receives 'progress', 'ready' and 'unavailable' events.
 */
export function createDetector({ modelDirectory, modelUrl, onEvent = () => {} }) {
  async function startProcess(signal) {
    await ensureModelFiles(SCAN_MODEL_FILES, { modelDirectory, modelUrl, onEvent, signal });
    return startInferenceProcess({ modulePath: INFERENCE_MODULE_URL, args: [modelDirectory], signal });
  }
  return superviseInference({ startProcess, onEvent });
}
