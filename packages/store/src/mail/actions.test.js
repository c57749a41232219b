import { UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { discardCommand } from '../../index.js';
import { selectCommands } from '../commands/commandSelectors.js';
import { recordChanges, throwReason } from '../testSupport/connectedCalendars.js';
import {
  createMailDevice,
  createMessages,
  createView,
  holdResponses,
} from '../testSupport/mailDevices.js';
import { advanceTime, useFakeTime } from '../testSupport/testDevices.js';
import {
  loadMessage,
  markMessages,
  moveMessages,
  refreshMail,
  selectMessage,
  selectRefusedMailCommands,
} from './index.js';

useFakeTime();

const ARCHIVE = { folderId: 'archive' };
const TRASH = { folderId: 'trash' };
const THREE = { messages: createMessages(3) };

const listServerSubjects = (mailbox, folderId) =>
  mailbox.listMessages(folderId).map(({ subject }) => subject);

test.each([
  ['before the command is sent', 0],
  ['after the command is answered', UNDO_TIMEOUT_MS],
])(
  'M4: a refresh that predates an archive and arrives %s does not undo it',
  async (name, delayMs) => {
    const { device, server, mailbox } = await createMailDevice(THREE);
    const states = recordChanges(device, () => [device.listSubjects(), device.getList().isLoading]);
    const counts = recordChanges(device, device.getUnreadCount);
    const deliver = holdResponses(server);
    device.dispatch(refreshMail(createView()));
    await advanceTime();
    await device.run(moveMessages([device.findMessage('Mail 1')], 'archive'));
    await advanceTime(delayMs);
    await deliver();
    await advanceTime(UNDO_TIMEOUT_MS);

    expect(states).toEqual([[['Mail 0', 'Mail 2'], false]]);
    expect(counts).toEqual([2]);
    expect(listServerSubjects(mailbox, 'archive')).toEqual(['Mail 1']);
    expect(device.select(selectCommands)).toEqual([]);
  },
);

test('marking is sent at once, to each message’s account, and can be undone', async () => {
  const { device, mailboxes } = await createMailDevice(THREE, { messages: createMessages(150) });
  const countServerUnread = () =>
    mailboxes.flatMap((mailbox) => mailbox.listMessages('inbox')).filter(({ unread }) => unread)
      .length;
  const marking = device.dispatch(markMessages(device.getList().messages, { unread: false }));
  expect(device.getUnreadCount()).toBe(0);
  await advanceTime();
  expect(countServerUnread()).toBe(0);
  await device.run((await marking).undoThunk);
  expect([countServerUnread(), device.getUnreadCount()]).toEqual([153, 153]);
});

test('a chain of offline actions shows after a restart and then reaches the server', async () => {
  const { device, mailbox } = await createMailDevice(THREE);
  await device.setOnline(false);
  await device.run(moveMessages([device.findMessage('Mail 0')], 'archive'));
  await device.run(markMessages([device.findMessage('Mail 0', ARCHIVE)], { flagged: true }));
  await device.run(moveMessages([device.findMessage('Mail 0', ARCHIVE)], 'trash'));

  const restarted = await device.restart();
  await restarted.watch(TRASH);
  const readState = () => [
    restarted.listSubjects(),
    restarted.listSubjects(ARCHIVE),
    restarted.findMessage('Mail 0', TRASH)?.flagged,
    restarted.getUnreadCount(),
  ];
  expect(readState()).toEqual([['Mail 1', 'Mail 2'], [], true, 2]);
  const states = recordChanges(restarted, readState);
  await restarted.setOnline(true);
  await advanceTime(UNDO_TIMEOUT_MS);
  expect(states).toEqual([]);
  expect(mailbox.listMessages('trash')).toMatchObject([{ subject: 'Mail 0', flagged: true }]);
  expect(restarted.select(selectCommands)).toEqual([]);
});

test.each([
  ['cancels a held move', 0, 0],
  ['reverses a move that was sent', UNDO_TIMEOUT_MS, 2],
])('Undo %s', async (name, delayMs, expectedCallCount) => {
  const { device, server, mailbox } = await createMailDevice(THREE);
  const runCommand = jest.spyOn(server.backend.callables, 'runMailCommand');
  const { undoThunk } = await device.run(moveMessages([device.findMessage('Mail 1')], 'trash'));
  await advanceTime(delayMs);
  await device.run(undoThunk);
  expect([device.listSubjects().length, device.getUnreadCount()]).toEqual([3, 3]);
  await advanceTime(UNDO_TIMEOUT_MS);
  expect(runCommand).toHaveBeenCalledTimes(expectedCallCount);
  expect(listServerSubjects(mailbox, 'inbox')).toEqual(device.listSubjects());
});

test('a refused command is rolled back and reported until it is discarded', async () => {
  const { device, server, mailbox } = await createMailDevice(THREE);
  server.backend.callables.runMailCommand = throwReason('providerRefused');
  await device.run(moveMessages(device.getList().messages.slice(1), 'junk'));
  await advanceTime(UNDO_TIMEOUT_MS);
  expect([device.listSubjects().length, device.getUnreadCount()]).toEqual([3, 3]);
  const [command] = device.select(selectRefusedMailCommands);
  expect(command).toMatchObject({
    accountId: mailbox.accountId,
    reason: 'providerRefused',
    summary: { type: 'move', folderId: 'junk', messageCount: 2 },
  });
  await device.run(discardCommand(command.id));
  expect(device.select(selectRefusedMailCommands)).toEqual([]);
});

test('an action that cannot be stored rejects and is taken back', async () => {
  const { device } = await createMailDevice(THREE);
  device.services.storage.failWrites('storageFull');
  await expect(device.run(moveMessages(device.getList().messages, 'trash'))).rejects.toMatchObject({
    reason: 'storageFull',
  });
  expect(device.listSubjects()).toHaveLength(3);
});

test('an effect stays while the refresh after its command fails', async () => {
  const { device, server } = await createMailDevice(THREE);
  server.handleRead = throwReason('providerUnavailable');
  await device.run(moveMessages([device.findMessage('Mail 0')], 'archive'));
  const lists = recordChanges(device, () => device.listSubjects());
  await advanceTime(2 * UNDO_TIMEOUT_MS);
  server.handleRead = null;
  await advanceTime(2 * UNDO_TIMEOUT_MS);
  expect(lists).toEqual([]);
  expect(device.select(selectCommands)).toEqual([]);
});

test('an open message is found after it has moved to a folder that is not cached', async () => {
  const { device } = await createMailDevice(THREE);
  const link = device.findMessage('Mail 0');
  await device.run(loadMessage(link));
  await device.run(markMessages([link], { unread: false }));
  await device.run(moveMessages([device.select(selectMessage, link)], 'archive'));
  await advanceTime(UNDO_TIMEOUT_MS);
  expect(device.select(selectCommands)).toEqual([]);
  expect(device.select(selectMessage, link)).toMatchObject({ folderId: 'archive', unread: false });
});

test('copies of a message share a row in one IMAP folder, and are separate in two', async () => {
  const [copy] = createMessages(1, { reference: 'same' });
  const { device, server } = await createMailDevice({
    messages: [copy, copy, { ...copy, folderId: 'sent' }],
  });
  const runCommand = jest.spyOn(server.backend.callables, 'runMailCommand');
  expect(device.listSubjects()).toEqual(['Mail 0']);
  await device.run(moveMessages(device.getList().messages, 'trash'));
  expect(device.listSubjects({ folderId: 'sent' })).toEqual(['Mail 0']);
  await advanceTime(UNDO_TIMEOUT_MS);
  expect(runCommand.mock.calls[0][0].targets).toHaveLength(2);
  expect(device.listSubjects()).toEqual([]);
});

describe('a Gmail message with a label', () => {
  const LABEL = { folderId: 'work', accountId: 'account-1' };

  async function createGmailDevice() {
    const { device } = await createMailDevice({
      provider: 'google',
      folders: [{ id: 'work', name: 'Work' }],
      messages: createMessages(1, { folderIds: ['inbox', 'work'] }),
    });
    const views = [{}, LABEL, ARCHIVE, TRASH];
    for (const view of views) await device.watch(view);
    const listCopies = () => views.flatMap((view) => device.getList(view).messages);
    return { device, listCopies, listFolderIds: () => listCopies().map((copy) => copy.folderId) };
  }

  test('is marked in every folder and found once', async () => {
    const { device, listCopies } = await createGmailDevice();
    await device.setOnline(false);
    await device.run(markMessages(device.getList(LABEL).messages, { unread: false }));
    expect(listCopies()).toMatchObject([{ unread: false }, { unread: false }]);
    expect(device.getUnreadCount()).toBe(0);
    expect(device.getList({ query: 'mail' }).messages).toMatchObject([{ folderId: 'inbox' }]);
  });

  test.each([
    [{}, 'archive', ['work', 'archive']],
    [{}, 'trash', ['trash']],
    [{}, 'work', ['work', 'archive']],
    [LABEL, 'inbox', ['inbox']],
    [LABEL, 'archive', ['archive']],
    [LABEL, 'trash', ['trash']],
  ])('moves from %j to %s as predicted, and back', async (view, folderId, expectedIds) => {
    const { device, listFolderIds } = await createGmailDevice();
    const states = recordChanges(device, listFolderIds);
    const { undoThunk } = await device.run(moveMessages(device.getList(view).messages, folderId));
    await advanceTime(UNDO_TIMEOUT_MS);
    expect(states).toEqual([expectedIds]);
    await device.run(undoThunk);
    expect(listFolderIds()).toEqual(['inbox', 'work']);
  });
});
