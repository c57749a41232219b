import { MAIL, MINUTE_MS, UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { selectMailSummary, signInWithProvider, signOut } from '../../index.js';
import { MAX_VALUE_LENGTH } from '../persistence/storageFormat.js';
import { recordChanges } from '../testSupport/connectedCalendars.js';
import {
  createMailDevice,
  createMessages,
  createView,
  holdResponses,
  startMail,
} from '../testSupport/mailDevices.js';
import { advanceTime, restoreDevice, useFakeTime } from '../testSupport/testDevices.js';
import { loadMessage, loadMoreMail, moveMessages, refreshMail, selectMailList } from './index.js';

useFakeTime();

const INBOX = createView();

const writeValues = (device, values) =>
  device.services.storage.openScope('user-uid-1').update([], () => values);

async function restartOffline(device) {
  await device.setOnline(false);
  return device.restart();
}

test('the summary is there at the first paint, and the newest rows before the rest', async () => {
  const { device } = await createMailDevice({ messages: createMessages(900) });
  await device.setOnline(false);
  const restored = await restoreDevice(device.persistentOptions);
  expect(restored.select(selectMailSummary)).toEqual(device.select(selectMailSummary));
  expect(restored.select(selectMailSummary).unreadCount).toBe(900);
  expect(restored.select(selectMailList, INBOX).isLoading).toBe(true);

  const rowCounts = recordChanges(
    restored,
    () => restored.select(selectMailList, INBOX).messages.length,
  );
  await startMail(restored);
  expect(rowCounts).toEqual([100, 900]);
});

test('chunks are bounded, and a new message or a flag rewrites one of them', async () => {
  const messages = [...createMessages(500), ...createMessages(200, { prefix: 'L'.repeat(900) })];
  const { device, mailbox } = await createMailDevice({ messages });
  async function countNewChunks() {
    const before = device.getStoredValues('/headers/');
    await device.run(refreshMail(INBOX));
    return Object.keys(device.getStoredValues('/headers/')).filter((key) => !before[key]).length;
  }
  expect(await countNewChunks()).toBe(0);
  mailbox.addMessage({});
  expect(await countNewChunks()).toBe(1);
  mailbox.changeMessage('Mail 450', { flagged: true });
  expect(await countNewChunks()).toBe(1);

  const chunks = Object.values(device.getStoredValues('/headers/'));
  expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThanOrEqual(MAX_VALUE_LENGTH);
  expect(chunks.flatMap((text) => JSON.parse(text))).toHaveLength(701);
});

test('storage keeps the bound, while the user pages past it, also after a restart', async () => {
  const messageCount = MAIL.maxCachedHeaderCount + 40;
  const { device } = await createMailDevice({
    messages: [...createMessages(messageCount), ...createMessages(10, { folderId: 'sent' })],
  });
  async function countAllRows(current) {
    while (current.getList().hasMore) await current.run(loadMoreMail(INBOX));
    return current.getList().messages.length;
  }
  expect(device.getList().messages.length).toBe(MAIL.maxCachedHeaderCount - 10);
  expect(await countAllRows(device)).toBe(messageCount);

  const restarted = await restartOffline(device);
  expect(restarted.getList().messages.length).toBe(MAIL.maxCachedHeaderCount - 10);
  expect(restarted.listSubjects({ folderId: 'sent' })).toHaveLength(10);
  await restarted.setOnline(true);
  expect(await countAllRows(restarted)).toBe(messageCount);
}, 30_000);

test.each([
  ['a missing chunk', '/headers/', null],
  ['a cut-off chunk', '/headers/', '[{"id":'],
  ['a chunk of another shape', '/headers/', '[1]'],
  ['a cut-off index', '/index', '[{'],
  ['an index of another shape', '/index', '[{}]'],
])('after %s the folder is fetched again', async (description, keyPart, value) => {
  const { device } = await createMailDevice({ messages: createMessages(400) });
  await writeValues(device, { [Object.keys(device.getStoredValues(keyPart)).at(-1)]: value });
  const restarted = await restartOffline(device);
  expect(restarted.listSubjects()).toEqual([]);
  await restarted.setOnline(true);
  expect(restarted.listSubjects()).toHaveLength(400);
  const chunks = Object.values(restarted.getStoredValues('/headers/'));
  expect(chunks.flatMap((text) => JSON.parse(text))).toHaveLength(400);
});

test('the bodies of an unreadable index are removed at the next write', async () => {
  const { device, mailbox } = await createMailDevice({ messages: createMessages(3) });
  await writeValues(device, { mailBodies: '[[' });
  mailbox.addMessage({});
  await device.run(refreshMail(INBOX));
  expect(Object.keys(device.getStoredValues('/bodies/'))).toHaveLength(1);
});

test('a full disk does not stop reading, and leaves no cursor ahead of its headers', async () => {
  const { device, mailbox } = await createMailDevice({ messages: createMessages(1) });
  device.services.storage.failWrites('storageFull');
  mailbox.addMessage({ subject: 'Unsaved' });
  await device.run(refreshMail(INBOX));
  await device.run(loadMessage(device.findMessage('Unsaved')));
  expect(device.select(({ mail }) => [...mail.bodies.values()][0].body.subject)).toBe('Unsaved');

  device.services.storage.failWrites(null);
  expect((await device.restart()).listSubjects()).toEqual(['Unsaved', 'Mail 0']);
});

test('a response that arrives after the user has changed is neither shown nor stored', async () => {
  const { device, server } = await createMailDevice({ messages: createMessages(30) });
  const deliver = holdResponses(server);
  device.dispatch(refreshMail(INBOX));
  device.dispatch(loadMessage(device.findMessage('Mail 29')));
  await advanceTime();
  await device.run(signOut());
  await device.run(signInWithProvider('google'));
  await deliver();
  await advanceTime(6 * MINUTE_MS);
  expect(device.getStoredValues('mail')).toEqual({});
  expect(device.select(({ mail }) => [mail.folders.size, mail.bodies.size])).toEqual([0, 0]);
  expect(device.select(selectMailSummary)).toBeNull();
});

test('disconnecting removes an account’s mail, also with a request in flight', async () => {
  const options = { messages: createMessages(2) };
  const { device, server, mailboxes } = await createMailDevice(options, options);
  const deliver = holdResponses(server);
  device.dispatch(refreshMail(INBOX));
  await advanceTime();
  mailboxes[0].provider.disconnect();
  await advanceTime();
  await deliver();
  expect(JSON.stringify(device.getStoredValues('mail'))).not.toContain(mailboxes[0].accountId);
  expect([device.listSubjects().length, device.getUnreadCount()]).toEqual([2, 2]);

  device.stop();
  mailboxes[1].provider.disconnect();
  await advanceTime();
  const restarted = await device.restart();
  expect(restarted.getStoredValues('mail')).toEqual({});
  expect(restarted.select(selectMailSummary)).toBeNull();
});

test('an account that is reconnected without mail loses its cache and its commands', async () => {
  const { device, mailbox } = await createMailDevice({ messages: createMessages(1) });
  await device.run(moveMessages(device.getList().messages, 'archive'));
  mailbox.provider.updateAccount({ kind: 'calendar' });
  await advanceTime();
  expect(JSON.stringify(device.getStoredValues(''))).not.toContain('Mail 0');
});

test('a second tab shows what the leader reads and does, without requests of its own', async () => {
  const { device, mailbox } = await createMailDevice({ messages: createMessages(2) });
  await device.watch();
  const leader = await device.openTab();
  const call = jest.spyOn(device.services.functionsClient, 'call');
  const lists = recordChanges(device, () => device.listSubjects());
  await leader.run(moveMessages([leader.findMessage('Mail 0')], 'archive'));
  await advanceTime(UNDO_TIMEOUT_MS);
  mailbox.addMessage({ subject: 'New' });
  await advanceTime(MINUTE_MS);
  expect(lists).toEqual([['Mail 1'], ['New', 'Mail 1']]);
  expect(call).not.toHaveBeenCalled();
});
