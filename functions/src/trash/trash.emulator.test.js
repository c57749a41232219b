import { DAY_MS, LIMITS, TRASH_RETENTION_MS } from '@daysheaf/config';
import {
  createStore,
  deleteRecords,
  restoreRecords,
  restoreSession,
  selectRecord,
  selectSyncStatus,
  signInWithProvider,
  startBackgroundWork,
  stopBackgroundWork,
  syncNow,
} from '@daysheaf/store';
import { emptyTrash, selectDeletions, selectTrashEntries } from '@daysheaf/store/trash';
import { Query } from 'firebase-admin/firestore';
import { createFakeIdentityProvider } from '../../../dev/fakes/createFakeIdentityProvider.js';
import { DEFAULT_FAKE_STATES } from '../../../dev/fakes/createFakeStates.js';
import { createMemoryServices } from '../../../dev/fakes/memoryServices.js';
import {
  createAccount,
  openClient,
  registerClientCleanup,
} from '../../../packages/services/src/testSupport/emulatorClients.js';
import { waitUntil } from '../../../packages/services/src/testSupport/waitUntil.js';
import {
  firestore,
  getFunctionUrl,
  readHead,
  readRecord,
  setClockOffset,
} from '../testSupport/backendClient.js';
import { enqueuePurges } from './enqueuePurges.js';
import { purgeExpiredRecords } from './purgeExpiredRecords.js';

const createTask = (id) => ({ collection: 'tasks', id, fields: { title: `Title of ${id}` } });
const markDeleted = (record) => ({ ...record, deletedAt: 1 });
const [TASK, SECOND_TASK, THIRD_TASK, FOURTH_TASK] = ['a', 'b', 'c', 'd'].map(createTask);

const getDayMs = (dayCount) => Date.now() + dayCount * DAY_MS;
const createDependencies = (nowMs) => ({ firestore, clock: { now: () => nowMs } });
const purgeAt = ({ uid }, nowMs) => purgeExpiredRecords(createDependencies(nowMs), uid);

async function listTaskIdsWithContent({ uid }) {
  const { docs } = await firestore.collection(`users/${uid}/tasks`).get();
  return docs.filter((snapshot) => snapshot.get('title')).map(({ id }) => id);
}

const devices = [];

async function startDevice({ email }, clockOffsetMs = 0) {
  const fakeStates = { read: async () => ({ ...DEFAULT_FAKE_STATES, identityEmail: email }) };
  const client = await openClient({ identityProvider: createFakeIdentityProvider({ fakeStates }) });
  const { auth, functionsClient, recordBackend } = client;
  const clock = { now: () => Date.now() + clockOffsetMs, getTimeZone: () => 'UTC' };
  const services = createMemoryServices({ auth, functionsClient, recordBackend, clock });
  const { dispatch, getState } = createStore(services);
  const select = (selector, ...parameters) => selector(getState(), ...parameters);
  async function runAndSync(thunk) {
    await dispatch(thunk);
    await dispatch(syncNow());
    await waitUntil(() => expect(select(selectSyncStatus).state).toBe('synced'));
  }
  await dispatch(restoreSession());
  dispatch(startBackgroundWork());
  devices.push({ ...client, storage: services.storage, dispatch, select, runAndSync });
  await runAndSync(signInWithProvider('google'));
  return devices.at(-1);
}

afterEach(async () => {
  devices.splice(0).forEach(({ dispatch }) => dispatch(stopBackgroundWork()));
  jest.restoreAllMocks();
  await setClockOffset(0);
});
registerClientCleanup();

describe('the scheduled purge', () => {
  test.each([0, -400, 400])(
    'keeps content on day 29 and removes it on day 31 when a device clock is off by %d days',
    async (offsetDays) => {
      const account = await createAccount({ records: [markDeleted(TASK), SECOND_TASK] });
      const device = await startDevice(account, offsetDays * DAY_MS);
      await device.runAndSync(restoreRecords([TASK]));
      await device.runAndSync(deleteRecords([TASK]));

      await purgeAt(account, getDayMs(29));
      expect(await listTaskIdsWithContent(account)).toEqual(['a', 'b']);
      await purgeAt(account, getDayMs(31));
      expect(await listTaskIdsWithContent(account)).toEqual(['b']);
    },
  );

  test('counts from the latest deletion of a record that was restored', async () => {
    const account = await createAccount({ records: [TASK, SECOND_TASK, THIRD_TASK] });
    const device = await startDevice(account);
    await device.runAndSync(deleteRecords([TASK, SECOND_TASK, THIRD_TASK]));
    const firstExpiryMs = Date.now() + TRASH_RETENTION_MS;
    await purgeAt(account, getDayMs(1));
    await device.runAndSync(restoreRecords([TASK, SECOND_TASK]));
    await device.runAndSync(deleteRecords([TASK]));

    await purgeAt(account, firstExpiryMs);
    expect(await listTaskIdsWithContent(account)).toEqual(['a', 'b']);
    await purgeAt(account, getDayMs(31));
    expect(await listTaskIdsWithContent(account)).toEqual(['b']);
  });

  test('runs through the task queue, and leaves another user’s later deletion', async () => {
    // The schedule would also run for the users of earlier tests.
    const { docs } = await firestore.collectionGroup('metadata').get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    const settings = { collection: 'mailSettings', id: 'a', fields: { signature: 'Sam' } };
    const account = await createAccount({ records: [TASK, settings].map(markDeleted) });
    const firstExpiryMs = Date.now() + TRASH_RETENTION_MS;
    const otherAccount = await createAccount({ records: [markDeleted(TASK)] });
    const otherHead = await readHead(otherAccount.uid);

    const listEnqueuedUids = async (nowMs) => {
      const enqueue = jest.fn((_, user) => purgeAt(user, nowMs));
      await enqueuePurges({ ...createDependencies(nowMs), taskQueue: { enqueue } });
      return enqueue.mock.calls.map(([, { uid }]) => uid);
    };
    expect(await listEnqueuedUids(getDayMs(1))).toHaveLength(2);
    expect(await listEnqueuedUids(getDayMs(29))).toEqual([]);
    expect(await listEnqueuedUids(firstExpiryMs)).toEqual([account.uid]);
    expect(await listTaskIdsWithContent(account)).toEqual([]);
    expect(await readRecord(account.uid, 'mailSettings/a')).not.toHaveProperty('signature');
    expect(await listTaskIdsWithContent(otherAccount)).toEqual(['a']);
    expect(await readHead(otherAccount.uid)).toEqual(otherHead);

    await setClockOffset(31 * DAY_MS);
    await fetch(getFunctionUrl('scheduleTrashPurges-0'), { method: 'POST' });
    await waitUntil(async () => expect(await listTaskIdsWithContent(otherAccount)).toEqual([]));
  });

  test('resumes after a failure, and then neither writes nor reads a record again', async () => {
    const records = Array.from({ length: 2 * LIMITS.purgeRecordCount + 1 }, (_, index) =>
      markDeleted(createTask(`task-${index}`)),
    );
    const account = await createAccount({ records: [TASK, ...records] });
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest
      .spyOn(firestore, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('The deadline was exceeded.'));
    await expect(purgeAt(account, getDayMs(31))).rejects.toThrow('deadline');
    await purgeAt(account, getDayMs(32));
    expect(await listTaskIdsWithContent(account)).toEqual(['a']);

    const head = await readHead(account.uid);
    await purgeAt(account, getDayMs(70));
    const stream = jest.spyOn(Query.prototype, 'stream');
    await purgeAt(account, getDayMs(110));
    const pages = await Promise.all(stream.mock.contexts.map((query) => query.get()));
    expect(new Set(pages.map(({ size }) => size))).toEqual(new Set([0]));
    expect(await readHead(account.uid)).toEqual(head);
  });

  test('leaves a record that is restored or deleted again between the scan and the write', async () => {
    const account = await createAccount({
      records: [TASK, SECOND_TASK, THIRD_TASK].map(markDeleted),
    });
    const device = await startDevice(account);
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (update) => {
      await device.runAndSync(restoreRecords([TASK, SECOND_TASK]));
      await device.runAndSync(deleteRecords([SECOND_TASK]));
      return firestore.runTransaction(update);
    });
    await purgeAt(account, Date.now() + TRASH_RETENTION_MS);
    expect(await listTaskIdsWithContent(account)).toEqual(['a', 'b']);
  });

  test('removes the content from a device’s storage, and an offline restore recreates it', async () => {
    const account = await createAccount({ records: [markDeleted(TASK)] });
    const [phone, laptop] = [await startDevice(account), await startDevice(account)];
    expect(JSON.stringify(laptop.storage.dump())).toContain(TASK.fields.title);
    phone.setReachable(false);
    await phone.dispatch(restoreRecords([TASK]));

    await purgeAt(account, getDayMs(31));
    await laptop.dispatch(syncNow());
    expect(laptop.select(selectTrashEntries)).toEqual([]);
    expect(JSON.stringify(laptop.storage.dump())).not.toContain(TASK.fields.title);

    phone.setReachable(true);
    await phone.runAndSync(syncNow());
    await laptop.dispatch(syncNow());
    expect(laptop.select(selectRecord, 'tasks', 'a')).toMatchObject({
      ...TASK.fields,
      deleted: false,
    });
  });
});

describe('emptyTrash', () => {
  test('purges only the deletions that were confirmed and still stand', async () => {
    const account = await createAccount({ records: [TASK, SECOND_TASK, THIRD_TASK, FOURTH_TASK] });
    const [phone, laptop] = [await startDevice(account), await startDevice(account)];
    await phone.runAndSync(deleteRecords([SECOND_TASK, THIRD_TASK]));
    phone.setReachable(false);
    await phone.dispatch(deleteRecords([TASK]));
    const deletions = phone.select(selectDeletions);
    await phone.dispatch(restoreRecords([SECOND_TASK]));
    await laptop.dispatch(syncNow());
    await laptop.runAndSync(restoreRecords([THIRD_TASK]));
    await laptop.runAndSync(deleteRecords([THIRD_TASK, FOURTH_TASK]));
    await expect(phone.dispatch(emptyTrash(deletions))).rejects.toMatchObject({
      reason: 'offline',
    });

    phone.setReachable(true);
    await phone.dispatch(emptyTrash(deletions));
    expect(await listTaskIdsWithContent(account)).toEqual(['b', 'c', 'd']);
    expect(phone.select(selectTrashEntries).map(({ key }) => key)).toEqual(['tasks/c', 'tasks/d']);
  });

  test('purges neither a live record nor another user’s record with the same id', async () => {
    const account = await createAccount({ records: [TASK] });
    const otherAccount = await createAccount({ records: [TASK, SECOND_TASK].map(markDeleted) });
    const { functionsClient } = await openClient(account);
    const head = await readHead(account.uid);
    const versions = ['a', 'b'].map((id) => ({ collection: 'tasks', id, revision: head.revision }));
    await functionsClient.call('emptyTrash', { versions });
    expect(await readHead(account.uid)).toEqual(head);
    expect(await listTaskIdsWithContent(otherAccount)).toEqual(['a', 'b']);
  });
});
