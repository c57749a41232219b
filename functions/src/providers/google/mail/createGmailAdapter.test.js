import { createFile } from '../../../mail/testSupport/createOutgoingMessage.js';
import { createManySeeds } from '../../http/testSupport/createManySeeds.js';
import { openFolderCopy } from '../../testSupport/mail/openFolderCopy.js';
import { createRawSeed, createSeed, createSeeds } from '../../testSupport/mail/seedMessages.js';
import { getSubjects, mergePages } from '../../testSupport/mail/testMailbox.js';
import { setUpGmail } from './testSupport/setUpGmail.js';

const { openMailbox } = setUpGmail();

const createErrorResponse = (status, reason) =>
  Response.json({ error: { errors: [{ reason }] } }, { status });

describe('labels', () => {
  /** Opens a mailbox whose only message is in the inbox and has the label Work. */
  async function openLabelledMailbox() {
    const seeds = createSeeds([1], { folder: 'Work' });
    const mailbox = await openMailbox(seeds, { folders: ['Work', 'Travel'] });
    const idsByName = { inbox: 'inbox', archive: 'archive', junk: 'junk', trash: 'trash' };
    for (const { id, name } of await mailbox.call('listFolders')) idsByName[name] = id;
    const [{ reference }] = await mailbox.listHeaders(idsByName.Work);

    /** Resolves to the names of the folders that list the message afterwards. */
    async function moveMessage(sourceName, destinationName) {
      const targets = [{ reference, folderId: idsByName[sourceName] ?? sourceName }];
      await mailbox.call('moveMessages', { targets, folderId: idsByName[destinationName] });
      const listings = await Promise.all(Object.values(idsByName).map(mailbox.listHeaders));
      return Object.keys(idsByName).filter((name, index) => listings[index].length > 0);
    }
    expect(await moveMessage('archive', 'inbox')).toEqual(['inbox', 'Work']);
    return { moveMessage };
  }

  test.each([
    ['inbox', 'Travel', ['archive', 'Work', 'Travel']],
    ['inbox', 'archive', ['archive', 'Work']],
    ['inbox', 'trash', ['trash']],
    ['inbox', 'junk', ['junk']],
    ['Work', 'Travel', ['inbox', 'Travel']],
  ])('restores a move from %s to %s by the reverse move', async (source, destination, expected) => {
    const { moveMessage } = await openLabelledMailbox();
    expect(await moveMessage(source, destination)).toEqual(expected);
    expect(await moveMessage(destination, source)).toEqual(['inbox', 'Work']);
  });

  test('archives a message whose source label has been deleted', async () => {
    const { moveMessage } = await openLabelledMailbox();
    expect(await moveMessage('Label_99', 'archive')).toEqual(['archive', 'Work']);
  });

  test.each(['sent', 'drafts'])('moves a message from %s to the trash and back', async (folder) => {
    const mailbox = await openMailbox(createSeeds([1], { folder }));
    const moveAll = async (sourceId, folderId) =>
      mailbox.call('moveMessages', { targets: await mailbox.listTargets(sourceId), folderId });
    await moveAll(folder, 'trash');
    expect(await mailbox.listHeaders(folder)).toEqual([]);
    await moveAll('trash', folder);
    expect(getSubjects(await mailbox.listHeaders(folder))).toEqual(['M1']);
  });

  test('takes no system label as a folder', async () => {
    const mailbox = await openMailbox(createSeeds([1]));
    const request = { targets: await mailbox.listTargets(), folderId: 'STARRED' };
    await expect(mailbox.call('moveMessages', request)).rejects.toMatchObject({
      reason: 'folderNotFound',
    });
  });

  test('modifies messages singly when batchModify refuses one of them', async () => {
    const mailbox = await openMailbox(createManySeeds(12));
    const targets = await mailbox.listTargets();
    await mailbox.callDriver('removeMessage', { subject: 'M5' });
    mailbox.interceptRequests(
      ({ url }) => url.endsWith('/batchModify') && createErrorResponse(404),
    );
    await mailbox.call('moveMessages', { targets, folderId: 'archive' });
    expect(await mailbox.listStored('archive')).toHaveLength(11);
  });
});

describe('listing', () => {
  test('takes hasAttachments from a search, not from the top-level type', async () => {
    const lines = ['Content-Type: multipart/mixed; boundary=b', '', '--b', '', 'Hello', '--b--'];
    const attachments = [createFile('plan.pdf', 'PDF')];
    const mailbox = await openMailbox([
      createRawSeed(lines),
      createSeed('Plan', 1, { attachments }),
    ]);
    expect((await mailbox.listHeaders()).map((header) => header.hasAttachments)).toEqual([
      true,
      false,
    ]);
  });

  test('decodes the entities of a snippet once', async () => {
    const text = `It's <b> & "&amp;"`;
    const mailbox = await openMailbox(createSeeds([1], { text }));
    expect(await mailbox.listHeaders()).toMatchObject([{ snippet: text }]);
  });

  test("leaves no gap in a second when the page token's message leaves", async () => {
    const mailbox = await openMailbox(createManySeeds(6, { receivedAt: '2025-03-03T00:00:00Z' }));
    const { headers, nextPageToken: pageToken } = await mailbox.listPage({ limit: 3 });
    await mailbox.callDriver('removeMessage', { subject: headers[2].subject });
    const pages = await mailbox.listPages('listMessages', {
      folderId: 'inbox',
      pageToken,
      limit: 2,
    });
    expect(mergePages([{ headers }, ...pages])).toHaveLength(6);
  });
});

describe('history', () => {
  test('gives many new messages in rounds, without one that leaves in between', async () => {
    const mailbox = await openMailbox();
    const listChanges = ({ cursor }) =>
      mailbox.call('listChanges', { folderId: 'inbox', cursor, since: 0 });
    const page = await mailbox.listPage();
    await mailbox.callDriver('addMessages', { messages: createManySeeds(28) });
    const changes = await listChanges(page);
    expect(changes).toMatchObject({ hasMore: true, unreadCount: 28 });
    expect(changes.headers[0].subject).toBe('M27');
    await mailbox.callDriver('changeMessage', { subject: 'M1', changes: { folder: 'trash' } });
    const headers = [{ subject: 'M2' }, { subject: 'M0' }];
    expect(await listChanges(changes)).toMatchObject({ hasMore: false, headers });
  });

  test('gives cursorExpired when listing anew is cheaper', async () => {
    const mailbox = await openMailbox();
    const copy = await openFolderCopy(mailbox);
    await mailbox.callDriver('addMessages', { messages: createManySeeds(201) });
    await expect(copy.sync()).rejects.toMatchObject({ reason: 'cursorExpired' });
  });

  test('follows an empty page, and reads no message whose labels show another folder', async () => {
    const mailbox = await openMailbox();
    const { cursor } = await mailbox.listPage();
    const history = [{ messagesAdded: [{ message: { id: 'a1', labelIds: ['SPAM'] } }] }];
    const pages = [
      { nextPageToken: 'next', historyId: '90' },
      { history, historyId: '91' },
    ];
    mailbox.interceptRequests(
      ({ url }) => url.includes('/history') && Response.json(pages.shift()),
    );
    const changes = await mailbox.call('listChanges', { folderId: 'inbox', cursor, since: 0 });
    expect(changes).toMatchObject({ removedIds: ['a1'], cursor: expect.stringContaining('"91"') });
    expect(mailbox.requests.at(-1).url).toMatch(/history.*pageToken=next/);
  });
});

describe('sending', () => {
  test('sends a reply once after its conversation was deleted', async () => {
    const mailbox = await openMailbox();
    await mailbox.send({
      thread: { inReplyTo: '<1@example.org>', references: [], threadId: 'a1' },
    });
    expect(await mailbox.callDriver('listDeliveries')).toHaveLength(1);
  });

  test('reports an outage that began before the send as transient', async () => {
    const mailbox = await openMailbox();
    mailbox.interceptRequests(() => createErrorResponse(503, 'backendError'));
    await expect(mailbox.send()).rejects.toMatchObject({ reason: 'providerUnavailable' });
    expect(mailbox.requests).toMatchObject([{ method: 'GET' }]);
  });
});

describe('verify', () => {
  test('gives mailNotEnabled for an account without Gmail', async () => {
    const mailbox = await openMailbox([], { hasMailbox: false });
    await expect(mailbox.call('verify')).rejects.toMatchObject({ reason: 'mailNotEnabled' });
  });

  test.each([
    ['domainPolicy', 'mailNotEnabled'],
    ['insufficientPermissions', 'needsReauth'],
    ['forbidden', 'providerRefused'],
  ])('maps the 403 reason %s to %s', async (googleReason, reason) => {
    const mailbox = await openMailbox();
    mailbox.interceptRequests(() => createErrorResponse(403, googleReason));
    await expect(mailbox.call('verify')).rejects.toMatchObject({ reason });
  });
});
