import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@daysheaf/config';
import { countRemainingDays, splitPurgeBatches } from '@daysheaf/core/trash';
import {
  createRecord,
  deleteRecords,
  restoreRecords,
  saveRecords,
  selectRecords,
  selectTodayOccurrences,
  updateRecord,
} from '../../index.js';
import {
  advanceTime,
  createServer,
  signInDevice,
  START_MS,
  useFakeTime,
} from '../testSupport/testDevices.js';
import { selectTrashEntries } from './index.js';

const createTask = (id, fields) => ({ collection: 'tasks', id, fields: { title: id, ...fields } });
const createEvent = (id) => ({
  collection: 'events',
  id,
  fields: {
    title: id,
    calendarId: 'work',
    start: '2027-02-01T12:00:00Z',
    end: '2027-02-01T13:00:00Z',
  },
});

const LIST = { collection: 'taskLists', id: 'home', fields: { name: 'home' } };
const TASK = createTask('task', { listId: 'home' });
const SUBTASK = createTask('subtask', { listId: 'home', parentId: 'task' });
const OLD_TASK = createTask('oldTask', { listId: 'home' });
const OLD_SUBTASK = createTask('oldSubtask', { listId: 'home', parentId: 'oldTask' });
const CALENDAR = { collection: 'calendars', id: 'work', fields: { name: 'work' } };
const EVENTS = ['first', 'second', 'third'].map(createEvent);

let backend;
let device;

const listEntries = () =>
  device
    .select(selectTrashEntries)
    .map(({ title, descendants }) => [title, ...descendants.map(({ id }) => id).sort()]);

async function runAfterMinute(thunk) {
  await advanceTime(MINUTE_MS);
  await device.run(thunk);
}

useFakeTime();
beforeEach(async () => {
  ({ backend } = createServer());
  device = await signInDevice({ backend });
  await device.run(saveRecords([LIST, TASK, SUBTASK, OLD_TASK, OLD_SUBTASK, CALENDAR, ...EVENTS]));
});

test.each([
  ['no record', []],
  ['the list', [LIST]],
  ['the task', [TASK]],
  ['the subtask', [SUBTASK]],
  ['the list and the task', [LIST, TASK]],
])('one write is one entry after a fast clock has edited %s', async (_, editedRecords) => {
  await runAfterMinute(deleteRecords([OLD_TASK, OLD_SUBTASK]));
  const clock = { ...device.services.clock, now: () => Date.now() + DAY_MS };
  const fastDevice = await signInDevice({ backend, clock });
  for (const record of editedRecords) {
    await fastDevice.run(updateRecord({ ...record, changes: { priority: 3, colour: '#000000' } }));
  }
  await runAfterMinute(deleteRecords([SUBTASK, TASK, LIST]));
  expect(listEntries()).toEqual([
    ['home', 'subtask', 'task'],
    ['oldTask', 'oldSubtask'],
  ]);

  const [entry] = device.select(selectTrashEntries);
  await runAfterMinute(restoreRecords(entry.deletions));
  expect(fastDevice.listTitles()).toEqual(['subtask', 'task']);
  expect(listEntries()).toEqual([['oldTask', 'oldSubtask']]);

  await runAfterMinute(deleteRecords([SUBTASK, TASK, LIST]));
  expect(listEntries()[0]).toEqual(['home', 'subtask', 'task']);
});

test('a clock that is a year fast neither scatters a deletion nor merges an older one', async () => {
  await runAfterMinute(deleteRecords([EVENTS[0]]));
  const clock = { ...device.services.clock, now: () => Date.now() + 365 * DAY_MS };
  const fastDevice = await signInDevice({ backend, clock });
  await fastDevice.run(updateRecord({ ...CALENDAR, changes: { visible: false } }));
  await runAfterMinute(deleteRecords([...EVENTS, CALENDAR]));
  expect(listEntries()).toEqual([['work', 'second', 'third'], ['first']]);
});

test('records deleted together without their parent are separate entries', async () => {
  await runAfterMinute(deleteRecords(EVENTS));
  expect(listEntries()).toEqual([['first'], ['second'], ['third']]);
});

test('an event restored without its calendar is shown', async () => {
  await runAfterMinute(deleteRecords([EVENTS[0]]));
  await runAfterMinute(deleteRecords([...EVENTS, CALENDAR]));
  await runAfterMinute(restoreRecords([EVENTS[0]]));
  expect(device.select(selectTodayOccurrences).occurrences).toMatchObject([{ title: 'first' }]);
  expect(listEntries()).toEqual([['work', 'second', 'third']]);
});

test('events stay one entry when their calendar is created again', async () => {
  await runAfterMinute(deleteRecords([EVENTS[0]]));
  await runAfterMinute(deleteRecords([...EVENTS, CALENDAR]));
  await runAfterMinute(createRecord(CALENDAR));
  expect(listEntries()).toEqual([['work', 'second', 'third'], ['first']]);
  await device.run(restoreRecords(device.select(selectTrashEntries)[0].deletions));
  expect(device.select(selectRecords, 'events')).toHaveLength(2);
});

test('tasks that are each other’s parent are one entry', async () => {
  await device.updateTask('task', { parentId: 'subtask' });
  await runAfterMinute(deleteRecords([TASK, SUBTASK]));
  expect(listEntries().map((ids) => ids.sort())).toEqual([['subtask', 'task']]);
});

test('withdrawn completions and snoozes are not listed', async () => {
  const completionOf = { taskId: 'task', occurrenceIndex: 0, timeZone: 'UTC' };
  const records = [
    createTask('withdrawn', { completionOf }),
    createTask('completed', { completionOf, done: true, doneAt: START_MS }),
    { collection: 'mailSnoozes', id: 'a', fields: { accountId: 'a', reference: 'a', until: 1 } },
  ];
  await device.run(saveRecords(records));
  await runAfterMinute(deleteRecords(records));
  expect(listEntries()).toEqual([['completed']]);
});

test.each([
  [-DAY_MS, 30],
  [HOUR_MS, 30],
  [DAY_MS, 29],
  [29.5 * DAY_MS, 1],
  [45 * DAY_MS, 1],
])('%d ms after a deletion, %d days remain', (elapsedMs, dayCount) => {
  expect(countRemainingDays(START_MS, START_MS + elapsedMs)).toBe(dayCount);
});

test.each([
  [0, 1, []],
  [LIMITS.purgeRecordCount + 1, 1, [LIMITS.purgeRecordCount, 1]],
  [9, LIMITS.recordBytes, [4, 4, 1]],
])('%d records of %d bytes are purged in batches of %j', (recordCount, byteCount, sizes) => {
  const batches = splitPurgeBatches(Array(recordCount).fill({}), () => byteCount);
  expect(batches.map(({ length }) => length)).toEqual(sizes);
});
