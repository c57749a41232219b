import { startDovecot } from '../../../../dev/providers/imap/startDovecot.js';
import { describeMailAdapterContract } from '../testSupport/mail/describeMailAdapterContract.js';
import { openImapMailbox } from './testSupport/openImapMailbox.js';

describe.each(['full', 'icloud', 'minimal'])('Dovecot with %s capabilities', (capabilities) => {
  let server;
  beforeAll(async () => {
    server = await startDovecot({ capabilities });
  });
  afterAll(() => server.stop());

  describeMailAdapterContract({
    openMailbox: (seed) => openImapMailbox(server, seed),
    usesSmtp: true,
    supportsFaults: false,
  });
});
