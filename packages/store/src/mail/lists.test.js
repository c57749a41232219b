import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import fc from 'fast-check';
import { selectMailSummary } from '../../index.js';
import { recordChanges, throwReason } from '../testSupport/connectedCalendars.js';
import {
  createMailDevice,
  createMailServer,
  createMessages,
  createView,
  holdResponses,
  signInMailDevice,
} from '../testSupport/mailDevices.js';
import { advanceTime, START_MS, useFakeTime } from '../testSupport/testDevices.js';
import {
  loadMailFolders,
  loadMessage,
  loadMoreMail,
  moveMessages,
  refreshMail,
  selectIsMailOffline,
  selectMailFolders,
  selectMailProblems,
} from './index.js';

useFakeTime();

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 15);
const INBOX = createView();
const ARCHIVE = createView({ folderId: 'archive' });
const BUSY = { messages: createMessages(120, { prefix: 'Busy', folderId: 'archive' }) };
const QUIET = {
  messages: createMessages(3, { prefix: 'Quiet', folderId: 'archive', stepMs: DAY_MS }),
};

const countReads = (server, type, folderId = 'inbox') =>
  server.reads.filter((read) => read.type === type && read.folderId === folderId).length;

test('each page of a merged list extends a prefix of the true order', async () => {
  const accountArbitrary = fc.record({
    count: fc.integer({ min: 0, max: 180 }),
    stepMs: fc.constantFrom(7, 1_009, MINUTE_MS + 1, DAY_MS + 3),
  });
  const property = fc.asyncProperty(
    fc.array(accountArbitrary, { minLength: 2, maxLength: 4 }),
    async (accounts) => {
      jest.useFakeTimers({ now: START_MS });
      const options = accounts.map(({ count, stepMs }, index) => ({
        messages: createMessages(count, { prefix: index, stepMs, folderId: 'archive' }),
      }));
      const expectedTimes = options
        .flatMap(({ messages }) => messages.map(({ receivedAt }) => receivedAt))
        .sort((left, right) => right - left);
      const { device } = await createMailDevice(...options);
      const listTimes = () => device.getList(ARCHIVE).messages.map(({ receivedAt }) => receivedAt);
      await device.watch(ARCHIVE);
      while (device.getList(ARCHIVE).hasMore) {
        const times = listTimes();
        expect(times).toEqual(expectedTimes.slice(0, times.length));
        await device.run(loadMoreMail(ARCHIVE));
        expect(listTimes().length).toBeGreaterThan(times.length);
      }
      expect(listTimes()).toEqual(expectedTimes);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});

test('only the account that limits the list is paged', async () => {
  const sparse = { messages: createMessages(60, { folderId: 'archive', stepMs: DAY_MS }) };
  const { device, server, mailboxes } = await createMailDevice(sparse, BUSY);
  await device.watch(ARCHIVE);
  server.reads.length = 0;
  await device.run(loadMoreMail(ARCHIVE));
  expect(server.reads).toMatchObject([{ type: 'page', accountId: mailboxes[1].accountId }]);
  expect(device.listSubjects(ARCHIVE)).toHaveLength(100);
});

test('an account that has not answered hides no mail', async () => {
  const { device, server, mailbox } = await createMailDevice(BUSY, QUIET);
  const deliver = holdResponses(server, ({ accountId }) => accountId === mailbox.accountId);
  await device.watch(ARCHIVE);
  expect(device.listSubjects(ARCHIVE)).toEqual(['Quiet 0', 'Quiet 1', 'Quiet 2']);
  expect(device.getList(ARCHIVE).isLoading).toBe(true);
  await deliver();
  expect(device.getList(ARCHIVE)).toMatchObject({ isLoading: false, hasMore: true });
  expect(device.listSubjects(ARCHIVE)).not.toContain('Quiet 0');
});

test.each([
  ['needsReauth', ({ mailbox }) => mailbox.provider.updateAccount({ status: 'needsReauth' })],
  ['providerUnavailable', ({ server }) => (server.handleRead = throwReason('providerUnavailable'))],
])('an account with %s is named and hides no mail', async (reason, breakAccount) => {
  const setup = await createMailDevice(BUSY, QUIET);
  const { device, mailbox } = setup;
  await device.watch(ARCHIVE);
  breakAccount(setup);
  await advanceTime();
  await device.run(loadMoreMail(ARCHIVE));
  expect(device.listSubjects(ARCHIVE)).toHaveLength(53);
  expect(device.getList(ARCHIVE)).toMatchObject({ hasMore: false, isLoading: false });
  expect(device.select(selectMailProblems, ARCHIVE)).toEqual([
    { accountId: mailbox.accountId, reason, syncedAt: START_MS },
  ]);
});

test('offline, everything cached shows, becomes stale, and refreshes on reconnection', async () => {
  const { device, mailbox } = await createMailDevice(BUSY, QUIET);
  await device.watch(ARCHIVE);
  await device.setOnline(false);
  mailbox.addMessage({ subject: 'New', folderId: 'archive' });
  await device.run(refreshMail(ARCHIVE));
  expect(device.select(selectIsMailOffline)).toBe(true);
  expect(device.listSubjects(ARCHIVE)).toHaveLength(53);
  expect(device.select(selectMailProblems, ARCHIVE)).toEqual([]);

  await advanceTime(16 * MINUTE_MS);
  expect(device.select(selectMailProblems, ARCHIVE)[0].reason).toBe('stale');
  await device.setOnline(true);
  expect(device.listSubjects(ARCHIVE)[0]).toBe('New');
  expect(device.select(selectMailProblems, ARCHIVE)).toEqual([]);
});

test('an account with old mail is named until its refresh ends', async () => {
  const { device, server } = await createMailDevice(QUIET);
  await device.run(refreshMail(ARCHIVE));
  await advanceTime(16 * MINUTE_MS);
  const deliver = holdResponses(server);
  await device.watch(ARCHIVE);
  expect(device.select(selectMailProblems, ARCHIVE)).toMatchObject([{ reason: 'stale' }]);
  await deliver();
  expect(device.select(selectMailProblems, ARCHIVE)).toEqual([]);
});

test('the backfill backs off from page tokens that always expire', async () => {
  const server = createMailServer({ messages: createMessages(60) });
  const refuse = throwReason('cursorExpired');
  server.handleRead = (request, respond) => (request.pageToken ? refuse() : respond());
  await signInMailDevice(server);
  await advanceTime(MINUTE_MS);
  expect(server.reads.filter(({ pageToken }) => pageToken)).toHaveLength(6);
});

test('changes of another client appear, and unchanged rows keep their identity', async () => {
  const { device, mailbox } = await createMailDevice({ messages: createMessages(4) });
  await device.watch();
  const list = device.getList();
  await advanceTime(MINUTE_MS);
  expect(device.getList()).toBe(list);

  mailbox.addMessage({ subject: 'New' });
  mailbox.changeMessage('Mail 0', { unread: false, flagged: true });
  mailbox.changeMessage('Mail 1', { folderId: 'archive' });
  mailbox.removeMessage('Mail 2');
  await advanceTime(MINUTE_MS);
  expect(device.listSubjects()).toEqual(['New', 'Mail 0', 'Mail 3']);
  expect(device.findMessage('Mail 0')).toMatchObject({ unread: false, flagged: true });
  expect(device.findMessage('Mail 3')).toBe(list.messages[3]);
  expect(device.select(selectMailSummary)).toMatchObject({
    unreadCount: 2,
    newestUnread: [{ subject: 'New' }, { subject: 'Mail 3' }],
  });
});

test('presentIds and hasMore of a change list are followed', async () => {
  const { device, server } = await createMailDevice({ messages: createMessages(3) });
  const [first, second] = device.getList().messages;
  const responses = [
    { cursor: '99', hasMore: true, presentIds: [first.id, second.id] },
    { updates: [{ id: first.id, flagged: true }] },
  ];
  server.handleRead = (request, respond) => ({ ...respond(), ...responses.shift() });
  await device.run(refreshMail(INBOX));
  expect(device.getList().messages).toEqual([{ ...first, flagged: true }, second]);
});

test('after an expired cursor, the old rows stay until the new first page arrives', async () => {
  const { device, server, mailbox } = await createMailDevice({ messages: createMessages(2) });
  const lists = recordChanges(device, () => device.listSubjects());
  mailbox.removeMessage('Mail 0');
  mailbox.expireCursors();
  const deliver = holdResponses(server);
  device.dispatch(refreshMail(INBOX));
  await advanceTime(1_000);
  expect(lists).toEqual([]);
  await deliver();
  expect(lists).toEqual([['Mail 1']]);
});

test('a list that the user has cleared fills again', async () => {
  const { device } = await createMailDevice(BUSY);
  await device.watch(ARCHIVE);
  await device.run(moveMessages(device.getList(ARCHIVE).messages, 'trash'));
  expect(device.listSubjects(ARCHIVE)[0]).toBe('Busy 50');
});

test('the inbox refreshes every minute while watched in the foreground, else every 5', async () => {
  const { device, server } = await createMailDevice({ messages: createMessages(1) });
  async function countRefreshes(durationMs) {
    server.reads.length = 0;
    await advanceTime(durationMs);
    return countReads(server, 'changes');
  }
  expect(await countRefreshes(10 * MINUTE_MS)).toBe(2);
  await device.watch();
  expect(await countRefreshes(10 * MINUTE_MS)).toBe(10);
  device.services.appLifecycle.emit('background');
  expect(await countRefreshes(11 * MINUTE_MS)).toBe(2);
  device.services.appLifecycle.emit('active');
  expect(await countRefreshes(0)).toBe(1);
});

test('an account has at most two reads at a time, and the user’s go first', async () => {
  const { device, server } = await createMailDevice({ messages: createMessages(40) });
  await advanceTime(5 * MINUTE_MS - 1);
  const [first, second, third] = device.getList().messages.slice(30);
  const deliver = holdResponses(server);
  server.reads.length = 0;
  device.dispatch(loadMessage(first));
  device.dispatch(loadMessage(second));
  await advanceTime(1_000);
  device.dispatch(loadMessage(third));
  await advanceTime();
  expect(server.reads).toHaveLength(2);
  await deliver();
  expect(server.reads.slice(2).map(({ type }) => type)).toEqual(['messages', 'changes']);
});

test('the first page shows before the backfill, which follows in large pages', async () => {
  const server = createMailServer({ messages: createMessages(1_500) });
  const deliver = holdResponses(server, ({ pageToken }) => pageToken);
  const device = await signInMailDevice(server);
  expect(device.getList().messages).toHaveLength(50);
  await deliver();
  expect(device.getList().messages).toHaveLength(1_500);
  expect(countReads(server, 'page')).toBe(3);
});

test('Gmail’s background reads use a third of its quota and stop at 500 headers', async () => {
  const { device, server } = await createMailDevice({
    provider: 'google',
    messages: createMessages(600),
  });
  expect(server.reads.flatMap(({ targets }) => targets ?? [])).toHaveLength(25);
  expect(device.getList().messages).toHaveLength(50);
  await advanceTime(2 * MINUTE_MS);
  expect(device.getList().messages).toHaveLength(150);
  await advanceTime(HOUR_MS / 4);
  expect(device.getList().messages).toHaveLength(500);
});

test('a rate limit on the backfill is retried without being reported', async () => {
  const server = createMailServer({ messages: createMessages(60) });
  const refuse = throwReason('rateLimited', { retryAfterMs: 30_000 });
  server.handleRead = (request, respond) => (request.pageToken ? refuse() : respond());
  const device = await signInMailDevice(server);
  server.handleRead = null;
  await advanceTime(29_000);
  expect(device.select(selectMailProblems, INBOX)).toEqual([]);
  expect(device.getList().messages).toHaveLength(50);
  await advanceTime(1_000);
  expect(device.getList().messages).toHaveLength(60);
});

test('other folders are listed offline, and a deleted one loses its rows', async () => {
  const folders = [{ id: 'bills', name: 'Home/Bills' }];
  const { device, mailbox } = await createMailDevice({
    folders,
    messages: [{ folderId: 'bills' }],
  });
  const view = createView({ folderId: 'bills', accountId: mailbox.accountId });
  await device.run(loadMailFolders());
  await device.watch(view);
  await device.setOnline(false);
  const restarted = await device.restart();
  await restarted.run(loadMailFolders());
  expect(restarted.select(selectMailFolders, mailbox.accountId)).toEqual(folders);
  expect(restarted.listSubjects(view)).toHaveLength(1);

  mailbox.folders = [];
  await restarted.setOnline(true);
  await restarted.run(refreshMail(view));
  expect(restarted.listSubjects(view)).toEqual([]);
  expect(restarted.select(selectMailProblems, view)).toMatchObject([{ reason: 'folderNotFound' }]);
});
