import { HOUR_MS } from '@daysheaf/config';
import { firestore, getOutcome } from '../testSupport/backendClient.js';
import { getSyncReferences } from './getSyncReferences.js';
import { runWithLease } from './runWithLease.js';
import { syncAccount } from './syncAccount.js';
import {
  connectTestAccount,
  createMonthEvent,
  dependencies,
  getMonth,
} from './testSupport/connectTestAccount.js';

// The transactions of a sync that replaces a chunk. The first acquires the lease.
const WRITE_STEPS = [
  ['writes its chunks', 2],
  ['publishes its index', 3],
  ['deletes old chunks', 4],
];

/** Syncs a change from "First" to "Second", and awaits `interrupt` before one transaction. */
async function runInterruptedSync(transactionNumber, interrupt) {
  const testAccount = await connectTestAccount('google', [createMonthEvent('First')]);
  await testAccount.sync();
  await testAccount.renameEvent('First', 'Second');
  const runTransaction = firestore.runTransaction.bind(firestore);
  const spy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (update) => {
    if (spy.mock.calls.length === transactionNumber) await interrupt(testAccount);
    return runTransaction(update);
  });
  const outcome = await getOutcome(syncAccount(dependencies, testAccount.key));
  spy.mockRestore();
  return { ...testAccount, outcome };
}

describe.each(WRITE_STEPS)('before a sync %s', (_, transactionNumber) => {
  test('a crash leaves a complete cache, and the next sync leaves no stray chunk', async () => {
    const testAccount = await runInterruptedSync(transactionNumber, () => {
      throw new Error('crashed');
    });
    expect(testAccount.outcome).toBe('crashed');
    expect((await testAccount.readCache()).titles).toHaveLength(1);
    await testAccount.callDriver('addEvents', { events: [createMonthEvent('Third')] });
    expect(await testAccount.sync()).toMatchObject({
      titles: ['Second', 'Third'],
      unindexedChunkCount: 0,
    });
  });

  test('a sync that takes over its expired lease is not overwritten', async () => {
    const testAccount = await runInterruptedSync(
      transactionNumber,
      async ({ key, renameEvent }) => {
        // This gives the id of the chunk that the interrupted sync is about to delete.
        await renameEvent('Second', 'First');
        await syncAccount({ ...dependencies, clock: { now: () => Date.now() + HOUR_MS } }, key);
      },
    );
    expect(testAccount.outcome).toBe('unavailable');
    expect(await testAccount.readCache()).toMatchObject({
      titles: ['First'],
      unindexedChunkCount: 0,
    });
  });

  test('a disconnection removes everything, and nothing returns', async () => {
    const { key, outcome, readCache } = await runInterruptedSync(
      transactionNumber,
      ({ user, key: { accountId } }) => user.call('disconnectAccount', { accountId }),
    );
    expect(outcome).toBe('notFound');
    const { account, index, calendars, unindexedChunkCount } = await readCache();
    expect([account.deleted, index, calendars, unindexedChunkCount]).toEqual([
      true,
      undefined,
      {},
      0,
    ]);
    expect((await getSyncReferences(firestore, key).state.get()).exists).toBe(false);
  });
});

test('a rename during a sync survives it', async () => {
  const testAccount = await runInterruptedSync(2, ({ user, key: { accountId } }) =>
    user.call('renameAccount', { accountId, label: 'Office' }),
  );
  expect(await testAccount.readCache()).toMatchObject({
    account: { label: 'Office' },
    titles: ['Second'],
  });
});

test('simultaneous syncs each add their month', async () => {
  const monthOffsets = [20, 21];
  const testAccount = await connectTestAccount(
    'google',
    monthOffsets.map((offset) => createMonthEvent(`Month ${offset}`, offset)),
  );
  await Promise.all(
    monthOffsets.map((offset) =>
      syncAccount(dependencies, { ...testAccount.key, months: [getMonth(offset)] }),
    ),
  );
  expect((await testAccount.readCache()).titles).toEqual(['Month 20', 'Month 21']);
});

test('a sync that may not wait is refused while the lease is held', async () => {
  const { key } = await connectTestAccount('google', []);
  const syncWithoutWait = () => getOutcome(syncAccount(dependencies, { ...key, maxWaitMs: 0 }));
  expect(await runWithLease(dependencies, key, syncWithoutWait)).toBe('unavailable');
  expect(await syncWithoutWait()).toBe('accepted');
});
