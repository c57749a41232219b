import { startRadicale } from '../../../../dev/providers/caldav/startRadicale.js';
import { connectWithPassword } from '../testSupport/connections.js';
import { describeCalendarAdapterContract } from '../testSupport/describeCalendarAdapterContract.js';
import { createCaldavAdapter } from './createCaldavAdapter.js';

describeCalendarAdapterContract({
  provider: 'caldav',
  createAdapter: createCaldavAdapter,
  startServer: startRadicale,
  connect: connectWithPassword,
});
