// Verifies the photo scanning models in MODEL_DIR and downloads those that are missing: `npm run models`.
import { runCommand, UsageError } from '../server/commands/runCommand.js';
import { ensureModelFiles } from '../server/detection/ensureModelFiles.js';
import { SCAN_MODEL_FILES } from '../server/detection/modelFiles.js';
import { reportDetectorEvent } from '../server/detection/reportDetectorEvent.js';
import { readModelSettings } from '../server/settings.js';

await runCommand(async () => {
  const settings = readModelSettings(process.env);
  await ensureModelFiles(SCAN_MODEL_FILES, { ...settings, onEvent: reportDetectorEvent }).catch((error) => {
    throw new UsageError(error.message);
  });
  console.log(`The model files in ${settings.modelDirectory} are intact.`);
});
