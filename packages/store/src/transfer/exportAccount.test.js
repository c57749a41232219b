import { zipSync } from 'fflate';
import { buildNote, buildNoteFolder } from '../../../../dev/sampleData/createSampleNotes.js';
import { createRecord, signOut, stopBackgroundWork } from '../../index.js';
import { lockNote, readNote, readNoteImage } from '../notes/index.js';
import {
  createNoteEntries,
  KEY,
  signInNoteDevices,
  writeText,
} from '../testSupport/noteDevices.js';
import { CONTENT, duplicateNote, insertImage } from '../testSupport/noteImages.js';
import {
  createServer,
  createTaskEntries,
  signInDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';
import { exportAccount } from './exportAccount.js';
import { exportDevice, restoreDevice, signInOtherUser } from './testSupport/backups.js';

const SECRET_TEXT = 'combination 4711';

const listPaths = ({ files }, directory) =>
  Object.keys(files)
    .filter((path) => path.startsWith(directory))
    .sort();

async function exportEntries(entries) {
  const { backend, account } = createServer();
  account.writeRecords(entries);
  return exportDevice(await signInDevice({ backend }));
}

async function createNoteDevices() {
  const devices = await signInNoteDevices();
  devices.account.writeRecords([buildNote('note', { title: 'Safe', text: 'x', editedAt: 0 })]);
  await devices.phone.setOnline(true);
  return devices;
}

// Every entry is unpacked, since compression would hide a leak.
function expectNoClearContent({ files }) {
  const allBytes = Buffer.from(zipSync(files, { level: 0 }));
  for (const value of [SECRET_TEXT, CONTENT.slice(4, 40), Buffer.from(CONTENT, 'base64')]) {
    expect(allBytes.includes(value)).toBe(false);
  }
}

useFakeTime();

test('the zip has a backup and files for other apps, with unsynced edits and without Trash in those', async () => {
  const { backend, account } = createServer();
  const event = { title: 'Dentist', start: '2027-03-10', end: '2027-03-11', allDay: true };
  account.writeRecords([
    { collection: 'calendars', id: 'home', fields: { name: 'Home' } },
    { collection: 'events', id: 'dentist', fields: { ...event, calendarId: 'home' } },
    { collection: 'events', id: 'orphan', fields: { ...event, calendarId: 'gone' } },
    { collection: 'tasks', id: 'old', fields: { title: 'Trashed', deleted: true } },
    ...createNoteEntries(1),
  ]);
  const device = await signInDevice({ backend });
  await device.setOnline(false);
  await device.addTask({ title: 'Unsynced' });

  const result = await exportDevice(device);

  expect(listPaths(result, '')).toEqual([
    'Calendars/Home.ics',
    'Calendars/Other events.ics',
    'Notes/Note 0.md',
    'README.txt',
    'Tasks.csv',
    ...['calendars-1', 'events-1', 'manifest', 'notes-1', 'profiles-1', 'tasks-1'].map(
      (name) => `daysheaf-backup/${name}.json`,
    ),
  ]);
  expect(result.readText('Calendars/Home.ics')).toContain('SUMMARY:Dentist');
  expect(result.readText('Notes/Note 0.md')).toContain('Text 0');
  expect(result.readText('Tasks.csv')).toContain('Unsynced');
  expect(result.readText('Tasks.csv')).not.toContain('Trashed');
  expect(result.readText('daysheaf-backup/tasks-1.json')).toMatch(/Trashed[^]*Unsynced/);
  expect(result.readText('daysheaf-backup/tasks-1.json')).not.toContain(account.user.uid);
  expect(result).toMatchObject({
    fileName: 'Daysheaf export 2027-02-01.zip',
    byteCount: result.bytes.length,
    counts: { tasks: 1, events: 2, notes: 1 },
    warnings: [],
  });
});

test('file names are valid, stay in their directory and differ in more than case', async () => {
  const titles = ['Plan', 'plan', 'Plan (2)', '../../etc/x', 'NUL', 'a:b?. ', '..', 'é', 'e\u0301'];
  const result = await exportEntries([
    buildNoteFolder('folder', '../Plan.md'),
    ...[...titles, 'Inside', '😀'.repeat(200)].map((title, index) => {
      const folderId = title === 'Inside' ? 'folder' : null;
      const entry = buildNote(`note-${index}`, { title, folderId, text: 'x', editedAt: 0 });
      return { ...entry, fields: { ...entry.fields, createdAt: index } };
    }),
  ]);

  const names = ['Plan', 'plan (2)', 'Plan (2) (2)', 'etc x', 'NUL_', 'a b', 'Untitled', 'é'];
  expect(listPaths(result, 'Notes')).toEqual(
    [...names, 'e\u0301 (2)', 'Plan.md (3)/Inside', '😀'.repeat(60)]
      .map((name) => `Notes/${name}.md`)
      .sort(),
  );
});

test('an image is fetched if necessary, and stored once for its notes and the backup', async () => {
  const { phone, laptop } = await createNoteDevices();
  const imageId = await insertImage(phone);
  await duplicateNote(phone);

  const result = await exportDevice(laptop);

  expect(listPaths(result, 'Images')).toEqual([`Images/${imageId}.jpg`]);
  expect(Buffer.from(result.files[`Images/${imageId}.jpg`]).toString('base64')).toBe(CONTENT);
  expect(listPaths(result, 'Notes').map(result.readText)).toEqual(
    Array(2).fill(expect.stringContaining(`(../Images/${imageId}.jpg)`)),
  );
});

test('offline, the result and the README name the images that the device lacks', async () => {
  const { backend, phone, laptop } = await createNoteDevices();
  await insertImage(phone);
  await laptop.setOnline(false);

  const result = await exportDevice(laptop);

  expect(result.warnings).toEqual([expect.stringMatching(/lacks 1 note image .*you’re online/)]);
  expect(result.readText('README.txt')).toContain(result.warnings[0]);
  const { device } = await signInOtherUser(backend);
  const { omissions } = await restoreDevice(device, result.bytes);
  expect(omissions).toContainEqual(expect.objectContaining({ title: '1 note image' }));
  const { images } = await restoreDevice(device, (await exportDevice(phone)).bytes);
  expect(images).toHaveLength(1);
});

test('before the first sync has finished, the result says so', async () => {
  const { backend, account } = createServer();
  account.writeRecords(createTaskEntries(1));
  account.pullPage = () => new Promise(() => {});
  const device = await signInDevice({ backend });

  const { warnings } = await exportDevice(device);

  expect(warnings).toEqual([expect.stringContaining('hasn’t finished its first sync')]);
});

test('a note that cannot be written as Markdown is named, and stays in the backup', async () => {
  const document = { type: 'doc', content: [{ type: 'heading', attrs: { level: -1 } }] };
  const result = await exportEntries([buildNote('odd', { title: 'Odd', document, editedAt: 0 })]);
  expect(result.warnings).toEqual([expect.stringContaining('“Notes/Odd.md”')]);
  expect(result.readText('daysheaf-backup/notes-1.json')).toContain('"odd"');
});

test('a note whose stored text is damaged is left out and counted', async () => {
  const { account, phone } = await signInNoteDevices();
  account.writeRecords(createNoteEntries(2));
  await phone.setOnline(true);
  await phone.setOnline(false);
  const scope = phone.services.storage.openScope(`user-${account.user.uid}`);
  await scope.update([], () => ({ 'wholeRecords/notes/note-0': '{' }));

  const result = await exportDevice(phone);

  expect(listPaths(result, 'Notes')).toEqual(['Notes/Note 1.md']);
  expect(result.warnings).toEqual([expect.stringContaining('1 note that this device couldn’t')]);
});

describe('a locked note and its image occur nowhere in the clear', () => {
  async function createSecretNote() {
    const devices = await createNoteDevices();
    const imageId = await insertImage(devices.phone);
    const { note, document } = await devices.phone.dispatch(readNote('note'));
    document.content.push({ type: 'paragraph', content: [{ type: 'text', text: SECRET_TEXT }] });
    const fields = { body: JSON.stringify(document), preview: SECRET_TEXT, bodyVersion: 'secret' };
    await devices.phone.run(createRecord({ collection: 'notes', id: note.id, fields }));
    return { ...devices, imageId };
  }

  test('although both do before it is locked', async () => {
    const result = await exportDevice((await createSecretNote()).phone);
    expect(() => expectNoClearContent(result)).toThrow();
  });

  test('while it is open', async () => {
    const { phone, imageId } = await createSecretNote();
    await phone.run(lockNote('note', KEY));
    await phone.run(readNote('note', KEY));
    await phone.run(readNoteImage(imageId, KEY));
    const result = await exportDevice(phone);
    expectNoClearContent(result);
    expect(result).toMatchObject({ counts: { lockedNotes: 1, images: 1 }, warnings: [] });
    expect(listPaths(result, 'Notes')).toEqual([]);
  });

  test('while the device still stores the clear versions', async () => {
    const { phone } = await createSecretNote();
    await phone.setOnline(false);
    phone.dispatch(stopBackgroundWork());
    await phone.run(lockNote('note', KEY));
    const result = await exportDevice(phone);
    expectNoClearContent(result);
    expect(result.counts.images).toBe(1);
  });

  test('while only the server has the image, still clear', async () => {
    const { laptop, backend } = await createSecretNote();
    backend.callables.lockNoteImages = () => ({});
    await laptop.run(lockNote('note', KEY));
    const result = await exportDevice(laptop);
    expectNoClearContent(result);
    expect(result.counts.images).toBe(1);
  });

  test('with a pending clear edit of a note that was locked elsewhere', async () => {
    const { phone, laptop, account } = await createSecretNote();
    await phone.setOnline(false);
    await writeText(phone, 'note', `${SECRET_TEXT} and more`);
    await laptop.run(lockNote('note', KEY));
    jest.spyOn(phone.services.recordBackend, 'push').mockReturnValue(new Promise(() => {}));
    const { revision } = account.head;
    await phone.setOnline(true);
    expectNoClearContent(await exportDevice(phone));
    expect(account.head.revision).toBe(revision);
  });
});

describe('an export that is stopped leaves no file', () => {
  async function expectStop(reason, createOptions, write = () => {}) {
    const { backend, account } = createServer();
    account.writeRecords(createTaskEntries(10));
    const device = await signInDevice({ backend });
    const file = { write, save: jest.fn(), discard: jest.fn() };
    device.services.fileSystem.createFileWriter = () => file;
    const thunk = exportAccount({ timeZone: 'UTC', ...createOptions(device) });
    await expect(device.dispatch(thunk)).rejects.toMatchObject({ reason });
    expect(file.save).not.toHaveBeenCalled();
    expect(file.discard).toHaveBeenCalled();
  }

  test('by Cancel', () => {
    let progress = 0;
    return expectStop('cancelled', () => ({
      onProgress: (fraction) => (progress = fraction),
      isCancelled: () => progress > 0.2,
    }));
  });

  test('by a sign-out', () =>
    expectStop('cancelled', ({ dispatch }) => ({ onProgress: () => dispatch(signOut()) })));

  test('by full storage', () =>
    expectStop(
      'fileUnwritable',
      () => ({}),
      () => {
        throw Object.assign(new Error('No space is left.'), { reason: 'fileUnwritable' });
      },
    ));
});
