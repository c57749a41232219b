import { MAIL } from '@daysheaf/config';
import { getOrCompute, hasMail, ServiceError } from '@daysheaf/core';
import { Mutex, Semaphore } from 'async-mutex';
import { selectRecord } from '../records/recordSelectors.js';
import { TAB_MESSAGE } from '../tabMessages.js';
import { getFolderKey } from './cache/folders.js';
import { HeaderStorage } from './cache/HeaderStorage.js';
import { selectCanRead, selectFolders } from './selectors/cacheSelectors.js';
import { prepareSearch } from './selectors/searchMessages.js';

const MAX_ACTIVE_READ_COUNT = 2;

/** A waiting request of the user goes before the background ones. */
export const PRIORITY = Object.freeze({ background: 0, user: 1 });

/**
 * Only a record counts: an account can also be absent because its records are pulled again.
 * @type {(state: object, accountId: string) => boolean}
 */
export function selectIsMailRemoved(state, accountId) {
  const account = selectRecord(state, 'accounts', accountId);
  return Boolean(account) && (account.deleted || !hasMail(account));
}

/** One account's cached folders and its requests, in one tab. */
export class Mailbox {
  #storage;
  #semaphore = new Semaphore(MAX_ACTIVE_READ_COUNT);
  #folderMutexes = new Map();

  /** By folder id, the refresh that has not started yet. */
  waitingRefreshes = new Map();
  /** The requests whose headers will be published as results. */
  resultRequests = new Set();

  /**
   * @param {import('./MailSession.js').MailSession} session
   * @param {string} accountId
   */
  constructor(session, accountId) {
    this.session = session;
    this.accountId = accountId;
    /** Refuses writes once the user has changed or the account is gone. */
    this.scope = {
      ...session.scope,
      update: (keys, transform) =>
        session.scope.update(keys, (values) => {
          this.#assertOpen();
          return transform(values);
        }),
    };
    this.#storage = new HeaderStorage({
      scope: this.scope,
      accountId,
      createId: () => session.services.idGenerator.createId(),
      getFolders: () => this.folders,
      onLoad: (folders) => this.#adoptFolders(folders),
    });
    /** Resolves when the stored folders are in memory. */
    this.loaded = this.#loadFirst();
  }

  get isOpen() {
    return this.session.isOpen && !selectIsMailRemoved(this.session.getState(), this.accountId);
  }

  get canRead() {
    return this.isOpen && selectCanRead(this.session.getState(), this.accountId);
  }

  get folders() {
    return selectFolders(this.session.getState(), this.accountId);
  }

  /** The ids of the folders that are cached or have been requested. */
  listFolderIds() {
    return [...new Set([...this.folders.keys(), ...this.#folderMutexes.keys()])];
  }

  /** Runs `task` when the cache has loaded and no other request is changing the folder. */
  async lockFolder(folderId, priority, task) {
    const mutex = getOrCompute(this.#folderMutexes, folderId, () => new Mutex());
    await this.loaded;
    return mutex.runExclusive(task, priority);
  }

  /** Calls `readMail`. It rejects with `cancelled` if `isCancelled()` holds when its turn comes. */
  read(request, { priority, isCancelled }) {
    const { functionsClient } = this.session.services;
    const send = async () => {
      this.#assertOpen();
      if (isCancelled?.()) throw new ServiceError('cancelled', 'The request is no longer needed.');
      const data = { ...request, accountId: this.accountId };
      return functionsClient
        .call('readMail', data, { timeoutMs: MAIL.timeoutMs })
        .finally(() => this.#assertOpen());
    };
    return this.#semaphore.runExclusive(send, 1, priority);
  }

  /** Shows and stores a folder, or drops it if `folder` is undefined. It never rejects. */
  async setFolder(folderId, folder) {
    const folders = new Map(this.folders);
    if (folder) folders.set(folderId, folder);
    else folders.delete(folderId);
    this.#publishFolders(folders);
    try {
      await this.#storage.save();
      this.session.services.tabCoordinator.broadcast({ type: TAB_MESSAGE.mailCacheChanged });
    } catch (error) {
      this.session.logFailure('mail.saveFailed', error);
    }
  }

  /** Records why a folder's request failed, or with an undefined `reason`, that it succeeded. */
  setFailure(folderId, reason) {
    const key = getFolderKey(this.accountId, folderId);
    if (this.isOpen) this.session.setEntry('failures', key, reason);
  }

  /** Shows what other tabs have stored. It never rejects. */
  async reload() {
    await this.loaded;
    await this.#storage.load().catch((error) => this.session.logFailure('mail.loadFailed', error));
  }

  #assertOpen() {
    if (!this.isOpen) throw new ServiceError('storeClosed', 'The user or the account is gone.');
  }

  #publishFolders(folders) {
    if (!this.isOpen) return;
    this.session.setEntry('folders', this.accountId, folders);
    prepareSearch(this);
  }

  async #loadFirst() {
    try {
      this.#publishFolders(await this.#storage.readPreviews());
      await this.#storage.load();
    } catch (error) {
      this.session.logFailure('mail.loadFailed', error);
    }
    this.#adoptFolders(new Map());
  }

  #adoptFolders(storedFolders) {
    const nowMs = this.session.services.clock.now();
    const folders = new Map([...this.folders].filter(([, { isPreview }]) => !isPreview));
    for (const [folderId, storedFolder] of storedFolders) {
      // A time in the future means that the device's clock was set back.
      const syncedAt = folders.get(folderId)?.syncedAt;
      if (syncedAt > storedFolder.syncedAt && syncedAt <= nowMs) continue;
      folders.set(folderId, storedFolder);
      this.setFailure(folderId, undefined);
    }
    this.#publishFolders(folders);
  }
}
