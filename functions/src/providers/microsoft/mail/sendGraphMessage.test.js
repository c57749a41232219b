import { randomBytes, randomUUID } from 'node:crypto';
import { ServiceError } from '@daysheaf/core';
import { computeDigest } from '../../../database/computeDigest.js';
import { composeMessage } from '../../../mail/composeMessage.js';
import {
  createFile,
  createOutgoingMessage,
  createRecipients,
} from '../../../mail/testSupport/createOutgoingMessage.js';
import { expectStored } from '../../testSupport/mail/testMailbox.js';
import { setUpGraphMail } from './testSupport/setUpGraphMail.js';

const { openMailbox } = setUpGraphMail();

// In Base64 twice, this exceeds the limit of `sendMail`.
const DRAFT_FIELDS = { attachments: [createFile('scan.bin', randomBytes(2_300_000))] };

const summariseFile = ({ name, content }) => `${name} ${computeDigest(content)}`;

test('sends attachments below, at and above the minimum size of an upload session', async () => {
  const mailbox = await openMailbox();
  const attachments = [10, 3_000_000, 3_300_000].map((size) =>
    createFile(`${size}.bin`, randomBytes(size)),
  );
  await mailbox.send({ attachments, bcc: createRecipients('kim@example.org') });
  const [delivery] = await mailbox.callDriver('listDeliveries');
  expect(delivery.recipients).toEqual(['ana@example.org', 'kim@example.org']);
  expect(delivery.attachments.map(summariseFile)).toEqual(attachments.map(summariseFile));
  expect(mailbox.requests.filter(({ method }) => method === 'PUT')).toHaveLength(2);
  await expectStored(mailbox, { sent: ['Lunch'], drafts: [] });
});

test('removes the draft of a refused send', async () => {
  const mailbox = await openMailbox();
  await mailbox.callDriver('setFault', { service: 'send', fault: 'quota' });
  await expect(mailbox.send(DRAFT_FIELDS)).rejects.toMatchObject({ reason: 'sendLimitReached' });
  await expectStored(mailbox, { sent: [], drafts: [] });
});

test('reports an expired upload session as transient, not as needsReauth', async () => {
  const mailbox = await openMailbox();
  mailbox.interceptRequests(({ method }) => {
    if (method === 'PUT') throw new ServiceError('needsReauth', 'Status 401.');
  });
  const attachments = [createFile('scan.bin', randomBytes(3_200_000))];
  await expect(mailbox.send({ attachments })).rejects.toMatchObject({
    reason: 'providerUnavailable',
  });
  await expectStored(mailbox, { sent: [], drafts: [] });
});

test('removes the draft whose id an earlier attempt never received', async () => {
  const mailbox = await openMailbox();
  const message = await composeMessage({
    address: mailbox.address,
    commandId: randomUUID(),
    message: createOutgoingMessage(DRAFT_FIELDS),
    nowMs: Date.now(),
  });
  await mailbox.callDriver('setFault', { service: 'mail', fault: 'lostResponse' });
  await expect(mailbox.call('sendMessage', message)).rejects.toMatchObject({
    reason: 'providerUnavailable',
  });
  await mailbox.call('sendMessage', message);
  await expectStored(mailbox, { sent: ['Lunch'], drafts: [] });
});

test('confirms a send by its Sent copy when the response is lost', async () => {
  const mailbox = await openMailbox();
  await mailbox.callDriver('setFault', { service: 'send', fault: 'lostResponse' });
  expect(await mailbox.send(DRAFT_FIELDS)).toEqual({ rejectedAddresses: [] });
  await expectStored(mailbox, { sent: ['Lunch'], drafts: [] });
});

test('keeps a draft that Graph may still be sending', async () => {
  const mailbox = await openMailbox();
  await mailbox.callDriver('setFault', { service: 'send', fault: 'serverError' });
  await expect(mailbox.send(DRAFT_FIELDS)).rejects.toMatchObject({ reason: 'outcomeUnknown' });
  await expectStored(mailbox, { sent: [], drafts: ['Lunch'] });
});
