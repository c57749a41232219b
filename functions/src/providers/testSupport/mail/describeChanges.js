import { openFolderCopy } from './openFolderCopy.js';
import { createSeed, createSeeds } from './seedMessages.js';
import { getSubjects, mergePages } from './testMailbox.js';

const changeMessage = (mailbox, subject, changes) =>
  mailbox.callDriver('changeMessage', { subject, changes });

export function describeChanges(openMailbox) {
  describe.each([
    ['the first page', false],
    ['an earlier sync', true],
  ])('with the cursor of %s', (description, isSynced) => {
    async function openCopy(seeds, options) {
      const mailbox = await openMailbox(seeds);
      const copy = await openFolderCopy(mailbox, options);
      if (isSynced) await copy.sync();
      return { mailbox, ...copy };
    }

    test("reports another client's arrivals, marks, moves and deletions", async () => {
      const { mailbox, sync } = await openCopy(createSeeds([1, 2, 3, 4, 5, 6]));
      await mailbox.callDriver('addMessages', { messages: createSeeds([7, 8]) });
      await changeMessage(mailbox, 'M1', { unread: false });
      await changeMessage(mailbox, 'M2', { flagged: true });
      await changeMessage(mailbox, 'M3', { folder: 'archive' });
      await changeMessage(mailbox, 'M4', { folder: 'trash' });
      for (const subject of ['M5', 'M8']) await mailbox.callDriver('removeMessage', { subject });
      const expected = { lines: ['M7', 'M6', 'M2 flagged', 'M1 read'], unreadCount: 3 };
      expect(await sync()).toEqual(expected);
      expect(await sync()).toEqual(expected);

      await changeMessage(mailbox, 'M1', { unread: true });
      await changeMessage(mailbox, 'M2', { flagged: false });
      expect(await sync()).toEqual({ lines: ['M7', 'M6', 'M2', 'M1'], unreadCount: 4 });
    });

    test('reports an old message that enters a partly listed folder', async () => {
      const seeds = [
        ...createSeeds([2, 40, 80, 160]),
        ...createSeeds([1, 120], { folder: 'junk' }),
      ];
      const { mailbox, sync } = await openCopy(seeds, { limit: 2 });
      await changeMessage(mailbox, 'M120', { folder: 'inbox' });
      await changeMessage(mailbox, 'M1', { folder: 'inbox' });
      await changeMessage(mailbox, 'M80', { unread: false });
      expect(await sync()).toEqual({ lines: ['M160', 'M120', 'M80 read'], unreadCount: 5 });
    });

    test('reports changes to a page that was listed after the cursor', async () => {
      const { mailbox, sync, loadPage } = await openCopy(createSeeds([1, 100, 200, 300, 400]), {
        limit: 3,
      });
      await loadPage();
      await changeMessage(mailbox, 'M100', { flagged: true });
      await mailbox.callDriver('removeMessage', { subject: 'M1' });
      expect((await sync()).lines).toEqual(['M400', 'M300', 'M200', 'M100 flagged']);
    });

    test('keeps a message that left and came back, and ignores other folders', async () => {
      const { mailbox, sync } = await openCopy(createSeeds([1, 2]));
      await changeMessage(mailbox, 'M1', { folder: 'archive' });
      await changeMessage(mailbox, 'M1', { folder: 'inbox' });
      await mailbox.callDriver('addMessages', { messages: createSeeds([3], { folder: 'junk' }) });
      expect((await sync()).lines).toEqual(['M2', 'M1']);
    });

    test('follows an archive that starts and ends empty', async () => {
      const { mailbox, sync } = await openCopy(createSeeds([1, 2]), { folderId: 'archive' });
      await changeMessage(mailbox, 'M1', { folder: 'archive' });
      expect((await sync()).lines).toEqual(['M1']);
      await changeMessage(mailbox, 'M1', { folder: 'trash' });
      expect((await sync()).lines).toEqual([]);
    });
  });

  test('rejects an expired cursor, and keeps the references in a new listing', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2]));
    const listReferences = async () => (await mailbox.listHeaders()).map((item) => item.reference);
    const references = await listReferences();
    const copy = await openFolderCopy(mailbox);
    await copy.sync();
    await changeMessage(mailbox, 'M1', { unread: false });
    await mailbox.callDriver('expireMailCursors');
    await expect(copy.sync()).rejects.toMatchObject({ reason: 'cursorExpired' });
    expect(await listReferences()).toEqual(references);

    const newCopy = await openFolderCopy(mailbox);
    await mailbox.callDriver('addMessages', { messages: [createSeed('New', 3)] });
    expect((await newCopy.sync()).lines).toEqual(['New', 'M2', 'M1 read']);
  });

  test('continues or rejects a page token from before the cursors expired', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2, 3, 4]));
    const firstPage = await mailbox.listPage({ limit: 2 });
    await mailbox.callDriver('expireMailCursors');
    const outcome = await mailbox.listPage({ pageToken: firstPage.nextPageToken }).then(
      (page) => getSubjects(mergePages([firstPage, page])).join(' '),
      (error) => error.reason,
    );
    expect(['M4 M3 M2 M1', 'cursorExpired']).toContain(outcome);
  });
}
