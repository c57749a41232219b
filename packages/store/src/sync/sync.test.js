import { LIMITS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { createMemoryStorage } from '../../../../dev/fakes/memoryServices.js';
import {
  deleteRecords,
  dismissSyncProblem,
  restoreRecords,
  saveRecords,
  selectAccess,
  selectHasCompletedFirstPull,
  selectProfile,
  selectSyncProblems,
  selectSyncStatus,
  signInWithProvider,
  stopBackgroundWork,
} from '../../index.js';
import {
  advanceTime,
  createServer,
  createTaskEntries,
  signInDevice,
  START_MS,
  startDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';

const UNAVAILABLE_ERROR = new ServiceError('unavailable', 'The request timed out.');

let backend, account, device;

const spyOnBackend = ({ services }, methodName) => jest.spyOn(services.recordBackend, methodName);
const listWriteCounts = (push) => push.mock.calls.map(([{ writes }]) => writes.length);

useFakeTime();
beforeEach(async () => {
  ({ backend, account } = createServer());
  device = await signInDevice({ backend });
});

describe('push', () => {
  test('an edit costs one request, and another device pulls only the changed collection', async () => {
    const otherDevice = await signInDevice({ backend });
    const [push, readHead] = ['push', 'readHead'].map((name) => spyOnBackend(device, name));
    const pullPage = spyOnBackend(otherDevice, 'pullPage');

    await device.addTask({ title: 'A' });

    expect(otherDevice.listTitles()).toEqual(['A']);
    expect(push).toHaveBeenCalledTimes(1);
    expect(readHead).not.toHaveBeenCalled();
    expect(pullPage.mock.calls).toMatchObject([[{ collection: 'tasks' }]]);
  });

  test('offline edits of one record count once, survive a restart and make one write', async () => {
    await device.setOnline(false);
    const id = await device.addTask({ title: 'A' });
    for (const notes of ['1', '12', '123']) await device.updateTask(id, { notes });
    device = await device.restart();
    expect(device.select(selectSyncStatus)).toMatchObject({ state: 'offline', pendingCount: 1 });

    const push = spyOnBackend(device, 'push');
    await device.setOnline(true);
    // The failed first push sealed the creation, so the three changes share sequence 2.
    expect(push.mock.calls).toMatchObject([
      [{ acknowledgedSequence: 2, writes: [{ record: { title: 'A', notes: '123' } }] }],
    ]);
  });

  test('a push holds at most 100 records', async () => {
    const push = spyOnBackend(device, 'push');
    await device.run(saveRecords(createTaskEntries(250)));
    expect(listWriteCounts(push)).toEqual([100, 100, 50]);
  });

  test('a push holds at most 4 MB', async () => {
    const push = spyOnBackend(device, 'push');
    const notes = '€'.repeat(LIMITS.taskNotesLength);
    await device.run(saveRecords(createTaskEntries(100, () => ({ notes }))));
    expect(listWriteCounts(push)).toEqual([66, 34]);
  });

  test('a refused edit is kept and shown while the rest of its batch syncs', async () => {
    account.isWriteAllowed = ({ record }) => record.id !== 'task-61';
    const push = spyOnBackend(device, 'push');
    await device.run(saveRecords(createTaskEntries(100)));
    device = await device.restart();

    expect(account.listRecords('tasks')).toHaveLength(99);
    expect(push.mock.calls.length).toBeLessThan(30);
    const problems = device.select(selectSyncProblems);
    expect(problems).toMatchObject([
      { kind: 'rejectedEdit', collection: 'tasks', id: 'task-61', fields: { title: 'Task 61' } },
    ]);
    expect(device.select(selectSyncStatus)).toMatchObject({
      state: 'error',
      errorReason: 'rejectedEdit',
      pendingCount: 0,
    });

    await device.run(dismissSyncProblem(problems[0].key));
    expect((await device.restart()).select(selectSyncProblems)).toEqual([]);
  });

  test('an edit never overwrites a record that became invalid, until that is repaired', async () => {
    const id = await device.addTask({ title: 'A' });
    await device.setOnline(false);
    await device.updateTask(id, { title: 'B' });
    account.writeRecords([{ collection: 'tasks', id, fields: { title: 'A', priority: 9 } }]);
    await device.setOnline(true);

    expect(account.getRecord('tasks', id)).toMatchObject({ title: 'A', priority: 9 });
    expect(device.select(selectSyncProblems)).toMatchObject([
      { kind: 'rejectedEdit', fields: { title: 'B' } },
      { kind: 'invalidRecord' },
    ]);

    account.writeRecords([{ collection: 'tasks', id, fields: { title: 'Repaired' } }]);
    await advanceTime();
    expect(device.listTitles()).toEqual(['Repaired']);
    expect(device.select(selectSyncProblems)).toHaveLength(1);
  });

  test('an edit whose response was dropped is not applied again', async () => {
    const otherDevice = await signInDevice({ backend });
    const id = await device.addTask({ title: 'A' });
    spyOnBackend(device, 'push').mockImplementationOnce(async (request) => {
      device.services.networkMonitor.setOnline(false);
      account.push(request);
      throw UNAVAILABLE_ERROR;
    });
    await device.updateTask(id, { notes: 'First' });
    await otherDevice.updateTask(id, { notes: 'First, second' });

    await device.setOnline(true);
    expect(account.listRecords('tasks')).toMatchObject([{ notes: 'First, second' }]);
    expect(device.select(selectSyncStatus).pendingCount).toBe(0);
  });

  test('a restore recreates a record that the server purged meanwhile', async () => {
    const id = await device.addTask({ title: 'A', notes: 'Kept' });
    await device.run(deleteRecords([{ collection: 'tasks', id }]));
    await device.setOnline(false);
    await device.run(restoreRecords([{ collection: 'tasks', id }]));
    account.purgeRecord('tasks', id);

    await device.setOnline(true);
    expect(account.getRecord('tasks', id)).toMatchObject({ notes: 'Kept', deleted: false });
  });

  test('a device restored from a backup does not mistake new edits for acknowledged ones', async () => {
    const storage = createMemoryStorage(device.services.storage.dump());
    for (const title of ['A', 'B']) await device.addTask({ title });
    await device.setOnline(false);
    device.dispatch(stopBackgroundWork());

    const restoredDevice = await startDevice({ ...device.persistentOptions, storage });
    await restoredDevice.addTask({ title: 'C' });
    await restoredDevice.setOnline(true);
    expect(account.listRecords('tasks').map(({ title }) => title)).toEqual(['A', 'B', 'C']);
  });
});

describe('pull', () => {
  test('access and the profile are known before the first pull ends, which resumes after a restart', async () => {
    const plan = { plan: 'yearly', status: 'active', expiresAt: START_MS * 2 };
    account.writeRecords([
      ...createTaskEntries(1_500),
      { collection: 'entitlements', id: 'current', fields: plan },
      { collection: 'profiles', id: 'current', fields: { focus: 'work' } },
    ]);
    let newDevice = await startDevice({ backend });
    spyOnBackend(newDevice, 'pullPage').mockImplementation(async (request) =>
      request.pageCursor ? new Promise(() => {}) : account.pullPage(request),
    );
    await newDevice.run(signInWithProvider('google'));

    expect(newDevice.select(selectAccess)).toBe('granted');
    expect(newDevice.select(selectProfile).focus).toBe('work');
    expect(newDevice.select(selectHasCompletedFirstPull)).toBe(false);
    expect(newDevice.select(selectSyncStatus).state).toBe('syncing');

    const pullPage = jest.spyOn(account, 'pullPage');
    newDevice = await newDevice.restart();
    expect(pullPage.mock.results.map(({ value }) => value.records.length)).toEqual([500]);
    expect(newDevice.listTitles()).toHaveLength(1_500);
    expect(newDevice.select(selectHasCompletedFirstPull)).toBe(true);
  });

  test('a server that lost revisions stops sync without touching the records', async () => {
    await device.addTask({ title: 'A' });
    account.head = { revision: 1, collectionRevisions: {}, acknowledgedSequences: {} };
    await device.addTask({ title: 'B' });

    expect(device.select(selectSyncStatus).errorReason).toBe('serverBehind');
    expect(device.listTitles()).toEqual(['A', 'B']);
  });
});

describe('scheduling', () => {
  test.each([
    ['the timer', () => advanceTime(30_000)],
    ['returning to the foreground', ({ services }) => services.appLifecycle.emit('active')],
    ['reconnection', ({ setOnline }) => setOnline(true)],
  ])('%s fetches a change that the head listener missed', async (title, triggerSync) => {
    jest.spyOn(account, 'subscribeToHead').mockReturnValue(() => {});
    const otherDevice = await signInDevice({ backend });
    await device.addTask({ title: 'A' });
    expect(otherDevice.listTitles()).toEqual([]);

    await triggerSync(otherDevice);
    await advanceTime();
    expect(otherDevice.listTitles()).toEqual(['A']);
  });

  test('the delay between retries doubles up to 10 s, and a retry delivers the edit', async () => {
    const attemptTimes = [];
    const spies = ['push', 'readHead'].map((name) =>
      spyOnBackend(device, name).mockImplementation(async () => {
        attemptTimes.push(Date.now() - START_MS);
        throw UNAVAILABLE_ERROR;
      }),
    );
    await device.addTask({ title: 'A' });
    await advanceTime(40_000);
    expect(attemptTimes).toEqual([0, 500, 1_500, 3_500, 7_500, 15_500, 25_500, 35_500]);
    expect(device.select(selectSyncStatus).state).toBe('offline');

    spies.forEach((spy) => spy.mockRestore());
    await advanceTime(10_000);
    expect(device.select(selectSyncStatus)).toEqual({
      state: 'synced',
      pendingCount: 0,
      errorReason: null,
      lastSyncedAt: START_MS + 45_500,
    });
  });
});

describe('tabs', () => {
  test('only the leader pushes, and the other tab sees records and status', async () => {
    const leader = await device.openTab();
    const followerPush = spyOnBackend(device, 'push');

    await device.addTask({ title: 'From the follower' });
    await leader.addTask({ title: 'From the leader' });
    account.writeRecords(createTaskEntries(1));
    await advanceTime();

    expect(followerPush).not.toHaveBeenCalled();
    expect(account.listRecords('tasks')).toHaveLength(3);
    expect(device.listTitles()).toEqual(['From the follower', 'From the leader', 'Task 0']);
    expect(device.select(selectSyncStatus)).toMatchObject({ state: 'synced', pendingCount: 0 });
  });

  test('a former leader that wakes with an old page does not store it', async () => {
    let deliverPage;
    spyOnBackend(device, 'pullPage').mockImplementationOnce((request) => {
      const page = account.pullPage(request);
      return new Promise((resolve) => (deliverPage = () => resolve(page)));
    });
    account.writeRecords(createTaskEntries(1));
    await advanceTime();
    const leader = await device.openTab();
    await leader.updateTask('task-0', { title: 'Newer' });
    const storedValues = device.services.storage.dump();

    deliverPage();
    await advanceTime();
    expect(device.services.storage.dump()).toEqual(storedValues);
    expect(device.listTitles()).toEqual(['Newer']);
  });
});
