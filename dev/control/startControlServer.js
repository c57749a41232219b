import { startCaldavStandIn } from '../providers/caldav/startCaldavStandIn.js';
import { startGoogleStandIn } from '../providers/google/startGoogleStandIn.js';
import { startImapStandIn } from '../providers/imap/startImapStandIn.js';
import { startMicrosoftStandIn } from '../providers/microsoft/startMicrosoftStandIn.js';
import { createServerGroup } from '../stack/createServerGroup.js';
import { createControlApp } from './createControlApp.js';
import { startLoopbackServer } from './startLoopbackServer.js';
import { startMailServer } from './startMailServer.js';

const PROVIDER_STAND_INS = {
  google: startGoogleStandIn,
  microsoft: startMicrosoftStandIn,
  caldav: startCaldavStandIn,
  imap: startImapStandIn,
};

/**
 * Starts the control server, the SMTP server and the provider stand-ins, each on its port.
 * @param {object} options
 * @param {Record<string, number>} options.ports
 * @param {string} options.stateDirectory An existing directory for the stand-ins' state.
 * @param {(message: {to: string, code: string | null}) => void} [options.onMail]
 * @returns {Promise<{stop: () => Promise<void>}>}
 */
export async function startControlServer({ ports, stateDirectory, onMail }) {
  const servers = createServerGroup();
  try {
    const mailServer = await startMailServer({ port: ports.smtp, onMail });
    servers.add(mailServer);
    const drivers = {};
    const options = { submissionPort: ports.submission, stateDirectory, mailStores: new Set() };
    for (const [provider, startStandIn] of Object.entries(PROVIDER_STAND_INS)) {
      const standIn = await startStandIn({ ...options, port: ports[provider] });
      servers.add(standIn);
      drivers[provider] = standIn.driver;
    }
    const app = createControlApp({ ports, stateDirectory, mailServer, drivers });
    servers.add(await startLoopbackServer(app, ports.control));
    return { stop: servers.stop };
  } catch (error) {
    await servers.stop();
    throw error;
  }
}
