// Runs the reminder job at start-up and then every minute, one run at a time.
import { millisecondsInMinute } from 'date-fns/constants';

import { sendDueReminders } from './sendDueReminders.js';

export function startReminderJob(dependencies) {
  const controller = new AbortController();
  let activeRun = null;

  function startRun() {
    activeRun ??= sendDueReminders({ ...dependencies, signal: controller.signal })
      .catch((error) => dependencies.reportError('Reminder job failed', error))
      .finally(() => {
        activeRun = null;
      });
  }

  const interval = setInterval(startRun, millisecondsInMinute);
  startRun();

  return {
    async stop() {
      clearInterval(interval);
      controller.abort();
      await activeRun;
    },
  };
}
