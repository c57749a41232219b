import { randomBytes, randomUUID } from 'node:crypto';
import { LIMITS } from '@daysheaf/config';
import { readAccount } from '../accounts/testSupport/accountClient.js';
import { computeDigest } from '../database/computeDigest.js';
import { createSeed } from '../providers/testSupport/mail/seedMessages.js';
import { getOutcome } from '../testSupport/backendClient.js';
import { connectTestMailbox } from './testSupport/connectTestMailbox.js';
import { createFile, createRecipients } from './testSupport/createOutgoingMessage.js';

// Each test has its own user, so this also shows that users do not share send records.
const commandId = randomUUID();

test.each([
  ['imap', { savesSentCopy: true }],
  ['imap', {}],
  ['google', {}],
  ['microsoft', {}],
])(
  'M1: a repeated send at %s %j gives one delivery and one Sent copy',
  async (provider, options) => {
    const mailbox = await connectTestMailbox(provider, [], options);
    expect(await mailbox.send({}, commandId)).toEqual({});
    expect(await mailbox.send({}, commandId)).toEqual({});
    expect(await mailbox.countDeliveries()).toBe(1);
    expect(await mailbox.callDriver('listMessages', { folder: 'sent' })).toHaveLength(1);
  },
);

test.each([
  ['serverError', ['providerUnavailable', 'accepted'], 1],
  ['lostResponse', ['outcomeUnknown', 'outcomeUnknown'], 1],
  ['quota', ['sendLimitReached', 'sendLimitReached'], 0],
])('a send with one %s and its repeat give %j', async (fault, expectedOutcomes, deliveryCount) => {
  const mailbox = await connectTestMailbox('imap');
  const send = () => getOutcome(mailbox.send({}, commandId));
  await mailbox.callDriver('setFault', { service: 'send', fault });
  expect([await send(), await send()]).toEqual(expectedOutcomes);
  expect(await mailbox.countDeliveries()).toBe(deliveryCount);
});

test.each([
  ['partlyRejected', 'ana@example.org', [1, 2], 1],
  ['recipientsRejected', 'unknown@example.org', [0, 1, 2], 0],
])(
  '%s names the same recipients at each repeat',
  async (reason, address, rejectedIndexes, deliveryCount) => {
    const mailbox = await connectTestMailbox('imap');
    const fields = {
      to: createRecipients(address),
      cc: createRecipients('Unknown@Example.net'),
      bcc: createRecipients('unknown@müller.test'),
    };
    await expect(mailbox.send(fields, commandId)).rejects.toMatchObject({
      reason,
      rejectedIndexes,
    });
    await expect(mailbox.send(fields, commandId)).rejects.toMatchObject({
      reason,
      rejectedIndexes,
    });
    expect(await mailbox.countDeliveries()).toBe(deliveryCount);
  },
);

test('sends 20 MB of attachments, which download in chunks', async () => {
  const mailbox = await connectTestMailbox('google');
  const file = createFile('video.mp4', randomBytes(LIMITS.mailAttachmentBytes), 'video/mp4');
  await mailbox.send({ attachments: [file] });

  const [target] = await mailbox.listTargets('sent');
  const readChunk = (offset) => mailbox.read('attachment', { target, index: 0, offset });
  const firstChunk = await readChunk(0);
  const lastChunk = await readChunk(firstChunk.nextOffset);
  expect(lastChunk.nextOffset).toBeNull();
  expect(computeDigest(firstChunk.content + lastChunk.content)).toBe(computeDigest(file.content));
});

describe('a forward from another account', () => {
  const file = createFile('plan.pdf', randomBytes(1_000), 'application/pdf');
  let sourceMailbox;
  let mailbox;
  let source;
  beforeEach(async () => {
    sourceMailbox = await connectTestMailbox('imap', [
      createSeed('Plan', 0, { attachments: [file] }),
    ]);
    const { user, accountId } = sourceMailbox;
    mailbox = await connectTestMailbox('microsoft', [], { user });
    const [target] = await sourceMailbox.listTargets();
    source = { accountId, target, attachmentIndexes: [0], preamble: 'Forwarded' };
  });

  test('keeps its outcome when the source is gone and the account needs reconnecting', async () => {
    await mailbox.send({ source }, commandId);
    await sourceMailbox.callDriver('removeMessage', { subject: 'Plan' });
    expect(await getOutcome(mailbox.send({ source }))).toBe('sourceNotFound');
    await mailbox.callDriver('revokeAccess');
    expect(await getOutcome(mailbox.send())).toBe('needsReauth');

    expect(await mailbox.send({ source }, commandId)).toEqual({});
    expect(await mailbox.callDriver('listDeliveries')).toMatchObject([
      {
        from: mailbox.address,
        text: expect.stringContaining('Forwarded\n\nHello'),
        attachments: [{ name: file.name, content: file.content }],
      },
    ]);
  });

  test("cannot name another user's account", async () => {
    const otherMailbox = await connectTestMailbox('imap');
    expect(await getOutcome(otherMailbox.send({ source }))).toBe('sourceNotFound');
    expect(await otherMailbox.countDeliveries()).toBe(0);
  });

  test("marks only the source's account if its access is revoked", async () => {
    await sourceMailbox.callDriver('revokeAccess');
    expect(await getOutcome(mailbox.send({ source }))).toBe('sourceNeedsReauth');
    const accounts = [sourceMailbox, mailbox].map(({ user, accountId }) =>
      readAccount({ uid: user.uid, accountId }),
    );
    expect(await Promise.all(accounts)).toMatchObject([
      { status: 'needsReauth' },
      { status: 'ok' },
    ]);
  });
});
