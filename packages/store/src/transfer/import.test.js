import { ServiceError } from '@daysheaf/core';
import { createNoteKeyEntry } from '../../../../dev/sampleData/createNoteKeyEntry.js';
import {
  deleteRecords,
  selectDueNotifications,
  selectRecord,
  selectRecords,
  updateRecord,
} from '../../index.js';
import { lockNote, readNote, readNoteImage, saveNote } from '../notes/index.js';
import {
  advanceTime,
  createServer,
  signInDevice,
  START_MS,
  useFakeTime,
} from '../testSupport/testDevices.js';
import { selectTrashEntries } from '../trash/index.js';
import {
  createCalendarFile,
  createFile,
  createTaskFile,
  getSession,
  importFiles,
  listNames,
  undoLastImport,
} from './testSupport/imports.js';

useFakeTime();

test('stores nothing before the confirmation, then syncs what was imported offline', async () => {
  const { backend } = createServer();
  const [device, otherDevice] = [await signInDevice({ backend }), await signInDevice({ backend })];
  await device.setOnline(false);
  const storedBefore = device.services.storage.dump();
  const file = createTaskFile(450);
  await getSession(device).start([file]);
  expect(getSession(device).getSnapshot().preview.overview.counts.tasks).toBe(450);
  expect(device.services.storage.dump()).toEqual(storedBefore);

  await getSession(device).confirm();
  expect(file.release).toHaveBeenCalledTimes(1);
  expect(device.services.appLifecycle.isExitPrevented()).toBe(false);
  await device.setOnline(true);
  expect(otherDevice.listTitles()).toHaveLength(450);
});

test('a second import of the same file adds nothing and leaves the first one undoable', async () => {
  const device = await signInDevice();
  await importFiles(device, [createTaskFile(3)]);
  const { summary, entries } = await importFiles(device, [createTaskFile(3)]);
  expect(summary).toMatchObject({ entry: null, overview: { existingCounts: { tasks: 3 } } });
  expect(entries).toHaveLength(1);
});

test('a note keeps its original creation time', async () => {
  const device = await signInDevice();
  const note = {
    title: 'Old',
    textContent: 'Text',
    isTrashed: false,
    createdTimestampUsec: 1.6e15,
  };
  const text = JSON.stringify({ ...note, userEditedTimestampUsec: 1.7e15 });
  await importFiles(device, [createFile('Old.json', text)]);
  expect(device.select(selectRecords, 'notes')).toMatchObject([
    { createdAt: 1.6e12, editedAt: 1.7e12 },
  ]);
});

test('names an image that cannot be decoded, and leaves it out of its note', async () => {
  const device = await signInDevice();
  device.services.images.scaleImageFile = async (bytes) => {
    if (bytes.length > 4) throw new ServiceError('imageUnreadable', 'The test image is damaged.');
    return 'iVBORw==';
  };
  const { summary } = await importFiles(device, [
    createFile('Trip.md', 'Text\n\n![](good.png)\n\n> ![](bad.png)'),
    createFile('good.png', 'good'),
    createFile('bad.png', 'damaged'),
  ]);
  expect(summary.overview.counts.images).toBe(1);
  expect(summary.remarks.omissions).toEqual([
    { title: 'Trip: bad.png', explanation: expect.stringMatching(/damaged/) },
  ]);
  const [{ id, imageIds }] = device.select(selectRecords, 'notes');
  expect(imageIds).toHaveLength(1);
  expect(await device.run(readNoteImage(imageIds[0]))).toBe('data:image/png;base64,iVBORw==');
  const { document } = await device.run(readNote(id));
  expect(JSON.stringify(document).match(/"image"/g)).toHaveLength(1);
});

test('stores every image when they fill several batches', async () => {
  const device = await signInDevice();
  const createContent = (digit) => `iVBORw${String(digit).repeat(600_002)}`;
  device.services.images.scaleImageFile = async ([code]) =>
    createContent(String.fromCharCode(code));
  const digits = [1, 2, 3, 4, 5];
  await importFiles(device, [
    createFile('Trip.md', digits.map((digit) => `![](${digit}.png)`).join('\n\n')),
    ...digits.map((digit) => createFile(`${digit}.png`, String(digit))),
  ]);
  const [{ imageIds }] = device.select(selectRecords, 'notes');
  const dataUrls = await Promise.all(imageIds.map((id) => device.run(readNoteImage(id))));
  expect(dataUrls.sort()).toEqual(
    digits.map((digit) => `data:image/png;base64,${createContent(digit)}`),
  );
});

test('tasks that fell due before the import are not listed as missed on any device', async () => {
  const { backend } = createServer();
  const [device, otherDevice] = [await signInDevice({ backend }), await signInDevice({ backend })];
  otherDevice.services.notifier.permissionState = async () => 'denied';
  otherDevice.services.appLifecycle.emit('active');
  await advanceTime(1_000);
  jest.setSystemTime(START_MS + 7_200_000);
  const rows = ['Title,Due,Created', 'Past,2027-02-01T11:00:00Z,2020-01-01'];
  rows.push('Soon,2027-02-01T12:02:00Z,2020-01-01');
  await importFiles(device, [createFile('tasks.csv', rows.join('\n'))]);
  await advanceTime(180_000);
  expect(otherDevice.select(selectDueNotifications).map(({ title }) => title)).toEqual(['Soon']);
});

describe('Undo', () => {
  test('works after a restart, and leaves earlier records and one entry in Trash', async () => {
    const firstRun = await signInDevice();
    await importFiles(firstRun, [createTaskFile(2, 'Home')]);
    await importFiles(firstRun, [createTaskFile(2, 'Home'), createTaskFile(450)]);
    const device = await firstRun.restart();
    const { entries } = await undoLastImport(device);
    expect(device.listTitles()).toEqual(['Task 0', 'Task 1']);
    expect(entries).toHaveLength(1);
    expect(device.select(selectTrashEntries).map(({ title }) => title)).toEqual(['Garden']);
  });

  test('keeps the list and the parent into which the user has put their own task', async () => {
    const device = await signInDevice();
    await importFiles(device, [createTaskFile(3)]);
    const { id, listId } = device
      .select(selectRecords, 'tasks')
      .find(({ title }) => title === 'Task 1');
    await device.addTask({ title: 'Mine', parentId: id, listId });
    const { outcome } = await undoLastImport(device);
    expect(outcome).toEqual({ kind: 'undone', keptCount: 2 });
    expect(device.listTitles()).toEqual(['Mine', 'Task 1']);
    expect(listNames(device, 'taskLists')).toEqual(['Garden']);
  });

  test('reverts updated and cancelled events, except a field that was edited since', async () => {
    const device = await signInDevice();
    await importFiles(device, [createCalendarFile('UID:a\nSUMMARY:Run', 'UID:b\nSUMMARY:Swim')]);
    await importFiles(device, [
      createCalendarFile('UID:a\nSUMMARY:Walk\nLOCATION:Park', 'UID:b\nSTATUS:CANCELLED'),
    ]);
    const [{ id, title }, ...otherEvents] = device.select(selectRecords, 'events');
    expect([title, otherEvents]).toEqual(['Walk', []]);
    await device.run(updateRecord({ collection: 'events', id, changes: { location: 'Beach' } }));
    await undoLastImport(device);
    expect(listNames(device, 'events')).toEqual(['Run', 'Swim']);
    expect(device.select(selectRecord, 'events', id).location).toBe('Beach');
  });

  describe('of a note that replaced its edited version in Trash', () => {
    const content = [{ type: 'paragraph', content: [{ type: 'text', text: 'My secret' }] }];

    async function reimportNote() {
      const server = createServer();
      const device = await signInDevice({ backend: server.backend });
      await importFiles(device, [createFile('Plan.md', 'Imported')]);
      const [baseNote] = device.select(selectRecords, 'notes');
      await device.run(saveNote({ baseNote, document: { type: 'doc', content } }));
      await device.run(deleteRecords([{ collection: 'notes', id: baseNote.id }]));
      await importFiles(device, [createFile('Plan.md', 'Imported')]);
      expect(device.select(selectRecords, 'notes')[0].preview).toBe('Imported');
      return { device, id: baseNote.id, ...server };
    }

    test('brings the edited text back', async () => {
      const { device, id } = await reimportNote();
      await undoLastImport(device);
      const { note, document } = await device.run(readNote(id));
      expect([note.deleted, document.content]).toEqual([true, content]);
    });

    test('keeps no clear text once the note is locked', async () => {
      const { device, id, account } = await reimportNote();
      const key = { id: 'key', secret: new Uint8Array(32).fill(1) };
      account.writeRecords([createNoteKeyEntry(key)]);
      await advanceTime();
      await device.run(lockNote(id, key));
      expect(JSON.stringify(device.services.storage.dump())).not.toContain('My secret');
    });
  });
});
