import { startCaldavStandIn } from '../../../dev/providers/caldav/startCaldavStandIn.js';
import { createCaldavAdapter } from './caldav/createCaldavAdapter.js';
import { connectWithPassword } from './testSupport/connections.js';
import { describeCalendarAdapterContract } from './testSupport/describeCalendarAdapterContract.js';

describeCalendarAdapterContract({
  provider: 'caldav',
  createAdapter: createCaldavAdapter,
  startServer: startCaldavStandIn,
  connect: connectWithPassword,
});
