import {
  createHostPolicy,
  createSmtpTransport,
  createTaskQueue,
  SYSTEM_NETWORK,
} from '@daysheaf/functions';
import { getFunctions } from 'firebase-admin/functions';
import { connectToEmulators } from '../control/connectToEmulators.js';
import { createAdjustableClock } from '../control/createAdjustableClock.js';
import { requestControl } from '../control/requestControl.js';
import { DEVELOPMENT_SIGN_IN_KEY } from '../control/signInKey.js';
import { getOrigin, LOOPBACK_HOST } from '../ports.js';
import { APPLE_CLIENT, readAppleKey } from '../providers/apple/appleClient.js';
import { getGoogleClient, getMicrosoftClient } from '../providers/oauthClients.js';
import { readCredentialKey } from '../stack/credentialKey.js';
import { getFunctionUrl, getStackPorts } from '../stack/environment.js';
import { createLoopbackHostPolicy } from './createLoopbackHostPolicy.js';

// The variable is unset while the emulator loads the entry to list the functions.
const getStateDirectory = () => process.env.DAYSHEAF_STATE_DIRECTORY;

/**
 * Creates the functions' dependencies for the running stack's emulators and stand-ins.
 * @param {object | null} [realAccountSettings] The result of `readRealAccountSettings`.
 * @returns {import('../../functions/src/createFunctions.js').Dependencies}
 */
export function createDevelopmentDependencies(realAccountSettings = null) {
  const ports = getStackPorts();
  // No provider page runs locally: tests post the provider's reply to the callback themselves.
  const signInClient = {
    clientId: APPLE_CLIENT.servicesId,
    authorizationEndpoint: `${getOrigin(ports.closed)}/authorize`,
  };
  return {
    ...connectToEmulators(ports),
    taskQueue: createTaskQueue(getFunctions()),
    clock: { now: () => createAdjustableClock(getStateDirectory()).now() },
    mailTransport: createSmtpTransport(() => ({
      url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      from: 'Daysheaf <sign-in@daysheaf.test>',
      requireTLS: false,
    })),
    purchaseVerifier: {
      verify: (purchaseToken) =>
        requestControl(ports, 'POST', '/billing/verifications', { purchaseToken }),
    },
    hostPolicy: createLoopbackHostPolicy(
      [ports.caldav, ports.microsoft, ports.imap, ports.submission, ports.dovecot],
      realAccountSettings ? createHostPolicy(SYSTEM_NETWORK) : undefined,
    ),
    getSignInKey: () => DEVELOPMENT_SIGN_IN_KEY,
    getCredentialKey: () => readCredentialKey(getStateDirectory()),
    getProviderSettings: () => ({
      callbackUrl: getFunctionUrl('handleProviderCallback'),
      apple: signInClient,
      google: signInClient,
    }),
    getAppleSettings: () => ({
      ...APPLE_CLIENT,
      origin: `${getOrigin(ports.control)}/apple`,
      privateKey: readAppleKey(getStateDirectory()),
    }),
    getConnectionSettings: () => ({
      callbackUrl: getFunctionUrl('handleAccountCallback'),
      webOrigins: [getOrigin(ports.web), `http://localhost:${ports.web}`],
      google: getGoogleClient(getOrigin(ports.google)),
      microsoft: getMicrosoftClient(getOrigin(ports.microsoft)),
      icloudUrl: `${getOrigin(ports.caldav)}/`,
      icloudMailServers: {
        imapHost: LOOPBACK_HOST,
        imapPort: ports.imap,
        smtpHost: LOOPBACK_HOST,
        smtpPort: ports.submission,
      },
      ...realAccountSettings,
    }),
    secrets: {},
  };
}
