import { HOUR_MS, MAIL, MINUTE_MS, UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { PROFILE_ID, profileCollection } from '@daysheaf/core';
import { retryCommand, saveRecords } from '../../../index.js';
import { throwReason } from '../../testSupport/connectedCalendars.js';
import {
  createMailDevice,
  createMailServer,
  createMessages,
  holdResponses,
  startMail,
} from '../../testSupport/mailDevices.js';
import {
  createPhoneNotifier,
  listPlannedRequests,
  terminatePhone,
} from '../../testSupport/notifyingDevices.js';
import { advanceTime, signInDevice, START_MS, useFakeTime } from '../../testSupport/testDevices.js';
import {
  createDraft,
  markMessages,
  moveMessages,
  refreshMailInBackground,
  selectOutbox,
  sendDraft,
  setMailMuted,
  snoozeMessages,
  updateDraft,
} from '../index.js';

useFakeTime();

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const THUNK_LOADERS = [async () => refreshMailInBackground()];

const listShown = ({ services }) =>
  services.notifier.shownRequests.map(({ title, body }) => `${title}: ${body}`);
const listDismissedIds = ({ services }) =>
  services.notifier.calls.flatMap(({ method, scheduleId }) =>
    method === 'dismiss' ? scheduleId : [],
  );
const enableLock = (device) =>
  device.run(
    saveRecords([
      { collection: profileCollection.name, id: PROFILE_ID, fields: { lockEnabled: true } },
    ]),
  );

async function createPhone(...mailboxOptions) {
  const server = createMailServer(...mailboxOptions);
  const device = await signInDevice({ backend: server.backend, notifier: createPhoneNotifier() });
  return { ...server, server, phone: await startMail(device) };
}

async function sendPlan(device) {
  const id = await device.run(createDraft({}));
  await device.run(updateDraft(id, { to: [{ name: '', address: 'ann@x.org' }], subject: 'Plan' }));
  await device.run(sendDraft(id));
}

describe('new mail', () => {
  test('notifies once across tabs and restarts, and is dismissed when read', async () => {
    const { device, mailbox } = await createMailDevice({ messages: createMessages(2) });
    const { reference } = mailbox.addMessage({ subject: 'Lunch?' });
    mailbox.addMessage({ subject: 'Already read', unread: false });
    await advanceTime(POLL_INTERVAL_MS);
    const link = { noun: 'message', id: mailbox.accountId, params: { reference, folder: 'inbox' } };
    const requests = device.services.notifier.shownRequests;
    expect(requests).toMatchObject([{ kind: 'mail', title: 'Ada Sender', body: 'Lunch?', link }]);

    const tab = await (await device.openTab()).restart();
    await advanceTime(2 * POLL_INTERVAL_MS);
    expect([...listShown(device), ...listShown(tab)]).toHaveLength(1);
    mailbox.changeMessage('Lunch?', { unread: false });
    await advanceTime(POLL_INTERVAL_MS);
    expect([device, tab].flatMap(listDismissedIds)).toEqual([requests[0].scheduleId]);
  });

  test('the first sync, older pages and a resync are silent', async () => {
    const messages = createMessages(300, { stepMs: 1_000 });
    const { device, mailbox } = await createMailDevice({ messages });
    await advanceTime(POLL_INTERVAL_MS);
    expect(
      device.select((state) => state.mail.folders.get(mailbox.accountId).get('inbox').since),
    ).toBe(0);
    mailbox.expireCursors();
    await advanceTime(2 * POLL_INTERVAL_MS);
    expect(listShown(device)).toEqual([]);

    mailbox.addMessage({ subject: 'New' });
    await advanceTime(POLL_INTERVAL_MS);
    expect(listShown(device)).toEqual(['Ada Sender: New']);
  });

  test('mail that is moved back, marked unread or sent by the user is silent', async () => {
    const { device, mailbox } = await createMailDevice({
      messages: [
        ...createMessages(1),
        { subject: 'Read', unread: false },
        { subject: 'Old', folderId: 'archive', receivedAt: START_MS - 2 * HOUR_MS },
        { subject: 'Not junk', folderId: 'junk' },
      ],
    });
    mailbox.changeMessage('Mail 0', { folderId: 'archive' });
    await advanceTime(POLL_INTERVAL_MS);
    for (const subject of ['Mail 0', 'Old']) mailbox.changeMessage(subject, { folderId: 'inbox' });
    mailbox.addMessage({ subject: 'Note', from: { name: '', address: mailbox.address } });
    await device.watch({ folderId: 'junk' });
    await device.run(moveMessages([device.findMessage('Not junk', { folderId: 'junk' })], 'inbox'));
    await device.run(markMessages([device.findMessage('Read')], { unread: true }));
    await advanceTime(2 * POLL_INTERVAL_MS);
    expect(device.getUnreadCount()).toBe(5);
    expect(listShown(device)).toEqual([]);
  });

  test('many messages become one summary, and the app lock hides content', async () => {
    const { device, mailbox } = await createMailDevice({ label: 'Work' });
    for (const name of ['Ann', 'Bob', 'Bob', 'Cy', 'Di']) {
      await advanceTime(1_000);
      mailbox.addMessage({ from: { name, address: `${name}@x.org` } });
    }
    await advanceTime(POLL_INTERVAL_MS);
    await enableLock(device);
    mailbox.addMessage({ subject: 'Secret' });
    await advanceTime(POLL_INTERVAL_MS);
    expect(listShown(device)).toEqual([
      '5 new messages: From Di, Cy, Bob and others',
      'New message: In the inbox of Work',
    ]);
    expect(device.services.notifier.shownRequests[0].link.params).toEqual({
      account: mailbox.accountId,
    });
  });

  test('a muted account stays silent, also about that mail once it is switched on', async () => {
    const { device, mailboxes } = await createMailDevice({}, {});
    await device.run(setMailMuted(mailboxes[0].accountId, true));
    mailboxes.forEach((mailbox, index) => mailbox.addMessage({ subject: `For ${index}` }));
    await advanceTime(POLL_INTERVAL_MS);
    await device.run(setMailMuted(mailboxes[0].accountId, false));
    await advanceTime(POLL_INTERVAL_MS);
    expect(listShown(device)).toEqual(['Ada Sender: For 1']);
  });

  test('the background task notifies once, whatever a slow account does', async () => {
    const { phone, server, mailboxes, account } = await createPhone({}, {});
    const runBackgroundTask = terminatePhone(phone, THUNK_LOADERS);
    await advanceTime(3 * HOUR_MS);
    mailboxes[1].addMessage({ subject: 'Secret plan', receivedAt: START_MS + HOUR_MS });
    const deliverResponses = holdResponses(
      server,
      ({ accountId }) => accountId === mailboxes[0].accountId,
    );
    const { services } = await runBackgroundTask();
    expect(listShown(phone)).toEqual(['Ada Sender: Secret plan']);

    await deliverResponses();
    await runBackgroundTask();
    expect(listShown(phone)).toHaveLength(1);
    const sharedData = [
      services.storage.dump().device,
      services.logger.entries,
      account.listRecords('phones'),
    ];
    expect(JSON.stringify(sharedData)).not.toContain('Secret');
  });
});

describe('a snooze', () => {
  const UNTIL_MS = START_MS + HOUR_MS + 500;

  test('is planned for the minute in which its message returns, also without mail’s code', async () => {
    const { phone, mailbox } = await createPhone({ label: 'Work', messages: createMessages(1) });
    const message = phone.findMessage('Mail 0');
    await phone.run(snoozeMessages([message], UNTIL_MS));
    const requests = await listPlannedRequests(phone, 'mail');
    expect(requests).toMatchObject([
      {
        trigger: { fireAt: START_MS + HOUR_MS + MINUTE_MS },
        title: 'Back from snooze: Ada Sender',
        body: 'Mail 0',
        link: { id: mailbox.accountId, params: { reference: message.reference } },
      },
    ]);
    await terminatePhone(phone)();
    expect(await listPlannedRequests(phone, 'mail')).toEqual(requests);
  });

  test('follows the lock, other snoozes of its minute, the switch and its removal', async () => {
    const { phone, mailbox } = await createPhone({ label: 'Work', messages: createMessages(2) });
    const messages = [...phone.getList().messages];
    const listTexts = async () =>
      (await listPlannedRequests(phone, 'mail')).map(({ title, body }) => `${title}: ${body}`);
    await enableLock(phone);
    await phone.run(snoozeMessages(messages.slice(1), UNTIL_MS));
    expect(await listTexts()).toEqual(['Snoozed message: Back in the inbox of Work']);
    await phone.run(snoozeMessages(messages, UNTIL_MS));
    expect(await listTexts()).toEqual(['2 snoozed messages: Back in the inbox of Work']);
    await phone.run(setMailMuted(mailbox.accountId, true));
    expect(await listTexts()).toEqual([]);

    await phone.run(setMailMuted(mailbox.accountId, false));
    await phone.run(snoozeMessages(messages, null));
    await advanceTime(UNDO_TIMEOUT_MS);
    expect(await listTexts()).toEqual([]);
    expect(phone.getStoredValues('mailSnoozeTexts')).toEqual({});
  });

  test('from another device is planned by the background task', async () => {
    const { phone, backend } = await createPhone({ messages: createMessages(1) });
    const runBackgroundTask = terminatePhone(phone, THUNK_LOADERS);
    const laptop = await signInDevice({ backend }).then(startMail);
    await laptop.run(snoozeMessages([laptop.findMessage('Mail 0')], UNTIL_MS));
    await runBackgroundTask();
    expect(await listPlannedRequests(phone, 'mail')).toMatchObject([{ body: 'Mail 0' }]);
  });
});

describe('an unsent message', () => {
  test.each([
    ['providerRefused', ['A message wasn’t sent']],
    ['outcomeUnknown', ['A message may not have been sent']],
    ['sentWithoutCopy', []],
  ])('refused with %s notifies once per attempt', async (reason, titles) => {
    const { device, server } = await createMailDevice({});
    server.backend.callables.sendMail = throwReason(reason);
    await sendPlan(device);
    await advanceTime(MAIL.undoSendMs);
    const body = '“Plan” is in your Outbox. Open it to see why.';
    const link = { toolId: 'mail', params: { folder: 'outbox' } };
    const expectedRequests = titles.map((title) => ({ title, body, link }));
    expect(device.services.notifier.shownRequests).toMatchObject(expectedRequests);
    expect(await listPlannedRequests(device, 'mail')).toEqual([]);

    const restarted = await device.restart();
    expect(listShown(restarted)).toEqual([]);
    await restarted.run(retryCommand({ id: restarted.select(selectOutbox)[0].commandId }));
    expect(restarted.services.notifier.shownRequests).toMatchObject(expectedRequests);
  });

  test('has a warning planned until the background task sends it', async () => {
    const { phone, mailbox } = await createPhone({});
    await phone.setOnline(false);
    await sendPlan(phone);
    phone.services.appLifecycle.emit('background');
    expect(await listPlannedRequests(phone, 'mail')).toMatchObject([
      { title: 'A message is still in your Outbox', trigger: { fireAt: START_MS + 3 * MINUTE_MS } },
    ]);

    const runBackgroundTask = terminatePhone(phone, THUNK_LOADERS);
    await phone.setOnline(true);
    await runBackgroundTask();
    expect(mailbox.sentMessages).toHaveLength(1);
    expect(await listPlannedRequests(phone, 'mail')).toEqual([]);
    expect(listShown(phone)).toEqual([]);
  });

  test('that is sent as the app leaves loses its warning without a timer', async () => {
    const { phone, mailbox } = await createPhone({});
    await sendPlan(phone);
    expect(await listPlannedRequests(phone, 'mail')).toHaveLength(1);
    phone.services.appLifecycle.emit('background');
    await advanceTime();
    expect(mailbox.sentMessages).toHaveLength(1);
    expect(await phone.services.notifier.listPending()).toEqual([]);
  });

  test('that the background task finds refused notifies', async () => {
    const { phone, backend } = await createPhone({});
    await phone.setOnline(false);
    await sendPlan(phone);
    const runBackgroundTask = terminatePhone(phone, THUNK_LOADERS);
    backend.callables.sendMail = throwReason('providerRefused');
    await phone.setOnline(true);
    await advanceTime(MINUTE_MS);
    await runBackgroundTask();
    expect(listShown(phone)).toEqual([
      'A message wasn’t sent: “Plan” is in your Outbox. Open it to see why.',
    ]);
  });
});
