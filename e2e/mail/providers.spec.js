import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, getButton, getDialog } from '../pages/app.js';
import {
  createSeedMessage,
  expectServerFolder,
  expectSubjects,
  getMessageFrame,
  leaveAndReturn,
  openMailbox,
  openMessage,
  test,
} from '../pages/mail.js';

const MESSAGE_ID = '<lease@example.org>';
const FILE = { name: 'Mietvertrag für März.pdf', content: randomBytes(3_000).toString('base64') };

async function sendDraft(page, title, fields) {
  const editor = getDialog(page, title);
  for (const [label, text] of Object.entries(fields)) {
    await editor.getByLabel(label, { exact: true }).fill(text);
  }
  await getButton(editor, 'Send').click();
  await expect(editor).toBeHidden();
  await getButton(page, 'Undo').click({ trial: true });
}

for (const provider of ['google', 'microsoft', 'imap']) {
  test(`reads, answers, forwards and archives with ${provider}`, async ({
    page,
    openInbox,
    connectMailbox,
  }) => {
    const attachments = [{ ...FILE, contentType: 'application/pdf' }];
    const mailbox = await connectMailbox(provider, {
      messages: [createSeedMessage('Lease', 5, { messageId: MESSAGE_ID, attachments })],
    });
    await openInbox(page);

    const pane = await openMessage(page, 'Lease');
    await expect(getMessageFrame(page).getByText('Text of Lease')).toBeVisible();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(pane, `Save ${FILE.name}`).click(),
    ]);
    expect(await readFile(await download.path(), 'base64')).toBe(FILE.content);

    await getButton(pane, 'Reply').click();
    await sendDraft(page, 'Reply', { Message: 'Signed, thank you.' });
    await getButton(pane, 'Forward').click();
    await sendDraft(page, 'Forward', { To: 'notary@example.net', Message: 'For your records.' });
    await getButton(pane, 'Archive').click();
    await expectSubjects(page, []);
    await leaveAndReturn(page);

    await expectServerFolder(mailbox, 'archive', [{ subject: 'Lease', unread: false }]);
    await expectServerFolder(mailbox, 'inbox', []);
    await openMailbox(page, 'Sent');
    const expectedMessages = [
      {
        subject: 'Fwd: Lease',
        to: ['notary@example.net'],
        text: expect.stringMatching(/^For your records.*Text of Lease/s),
        attachments: [FILE],
      },
      {
        subject: 'Re: Lease',
        from: mailbox.address,
        to: ['desk@example.org'],
        text: expect.stringMatching(/^Signed, thank you.*> Text of Lease/s),
        inReplyTo: MESSAGE_ID,
        references: [MESSAGE_ID],
        attachments: [],
      },
    ];
    const listBySubject = async (...call) =>
      (await mailbox.call(...call)).sort((left, right) =>
        left.subject.localeCompare(right.subject),
      );
    await expect
      .poll(() => listBySubject('listMessages', { folder: 'sent' }))
      .toMatchObject(expectedMessages);
    expect(await listBySubject('listDeliveries')).toMatchObject(expectedMessages);
    await expect(page.getByRole('checkbox', { name: /^Select (Re|Fwd): Lease/ })).toHaveCount(2);
  });
}
