import { waitUntil } from '../../../packages/services/src/testSupport/waitUntil.js';
import { revokeGrant } from '../billing/grants.js';
import { logError } from '../callables/logError.js';
import { getRecordReference } from '../database/references.js';
import { createUser, firestore, getFunctionUrl } from '../testSupport/backendClient.js';
import { enqueueAccountSyncs } from './enqueueAccountSyncs.js';
import {
  connectTestAccount,
  createEntitledUser,
  createMonthEvent,
  dependencies,
} from './testSupport/connectTestAccount.js';

jest.mock('../callables/logError.js');

// The schedule would also sync the accounts of earlier tests.
beforeEach(async () => {
  const { docs } = await firestore.collectionGroup('accounts').get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
});

test('the schedule syncs each account through the task queue, whatever the others do', async () => {
  const user = await createEntitledUser();
  const failingAccount = await connectTestAccount('google', [], { user });
  const workingAccount = await connectTestAccount('caldav', [createMonthEvent('Review')], { user });
  await failingAccount.callDriver('setFault', { fault: 'serverError', count: null });

  await fetch(getFunctionUrl('scheduleAccountSyncs-0'), { method: 'POST' });
  await waitUntil(async () =>
    expect((await workingAccount.readCache()).titles).toEqual(['Review']),
  );
  await waitUntil(async () =>
    expect((await failingAccount.readCache()).account.status).toBe('error'),
  );
});

test('enqueues every page of accounts, except those that cannot sync', async () => {
  const [entitledUser, lapsedUser] = [await createEntitledUser(), await createEntitledUser()];
  await revokeGrant(dependencies, lapsedUser.uid);
  const accountIds = Array.from({ length: 450 }, (_, index) => `account-${index}`);
  const accounts = [
    ...accountIds.map((id, index) => ({ id, status: index % 2 ? 'ok' : 'error' })),
    { id: 'revoked', status: 'needsReauth' },
    { id: 'mailOnly', status: 'ok', kind: 'mail' },
    { id: 'disconnected', deleted: true },
    { id: 'lapsed', status: 'ok', userId: lapsedUser.uid },
    { id: 'unpaid', status: 'ok', userId: (await createUser()).uid },
  ];
  const batch = firestore.batch();
  for (const { userId = entitledUser.uid, ...account } of accounts) {
    batch.set(getRecordReference(firestore, userId, 'accounts', account.id), {
      ...account,
      userId,
    });
  }
  await batch.commit();

  const enqueue = jest.fn().mockRejectedValueOnce(new Error('The queue is unavailable.'));
  await enqueueAccountSyncs({ ...dependencies, taskQueue: { enqueue } });
  expect(logError).toHaveBeenCalledTimes(1);
  expect(enqueue.mock.calls.map(([, { accountId }]) => accountId).sort()).toEqual(
    accountIds.sort(),
  );
});
