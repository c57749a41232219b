import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import { LOOPBACK_HOST } from '../../../../../dev/ports.js';

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

function trackSocket(socket) {
  stopFunctions.push(() => socket.destroy());
  return socket.on('error', () => socket.destroy()).setNoDelay();
}

/** Listens on a free loopback port until the test ends. With `certificate`, it uses TLS. */
export async function startTcpServer(handleSocket, certificate) {
  const server = (certificate ? createTlsServer : createServer)({ ...certificate }, (socket) =>
    handleSocket(trackSocket(socket)),
  );
  stopFunctions.push(() => server.close());
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { port: server.address().port };
}

/**
 * Starts a proxy to `port` that records what clients send in `requests`.
 * @param {number} port
 * @param {object} [options]
 * @param {(request: string, socket: object) => unknown} [options.intercept] Runs before a request
 *   is passed on. If it resolves to a string, that is the reply instead; `TAG` is the IMAP tag.
 * @param {{key: string, cert: string}} [options.certificate]
 */
export async function startProxy(port, { intercept, certificate } = {}) {
  const requests = [];
  const proxy = await startTcpServer((socket) => {
    const upstream = trackSocket(connect(port, LOOPBACK_HOST));
    upstream.pipe(socket).on('close', () => upstream.destroy());
    socket.on('data', async (chunk) => {
      const request = chunk.toString('latin1');
      requests.push(request);
      const reply = await intercept?.(request, socket);
      if (typeof reply === 'string')
        socket.write(`${reply.replace('TAG', request.split(' ')[0])}\r\n`);
      else if (!socket.destroyed) upstream.write(chunk);
    });
  }, certificate);
  return { ...proxy, requests };
}

/** Starts a proxy that answers requests that match `pattern` with `reply`, or disconnects if null. */
export function startFailingProxy(port, pattern, reply) {
  return startProxy(port, {
    intercept: (request, socket) => pattern.test(request) && (reply ?? socket.destroy()),
  });
}
