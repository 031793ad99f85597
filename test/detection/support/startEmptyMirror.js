// A loopback model mirror with no files, so that no test can start a real download.
import { after } from 'node:test';

import { startLoopbackServer } from '../../support/backend/startLoopbackServer.js';

/** Resolves with the mirror's URL. It closes after the test file. */
export async function startEmptyMirror() {
  const server = await startLoopbackServer((_request, response) => response.writeHead(404).end());
  after(() => server.close());
  return server.url;
}
