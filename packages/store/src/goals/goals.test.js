import fc from 'fast-check';
import {
  createRecord,
  deleteRecords,
  restoreRecords,
  saveRecords,
  selectGoalSummaries,
  selectHasCurrentRecords,
  selectRecords,
  selectSyncStatus,
  stopBackgroundWork,
  updateRecord,
} from '../../index.js';
import {
  createServer,
  restoreDevice,
  signInDevice,
  START_MS,
  useFakeTime,
} from '../testSupport/testDevices.js';
import { selectTrashEntries } from '../trash/index.js';

const createGoal = (id) => ({
  collection: 'goals',
  id,
  fields: { title: id, target: 1, startDate: '2027-01-01' },
});
const GOAL = createGoal('run');
const createEntry = (id, fields) => ({
  collection: 'goalEntries',
  id,
  fields: { goalId: GOAL.id, at: START_MS, value: 0.1, ...fields },
});
const logEntries = (prefix, count) =>
  saveRecords(Array.from({ length: count }, (_, index) => createEntry(`${prefix}-${index}`)));
const findSummary = (device, id = GOAL.id) =>
  Object.values(device.select(selectGoalSummaries))
    .flat()
    .find(({ goal }) => goal.id === id);

async function createDevices() {
  const { backend } = createServer();
  const [phone, laptop] = [await signInDevice({ backend }), await signInDevice({ backend })];
  await phone.run(createRecord(GOAL));
  async function setOnline(isOnline) {
    for (const device of [phone, laptop, phone]) await device.setOnline(isOnline);
  }
  return { phone, laptop, setOnline };
}

useFakeTime();

test('entries of two offline devices both count, and deleting one reactivates the goal', async () => {
  const { phone, laptop, setOnline } = await createDevices();
  await setOnline(false);
  await phone.run(logEntries('phone', 4));
  await laptop.run(logEntries('laptop', 6));
  expect([phone, laptop].map((device) => findSummary(device).percent)).toEqual([40, 60]);
  await setOnline(true);
  for (const device of [phone, laptop]) {
    expect(findSummary(device)).toMatchObject({ total: 1_000n, status: 'achieved' });
  }
  await laptop.run(deleteRecords([createEntry('phone-0')]));
  expect(findSummary(phone)).toMatchObject({ percent: 90, status: 'active' });
});

test('deleting a goal is one write, and a restore includes what was logged offline', async () => {
  const { phone, laptop, setOnline } = await createDevices();
  await phone.run(logEntries('early', 3));
  await setOnline(false);
  await phone.run(deleteRecords([GOAL]));
  expect(phone.select(selectSyncStatus).pendingCount).toBe(1);
  await laptop.run(logEntries('late', 2));
  await setOnline(true);
  expect(findSummary(laptop)).toBeUndefined();

  const [trashEntry] = phone.select(selectTrashEntries);
  await phone.run(restoreRecords(trashEntry.deletions));
  expect([phone, laptop].map((device) => findSummary(device).percent)).toEqual([50, 50]);
});

test('entries load before the first paint only at the URL of the tool', async () => {
  const { phone } = await createDevices();
  await phone.run(logEntries('entry', 3));
  phone.dispatch(stopBackgroundWork());
  const today = await restoreDevice(phone.persistentOptions);
  expect(today.select(selectRecords, 'goalEntries')).toEqual([]);
  expect(today.select(selectHasCurrentRecords, 'goalEntries')).toBe(false);
  const tool = await restoreDevice(phone.persistentOptions, ['goalEntries']);
  expect(findSummary(tool).percent).toBe(30);
});

test('an entry leaves the summaries of other goals unchanged', async () => {
  const { phone } = await createDevices();
  await phone.run(saveRecords([createGoal('read'), createEntry('page', { goalId: 'read' })]));
  const summary = findSummary(phone, 'read');
  await phone.run(logEntries('entry', 1));
  expect(findSummary(phone, 'read')).toBe(summary);
  await phone.run(updateRecord({ ...GOAL, changes: { deadline: '2027-03-01' } }));
  expect(phone.select(selectGoalSummaries).active.map(({ goal }) => goal.id)).toEqual([
    'run',
    'read',
  ]);
});

test('incremental sums and orders equal those of all entries', async () => {
  const { phone } = await createDevices();
  await phone.setOnline(false);
  await phone.run(createRecord(createGoal('read')));
  const writes = fc.record({
    index: fc.nat(15),
    isDeletion: fc.boolean(),
    goalId: fc.constantFrom('run', 'read'),
    at: fc.nat(20),
    thousandths: fc.integer({ min: -5_000, max: 5_000 }),
  });
  for (const write of fc.sample(writes, { seed: 8, numRuns: 200 })) {
    const { index, isDeletion, goalId, at, thousandths } = write;
    const entry = createEntry(`entry-${index}`, { goalId, at, value: thousandths / 1_000 });
    await phone.run(isDeletion ? deleteRecords([entry]) : saveRecords([entry]));
    for (const id of ['run', 'read']) {
      const records = phone
        .select(selectRecords, 'goalEntries')
        .filter((record) => record.goalId === id);
      const { total, entries } = findSummary(phone, id);
      expect(Number(total) / 1_000).toBeCloseTo(
        records.reduce((sum, { value }) => sum + value, 0),
        6,
      );
      expect(entries.map((record) => record.at)).toEqual(
        records.map((record) => record.at).sort((left, right) => right - left),
      );
    }
  }
});
