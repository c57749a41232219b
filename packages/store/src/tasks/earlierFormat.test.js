import { createTags, pickFields, taskCollection } from '@daysheaf/core';
import { createMemoryStorage } from '../../../../dev/fakes/memoryServices.js';
import {
  completeTasks,
  deleteTasks,
  reopenTasks,
  rescheduleTasks,
  restoreRecords,
  saveTask,
  selectSortedTaskSections,
  selectTagNames,
  skipTaskOccurrence,
  stopBackgroundWork,
} from '../../index.js';
import STORAGE_VERSION_1 from '../testSupport/storageVersion1.json';
import { signInDevice, START_MS, startDevice, useFakeTime } from '../testSupport/testDevices.js';
import { createDailyFields, listCompletions } from './testSupport/taskDevices.js';

const EARLIER_FIELD_NAMES = ['title', 'notes', 'priority', 'dueAt', 'done', 'doneAt', 'deleted'];

useFakeTime();

test.each(['synced', 'added', 'deleted'])(
  'the task "%s", stored without lists, tags or repeats, opens whole and can use them',
  async (id) => {
    let device = await startDevice({ storage: createMemoryStorage(STORAGE_VERSION_1) });
    await device.run(restoreRecords([{ collection: 'tasks', id }]));
    const baseRecord = device.getTask(id);
    expect(baseRecord).toMatchObject({ ...taskCollection.defaults, dueAt: baseRecord.dueAt });
    expect(Object.values(device.select(selectSortedTaskSections)).flat()).toContain(baseRecord);

    const changes = { ...createDailyFields(), tags: createTags(['garden']) };
    await device.run(saveTask({ baseRecord, changes, subtaskTitles: [] }));
    await device.run(completeTasks([id]));
    device = await device.restart();
    expect(device.getTask(id)).toMatchObject({ dueAt: '2027-02-02', done: false });
    expect(device.select(selectTagNames)).toEqual(['garden']);
    expect(listCompletions(device)).toHaveLength(1);
  },
);

test('a draft whose base has no tags keeps the tags added since', async () => {
  const device = await signInDevice();
  const id = await device.addTask({ title: 'Pack' });
  const fieldNames = [...EARLIER_FIELD_NAMES, 'id', 'createdAt', 'updatedAt', 'fieldUpdatedAt'];
  const baseRecord = pickFields(device.getTask(id), fieldNames);
  await device.updateTask(id, { tags: createTags(['home']) });
  const changes = { dueAt: '2027-02-05', tags: createTags(['travel']) };
  await device.run(saveTask({ baseRecord, changes, subtaskTitles: [] }));
  expect(device.getTask(id)).toMatchObject({ ...changes, tags: createTags(['home', 'travel']) });
});

test('a completion unticked by an app without repeats goes to Trash when deleted', async () => {
  const device = await signInDevice();
  await device.run(completeTasks([await device.addTask(createDailyFields())]));
  const [{ id }] = listCompletions(device);
  await device.updateTask(id, { done: false, doneAt: null });
  await device.run(deleteTasks([id]));
  expect(device.getTask(id).deleted).toBe(true);
  expect(taskCollection.trash.isHidden(device.getTask(id))).toBe(false);
});

describe('when an app without repeats has queued an edit of a repeating task', () => {
  async function syncEarlierEdit(changes) {
    const firstDevice = await signInDevice();
    const id = await firstDevice.addTask(createDailyFields());
    firstDevice.dispatch(stopBackgroundWork());
    const values = firstDevice.services.storage.dump();
    const outbox = JSON.parse(values['user-uid-1'].outbox);
    outbox.tail.push({
      sequence: outbox.nextSequence++,
      collection: 'tasks',
      id,
      createdAt: START_MS,
      base: pickFields(firstDevice.getTask(id), EARLIER_FIELD_NAMES),
      changes,
      fieldUpdatedAt: Object.fromEntries(Object.keys(changes).map((name) => [name, START_MS + 1])),
    });
    values['user-uid-1'].outbox = JSON.stringify(outbox);
    await startDevice({ ...firstDevice.persistentOptions, storage: createMemoryStorage(values) });

    const device = await signInDevice({ backend: firstDevice.services.backend });
    expect(device.getTask(id)).toMatchObject({ ...createDailyFields(), ...changes });
    return { device, id };
  }

  test('a new date moves the open occurrence', async () => {
    const { device, id } = await syncEarlierEdit({ dueAt: '2027-02-05T08:00:00Z' });
    await device.run(completeTasks([id]));
    expect(device.getTask(id).dueAt).toBe('2027-02-06');
  });

  test('a removed date suspends the repeat until the task has one again', async () => {
    const { device, id } = await syncEarlierEdit({ dueAt: null });
    expect(device.select(selectSortedTaskSections).noDate).toHaveLength(1);
    await device.run(rescheduleTasks([id], '2027-02-05'));
    await device.run(completeTasks([id]));
    expect(device.getTask(id).dueAt).toBe('2027-02-06');
  });

  test('a tick suspends the repeat until the task is unticked', async () => {
    const { device, id } = await syncEarlierEdit({ done: true, doneAt: START_MS });
    await device.run(skipTaskOccurrence(id));
    await device.run(reopenTasks([id]));
    await device.run(completeTasks([id]));
    expect(device.getTask(id)).toMatchObject({ done: false, dueAt: '2027-02-02' });
  });
});
