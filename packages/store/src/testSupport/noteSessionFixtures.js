import { getDocumentText } from '@daysheaf/core/notes';
import { selectRecord } from '../../index.js';
import { createNote, getNoteSessions, lockNote } from '../notes/index.js';
import { createDocument, KEY, readNotes, signInNoteDevices } from './noteDevices.js';
import { advanceTime, useFakeTime } from './testDevices.js';

export const ID = 'note-a';
/** Longer than every delay of a session. */
export const SETTLE_MS = 5_000;

/** Those of the current test. `sessions` belongs to `phone`. */
export let account, phone, laptop, sessions;

/** Gives each test two devices, and the note `ID` with the title "A" and the text "alpha". */
export function setUpSessionTests() {
  useFakeTime();
  beforeEach(async () => {
    ({ account, phone, laptop } = await signInNoteDevices());
    const { dispatch, subscribe, select } = phone;
    sessions = getNoteSessions({ dispatch, subscribe, getState: () => select((state) => state) });
    await phone.run(createNote({ id: ID, title: 'A', document: createDocument('alpha') }));
  });
}

/** Opens a note on `phone` in a mock editor. Resolves to `{session, editor, typeText}`. */
export async function openSession(id = ID, options = {}) {
  const session = sessions.getSession({ id, ...options });
  const editor = { flush: jest.fn(), setDocument: jest.fn(async () => true) };
  await session.open();
  session.setEditor(editor);
  const typeText = (text) => session.changeDocument(() => createDocument(text));
  return { session, editor, typeText };
}

/** Locks the note `ID`, and opens it with its key. */
export async function openLockedSession() {
  await phone.run(lockNote(ID, KEY));
  const opened = await openSession();
  opened.session.setEditor(null);
  await opened.session.unlock(KEY);
  return opened;
}

export const getNote = (id = ID) => phone.select(selectRecord, 'notes', id);
export const getText = (session) => getDocumentText(session.getDocument());

/** Resolves to the text of each note on `device`, once saving and sync have finished. */
export async function readTexts(device = laptop) {
  await advanceTime(SETTLE_MS);
  return (await readNotes(device)).map(({ text }) => text);
}
