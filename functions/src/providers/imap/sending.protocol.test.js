import { setTimeout as delay } from 'node:timers/promises';
import { startDovecot } from '../../../../dev/providers/imap/startDovecot.js';
import { openTestMailbox } from './testSupport/openImapMailbox.js';
import { startFailingProxy, startProxy } from './testSupport/startTcpServer.js';

const END_OF_DATA_PATTERN = /(^|\n)\.\r\n$/;
const RAW = Buffer.from('Message-ID: <1@imap.test>\r\nSubject: Plan\r\n\r\nHello\r\n');

const sendMessage = (mailbox, raw = RAW) =>
  mailbox.call('sendMessage', {
    messageId: '<1@imap.test>',
    envelope: { from: mailbox.address, to: ['ana@example.org'] },
    buildMime: async () => raw,
  });

let server;
beforeAll(async () => {
  server = await startDovecot();
});
afterAll(() => server.stop());

describe('the Sent copy', () => {
  it.each([
    ['stores none', false],
    ['stores its own', true],
  ])('M1: exists once if an unknown host %s', async (_, savesSentCopy) => {
    const mailbox = await openTestMailbox(server, { provider: 'imap', savesSentCopy });
    await sendMessage(mailbox);
    expect(await mailbox.listStored('sent')).toMatchObject([{ subject: 'Plan', unread: false }]);
    expect(await mailbox.callDriver('listDeliveries')).toHaveLength(1);
  });

  it('exists once if an unknown host stores its own a moment later', async () => {
    const mailbox = await openTestMailbox(server, { provider: 'imap' });
    const sending = sendMessage(mailbox);
    await delay(1_200);
    const messages = [{ folder: 'sent', raw: RAW.toString('base64') }];
    await mailbox.callDriver('addMessages', { messages });
    await sending;
    expect(await mailbox.listStored('sent')).toHaveLength(1);
  });

  it('is left to a host that is known to store it', async () => {
    const imap = await startProxy(server.port);
    await sendMessage((await openTestMailbox(server)).connectWith({ imap, savesSentCopy: true }));
    expect(imap.requests).toEqual([]);
  });

  it('is stored on a new connection if the first one drops', async () => {
    let appendCount = 0;
    const imap = await startProxy(server.port, {
      intercept: (request, socket) =>
        / APPEND /.test(request) && ++appendCount === 1 && socket.destroy(),
    });
    const mailbox = await openTestMailbox(server);
    await sendMessage(mailbox.connectWith({ imap }));
    expect(await mailbox.listStored('sent')).toHaveLength(1);
  });

  it.each(['TAG NO [OVERQUOTA] Full', null])(
    'neither fails nor repeats the send if APPEND gets %s',
    async (reply) => {
      const imap = await startFailingProxy(server.port, / APPEND /, reply);
      const mailbox = (await openTestMailbox(server)).connectWith({ imap });
      expect(await sendMessage(mailbox)).toEqual({ rejectedAddresses: [], isCopyMissing: true });
      expect(await mailbox.callDriver('listDeliveries')).toHaveLength(1);
    },
  );
});

describe('a failed send', () => {
  it.each([
    [/^MAIL FROM/, null, 'hostUnreachable'],
    [END_OF_DATA_PATTERN, null, 'outcomeUnknown'],
    [END_OF_DATA_PATTERN, 'Unintelligible', 'outcomeUnknown'],
    [END_OF_DATA_PATTERN, '451 4.3.0 Queue error', 'providerUnavailable'],
    [END_OF_DATA_PATTERN, '450 4.7.1 Rate limit exceeded', 'rateLimited'],
    [END_OF_DATA_PATTERN, '552 Storage allocation exceeded', 'messageTooLarge'],
    [END_OF_DATA_PATTERN, '552 5.7.0 Blocked attachment', 'providerRefused'],
    [END_OF_DATA_PATTERN, '550 5.4.5 Daily quota exceeded', 'sendLimitReached'],
    [/^MAIL FROM/, '250 OK\r\n450 4.2.0 Greylisted\r\n554 No recipients', 'providerUnavailable'],
    [/^MAIL FROM/, '250 OK\r\n552 5.2.2 Mailbox full\r\n554 No recipients', 'recipientsRejected'],
    [/^MAIL FROM/, '250 OK\r\n553 Sender address rejected\r\n554 No recipients', 'providerRefused'],
  ])('takes %s, answered with %j, as %s', async (pattern, reply, reason) => {
    const smtp = await startFailingProxy(server.submissionPort, pattern, reply);
    const mailbox = (await openTestMailbox(server)).connectWith({ smtp });
    await expect(sendMessage(mailbox)).rejects.toMatchObject({ reason });
    expect(smtp.requests.filter((request) => request.startsWith('MAIL FROM'))).toHaveLength(1);
    expect(await mailbox.listStored('sent')).toEqual([]);
  });

  it('does not transmit a message over the announced SIZE', async () => {
    const smtp = await startProxy(server.submissionPort);
    const mailbox = (await openTestMailbox(server)).connectWith({ smtp });
    await expect(sendMessage(mailbox, Buffer.alloc(21 * 1024 * 1024, RAW))).rejects.toMatchObject({
      reason: 'messageTooLarge',
    });
    expect(smtp.requests.join('')).not.toContain('MAIL FROM');
  });
});
