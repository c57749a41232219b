import { MINUTE_MS } from '@daysheaf/config';
import { pickFields, taskCollection } from '@daysheaf/core';
import fc from 'fast-check';
import {
  completeTasks,
  deleteTasks,
  moveTasks,
  reopenTasks,
  reorderTask,
  rescheduleTasks,
  saveRecords,
  selectRemainingTaskCount,
  selectSortedTaskSections,
  selectSubtasks,
  skipTaskOccurrence,
} from '../../index.js';
import { createTaskEntries, signInDevice, START_MS } from '../testSupport/testDevices.js';
import { createDailyFields, listCompletions, listTasks } from './testSupport/taskDevices.js';

// It is 11:00 on 1 February in Berlin.
const SECTION_IDS_BY_DUE_AT = {
  '2027-01-31': 'overdue',
  '2027-02-01T08:00:00Z': 'overdue',
  '2027-02-01': 'today',
  '2027-02-01T22:59:00Z': 'today',
  '2027-02-01T23:00:00Z': 'upcoming',
  '2027-03-27': 'upcoming',
};
const REPEATS = [
  {},
  { rule: 'FREQ=WEEKLY;COUNT=2', time: '09:00' },
  { rule: 'FREQ=DAILY;COUNT=1' },
  { rule: 'FREQ=DAILY;INTERVAL=3', isAfterCompletion: true },
].map((fields) => createDailyFields(fields).repeat);

const createNullable = (arbitrary) => fc.oneof(fc.constant(null), arbitrary);

// A parent can be missing, done, a subtask or the task itself.
const taskArbitrary = fc
  .record({
    parentId: createNullable(fc.nat(5).map((index) => `task-${index}`)),
    dueAt: createNullable(fc.constantFrom(...Object.keys(SECTION_IDS_BY_DUE_AT))),
    repeat: createNullable(fc.constantFrom(...REPEATS)),
    done: fc.constantFrom(false, false, true),
  })
  .map((fields) => ({ ...fields, doneAt: fields.done ? 1 : null }));
const tasksArbitrary = fc.array(taskArbitrary, { minLength: 4, maxLength: 12 });

const THUNK_CREATORS = {
  complete: completeTasks,
  reopen: reopenTasks,
  delete: deleteTasks,
  skip: ([id]) => skipTaskOccurrence(id),
  move: (ids) => moveTasks(ids, 'home'),
  moveToToday: (ids) => rescheduleTasks(ids, '2027-02-01'),
  removeDate: (ids) => rescheduleTasks(ids, null),
  reorder: (ids, tasks) => reorderTask({ tasks, fromIndex: 0, toIndex: 1 }),
};

const getContents = (device) =>
  Object.fromEntries(
    listTasks(device).map((task) => [
      task.id,
      pickFields(task, Object.keys(taskCollection.fields)),
    ]),
  );

function assertForTasks(arbitraries, checkDevice) {
  const property = fc.asyncProperty(tasksArbitrary, ...arbitraries, async (tasks, ...values) => {
    jest.useFakeTimers({ now: START_MS });
    const device = await signInDevice();
    await device.run(saveRecords(createTaskEntries(tasks.length, (index) => tasks[index])));
    await checkDevice(device, ...values);
  });
  return fc.assert(property, { seed: 1, numRuns: 40 });
}

test('every task is in its one section, or nested under one listed parent', () =>
  assertForTasks([], (device) => {
    const sections = device.select(selectSortedTaskSections);
    for (const [sectionId, tasks] of Object.entries(sections)) {
      for (const { done, dueAt } of tasks) {
        expect(sectionId).toBe(done ? 'done' : (SECTION_IDS_BY_DUE_AT[dueAt] ?? 'noDate'));
      }
    }
    const listedTasks = Object.values(sections).flat();
    const nestedTasks = listedTasks
      .flatMap(({ id }) => device.select(selectSubtasks, id))
      .filter((task) => !listedTasks.includes(task));
    const listIds = (tasks) => tasks.map(({ id }) => id).sort();
    const needsRow = ({ dueAt, done, parentId }) =>
      dueAt || (!done && device.getTask(parentId).done);

    expect(listIds([...listedTasks, ...nestedTasks])).toEqual(listIds(listTasks(device)));
    expect(nestedTasks.filter(needsRow)).toEqual([]);
    expect(device.select(selectRemainingTaskCount)).toBe(listedTasks.length - sections.done.length);
  }));

test('unticking reverses a completion, with all that it did to subtasks', () =>
  assertForTasks([], async (device) => {
    const expectedContents = getContents(device);
    for (const { id } of listTasks(device).filter(({ done }) => !done)) {
      await device.run(completeTasks([id]));
      expect(getContents(device)).not.toEqual(expectedContents);
      await device.run(reopenTasks([listCompletions(device)[0]?.id ?? id]));
      expect(getContents(device)).toEqual(expectedContents);
    }
  }));

test('Undo restores the content after any action, also on the server', () => {
  const step = fc.tuple(
    fc.constantFrom('complete', 'reopen', ...Object.keys(THUNK_CREATORS)),
    fc.array(fc.nat(20), { minLength: 1, maxLength: 4 }),
  );
  const arbitraries = [fc.array(step, { minLength: 3, maxLength: 8 }), fc.boolean()];
  return assertForTasks(arbitraries, async (device, steps, isOnline) => {
    await device.setOnline(isOnline);
    const history = [];
    for (const [name, indexes] of steps) {
      const tasks = listTasks(device);
      if (tasks.length < 2) break;
      jest.setSystemTime(Date.now() + MINUTE_MS);
      const ids = indexes.map((index) => tasks[index % tasks.length].id);
      history.unshift([getContents(device), await device.run(THUNK_CREATORS[name](ids, tasks))]);
    }
    for (const [expectedContents, undo] of history) {
      await device.run(undo);
      expect(getContents(device)).toEqual(expectedContents);
    }
    await device.setOnline(true);
    const otherDevice = await signInDevice({ backend: device.services.backend });
    expect(getContents(otherDevice)).toEqual(history.at(-1)[0]);
  });
});
