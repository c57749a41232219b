import { startMicrosoftStandIn } from '../../../../../../dev/providers/microsoft/startMicrosoftStandIn.js';
import { getMicrosoftClient } from '../../../../../../dev/providers/oauthClients.js';
import { setUpMailStandIn } from '../../../http/testSupport/setUpMailStandIn.js';
import { createGraphMailAdapter } from '../createGraphMailAdapter.js';

export const setUpGraphMail = () =>
  setUpMailStandIn({
    provider: 'microsoft',
    startServer: startMicrosoftStandIn,
    getClient: getMicrosoftClient,
    createAdapter: createGraphMailAdapter,
  });
