import { startGoogleStandIn } from '../../../../../../dev/providers/google/startGoogleStandIn.js';
import { getGoogleClient } from '../../../../../../dev/providers/oauthClients.js';
import { setUpMailStandIn } from '../../../http/testSupport/setUpMailStandIn.js';
import { createGmailAdapter } from '../createGmailAdapter.js';

export const setUpGmail = () =>
  setUpMailStandIn({
    provider: 'google',
    startServer: startGoogleStandIn,
    getClient: getGoogleClient,
    createAdapter: createGmailAdapter,
  });
