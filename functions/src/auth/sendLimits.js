import { HOUR_MS, SIGN_IN_CODE } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { FieldValue } from 'firebase-admin/firestore';
import { SERVER_COLLECTIONS } from '../database/references.js';

const ADDRESS_LIMIT = {
  maxHourlyCount: SIGN_IN_CODE.maxHourlySendsPerAddress,
  intervalMs: SIGN_IN_CODE.resendIntervalMs,
};
const CLIENT_LIMIT = { maxHourlyCount: SIGN_IN_CODE.maxHourlySendsPerClient };

const getLimitReference = (firestore, id) =>
  firestore.collection(SERVER_COLLECTIONS.signInLimits).doc(id);

function getNextSendTime({ sendTimes, maxHourlyCount, intervalMs }) {
  const intervalEndMs = intervalMs && sendTimes.length > 0 ? sendTimes.at(-1) + intervalMs : 0;
  const hourEndMs =
    sendTimes.length >= maxHourlyCount ? sendTimes.at(-maxHourlyCount) + HOUR_MS : 0;
  return Math.max(intervalEndMs, hourEndMs);
}

/**
 * Counts one send in the sliding hour of an address and of a client, or throws `rateLimited`.
 * It must precede the transaction's other writes.
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {import('firebase-admin/firestore').Transaction} transaction
 * @param {{addressId: string, clientId: string | null, nowMs: number}} send
 */
export async function reserveSend(firestore, transaction, { addressId, clientId, nowMs }) {
  const limits = [
    { ...ADDRESS_LIMIT, reference: getLimitReference(firestore, addressId) },
    ...(clientId ? [{ ...CLIENT_LIMIT, reference: getLimitReference(firestore, clientId) }] : []),
  ];
  const snapshots = await transaction.getAll(...limits.map(({ reference }) => reference));
  const windows = limits.map((limit, index) => ({
    ...limit,
    sendTimes: (snapshots[index].get('sendTimes') ?? []).filter((time) => time > nowMs - HOUR_MS),
  }));

  const retryAfterMs = Math.max(...windows.map(getNextSendTime)) - nowMs;
  if (retryAfterMs > 0) {
    throw new ServiceError('rateLimited', `The next code can be sent in ${retryAfterMs} ms.`, {
      details: { retryAfterMs },
    });
  }
  for (const { reference, sendTimes } of windows) {
    transaction.set(reference, {
      sendTimes: [...sendTimes, nowMs],
      deleteAt: new Date(nowMs + HOUR_MS),
    });
  }
}

/** Removes a reserved send from the address's count. The client's count keeps it. */
export function releaseSend(firestore, transaction, { addressId, nowMs }) {
  transaction.update(getLimitReference(firestore, addressId), {
    sendTimes: FieldValue.arrayRemove(nowMs),
  });
}
