import { selectRecords } from '../../../index.js';
import { advanceTime } from '../../testSupport/testDevices.js';
import { getImportSession } from '../index.js';

export function createFile(name, text) {
  const bytes = new TextEncoder().encode(text);
  return { name, byteCount: bytes.length, readBytes: async () => bytes, release: jest.fn() };
}

export function createTaskFile(count, listName = 'Garden') {
  const rows = Array.from({ length: count }, (unused, index) => `Task ${index},${listName}`);
  return createFile('tasks.csv', ['Title,List', ...rows].join('\n'));
}

export const createCalendarFile = (...events) =>
  createFile(
    'club.ics',
    [
      'BEGIN:VCALENDAR\nVERSION:2.0\nX-WR-CALNAME:Club',
      ...events.map((lines) => `BEGIN:VEVENT\nDTSTART:20270310T090000Z\n${lines}\nEND:VEVENT`),
      'END:VCALENDAR',
    ].join('\n'),
  );

export const getSession = (device) => device.dispatch(getImportSession());
export const listNames = (device, collection) =>
  device
    .select(selectRecords, collection)
    .map(({ name, title }) => name ?? title)
    .sort();

/** Imports `files`, calling `onProgress` once when the first slice has been written. */
export async function importFiles(device, files, onProgress) {
  const session = getSession(device);
  await session.start(files);
  const unsubscribe = session.subscribe(() => {
    const { step, progress } = session.getSnapshot();
    if (step !== 'writing' || progress === 0) return;
    unsubscribe();
    onProgress?.(session);
  });
  await session.confirm();
  unsubscribe();
  await advanceTime();
  return session.getSnapshot();
}

export async function readEntries(device) {
  const session = getSession(device);
  session.subscribe(() => {});
  await advanceTime();
  return session.getSnapshot().entries;
}

export async function undoLastImport(device) {
  await getSession(device).undo((await readEntries(device))[0]);
  await advanceTime();
  return getSession(device).getSnapshot();
}

/** Imports on a device whose storage fails for good after the first slice, and restarts it. */
export async function interruptImport(device, files) {
  const { storage } = device.services;
  const { outcome } = await importFiles(device, files, () => storage.failWrites('storageFailed'));
  expect(outcome).toMatchObject({ kind: 'writeFailed', error: { isPartlyWritten: true } });
  storage.failWrites(null);
  return device.restart();
}
