import { randomUUID } from 'node:crypto';
import { readAccount } from '../accounts/testSupport/accountClient.js';
import { revokeGrant } from '../billing/grants.js';
import { dependencies } from '../calendar/testSupport/connectTestAccount.js';
import { createSeed, createSeeds } from '../providers/testSupport/mail/seedMessages.js';
import { getSubjects, getTarget } from '../providers/testSupport/mail/testMailbox.js';
import { getOutcome } from '../testSupport/backendClient.js';
import { connectTestMailbox } from './testSupport/connectTestMailbox.js';
import { createFile, createOutgoingMessage } from './testSupport/createOutgoingMessage.js';

test.each(['google', 'microsoft', 'imap'])(
  'reads, marks and moves mail at %s',
  async (provider) => {
    const file = createFile('plan.pdf', '%PDF-1.7', 'application/pdf');
    const seeds = [createSeed('Gone', 1), createSeed('Plan', 2, { attachments: [file] })];
    const { read, ...mailbox } = await connectTestMailbox(provider, seeds, { folders: ['Büro'] });
    const { headers, cursor } = await mailbox.listPage();
    const targets = headers.map(getTarget);
    const [{ threadId, subject }] = headers;
    await mailbox.callDriver('removeMessage', { subject: 'Gone' });
    await mailbox.callDriver('addMessages', { messages: [createSeed('New', 3)] });

    expect(await read('folders')).toMatchObject({ folders: [{ name: 'Büro' }] });
    const changes = await read('changes', { folderId: 'inbox', cursor, since: 0 });
    expect(getSubjects(changes.headers)).toContain('New');
    expect(await read('search', { query: 'plan', folderId: null, isUnreadOnly: false })).toEqual({
      headers: [headers[0]],
      nextPageToken: null,
    });
    expect(await read('thread', { threadId, subject })).toMatchObject({ headers: [targets[0]] });
    const request = { targets: targets.toReversed(), timeZone: 'No/Zone' };
    expect((await read('messages', request)).messages).toMatchObject([
      { reason: 'notFound' },
      { header: targets[0], body: { subject, attachments: [{ index: 0, name: file.name }] } },
    ]);
    expect(await read('attachment', { target: targets[0], index: 0, offset: 0 })).toEqual({
      content: file.content,
      nextOffset: null,
    });

    await mailbox.runCommand({ type: 'mark', targets, flagged: true, unread: null });
    await mailbox.runCommand({ type: 'move', targets, folderId: 'archive' });
    expect(await mailbox.callDriver('listMessages', { folder: 'archive' })).toMatchObject([
      { subject, flagged: true, unread: true },
    ]);
  },
);

describe('every mail callable', () => {
  let mailbox;
  let targets;
  beforeEach(async () => {
    mailbox = await connectTestMailbox('imap', createSeeds([1]));
    targets = await mailbox.listTargets();
  });

  async function expectRefusals(user, expectedReason) {
    const { accountId } = mailbox;
    const commandId = randomUUID();
    const calls = [
      user.call('readMail', { accountId, type: 'messages', targets, timeZone: 'UTC' }),
      user.call('runMailCommand', { accountId, commandId, type: 'mark', targets, unread: false }),
      user.call('sendMail', { accountId, commandId, message: createOutgoingMessage() }),
    ];
    expect(await Promise.all(calls.map(getOutcome))).toEqual(calls.map(() => expectedReason));
    expect(await mailbox.callDriver('listMessages')).toMatchObject([{ unread: true }]);
    expect(await mailbox.countDeliveries()).toBe(0);
  }

  test('needs a plan', async () => {
    await revokeGrant(dependencies, mailbox.user.uid);
    await expectRefusals(mailbox.user, 'entitlementRequired');
  });

  test("refuses another user's account", async () => {
    await expectRefusals((await connectTestMailbox('imap')).user, 'notFound');
  });

  test('refuses an account without mail, and a disconnected one', async () => {
    await mailbox.connect({ calendars: [] });
    await expectRefusals(mailbox.user, 'mailNotEnabled');
    await mailbox.user.call('disconnectAccount', { accountId: mailbox.accountId });
    await expectRefusals(mailbox.user, 'notFound');
  });

  test('stops using a refused password until the account is reconnected', async () => {
    const { user, accountId, callDriver } = mailbox;
    const { password } = await callDriver('getAccount');
    await callDriver('revokeAccess');
    expect(await getOutcome(mailbox.listPage())).toBe('needsReauth');
    expect((await readAccount({ uid: user.uid, accountId })).status).toBe('needsReauth');

    await callDriver('revokeAccess', { password });
    await expectRefusals(user, 'needsReauth');
    await mailbox.connect();
    expect(await mailbox.listTargets()).toEqual(targets);
  });
});
