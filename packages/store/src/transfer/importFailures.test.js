import { ServiceError } from '@daysheaf/core';
import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage.js';
import { selectRecords, signInWithProvider, signOut } from '../../index.js';
import {
  advanceTime,
  createServer,
  signInDevice,
  startDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';
import {
  createTaskFile,
  getSession,
  importFiles,
  interruptImport,
  listNames,
  readEntries,
  undoLastImport,
} from './testSupport/imports.js';

useFakeTime();

describe('an import that stops early', () => {
  test('is taken back by Cancel', async () => {
    const { backend, account } = createServer();
    const device = await signInDevice({ backend });
    const snapshot = await importFiles(device, [createTaskFile(900)], (session) =>
      session.cancel(),
    );
    expect(snapshot).toMatchObject({ step: 'idle', outcome: { kind: 'cancelled' }, entries: [] });
    expect([device.listTitles(), listNames(device, 'taskLists')]).toEqual([[], []]);
    expect(account.listRecords('tasks').map(({ deleted }) => deleted)).toEqual(
      Array(199).fill(true),
    );
  });

  test('is taken back when storage is full', async () => {
    const storage = createMemoryStorage();
    const getLength = (values) => Object.values(values).join('').length;
    const openScope = (name) => ({
      ...storage.openScope(name),
      update: (keys, transform) =>
        storage.openScope(name).update(keys, (values) => {
          const changes = transform(values);
          if (getLength({ ...storage.dump()[name], ...changes }) <= 700_000) return changes;
          throw new ServiceError('storageFull', 'The test quota is exceeded.');
        }),
    });
    const device = await signInDevice({ storage: { openScope } });
    await device.setOnline(false);
    const onProgress = jest.fn();
    const { outcome, entries } = await importFiles(device, [createTaskFile(2_000)], onProgress);
    expect(onProgress).toHaveBeenCalled();
    expect(outcome.error.reason).toBe('storageFull');
    expect([device.listTitles(), entries]).toEqual([[], []]);
  });

  test('can be undone after a restart', async () => {
    const device = await interruptImport(await signInDevice(), [createTaskFile(450)]);
    expect(await readEntries(device)).toMatchObject([{ status: 'writing' }]);
    expect(device.listTitles()).toHaveLength(199);
    await undoLastImport(device);
    expect(device.listTitles()).toEqual([]);
  });

  test('is finished by importing again, and one Undo takes back both parts', async () => {
    const device = await interruptImport(await signInDevice(), [createTaskFile(450)]);
    const { entries } = await importFiles(device, [createTaskFile(450)]);
    expect(entries).toMatchObject([{ status: 'done', overview: { counts: { tasks: 450 } } }]);
    expect(device.listTitles()).toHaveLength(450);
    await undoLastImport(device);
    expect([device.listTitles(), listNames(device, 'taskLists')]).toEqual([[], []]);
  });

  test('leaves nothing on the device after a sign-out', async () => {
    const device = await signInDevice();
    await device.setOnline(false);
    const removePickedFiles = jest.spyOn(device.services.fileSystem, 'removePickedFiles');
    await importFiles(device, [createTaskFile(900)], () => device.dispatch(signOut()));
    expect(removePickedFiles).toHaveBeenCalled();
    expect(JSON.stringify(device.services.storage.dump())).not.toMatch(/Task|import/);
    await device.setOnline(true);
    await device.run(signInWithProvider('google'));
    expect([device.listTitles(), await readEntries(device)]).toEqual([[], []]);
  });
});

describe('other tabs and devices', () => {
  test('another tab sees an import as running, and then as undoable', async () => {
    const device = await signInDevice();
    const otherTab = await device.openTab();
    const session = getSession(otherTab);
    const activeIds = new Set();
    session.subscribe(() => activeIds.add(session.getSnapshot().otherTabImportId));
    const { summary } = await importFiles(device, [createTaskFile(450)]);
    expect([...activeIds]).toContain(summary.entry.id);
    expect(session.getSnapshot().otherTabImportId).toBeNull();
    await undoLastImport(otherTab);
    expect(device.listTitles()).toEqual([]);
  });

  test('a preview that has gone stale does not overwrite later edits', async () => {
    const device = await signInDevice();
    const otherTab = await device.openTab();
    await getSession(device).start([createTaskFile(1)]);
    await importFiles(otherTab, [createTaskFile(1)]);
    await otherTab.updateTask(otherTab.select(selectRecords, 'tasks')[0].id, { title: 'Edited' });
    await getSession(device).confirm();
    expect(device.listTitles()).toEqual(['Edited']);
  });

  test('an offline import yields to the edited records of an earlier one elsewhere', async () => {
    const { backend } = createServer();
    const [device, staleDevice] = [
      await signInDevice({ backend }),
      await signInDevice({ backend }),
    ];
    await staleDevice.setOnline(false);
    await importFiles(device, [createTaskFile(1)]);
    const [{ id }] = device.select(selectRecords, 'tasks');
    await device.updateTask(id, { title: 'Edited', notes: 'Mine' });
    await advanceTime(1_000);
    await importFiles(staleDevice, [createTaskFile(2)]);
    await staleDevice.setOnline(true);
    expect(device.listTitles()).toEqual(['Edited', 'Task 1']);
    await undoLastImport(staleDevice);
    expect(device.listTitles()).toEqual(['Edited']);
  });

  test('a device waits for its first sync before it shows the preview', async () => {
    const { backend } = createServer();
    await importFiles(await signInDevice({ backend }), [createTaskFile(2)]);
    const device = await startDevice({ backend });
    const pullPage = jest.spyOn(device.services.recordBackend, 'pullPage');
    pullPage.mockRejectedValue(new ServiceError('offline', 'The test connection is down.'));
    await device.run(signInWithProvider('google'));
    const session = getSession(device);
    const reading = session.start([createTaskFile(2)]);
    await advanceTime(1_000);
    expect(session.getSnapshot().step).toBe('waiting');
    pullPage.mockRestore();
    await advanceTime(10_000);
    await reading;
    expect(session.getSnapshot().preview.overview.hasChanges).toBe(false);
  });
});
