import { once } from 'node:events';
import net from 'node:net';
import { LOOPBACK_HOST } from '../../../../dev/ports.js';

/**
 * Starts a loopback proxy whose connections can be cut.
 * @param {number} targetPort
 * @returns {Promise<{port: number, setReachable: (isReachable: boolean) => void, stop: Function}>}
 */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let isReachable = true;

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    source.pipe(destination);
  }

  const server = net.createServer((client) => {
    if (!isReachable) return client.resetAndDestroy();
    const target = net.connect(targetPort, LOOPBACK_HOST);
    forwardData(client, target);
    forwardData(target, client);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function setReachable(value) {
    isReachable = value;
    if (!isReachable) for (const socket of sockets) socket.destroy();
  }

  return {
    port: server.address().port,
    setReachable,
    async stop() {
      setReachable(false);
      await once(server.close(), 'close');
    },
  };
}
