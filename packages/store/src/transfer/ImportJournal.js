import { ServiceError } from '@daysheaf/core';
import { readBlob, removeBlobs, writeBlob } from '../persistence/blobStorage.js';
import { REPLACED_TEXT_PREFIX } from '../persistence/storageFormat.js';

/**
 * @typedef {object} ImportEntry
 * @property {string} id
 * @property {'writing' | 'done' | 'undoing'} status
 * @property {string} runId Of the run that may change it.
 * @property {string} sourceKey Equal for the same files.
 * @property {number} startedAt
 * @property {object} overview The plan's formats, counts and event dates.
 */

const ENTRIES_KEY = 'imports';
const MAX_ENTRY_COUNT = 5;

const getPartPrefix = (id, kind = '') => `importParts/${id}/${kind}`;
const hasClearText = ({ fields }) => fields.locked === false;
const parseEntries = (value) => JSON.parse(value) ?? [];

/** The recent imports of this device, each with the steps that undo it. */
export class ImportJournal {
  #scope;

  /** @param {object} scope The result of `openUserScope`. */
  constructor(scope) {
    this.#scope = scope;
  }

  /** @returns {Promise<ImportEntry[]>} Newest first. */
  async listEntries() {
    return parseEntries((await this.#scope.getMany([ENTRIES_KEY]))[0]);
  }

  /** Stores `entry` as the newest. Any other run on it fails at its next `updateEntry`. */
  claimEntry(entry) {
    return this.#updateEntries((entries) => [
      entry,
      ...entries.filter(({ id }) => id !== entry.id),
    ]);
  }

  /** Changes an entry. Rejects with `cancelled` if another run has claimed or removed it. */
  updateEntry({ id, runId }, changes = {}) {
    return this.#updateEntries((entries) => {
      const entry = entries.find((other) => other.id === id && other.runId === runId);
      if (!entry) throw new ServiceError('cancelled', 'The import entry has another runId.');
      return entries.map((other) => (other === entry ? { ...entry, ...changes } : other));
    });
  }

  /** Forgets an import, which then cannot be undone. */
  async removeEntry(id) {
    for (const key of await this.#scope.getKeys(REPLACED_TEXT_PREFIX)) {
      await this.#scope.update([key], ([value]) =>
        JSON.parse(value)?.importId === id ? { [key]: null } : {},
      );
    }
    await removeBlobs(this.#scope, getPartPrefix(id));
    await this.#updateEntries((entries) => entries.filter((entry) => entry.id !== id));
  }

  /** Forgets all but the newest imports. */
  async removeOldEntries() {
    for (const { id } of (await this.listEntries()).slice(MAX_ENTRY_COUNT)) {
      await this.removeEntry(id);
    }
  }

  /** Stores a JSON value of any size, of the kind `steps` or `remarks`, under its `number`. */
  writePart(id, kind, number, value) {
    return writeBlob(this.#scope, `${getPartPrefix(id, kind)}/${number}`, JSON.stringify(value));
  }

  /** Resolves to the arrays that `writePart` stored for `kind`, in order. */
  async readParts(id, kind) {
    const parts = [];
    for (;;) {
      const text = await readBlob(this.#scope, `${getPartPrefix(id, kind)}/${parts.length}`);
      if (text === null) return parts;
      parts.push(JSON.parse(text));
    }
  }

  /** Stores undo steps. A clear text gets a key of its own, which locking its note removes. */
  async writeSteps(id, number, steps) {
    const storedSteps = [];
    for (const step of steps) {
      const { body, preview, ...fields } = step.fields;
      storedSteps.push(hasClearText(step) ? { ...step, fields } : step);
      if (!hasClearText(step)) continue;
      const value = JSON.stringify({ importId: id, fields: { body, preview } });
      await this.#scope.update([], () => ({ [REPLACED_TEXT_PREFIX + step.id]: value }));
    }
    await this.writePart(id, 'steps', number, storedSteps);
  }

  /** Resolves to the steps of each `writeSteps`. One whose text is gone has no `body`. */
  async readSteps(id) {
    const parts = await this.readParts(id, 'steps');
    for (const step of parts.flat().filter(hasClearText)) {
      const text = JSON.parse((await this.#scope.getMany([REPLACED_TEXT_PREFIX + step.id]))[0]);
      if (text?.importId === id) Object.assign(step.fields, text.fields);
    }
    return parts;
  }

  /** Occupies `length` characters, so that full storage can still take an import back. */
  reserveSpace(id, number, length) {
    return this.writePart(id, 'reserve', number, ' '.repeat(length));
  }

  /** Removes the parts of one kind: `steps`, `remarks` or `reserve`. */
  removeParts(id, kind) {
    return removeBlobs(this.#scope, getPartPrefix(id, kind));
  }

  #updateEntries(reduce) {
    return this.#scope.update([ENTRIES_KEY], ([value]) => ({
      [ENTRIES_KEY]: JSON.stringify(reduce(parseEntries(value))),
    }));
  }
}
