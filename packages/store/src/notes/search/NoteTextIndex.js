import { foldText, listWords, noteCollection } from '@daysheaf/core';
import { getDocumentText } from '@daysheaf/core/notes';
import { selectLiveRecord } from '../../records/recordSelectors.js';
import { diffShards, EMPTY_SHARDS } from '../../records/recordShards.js';
import { yieldToEventLoop } from '../../yieldToEventLoop.js';
import { readNoteRecords } from '../noteThunks.js';
import { foldLines } from './excerpts.js';
import { Vocabulary } from './Vocabulary.js';

// These bound the length of one task.
const NOTES_PER_READ = 50;
const BODY_CHARACTERS_PER_TASK = 200_000;
const PROGRESS_INTERVAL_MS = 300;

/**
 * The texts of the unlocked notes of a store, in memory only. It reads bodies after `load` and while
 * it has a subscriber. It drops a text in the dispatch that locks, deletes or unloads the note.
 */
export class NoteTextIndex {
  #store;
  #shards = EMPTY_SHARDS;
  #lastSyncedAt = null;
  /** `{bodyVersion, text, tokenIds, foldedLines?}` by note id. */
  #entries = new Map();
  #vocabulary = new Vocabulary();
  /** The last searched `notes` with the `tokenIds` of each, until an entry changes. */
  #searchedList = null;
  #pendingIds = new Set();
  #unreadableIds = new Set();
  #listeners = new Set();
  #isFollowing = false;
  #loadPromise = null;
  #progressTimer = null;
  #status = { isIndexing: true, unreadableCount: 0 };

  /** @param {import('@reduxjs/toolkit').Store} store */
  constructor(store) {
    this.#store = store;
  }

  /**
   * Returns `{isIndexing, unreadableCount}`, as a new object whenever a search can have another
   * result. A result is complete only if neither is set.
   */
  getStatus = () => this.#status;

  /** Calls `listener` after each change of the status, and returns the function that ends this. */
  subscribe = (listener) => {
    this.#listeners.add(listener);
    this.load();
    return () => this.#listeners.delete(listener);
  };

  /** Reads the bodies that are new, changed or were unreadable. The promise never rejects. */
  load = () => {
    if (!this.#isFollowing) {
      this.#isFollowing = true;
      this.#store.subscribe(() => this.#followStore());
      this.#followStore();
      this.#publishStatus();
    }
    this.#retryUnreadable();
    return this.#startReading();
  };

  /**
   * @param {object} note
   * @returns {string} Until its body is read: the previous version's text, or else the preview.
   */
  getText(note) {
    return this.#entries.get(note.id)?.text ?? note.preview;
  }

  /** @returns {string[]} `foldLines` of `getText(note)`, which is kept for the next query. */
  getFoldedLines(note) {
    const entry = this.#entries.get(note.id);
    return entry ? (entry.foldedLines ??= foldLines(entry.text)) : foldLines(note.preview);
  }

  /**
   * @param {object[]} notes
   * @param {string} word From `listWords`.
   * @returns {(noteIndex: number) => boolean} Whether `getText` of that note contains `word`. Use it
   *   synchronously.
   */
  createMatcher(notes, word) {
    const hasWord = this.#vocabulary.createMatcher(word);
    if (this.#searchedList?.notes !== notes) {
      const tokenIds = notes.map(({ id }) => this.#entries.get(id)?.tokenIds);
      this.#searchedList = { notes, tokenIds };
    }
    const { tokenIds } = this.#searchedList;
    return (index) =>
      tokenIds[index] ? hasWord(tokenIds[index]) : foldText(notes[index].preview).includes(word);
  }

  #getNote(id) {
    return selectLiveRecord(this.#store.getState(), noteCollection.name, id);
  }

  #publishStatus() {
    clearTimeout(this.#progressTimer);
    this.#progressTimer = null;
    this.#status = {
      isIndexing: this.#pendingIds.size > 0,
      unreadableCount: this.#unreadableIds.size,
    };
    for (const listener of [...this.#listeners]) listener();
  }

  #followStore() {
    const { shardsByCollection, lastSyncedAt } = this.#store.getState().replica;
    const shards = shardsByCollection[noteCollection.name];
    const hasSynced = lastSyncedAt !== this.#lastSyncedAt;
    if (shards === this.#shards && !hasSynced) return;
    const { removedRecords, addedRecords } = diffShards(this.#shards, shards);
    this.#shards = shards;
    this.#lastSyncedAt = lastSyncedAt;

    // Lists show the newest notes first, so those are read first.
    addedRecords.sort((first, second) => second.editedAt - first.editedAt);
    const changedRecords = [...addedRecords, ...removedRecords];
    for (const { id } of changedRecords) this.#updateEntry(id);
    if (changedRecords.length > 0) this.#publishStatus();
    if (this.#listeners.size === 0) return;
    // A pull replaces a damaged body without changing its record.
    if (hasSynced) this.#retryUnreadable();
    this.#startReading();
  }

  #updateEntry(id) {
    const note = this.#getNote(id);
    const isSearchable = Boolean(note) && !note.locked;
    if (!isSearchable) this.#deleteEntry(id);
    this.#unreadableIds.delete(id);
    if (isSearchable && this.#entries.get(id)?.bodyVersion !== note.bodyVersion) {
      this.#pendingIds.add(id);
    } else {
      this.#pendingIds.delete(id);
    }
  }

  #retryUnreadable() {
    for (const id of this.#unreadableIds) this.#pendingIds.add(id);
  }

  #startReading() {
    if (this.#pendingIds.size > 0) this.#loadPromise ??= this.#readPending();
    return this.#loadPromise ?? Promise.resolve();
  }

  async #readPending() {
    // A read must not start inside the dispatch that announced the change.
    await Promise.resolve();
    while (this.#pendingIds.size > 0) {
      this.#progressTimer ??= setTimeout(() => this.#publishStatus(), PROGRESS_INTERVAL_MS);
      const notes = [];
      for (const id of this.#pendingIds) {
        if (notes.push(this.#getNote(id)) === NOTES_PER_READ) break;
      }
      // Bodies in the outbox are read without any asynchronous work.
      const isLastRead = notes.length === this.#pendingIds.size;
      await Promise.all([this.#readSlice(notes), isLastRead || yieldToEventLoop()]);
    }
    this.#loadPromise = null;
    this.#publishStatus();
  }

  async #readSlice(notes) {
    // `#updateEntry` has already handled a note that changed during the read.
    const isCurrent = (note) => this.#getNote(note.id) === note;
    try {
      const records = await this.#store.dispatch(readNoteRecords(notes.map(({ id }) => id)));
      let characterCount = 0;
      for (const [index, note] of notes.entries()) {
        if (characterCount > BODY_CHARACTERS_PER_TASK) {
          characterCount = 0;
          await yieldToEventLoop();
        }
        if (isCurrent(note)) this.#setEntry(note.id, records[index]);
        characterCount += records[index]?.body?.length ?? 0;
      }
    } catch (error) {
      const unreadNotes = notes.filter((note) => isCurrent(note) && this.#pendingIds.has(note.id));
      if (notes.length > 1) for (const note of unreadNotes) await this.#readSlice([note]);
      else if (unreadNotes.length > 0) this.#markUnreadable(notes[0].id, error);
    }
  }

  // The state can lag behind `record`, which may therefore be locked or gone already.
  #setEntry(id, record) {
    this.#deleteEntry(id);
    if (record?.locked === false) {
      const text = getDocumentText(JSON.parse(record.body));
      const tokenIds = this.#vocabulary.addText(listWords(text));
      this.#entries.set(id, { bodyVersion: record.bodyVersion, text, tokenIds });
    }
    this.#pendingIds.delete(id);
    this.#unreadableIds.delete(id);
  }

  #deleteEntry(id) {
    this.#vocabulary.removeText(this.#entries.get(id)?.tokenIds ?? []);
    this.#entries.delete(id);
    this.#searchedList = null;
  }

  #markUnreadable(id, error) {
    this.#deleteEntry(id);
    this.#pendingIds.delete(id);
    this.#unreadableIds.add(id);
    this.#store.dispatch((dispatch, getState, { services }) =>
      services.logger.warn('notes.indexingFailed', error),
    );
  }
}

const indexesByStore = new WeakMap();

/**
 * @param {import('@reduxjs/toolkit').Store} store
 * @returns {NoteTextIndex} The store's only index. Getting it reads nothing.
 */
export function getNoteTextIndex(store) {
  if (!indexesByStore.has(store)) indexesByStore.set(store, new NoteTextIndex(store));
  return indexesByStore.get(store);
}
