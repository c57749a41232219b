import { DAY_MS, LIMITS, MAIL, MINUTE_MS } from '@daysheaf/config';
import { deriveDraft } from '@daysheaf/core/mail';
import {
  countUnsentMail,
  disconnectAccount,
  retryCommand,
  saveRecords,
  selectRefusedCommands,
} from '../../../index.js';
import { recordChanges, throwReason } from '../../testSupport/connectedCalendars.js';
import { createMailDevice } from '../../testSupport/mailDevices.js';
import { advanceTime, useFakeTime } from '../../testSupport/testDevices.js';
import {
  addAttachments,
  closeDraft,
  createDraft,
  discardDraft,
  loadMessage,
  markMessages,
  removeAttachment,
  saveDraft,
  selectDraft,
  selectDrafts,
  selectMessageBody,
  selectOutbox,
  sendDraft,
  updateDraft,
  withdrawMessage,
} from '../index.js';

useFakeTime();

const [ANN, BOB, CY] = ['ann', 'bob', 'cy'].map((name) => ({ name, address: `${name}@x.org` }));
const FILE = {
  name: 'a.txt',
  contentType: 'text/plain',
  byteCount: 6,
  readBase64: async () => 'c2VjcmV0',
};

const listDraftSubjects = (device) => device.select(selectDrafts).map(({ subject }) => subject);
const listStatuses = (device) => device.select(selectOutbox).map(({ status }) => status);
const isExitPrevented = (device) => device.services.appLifecycle.isExitPrevented();

async function writeDraft(device, changes) {
  const id = await device.run(createDraft({}));
  await device.run(updateDraft(id, { to: [ANN], subject: 'Plan', ...changes }));
  return id;
}

async function createDraftingDevice(changes, mailboxOptions = [{}]) {
  const context = await createMailDevice(...mailboxOptions);
  const { callables } = context.server.backend;
  const deliverMail = callables.sendMail;
  const sendMail = jest.spyOn(callables, 'sendMail');
  return { ...context, deliverMail, sendMail, id: await writeDraft(context.device, changes) };
}

describe('drafts', () => {
  test('M5: what was typed survives the end of the process', async () => {
    const { device, mailboxes, id } = await createDraftingDevice({}, [{}, {}]);
    const { accountId } = mailboxes[1];
    device.dispatch(updateDraft(id, { accountId }));
    const texts = recordChanges(device, () => device.select(selectDraft, id).text);
    const typedTexts = ['See', 'See you', 'See you at 9'];
    const broadcast = jest.spyOn(device.services.tabCoordinator, 'broadcast');
    typedTexts.forEach((text) => device.dispatch(updateDraft(id, { text })));
    await device.run(updateDraft(id, { typedRecipients: { cc: 'bo' } }));
    expect(texts).toEqual(typedTexts);
    expect(broadcast).toHaveBeenCalledTimes(1);

    expect((await device.restart()).select(selectDraft, id)).toMatchObject({
      accountId,
      to: [ANN],
      typedRecipients: { to: '', cc: 'bo' },
      text: 'See you at 9',
    });
  });

  test('two tabs keep each other’s drafts and fields', async () => {
    const { device, id } = await createDraftingDevice();
    const tab = await device.openTab();
    await writeDraft(tab, { subject: 'Other' });
    await advanceTime(1);
    await Promise.all([
      tab.dispatch(updateDraft(id, { text: 'Hi' })),
      device.dispatch(updateDraft(id, { cc: [BOB] })),
    ]);
    await advanceTime();
    for (const instance of [device, tab]) {
      expect(listDraftSubjects(instance)).toEqual(['Plan', 'Other']);
      expect(instance.select(selectDraft, id)).toMatchObject({ text: 'Hi', cc: [BOB] });
    }
  });

  test('an untouched draft is not listed, and goes when it is closed or abandoned', async () => {
    const { device } = await createMailDevice({});
    const id = await device.run(createDraft({ subject: 'Closed' }));
    expect(await device.run(closeDraft(id))).toBe(false);
    expect(device.getStoredValues('mailDraft')).toEqual({});

    await device.run(createDraft({ subject: 'Abandoned' }));
    expect(listDraftSubjects(device)).toEqual([]);
    expect(await device.run(countUnsentMail())).toBe(0);
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(MINUTE_MS);
    expect(device.getStoredValues('mailDraft')).toEqual({});
  });

  test('after a failed write, the text waits for a retry and closing the tab warns', async () => {
    const { device, id } = await createDraftingDevice();
    device.services.storage.failWrites('storageFull');
    for (const thunk of [updateDraft(id, { text: 'Hi' }), sendDraft(id)]) {
      await expect(device.run(thunk)).rejects.toMatchObject({ reason: 'storageFull' });
    }
    expect(isExitPrevented(device)).toBe(true);

    device.services.storage.failWrites(null);
    await device.run(saveDraft(id));
    expect(isExitPrevented(device)).toBe(false);
    expect((await device.restart()).select(selectDraft, id).text).toBe('Hi');
  });

  test('a discarded draft returns on Undo, or else goes with its attachments', async () => {
    const { device, id } = await createDraftingDevice();
    await device.run(addAttachments(id, [FILE]));
    const { undoThunk } = await device.run(discardDraft(id));
    expect(listDraftSubjects(device)).toEqual([]);
    await device.run(undoThunk);
    await advanceTime(3 * MINUTE_MS);
    expect(device.select(selectDrafts)).toMatchObject([{ id, hasAttachments: true }]);

    await device.run(discardDraft(id));
    await advanceTime(3 * MINUTE_MS);
    expect(device.getStoredValues('mailDraft')).toEqual({});
  });

  test('an oversized file is named and not read, and a removed one leaves storage', async () => {
    const { device, id } = await createDraftingDevice();
    const video = { name: 'b.mov', byteCount: LIMITS.mailAttachmentBytes, readBase64: jest.fn() };
    await expect(device.run(addAttachments(id, [FILE, video, FILE]))).rejects.toMatchObject({
      details: { explanation: '“b.mov” couldn’t be attached. Attachments can total up to 20 MB.' },
    });
    expect(video.readBase64).not.toHaveBeenCalled();

    const [removedFile, keptFile] = device.select(selectDraft, id).attachments;
    await device.run(removeAttachment(id, removedFile));
    expect(device.select(selectDraft, id).attachments).toEqual([keptFile]);
    expect(Object.keys(device.getStoredValues('mailDraftParts'))).toHaveLength(1);
  });

  test('the name and the signature follow the sending account', async () => {
    const { device, mailboxes } = await createMailDevice({}, {});
    const records = ['Home', 'Work'].map((name, index) => ({
      collection: 'mailSettings',
      id: mailboxes[index].accountId,
      fields: { senderName: name, signature: name },
    }));
    await device.run(saveRecords(records));
    const id = await device.run(createDraft({ accountId: records[0].id, to: [ANN], text: 'Hi' }));
    expect(device.select(selectDraft, id).text).toBe('Hi\n\n-- \nHome');
    await device.run(updateDraft(id, { accountId: records[1].id }));
    await device.run(sendDraft(id, { holdMs: 0 }));
    expect(mailboxes[1].sentMessages).toMatchObject([
      { senderName: 'Work', text: 'Hi\n\n-- \nWork' },
    ]);
  });
});

describe('sending', () => {
  test('M1: an offline send survives a restart and a lost response, and arrives once', async () => {
    const { device, mailbox, sendMail, deliverMail, id } = await createDraftingDevice();
    await device.run(addAttachments(id, [FILE]));
    await device.setOnline(false);
    await device.run(sendDraft(id));
    await advanceTime(MAIL.undoSendMs);
    expect(device.select(selectOutbox)).toMatchObject([
      { status: 'queued', waitReason: 'offline' },
    ]);
    expect(device.getStoredValues('commands').commands).not.toMatch(/c2VjcmV0|Plan/);
    expect(await device.run(countUnsentMail())).toBe(1);

    const restarted = await device.restart();
    const draftLists = recordChanges(restarted, listDraftSubjects);
    sendMail.mockImplementationOnce((...parameters) => {
      deliverMail(...parameters);
      throwReason('unavailable')();
    });
    await restarted.setOnline(true);
    expect(isExitPrevented(restarted)).toBe(true);
    await advanceTime(MINUTE_MS);

    expect(sendMail).toHaveBeenCalledTimes(2);
    expect(mailbox.sentMessages).toMatchObject([{ attachments: [{ content: 'c2VjcmV0' }] }]);
    expect(mailbox.listMessages('sent')).toHaveLength(1);
    expect([listStatuses(restarted), draftLists]).toEqual([[], []]);
    expect(restarted.getStoredValues('mailDraft')).toEqual({});
    expect(isExitPrevented(restarted)).toBe(false);
  });

  test('Undo returns the draft, and leaving the app sends at once', async () => {
    const { device, mailbox, id } = await createDraftingDevice();
    await device.run(sendDraft(id));
    await advanceTime(MAIL.undoSendMs - 1);
    expect([listStatuses(device), listDraftSubjects(device)]).toEqual([['held'], []]);
    await device.run(withdrawMessage(id));
    await advanceTime(MINUTE_MS);
    expect([mailbox.sentMessages, listDraftSubjects(device)]).toEqual([[], ['Plan']]);

    await device.run(sendDraft(id));
    device.services.appLifecycle.emit('background');
    await advanceTime();
    expect(mailbox.sentMessages).toHaveLength(1);
    await expect(device.run(withdrawMessage(id))).rejects.toMatchObject({ reason: 'alreadySent' });
  });

  test('presses in two tabs send once, and no tab lists the draft again', async () => {
    const { device, mailbox, id } = await createDraftingDevice();
    const tab = await device.openTab();
    await Promise.all([device, device, tab].map(({ dispatch }) => dispatch(sendDraft(id))));
    await advanceTime();
    const draftLists = [device, tab].map((instance) => recordChanges(instance, listDraftSubjects));
    await advanceTime(MINUTE_MS);
    await expect(tab.run(sendDraft(id))).rejects.toMatchObject({ reason: 'notFound' });
    expect(mailbox.sentMessages).toHaveLength(1);
    expect(draftLists).toEqual([[], []]);
  });

  test('an invalid recipient keeps the draft out of the Outbox', async () => {
    const { device, id } = await createDraftingDevice({ typedRecipients: { bcc: 'bob@' } });
    await expect(device.run(sendDraft(id))).rejects.toMatchObject({ reason: 'invalidArgument' });
    expect([listStatuses(device), listDraftSubjects(device)]).toEqual([[], ['Plan']]);
  });

  test('a partly rejected message is edited for those who did not get it', async () => {
    const { device, sendMail, id } = await createDraftingDevice({ cc: [BOB], bcc: [CY] });
    sendMail.mockImplementation(throwReason('partlyRejected', { rejectedIndexes: [2] }));
    await device.run(sendDraft(id, { holdMs: 0 }));
    const failure = { reason: 'partlyRejected', addresses: [CY.address] };
    expect(device.select(selectOutbox)).toMatchObject([{ status: 'failed', failure }]);
    expect(device.select(selectRefusedCommands)).toEqual([]);

    await device.run(withdrawMessage(id));
    expect(device.select(selectDraft, id)).toMatchObject({
      to: [],
      cc: [],
      bcc: [CY],
      sendFailure: failure,
    });
  });

  test('an unknown outcome is sent again only on request', async () => {
    const { device, mailbox, sendMail, id } = await createDraftingDevice();
    sendMail.mockImplementationOnce(throwReason('outcomeUnknown'));
    await device.run(sendDraft(id));
    await advanceTime(10 * MINUTE_MS);
    const [entry] = device.select(selectOutbox);
    expect(entry).toMatchObject({ status: 'unknown', mayHaveArrived: true });
    expect(sendMail).toHaveBeenCalledTimes(1);

    await device.run(retryCommand({ id: entry.commandId }));
    expect(mailbox.sentMessages).toMatchObject([{ subject: 'Plan' }]);
  });

  test('a message whose attachment has left storage is not sent without it', async () => {
    const { device, sendMail, id } = await createDraftingDevice();
    await device.run(addAttachments(id, [FILE]));
    const [key] = Object.keys(device.getStoredValues('mailDraftParts'));
    await device.services.storage.openScope('user-uid-1').update([], () => ({ [key]: null }));
    await device.run(sendDraft(id, { holdMs: 0 }));
    expect(device.select(selectOutbox)).toMatchObject([{ failure: { reason: 'contentMissing' } }]);
    expect(sendMail).not.toHaveBeenCalled();
  });

  test('a send that keeps failing does not delay the account’s other commands', async () => {
    const { device, mailbox, sendMail, id } = await createDraftingDevice({}, [
      { messages: [{ subject: 'News' }] },
    ]);
    sendMail.mockImplementation(throwReason('hostUnreachable'));
    await device.run(sendDraft(id, { holdMs: 0 }));
    await device.run(markMessages([device.findMessage('News')], { flagged: true }));
    expect(mailbox.listMessages('inbox')).toMatchObject([{ flagged: true }]);
    expect(device.select(selectOutbox)).toMatchObject([
      { status: 'queued', waitReason: 'hostUnreachable' },
    ]);

    await expect(device.run(withdrawMessage(id))).rejects.toMatchObject({ reason: 'alreadySent' });
    await device.run(withdrawMessage(id, { mayHaveArrived: true }));
    expect(listDraftSubjects(device)).toEqual(['Plan']);
  });

  test('an unsent message of a disconnected account becomes a draft for another one', async () => {
    const { device, mailboxes, id } = await createDraftingDevice({}, [{}, {}]);
    await device.run(sendDraft(id));
    await device.run(disconnectAccount(mailboxes[0].accountId));
    expect([listStatuses(device), listDraftSubjects(device)]).toEqual([[], ['Plan']]);
    await expect(device.run(sendDraft(id))).rejects.toMatchObject({ reason: 'invalidArgument' });

    await device.run(updateDraft(id, { accountId: mailboxes[1].accountId }));
    await device.run(sendDraft(id, { holdMs: 0 }));
    expect(mailboxes[1].sentMessages).toMatchObject([{ subject: 'Plan' }]);
  });

  test('a provider’s draft moves to the trash once its copy is sent', async () => {
    const attachments = [{ name: 'a.txt', contentType: 'text/plain', content: 'YQ==' }];
    const { device, mailbox } = await createMailDevice({
      messages: [{ subject: 'Old', folderId: 'drafts', to: [ANN], attachments }],
    });
    await device.watch({ folderId: 'drafts' });
    const message = device.findMessage('Old', { folderId: 'drafts' });
    await device.run(loadMessage(message));
    const { body } = device.select(selectMessageBody, message);
    const id = await device.run(createDraft(deriveDraft('continue', { message, body })));
    await device.run(sendDraft(id));
    expect(device.listSubjects({ folderId: 'drafts' })).toEqual(['Old']);

    await advanceTime(MINUTE_MS);
    expect(mailbox.sentMessages).toMatchObject([
      { to: [ANN], source: { attachmentIndexes: [0], preamble: null } },
    ]);
    expect(mailbox.listMessages('trash')).toMatchObject([{ subject: 'Old' }]);
  });
});
