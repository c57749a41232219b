import { getOrCompute } from '@daysheaf/core';
import { Mutex } from 'async-mutex';
import { parseCachedValue } from '../../calendar/provider/eventCache.js';
import { getAccountPrefix } from '../cache/storageKeys.js';

const mutexesByMailbox = new WeakMap();

/**
 * Records in one transaction what an account has announced, and then announces it. No other tab or
 * later run can announce the same. Calls run in turn, so one resolves after all earlier ones.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @param {string} name The last part of the ledger's key.
 * @param {(ledger: object | null) => {ledger: object, announce: () => Promise}} transform
 * @returns {Promise<void>} Never rejects.
 */
export function updateLedger(mailbox, name, transform) {
  const key = getAccountPrefix(mailbox.accountId) + name;
  async function runUpdate() {
    let result;
    await mailbox.scope.update([key], ([storedText]) => {
      result = transform(parseCachedValue(storedText));
      const text = JSON.stringify(result.ledger);
      return text === storedText ? {} : { [key]: text };
    });
    await result.announce();
  }
  return getOrCompute(mutexesByMailbox, mailbox, () => new Mutex())
    .runExclusive(runUpdate)
    .catch((error) => void mailbox.session.logFailure('mail.notifyFailed', error));
}
