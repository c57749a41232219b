import fc from 'fast-check';
import {
  createRecord,
  deleteRecords,
  restoreRecords,
  selectRecord,
  updateRecord,
} from '../../index.js';
import {
  createStepArbitrary,
  devicesArbitrary,
  FAULT_ARBITRARIES,
  getRunParameters,
  SimulatedWorld,
} from '../testSupport/SimulatedWorld.js';
import { createServer, createTaskEntries, useFakeTime } from '../testSupport/testDevices.js';

const TASK_COUNT = 4;
const COLLECTION_NAMES = ['tasks', 'events'];

const SERIES = {
  collection: 'events',
  id: 'series',
  fields: { calendarId: 'calendar', title: 'Series', start: '2027-02-01', end: '2027-02-02' },
};

const taskIdArbitrary = fc.nat(TASK_COUNT - 1).map((index) => `task-${index}`);
const stepArbitrary = fc.oneof(
  createStepArbitrary('createTask'),
  createStepArbitrary('renameTask', { id: taskIdArbitrary }, 3),
  createStepArbitrary('toggleDeleted', { id: taskIdArbitrary }),
  createStepArbitrary('appendToNotes', { id: taskIdArbitrary }, 5),
  createStepArbitrary('addListItem', {}, 2),
  ...FAULT_ARBITRARIES,
);

function startWorld(deviceSettings) {
  const server = createServer();
  // The long notes make edits fill outbox segments and records fill chunks.
  const getFields = (index) => ({ notes: `${index}${'.'.repeat(index === 0 ? 15_000 : 0)}` });
  server.account.writeRecords([...createTaskEntries(TASK_COUNT, getFields), SERIES]);
  return SimulatedWorld.start(server, deviceSettings);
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

function makeEdit(edits, { store }, step) {
  const edit = describeEdit(step, store.getState(), edits.length);
  if (!edit) return;
  store.dispatch(edit.thunk).then(() => (edit.isSaved = true));
  const record = selectRecord(store.getState(), edit.collection, edit.id);
  edit.updatedAt = record?.fieldUpdatedAt[edit.fieldName] ?? 0;
  edits.push(edit);
}

function expectNoLostEdit(account, edits) {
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
    devicesArbitrary,
    fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    async (deviceSettings, steps) => {
      const world = await startWorld(deviceSettings);
      const edits = [];
      await world.runSteps(steps, (tab, step) => makeEdit(edits, tab, step));
      await world.settle();
      world.expectConvergence(COLLECTION_NAMES);
      expectNoLostEdit(world.account, edits);

      await world.restartTabs();
      world.expectConvergence(COLLECTION_NAMES);
    },
  );
  await fc.assert(property, getRunParameters(40));
});
