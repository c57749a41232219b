import { once } from 'node:events';
import { createServer } from 'node:http';
import { getOrigin, LOOPBACK_HOST } from '../ports.js';

/**
 * Starts an HTTP server on 127.0.0.1. `stop` also closes requests that are still unanswered.
 * @param {import('node:http').RequestListener} handleRequest Such as an Express app.
 * @param {number} [port] 0 selects a free port.
 * @returns {Promise<{origin: string, port: number, stop: () => Promise<void>}>}
 */
export async function startLoopbackServer(handleRequest, port = 0) {
  // A client that blocks for longer than the default timeout would reuse a closed connection.
  const server = createServer({ keepAliveTimeout: 0 }, handleRequest).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    origin: getOrigin(server.address().port),
    port: server.address().port,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
