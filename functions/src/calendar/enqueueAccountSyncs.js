import { accountCollection, getOrCompute, hasCalendar } from '@daysheaf/core';
import { hasEntitlement } from '../callables/hasEntitlement.js';
import { logError } from '../callables/logError.js';
import { readPages } from '../database/readPages.js';

const PAGE_ACCOUNT_COUNT = 200;

async function enqueuePage(dependencies, accounts) {
  const entitlementsByUid = new Map();
  async function enqueueAccount({ userId: uid, id: accountId, deleted, status, kind }) {
    if (deleted || status === 'needsReauth' || !hasCalendar({ kind })) return;
    if (await getOrCompute(entitlementsByUid, uid, () => hasEntitlement(dependencies, uid))) {
      await dependencies.taskQueue.enqueue('syncAccountTask', { uid, accountId });
    }
  }
  await Promise.all(
    accounts.map((account) =>
      enqueueAccount(account).catch((error) => logError('enqueueFailed', error)),
    ),
  );
}

/**
 * Enqueues one task for each account that can sync. The query has no filter, so it needs no index.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 */
export async function enqueueAccountSyncs(dependencies) {
  const query = dependencies.firestore.collectionGroup(accountCollection.name);
  for await (const snapshots of readPages(query, PAGE_ACCOUNT_COUNT)) {
    const accounts = snapshots.map((snapshot) => snapshot.data());
    await enqueuePage(dependencies, accounts);
  }
}
