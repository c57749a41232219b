import { DAY_MS } from '@daysheaf/config';
import { createMemoryStorage } from '../../../../dev/fakes/memoryServices.js';
import {
  saveRecords,
  selectAccess,
  selectEventDetailsReader,
  selectDevicePreference,
  selectHasCurrentRecords,
  selectIsFullyLoaded,
  selectProfile,
  selectRecords,
  selectSession,
  selectSyncProblems,
  selectSyncStatus,
  selectUserPreference,
  startBackgroundWork,
  stopBackgroundWork,
  updateEvent,
} from '../../index.js';
import STORAGE_VERSION_1 from '../testSupport/storageVersion1.json';
import {
  advanceTime,
  createServer,
  createTaskEntries,
  restoreDevice,
  signInDevice,
  startDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';
import { MAX_VALUE_LENGTH } from './storageFormat.js';

const USER_SCOPE = 'user-uid-1';
const NOTES = 'n'.repeat(500);

const dumpUserScope = ({ services }) => services.storage.dump()[USER_SCOPE];
const listKeys = (device, prefix) =>
  Object.keys(dumpUserScope(device)).filter((key) => key.startsWith(prefix));
const getMaxValueLength = (device) =>
  Math.max(...Object.values(dumpUserScope(device)).map(({ length }) => length));

useFakeTime();

describe('format version', () => {
  test('storage written in version 1 opens', async () => {
    const device = await startDevice({ storage: createMemoryStorage(STORAGE_VERSION_1) });

    expect(device.select(selectSession).user).toEqual({ uid: 'uid-1', email: 'user@example.test' });
    expect(device.select(selectAccess)).toBe('granted');
    expect(device.select(selectProfile)).toMatchObject({ focus: 'work', toolOrder: [] });
    expect(device.listTitles()).toEqual(['Added offline', 'Renamed offline']);
    expect(device.getTask('deleted')).toMatchObject({ title: 'Deleted', deleted: true });
    expect(device.select(selectRecords, 'events')).toMatchObject([{ title: 'Dentist' }]);
    expect(device.select(selectSyncStatus).pendingCount).toBe(2);
    expect(device.select(selectSyncProblems)).toMatchObject([
      { kind: 'rejectedEdit', fields: { title: 'Rejected' } },
      { kind: 'invalidRecord', id: 'invalid' },
    ]);
    expect(device.select(selectUserPreference, 'taskSort')).toBe('priority');
    expect(device.select(selectDevicePreference, 'hasSignedIn')).toBe(true);
  });

  test('an event stored without alerts opens and takes an edit', async () => {
    const device = await startDevice({ storage: createMemoryStorage(STORAGE_VERSION_1) });
    const [{ id, title }] = JSON.parse(
      STORAGE_VERSION_1[USER_SCOPE]['records/events/2978_2979/7'],
    ).records;
    const reference = { eventId: id, recurrenceId: null };
    const readFields = () => device.select(selectEventDetailsReader)(reference).fields;
    const base = readFields();
    expect(base).toMatchObject({ title, alerts: [] });

    await device.run(updateEvent({ reference, scope: 'all', changes: { alerts: [10] }, base }));
    expect(readFields()).toEqual({ ...base, alerts: [10] });
  });

  test('storage written in a newer version is refused and not touched', async () => {
    const scopes = {
      ...STORAGE_VERSION_1,
      [USER_SCOPE]: { identity: '{"formatVersion":2}', manifest: 'unknown layout' },
    };
    const device = await startDevice({ storage: createMemoryStorage(scopes) });
    await advanceTime(60_000);

    expect(device.select(selectSession)).toMatchObject({
      status: 'failed',
      failureReason: 'unsupportedFormat',
    });
    expect(device.services.storage.dump()).toEqual(scopes);
  });
});

test('past tasks and events share one chunk each, and a future event loads at start on its day', async () => {
  const { backend, account } = createServer();
  const createEvent = (date) => ({
    collection: 'events',
    id: date,
    fields: { calendarId: 'home', title: date, start: date, end: date, allDay: true },
  });
  account.writeRecords([
    ...createTaskEntries(50, (index) => ({ done: true, doneAt: index * 30 * DAY_MS })),
    ...['2020-01-01', '2026-12-01', '2027-06-01'].map(createEvent),
  ]);
  const device = await signInDevice({ backend });
  expect(listKeys(device, 'records/tasks/')).toHaveLength(1);
  expect(listKeys(device, 'records/events/')).toHaveLength(2);

  jest.setSystemTime(Date.parse('2027-06-01T08:00:00Z'));
  const nextRun = await restoreDevice(device.persistentOptions);
  expect(nextRun.select(selectRecords, 'events')).toMatchObject([{ title: '2027-06-01' }]);
});

describe('with 2,000 tasks', () => {
  const getFields = (index) => ({ notes: NOTES, dueAt: index === 0 ? '2027-02-01' : null });
  let account, device;

  beforeEach(async () => {
    const server = createServer();
    account = server.account;
    account.writeRecords(createTaskEntries(2_000, getFields));
    device = await signInDevice({ backend: server.backend });
  });

  test('the start loads the task for Today, and the background work the rest', async () => {
    const nextRun = await restoreDevice(device.persistentOptions);
    expect(nextRun.listTitles()).toEqual(['Task 0']);
    expect(nextRun.select(selectIsFullyLoaded)).toBe(false);

    await nextRun.run(startBackgroundWork());
    expect(nextRun.listTitles()).toHaveLength(2_000);
    expect(nextRun.select(selectIsFullyLoaded)).toBe(true);
  });

  test('a start for the task list loads every task except the archived ones', async () => {
    await device.updateTask('task-7', { done: true, doneAt: Date.parse('2020-01-01') });
    const todayRun = await restoreDevice(device.persistentOptions);
    expect(todayRun.select(selectHasCurrentRecords, 'tasks')).toBe(false);

    const nextRun = await restoreDevice(device.persistentOptions, ['tasks']);
    expect(nextRun.select(selectHasCurrentRecords, 'tasks')).toBe(true);
    expect(nextRun.listTitles()).toHaveLength(1_999);
    await nextRun.run(startBackgroundWork());
    expect(nextRun.listTitles()).toHaveLength(2_000);
  });

  test('a write to a record that is not loaded yet waits for it', async () => {
    const nextRun = await restoreDevice(device.persistentOptions);
    await nextRun.updateTask('task-7', { priority: 2 });
    expect(nextRun.getTask('task-7')).toMatchObject({ notes: NOTES, priority: 2 });
  });

  test('an edit that changes the partition rewrites two chunks', async () => {
    const valuesBefore = dumpUserScope(device);
    await device.updateTask('task-7', { dueAt: '2027-02-01' });
    const values = dumpUserScope(device);

    const chunkKeys = listKeys(device, 'records/');
    expect(chunkKeys.length).toBeGreaterThan(20);
    expect(chunkKeys.filter((key) => values[key] !== valuesBefore[key])).toHaveLength(2);
    const nextRun = await restoreDevice(device.persistentOptions);
    expect(nextRun.listTitles()).toEqual(['Task 0', 'Task 7']);
  });

  test('chunks and outbox segments stay bounded when every record grows', async () => {
    await device.setOnline(false);
    await device.run(saveRecords(createTaskEntries(2_000, () => ({ notes: NOTES + NOTES }))));
    expect(listKeys(device, 'outbox/').length).toBeGreaterThan(20);
    expect(getMaxValueLength(device)).toBeLessThanOrEqual(MAX_VALUE_LENGTH);

    device = await device.restart();
    await device.setOnline(true);
    expect(account.listRecords('tasks').every(({ notes }) => notes === NOTES + NOTES)).toBe(true);
    expect(listKeys(device, 'outbox/')).toEqual([]);
    expect(getMaxValueLength(device)).toBeLessThanOrEqual(MAX_VALUE_LENGTH);
  });

  test('a damaged or missing chunk is pulled again', async () => {
    device.dispatch(stopBackgroundWork());
    const [firstKey, secondKey] = listKeys(device, 'records/tasks/undated/');
    const scope = device.services.storage.openScope(USER_SCOPE);
    await scope.update([], () => ({ [firstKey]: '{"generation":', [secondKey]: null }));

    device = await device.restart();
    await device.setOnline(false);
    expect((await device.restart()).listTitles()).toHaveLength(2_000);
  });
});
