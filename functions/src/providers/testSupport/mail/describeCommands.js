import { createRawSeed, createSeeds } from './seedMessages.js';
import { expectStored, getTarget } from './testMailbox.js';

export function describeCommands(openMailbox) {
  async function openInbox(otherSeeds = []) {
    const mailbox = await openMailbox([...otherSeeds, ...createSeeds([1, 2, 3])], ['Büro']);
    const move = (targets, folderId) => mailbox.call('moveMessages', { targets, folderId });
    return { ...mailbox, move, targets: await mailbox.listTargets() };
  }

  test('changes only the named marks of the named messages, also when repeated', async () => {
    const { call, listStored, targets } = await openInbox();
    const untouched = { unread: true, flagged: false };
    let expected = untouched;
    for (const marks of [{ unread: false }, { flagged: true }, { flagged: true }, untouched]) {
      await call('markMessages', { targets: [targets[0], targets[2]], ...marks });
      expected = { ...expected, ...marks };
      expect(await listStored()).toMatchObject([expected, untouched, expected]);
    }
  });

  test.each(['archive', 'junk', 'trash', 'Büro'])('moves to %s once, and back', async (folder) => {
    const { move, targets, ...mailbox } = await openInbox();
    const folderId = folder === 'Büro' ? await mailbox.findFolderId(folder) : folder;
    await move(targets.slice(0, 2), folderId);
    await move(targets.slice(0, 2), folderId);
    await expectStored(mailbox, { inbox: ['M1'], [folder]: ['M3', 'M2'] });
    await move(await mailbox.listTargets(folderId), 'inbox');
    await expectStored(mailbox, { inbox: ['M3', 'M2', 'M1'], [folder]: [] });
  });

  test('keeps the reference, time and marks of a moved message', async () => {
    const mailbox = await openInbox(createSeeds([9], { unread: false, flagged: true }));
    const [header] = await mailbox.listHeaders();
    await mailbox.move([getTarget(header)], 'archive');
    expect(await mailbox.listHeaders('archive')).toEqual([
      { ...header, id: expect.any(String), folderId: 'archive' },
    ]);
  });

  test('keeps a message that is moved from trash to trash', async () => {
    const mailbox = await openInbox(createSeeds([9], { folder: 'trash' }));
    await mailbox.move(await mailbox.listTargets('trash'), 'trash');
    await expectStored(mailbox, { trash: ['M9'] });
  });

  test('marks and moves a message at a predicted location, with its former id', async () => {
    const mailbox = await openInbox(createSeeds([4, 5, 6], { folder: 'archive' }));
    const [, target] = mailbox.targets;
    await mailbox.move([target], 'archive');
    const targets = [{ ...target, folderId: 'archive' }];
    await mailbox.call('markMessages', { targets, flagged: true });
    await mailbox.move(targets, 'trash');
    await expectStored(mailbox, { inbox: ['M3', 'M1'], archive: ['M6', 'M5', 'M4'] });
    expect(await mailbox.listStored('trash')).toMatchObject([{ subject: 'M2', flagged: true }]);
    expect((await mailbox.listStored('archive')).filter(({ flagged }) => flagged)).toEqual([]);
  });

  test('skips a target that was deleted', async () => {
    const { targets, ...mailbox } = await openInbox();
    await mailbox.callDriver('removeMessage', { subject: 'M3' });
    await mailbox.call('markMessages', { targets: targets.slice(0, 2), unread: false });
    await mailbox.move(targets.slice(0, 2), 'archive');
    await mailbox.move(targets.slice(0, 1), 'trash');
    expect(await mailbox.listStored('archive')).toMatchObject([{ subject: 'M2', unread: false }]);
    expect(await mailbox.listStored()).toMatchObject([{ subject: 'M1', unread: true }]);
  });

  test('applies queued commands to the right messages after the cursors expired', async () => {
    const { targets, ...mailbox } = await openInbox();
    await mailbox.callDriver('removeMessage', { subject: 'M1' });
    await mailbox.callDriver('addMessages', { messages: createSeeds([4]) });
    await mailbox.callDriver('expireMailCursors');
    await mailbox.call('markMessages', { targets: targets.slice(0, 1), flagged: true });
    await mailbox.move(targets.slice(1), 'trash');
    await expectStored(mailbox, { trash: ['M2'] });
    expect(await mailbox.listStored()).toMatchObject([
      { subject: 'M4', flagged: false },
      { subject: 'M3', flagged: true },
    ]);
  });

  test('tells apart messages of one second that have no Message-ID', async () => {
    const mailbox = await openInbox(
      ['A', 'B'].map((subject) => createRawSeed([`Subject: ${subject}`, '', 'Hello'], 9)),
    );
    const { reference } = (await mailbox.listHeaders()).find(({ subject }) => subject === 'A');
    await mailbox.move([{ reference, folderId: 'inbox' }], 'trash');
    await expectStored(mailbox, { inbox: ['B', 'M3', 'M2', 'M1'], trash: ['A'] });
  });

  test('gives folderNotFound for a missing destination, and keeps the message', async () => {
    const folderId = await (await openMailbox([], ['Büro'])).findFolderId('Büro');
    const mailbox = await openMailbox(createSeeds([1]));
    const failure = { reason: 'folderNotFound' };
    const request = { targets: await mailbox.listTargets(), folderId };
    await expect(mailbox.call('moveMessages', request)).rejects.toMatchObject(failure);
    await expect(mailbox.listPage({ folderId })).rejects.toMatchObject(failure);
    await expectStored(mailbox, { inbox: ['M1'] });
  });
}
