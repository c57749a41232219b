import { ImapFlow } from 'imapflow';
import { LOOPBACK_HOST } from '../../../../dev/ports.js';
import { DEFAULT_PASSWORD } from '../../../../dev/providers/defaultPassword.js';
import { generateMessages } from '../../../../dev/providers/imap/dovecot/generateMessages.js';
import { startDovecot } from '../../../../dev/providers/imap/startDovecot.js';
import { openFolderCopy } from '../testSupport/mail/openFolderCopy.js';
import { createRawSeed, createSeed, createSeeds } from '../testSupport/mail/seedMessages.js';
import { expectStored, getSubjects } from '../testSupport/mail/testMailbox.js';
import { openTestMailbox } from './testSupport/openImapMailbox.js';
import { startFailingProxy, startProxy } from './testSupport/startTcpServer.js';

const PROFILE_NAMES = ['full', 'icloud', 'minimal'];
const servers = {};
beforeAll(async () => {
  for (const capabilities of PROFILE_NAMES)
    servers[capabilities] = await startDovecot({ capabilities });
});
afterAll(() => Promise.all(Object.values(servers).map(({ stop }) => stop())));

const generateInbox = (count) =>
  generateMessages({ email: 'me@imap.test', count, nowMs: Date.now() });

/** Runs `operate` as another mail client with the inbox selected. */
async function runOtherClient({ port }, { address }, operate) {
  const auth = { user: address, pass: DEFAULT_PASSWORD };
  const client = new ImapFlow({ host: LOOPBACK_HOST, port, secure: false, auth, logger: false });
  await client.connect();
  try {
    await client.mailboxOpen('INBOX');
    return await operate(client);
  } finally {
    await client.logout();
  }
}

function countFetchedUids(requests) {
  const ranges = requests.flatMap(
    (request) => /UID FETCH (\S+)/.exec(request)?.[1].split(',') ?? [],
  );
  const bounds = ranges.map((range) => range.split(':'));
  return bounds.reduce((sum, [start, end = start]) => sum + (end - start + 1), 0);
}

describe.each(PROFILE_NAMES)('Dovecot with %s capabilities', (name) => {
  const openMailbox = (messages, folders) => openTestMailbox(servers[name], { messages, folders });
  const runClient = (mailbox, operate) => runOtherClient(servers[name], mailbox, operate);

  it('announces the extensions of its profile', async () => {
    const extensions = await runClient(await openMailbox(), ({ capabilities }) =>
      ['MOVE', 'SPECIAL-USE', 'UIDPLUS', 'CONDSTORE'].filter((key) => capabilities.has(key)),
    );
    expect(extensions.join(' ')).toBe(
      { full: 'MOVE SPECIAL-USE UIDPLUS CONDSTORE', icloud: 'UIDPLUS CONDSTORE', minimal: '' }[
        name
      ],
    );
  });

  it("pages across midnight in the server's zone, with UIDs in no order", async () => {
    const hourOffsets = Array.from({ length: 401 }, (_, index) => (index * 173) % 401);
    const mailbox = await openMailbox(createSeeds(hourOffsets));
    const pages = await mailbox.listPages('listMessages', { folderId: 'inbox', limit: 17 });
    expect(getSubjects(pages.flatMap(({ headers }) => headers))).toEqual(
      hourOffsets.map((_, index) => `M${400 - index}`),
    );
  });

  it.each([
    ['in order of arrival', 0, 400],
    ['after an import of old mail', 1_000, 1_000],
  ])(
    'reads only part of 2,000 messages %s for the first page',
    async (_, importCount, maxCount) => {
      const seeds = generateInbox(2_000);
      const mailbox = await openMailbox([
        ...seeds.slice(importCount),
        ...seeds.slice(0, importCount),
      ]);
      const imap = await startProxy(servers[name].port);
      const { headers, cursor } = await mailbox.connectWith({ imap }).listPage();
      expect(getSubjects(headers)).toEqual(getSubjects(seeds.slice(-50).reverse()));
      expect(headers.filter(({ snippet }) => !/^[\p{L}! ]{50,}(\d+X?)?$/u.test(snippet))).toEqual(
        [],
      );
      expect(countFetchedUids(imap.requests)).toBeLessThan(maxCount);
      expect(cursor.length).toBeLessThan(1_200);
    },
  );

  it('hides a message while it is flagged \\Deleted', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2]));
    const copy = await openFolderCopy(mailbox);
    const [, target] = await mailbox.listTargets();
    await runClient(mailbox, (client) => client.messageFlagsAdd('1', ['\\Deleted']));
    expect(await copy.sync()).toEqual({ lines: ['M2'], unreadCount: 1 });
    expect(getSubjects(await mailbox.listHeaders())).toEqual(['M2']);
    expect(getSubjects(await mailbox.search('hello'))).toEqual(['M2']);
    await expect(mailbox.call('readMessage', target)).rejects.toMatchObject({ reason: 'notFound' });

    await runClient(mailbox, (client) => client.messageFlagsRemove('1', ['\\Deleted']));
    expect(await copy.sync()).toEqual({ lines: ['M2', 'M1'], unreadCount: 2 });
  });

  it("does not expunge another client's \\Deleted message during a move", async () => {
    const mailbox = await openMailbox(createSeeds([1, 2]));
    await runClient(mailbox, (client) => client.messageFlagsAdd('1', ['\\Deleted']));
    await mailbox.call('moveMessages', { targets: await mailbox.listTargets(), folderId: 'trash' });
    await expectStored(mailbox, { inbox: [], trash: ['M2'] });
    expect(await runClient(mailbox, (client) => client.search({ subject: 'M1' }))).toEqual([1]);
  });

  it.each([
    ['TAG NO [OVERQUOTA] Full', 'providerRefused'],
    ['TAG NO [INUSE] Locked', 'providerUnavailable'],
    [null, 'providerUnavailable'],
  ])('keeps a message whose move gets %s, and gives %s', async (reply, reason) => {
    const imap = await startFailingProxy(servers[name].port, /UID (MOVE|COPY)/, reply);
    const mailbox = (await openMailbox(createSeeds([1]))).connectWith({ imap });
    const request = { targets: await mailbox.listTargets(), folderId: 'trash' };
    await expect(mailbox.call('moveMessages', request)).rejects.toMatchObject({ reason });
    await expectStored(mailbox, { inbox: ['M1'], trash: [] });
  });

  it('takes no nested folder as a standard one', async () => {
    const mailbox = await openMailbox(createSeeds([1]), ['Projects/Archive']);
    await mailbox.call('moveMessages', {
      targets: await mailbox.listTargets(),
      folderId: 'archive',
    });
    await expectStored(mailbox, { archive: ['M1'], 'Projects/Archive': [] });
    expect(await mailbox.call('listFolders')).toMatchObject([{ name: 'Projects/Archive' }]);
  });
});

describe.each(['icloud', 'minimal'])('a move by COPY with %s capabilities', (name) => {
  it('leaves no duplicate when it is repeated after an interruption', async () => {
    const mailbox = await openTestMailbox(servers[name], { messages: createSeeds([1, 2, 3]) });
    const targets = await mailbox.listTargets();
    const imap = await startFailingProxy(servers[name].port, /UID STORE/, null);
    await expect(
      mailbox
        .connectWith({ imap })
        .call('moveMessages', { targets: targets.slice(1), folderId: 'archive' }),
    ).rejects.toMatchObject({ reason: 'providerUnavailable' });
    await expectStored(mailbox, { inbox: ['M3', 'M2', 'M1'], archive: ['M2', 'M1'] });

    await mailbox.call('moveMessages', { targets, folderId: 'archive' });
    await expectStored(mailbox, { inbox: [], archive: ['M3', 'M2', 'M1'] });
  });

  it('keeps a message that differs only in its body from one in the destination', async () => {
    const createTwin = (text) => createRawSeed(['Message-ID: <1@example.org>', '', text]);
    const messages = [createTwin('One'), { ...createTwin('Two'), folder: 'archive' }];
    const mailbox = await openTestMailbox(servers[name], { messages });
    await mailbox.call('moveMessages', {
      targets: await mailbox.listTargets(),
      folderId: 'archive',
    });
    const texts = (await mailbox.listStored('archive')).map(({ text }) => text.trim());
    expect(texts.sort()).toEqual(['One', 'Two']);
  });
});

describe("with iCloud's capabilities", () => {
  const openMailbox = (messages, folders) => openTestMailbox(servers.icloud, { messages, folders });
  const openFailingMailbox = async (messages, pattern, reply) =>
    (await openMailbox(messages)).connectWith({
      imap: await startFailingProxy(servers.icloud.port, pattern, reply),
    });

  it('prefers a folder with the attribute to one with the name', async () => {
    const mailbox = await openMailbox([
      createSeed('By attribute', 1, { folder: 'sent' }),
      createSeed('By name', 2, { folder: 'Sent' }),
    ]);
    expect(getSubjects(await mailbox.listHeaders('sent'))).toEqual(['By attribute']);
    expect(await mailbox.call('listFolders')).toMatchObject([{ name: 'Sent' }]);
  });

  it('finds a thread and a moved message without SEARCH HEADER', async () => {
    const seeds = [
      createSeed('Plan', 1, { messageId: '<root@example.org>' }),
      createSeed('AW: [team] Plan', 2, { references: '<root@example.org>' }),
    ];
    const mailbox = await openFailingMailbox(seeds, /SEARCH.*HEADER/, 'TAG BAD Parse error');
    const [reply] = await mailbox.listHeaders();
    await mailbox.callDriver('changeMessage', {
      subject: reply.subject,
      changes: { folder: 'archive' },
    });
    expect(getSubjects(await mailbox.call('listThread', reply))).toEqual([reply.subject, 'Plan']);
    expect((await mailbox.call('readMessage', reply)).header.folderId).toBe('archive');
  });

  it('reports a mark that another client undid between two syncs', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2]));
    const { headers, cursor } = await mailbox.listPage();
    await mailbox.call('markMessages', { targets: [headers[0]], unread: false });
    await mailbox.callDriver('changeMessage', { subject: 'M2', changes: { unread: true } });
    const { updates } = await mailbox.call('listChanges', { folderId: 'inbox', cursor, since: 0 });
    expect(updates).toEqual([{ id: headers[0].id, unread: true, flagged: false }]);
  });

  it('reports nothing of an unchanged folder, and little for one change', async () => {
    const mailbox = await openMailbox(generateInbox(500));
    const { cursor } = await mailbox.listPage();
    const listChanges = () => mailbox.call('listChanges', { folderId: 'inbox', cursor, since: 0 });
    const emptyChanges = { headers: [], updates: [], removedIds: [], presentIds: null };
    expect(await listChanges()).toMatchObject({ ...emptyChanges, cursor });

    await runOtherClient(servers.icloud, mailbox, (client) => client.messageDelete('7'));
    const { updates, ...changes } = await listChanges();
    expect(changes).toMatchObject({ headers: [], removedIds: [expect.stringMatching(/-7$/)] });
    expect(updates.length).toBeLessThan(25);
  });

  it('expires the cursor after a flood of mail, and lists the rest after its removal', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2]));
    const copy = await openFolderCopy(mailbox);
    const messages = Array(5_100).fill(createRawSeed(['Subject: Flood', '', '']));
    await mailbox.callDriver('addMessages', { messages });
    await expect(copy.sync()).rejects.toMatchObject({ reason: 'cursorExpired' });

    await runOtherClient(servers.icloud, mailbox, (client) => client.messageDelete('2:*'));
    expect(await copy.sync()).toEqual({ lines: ['M1'], unreadCount: 1 });
  });

  it.each([
    ['BODYSTRUCTURE', { subject: 'M2', snippet: '' }],
    ['HEADER.FIELDS', { subject: '', snippet: '' }],
    [String.raw`PEEK\[1\]`, { subject: 'M2', snippet: '' }],
  ])('lists a message whose %s the server refuses, and its neighbours', async (item, expected) => {
    const pattern = new RegExp(`UID FETCH (1:[23]|2(:3)?) .*${item}`);
    const mailbox = await openFailingMailbox(
      createSeeds([1, 2, 3]),
      pattern,
      'TAG NO [PARSE] Failed',
    );
    expect(await mailbox.listHeaders()).toMatchObject([
      { subject: 'M3', snippet: 'Hello' },
      expected,
      { subject: 'M1', snippet: 'Hello' },
    ]);
  });

  it('gives responseTooLarge for a message over 60 MB', async () => {
    const body = `${'x'.repeat(98)}\r\n`.repeat(600_001);
    const mailbox = await openMailbox([createRawSeed(['Subject: Large', '', body])]);
    const [target] = await mailbox.listTargets();
    await expect(mailbox.call('readMessage', target)).rejects.toMatchObject({
      reason: 'responseTooLarge',
    });
  });

  it('stops reading a reply that never ends', async () => {
    const line = `* 1 FETCH (UID 1 BODY[1] {4000000}\r\n${'x'.repeat(4_000_000)})\r\n`;
    const mailbox = await openFailingMailbox(createSeeds([1]), /UID FETCH/, line.repeat(25));
    await expect(mailbox.listPage()).rejects.toMatchObject({ reason: 'responseTooLarge' });
  });

  it('finds distant messages by reference without reading those between', async () => {
    const mailbox = await openMailbox(generateInbox(1_000));
    const { headers } = await mailbox.listPage({ limit: 1_000 });
    const outerHeaders = [headers[0], headers.at(-1)];
    const targets = outerHeaders.map(({ reference, folderId }) => ({ reference, folderId }));
    const imap = await startProxy(servers.icloud.port);
    await mailbox.connectWith({ imap }).call('moveMessages', { targets, folderId: 'trash' });
    await expectStored(mailbox, { trash: getSubjects(outerHeaders) });
    expect(countFetchedUids(imap.requests)).toBeLessThan(200);
  });

  it('keeps concurrent calls on different folders apart', async () => {
    const mailbox = await openMailbox([
      createSeed('M1', 1),
      createSeed('M2', 2, { folder: 'junk' }),
    ]);
    const adapter = mailbox.createAdapter();
    const pages = await Promise.all(
      ['inbox', 'junk'].map((folderId) => adapter.listMessages({ folderId, limit: 5 })),
    ).finally(adapter.close);
    expect(pages.map(({ headers }) => getSubjects(headers))).toEqual([['M1'], ['M2']]);
  });
});
