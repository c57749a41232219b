import { once } from 'node:events';
import { LOOPBACK_HOST } from '../ports.js';
import { createControlApp } from './createControlApp.js';
import { startMailServer } from './startMailServer.js';

/**
 * Starts the control server on `ports.control` and the SMTP server on `ports.smtp`.
 * @param {object} options
 * @param {Record<string, number>} options.ports
 * @param {string} options.stateDirectory An existing directory for the stand-ins' state.
 * @param {(message: {to: string, code: string | null}) => void} [options.onMail]
 * @returns {Promise<{stop: () => Promise<void>}>}
 */
export async function startControlServer({ ports, stateDirectory, onMail }) {
  const mailServer = await startMailServer({ port: ports.smtp, onMail });
  try {
    const app = createControlApp({ ports, stateDirectory, mailServer });
    const server = app.listen(ports.control, LOOPBACK_HOST);
    await once(server, 'listening');
    return {
      async stop() {
        const closed = once(server.close(), 'close');
        server.closeAllConnections();
        await Promise.all([closed, mailServer.stop()]);
      },
    };
  } catch (error) {
    await mailServer.stop();
    throw error;
  }
}
