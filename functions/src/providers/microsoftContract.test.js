import { startMicrosoftStandIn } from '../../../dev/providers/microsoft/startMicrosoftStandIn.js';
import { getMicrosoftClient } from '../../../dev/providers/oauthClients.js';
import { createMicrosoftAdapter } from './microsoft/createMicrosoftAdapter.js';
import { createOAuthConnector } from './testSupport/connections.js';
import { describeCalendarAdapterContract } from './testSupport/describeCalendarAdapterContract.js';

describeCalendarAdapterContract({
  provider: 'microsoft',
  createAdapter: createMicrosoftAdapter,
  startServer: startMicrosoftStandIn,
  connect: createOAuthConnector(getMicrosoftClient),
});
