import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { parseCachedValue } from '../../calendar/provider/eventCache.js';
import { parseChunk, planChunks, serializeChunk } from './headerChunks.js';
import { limitFolders } from './limitFolders.js';
import { createDeletions, getAccountPrefix } from './storageKeys.js';

const PREVIEW_CHUNK_COUNT = 2;
const CHUNKS_PER_READ = 20;

const isEntry = (entry) =>
  typeof entry?.since === 'number' &&
  [entry.chunkIds, entry.checkpoints, entry.reflectedCommandIds].every(Array.isArray);

function parseIndex(text) {
  const entries = parseCachedValue(text);
  return Array.isArray(entries) && entries.every(isEntry) ? entries : [];
}

/**
 * The stored folders of one account: an index with their cursors, and the chunks that it names.
 * Both are written in one transaction, and only on top of the index that this tab last read.
 */
export class HeaderStorage {
  #options;
  #indexKey;
  #chunkPrefix;
  #mutex = new Mutex();
  #indexText = null;
  /** By folder id, the `{messages, chunks}` that this tab last read or wrote. */
  #contents = new Map();

  /**
   * @param {object} options
   * @param {object} options.scope
   * @param {string} options.accountId
   * @param {() => string} options.createId
   * @param {() => Map<string, object>} options.getFolders
   * @param {(folders: Map<string, object>) => void} options.onLoad Receives the readable folders
   *   that changed in storage.
   */
  constructor(options) {
    this.#options = options;
    this.#indexKey = `${getAccountPrefix(options.accountId)}index`;
    this.#chunkPrefix = `${getAccountPrefix(options.accountId)}headers/`;
  }

  /** Resolves to a Map of the newest part of each folder. */
  async readPreviews() {
    const previews = new Map();
    for (const { folderId, chunkIds, ...fields } of parseIndex(await this.#readIndexText())) {
      const messages = await this.#readMessages(folderId, chunkIds.slice(0, PREVIEW_CHUNK_COUNT));
      if (!messages) continue;
      const isWhole = chunkIds.length <= PREVIEW_CHUNK_COUNT;
      const since = isWhole ? fields.since : messages.at(-1).receivedAt;
      previews.set(folderId, { ...fields, messages, since, isPreview: true });
    }
    return previews;
  }

  /** Reads what has changed in storage. */
  load() {
    return this.#mutex.runExclusive(() => this.#load());
  }

  /** Stores the folders, after loading what another tab has stored. */
  save() {
    return this.#mutex.runExclusive(async () => {
      while (!(await this.#write())) await this.#load();
    });
  }

  async #readIndexText() {
    return (await this.#options.scope.getMany([this.#indexKey]))[0];
  }

  async #readMessages(folderId, chunkIds) {
    const { scope, accountId } = this.#options;
    const content = this.#contents.get(folderId);
    const chunksById = new Map(content?.chunks.map((chunk) => [chunk.id, chunk]));
    if (content && isEqual([...chunksById.keys()], chunkIds)) return content.messages;

    const missingIds = chunkIds.filter((id) => !chunksById.has(id));
    while (missingIds.length > 0) {
      const ids = missingIds.splice(0, CHUNKS_PER_READ);
      const texts = await scope.getMany(ids.map((id) => this.#chunkPrefix + id));
      for (const [index, id] of ids.entries()) {
        const messages = parseChunk(accountId, texts[index]);
        if (!messages?.length) return null;
        chunksById.set(id, { id, messages });
      }
    }
    const chunks = chunkIds.map((id) => chunksById.get(id));
    const messages = [].concat(...chunks.map((chunk) => chunk.messages));
    this.#contents.set(folderId, { messages, chunks });
    return messages;
  }

  async #load() {
    const text = await this.#readIndexText();
    if (text === this.#indexText) return;
    const knownEntries = parseIndex(this.#indexText);
    const entries = parseIndex(text).filter(
      (entry) => !knownEntries.some((knownEntry) => isEqual(knownEntry, entry)),
    );
    const folders = new Map();
    for (const { folderId, chunkIds, ...fields } of entries) {
      const messages = await this.#readMessages(folderId, chunkIds);
      if (messages) folders.set(folderId, { ...fields, messages });
    }
    // A chunk is also missing when a write replaced it after its index was read.
    if (folders.size < entries.length && text !== (await this.#readIndexText())) {
      return this.#load();
    }
    this.#indexText = text;
    this.#options.onLoad(folders);
  }

  #planEntry(folderId, { messages, ...fields }) {
    let content = this.#contents.get(folderId);
    if (content?.messages !== messages) {
      const chunks = planChunks(messages, content?.chunks ?? [], this.#options.createId);
      content = { messages, chunks };
      this.#contents.set(folderId, content);
    }
    return { ...fields, folderId, chunkIds: content.chunks.map(({ id }) => id) };
  }

  async #write() {
    const { scope, getFolders } = this.#options;
    const storedIds = parseIndex(this.#indexText).flatMap(({ chunkIds }) => chunkIds);
    const storedKeys = new Set(storedIds.map((id) => this.#chunkPrefix + id));
    // An unreadable index no longer names its chunks.
    const formerKeys =
      storedKeys.size > 0 ? [...storedKeys] : await scope.getKeys(this.#chunkPrefix);

    const entries = [...limitFolders(getFolders())].map((entry) => this.#planEntry(...entry));
    const text = JSON.stringify(entries);
    const changes = { ...createDeletions(formerKeys), [this.#indexKey]: text };
    for (const chunk of entries.flatMap(({ folderId }) => this.#contents.get(folderId).chunks)) {
      const key = this.#chunkPrefix + chunk.id;
      if (storedKeys.has(key)) delete changes[key];
      else changes[key] = serializeChunk(chunk);
    }

    let isCurrent;
    await scope.update([this.#indexKey], ([storedText]) => {
      isCurrent = storedText === this.#indexText;
      return isCurrent ? changes : {};
    });
    if (isCurrent) this.#indexText = text;
    return isCurrent;
  }
}
