import { createManySeeds } from '../../http/testSupport/createManySeeds.js';
import { openFolderCopy } from '../../testSupport/mail/openFolderCopy.js';
import { createSeeds } from '../../testSupport/mail/seedMessages.js';
import { getSubjects, getTarget } from '../../testSupport/mail/testMailbox.js';
import { setUpGraphMail } from './testSupport/setUpGraphMail.js';

const { openMailbox } = setUpGraphMail();

const isDelta = ({ url }) => url.includes('/delta');
const createErrorResponse = (status, code) => Response.json({ error: { code } }, { status });

test('keeps concurrent calls within 4 requests, each preferring immutable ids', async () => {
  const mailbox = await openMailbox(createManySeeds(5));
  const targets = await mailbox.listTargets();
  const copy = await openFolderCopy(mailbox);
  let [openCount, peakCount] = [0, 0];
  mailbox.interceptRequests((request, forwardRequest) => {
    peakCount = Math.max(peakCount, (openCount += 1));
    return forwardRequest().finally(() => (openCount -= 1));
  });
  await Promise.all([
    ...targets.map((target) => mailbox.call('readMessage', target)),
    copy.sync(),
    mailbox.search('Hello'),
    mailbox.call('listFolders'),
    mailbox.call('markMessages', { targets, flagged: true }),
    mailbox.send(),
  ]);
  expect(peakCount).toBe(4);
  const lacksPreference = ({ headers }) => !headers.Prefer.includes('IdType="ImmutableId"');
  expect(mailbox.requests.filter(lacksPreference)).toEqual([]);
});

test('gives a search result the immutable id that a listing has', async () => {
  const mailbox = await openMailbox(createSeeds([1]));
  expect((await mailbox.search('Hello')).map(getTarget)).toEqual(await mailbox.listTargets());
});

test('searches on past pages that are empty or hold only excluded messages', async () => {
  const seeds = [...createSeeds([2, 3, 4, 5], { folder: 'trash' }), ...createSeeds([1])];
  const request = { query: 'Hello', folderId: null, pageToken: null, limit: 2 };
  const page = await (await openMailbox(seeds)).call('searchMessages', request);
  expect(getSubjects(page.headers)).toEqual(['M1']);
});

test('keeps a name with quotation marks, a comma and a backslash', async () => {
  const from = String.raw`"Ruiz, \"Ana\" \\ <HR>" <ana@example.org>`;
  const [header] = await (await openMailbox(createSeeds([1], { from }))).listHeaders();
  expect(header.from).toEqual({ name: 'Ruiz, "Ana" \\ <HR>', address: 'ana@example.org' });
});

describe('folders', () => {
  test('lists child folders by their paths, without the system folders', async () => {
    const mailbox = await openMailbox([], { folders: ['Work', 'Work/Clients'] });
    const folders = await mailbox.call('listFolders');
    expect(folders.map(({ name }) => name)).toEqual(['Work', 'Work/Clients']);
  });

  test('creates a missing archive once, and then finds it by its name', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2]));
    const targets = await mailbox.listTargets();
    let archive;
    const creations = [];
    mailbox.interceptRequests(async ({ url, method, body }, forwardRequest) => {
      if (url.includes('/mailFolders/archive')) {
        archive = await (await forwardRequest()).json();
        return createErrorResponse(404, 'ErrorFolderNotFound');
      }
      if (!new URL(url).pathname.endsWith('/mailFolders')) return null;
      if (method === 'GET') return creations.length === 0 && Response.json({ value: [] });
      creations.push(JSON.parse(body));
      return Response.json(archive, { status: 201 });
    });
    const copy = await openFolderCopy(mailbox, { folderId: 'archive' });
    expect(await copy.sync()).toEqual({ lines: [], unreadCount: 0 });
    for (const target of targets) {
      await mailbox.call('moveMessages', { targets: [target], folderId: 'archive' });
    }
    expect(creations).toEqual([{ displayName: 'Archive' }]);
    expect((await copy.sync()).lines).toEqual(['M2', 'M1']);
  });
});

describe('delta', () => {
  test('starts after the first page, and starts again when older pages have been listed', async () => {
    const seeds = [...createSeeds([1, 3, 4, 5]), ...createSeeds([2], { folder: 'archive' })];
    const mailbox = await openMailbox(seeds);
    const copy = await openFolderCopy(mailbox, { limit: 2 });
    expect(mailbox.requests.filter(isDelta)).toEqual([]);
    await copy.sync();
    await copy.loadPage();
    await mailbox.callDriver('changeMessage', { subject: 'M2', changes: { folder: 'inbox' } });
    expect((await copy.sync()).lines).toEqual(['M5', 'M4', 'M3', 'M2', 'M1']);
  });

  test('merges partial items, and reads a message whose items disagree', async () => {
    const mailbox = await openMailbox(createManySeeds(5));
    const listChanges = ({ cursor }) =>
      mailbox.call('listChanges', { folderId: 'inbox', cursor, since: 0 });
    const page = await mailbox.listPage();
    const firstRound = await listChanges(page);
    const ids = page.headers.map(({ id }) => id).reverse();
    await mailbox.callDriver('changeMessage', { subject: 'M4', changes: { folder: 'archive' } });
    const removal = { '@removed': { reason: 'deleted' } };
    const value = [
      [{ isRead: true }, { flag: { flagStatus: 'flagged' } }],
      [{ subject: 'Edited' }],
      [{ isRead: false }, { isRead: true }],
      [{ isRead: false }, removal],
      [removal, { isRead: false }],
    ].flatMap((items, index) => items.map((item) => ({ ...item, id: ids[index] })));
    mailbox.interceptRequests(
      (request) => isDelta(request) && Response.json({ value, '@odata.deltaLink': request.url }),
    );
    expect(await listChanges(firstRound)).toMatchObject({
      updates: [{ id: ids[0], unread: false, flagged: true }],
      headers: ['M1', 'M2', 'M3'].map((subject) => ({ subject, unread: true })),
      removedIds: [ids[4]],
      presentIds: null,
    });
  });

  test('follows more messages than a filtered delta gives', async () => {
    const mailbox = await openMailbox(createManySeeds(5_010));
    const listChanges = ({ cursor }) =>
      mailbox.call('listChanges', { folderId: 'inbox', cursor, since: 0 });
    const flagMessage = (subject) =>
      mailbox.callDriver('changeMessage', { subject, changes: { flagged: true } });
    const firstRound = await listChanges(await mailbox.listPage());
    expect(new Set(firstRound.presentIds).size).toBe(5_010);

    await flagMessage('M5009');
    const secondRound = await listChanges(firstRound);
    expect(secondRound).toMatchObject({ headers: [{ subject: 'M5009' }], presentIds: null });

    await flagMessage('M0');
    const { headers } = await listChanges(secondRound);
    expect(getSubjects(headers.filter(({ flagged }) => flagged))).toEqual(['M5009', 'M0']);
  });
});

describe('verify', () => {
  test('gives mailNotEnabled for an account without a mailbox', async () => {
    const mailbox = await openMailbox([], { hasMailbox: false });
    await expect(mailbox.call('verify')).rejects.toMatchObject({ reason: 'mailNotEnabled' });
  });

  test('gives needsReauth for a denied inbox, but not for a denied message', async () => {
    const mailbox = await openMailbox(createSeeds([1]));
    const [target] = await mailbox.listTargets();
    mailbox.interceptRequests(() => createErrorResponse(403, 'ErrorAccessDenied'));
    await expect(mailbox.call('verify')).rejects.toMatchObject({ reason: 'needsReauth' });
    await expect(mailbox.call('readMessage', target)).rejects.toMatchObject({
      reason: 'providerRefused',
    });
  });
});
