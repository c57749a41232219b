import { DAY_MS, LIMITS } from '@daysheaf/config';
import {
  createAccount,
  registerClientCleanup,
} from '../../../packages/services/src/testSupport/emulatorClients.js';
import { getRecordReference } from '../database/references.js';
import { writeRecord } from '../database/serverRecords.js';
import { firestore, readHead } from '../testSupport/backendClient.js';
import { purgeExpiredRecords } from './purgeExpiredRecords.js';

const createGoal = (id, deletedAt) => ({
  collection: 'goals',
  id,
  deletedAt,
  fields: {
    title: id,
    target: 1,
    unit: '',
    startDate: '2027-01-01',
    deadline: null,
    archived: false,
  },
});
const createEntry = (id, goalId) => ({
  collection: 'goalEntries',
  id,
  fields: { goalId, at: 0, value: 1 },
});
const createDependencies = (dayCount) => ({
  firestore,
  clock: { now: () => Date.now() + dayCount * DAY_MS },
});
const purgeAfterDays = (uid, dayCount) => purgeExpiredRecords(createDependencies(dayCount), uid);

async function listEntryIds(uid) {
  const { docs } = await firestore.collection(`users/${uid}/goalEntries`).get();
  return docs.filter((snapshot) => snapshot.get('goalId')).map(({ id }) => id);
}

registerClientCleanup();

test('entries outlast their goal’s time in Trash, and are purged with it', async () => {
  const entries = Array.from({ length: LIMITS.purgeRecordCount + 1 }, (_, index) =>
    createEntry(`entry-${index}`, 'deleted'),
  );
  const { uid } = await createAccount({
    records: [
      createGoal('deleted', 1),
      createGoal('live'),
      createEntry('kept', 'live'),
      ...entries,
    ],
  });
  await purgeAfterDays(uid, 29);
  expect(await listEntryIds(uid)).toHaveLength(entries.length + 1);
  await purgeAfterDays(uid, 31);
  expect(await listEntryIds(uid)).toEqual(['kept']);

  const head = await readHead(uid);
  await purgeAfterDays(uid, 70);
  expect(await readHead(uid)).toEqual(head);
});

test('an entry that arrives after the purge of its goal is purged by the next run', async () => {
  const { uid } = await createAccount({ records: [createGoal('deleted', 1)] });
  await purgeAfterDays(uid, 31);
  const { collection, id, fields } = createEntry('late', 'deleted');
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getRecordReference(firestore, uid, collection, id));
    await writeRecord(createDependencies(32), transaction, { uid, snapshot, fields });
  });
  expect(await listEntryIds(uid)).toEqual(['late']);
  await purgeAfterDays(uid, 61);
  expect(await listEntryIds(uid)).toEqual([]);
});
