import { HOUR_MS, UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { recordChanges, throwReason } from '../testSupport/connectedCalendars.js';
import {
  createMailDevice,
  createMessages,
  createView,
  holdResponses,
} from '../testSupport/mailDevices.js';
import { advanceTime, useFakeTime } from '../testSupport/testDevices.js';
import {
  loadMoreMail,
  markMessages,
  moveMessages,
  refreshMail,
  selectAddressSuggestions,
  selectMailProblems,
} from './index.js';

useFakeTime();

const DEBOUNCE_MS = 400;
const INVOICE = createView({ query: 'invoice' });
const INVOICES = {
  messages: [
    ...createMessages(1, { prefix: 'Invoice' }),
    ...createMessages(70, { prefix: 'Old invoice', folderId: 'archive', stepMs: HOUR_MS }),
  ],
};

const listQueries = ({ reads }) => reads.flatMap(({ query }) => query ?? []);

test.each([
  ['GRUSSE koln', ['Grüße aus Köln']],
  ['soren', ['Grüße aus Köln']],
  ['kö nordic.test', ['Grüße aus Köln']],
  ['café renee', ['Lunch']],
  ['lunch köln', []],
  ['.*', []],
])('the cached headers that match "%s" show offline', async (query, expectedSubjects) => {
  const { device } = await createMailDevice({
    messages: [
      { subject: 'Grüße aus Köln', from: { name: 'Søren', address: 's@nordic.test' } },
      {
        subject: 'Lunch',
        text: 'At the cafe',
        to: [{ name: 'Renée', address: '' }],
        folderId: 'sent',
      },
      { subject: 'Köln', text: 'Grüße', folderId: 'trash' },
    ],
  });
  await device.watch({ folderId: 'trash' });
  await device.setOnline(false);
  expect(device.listSubjects({ query })).toEqual(expectedSubjects);
  expect(device.getList({ query }).isSearchingServers).toBe(false);
  expect(device.listSubjects({ query: 'koln', folderId: 'trash' })).toEqual(['Köln']);
});

test('the server’s matches join the cached ones, page by page', async () => {
  const { device, server } = await createMailDevice(INVOICES);
  (await device.watch({ query: 'inv' }))();
  await device.watch(INVOICE);
  const cachedMessage = device.findMessage('Invoice 0');
  expect(device.getList(INVOICE)).toMatchObject({
    messages: [cachedMessage],
    isSearchingServers: true,
  });

  await advanceTime(DEBOUNCE_MS);
  expect(listQueries(server)).toEqual(['invoice']);
  expect(device.getList(INVOICE)).toMatchObject({ hasMore: true, isSearchingServers: false });
  expect(device.getList(INVOICE).messages[0]).toBe(cachedMessage);
  await device.run(loadMoreMail(INVOICE));
  expect(device.listSubjects(INVOICE)).toEqual(INVOICES.messages.map(({ subject }) => subject));
  expect(device.getList(INVOICE).hasMore).toBe(false);
});

test('a late reply for an older query is ignored', async () => {
  const { device, server } = await createMailDevice(INVOICES);
  const deliver = holdResponses(server, ({ query }) => query === 'invoice');
  const stop = await device.watch(INVOICE);
  await advanceTime(DEBOUNCE_MS);
  stop();
  await device.watch({ query: 'invoice 69' });
  await advanceTime(DEBOUNCE_MS);
  await deliver();
  expect(device.listSubjects({ query: 'invoice 69' })).toEqual(['Old invoice 69']);
});

test('actions on the server’s matches last, also when an older reply arrives', async () => {
  const { device, server } = await createMailDevice(INVOICES);
  await device.run(refreshMail(INVOICE));
  const deliver = holdResponses(server, ({ type }) => type === 'search');
  device.dispatch(refreshMail(INVOICE));
  await advanceTime();
  await device.run(markMessages([device.findMessage('Old invoice 0', INVOICE)], { flagged: true }));
  await device.run(moveMessages([device.findMessage('Old invoice 1', INVOICE)], 'trash'));

  const readState = () => [
    device.findMessage('Old invoice 0', INVOICE).flagged,
    device.findMessage('Old invoice 1', INVOICE),
  ];
  expect(readState()).toEqual([true, undefined]);
  const states = recordChanges(device, readState);
  await advanceTime(UNDO_TIMEOUT_MS);
  await deliver();
  expect(states).toEqual([]);
  expect(device.select(({ mail }) => mail.commands)).toEqual([]);
});

test('a failed search keeps the cached matches and names its account', async () => {
  const { device, server } = await createMailDevice(INVOICES);
  server.handleRead = throwReason('rateLimited');
  await device.run(refreshMail(INVOICE));
  expect(device.listSubjects(INVOICE)).toEqual(['Invoice 0']);
  expect(device.getList(INVOICE).isSearchingServers).toBe(false);
  expect(device.select(selectMailProblems, INVOICE)).toMatchObject([{ reason: 'rateLimited' }]);
});

test('the unread filter asks the server only for what the cache lacks', async () => {
  const { device, server, mailbox } = await createMailDevice({
    provider: 'google',
    messages: createMessages(80, { unread: false }),
  });
  const view = createView({ isUnreadOnly: true });
  mailbox.changeMessage('Mail 1', { unread: true });
  await device.watch(view);
  expect([device.listSubjects(view), listQueries(server)]).toEqual([['Mail 1'], []]);
  expect(device.getList(view).hasMore).toBe(false);

  mailbox.changeMessage('Mail 79', { unread: true });
  await advanceTime(60_000);
  expect(device.listSubjects(view)).toEqual(['Mail 1', 'Mail 79']);
  const counts = recordChanges(device, device.getUnreadCount);
  await device.run(markMessages([device.findMessage('Mail 79', view)], { unread: false }));
  expect([device.listSubjects(view), counts]).toEqual([['Mail 1'], [1]]);
});

test('suggestions prefer word starts, then recipients, and skip junk and no-reply senders', async () => {
  const [anna, andre, joanna, noReply, spammer] = [
    { name: 'Anna Lee', address: 'lee@example.test' },
    { name: 'Ándre', address: 'roy@example.test' },
    { name: 'Joanna', address: 'jo@example.test' },
    { name: 'Announcements', address: 'no-reply@example.test' },
    { name: 'Anonymous', address: 'spam@example.test' },
  ];
  const { device } = await createMailDevice({
    messages: [
      ...[anna, anna, noReply].map((from) => ({ from })),
      { to: [andre, joanna], folderId: 'sent' },
      { from: spammer, folderId: 'junk' },
    ],
  });
  await device.watch({ folderId: 'junk' });
  expect(device.select(selectAddressSuggestions, 'An')).toEqual([andre, anna, joanna]);
  expect(device.select(selectAddressSuggestions, ' ')).toEqual([]);
});
