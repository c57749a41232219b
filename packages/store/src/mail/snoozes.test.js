import { DAY_MS, HOUR_MS, MINUTE_MS, UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { createMailDevice, createMessages, signInMailDevice } from '../testSupport/mailDevices.js';
import { advanceTime, START_MS, useFakeTime } from '../testSupport/testDevices.js';
import { markMessages, moveMessages, snoozeMessages } from './index.js';

useFakeTime();

const SNOOZED = { folderId: 'snoozed' };
const UNTIL_MS = START_MS + 5 * MINUTE_MS;

const listSnoozes = ({ account }) =>
  account.listRecords('mailSnoozes').filter(({ deleted }) => !deleted);

async function createSnoozedDevice(untilMs = UNTIL_MS) {
  const setup = await createMailDevice({ messages: createMessages(3) });
  const { device } = setup;
  return {
    ...setup,
    ...(await device.run(snoozeMessages([device.findMessage('Mail 2')], untilMs))),
  };
}

test('a snoozed message leaves the inbox and returns at its top', async () => {
  const { device, server, mailbox } = await createSnoozedDevice();
  expect([device.listSubjects(), device.getUnreadCount()]).toEqual([['Mail 0', 'Mail 1'], 2]);
  expect(device.getList(SNOOZED).messages).toMatchObject([{ snoozedUntil: UNTIL_MS }]);
  expect(JSON.stringify(listSnoozes(server))).not.toMatch(/Mail 2|ada@/);

  await advanceTime(6 * MINUTE_MS);
  mailbox.addMessage({ subject: 'Later' });
  await device.watch();
  expect(device.listSubjects()).toEqual(['Later', 'Mail 2', 'Mail 0', 'Mail 1']);
  expect(device.findMessage('Mail 2').snoozedUntil).toBe(UNTIL_MS);
  expect([device.listSubjects(SNOOZED), device.getUnreadCount()]).toEqual([[], 4]);
});

test('it returns on a device whose cached inbox lacks it, also offline', async () => {
  const { device, server } = await createMailDevice({
    provider: 'google',
    messages: createMessages(600),
  });
  await device.watch({ query: '599' });
  await advanceTime(1_000);
  await device.run(snoozeMessages(device.getList({ query: '599' }).messages, UNTIL_MS));

  let other = await signInMailDevice(server);
  expect([other.listSubjects(SNOOZED), other.getUnreadCount()]).toEqual([['Mail 599'], 599]);
  await other.setOnline(false);
  other = await other.restart();
  await advanceTime(5 * MINUTE_MS);
  expect(other.listSubjects()[0]).toBe('Mail 599');

  await other.setOnline(true);
  await other.run(markMessages([other.findMessage('Mail 599')], { unread: false }));
  expect([other.findMessage('Mail 599').unread, other.getUnreadCount()]).toEqual([false, 599]);
});

test('Undo and a null time end a snooze, and two devices share its record', async () => {
  const { device, server, undoThunk } = await createSnoozedDevice();
  await device.run(undoThunk);
  expect(device.listSubjects()).toHaveLength(3);

  const other = await signInMailDevice(server);
  await other.run(snoozeMessages([other.findMessage('Mail 2')], UNTIL_MS));
  await device.run(snoozeMessages([device.findMessage('Mail 2', SNOOZED)], null));
  expect(other.listSubjects()).toEqual(['Mail 0', 'Mail 1', 'Mail 2']);
  expect(server.account.listRecords('mailSnoozes')).toMatchObject([{ deleted: true }]);
});

test('a move ends a snooze, and its Undo restores it', async () => {
  const { device, server } = await createSnoozedDevice();
  const { undoThunk } = await device.run(moveMessages(device.getList(SNOOZED).messages, 'archive'));
  await advanceTime(UNDO_TIMEOUT_MS);
  expect([device.listSubjects(SNOOZED), listSnoozes(server)]).toEqual([[], []]);
  await device.run(undoThunk);
  expect(device.listSubjects(SNOOZED)).toEqual(['Mail 2']);
  expect(listSnoozes(server)).toMatchObject([{ until: UNTIL_MS }]);
});

test('snoozing a message outside the inbox brings it there and keeps its label', async () => {
  const { device, mailbox } = await createMailDevice({
    provider: 'google',
    folders: [{ id: 'work', name: 'Work' }],
    messages: createMessages(1, { folderIds: ['archive', 'work'] }),
  });
  const view = { folderId: 'work', accountId: mailbox.accountId };
  await device.watch(view);
  await device.run(snoozeMessages(device.getList(view).messages, UNTIL_MS));
  expect([device.listSubjects(), device.listSubjects(SNOOZED)]).toEqual([[], ['Mail 0']]);
  await advanceTime(5 * MINUTE_MS);
  expect([device.listSubjects(), device.listSubjects(view)]).toEqual([['Mail 0'], ['Mail 0']]);
});

test('the snooze of a message that another client archived is deleted', async () => {
  const { device, server, mailbox } = await createSnoozedDevice(START_MS + DAY_MS);
  mailbox.changeMessage('Mail 2', { folderId: 'archive' });
  await device.watch(SNOOZED);
  expect(device.listSubjects(SNOOZED)).toEqual([]);
  await advanceTime(HOUR_MS / 3);
  expect(listSnoozes(server)).toEqual([]);
});

test('a snooze is deleted 30 days after its time', async () => {
  const { server } = await createSnoozedDevice();
  jest.setSystemTime(UNTIL_MS + 29 * DAY_MS);
  await advanceTime(MINUTE_MS);
  expect(listSnoozes(server)).toHaveLength(1);
  jest.setSystemTime(UNTIL_MS + 30 * DAY_MS);
  await advanceTime(MINUTE_MS);
  expect(listSnoozes(server)).toEqual([]);
});
