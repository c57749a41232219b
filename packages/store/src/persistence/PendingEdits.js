import { getRecordKey } from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { getSegmentKey } from './storageFormat.js';

const NO_EDITS = Object.freeze([]);

/** A tab's copy of the outbox, followed by the edits that it has not finished storing. */
export class PendingEdits {
  #onRecordChange;
  #storedBySequence = new Map();
  #storedByRecord = new Map();
  #unsavedByRecord = new Map();
  #lastLoadedSegmentEnd = 0;
  #settledSequence = 0;
  #rewriteCount;

  /** @param {(collection: string, id: string) => void} onRecordChange */
  constructor(onRecordChange) {
    this.#onRecordChange = onRecordChange;
  }

  /** Returns the number of records that have pending edits. */
  countRecords() {
    let recordCount = this.#storedByRecord.size;
    for (const key of this.#unsavedByRecord.keys()) {
      if (!this.#storedByRecord.has(key)) recordCount += 1;
    }
    return recordCount;
  }

  /** Returns whether any stored edit is pending. */
  hasStoredEdits() {
    return this.#storedBySequence.size > 0;
  }

  /** Returns the pending edits of the record `{collection, id}`, oldest first. */
  listForRecord(reference) {
    if (this.#storedByRecord.size + this.#unsavedByRecord.size === 0) return NO_EDITS;
    const key = getRecordKey(reference);
    return [...(this.#storedByRecord.get(key) ?? []), ...(this.#unsavedByRecord.get(key) ?? [])];
  }

  /** Returns one array for each record that has stored edits, oldest edit first. */
  listStoredByRecord() {
    return [...this.#storedByRecord.values()];
  }

  /** Returns the oldest stored edits, at most `maxCount`. */
  listOldest(maxCount) {
    const edits = [];
    for (const edit of this.#storedBySequence.values()) {
      if (edits.length === maxCount) break;
      edits.push(edit);
    }
    return edits;
  }

  /** Shows edits while they are being stored. */
  addUnsaved(edits) {
    for (const edit of edits) this.#replaceEdit(this.#unsavedByRecord, null, edit);
  }

  /** Reverses `addUnsaved`. */
  removeUnsaved(edits) {
    for (const edit of edits) this.#replaceEdit(this.#unsavedByRecord, edit, null);
  }

  /** Drops the stored edits up to `settledSequence`. */
  settle(settledSequence) {
    this.#settledSequence = settledSequence;
    for (const edit of this.#storedBySequence.values()) {
      if (edit.sequence > settledSequence) break;
      this.#storedBySequence.delete(edit.sequence);
      this.#replaceEdit(this.#storedByRecord, edit, null);
    }
  }

  /** Catches up with `outbox`, reading from `scope` the new segments that are not in `segments`. */
  async loadOutbox(scope, outbox, segments = new Map()) {
    if (outbox.rewriteCount !== this.#rewriteCount) this.#lastLoadedSegmentEnd = 0;
    const newEnds = outbox.segmentEnds.filter((end) => end > this.#lastLoadedSegmentEnd);
    const unreadEnds = newEnds.filter((end) => !segments.has(end));
    const values = await scope.getMany(unreadEnds.map(getSegmentKey));
    // A segment is null when the leader settled it after `outbox` was read.
    const readEdits = values.flatMap((value) => JSON.parse(value) ?? []);

    for (const edit of [readEdits, ...segments.values(), outbox.tail].flat()) {
      const previousEdit = this.#storedBySequence.get(edit.sequence);
      if (edit.sequence <= this.#settledSequence || isEqual(previousEdit, edit)) continue;
      this.#storedBySequence.set(edit.sequence, edit);
      this.#replaceEdit(this.#storedByRecord, previousEdit, edit);
    }
    this.#lastLoadedSegmentEnd = newEnds.at(-1) ?? this.#lastLoadedSegmentEnd;
    this.#rewriteCount = outbox.rewriteCount;
  }

  #replaceEdit(editsByRecord, oldEdit, newEdit) {
    const { collection, id } = oldEdit ?? newEdit;
    const key = getRecordKey({ collection, id });
    const previousEdits = editsByRecord.get(key) ?? NO_EDITS;
    const edits = oldEdit
      ? previousEdits.map((edit) => (edit === oldEdit ? newEdit : edit)).filter(Boolean)
      : [...previousEdits, newEdit];
    if (edits.length > 0) editsByRecord.set(key, edits);
    else editsByRecord.delete(key);
    this.#onRecordChange(collection, id);
  }
}
