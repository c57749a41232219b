import { throwReason } from '../testSupport/connectedCalendars.js';
import { createMailDevice, createMessages } from '../testSupport/mailDevices.js';
import { advanceTime, useFakeTime } from '../testSupport/testDevices.js';
import { mailSent } from './compose/mailSent.js';
import {
  downloadAttachment,
  loadConversation,
  loadMessage,
  moveMessages,
  preloadMessage,
  selectConversation,
  selectMessage,
  selectMessageBody,
} from './index.js';

useFakeTime();

async function openMessage(device, link) {
  await device.run(loadMessage(link));
  const { body, failureReason } = device.select(selectMessageBody, link);
  return body?.text ?? failureReason;
}

test('the newest and the opened bodies are readable offline after a restart', async () => {
  const { device } = await createMailDevice({ messages: createMessages(30, { text: 'Hello' }) });
  await openMessage(device, device.findMessage('Mail 29'));
  await device.setOnline(false);
  const restarted = await device.restart();
  const open = (subject) => openMessage(restarted, restarted.findMessage(subject));
  expect([await open('Mail 24'), await open('Mail 29'), await open('Mail 25')]).toEqual([
    'Hello',
    'Hello',
    'offline',
  ]);
  await restarted.setOnline(true);
  expect(await open('Mail 25')).toBe('Hello');
});

test('a cached body needs no request, unless it is a draft’s', async () => {
  const { device, server } = await createMailDevice({ messages: [{}, { folderId: 'drafts' }] });
  await device.watch({ folderId: 'drafts' });
  const [draft] = device.getList({ folderId: 'drafts' }).messages;
  await openMessage(device, draft);
  server.reads.length = 0;
  await openMessage(device, device.getList().messages[0]);
  await openMessage(device, draft);
  expect(server.reads).toMatchObject([{ targets: [{ reference: draft.reference }] }]);
});

test('preloading reads a stored body, and requests no other', async () => {
  const { device, server } = await createMailDevice({
    messages: createMessages(30, { text: 'Hello' }),
  });
  server.reads.length = 0;
  const links = ['Mail 0', 'Mail 29'].map((subject) => device.findMessage(subject));
  for (const link of links) await device.run(preloadMessage(link));
  expect(links.map((link) => device.select(selectMessageBody, link))).toMatchObject([
    { body: { text: 'Hello' } },
    { body: null, failureReason: null },
  ]);
  expect(server.reads).toEqual([]);
});

test('a link opens a message that has moved, and reports one that is gone', async () => {
  const { device, mailbox } = await createMailDevice({});
  const { reference } = mailbox.addMessage({ text: 'Filed', folderId: 'archive' });
  const link = { accountId: mailbox.accountId, reference, folderId: 'inbox' };
  expect(device.select(selectMessage, link)).toBeNull();
  expect(await openMessage(device, link)).toBe('Filed');
  expect(device.select(selectMessage, link).folderId).toBe('archive');
  expect(await openMessage(device, { ...link, reference: 'gone' })).toBe('notFound');
});

test('the least recently used bodies are evicted beyond the size limit', async () => {
  const body = { html: 'x'.repeat(11_000_000) };
  const { device } = await createMailDevice({
    messages: createMessages(3, { folderId: 'sent', text: 'Large', body }),
  });
  const [first, second, third] = device.getList({ folderId: 'sent' }).messages;
  for (const message of [first, second, first, third]) await openMessage(device, message);
  await device.setOnline(false);
  expect(await openMessage(device, second)).toBe('offline');
  expect(await openMessage(device, first)).toBe('Large');
  expect(Object.values(device.getStoredValues('mail')).join('').length).toBeLessThan(23_000_000);
});

test('a conversation shows its cached part at once, then the rest and a new reply', async () => {
  const folderIds = ['inbox', 'sent', 'archive', 'trash'];
  const messages = createMessages(4, { threadId: 'plans' });
  const { device, mailbox } = await createMailDevice({
    messages: [{}, ...messages.map((fields, index) => ({ ...fields, folderId: folderIds[index] }))],
  });
  const link = device.findMessage('Mail 0');
  const listSubjects = () => device.select(selectConversation, link).map(({ subject }) => subject);
  expect(listSubjects()).toEqual(['Mail 1', 'Mail 0']);
  await device.run(loadConversation(link));
  expect(listSubjects()).toEqual(['Mail 2', 'Mail 1', 'Mail 0']);

  await device.run(moveMessages(device.select(selectConversation, link).slice(0, 1), 'trash'));
  await device.run(mailSent({ accountId: mailbox.accountId }));
  mailbox.addMessage({ subject: 'Reply', threadId: 'plans', folderId: 'sent' });
  await advanceTime(10_000);
  expect(listSubjects()).toEqual(['Mail 1', 'Mail 0', 'Reply']);
  expect(device.listSubjects({ folderId: 'sent' })).toEqual(['Reply', 'Mail 1']);
});

test('an attachment is joined from its chunks, or rejects', async () => {
  const content = btoa('0123456789'.repeat(1_000));
  const attachments = [{ name: 'digits.txt', contentType: 'text/plain', content }];
  const { device, server } = await createMailDevice({ messages: [{ attachments }] });
  const download = downloadAttachment(device.getList().messages[0], { index: 0 });
  expect(await device.run(download)).toBe(content);
  server.handleRead = throwReason('notFound');
  await expect(device.run(download)).rejects.toMatchObject({ reason: 'notFound' });
});
