import { MINUTE_MS } from '@daysheaf/config';
import { createTags, INBOX_LIST_ID } from '@daysheaf/core';
import {
  changeTaskFilter,
  completeTasks,
  createRecord,
  createTasks,
  deleteRecords,
  deleteTasks,
  moveTasks,
  reopenTasks,
  reorderTask,
  saveTask,
  selectIsFullyLoaded,
  selectRemainingCountsByList,
  selectSortedTaskSections,
  selectSubtasks,
  selectTagNames,
  setTaskSortOrder,
  skipTaskOccurrence,
  stopBackgroundWork,
} from '../../index.js';
import { writeRecordsWithUndo } from '../records/recordThunks.js';
import { restoreDevice, signInDevice, START_MS, useFakeTime } from '../testSupport/testDevices.js';
import { createDailyFields, listCompletions, listTasks } from './testSupport/taskDevices.js';

let device;

const listTitles = (tasks) => tasks.map(({ title }) => title);
const listUndatedTasks = (query) => device.select(selectSortedTaskSections, query).noDate;
const listSubtasks = (id) => device.select(selectSubtasks, id);

function runLater(thunk) {
  jest.setSystemTime(Date.now() + MINUTE_MS);
  return device.run(thunk);
}

async function addTaskWithSubtasks(fields, subtasks) {
  const id = await device.addTask(fields);
  const subtaskFields = subtasks.map((subtask) => ({ title: 'Step', parentId: id, ...subtask }));
  return [id, ...(await device.run(createTasks(subtaskFields)))];
}

useFakeTime();
beforeEach(async () => {
  device = await signInDevice();
});

describe('createTasks', () => {
  test('keeps the given order, until a task is moved', async () => {
    const titles = Array.from({ length: 200 }, (_, index) => `Line ${index}`);
    const ids = await device.run(createTasks(titles.map((title) => ({ title }))));
    expect(listTitles(ids.map(device.getTask))).toEqual(titles);
    expect(listTitles(listUndatedTasks())).toEqual(titles);

    await device.run(reorderTask({ tasks: listUndatedTasks(), fromIndex: 199, toIndex: 2 }));
    titles.splice(2, 0, titles.pop());
    expect(listTitles(listUndatedTasks())).toEqual(titles);
  });

  test.each([
    ['title', ''],
    ['title', 'a'.repeat(201)],
    ['tags', createTags([...'abcdefghijklmnopqrstu'])],
    ['tags', createTags(['a'.repeat(61)])],
    ['durationMinutes', 0],
    ['repeat', createDailyFields({ rule: 'FREQ=SOMETIMES' }).repeat],
  ])('adds nothing if one task has an invalid %s', async (fieldName, value) => {
    const thunk = createTasks([{ title: 'Valid' }, { title: 'Invalid', [fieldName]: value }]);
    await expect(device.run(thunk)).rejects.toMatchObject({ details: { fieldName } });
    expect(listTasks(device)).toEqual([]);
  });
});

describe('saveTask', () => {
  test('adds a task with its subtasks in its list, or nothing if one is invalid', async () => {
    const changes = { title: 'Pack', listId: 'home' };
    await expect(device.run(saveTask({ changes, subtaskTitles: [''] }))).rejects.toMatchObject({
      reason: 'invalidArgument',
    });
    await device.run(saveTask({ changes, subtaskTitles: ['Tent', 'Boots'] }));
    expect(listUndatedTasks()).toMatchObject([changes]);
    expect(listSubtasks(listUndatedTasks()[0].id)).toMatchObject([
      { title: 'Tent', listId: 'home' },
      { title: 'Boots', listId: 'home' },
    ]);
  });

  test('moves subtasks to a new list, and keeps what changed since the editor opened', async () => {
    const [id] = await addTaskWithSubtasks({ title: 'Pack' }, [{ title: 'Tent' }]);
    const baseRecord = device.getTask(id);
    await device.updateTask(id, { priority: 3 });
    await runLater(saveTask({ baseRecord, changes: { listId: 'home' }, subtaskTitles: ['Boots'] }));
    expect(device.getTask(id)).toMatchObject({ priority: 3, listId: 'home' });
    expect(listSubtasks(id)).toMatchObject([
      { title: 'Tent', listId: 'home' },
      { title: 'Boots', listId: 'home' },
    ]);
  });
});

describe('subtasks', () => {
  test('are ticked with their parent, and only those are unticked with it', async () => {
    const [id, firstId] = await addTaskWithSubtasks({ title: 'Pack' }, [{}, {}]);
    await runLater(completeTasks([firstId]));
    expect(device.getTask(id).done).toBe(false);
    await runLater(completeTasks([id]));
    expect(listSubtasks(id)).toMatchObject([{ done: true }, { done: true }]);
    await runLater(reopenTasks([id]));
    expect(listSubtasks(id)).toMatchObject([{ done: true }, { done: false }]);
  });

  test('are moved and deleted with their parent', async () => {
    const [id, subtaskId] = await addTaskWithSubtasks({ title: 'Pack' }, [{}]);
    await device.run(moveTasks([id], 'home'));
    await device.run(deleteTasks([id, 'unknown']));
    expect(device.getTask(subtaskId)).toMatchObject({ listId: 'home', deleted: true });
  });

  test.each([
    ['completed', (id) => completeTasks([id])],
    ['skipped', skipTaskOccurrence],
  ])('reopen and move when a repeating parent is %s', async (title, createThunk) => {
    const [id] = await addTaskWithSubtasks(createDailyFields({ rule: 'FREQ=WEEKLY' }), [
      { done: true, doneAt: 1 },
      { dueAt: '2027-01-31T17:00:00Z' },
      createDailyFields(),
    ]);
    await device.run(createThunk(id));
    expect(listSubtasks(id)).toMatchObject([
      { done: false, doneAt: null, dueAt: null },
      { dueAt: '2027-02-07T17:00:00Z' },
      createDailyFields(),
    ]);
  });

  test('that repeat advance when they are completed together with their parent', async () => {
    const ids = await addTaskWithSubtasks(createDailyFields(), [createDailyFields()]);
    await device.run(completeTasks(ids));
    const expected = { dueAt: '2027-02-02', repeat: { occurrenceIndex: 1 } };
    expect(ids.map(device.getTask)).toMatchObject([expected, expected]);
  });

  test('get a row of their own in a search', async () => {
    await addTaskWithSubtasks({ title: 'Pack' }, [{ title: 'Pack the tent' }, {}]);
    expect(listTitles(listUndatedTasks('pack')).sort()).toEqual(['Pack', 'Pack the tent']);
  });
});

describe('a repeating task', () => {
  const FIELDS = {
    priority: 2,
    listId: 'home',
    tags: createTags(['garden']),
    durationMinutes: 5,
    reminderMinutes: 15,
    reminderTime: '08:00',
  };
  let id;
  let completionId;

  beforeEach(async () => {
    id = await device.addTask({ ...createDailyFields(), ...FIELDS, notes: 'Use rainwater' });
    await device.run(completeTasks([id]));
    completionId = listCompletions(device)[0].id;
  });

  test('records a completion, but not a skipped occurrence', async () => {
    await device.run(skipTaskOccurrence(id));
    expect(listCompletions(device)).toMatchObject([
      { ...FIELDS, dueAt: '2027-02-01', done: true, doneAt: START_MS, repeat: null, notes: '' },
    ]);
    expect(device.getTask(id)).toMatchObject({ dueAt: '2027-02-03', notes: 'Use rainwater' });
  });

  test('stays where it is when an earlier completion is unticked', async () => {
    await device.run(completeTasks([id]));
    await device.run(reopenTasks([completionId]));
    expect([id, completionId].map(device.getTask)).toMatchObject([
      { dueAt: '2027-02-03' },
      { dueAt: '2027-02-01', done: false, deleted: false, completionOf: null },
    ]);
  });

  test('keeps the notes of an unticked completion for Trash, also after a later Undo', async () => {
    await device.updateTask(completionId, { notes: 'Dry soil' });
    await device.run(reopenTasks([completionId]));
    await device.run(await device.run(completeTasks([id])));
    expect([id, completionId].map(device.getTask)).toMatchObject([
      { dueAt: '2027-02-01' },
      { notes: 'Dry soil', done: true, deleted: true },
    ]);
  });

  test('advances although it is its own parent', async () => {
    await device.updateTask(id, { parentId: id });
    await device.run(completeTasks([id]));
    expect(device.getTask(id)).toMatchObject({
      dueAt: '2027-02-03',
      repeat: { occurrenceIndex: 2 },
    });
  });

  test('keeps its completions when the repeat is removed and set again', async () => {
    await device.updateTask(id, { repeat: null });
    await device.updateTask(id, { repeat: createDailyFields({ startDate: '2027-02-02' }).repeat });
    await device.run(completeTasks([id]));
    expect(listCompletions(device)).toHaveLength(2);
    await device.run(reopenTasks([completionId]));
    expect(device.getTask(id).dueAt).toBe('2027-02-03');
  });
});

test('sort and filter choices survive a restart, and a deleted list empties into the inbox', async () => {
  const list = { collection: 'taskLists', id: 'home' };
  await device.run(createRecord({ ...list, fields: { name: 'Home' } }));
  const tags = createTags(['garden']);
  await device.run(
    createTasks([
      { title: 'Weed', listId: 'home', tags },
      { title: 'Mow', listId: 'home', tags, priority: 3 },
      { title: 'Cook', listId: 'home' },
      { title: 'Buy seeds', tags },
    ]),
  );
  await device.run(setTaskSortOrder('manual'));
  await device.run(changeTaskFilter({ listId: 'home' }));
  await device.run(changeTaskFilter({ tag: 'garden' }));
  device = await device.restart();
  expect(device.select(selectTagNames)).toEqual(['garden']);
  expect(listTitles(listUndatedTasks())).toEqual(['Weed', 'Mow']);

  await device.run(deleteRecords([list]));
  expect(listTitles(listUndatedTasks())).toEqual(['Weed', 'Mow', 'Buy seeds']);
  expect(device.select(selectRemainingCountsByList)).toEqual(new Map([[INBOX_LIST_ID, 4]]));
});

describe('before undated tasks have loaded', () => {
  let id;
  let subtaskId;

  beforeEach(async () => {
    [id, subtaskId] = await addTaskWithSubtasks({ title: 'Pack', dueAt: '2027-02-01' }, [{}]);
    device.dispatch(stopBackgroundWork());
    device = await restoreDevice(device.persistentOptions);
  });

  const saveChanges = (changes) =>
    saveTask({ baseRecord: device.getTask(id), changes, subtaskTitles: [] });

  test.each([
    ['completing', () => completeTasks([id]), { done: true }],
    ['deleting', () => deleteTasks([id]), { deleted: true }],
    ['saving', saveChanges, { listId: 'home' }],
  ])('%s a task reaches its subtasks', async (title, createThunk, fields) => {
    expect(device.getTask(subtaskId)).toBeUndefined();
    await device.run(createThunk(fields));
    expect(device.getTask(subtaskId)).toMatchObject(fields);
  });

  test('tasks are added without waiting for them', async () => {
    await device.run(createTasks([{ title: 'Call Sam' }]));
    expect(device.listTitles()).toEqual(['Call Sam', 'Pack']);
    expect(device.select(selectIsFullyLoaded)).toBe(false);
  });

  test('undoing a change to one restores it', async () => {
    const request = { collection: 'tasks', id: subtaskId, fields: { title: 'Renamed' } };
    await device.run(await device.run(writeRecordsWithUndo([request])));
    expect(device.getTask(subtaskId)).toMatchObject({ title: 'Step', deleted: false });
  });
});
