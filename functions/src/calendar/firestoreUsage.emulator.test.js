import { firestore } from '../testSupport/backendClient.js';
import { publishSync } from './publishSync.js';
import { removeCalendarData } from './removeCalendarData.js';
import { runWithLease } from './runWithLease.js';
import { syncAccount } from './syncAccount.js';
import { syncCalendar } from './syncCalendar.js';
import {
  connectTestAccount,
  createMonthEvent,
  dependencies,
} from './testSupport/connectTestAccount.js';

const MAX_COMMIT_BYTES = 10 * 2 ** 20;
const requests = [];
firestore.settings({
  'grpc.callInvocationTransformer': (call) => {
    requests.push(call.argument);
    return call;
  },
});

/** Counts the documents in the gRPC requests that `run` sends, by operation and cache collection. */
async function countOperations(run) {
  requests.length = 0;
  await run();
  const counts = {};
  function addOperation(operation, path) {
    const key = `${operation} ${path.split('/').at(-2)}`;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  for (const { documents = [], writes = [], structuredQuery } of requests) {
    expect([undefined, 'commandResults']).toContain(structuredQuery?.from[0].collectionId);
    for (const path of documents) addOperation('read', path);
    for (const write of writes)
      addOperation(write.delete ? 'delete' : 'write', write.delete ?? write.update.name);
  }
  return Object.fromEntries(
    Object.entries(counts).filter(([key]) => / (event|providerCalendars)/.test(key)),
  );
}

test.each(['google', 'microsoft', 'caldav', 'subscription'])(
  'a %s sync touches no event document without a change, and rewrites one for one change',
  async (provider) => {
    const series = createMonthEvent('Monthly', 1, { rule: 'FREQ=MONTHLY;BYMONTHDAY=10;COUNT=3' });
    const testAccount = await connectTestAccount(provider, [createMonthEvent('Review'), series]);
    const countSyncOperations = () =>
      countOperations(() => syncAccount(dependencies, testAccount.key));

    expect(await countSyncOperations()).toMatchObject({ 'write eventChunks': 4 });
    expect(await countSyncOperations()).toEqual({
      'read eventIndexes': 1,
      'read providerCalendars': 1,
    });
    await testAccount.renameEvent('Review', 'Audit');
    expect(await countSyncOperations()).toMatchObject({
      'write eventChunks': 1,
      'delete eventChunks': 1,
    });
  },
);

test('50,000 events are stored and removed within the limits of documents and commits', async () => {
  const testAccount = await connectTestAccount('google', [createMonthEvent('Review')]);
  const {
    calendars,
    events: [template],
  } = await testAccount.sync();
  const events = Array.from({ length: 50_000 }, (_, index) => ({
    ...template,
    eventId: `event-${index}`,
  }));
  const skipped = events.map(({ eventId }) => ({
    eventId: `bad-${eventId}`,
    title: '',
    explanation: 'No start.',
  }));
  const adapter = {
    syncEvents: async () => ({ events, skipped, cursor: 'next', changedEventIds: null }),
  };

  const writeCounts = await countOperations(() =>
    runWithLease(dependencies, testAccount.key, async (lease) => {
      const result = await syncCalendar(
        { ...lease.state, index: lease.index, adapter },
        calendars.Work,
      );
      await publishSync(dependencies, lease, { accountChanges: {}, results: [result] });
    }),
  );
  const commitByteCounts = requests.map(({ writes = [] }) => JSON.stringify(writes).length);
  expect(Math.max(...commitByteCounts)).toBeLessThan(MAX_COMMIT_BYTES);
  const cache = await testAccount.readCache();
  expect([cache.events.length, cache.calendars.Work.skippedEventCount]).toEqual([50_000, 50_000]);

  const removalCounts = await countOperations(() =>
    removeCalendarData(dependencies, testAccount.key),
  );
  expect(removalCounts['delete eventChunks']).toBe(writeCounts['write eventChunks']);
});
