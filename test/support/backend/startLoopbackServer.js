// Serves an HTTP request listener on a free loopback port.
import { once } from 'node:events';
import http from 'node:http';

export async function startLoopbackServer(listener) {
  // Idle connections stay open, so that a client never reuses one that the server is closing.
  const server = http.createServer({ keepAliveTimeout: 0 }, listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
