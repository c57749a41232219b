import { LOCK_TIMEOUT_MS } from '@daysheaf/config';
import { selectRecord, signOut } from '../../index.js';
import { createDocument, dumpDevice, KEY, readNotes } from '../testSupport/noteDevices.js';
import {
  getNote,
  getText,
  ID,
  laptop,
  openLockedSession,
  openSession,
  phone,
  readTexts,
  sessions,
  SETTLE_MS,
  setUpSessionTests,
} from '../testSupport/noteSessionFixtures.js';
import { advanceTime } from '../testSupport/testDevices.js';
import { createNote, exportNote, lockNote } from './index.js';

const OVERSIZED_TEXT = 'x'.repeat(3_000_000);

setUpSessionTests();

describe('saving', () => {
  test('writes nothing for a note that is only opened', async () => {
    const note = getNote();
    const { session } = await openSession();
    expect(getText(session)).toBe('alpha');
    await session.close();
    await advanceTime(SETTLE_MS);
    expect(getNote()).toBe(note);
  });

  test('neither serialises nor changes the state at a keystroke', async () => {
    const { session } = await openSession();
    const state = session.getState();
    const getDocument = jest.fn(() => createDocument('alpha1'));
    for (let index = 0; index < 5; index++) session.changeDocument(getDocument);
    session.changeTitle('A1');
    expect(getDocument).not.toHaveBeenCalled();
    expect(phone.services.appLifecycle.isExitPrevented()).toBe(true);

    await advanceTime(500);
    expect(getDocument).toHaveBeenCalledTimes(1);
    expect(getNote()).toMatchObject({ title: 'A1', preview: 'alpha1' });
    expect(session.getState()).toBe(state);
    expect(phone.services.appLifecycle.isExitPrevented()).toBe(false);
  });

  test('saves during continuous typing, without an echo or a conflict copy', async () => {
    const { editor, typeText } = await openSession();
    for (let count = 1; count <= 100; count++) {
      typeText(String(count));
      await advanceTime(100);
      expect(Number(getNote().preview) || 0).toBeGreaterThan(count - 21);
    }
    expect(await readTexts()).toEqual(['100']);
    expect(editor.setDocument).not.toHaveBeenCalled();
  });

  test('N1: keeps an edit in its note when another opens within 100 ms', async () => {
    await phone.run(createNote({ id: 'note-b', title: 'B', document: createDocument('beta') }));
    const { updatedAt } = getNote('note-b');
    const { session, typeText } = await openSession();
    typeText('alpha1');
    await advanceTime(50);
    session.close();
    await openSession('note-b');
    await advanceTime();
    const restarted = await phone.restart();
    expect(await readTexts(restarted)).toEqual(['alpha1', 'beta']);
    expect(restarted.select(selectRecord, 'notes', 'note-b').updatedAt).toBe(updatedAt);
  });

  test('saves what the editor still holds when the app leaves the foreground', async () => {
    const { editor, typeText } = await openSession();
    editor.flush.mockImplementationOnce(async () => typeText('late'));
    phone.services.appLifecycle.emit('background');
    await advanceTime();
    expect(getNote().preview).toBe('late');
  });

  test('saves the reported text even if the editor fails', async () => {
    const { session, editor, typeText } = await openSession();
    editor.flush.mockRejectedValue(new Error('The page failed.'));
    typeText('typed');
    expect(await session.save()).toBe(true);
    expect(getNote().preview).toBe('typed');
  });

  test('never overwrites a document that the editor cannot show', async () => {
    const { session, typeText } = await openSession();
    session.markUnsupported();
    typeText('');
    session.changeTitle('Renamed');
    await session.close();
    await advanceTime();
    expect(await readNotes(laptop)).toEqual([{ title: 'Renamed', locked: false, text: 'alpha' }]);
  });
});

describe('a new note', () => {
  test('is created in its folder at the first content', async () => {
    const { session, typeText } = await openSession('new-1', { folderId: 'folder-1' });
    typeText(' ');
    await advanceTime(SETTLE_MS);
    expect(getNote('new-1')).toBeUndefined();

    typeText('g');
    await advanceTime();
    expect(session.getState().isCreated).toBe(true);
    typeText('gamma');
    await session.close();
    expect(getNote('new-1')).toMatchObject({ folderId: 'folder-1', deleted: false });
    expect(await readTexts()).toEqual(['gamma', 'alpha']);
  });

  test('is removed if it is left empty, unlike an older one', async () => {
    for (const id of ['new-1', ID]) {
      const { session } = await openSession(id);
      session.changeTitle('Title');
      await advanceTime(SETTLE_MS);
      session.changeTitle('');
      session.changeDocument(() => ({ type: 'doc', content: [] }));
      await session.close();
    }
    expect([getNote('new-1').deleted, getNote().deleted]).toEqual([true, false]);
  });
});

describe('a failed save', () => {
  test('names the size limit, keeps the text, and resumes once it fits', async () => {
    const { session, typeText } = await openSession();
    typeText(OVERSIZED_TEXT);
    session.changeTitle('Renamed');
    expect(await session.save()).toBe(false);
    expect(session.getState().saveFailure.details.explanation).toContain('700 kB');
    expect(getText(session)).toHaveLength(OVERSIZED_TEXT.length);
    expect(getNote()).toMatchObject({ title: 'Renamed', preview: 'alpha' });

    typeText('short');
    expect(await readTexts()).toEqual(['short']);
    expect(session.getState().saveFailure).toBeNull();
  });

  test('of the title does not hold back the text', async () => {
    const { session, typeText } = await openSession();
    session.changeTitle('x'.repeat(201));
    typeText('typed');
    expect(await readTexts()).toEqual(['typed']);
    expect(session.getState().saveFailure.details.explanation).toContain('200');
  });

  test('is repeated after closing, until storage works again', async () => {
    const { session, typeText } = await openSession();
    phone.services.storage.failWrites('storageFull');
    typeText('typed');
    await session.close();
    expect(sessions.findUnsavedSession()).toBe(session);
    expect(phone.services.appLifecycle.isExitPrevented()).toBe(true);

    phone.services.storage.failWrites(null);
    expect(await readTexts()).toEqual(['typed']);
    expect(sessions.findUnsavedSession()).toBeUndefined();
    expect(phone.services.appLifecycle.isExitPrevented()).toBe(false);
  });

  test('keeps the text for the next opening, until it is discarded', async () => {
    const { session, typeText } = await openSession();
    typeText(OVERSIZED_TEXT);
    await session.close();
    expect(getText((await openSession()).session)).toHaveLength(OVERSIZED_TEXT.length);
    await session.close();
    await session.discardChanges();
    expect(getText((await openSession()).session)).toBe('alpha');
  });

  test('of a locked note shows its text again only with the key', async () => {
    const { session, typeText } = await openLockedSession();
    typeText(OVERSIZED_TEXT);
    await session.close();
    await session.open();
    expect(session.getDocument()).toBeUndefined();
    await session.unlock(KEY);
    expect(getText(session)).toHaveLength(OVERSIZED_TEXT.length);
  });

  test('prevents locking an older text', async () => {
    const { session, typeText } = await openSession();
    typeText(OVERSIZED_TEXT);
    await expect(session.dispatchWhenSaved(lockNote(ID, KEY))).rejects.toMatchObject({
      reason: 'invalidArgument',
    });
    expect(getNote().locked).toBe(false);
  });

  test('is forgotten at a sign-out', async () => {
    const { session, typeText } = await openSession();
    typeText(OVERSIZED_TEXT);
    await session.close();
    await phone.run(signOut());
    expect(phone.services.appLifecycle.isExitPrevented()).toBe(false);
  });
});

describe('a locked note', () => {
  const LOCKED_STATE = { status: 'locked', key: null };

  test.each(['lock', 'close'])('saves, and drops its key and text at %s()', async (methodName) => {
    const { session, typeText } = await openLockedSession();
    expect(getText(session)).toBe('alpha');
    typeText('marker');
    await session[methodName]();
    expect(session.getState()).toMatchObject(LOCKED_STATE);
    expect(session.getDocument()).toBeUndefined();
    expect(await dumpDevice(phone)).not.toContain('marker');
    expect(await readTexts()).toEqual(['marker']);
  });

  test.each([
    [LOCK_TIMEOUT_MS - 1, 'open'],
    [LOCK_TIMEOUT_MS, 'locked'],
    [-1, 'locked'],
  ])('after %d ms in the background without timers is %s', async (durationMs, status) => {
    const { session } = await openLockedSession();
    phone.services.appLifecycle.emit('background');
    jest.setSystemTime(Date.now() + durationMs);
    phone.services.appLifecycle.emit('active');
    expect(session.getState().status).toBe(status);
  });

  test('closes while a hidden tab stays hidden', async () => {
    const { session } = await openLockedSession();
    phone.services.appLifecycle.emit('background');
    await advanceTime(LOCK_TIMEOUT_MS + SETTLE_MS);
    expect(session.getState()).toMatchObject(LOCKED_STATE);
  });

  test('stays open after a long prompt that put the app in the background', async () => {
    await phone.run(lockNote(ID, KEY));
    const { session } = await openSession();
    phone.services.appLifecycle.emit('background');
    await advanceTime(2 * LOCK_TIMEOUT_MS);
    await session.unlock(KEY);
    phone.services.appLifecycle.emit('active');
    expect(session.getState().status).toBe('open');
  });

  test('stays hidden if it is locked again while it decrypts', async () => {
    await phone.run(lockNote(ID, KEY));
    const { session } = await openSession();
    await Promise.all([session.unlock(KEY), session.close()]);
    expect(session.getState()).toMatchObject(LOCKED_STATE);
    expect(session.getDocument()).toBeUndefined();
  });

  test('refuses a wrong key, and changes nothing', async () => {
    await phone.run(lockNote(ID, KEY));
    const note = getNote();
    const { session } = await openSession();
    await session.unlock({ ...KEY, secret: new Uint8Array(32) });
    expect(session.getState()).toMatchObject({
      ...LOCKED_STATE,
      readFailure: { reason: 'decryptionFailed' },
    });
    await session.close();
    expect(getNote()).toBe(note);
  });
});

test('exportNote saves the text even if an image cannot be loaded', async () => {
  const saveFile = jest.spyOn(phone.services.fileSystem, 'saveFile');
  const images = ['cached', 'remote'].map((id) => ({
    type: 'image',
    attrs: { src: `daysheaf-image:${id}` },
  }));
  const document = { type: 'doc', content: [...createDocument('First').content, ...images] };
  const loadImage = async (id) => (id === 'cached' ? 'data:,x' : Promise.reject(new Error()));
  const result = await phone.dispatch(exportNote({ title: '', document, loadImage }));

  const [[{ name, content }]] = saveFile.mock.calls;
  expect([result, name]).toEqual([{ missingImageCount: 1 }, 'First.md']);
  expect(atob(content)).toBe('First\n\n![](data:,x)\n\n\\[Image not available\\]\n');
});
