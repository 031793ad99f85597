// `npm run dev`: runs the development server and the bundler together, and stops both when either exits.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli.js';
import { TEST_ACCOUNTS } from './server/testAccounts.js';

const API_PORT = process.env.PORT ?? '3000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const POLL_INTERVAL_MS = 250;

const shutdown = new AbortController();

function startProcess(args, environment) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  shutdown.signal.addEventListener('abort', () => child.kill());
  child.on('exit', () => {
    if (!shutdown.signal.aborted) process.exitCode = 1;
    shutdown.abort();
  });
}

async function waitUntilListening(url) {
  while (!shutdown.signal.aborted) {
    const response = await fetch(url, { signal: shutdown.signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
}

function getLanAddress() {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function printInstructions() {
  const lanAddress = getLanAddress();
  const deviceInstructions = lanAddress
    ? `exp://${lanAddress}:${APP_PORT} in Expo Go for SDK 57, or a debug build (docs/phones.md)`
    : 'connect this computer to a network first';
  const logins = TEST_ACCOUNTS.map(
    ({ email, password, description }) => `  ${email.padEnd(20)} ${password}  ${description}`,
  );
  console.log(`
Underlid is running. Ctrl-C stops it.

  Browser  http://localhost:${APP_PORT}
  Phone    ${deviceInstructions}

Test logins:
${logins.join('\n')}
`);
}

process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());

startProcess(['dev/server/main.js'], { PORT: API_PORT });
startProcess([EXPO_CLI_PATH, 'start', 'dev', '--port', APP_PORT], {
  ...EXPO_ENVIRONMENT,
  EXPO_PUBLIC_API_PORT: API_PORT,
});

await waitUntilListening(`http://127.0.0.1:${API_PORT}/health`);
await waitUntilListening(`http://127.0.0.1:${APP_PORT}/status`);
if (!shutdown.signal.aborted) printInstructions();
