// Wraps an HTTP request listener with switchable network and server faults, and records the requests.
import { setTimeout as delay } from 'node:timers/promises';

import { STATUS_BY_ERROR_CODE } from '../../../server/http/HttpError.js';

function findErrorCode(status) {
  return Object.keys(STATUS_BY_ERROR_CODE).find((code) => STATUS_BY_ERROR_CODE[code] === status);
}

// A status that the API uses gets its JSON error. Any other gets HTML, as from a proxy or a captive portal.
function sendStatus(response, { status = 500, code = findErrorCode(status) }) {
  response.writeHead(status, {
    'Access-Control-Allow-Origin': '*',
    'Content-Type': code ? 'application/json' : 'text/html',
  });
  response.end(
    code ? JSON.stringify({ error: { code, message: 'Injected fault' } }) : '<h1>Injected fault</h1>',
  );
}

// The API handles the request, and the connection closes before any of the response is sent.
function dropResponse(request, response) {
  const closeConnection = () => request.socket.destroy();
  response.write = closeConnection;
  response.end = closeConnection;
}

export function createFaultLayer(listener) {
  const requests = [];
  const releaseCallbacks = [];
  let faults = [];

  function consumeFault({ method, url }) {
    const fault = faults.find(
      (candidate) =>
        candidate.count > 0 &&
        (!candidate.method || candidate.method.toUpperCase() === method) &&
        url.startsWith(candidate.pathPrefix),
    );
    if (fault) fault.count -= 1;
    return fault;
  }

  async function handleRequest(request, response) {
    // Preflight requests come only from browsers and would consume a fault's count.
    if (request.method === 'OPTIONS') return listener(request, response);

    requests.push({ method: request.method, path: request.url.split('?')[0] });
    const fault = consumeFault(request);
    if (fault?.mode === 'disconnect') return request.socket.destroy();
    if (fault?.mode === 'status') return request.resume().once('end', () => sendStatus(response, fault));
    if (fault?.mode === 'dropResponse') dropResponse(request, response);
    if (fault?.mode === 'latency') await delay(fault.latencyMs, undefined, { ref: false });
    if (fault?.mode === 'hang') await new Promise((resolve) => releaseCallbacks.push(resolve));
    if (!request.socket.destroyed) listener(request, response);
  }

  /** Replaces the faults and releases hung requests. The first fault that matches a request applies. */
  function setFaults(nextFaults) {
    faults = nextFaults.map(({ count = Infinity, pathPrefix = '', ...fault }) => ({
      ...fault,
      count,
      pathPrefix,
    }));
    for (const release of releaseCallbacks.splice(0)) release();
  }

  return { handleRequest, setFaults, getRequests: () => [...requests] };
}
