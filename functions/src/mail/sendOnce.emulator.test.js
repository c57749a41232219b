import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { firestore, getOutcome } from '../testSupport/backendClient.js';
import { sendOnce } from './sendOnce.js';

let command;
let send;
beforeEach(() => {
  command = { uid: randomUUID(), commandId: randomUUID() };
  send = jest.fn();
});

const sendAt = (nowMs) =>
  getOutcome(sendOnce({ firestore, clock: { now: () => nowMs } }, command, send));

/** Starts a send at time 0, and resolves once it holds the claim. */
function startPendingSend() {
  return new Promise((onClaim) => {
    const outcome = sendAt(0);
    send.mockImplementationOnce(
      () => new Promise((resolve, reject) => onClaim({ resolve, reject, outcome })),
    );
  });
}

test('concurrent calls send once', async () => {
  const outcomes = await Promise.all([sendAt(0), sendAt(0), sendAt(0)]);
  expect(new Set([...outcomes, 'unavailable'])).toEqual(new Set(['accepted', 'unavailable']));
  expect(send).toHaveBeenCalledTimes(1);
});

test('a repeat is told to retry for as long as the first call can run', async () => {
  const firstCall = await startPendingSend();
  expect(await sendAt(MAIL.sendTimeoutMs)).toBe('unavailable');
  firstCall.resolve();
  expect([await firstCall.outcome, await sendAt(HOUR_MS)]).toEqual(['accepted', 'accepted']);
  expect(send).toHaveBeenCalledTimes(1);
});

test('an expired claim is never sent again, also if its call then fails', async () => {
  const firstCall = await startPendingSend();
  expect(await sendAt(HOUR_MS)).toBe('outcomeUnknown');
  firstCall.reject(new ServiceError('providerUnavailable', 'The request timed out.'));
  await firstCall.outcome;
  expect(await sendAt(HOUR_MS)).toBe('outcomeUnknown');
  expect(send).toHaveBeenCalledTimes(1);
});

test('an unexpected error before the provider is reached releases the claim', async () => {
  send.mockRejectedValueOnce(new Error('Firestore failed.'));
  expect([await sendAt(0), await sendAt(0)]).toEqual(['Firestore failed.', 'accepted']);
});

test('the record holds only the outcome, for two years', async () => {
  const details = { rejectedIndexes: [1], rejectedAddresses: ['ana@example.org'] };
  send.mockRejectedValueOnce(new ServiceError('partlyRejected', 'Refused.', { details }));
  await sendAt(0);
  const { docs } = await firestore.collection('mailSends').where('uid', '==', command.uid).get();
  expect(docs[0].data()).toEqual({
    uid: command.uid,
    claimedAt: 0,
    outcome: { reason: 'partlyRejected', details: { rejectedIndexes: [1] } },
    deleteAt: expect.anything(),
  });
  expect(docs[0].get('deleteAt').toMillis()).toBe(730 * DAY_MS);
});
