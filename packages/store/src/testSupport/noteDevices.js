import { createNoteContent, getDocumentText } from '@daysheaf/core/notes';
import { createNoteKeyEntry } from '../../../../dev/sampleData/createNoteKeyEntry.js';
import { selectRecords } from '../../index.js';
import { readNote, saveNote } from '../notes/index.js';
import { advanceTime, createServer, signInDevice } from './testDevices.js';

export const KEY = { id: 'key-1', secret: new Uint8Array(32).fill(7) };

/** Returns a document of one paragraph. */
export const createDocument = (text) => ({
  type: 'doc',
  content: [{ type: 'paragraph', content: [{ type: 'text', text }] }],
});

/** Returns the entry of `key` for `account.writeRecords`. */
export const createKeyEntry = createNoteKeyEntry;

/** Returns `count` entries for `account.writeRecords`, with ids from `note-0`. */
export const createNoteEntries = (count, getText = (index) => `Text ${index}`) =>
  Array.from({ length: count }, (unused, index) => ({
    collection: 'notes',
    id: `note-${index}`,
    fields: {
      ...createNoteContent(createDocument(getText(index))),
      title: `Note ${index}`,
      bodyVersion: `version-${index}`,
      editedAt: 0,
    },
  }));

/** Returns `{account, backend, phone, laptop}`. The account has the record of `KEY`. */
export async function signInNoteDevices() {
  const { backend, account } = createServer();
  const phone = await signInDevice({ backend });
  account.writeRecords([createKeyEntry(KEY)]);
  const laptop = await signInDevice({ backend });
  return { backend, account, phone, laptop };
}

/** Replaces the text of a note a minute after the last change. */
export async function writeText(device, id, text) {
  await advanceTime(60_000);
  const { note } = await device.dispatch(readNote(id, KEY));
  return device.run(saveNote({ baseNote: note, document: createDocument(text), key: KEY }));
}

/** Resolves to `{title, locked, text}` of each note on a device, ordered by title. */
export async function readNotes(device) {
  const notes = [];
  for (const { id, title, locked } of device.select(selectRecords, 'notes')) {
    const { document } = await device.dispatch(readNote(id, KEY));
    notes.push({ title, locked, text: getDocumentText(document) });
  }
  return notes.sort((first, second) => first.title.localeCompare(second.title));
}

/** Returns JSON that includes the entries of maps and the messages of errors. */
export const serialise = (values) =>
  JSON.stringify(values, (key, value) => {
    if (value instanceof Error) return { ...value, message: value.message, cause: value.cause };
    return value instanceof Map ? [...value] : value;
  });

/** Resolves to everything that a device holds in storage, its state and its log, as one text. */
export async function dumpDevice({ services, select }) {
  const scope = services.storage.openScope(`user-${select(({ session }) => session.user.uid)}`);
  const values = [
    await scope.getMany(await scope.getKeys()),
    select((state) => state),
    services.logger.entries,
  ];
  return serialise(values);
}
