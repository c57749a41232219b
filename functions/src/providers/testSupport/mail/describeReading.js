import { createRawSeed, createSeed, createSeeds } from './seedMessages.js';
import { getTarget } from './testMailbox.js';

export function describeReading(openMailbox) {
  test('gives the stored bytes and the header of the listing', async () => {
    const contentType = 'Content-Type: text/plain; charset=iso-8859-1';
    const seed = createRawSeed([
      'From: ana@example.org',
      'Subject: Menu',
      contentType,
      '',
      'Caf\xe9',
      '',
    ]);
    const mailbox = await openMailbox([seed]);
    const [listedHeader] = await mailbox.listHeaders();
    const { header, raw } = await mailbox.call('readMessage', getTarget(listedHeader));
    expect(raw.toString('base64')).toBe(seed.raw);
    expect(header).toEqual(listedHeader);
  });

  test('never marks a message read', async () => {
    const mailbox = await openMailbox([createSeed('Budget')]);
    const [header] = await mailbox.listHeaders();
    await mailbox.call('readMessage', getTarget(header));
    await mailbox.call('listThread', { threadId: header.threadId, subject: header.subject });
    await mailbox.search('Hello');
    expect(await mailbox.listStored()).toMatchObject([{ unread: true }]);
  });

  test.each(['archive', 'trash', 'Büro'])('finds a message that moved to %s', async (folder) => {
    const mailbox = await openMailbox(createSeeds([1, 2]), ['Büro']);
    const folderId = folder === 'Büro' ? await mailbox.findFolderId(folder) : folder;
    const [target] = await mailbox.listTargets();
    await mailbox.callDriver('changeMessage', { subject: 'M2', changes: { folder } });
    const expected = { subject: 'M2', reference: target.reference };
    expect(await mailbox.listHeaders(folderId)).toMatchObject([expected]);
    const { header } = await mailbox.call('readMessage', target);
    expect(header).toMatchObject(expected);
    // Gmail lists a message with a label in the archive too.
    expect(await mailbox.listHeaders(header.folderId)).toEqual([header]);
  });

  test('finds a message without an id, and with an id from before the cursors expired', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2, 3]));
    const [, { id, ...target }] = await mailbox.listTargets();
    await mailbox.callDriver('expireMailCursors');
    for (const request of [target, { ...target, id }]) {
      expect((await mailbox.call('readMessage', request)).header.subject).toBe('M2');
    }
  });

  test('gives notFound for a deleted message', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2]));
    const [target] = await mailbox.listTargets();
    await mailbox.callDriver('removeMessage', { subject: 'M2' });
    await expect(mailbox.call('readMessage', target)).rejects.toMatchObject({ reason: 'notFound' });
  });

  test('lists a thread across folders, without junk, trash, drafts or other threads', async () => {
    const folders = ['archive', 'sent', 'trash', 'junk', 'drafts', 'inbox'];
    const messageIds = folders.map((folder) => `<${folder}@example.org>`);
    const mailbox = await openMailbox([
      ...folders.map((folder, index) =>
        createSeed(index === 0 ? 'Büro plan' : 'Re: Büro plan', index + 1, {
          folder,
          messageId: messageIds[index],
          references: messageIds.slice(0, index),
        }),
      ),
      createSeed('Büro plan B'),
    ]);
    const [{ threadId, subject }] = await mailbox.listHeaders();
    const headers = await mailbox.call('listThread', { threadId, subject });
    expect(headers.sort((left, right) => left.receivedAt - right.receivedAt)).toMatchObject(
      ['archive', 'sent', 'inbox'].map((folderId) => ({ folderId, threadId })),
    );
  });
}
