// Runs server/main.js as a child process on loopback, with a local SMTP server and no outside network.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { startMailCatcher } from '../../dev/server/startMailCatcher.js';
import { createAccountClient } from './backend/createAccountClient.js';
import { startLoopbackServer } from './backend/startLoopbackServer.js';

const ENTRY_PATH = fileURLToPath(new URL('../../server/main.js', import.meta.url));

function waitForUrl(child) {
  return new Promise((resolve, reject) => {
    let errorOutput = '';
    child.stderr.on('data', (chunk) => (errorOutput += chunk));
    child.once('close', (exitCode) =>
      reject(new Error(`Server exited with code ${exitCode}: ${errorOutput}`)),
    );
    createInterface(child.stdout).on('line', (line) => {
      const url = /listening on (\S+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });
}

/** `environment` must set DATA_DIR. Without a MODEL_DIR that holds the models, the detector is unavailable. */
export async function startReleaseServer(environment) {
  const mails = [];
  const mailCatcher = await startMailCatcher((mail) => mails.push(mail));
  const emptyModelMirror = await startLoopbackServer((_request, response) => response.writeHead(404).end());

  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: mailCatcher.smtpUrl,
      MODEL_URL: emptyModelMirror.url,
      ...environment,
    },
  });
  const exitPromise = once(child, 'exit').then(async ([exitCode]) => {
    await Promise.all([mailCatcher.close(), emptyModelMirror.close()]);
    return exitCode;
  });
  const url = await waitForUrl(child);
  const createClient = (account = {}) => createAccountClient(url, account);

  return {
    url,
    pid: child.pid,
    mails,
    createClient,

    async signUp(email) {
      const session = await createClient().requestOrThrow('POST', '/auth/signup', {
        email,
        password: 'test-password',
      });
      return createClient({ email, ...session });
    },

    /** Resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitPromise;
    },
  };
}
