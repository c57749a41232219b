import { LIMITS } from '@daysheaf/config';
import { selectRecords, selectSyncStatus, updateRecord } from '@daysheaf/store';
import { createNote, lockNote, readNote, readNoteRecords, saveNote } from '@daysheaf/store/notes';
import { createDocument, createKeyEntry, KEY } from '../../../store/src/testSupport/noteDevices.js';
import {
  createServer,
  signInDevice,
  useFakeTime,
} from '../../../store/src/testSupport/testDevices.js';
import { createStorage } from './createStorage';

const NOTE_COUNT = 1_500;

useFakeTime();

// The storage refuses each value that Android could not read back.
test('N3: 1,500 notes and one at the size limit survive an offline restart, and 3 MB is refused', async () => {
  const { backend, account } = createServer();
  let phone = await signInDevice({ backend, storage: createStorage() });
  account.writeRecords([createKeyEntry(KEY)]);
  await phone.setOnline(true);
  await phone.setOnline(false);
  const documents = Array.from({ length: NOTE_COUNT }, (_, index) =>
    createDocument(`${index}`.padEnd(5_000, '.')),
  );
  const ids = [];
  for (const document of documents) ids.push(await phone.dispatch(createNote({ document })));

  const id = await phone.run(createNote());
  const saveText = async (text) => {
    const { note } = await phone.dispatch(readNote(id, KEY));
    await phone.run(saveNote({ baseNote: note, document: createDocument(text), key: KEY }));
  };
  await expect(saveText('x'.repeat(3_000_000))).rejects.toMatchObject({
    details: { explanation: 'A note can hold up to 700 kB.' },
  });
  const largestText = '束'.repeat(LIMITS.noteBodyBytes / 3 - 100);
  await saveText(largestText);
  await phone.run(lockNote(id, KEY));
  await phone.run(updateRecord({ collection: 'notes', id, changes: { pinned: true } }));
  await saveText(`${largestText}!`);

  for (const isOnline of [false, true]) {
    await phone.setOnline(isOnline);
    await phone.setOnline(false);
    phone = await phone.restart();
    expect(phone.select(selectRecords, 'notes')).toHaveLength(NOTE_COUNT + 1);
    const notes = await phone.dispatch(readNoteRecords(ids));
    expect(notes.map(({ body }) => JSON.parse(body))).toEqual(documents);
    const { document } = await phone.dispatch(readNote(id, KEY));
    expect(document).toEqual(createDocument(`${largestText}!`));
  }
  expect(phone.select(selectSyncStatus)).toMatchObject({ pendingCount: 0, errorReason: null });
  expect(account.listRecords('notes')).toHaveLength(NOTE_COUNT + 1);
});
