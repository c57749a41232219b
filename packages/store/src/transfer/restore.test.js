import { LIMITS } from '@daysheaf/config';
import { getDocumentText } from '@daysheaf/core/notes';
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import {
  SAMPLE_PASSCODE,
  SAMPLE_RECOVERY_CODE,
} from '../../../../dev/sampleData/createNoteKeyEntry.js';
import { buildNote } from '../../../../dev/sampleData/createSampleNotes.js';
import {
  deleteRecords,
  selectProfile,
  selectRecords,
  selectSyncStatus,
  updateRecord,
} from '../../index.js';
import { openKeysWithPasscode, openKeysWithRecoveryCode } from '../lock/index.js';
import { lockNote, readNote, readNoteImage } from '../notes/index.js';
import {
  createKeyEntry,
  KEY,
  readNotes,
  signInNoteDevices,
  writeText,
} from '../testSupport/noteDevices.js';
import { DATA_URL, insertImage } from '../testSupport/noteImages.js';
import {
  advanceTime,
  createServer,
  createTaskEntries,
  useFakeTime,
} from '../testSupport/testDevices.js';
import {
  createPickedFile,
  exportDevice,
  listImageVariants,
  restoreDevice,
  signInOtherUser,
} from './testSupport/backups.js';

const MANIFEST_PATH = 'daysheaf-backup/manifest.json';
const TASKS_PATH = 'daysheaf-backup/tasks-1.json';
const TITLES = ['Task 0', 'Task 1', 'Task 2'];
const OWN_KEY = { id: 'own-key', secret: new Uint8Array(32).fill(9) };
const NOTE = { collection: 'notes', id: 'note' };

const setProfile = (changes) => updateRecord({ collection: 'profiles', id: 'current', changes });
const renameFiles = (files, getPath) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [getPath(path), bytes]));

/** Resolves to devices whose account has three tasks and a note with an image. */
async function createAccount({ isLocked = false } = {}) {
  const devices = await signInNoteDevices();
  const note = buildNote('note', { title: 'Safe', text: 'x', editedAt: 0 });
  devices.account.writeRecords([...createTaskEntries(3), note]);
  await advanceTime();
  const imageId = await insertImage(devices.phone);
  if (isLocked) await devices.phone.run(lockNote('note', KEY));
  return { ...devices, imageId };
}

useFakeTime();

describe('the files of a backup', () => {
  test.each([
    ['its zip', ({ bytes }) => bytes],
    [
      'a new zip with a wrapper directory and macOS’s additions',
      ({ files }) =>
        zipSync({
          ...renameFiles(files, (path) => `My copy/${path}`),
          ...renameFiles(files, (path) => `__MACOSX/My copy/${path.replace(/[^/]+$/, '._$&')}`),
        }),
    ],
    [
      'a new zip with backslashes',
      ({ files }) => zipSync(renameFiles(files, (path) => path.replaceAll('/', '\\'))),
    ],
    [
      'its unpacked directory',
      ({ files }) =>
        Object.entries(files).map(([path, bytes]) => createPickedFile(bytes, `a/${path}`)),
    ],
  ])('restore from %s, without the files for other apps', async (description, getSource) => {
    const { backend, phone } = await createAccount();
    const { device } = await signInOtherUser(backend);
    const plan = await restoreDevice(device, getSource(await exportDevice(phone)));
    expect(device.listTitles()).toEqual(TITLES);
    expect(plan).toMatchObject({ counts: { tasks: 3, notes: 1, images: 1 }, skipped: [] });
  });

  test('restore from a zip over the import limit, which is never read whole', async () => {
    const { backend, phone } = await createAccount();
    const { files } = await exportDevice(phone);
    const padding = [new Uint8Array(LIMITS.importFileBytes), { level: 0 }];
    const file = createPickedFile(zipSync({ ...files, 'Images/other.jpg': padding }));
    const { device } = await signInOtherUser(backend);
    await restoreDevice(device, [{ ...file, readBytes: undefined }]);
    expect(device.listTitles()).toEqual(TITLES);
  }, 60_000);

  test('are restored on their own, and another picked file is named', async () => {
    const { phone } = await createAccount();
    const backupFile = createPickedFile((await exportDevice(phone)).bytes);
    const plan = await restoreDevice(phone, [backupFile, createPickedFile(strToU8('Hi'), 'a.md')]);
    expect(plan.skipped).toEqual([expect.objectContaining({ title: 'a.md' })]);
  });

  const editFile = (path, edit) => (result) =>
    zipSync({ ...result.files, [path]: strToU8(edit(result.readText(path))) });
  const editManifest = (edit) =>
    editFile(MANIFEST_PATH, (text) => JSON.stringify(edit(JSON.parse(text))));
  const removeFiles =
    (prefix) =>
    ({ files }) =>
      zipSync(
        Object.fromEntries(Object.entries(files).filter(([path]) => !path.startsWith(prefix))),
      );

  test.each([
    ['a newer version', editManifest(() => ({ version: 2 })), /newer version of Daysheaf/],
    ['a truncated zip', ({ bytes }) => bytes.subarray(0, bytes.length >> 1), /incomplete/],
    ['a truncated manifest', editFile(MANIFEST_PATH, (text) => text.slice(0, 99)), /damaged/],
    ['no manifest', removeFiles(MANIFEST_PATH), /“manifest.json” is missing/],
    [
      'a part removed from the manifest',
      editManifest((manifest) => ({ ...manifest, parts: manifest.parts.slice(1) })),
      /“manifest.json” is damaged or has been changed/,
    ],
    ['no part', removeFiles(TASKS_PATH), /“tasks-1.json” is missing/],
    [
      'an edited record',
      editFile(TASKS_PATH, (text) => text.replace('Task 1', 'Task 9')),
      /“tasks-1.json” is damaged or has been changed/,
    ],
    ['no image', removeFiles('Images/'), /\.jpg” is missing/],
    [
      'an edited image',
      (result) =>
        editFile(
          Object.keys(result.files).find((path) => /jpg$/.test(path)),
          () => 'x',
        )(result),
      /\.jpg” is damaged/,
    ],
    [
      'a second backup',
      ({ files }) => zipSync({ ...files, ...renameFiles(files, (path) => `old/${path}`) }),
      /one at a time/,
    ],
  ])('are refused with %s', async (description, damage, expectedMessage) => {
    const { backend, phone } = await createAccount();
    const { device, account } = await signInOtherUser(backend);
    const { revision } = account.head;
    await expect(restoreDevice(device, damage(await exportDevice(phone)))).rejects.toMatchObject({
      reason: 'invalidFile',
      details: { explanation: expect.stringMatching(expectedMessage) },
    });
    expect(account.head.revision).toBe(revision);
  });
});

describe('in an account that has changed', () => {
  test('newer work stays, and what was deleted or purged comes back', async () => {
    const { account, phone, laptop, imageId } = await createAccount();
    const { bytes } = await exportDevice(phone);
    await phone.addTask({ title: 'New' });
    await phone.updateTask('task-0', { title: 'Renamed' });
    await phone.updateTask('task-1', { priority: 3 });
    await phone.run(deleteRecords(createTaskEntries(3).slice(1).concat(NOTE)));
    account.purgeRecord('tasks', 'task-2');
    account.purgeRecord('notes', 'note');
    account.cacheDocuments.clear();
    await advanceTime(1_000);

    await restoreDevice(phone, bytes);

    expect(laptop.listTitles()).toEqual(['New', 'Renamed', 'Task 1', 'Task 2']);
    expect(laptop.getTask('task-1').priority).toBe(3);
    expect(await laptop.dispatch(readNoteImage(imageId))).toBe(DATA_URL);
  });

  test('a later backup updates fields, keeps both texts of a note and deletes nothing', async () => {
    const { backend, phone } = await createAccount();
    const { device } = await signInOtherUser(backend);
    await writeText(phone, 'note', 'First');
    await restoreDevice(device, (await exportDevice(phone)).bytes);
    await device.updateTask('task-0', { priority: 2 });
    await phone.updateTask('task-0', { title: 'Renamed' });
    await phone.run(deleteRecords([{ collection: 'tasks', id: 'task-1' }]));
    await writeText(phone, 'note', 'Second');
    const { bytes } = await exportDevice(phone);

    const { undo } = await restoreDevice(device, bytes);

    expect(device.listTitles()).toEqual(['Renamed', 'Task 1', 'Task 2']);
    expect(device.getTask('task-0').priority).toBe(2);
    expect(await readNotes(device)).toEqual([
      { title: 'Safe', locked: false, text: 'First' },
      { title: 'Safe (conflict copy)', locked: false, text: 'Second' },
    ]);
    expect((await restoreDevice(device, bytes)).records).toEqual([]);
    expect(await undo()).toEqual({ keptCount: 0 });
    expect(device.listTitles()).toEqual(TITLES);
  });

  test('a record that was in Trash and is purged by now is named', async () => {
    const { account, phone } = await createAccount();
    await phone.run(deleteRecords([{ collection: 'tasks', id: 'task-0' }]));
    const { bytes } = await exportDevice(phone);
    account.purgeRecord('tasks', 'task-0');
    await advanceTime();
    const plan = await restoreDevice(phone, bytes);
    expect(plan).toMatchObject({ records: [], skipped: [{ title: 'Task 0' }] });
  });

  test('a note that was locked since stays locked, and its image is stored only encrypted', async () => {
    const { account, phone, laptop, imageId } = await createAccount();
    const { bytes } = await exportDevice(phone);
    await phone.run(lockNote('note', KEY));
    account.cacheDocuments.clear();

    await restoreDevice(laptop, bytes);

    expect(await readNotes(laptop)).toMatchObject([{ locked: true }]);
    expect(listImageVariants(account)).toMatchObject([{ imageId, keyId: KEY.id }]);
    expect(await laptop.dispatch(readNoteImage(imageId, KEY))).toBe(DATA_URL);
  });
});

describe('locked notes and the app lock', () => {
  const lockedProfile = { collection: 'profiles', id: 'current', fields: { lockEnabled: true } };

  test.each([
    ['no key', [], [KEY.id], false],
    ['its own key', [createKeyEntry(OWN_KEY)], [OWN_KEY.id], false],
    ['its own key and the app lock', [createKeyEntry(OWN_KEY), lockedProfile], [OWN_KEY.id], true],
    ['the app lock without a key', [lockedProfile], [], true],
  ])('in an account with %s', async (description, entries, expectedKeyIds, lockEnabled) => {
    const { backend, phone, imageId } = await createAccount({ isLocked: true });
    await phone.run(setProfile({ lockEnabled: !lockEnabled }));
    const { device, account } = await signInOtherUser(backend, entries);
    await advanceTime(1_000);
    await phone.run(setProfile({ wakeTime: '05:30' }));

    await restoreDevice(device, (await exportDevice(phone)).bytes);

    const activeKeys = account.listRecords('noteKeys').filter(({ isRetired }) => !isRetired);
    expect(activeKeys.map(({ id }) => id)).toEqual(expectedKeyIds);
    expect(device.select(selectProfile)).toMatchObject({ lockEnabled, wakeTime: '05:30' });
    const keyIds = [KEY.id];
    const [key] = await device.dispatch(
      openKeysWithPasscode({ passcode: SAMPLE_PASSCODE, keyIds }),
    );
    const recoveryRequest = { recoveryCode: SAMPLE_RECOVERY_CODE, keyIds };
    expect((await device.dispatch(openKeysWithRecoveryCode(recoveryRequest)))[0]).toEqual(key);
    expect((await device.dispatch(readNote('note', key))).document.content).toHaveLength(1);
    expect(await device.dispatch(readNoteImage(imageId, key))).toBe(DATA_URL);
  });

  test('an older backup does not bring back a replaced passcode or a retired key', async () => {
    const { account, phone } = await createAccount({ isLocked: true });
    const { bytes } = await exportDevice(phone);
    const { passcodeWrap } = createKeyEntry(KEY).fields;
    const changes = { passcodeWrap, isRetired: true };
    await phone.run(updateRecord({ collection: 'noteKeys', id: KEY.id, changes }));
    await restoreDevice(phone, bytes);
    expect(account.getRecord('noteKeys', KEY.id)).toMatchObject(changes);
  });

  test('Undo takes back everything but the key, and the backup can be restored again', async () => {
    const { backend, phone } = await createAccount({ isLocked: true });
    await phone.run(setProfile({ wakeTime: '05:30' }));
    const { bytes } = await exportDevice(phone);
    const { device, account } = await signInOtherUser(backend);

    await (await restoreDevice(device, bytes)).undo();

    expect([device.listTitles(), device.select(selectRecords, 'notes')]).toEqual([[], []]);
    expect(device.select(selectProfile).wakeTime).toBe('07:00');
    expect(account.getRecord('noteKeys', KEY.id).deleted).toBe(false);
    expect(device.select(selectSyncStatus).state).toBe('synced');
    await restoreDevice(device, bytes);
    expect(device.listTitles()).toEqual(TITLES);
    expect(await readNotes(device)).toMatchObject([{ title: 'Safe', locked: true }]);
  });
});

test('a backup of format version 1 is restored', async () => {
  const bytes = readFileSync(`${__dirname}/testSupport/backupVersion1.zip`);
  const { device, account } = await signInOtherUser(createServer().backend);

  const plan = await restoreDevice(device, new Uint8Array(bytes));

  expect(plan).toMatchObject({ skipped: [], omissions: [] });
  expect(new Set(plan.records.map(({ collection }) => collection)).size).toBe(19);
  expect(account.getRecord('tasks', 'trashed')).toMatchObject({ title: 'Old', deleted: true });
  const { note, document } = await device.dispatch(readNote('locked', KEY));
  expect(getDocumentText(document)).toContain('code 4711');
  expect(await device.dispatch(readNoteImage(note.imageIds[0], KEY))).toMatch(/^data:image\/png/);
  expect(await plan.undo()).toEqual({ keptCount: 0 });
});
