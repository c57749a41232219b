import { LIMITS } from '@daysheaf/config';
import {
  chooseMenuItem,
  expect,
  expectAccessible,
  getButton,
  getDialog,
  getTextbox,
} from '../pages/app.js';
import {
  attachFiles,
  expectDeliveries,
  getRecipientInput,
  sendAtOnce,
  writeMessage,
} from '../pages/compose.js';
import {
  createSeedMessage,
  expectServerFolder,
  getMessageRow,
  openMailbox,
  openMessage,
  test,
} from '../pages/mail.js';

const EMPTY_OUTBOX_TEXT = 'Nothing is waiting to be sent';

test('Undo reopens a message, and the tab warns until it is sent', async ({
  page,
  openInbox,
  connectMailbox,
}) => {
  const mailbox = await connectMailbox('google', { messages: [createSeedMessage('Welcome')] });
  await openInbox(page);
  await expect(getMessageRow(page, 'Welcome')).toBeVisible();
  const editor = await writeMessage(page, {
    to: '"Lee, Ann" <ann@example.org>;',
    subject: 'Lunch',
  });
  await getButton(editor, 'Cc/Bcc').click();
  await page.keyboard.type('fro');
  await expectAccessible(page);
  await editor.getByRole('option', { name: /Front Desk/ }).click();
  await page.keyboard.press('Control+Enter');
  await getButton(page, 'Undo').click();
  await expect(getTextbox(editor, 'Message')).toHaveValue('Text of Lunch');

  await getTextbox(editor, 'Subject').press('End');
  await page.keyboard.insertText('\r\nBcc: eve@example.org');
  await getButton(editor, 'Send').click();
  await expect(editor).toBeHidden();
  const [exitDialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  expect(exitDialog.type()).toBe('beforeunload');
  await exitDialog.dismiss();
  await expectDeliveries(mailbox, [
    { subject: 'Lunch Bcc: eve@example.org', recipients: ['ann@example.org', 'desk@example.org'] },
  ]);
});

test.describe('at phone width', () => {
  test.skip(({ hasTouch }) => !hasTouch, 'The behaviour does not depend on the width.');

  test('M1: an offline send survives a reload and a lost response', async ({
    page,
    openInbox,
    connectMailbox,
    setBackendReachable,
  }) => {
    const mailbox = await connectMailbox('imap', { savesSentCopy: true });
    await openInbox(page);
    await writeMessage(page, { to: 'ann@example.org', subject: 'Notes' });
    await attachFiles(page, { 'notes.txt': 'Grüße' });
    await expect(getButton(page, 'Remove notes.txt')).toBeVisible();
    await setBackendReachable(page, false);
    await sendAtOnce(page);
    await openMailbox(page, 'Outbox');
    await expect(page).toHaveURL(/outbox/);
    await page.reload();
    await expect(page.getByRole('group', { name: 'Notes' })).toContainText(/offline.*notes\.txt/);

    let isResponseLost = false;
    await page.route(
      '**/sendMail',
      async (route) => {
        await route.fetch();
        isResponseLost = true;
        await route.abort('internetdisconnected');
      },
      { times: 1 },
    );
    await setBackendReachable(page, true);
    await expect(page.getByText(EMPTY_OUTBOX_TEXT)).toBeVisible();
    expect(isResponseLost).toBe(true);
    const content = Buffer.from('Grüße').toString('base64');
    await expectDeliveries(mailbox, [{ attachments: [{ name: 'notes.txt', content }] }]);
    await expectServerFolder(mailbox, 'sent', [{ subject: 'Notes' }]);
  });

  test('M2, M5: a reply is from the receiving account, and outlives its tab', async ({
    page,
    context,
    openInbox,
    connectMailbox,
  }) => {
    const sender = await connectMailbox('imap');
    const receiver = await connectMailbox('microsoft');
    await openInbox(page);
    await writeMessage(page, { to: receiver.address, subject: 'Meeting' });
    await sendAtOnce(page);
    await getButton(await openMessage(page, 'Meeting'), 'Reply').click();
    await expect(getTextbox(page, 'Message')).toBeFocused();
    await page.keyboard.type('See you at 9');

    const tab = await context.newPage();
    await tab.goto('/mail?folder=drafts');
    await page.close();
    await getMessageRow(tab, 'Re: Meeting').click();
    await expect(getButton(tab, `From: ${receiver.address}`)).toBeVisible();
    await expect(getTextbox(tab, 'Message')).toHaveValue('See you at 9');
    await sendAtOnce(tab);
    const [{ messageId }] = await sender.call('listDeliveries');
    await expectDeliveries(receiver, [
      { from: receiver.address, to: [sender.address], inReplyTo: messageId },
    ]);
  });
});

test.describe('at desktop width', () => {
  test.skip(({ hasTouch }) => hasTouch, 'The behaviour does not depend on the width.');

  test('names an invalid recipient, an oversized file and a rejected address', async ({
    page,
    openInbox,
    connectMailbox,
  }) => {
    const mailbox = await connectMailbox('imap');
    await openInbox(page);
    const editor = await writeMessage(page, {
      to: 'ann@example.org, unknown@example.org, bob@',
      subject: 'Party',
    });
    await getButton(editor, 'Send').click();
    await expect(editor).toContainText('“bob@” isn’t a valid email address.');
    await attachFiles(page, { 'film.txt': Buffer.alloc(LIMITS.mailAttachmentBytes + 1) });
    await expect(editor).toContainText(
      '“film.txt” couldn’t be attached. Attachments can total up to 20 MB.',
    );
    await expectAccessible(page);
    await getButton(editor, 'Remove bob@').click();
    await sendAtOnce(page);

    await getButton(page, 'Outbox').click();
    const card = page.getByRole('group', { name: 'Party' });
    await expect(card).toContainText('Sent to everyone except unknown@example.org');
    await expectAccessible(page);
    await getButton(card, 'Edit').click();
    await getButton(editor, 'Edit unknown@example.org').click();
    await getRecipientInput(editor, 'To').fill('cy@example.org');
    await sendAtOnce(page);
    const text = expect.stringContaining('Text of Party');
    await expectDeliveries(mailbox, [
      { recipients: ['ann@example.org'], text },
      { recipients: ['cy@example.org'], text },
    ]);
  });

  test('warns before it repeats a send whose outcome is unknown', async ({
    page,
    openInbox,
    connectMailbox,
  }) => {
    const mailbox = await connectMailbox('imap');
    await mailbox.call('setFault', { service: 'send', fault: 'lostResponse' });
    await openInbox(page);
    await writeMessage(page, { to: 'ann@example.org', subject: 'Offer' });
    await sendAtOnce(page);
    await openMailbox(page, 'Outbox');
    await getButton(page, 'Send again').click();
    await expectDeliveries(mailbox, [{ subject: 'Offer' }]);
    await getButton(getDialog(page, 'This message may have arrived'), 'Send again anyway').click();
    await expect(page.getByText(EMPTY_OUTBOX_TEXT)).toBeVisible();
    await expectDeliveries(mailbox, [{ subject: 'Offer' }, { subject: 'Offer' }]);
  });

  test('keeps a signed draft until it is discarded', async ({
    page,
    openInbox,
    connectMailbox,
  }) => {
    await connectMailbox('imap', {
      messages: [
        createSeedMessage('Welcome'),
        createSeedMessage('Hello', 2, { from: 'Fred <fred@example.org>' }),
      ],
    });
    await openInbox(page);
    await expect(getMessageRow(page, 'Hello')).toBeVisible();
    await getButton(page, 'Mailboxes').click();
    await page.getByRole('button', { name: /signature/i }).click();
    await getTextbox(page, 'Signature').fill('Sam');
    await getButton(page, 'Save').click();
    await expect(getTextbox(page, 'Signature')).toBeHidden();
    await page.goto('/mail?folder=drafts');

    await getButton(page, 'New message').click();
    await expect(getRecipientInput(page, 'To')).toBeFocused();
    await page.keyboard.type('fr');
    await expect(page.getByRole('option')).toHaveText([/Front Desk/, /Fred/]);
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await getTextbox(page, 'Subject').press('Tab');
    await page.keyboard.type('Hi');
    await expect(getTextbox(page, 'Message')).toHaveValue('Hi\n\n-- \nSam');
    await getButton(page, 'Send').click();
    await getButton(getDialog(page, 'Send without a subject?'), 'Keep editing').click();
    const draftUrl = page.url();
    await getButton(page, 'Close').click();
    await expect(page.getByText('Saved to Drafts')).toBeVisible();
    await expect(getMessageRow(page, '(No subject)')).toContainText('To: Fred');

    await chooseMenuItem(page, 'Sign out');
    await expect(getDialog(page, 'Sign out?')).toContainText('deletes 1 unsent message');
    await page.goto(draftUrl);
    await getButton(page, 'Discard').click();
    await expect(page.getByText('Draft discarded')).toBeVisible();
    await page.goto(draftUrl);
    await expect(page.getByText('This draft isn’t here')).toBeVisible();
  });
});
