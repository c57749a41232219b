import { randomBytes } from 'node:crypto';
import { computeDigest } from '../../../database/computeDigest.js';
import { createFile, createRecipients } from '../../../mail/testSupport/createOutgoingMessage.js';
import { createSeed } from './seedMessages.js';
import { expectStored } from './testMailbox.js';

const digestFile = ({ name, content }) => `${name} ${computeDigest(content)}`;

export function describeSending(openMailbox) {
  test.each([
    ['a small attachment', 100],
    ['an attachment of 5 MB', 5_000_000],
  ])('sends a reply with Bcc and %s once, with one Sent copy', async (description, byteCount) => {
    const messageId = '<lunch@example.org>';
    const mailbox = await openMailbox([createSeed('Lunch', 0, { messageId })]);
    const [{ threadId, subject }] = await mailbox.listHeaders();
    const attachments = [
      createFile('Menü.bin', randomBytes(byteCount)),
      createFile('notes.txt', 'one\ntwo\r\n.\r\n', 'text/plain'),
    ];
    const result = await mailbox.send({
      subject: 'Re: Lunch',
      text: 'Grüße\n.\nSam',
      cc: createRecipients('ben@example.org'),
      bcc: createRecipients('hidden@example.org'),
      thread: { inReplyTo: messageId, references: [], threadId },
      attachments,
    });
    expect(result).toEqual({ rejectedAddresses: [] });

    const deliveries = await mailbox.callDriver('listDeliveries');
    const sentCopies = await mailbox.listStored('sent');
    expect([deliveries.length, sentCopies.length]).toEqual([1, 1]);
    const [{ recipients, raw }] = deliveries;
    expect(recipients.toSorted()).toEqual([
      'ana@example.org',
      'ben@example.org',
      'hidden@example.org',
    ]);
    expect(Buffer.from(raw, 'base64').includes('hidden@')).toBe(false);
    for (const copy of [...deliveries, ...sentCopies]) {
      expect({
        ...copy,
        raw: null,
        attachments: copy.attachments.map(digestFile).sort(),
      }).toMatchObject({
        from: mailbox.address,
        to: ['ana@example.org'],
        cc: ['ben@example.org'],
        subject: 'Re: Lunch',
        text: expect.stringContaining('Grüße\n.\nSam'),
        inReplyTo: messageId,
        references: [messageId],
        attachments: attachments.map(digestFile),
      });
    }
    const thread = await mailbox.call('listThread', { threadId, subject });
    expect(thread.map(({ folderId }) => folderId).sort()).toEqual(['inbox', 'sent']);
    expect(sentCopies[0].unread).toBe(false);
    await expectStored(mailbox, { drafts: [] });
  });

  test('sends to Bcc recipients alone', async () => {
    const mailbox = await openMailbox();
    await mailbox.send({ to: [], bcc: createRecipients('hidden@example.org') });
    expect(await mailbox.callDriver('listDeliveries')).toMatchObject([
      { recipients: ['hidden@example.org'], to: [], bcc: [] },
    ]);
  });

  test('sends a reply whose conversation was deleted', async () => {
    const messageId = '<lunch@example.org>';
    const mailbox = await openMailbox([createSeed('Lunch', 0, { messageId })]);
    const [{ threadId }] = await mailbox.listHeaders();
    await mailbox.callDriver('removeMessage', { subject: 'Lunch' });
    await mailbox.send({ thread: { inReplyTo: messageId, references: [], threadId } });
    expect(await mailbox.callDriver('listDeliveries')).toMatchObject([{ inReplyTo: messageId }]);
  });
}

export function describeSmtpRefusals(openMailbox) {
  const rejectedAddresses = ['unknown@example.org'];

  test('names a rejected recipient, and sends to the others', async () => {
    const mailbox = await openMailbox();
    const cc = createRecipients(...rejectedAddresses);
    expect(await mailbox.send({ cc })).toEqual({ rejectedAddresses });
    expect(await mailbox.callDriver('listDeliveries')).toMatchObject([
      { recipients: ['ana@example.org'] },
    ]);
    await expectStored(mailbox, { sent: ['Lunch'] });
  });

  test('stores no Sent copy if every recipient is rejected', async () => {
    const mailbox = await openMailbox();
    await expect(
      mailbox.send({ to: createRecipients(...rejectedAddresses) }),
    ).rejects.toMatchObject({
      reason: 'recipientsRejected',
      details: { rejectedAddresses },
    });
    await expectStored(mailbox, { sent: [] });
  });
}
