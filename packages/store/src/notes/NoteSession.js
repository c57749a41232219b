import { LOCK_TIMEOUT_MS, SECOND_MS } from '@daysheaf/config';
import { isEmptyNote, isPurgedRecord, noteCollection } from '@daysheaf/core';
import { createNoteContent, EMPTY_DOCUMENT } from '@daysheaf/core/notes';
import { Mutex } from 'async-mutex';
import { createLockTimer } from '../clock/createLockTimer.js';
import { selectRecord } from '../records/recordSelectors.js';
import { deleteRecords } from '../records/recordThunks.js';
import { createNote, readNote, saveNote } from './noteThunks.js';

const SAVE_DELAY_MS = 400;
const MAX_SAVE_DELAY_MS = 2_000;
const RETRY_DELAY_MS = 5_000;
/** For this long after a keystroke, a remote change does not replace the document. */
const TYPING_TIMEOUT_MS = 2_000;

/**
 * @typedef {object} NoteSessionState
 * @property {'loading' | 'open' | 'unsupported' | 'locked' | 'failed'} status The document is
 *   available only in `open` and `unsupported`.
 * @property {boolean} isOpen Whether a pane shows the session.
 * @property {boolean} isCreated Whether the note has been stored.
 * @property {import('./noteThunks.js').NoteKey | null} key While a locked note is open.
 * @property {Error | null} readFailure
 * @property {Error | null} saveFailure
 */

/**
 * Keeps one note's editor and its record in step: it saves changes in order, adopts remote ones,
 * and holds a locked note's key. It outlives its pane until everything is saved or discarded.
 */
export class NoteSession {
  #store;
  #services;
  #folderId;
  #onStateChange;
  #mutex = new Mutex();
  #listeners = new Set();
  #state;
  #editor = null;
  #title;
  #getDocument = null;
  /** The version on which the document was edited; null until the note is created. */
  #baseNote;
  #isNew;
  /** By field name, a function that returns its unsaved value. */
  #unsavedValues = new Map();
  #firstUnsavedMs = null;
  #lastKeystrokeMs = -Infinity;
  #lockTimer;
  #timers = {};
  #allowExit = null;
  #unsubscribe = null;

  /**
   * @param {object} options
   * @param {string} options.id If no note has it, one is created at the first content.
   * @param {string | null} [options.folderId] Of that new note.
   * @param {{dispatch: Function, getState: Function, subscribe: Function}} options.store
   * @param {object} options.services
   * @param {(isActive: boolean) => void} options.onStateChange A session is active while it is
   *   open or has something to save.
   */
  constructor({ id, folderId = null, store, services, onStateChange }) {
    this.id = id;
    this.#folderId = folderId;
    this.#store = store;
    this.#services = services;
    this.#lockTimer = createLockTimer(services.clock);
    this.#onStateChange = onStateChange;
    this.#baseNote = this.getRecord() ?? null;
    this.#isNew = !this.#baseNote;
    this.#title = this.#baseNote?.title ?? '';
    if (this.#isNew) this.#getDocument = () => EMPTY_DOCUMENT;
    const storedStatus = this.#baseNote?.locked ? 'locked' : 'loading';
    this.#state = {
      status: this.#isNew ? 'open' : storedStatus,
      isOpen: false,
      isCreated: !this.#isNew,
      key: null,
      readFailure: null,
      saveFailure: null,
    };
  }

  /** @type {(listener: () => void) => () => void} Reports changes of the state and the title. */
  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  /** @type {() => NoteSessionState} Typing does not change it. */
  getState = () => this.#state;

  /** @type {() => string} */
  getTitle = () => this.#title;

  /** @type {() => object | undefined} The document with its unsaved changes. */
  getDocument = () => this.#getDocument?.();

  /** @type {() => boolean} */
  hasDocument = () => this.#getDocument !== null;

  /** @type {(editor: {setDocument: Function, flush: Function} | null) => void} */
  setEditor = (editor) => {
    this.#editor = editor;
  };

  /** @type {(title: string) => void} */
  changeTitle = (title) => {
    this.#title = title;
    this.#addUnsavedValue('title', () => title);
    this.#listeners.forEach((listener) => listener());
  };

  /** @type {(getDocument: () => object) => void} `getDocument` is not called before a save. */
  changeDocument = (getDocument) => {
    if (this.#state.status === 'unsupported') return;
    if (this.#getDocument) this.#getDocument = getDocument;
    this.#lastKeystrokeMs = this.#services.clock.now();
    this.#addUnsavedValue('document', getDocument);
  };

  /** Makes the document read-only until another version arrives. */
  markUnsupported = () => this.#setState({ status: 'unsupported' });

  /** Reads the note, and starts to follow its record and the app's state. */
  open() {
    this.#unsubscribe ??= this.#observe();
    this.#setState({ isOpen: true });
    return this.refresh();
  }

  /** Drops the key, saves, and deletes a new note that was left empty. */
  async close() {
    this.#setState({ isOpen: false, ...this.#concealDocument() });
    await this.save();
  }

  /** @returns {Promise<boolean>} Whether everything typed so far is stored on the device. */
  async save() {
    await this.#flushEditor();
    await this.#writeInOrder();
    return !this.#state.saveFailure;
  }

  /** Dispatches `thunk` between two saves, after everything is stored. Rejects if it is not. */
  async dispatchWhenSaved(thunk) {
    if (!(await this.save())) throw this.#state.saveFailure;
    await this.#mutex.runExclusive(() => this.#store.dispatch(thunk));
  }

  /** Forgets the unsaved changes of a session that is closed, or about to be. */
  discardChanges() {
    this.#unsavedValues.clear();
    return this.#writeInOrder();
  }

  /** Decrypts the note. A key that does not fit is dropped, and sets `readFailure`. */
  unlock(key) {
    if (!this.#state.isOpen) return Promise.resolve();
    // The prompt that gave the key can itself have put the app in the background.
    this.#lockTimer.restart();
    this.#setState({ key, readFailure: null });
    return this.refresh();
  }

  /** Drops a locked note's key and document, and saves. */
  async lock() {
    await this.#flushEditor();
    this.#setState(this.#concealDocument());
    await this.save();
  }

  /** Brings the title and the document up to date, except where the user is changing them. */
  refresh() {
    return this.#mutex.runExclusive(async () => {
      const record = this.getRecord();
      if (!record || !this.#state.isOpen) return;
      this.#baseNote ??= record;
      if (!this.#unsavedValues.has('title')) {
        this.#title = record.title;
        this.#baseNote = { ...this.#baseNote, title: record.title };
      }
      const changes = await this.#refreshDocument(record).catch((error) => {
        // The record changed during the read, which starts another refresh.
        if (error.reason === 'keyRequired' || error.reason === 'notFound') return {};
        this.#services.logger.warn('noteReadFailed', error);
        this.#getDocument = null;
        return { status: record.locked ? 'locked' : 'failed', key: null, readFailure: error };
      });
      this.#setState(changes);
    });
  }

  /** @returns {object | undefined} The stored note without its body, unless it is purged. */
  getRecord() {
    const record = selectRecord(this.#store.getState(), noteCollection.name, this.id);
    return record && !isPurgedRecord(noteCollection, record) ? record : undefined;
  }

  #setState(changes) {
    const isChanged = Object.entries(changes).some(([name, value]) => this.#state[name] !== value);
    if (isChanged) this.#state = { ...this.#state, ...changes };
    this.#listeners.forEach((listener) => listener());
    if (isChanged && this.#unsubscribe) this.#onStateChange(true);
  }

  #setTimer(name, delayMs, callback) {
    clearTimeout(this.#timers[name]);
    this.#timers[name] = setTimeout(callback, delayMs);
  }

  // An editor that has failed must not keep what it reported earlier from being saved.
  async #flushEditor() {
    try {
      await this.#editor?.flush();
    } catch (error) {
      this.#services.logger.warn('noteFlushFailed', error);
    }
  }

  #observe() {
    let lastRecord = this.getRecord();
    const stopObservingStore = this.#store.subscribe(() => {
      const record = this.getRecord();
      if (record === lastRecord) return;
      lastRecord = record;
      this.refresh();
    });
    const stopObservingApp = this.#services.appLifecycle.subscribe((appState) =>
      appState === 'background' ? this.#handleBackground() : this.#handleForeground(),
    );
    return () => {
      stopObservingStore();
      stopObservingApp();
    };
  }

  #handleBackground() {
    this.#lockTimer.start();
    // A timer can fire slightly before the clocks have advanced by its delay.
    this.#setTimer('background', LOCK_TIMEOUT_MS + SECOND_MS, () => this.#lockAfterTimeout());
    this.save();
  }

  // A phone runs no timer in the background.
  #handleForeground() {
    this.#lockAfterTimeout();
    this.#lockTimer.stop();
  }

  #lockAfterTimeout() {
    if (this.#lockTimer.hasExpired()) this.#setState(this.#concealDocument());
  }

  #lacksKey(record) {
    return Boolean(record?.locked) && record.keyId !== this.#state.key?.id;
  }

  // Unsaved text stays until it is stored, which needs only the public key.
  #concealDocument() {
    if (!(this.getRecord() ?? this.#baseNote)?.locked) return { key: null };
    this.#getDocument = null;
    return { status: 'locked', key: null };
  }

  #isTyping() {
    const idleMs = this.#services.clock.now() - this.#lastKeystrokeMs;
    return this.#unsavedValues.has('document') || (idleMs >= 0 && idleMs < TYPING_TIMEOUT_MS);
  }

  async #refreshDocument(record) {
    if (this.#lacksKey(record)) {
      await this.#flushEditor();
      return this.#lacksKey(record) ? this.#concealDocument() : {};
    }
    const isSameText = record.bodyVersion === this.#baseNote.bodyVersion;
    if (this.#getDocument && isSameText) return record.locked ? {} : { key: null };
    if (this.#unsavedValues.has('document')) {
      this.#getDocument ??= this.#unsavedValues.get('document');
      return { status: 'open' };
    }

    const { key } = this.#state;
    const { note, document } = await this.#store.dispatch(readNote(this.id, key));
    if (this.#getDocument && this.#isTyping()) {
      this.#setTimer('refresh', TYPING_TIMEOUT_MS, () => this.refresh());
      return {};
    }
    const isDisplayed = this.#state.status === 'open' && this.#editor !== null;
    const isRefused = isDisplayed && !(await this.#editor.setDocument(document));
    const isUnsupported = isDisplayed && this.#state.status === 'unsupported';
    const isConcealed = this.#lacksKey(note) || this.#lacksKey(this.getRecord());
    if ((isRefused && !isUnsupported) || isConcealed) return {};

    this.#baseNote = { ...note, title: this.#baseNote.title };
    this.#getDocument = this.#unsavedValues.get('document') ?? (() => document);
    const status = isUnsupported ? 'unsupported' : 'open';
    return { status, key: note.locked ? key : null, readFailure: null };
  }

  #addUnsavedValue(name, getValue) {
    const nowMs = this.#services.clock.now();
    // A new wrapper identifies this change even if the editor passes the same function.
    this.#unsavedValues.set(name, () => getValue());
    this.#allowExit ??= this.#services.appLifecycle.preventExit();
    this.#firstUnsavedMs ??= nowMs;
    const delayMs = Math.min(SAVE_DELAY_MS, this.#firstUnsavedMs + MAX_SAVE_DELAY_MS - nowMs);
    const isFirstSave = !this.#baseNote && !this.#state.saveFailure;
    this.#setTimer('save', isFirstSave ? 0 : Math.max(delayMs, 0), () => this.#writeInOrder());
  }

  #writeInOrder() {
    return this.#mutex.runExclusive(() => this.#writeUnsavedValues());
  }

  // The title and the document are separate writes, so that one's limit does not block the other.
  async #writeUnsavedValues() {
    clearTimeout(this.#timers.save);
    this.#firstUnsavedMs = null;
    let saveFailure = null;
    for (const [name, getValue] of [...this.#unsavedValues]) {
      try {
        await this.#writeValues({ [name]: getValue() });
        if (this.#unsavedValues.get(name) === getValue) this.#unsavedValues.delete(name);
      } catch (error) {
        saveFailure ??= error;
      }
    }
    if (saveFailure) this.#handleSaveFailure(saveFailure);
    this.#setState({ saveFailure, isCreated: this.#baseNote !== null });
    if (this.#unsavedValues.size > 0) return;
    this.#allowExit?.();
    this.#allowExit = null;
    if (!this.#state.isOpen && this.#unsubscribe) await this.#finish();
  }

  #handleSaveFailure(error) {
    if (error.reason !== this.#state.saveFailure?.reason) {
      this.#services.logger.warn('noteSaveFailed', error);
    }
    if (error.reason === 'invalidArgument') return;
    this.#setTimer('retry', RETRY_DELAY_MS, () => this.#writeInOrder());
  }

  async #writeValues({ title, document }) {
    const { dispatch } = this.#store;
    if (!this.#baseNote) {
      const content = createNoteContent(document ?? EMPTY_DOCUMENT);
      if (isEmptyNote({ title: title ?? '', ...content })) return;
      await dispatch(createNote({ id: this.id, folderId: this.#folderId, title, document }));
      this.#baseNote = this.getRecord();
      return;
    }
    const { key } = this.#state;
    // A purged note is recreated from the edit, which must then hold the document.
    const savedDocument = document ?? (this.getRecord() ? undefined : this.getDocument());
    this.#baseNote = await dispatch(
      saveNote({ baseNote: this.#baseNote, title, document: savedDocument, key }),
    );
  }

  async #finish() {
    Object.values(this.#timers).forEach(clearTimeout);
    this.#unsubscribe();
    this.#unsubscribe = null;
    this.#onStateChange(false);
    const record = this.getRecord();
    if (!this.#isNew || !record || !isEmptyNote(record)) return;
    await this.#store
      .dispatch(deleteRecords([{ collection: noteCollection.name, id: this.id }]))
      .catch((error) => this.#services.logger.warn('noteSaveFailed', error));
  }
}
