import { startGoogleStandIn } from '../../../dev/providers/google/startGoogleStandIn.js';
import { getGoogleClient } from '../../../dev/providers/oauthClients.js';
import { createGoogleAdapter } from './google/createGoogleAdapter.js';
import { createOAuthConnector } from './testSupport/connections.js';
import { describeCalendarAdapterContract } from './testSupport/describeCalendarAdapterContract.js';

describeCalendarAdapterContract({
  provider: 'google',
  createAdapter: createGoogleAdapter,
  startServer: startGoogleStandIn,
  connect: createOAuthConnector(getGoogleClient),
});
