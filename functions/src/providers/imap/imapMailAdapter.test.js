import { startImapStandIn } from '../../../../dev/providers/imap/startImapStandIn.js';
import { describeMailAdapterContract } from '../testSupport/mail/describeMailAdapterContract.js';
import { openImapMailbox } from './testSupport/openImapMailbox.js';

let server;
beforeAll(async () => {
  server = await startImapStandIn();
});
afterAll(() => server.stop());

describeMailAdapterContract({
  openMailbox: (seed) => openImapMailbox(server, seed),
  usesSmtp: true,
});
