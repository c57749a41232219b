import { ServiceError } from '@daysheaf/core';
import {
  createRecord,
  deleteRecords,
  selectProfile,
  selectRecords,
  updateRecord,
} from '../../index.js';
import { lockNote } from '../notes/index.js';
import { KEY, readNotes, signInNoteDevices, writeText } from '../testSupport/noteDevices.js';
import { advanceTime, useFakeTime } from '../testSupport/testDevices.js';
import {
  exportDevice,
  listImageVariants,
  restoreDevice,
  signInOtherUser,
} from './testSupport/backups.js';
import {
  createCalendarFile,
  createFile,
  createTaskFile,
  importFiles,
  listNames,
  undoLastImport,
} from './testSupport/imports.js';

const findRecord = (device, collection, title) =>
  device.select(selectRecords, collection).find((record) => record.title === title);
const createNoteFiles = (...names) => names.map((name) => createFile(`${name}.md`, `On ${name}`));
const setWakeTime = (wakeTime) =>
  updateRecord({ collection: 'profiles', id: 'current', changes: { wakeTime } });
const dumpStorage = (device) => JSON.stringify(device.services.storage.dump());

useFakeTime();

describe('Undo', () => {
  test('keeps what was edited, moved or locked on any device', async () => {
    const { phone, laptop } = await signInNoteDevices();
    await importFiles(phone, [createTaskFile(3), ...createNoteFiles('A', 'B', 'C')]);
    await laptop.updateTask(findRecord(laptop, 'tasks', 'Task 0').id, { notes: 'Mine' });
    await phone.updateTask(findRecord(phone, 'tasks', 'Task 1').id, { listId: null });
    await writeText(laptop, findRecord(laptop, 'notes', 'A').id, 'Mine');
    await phone.run(lockNote(findRecord(phone, 'notes', 'B').id, KEY));
    await advanceTime(1_000);

    const { outcome } = await undoLastImport(phone);

    expect(laptop.listTitles()).toEqual(['Task 0', 'Task 1']);
    expect(listNames(laptop, 'notes')).toEqual(['A', 'B']);
    expect(listNames(laptop, 'taskLists')).toEqual(['Garden']);
    expect(outcome.keptCount).toBe(5);
  });

  test('keeps a record that came back from Trash only if it was edited since', async () => {
    const { phone } = await signInNoteDevices();
    await importFiles(phone, [createTaskFile(2)]);
    const [first, second] = ['Task 0', 'Task 1'].map((title) => findRecord(phone, 'tasks', title));
    await phone.updateTask(first.id, { priority: 3 });
    await phone.run(deleteRecords([first, second].map(({ id }) => ({ collection: 'tasks', id }))));
    await importFiles(phone, [createTaskFile(2)]);
    await phone.updateTask(second.id, { notes: 'Mine' });
    await undoLastImport(phone);
    expect(phone.listTitles()).toEqual(['Task 1']);
  });

  test('of two imports in turn leaves no event that both wrote', async () => {
    const { phone } = await signInNoteDevices();
    await importFiles(phone, [createCalendarFile('UID:a\nSUMMARY:Run')]);
    await importFiles(phone, [createCalendarFile('UID:a\nSUMMARY:Walk')]);
    await undoLastImport(phone);
    await undoLastImport(phone);
    expect(listNames(phone, 'events')).toEqual([]);
  });

  test('of a restore keeps a goal on which the user has logged progress since', async () => {
    const { backend, phone } = await signInNoteDevices();
    const fields = { title: 'Read', target: 10, startDate: '2027-01-01' };
    await phone.run(createRecord({ collection: 'goals', id: 'goal', fields }));
    const { device } = await signInOtherUser(backend);
    const { undo } = await restoreDevice(device, (await exportDevice(phone)).bytes);
    const entry = { goalId: 'goal', at: Date.now(), value: 1 };
    await device.run(createRecord({ collection: 'goalEntries', fields: entry }));
    await undo();
    expect(listNames(device, 'goals')).toEqual(['Read']);
  });
});

describe('restoring again after Undo', () => {
  test('applies the reverted fields each time, but not one that was edited since', async () => {
    const { backend, phone } = await signInNoteDevices();
    await phone.run(setWakeTime('05:30'));
    const { bytes } = await exportDevice(phone);
    let { device } = await signInOtherUser(backend);

    for (let round = 0; round < 3; round += 1) {
      const { undo } = await restoreDevice(device, bytes);
      expect(device.select(selectProfile).wakeTime).toBe('05:30');
      await undo();
      device = await device.restart();
    }
    await device.run(setWakeTime('08:15'));
    await restoreDevice(device, bytes);
    expect(device.select(selectProfile).wakeTime).toBe('08:15');
  });

  test('does not let an older backup replace a reverted field', async () => {
    const { backend, phone } = await signInNoteDevices();
    await phone.run(setWakeTime('05:00'));
    const olderBackup = await exportDevice(phone);
    const { device } = await signInOtherUser(backend);
    await device.run(setWakeTime('06:00'));
    await advanceTime(1_000);
    await phone.run(setWakeTime('07:30'));

    await (await restoreDevice(device, (await exportDevice(phone)).bytes)).undo();
    await restoreDevice(device, olderBackup.bytes);

    expect(device.select(selectProfile).wakeTime).toBe('06:00');
  });
});

test('a note that syncs in during an import keeps its text and its lock', async () => {
  const { account, phone, laptop } = await signInNoteDevices();
  const createFiles = () => [
    createFile('Trip.md', 'Imported\n\n![](map.png)'),
    createFile('map.png', 'image'),
  ];
  await laptop.setOnline(false);
  phone.services.images.scaleImageFile = async () => 'iVBORw==';
  await importFiles(phone, createFiles());
  const { id } = findRecord(phone, 'notes', 'Trip');
  await writeText(phone, id, 'Mine');
  await phone.run(lockNote(id, KEY));
  laptop.services.images.scaleImageFile = async () => {
    await laptop.setOnline(true);
    return 'iVBORw==';
  };

  await importFiles(laptop, createFiles());

  expect(await readNotes(phone)).toEqual([{ title: 'Trip', locked: true, text: 'Mine' }]);
  await advanceTime(60_000);
  expect(listImageVariants(account).filter(({ keyId }) => keyId !== KEY.id)).toEqual([]);
  await undoLastImport(laptop);
  expect(listNames(phone, 'notes')).toEqual(['Trip']);
});

describe('after a note is locked, the journal keeps no clear text', () => {
  test('that an import replaced before the note ever synced', async () => {
    const { phone } = await signInNoteDevices();
    await phone.setOnline(false);
    await importFiles(phone, createNoteFiles('Plan'));
    const { id } = findRecord(phone, 'notes', 'Plan');
    await writeText(phone, id, 'My secret');
    await phone.run(deleteRecords([{ collection: 'notes', id }]));
    await importFiles(phone, createNoteFiles('Plan'));
    await phone.run(lockNote(id, KEY));
    await advanceTime(1_000);
    expect(dumpStorage(phone)).not.toContain('My secret');
  });

  test('in the summary of an untitled note', async () => {
    const { phone } = await signInNoteDevices();
    phone.services.images.scaleImageFile = async () => {
      throw new ServiceError('imageUnreadable', 'The test image is damaged.');
    };
    const note = {
      isTrashed: false,
      textContent: 'My secret',
      attachments: [{ filePath: 'a.png' }],
    };
    const files = [createFile('1.json', JSON.stringify(note)), createFile('a.png', 'damaged')];
    expect((await importFiles(phone, files)).summary.remarks.omissions).toHaveLength(1);
    await phone.run(lockNote(findRecord(phone, 'notes', '').id, KEY));
    await advanceTime(1_000);
    expect(dumpStorage(phone)).not.toContain('My secret');
  });
});
