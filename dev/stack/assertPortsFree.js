import { once } from 'node:events';
import net from 'node:net';
import { LOOPBACK_HOST } from '../ports.js';
import { CommandError } from './CommandError.js';

/**
 * Rejects with a one-line message if one of the ports is in use.
 * @param {Record<string, number>} ports Ports by server name.
 */
export async function assertPortsFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const server = net.createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new CommandError(
        `Port ${port} (${name}) is in use: stop its process, or shift all ports with DAYSHEAF_PORT_OFFSET.`,
      );
    }
    await once(server.close(), 'close');
  }
}
