import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daysheaf/config';
import {
  deleteRecords,
  dismissSyncProblem,
  selectRecords,
  selectSession,
  selectSyncProblems,
  selectSyncStatus,
  signInWithProvider,
} from '../../index.js';
import {
  createServer,
  createTaskEntries,
  signInDevice,
  START_MS,
  useFakeTime,
} from '../testSupport/testDevices.js';

useFakeTime();

test('concurrent offline edits keep both fields and both versions of the notes', async () => {
  const { backend } = createServer();
  const phone = await signInDevice({ backend });
  const laptop = await signInDevice({ backend });
  const taskId = await phone.addTask({ title: 'T' });
  const noteId = await phone.addTask({ title: 'N', notes: 'Text ' });
  await phone.setOnline(false);
  await laptop.setOnline(false);

  await phone.updateTask(taskId, { done: true, doneAt: START_MS });
  await phone.updateTask(noteId, { notes: 'Text A' });
  jest.setSystemTime(START_MS + 5 * MINUTE_MS);
  await laptop.updateTask(taskId, { priority: 3 });
  await laptop.updateTask(noteId, { notes: 'Text B' });
  await laptop.setOnline(true);
  await phone.setOnline(true);

  for (const device of [phone, laptop]) {
    expect(device.getTask(taskId)).toMatchObject({ done: true, doneAt: START_MS, priority: 3 });
    const notes = device.select(selectRecords, 'tasks').map((task) => [task.title, task.notes]);
    expect(notes).toHaveLength(3);
    expect(Object.fromEntries(notes)).toEqual({
      T: '',
      N: 'Text B',
      'N (conflict copy)': 'Text A',
    });
  }
});

test('an edit replaces a version written by a clock that is a day fast', async () => {
  const { backend } = createServer();
  const fastClock = { now: () => Date.now() + DAY_MS, getTimeZone: () => 'UTC' };
  const phone = await signInDevice({ backend, clock: fastClock });
  const laptop = await signInDevice({ backend });
  const id = await laptop.addTask({ title: 'Original' });

  await phone.updateTask(id, { title: 'A' });
  jest.setSystemTime(START_MS + 5 * MINUTE_MS);
  await laptop.updateTask(id, { title: 'B' });
  expect([phone.listTitles(), laptop.listTitles()]).toEqual([['B'], ['B']]);

  await laptop.updateTask(id, { title: 'C' });
  expect(phone.listTitles()).toEqual(['C']);
});

test('a late upload reaches a device that synced after its timestamp', async () => {
  const { backend } = createServer();
  const phone = await signInDevice({ backend });
  const laptop = await signInDevice({ backend });
  await phone.setOnline(false);
  const id = await phone.addTask({ title: 'Milk' });
  jest.setSystemTime(START_MS + 3 * HOUR_MS);
  await laptop.addTask({ title: 'Bread' });

  jest.setSystemTime(START_MS + 6 * HOUR_MS);
  await phone.setOnline(true);

  expect(laptop.listTitles()).toEqual(['Bread', 'Milk']);
  expect(laptop.getTask(id).updatedAt).toBe(START_MS);
});

test('neither a stale device nor an empty one undoes a deletion or an edit', async () => {
  const { backend, account } = createServer();
  const phone = await signInDevice({ backend });
  const laptop = await signInDevice({ backend });
  const ids = {};
  for (const title of ['A', 'B', 'C']) ids[title] = await laptop.addTask({ title });
  await phone.setOnline(false);
  await laptop.run(deleteRecords([{ collection: 'tasks', id: ids.A }]));
  await laptop.updateTask(ids.B, { title: 'B edited' });
  jest.setSystemTime(START_MS + 45 * DAY_MS);
  account.purgeRecord('tasks', ids.A);

  await phone.updateTask(ids.C, { title: 'C edited' });
  await phone.setOnline(true);
  const freshInstall = await signInDevice({ backend });

  for (const device of [phone, laptop, freshInstall]) {
    expect(device.listTitles()).toEqual(['B edited', 'C edited']);
    expect(device.select(selectSyncStatus).state).toBe('synced');
  }
});

test('an invalid server record is reported and left intact while the others sync', async () => {
  const { backend, account } = createServer();
  account.writeRecords(createTaskEntries(10, (index) => (index === 3 ? { notes: { a: 1 } } : {})));
  const invalidRecord = account.getRecord('tasks', 'task-3');

  const device = await (await signInDevice({ backend })).restart();
  await device.updateTask('task-9', { title: 'Edited' });

  expect(device.listTitles()).toHaveLength(9);
  const problems = device.select(selectSyncProblems);
  expect(problems).toMatchObject([
    { kind: 'invalidRecord', collection: 'tasks', id: 'task-3', fields: { title: 'Task 3' } },
  ]);
  expect(account.getRecord('tasks', 'task-3')).toBe(invalidRecord);
  expect(account.getRecord('tasks', 'task-9').title).toBe('Edited');

  await device.run(dismissSyncProblem(problems[0].key));
  expect((await device.restart()).select(selectSyncStatus).state).toBe('synced');
});

test('edits made before a forced sign-in reach the server after it', async () => {
  const { backend, account } = createServer();
  let device = await signInDevice({ backend });
  await device.setOnline(false);
  for (const title of ['A', 'B', 'C']) await device.addTask({ title });
  account.sessionGeneration += 1;

  await device.setOnline(true);
  device = await device.restart();
  expect(device.select(selectSession)).toMatchObject({ status: 'signedIn', needsSignIn: true });
  expect(device.select(selectSyncStatus)).toMatchObject({
    state: 'error',
    errorReason: 'unauthenticated',
    pendingCount: 3,
  });

  await device.run(signInWithProvider('google'));
  expect(account.listRecords('tasks').map(({ title }) => title)).toEqual(['A', 'B', 'C']);
  expect(device.select(selectSession).needsSignIn).toBe(false);
  expect(device.select(selectSyncStatus)).toMatchObject({ state: 'synced', pendingCount: 0 });
});
