// Entry point of the development server: the release server plus a mail catcher, fake purchases,
// the fallback detector and the sample household.
import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express from 'express';

import { runCommand } from '../../server/commands/runCommand.js';
import { createApi } from '../../server/createApi.js';
import { createDependencies } from '../../server/createDependencies.js';
import { runServer } from '../../server/runServer.js';
import { readSettings } from '../../server/settings.js';
import { createDevDetector } from '../detection/createDevDetector.js';
import { createFakePurchases } from './createFakePurchases.js';
import { seedSampleHousehold } from './seedSampleHousehold.js';
import { startMailCatcher } from './startMailCatcher.js';

const DEFAULT_ENVIRONMENT = {
  // All interfaces, so that a device on the same network can connect.
  HOST: '0.0.0.0',
  DATA_DIR: fileURLToPath(new URL('../data', import.meta.url)),
};

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to.text}: ${subject}\n${text.trim().replace(/^/gm, '  ')}\n`);
}

await runCommand(async () => {
  const mailCatcher = await startMailCatcher(printMail);
  const settings = readSettings({ ...DEFAULT_ENVIRONMENT, SMTP_URL: mailCatcher.smtpUrl, ...process.env });
  const releaseDependencies = createDependencies(settings);
  await seedSampleHousehold(releaseDependencies);

  const detector = createDevDetector({
    modelDirectory: settings.modelDirectory,
    modelUrl: settings.modelUrl,
  });
  const dependencies = { ...releaseDependencies, detector, purchases: createFakePurchases() };

  const app = express();
  app.get('/dev/status', cors(), (_request, response) => {
    response.json({ isFallbackDetectorActive: detector.isFallbackActive() });
  });
  app.use(createApi(dependencies));

  await runServer({ app, dependencies, settings });
  await mailCatcher.close();
});
