// Serves an application and runs the reminder job until SIGINT or SIGTERM, then shuts down cleanly.
import { once } from 'node:events';
import http from 'node:http';

import { UsageError } from './commands/runCommand.js';
import { startReminderJob } from './reminders/startReminderJob.js';

// A 20 MB upload on a slow mobile connection takes minutes, but a stalled one must release its memory.
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
// Longer than the idle timeout of common reverse proxies, so that they never reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_TIMEOUT_MS = 5000;

async function startHttpServer(app, { host, port }) {
  const server = http.createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening').catch((error) => {
    throw new UsageError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
  });
  return server;
}

// Requests in progress get SHUTDOWN_TIMEOUT_MS to finish.
async function closeHttpServer(server) {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearTimeout(timeout);
}

// The listeners stay attached: Ctrl-C under npm delivers the signal twice.
function waitForShutdownSignal() {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export async function runServer({ app, dependencies, settings }) {
  try {
    const server = await startHttpServer(app, settings);
    const reminderJob = startReminderJob(dependencies);
    const shutdownSignal = waitForShutdownSignal();
    console.log(`Underlid server listening on http://${settings.host}:${server.address().port}`);

    await shutdownSignal;
    await Promise.all([closeHttpServer(server), reminderJob.stop()]);
  } finally {
    await dependencies.detector.close();
    dependencies.db.close();
  }
}
