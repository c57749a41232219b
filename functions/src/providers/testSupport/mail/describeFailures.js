import { TRANSIENT_COMMAND_REASONS } from '@daysheaf/config';
import { createSeeds } from './seedMessages.js';
import { expectStored } from './testMailbox.js';

const RETRY_REASONS = TRANSIENT_COMMAND_REASONS.filter((reason) => reason !== 'needsReauth');

const getReason = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.reason ?? error.message,
  );

/** Opens a mailbox with `listReasons`, which runs each kind of request and gives their outcomes. */
async function openWithRequests(openMailbox) {
  const mailbox = await openMailbox(createSeeds([1]));
  const { cursor } = await mailbox.listPage();
  const targets = await mailbox.listTargets();
  const startRequests = () => [
    mailbox.call('verify'),
    mailbox.call('listFolders'),
    mailbox.listPage({ folderId: 'archive' }),
    mailbox.call('listChanges', { folderId: 'inbox', cursor, since: 0 }),
    mailbox.call('readMessage', targets[0]),
    mailbox.search('Hello'),
    mailbox.call('markMessages', { targets, unread: false }),
    mailbox.call('moveMessages', { targets, folderId: 'trash' }),
  ];
  return { ...mailbox, listReasons: () => Promise.all(startRequests().map(getReason)) };
}

export function describeFailures(openMailbox) {
  test('gives needsReauth for every request after access is revoked', async () => {
    const mailbox = await openWithRequests(openMailbox);
    await mailbox.call('verify');
    await mailbox.callDriver('revokeAccess');
    const reasons = [...(await mailbox.listReasons()), await getReason(mailbox.send())];
    expect(reasons).toEqual(reasons.map(() => 'needsReauth'));
    expect(await mailbox.callDriver('listDeliveries')).toEqual([]);
  });

  test('gives outcomeUnknown for a lost send response, and does not send again', async () => {
    const mailbox = await openMailbox();
    await mailbox.callDriver('setFault', { service: 'send', fault: 'lostResponse' });
    expect(await getReason(mailbox.send())).toBe('outcomeUnknown');
    expect(await mailbox.callDriver('listDeliveries')).toHaveLength(1);
  });

  test.each([
    ['quota', ['sendLimitReached']],
    ['rateLimit', RETRY_REASONS],
    // An SMTP reply is a refusal, but an HTTP 5xx can follow an accepted send.
    ['serverError', [...RETRY_REASONS, 'outcomeUnknown']],
  ])('reports a send that meets a lasting %s', async (fault, expectedReasons) => {
    const mailbox = await openMailbox();
    await mailbox.callDriver('setFault', { service: 'send', fault, count: null });
    expect(expectedReasons).toContain(await getReason(mailbox.send()));
    expect(await mailbox.callDriver('listDeliveries')).toEqual([]);
    await expectStored(mailbox, { sent: [], drafts: [] });
  });
}

export function describeServerFaults(openMailbox) {
  test.each(['serverError', 'rateLimit'])(
    'reports a lasting %s as transient, never as an empty result',
    async (fault) => {
      const mailbox = await openWithRequests(openMailbox);
      await mailbox.callDriver('setFault', { service: 'mail', fault, count: null });
      const reasons = await mailbox.listReasons();
      expect(reasons.filter((reason) => !RETRY_REASONS.includes(reason))).toEqual([]);
      await mailbox.callDriver('setFault', { service: 'mail', fault: null });
      expect(await mailbox.listHeaders()).toMatchObject([{ subject: 'M1', unread: true }]);
    },
  );
}
