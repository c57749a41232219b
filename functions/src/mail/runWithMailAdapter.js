import { hasMail, ServiceError } from '@daysheaf/core';
import { getAccountFields, getAccountReference } from '../accounts/accountRecords.js';
import { markNeedsReauth } from '../accounts/markNeedsReauth.js';
import { openMailConnection } from '../accounts/openConnection.js';
import { openMailAdapter } from '../providers/openMailAdapter.js';

/**
 * Reads one of a user's accounts.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, accountId: string}} accountKey
 * @returns {Promise<object>} Rejects with `notFound`, `mailNotEnabled` or `needsReauth`.
 */
export async function readMailAccount({ firestore }, accountKey) {
  const account = getAccountFields(await getAccountReference(firestore, accountKey).get());
  if (!hasMail(account)) throw new ServiceError('mailNotEnabled', 'The account has no mail.');
  // Every retry would send the refused password again, which can lock the account at the provider.
  if (account.status === 'needsReauth') {
    throw new ServiceError('needsReauth', 'The account must be reconnected.');
  }
  return { ...account, id: accountKey.accountId };
}

/**
 * Runs `operation` with an account's adapter, and marks the account if its credentials are refused.
 * @template Result
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {{uid: string, accountId: string}} accountKey
 * @param {(adapter: import('../providers/openMailAdapter.js').MailAdapter) => Promise<Result>} operation
 * @returns {Promise<Result>}
 */
export async function runWithMailAdapter(dependencies, { uid, accountId }, operation) {
  const startedAt = dependencies.clock.now();
  const account = await readMailAccount(dependencies, { uid, accountId });
  let adapter;
  try {
    adapter = await openMailAdapter(await openMailConnection(dependencies, { uid, account }));
    return await operation(adapter);
  } catch (error) {
    if (error.reason === 'needsReauth') {
      await markNeedsReauth(dependencies, { uid, accountId, startedAt });
    }
    throw error;
  } finally {
    await adapter?.close();
  }
}
