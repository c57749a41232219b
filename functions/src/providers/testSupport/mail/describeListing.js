import { STANDARD_FOLDER_IDS } from '@daysheaf/core/mail';
import { createFile } from '../../../mail/testSupport/createOutgoingMessage.js';
import { createRawSeed, createSeed, createSeeds } from './seedMessages.js';
import { getSubjects } from './testMailbox.js';

export function describeListing(openMailbox) {
  test('gives the decoded fields of each message', async () => {
    const seed = createSeed('Grüße aus Köln', 2, {
      from: '"Müller, Jörg" <joerg@example.org>',
      to: 'Ana Ruiz <ana@example.org>',
      cc: 'ben@example.org',
      text: "It's 5 < 6 & schön,\nsee you",
      unread: false,
      flagged: true,
      attachments: [createFile('plan.pdf', '%PDF', 'application/pdf')],
    });
    const mailbox = await openMailbox([createSeed('Plain', 1), seed]);
    expect(await mailbox.listHeaders()).toMatchObject([
      {
        folderId: 'inbox',
        from: { name: 'Müller, Jörg', address: 'joerg@example.org' },
        to: [{ name: 'Ana Ruiz', address: 'ana@example.org' }, { address: 'ben@example.org' }],
        subject: 'Grüße aus Köln',
        snippet: "It's 5 < 6 & schön, see you",
        receivedAt: seed.receivedAt,
        unread: false,
        flagged: true,
        hasAttachments: true,
      },
      { subject: 'Plain', unread: true, flagged: false, hasAttachments: false },
    ]);
  });

  test('gives the snippet of an HTML message without markup', async () => {
    const html = `<style>p {color: red}</style><p>Tom &amp; <b>Ana</b> ${'agree '.repeat(60)}</p>`;
    const mailbox = await openMailbox([createSeed('News', 0, { text: undefined, html })]);
    expect((await mailbox.listHeaders())[0].snippet).toMatch(/^Tom & Ana agree agree/);
  });

  test('gives the first 20 recipients', async () => {
    const to = Array.from({ length: 30 }, (_, index) => `member${index}@example.org`);
    const [header] = await (await openMailbox([createSeed('All', 0, { to })])).listHeaders();
    expect(header.to.map(({ address }) => address)).toEqual(to.slice(0, 20));
  });

  test('M3: joins a character that is split across encoded words', async () => {
    const subjectLine = 'Subject: =?UTF-8?Q?Gr=C3?= =?UTF-8?Q?=BC=C3=9Fe?=';
    const mailbox = await openMailbox([
      createRawSeed(['From: ana@example.org', subjectLine, '', 'Hello']),
    ]);
    expect(getSubjects(await mailbox.listHeaders())).toEqual(['Grüße']);
  });

  test('lists malformed messages and their neighbours', async () => {
    const mailbox = await openMailbox([
      ...createSeeds([1, 5]),
      createRawSeed(['\xff\xfe no header at all'], 2),
      createRawSeed(['From: <<"@', 'Subject: =?x?B?%?=', 'Content-Type: multipart/mixed', ''], 3),
      createRawSeed(
        ['Content-Type: text/html; charset=none', 'Content-Transfer-Encoding: base64', '', '%='],
        4,
      ),
    ]);
    const anyText = expect.any(String);
    expect(getSubjects(await mailbox.listHeaders())).toEqual([
      'M5',
      anyText,
      anyText,
      anyText,
      'M1',
    ]);
  });

  test('gives ids and references that reveal no content', async () => {
    const mailbox = await openMailbox([
      createSeed('Salary', 0, { messageId: '<salary@example.org>' }),
    ]);
    const [{ id, reference, threadId }] = await mailbox.listHeaders();
    expect([id, reference, threadId].join(' ')).not.toMatch(/salary|example/i);
  });

  test('keeps the standard folders apart', async () => {
    const mailbox = await openMailbox(
      STANDARD_FOLDER_IDS.map((folder, index) => createSeed(folder, index, { folder })),
    );
    for (const folderId of STANDARD_FOLDER_IDS) {
      expect(await mailbox.listHeaders(folderId)).toMatchObject([{ subject: folderId, folderId }]);
    }
    expect(await mailbox.call('listFolders')).toEqual([]);
  });

  test.each(['inbox', 'archive'])('gives a cursor for an empty %s', async (folderId) => {
    expect(await (await openMailbox()).listPage({ folderId })).toEqual({
      headers: [],
      nextPageToken: null,
      cursor: expect.any(String),
      unreadCount: 0,
    });
  });

  test('lists other folders by their decoded paths', async () => {
    const names = ['Büro', 'Büro/Verträge & Co', '旅行'];
    const seeds = names.map((folder, index) => createSeed(`In ${folder}`, index, { folder }));
    const mailbox = await openMailbox(seeds, names);
    const folders = await mailbox.call('listFolders');
    expect(folders.map(({ name }) => name).sort()).toEqual(names);
    for (const { id, name } of folders) {
      expect(await mailbox.listHeaders(id)).toMatchObject([
        { subject: `In ${name}`, folderId: id },
      ]);
    }
  });
}
