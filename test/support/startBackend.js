// Runs createTestBackend in a child process, for tests whose environment cannot load the server (jest-expo).
import { fork } from 'node:child_process';
import path from 'node:path';

import { createAccountClient } from './backend/createAccountClient.js';

const ENTRY_PATH = path.join(process.cwd(), 'test/support/backend/backendProcess.js');

export async function startBackend() {
  const child = fork(ENTRY_PATH, { execArgv: [], stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  const exitPromise = new Promise((resolve) => child.once('exit', resolve));

  const { url, directUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exitPromise.then((exitCode) => reject(new Error(`Test backend exited with code ${exitCode}`)));
  });

  const calls = [];
  child.on('message', ({ callId, result, errorMessage }) => {
    if (errorMessage) calls[callId].reject(new Error(errorMessage));
    else calls[callId].resolve(result);
  });

  function callBackend(method, ...args) {
    return new Promise((resolve, reject) => {
      child.send({ callId: calls.length, method, args });
      calls.push({ resolve, reject });
    });
  }

  return {
    url,
    createAccount: async (options = {}) =>
      createAccountClient(directUrl, await callBackend('createAccount', options)),
    setFaults: (faults) => callBackend('setFaults', faults),
    getRequests: () => callBackend('getRequests'),
    setSuggestions: (suggestions) => callBackend('setSuggestions', suggestions),
    getMails: () => callBackend('getMails'),
    setMailerFailing: (isFailing) => callBackend('setMailerFailing', isFailing),
    setPro: (email, isPro) => callBackend('setPro', email, isPro),
    revokeSessions: (email) => callBackend('revokeSessions', email),
    signAppleToken: (claims) => callBackend('signAppleToken', claims),
    runReminderJob: () => callBackend('runReminderJob'),
    setTime: (timestamp) => callBackend('setTime', timestamp),
    async close() {
      if (child.connected) child.disconnect();
      await exitPromise;
    },
  };
}
