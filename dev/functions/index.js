import { createFunctions, createSmtpTransport, REGION } from '@daysheaf/functions';
import { connectToEmulators } from '../control/connectToEmulators.js';
import { createAdjustableClock } from '../control/createAdjustableClock.js';
import { requestControl } from '../control/requestControl.js';
import { DEVELOPMENT_SIGN_IN_KEY } from '../control/signInKey.js';
import { getOrigin, LOOPBACK_HOST, PROJECT_ID } from '../ports.js';
import { getStackPorts } from '../stack/environment.js';

const ports = getStackPorts();
// No provider page runs locally: tests post the provider's reply to the callback themselves.
const providerClient = {
  clientId: 'development-client',
  authorizationEndpoint: `${getOrigin(ports.closed)}/authorize`,
};

export const {
  requestSignInCode,
  verifySignInCode,
  startProviderSignIn,
  handleProviderCallback,
  finishProviderSignIn,
  initializeAccount,
  verifyPurchase,
  refreshEntitlement,
} = createFunctions({
  ...connectToEmulators(ports),
  // The variable is unset while the emulator loads this module to list the functions.
  clock: { now: () => createAdjustableClock(process.env.DAYSHEAF_STATE_DIRECTORY).now() },
  mailTransport: createSmtpTransport(() => ({
    url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    from: 'Daysheaf <sign-in@daysheaf.test>',
    requireTLS: false,
  })),
  purchaseVerifier: {
    verify: (purchaseToken) =>
      requestControl(ports, 'POST', '/billing/verifications', { purchaseToken }),
  },
  getSignInKey: () => DEVELOPMENT_SIGN_IN_KEY,
  getProviderSettings: () => ({
    callbackUrl: `${getOrigin(ports.functions)}/${PROJECT_ID}/${REGION}/handleProviderCallback`,
    apple: providerClient,
    google: providerClient,
  }),
  secrets: {},
});
