// Entry point of the release server: `npm run server`.
import { runCommand } from './commands/runCommand.js';
import { createApi } from './createApi.js';
import { createDependencies } from './createDependencies.js';
import { createDetector } from './detection/createDetector.js';
import { reportDetectorEvent } from './detection/reportDetectorEvent.js';
import { runServer } from './runServer.js';
import { readSettings } from './settings.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const { modelDirectory, modelUrl } = settings;
  const dependencies = {
    ...createDependencies(settings),
    detector: createDetector({ modelDirectory, modelUrl, onEvent: reportDetectorEvent }),
  };
  await runServer({ app: createApi(dependencies), dependencies, settings });
});
