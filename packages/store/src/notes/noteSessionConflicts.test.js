import { deleteRecords, restoreRecords, selectRecord, updateRecord } from '../../index.js';
import {
  createDocument,
  dumpDevice,
  KEY,
  readNotes,
  writeText,
} from '../testSupport/noteDevices.js';
import {
  account,
  getNote,
  ID,
  laptop,
  openLockedSession,
  openSession,
  phone,
  readTexts,
  SETTLE_MS,
  setUpSessionTests,
} from '../testSupport/noteSessionFixtures.js';
import { advanceTime } from '../testSupport/testDevices.js';
import { lockNote, removeNoteLock, saveNote } from './index.js';

const REFERENCE = { collection: 'notes', id: ID };

setUpSessionTests();

describe('a remote change', () => {
  test('is adopted while the user is not typing, and is the base of the next edit', async () => {
    const { session, editor, typeText } = await openSession();
    await writeText(laptop, ID, 'remote');
    await laptop.run(updateRecord({ ...REFERENCE, changes: { title: 'Remote' } }));
    expect(editor.setDocument.mock.calls).toEqual([[createDocument('remote')]]);
    expect(session.getTitle()).toBe('Remote');
    typeText('remote1');
    expect(await readTexts()).toEqual(['remote1']);
  });

  test('becomes a conflict copy while the user is typing', async () => {
    const { editor, typeText } = await openSession();
    await laptop.setOnline(false);
    await writeText(laptop, ID, 'remote');
    typeText('typed');
    await laptop.setOnline(true);
    expect(await readTexts()).toEqual(['typed', 'remote']);
    expect(editor.setDocument).not.toHaveBeenCalled();
  });

  test('waits for a pause in typing', async () => {
    const { editor, typeText } = await openSession();
    typeText('typed');
    await advanceTime(500);
    const baseNote = laptop.select(selectRecord, 'notes', ID);
    await laptop.run(saveNote({ baseNote, document: createDocument('remote') }));
    expect(editor.setDocument).not.toHaveBeenCalled();
    expect(await readTexts()).toEqual(['remote']);
    expect(editor.setDocument).toHaveBeenCalledTimes(1);
  });

  test('becomes a conflict copy if the editor refuses it for a keystroke', async () => {
    const { editor, typeText } = await openSession();
    editor.setDocument.mockImplementation(async () => Boolean(typeText('typed')));
    await writeText(laptop, ID, 'remote');
    expect(await readTexts()).toEqual(['typed', 'remote']);
  });

  test('of the title or the pin makes no copy', async () => {
    const { typeText } = await openSession();
    typeText('typed');
    await laptop.run(updateRecord({ ...REFERENCE, changes: { title: 'Remote', pinned: true } }));
    expect(await readTexts()).toEqual(['typed']);
    expect(getNote()).toMatchObject({ title: 'Remote', pinned: true });
  });

  test('that deletes the note leaves the typed text in Trash', async () => {
    const { session, typeText } = await openSession();
    typeText('typed');
    await laptop.run(deleteRecords([REFERENCE]));
    await session.close();
    expect(await readTexts()).toEqual([]);
    await laptop.run(restoreRecords([REFERENCE]));
    expect(await readTexts()).toEqual(['typed']);
  });

  test.each([
    ['text', ({ typeText }) => typeText('typed'), { title: 'A', text: 'typed' }],
    ['title', ({ session }) => session.changeTitle('Typed'), { title: 'Typed', text: 'alpha' }],
  ])('that purges the note is undone by a typed %s', async (name, edit, expected) => {
    const opened = await openSession();
    edit(opened);
    account.purgeRecord('notes', ID);
    await advanceTime();
    expect(getNote().deleted).toBe(true);
    await opened.session.close();
    await advanceTime(SETTLE_MS);
    expect(await readNotes(laptop)).toEqual([{ ...expected, locked: false }]);
  });

  test('that locks the note hides it, and the typed text is stored encrypted', async () => {
    const { session, typeText } = await openSession();
    typeText('marker');
    await laptop.run(lockNote(ID, KEY));
    expect(session.getState().status).toBe('locked');
    expect(session.getDocument()).toBeUndefined();
    await advanceTime(SETTLE_MS);
    expect(await readNotes(laptop)).toEqual([{ title: 'A', locked: true, text: 'marker' }]);
    expect(await dumpDevice(phone)).not.toContain('marker');
  });

  test('that removes the lock drops the key, and the next edit stays clear', async () => {
    const { session, typeText } = await openLockedSession();
    typeText('typed');
    await laptop.run(removeNoteLock(ID, KEY));
    expect(session.getState()).toMatchObject({ status: 'open', key: null });
    await advanceTime(SETTLE_MS);
    expect(await readNotes(laptop)).toEqual([{ title: 'A', locked: false, text: 'typed' }]);
  });
});
