import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import fc from 'fast-check';
import {
  createRecord,
  deleteRecords,
  restoreRecords,
  selectRecord,
  selectRecords,
  selectSession,
  selectSyncStatus,
  stopBackgroundWork,
  updateRecord,
} from '../../index.js';
import { SimulatedTab } from '../testSupport/SimulatedTab.js';
import {
  advanceTime,
  createServer,
  createTaskEntries,
  signInDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 40);
const DEVICE_INDEX_BY_TAB = [0, 0, 1, 2];
const TASK_COUNT = 4;
const SETTLE_DURATION_MS = 45_000;

const SERIES = {
  collection: 'events',
  id: 'series',
  fields: { calendarId: 'calendar', title: 'Series', start: '2027-02-01', end: '2027-02-02' },
};

const createStepArbitrary = (type, properties, weight = 1) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    tabIndex: fc.nat(DEVICE_INDEX_BY_TAB.length - 1),
    delayMs: fc.oneof(fc.nat(10), fc.nat(100), fc.nat(1_000)),
    ...properties,
  }),
});
const taskIdArbitrary = fc.nat(TASK_COUNT - 1).map((index) => `task-${index}`);
const stepArbitrary = fc.oneof(
  createStepArbitrary('createTask'),
  createStepArbitrary('renameTask', { id: taskIdArbitrary }, 3),
  createStepArbitrary('toggleDeleted', { id: taskIdArbitrary }),
  createStepArbitrary('appendToNotes', { id: taskIdArbitrary }, 5),
  createStepArbitrary('addListItem', {}, 2),
  createStepArbitrary('setOnline', { isOnline: fc.boolean() }, 2),
  createStepArbitrary('breakPush', { fault: fc.constantFrom('droppedResponse', 'lateCommit') }, 2),
  createStepArbitrary('restart', { afterWriteCount: fc.nat(5) }, 2),
  createStepArbitrary('freezeOtherTab', { tabIndex: fc.nat(1) }),
  createStepArbitrary('resumeTab', { tabIndex: fc.nat(1) }),
);
const deviceArbitrary = fc.record({
  skewMs: fc.constantFrom(0, 300, -HOUR_MS, HOUR_MS, DAY_MS),
  networkLatencyMs: fc.integer({ min: 1, max: 80 }),
});

async function createWorld(deviceSettings) {
  const { backend, account } = createServer();
  // The long notes make edits fill outbox segments and records fill chunks.
  const getFields = (index) => ({ notes: `${index}${'.'.repeat(index === 0 ? 15_000 : 0)}` });
  account.writeRecords([...createTaskEntries(TASK_COUNT, getFields), SERIES]);

  const logger = { info() {}, warn() {}, error: jest.fn() };
  const devices = [];
  for (const { skewMs, networkLatencyMs } of deviceSettings) {
    const clock = { now: () => Date.now() + skewMs, getTimeZone: () => 'UTC' };
    const { dispatch, persistentOptions } = await signInDevice({ backend, clock });
    dispatch(stopBackgroundWork());
    devices.push({ persistentOptions: { ...persistentOptions, logger }, networkLatencyMs });
  }

  const tabs = [];
  function openTab(tabIndex) {
    const device = devices[DEVICE_INDEX_BY_TAB[tabIndex]];
    tabs[tabIndex] = new SimulatedTab({ ...device, onCrash: () => openTab(tabIndex) });
  }
  [...DEVICE_INDEX_BY_TAB.keys()].forEach(openTab);
  return { account, devices, tabs, logger, edits: [] };
}

// Returns the thunk of an editing step and the `{collection, id, fieldName, value}` that it writes.
function describeEdit({ type, id }, state, editIndex) {
  const token = `<${editIndex}>`;
  const task = selectRecord(state, 'tasks', id);
  const series = selectRecord(state, 'events', SERIES.id);
  const reference = { collection: 'tasks', id };

  if (type === 'createTask') {
    const request = { collection: 'tasks', id: `new-${editIndex}`, fields: { title: token } };
    return { ...request, fieldName: 'title', value: token, thunk: createRecord(request) };
  }
  if (type === 'addListItem' && series) {
    const item = { id: String(30_000_000 + editIndex) };
    const changes = { excludedDates: [...series.excludedDates, item] };
    const thunk = updateRecord({ ...SERIES, changes });
    return { ...SERIES, fieldName: 'excludedDates', value: item, thunk };
  }
  if (!task) return null;
  if (type === 'toggleDeleted') {
    const thunk = (task.deleted ? restoreRecords : deleteRecords)([reference]);
    return { ...reference, fieldName: 'deleted', value: !task.deleted, thunk };
  }
  const changes = type === 'renameTask' ? { title: token } : { notes: task.notes + token };
  const [fieldName] = Object.keys(changes);
  return { ...reference, fieldName, value: token, thunk: updateRecord({ ...reference, changes }) };
}

function makeEdit({ tabs, edits }, step) {
  const { store, isFrozen } = tabs[step.tabIndex];
  if (isFrozen || selectSession(store.getState()).status !== 'signedIn') return;
  const edit = describeEdit(step, store.getState(), edits.length);
  if (!edit) return;
  store.dispatch(edit.thunk).then(() => (edit.isSaved = true));
  const record = selectRecord(store.getState(), edit.collection, edit.id);
  edit.updatedAt = record?.fieldUpdatedAt[edit.fieldName] ?? 0;
  edits.push(edit);
}

function runStep(world, step) {
  const { tabs, devices } = world;
  const tab = tabs[step.tabIndex];
  const { networkMonitor } = devices[DEVICE_INDEX_BY_TAB[step.tabIndex]].persistentOptions;
  if (step.type === 'setOnline') networkMonitor.setOnline(step.isOnline);
  else if (step.type === 'breakPush') tab.nextPushFault = step.fault;
  else if (step.type === 'restart' && step.afterWriteCount === 0) tab.crash();
  else if (step.type === 'restart') tab.remainingWriteCount = step.afterWriteCount;
  else if (step.type === 'resumeTab') tab.resume();
  else if (step.type === 'freezeOtherTab') {
    tabs[1 - step.tabIndex].freeze();
    tab.resume();
    tab.focus();
  } else makeEdit(world, step);
}

function expectConvergence({ account, tabs }) {
  for (const { store } of tabs) {
    const state = store.getState();
    expect(selectSyncStatus(state)).toMatchObject({ state: 'synced', pendingCount: 0 });
    for (const collection of ['tasks', 'events']) {
      const records = account.listRecords(collection);
      const liveRecordCount = records.filter(({ deleted }) => !deleted).length;
      expect(records.map(({ id }) => selectRecord(state, collection, id))).toEqual(records);
      expect(selectRecords(state, collection)).toHaveLength(liveRecordCount);
    }
  }
}

function expectNoLostEdit({ account, edits }) {
  const allNotes = account.listRecords('tasks').flatMap(({ notes }) => notes || []);
  // An edit that was applied twice would leave two conflict copies with the same notes.
  expect(new Set(allNotes).size).toBe(allNotes.length);

  for (const edit of edits.filter(({ isSaved }) => isSaved)) {
    const { collection, id, fieldName, value, updatedAt } = edit;
    const finalValue = account.getRecord(collection, id)?.[fieldName];
    if (fieldName === 'notes') {
      expect(allNotes.join().match(/<\d+>/g)).toContain(value);
    } else if (fieldName === 'excludedDates') {
      expect(finalValue).toContainEqual(value);
    } else {
      const valuesNoOlder = edits
        .filter((other) => other.id === id && other.fieldName === fieldName)
        .filter((other) => other.updatedAt >= updatedAt)
        .map((other) => other.value);
      expect(valuesNoOlder).toContain(finalValue);
    }
  }
}

useFakeTime();

test('three devices converge and lose no saved edit despite frozen tabs, skew, dropped responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.tuple(deviceArbitrary, deviceArbitrary, deviceArbitrary),
    fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    async (deviceSettings, steps) => {
      jest.clearAllTimers();
      const world = await createWorld(deviceSettings);
      for (const step of steps) {
        await advanceTime(step.delayMs);
        runStep(world, step);
      }

      for (const tab of world.tabs) {
        tab.remainingWriteCount = Infinity;
        tab.resume();
      }
      for (const device of world.devices) device.persistentOptions.networkMonitor.setOnline(true);
      await advanceTime(SETTLE_DURATION_MS);
      expectConvergence(world);
      expectNoLostEdit(world);

      world.tabs.forEach((tab) => tab.crash());
      await advanceTime(1_000);
      expectConvergence(world);
      expect(world.logger.error).not.toHaveBeenCalled();
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
});
