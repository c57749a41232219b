import { LIMITS } from '@daysheaf/config';
import {
  createRecord,
  deleteRecords,
  restoreRecords,
  saveRecords,
  selectRecords,
  selectSyncStatus,
  updateRecord,
} from '../../index.js';
import {
  advanceTime,
  createServer,
  createTaskEntries,
  signInDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';

const [TASK] = createTaskEntries(1);

let backend, account, device;

useFakeTime();
beforeEach(async () => {
  ({ backend, account } = createServer());
  device = await signInDevice({ backend });
});

test('a write shows at once, and is taken back and reported if storage refuses it', async () => {
  device.services.storage.failWrites('storageFull');
  const saving = device.dispatch(createRecord(TASK));
  expect(device.listTitles()).toEqual(['Task 0']);

  await expect(saving).rejects.toMatchObject({ reason: 'storageFull' });
  expect(device.listTitles()).toEqual([]);
  expect(device.select(selectSyncStatus)).toMatchObject({
    state: 'error',
    errorReason: 'storageFull',
    pendingCount: 0,
  });

  device.services.storage.failWrites(null);
  await device.run(createRecord(TASK));
  expect(device.select(selectSyncStatus).state).toBe('synced');
});

test.each([
  ['an empty title', createRecord({ ...TASK, fields: { title: '' } }), 'invalidArgument'],
  ['a missing title', createRecord({ ...TASK, fields: {} }), 'invalidArgument'],
  ['an id with a slash', createRecord({ ...TASK, id: 'a/b' }), 'invalidArgument'],
  ['an entitlement', createRecord({ collection: 'entitlements', fields: {} }), 'invalidArgument'],
  ['an unknown collection', createRecord({ ...TASK, collection: 'other' }), 'invalidArgument'],
  ['an unknown id', updateRecord({ ...TASK, changes: { title: 'A' } }), 'notFound'],
  [
    'a batch with one invalid record',
    saveRecords(createTaskEntries(5, (priority) => ({ priority }))),
    'invalidArgument',
  ],
  [
    'a batch over the limit',
    saveRecords(Array(LIMITS.importRecordCount + 1).fill(TASK)),
    'invalidArgument',
  ],
])('writing %s is refused and stores nothing', async (title, thunk, reason) => {
  const storedValues = device.services.storage.dump();
  await expect(device.dispatch(thunk)).rejects.toMatchObject({ reason });
  expect(device.listTitles()).toEqual([]);
  expect(device.services.storage.dump()).toEqual(storedValues);
});

test('a deleted record leaves the list and can be restored', async () => {
  await device.run(createRecord(TASK));
  await device.run(deleteRecords([TASK, { collection: 'tasks', id: 'unknown' }]));
  expect(device.listTitles()).toEqual([]);
  expect(device.getTask(TASK.id)).toMatchObject({ title: 'Task 0', deleted: true });

  await device.run(restoreRecords([TASK]));
  expect(account.listRecords('tasks')).toMatchObject([{ title: 'Task 0', deleted: false }]);
});

test('saveRecords creates, updates and restores, and skips unchanged records', async () => {
  await device.run(saveRecords(createTaskEntries(3)));
  await device.run(deleteRecords([TASK]));
  await device.setOnline(false);

  await device.run(saveRecords(createTaskEntries(4, (index) => index === 1 && { title: 'New' })));
  expect(device.listTitles()).toEqual(['New', 'Task 0', 'Task 2', 'Task 3']);
  expect(device.select(selectSyncStatus).pendingCount).toBe(3);
});

test('saving an editor keeps what another device changed while it was open', async () => {
  const otherDevice = await signInDevice({ backend });
  await device.run(createRecord(TASK));
  const baseRecord = device.getTask(TASK.id);
  await otherDevice.updateTask(TASK.id, { priority: 3, notes: 'Theirs' });

  const changes = { title: 'Task 0', priority: 0, notes: 'Mine' };
  await device.run(updateRecord({ ...TASK, changes, baseRecord }));
  expect(account.listRecords('tasks')).toMatchObject([
    { title: 'Task 0', priority: 3, notes: 'Mine' },
    { title: 'Task 0 (conflict copy)', notes: 'Theirs' },
  ]);
});

test('records and lists keep their identity while they do not change', async () => {
  await device.run(saveRecords(createTaskEntries(2)));
  const task = device.getTask('task-0');
  const events = device.select(selectRecords, 'events');
  await device.updateTask('task-1', { priority: 1 });
  const tasks = device.select(selectRecords, 'tasks');
  await advanceTime(60_000);

  expect(device.getTask('task-0')).toBe(task);
  expect(device.select(selectRecords, 'events')).toBe(events);
  expect(device.select(selectRecords, 'tasks')).toBe(tasks);
});
