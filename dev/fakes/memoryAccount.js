import { LIMITS } from '@daysheaf/config';
import { advanceHead, COLLECTIONS, isValidRecord, ServiceError } from '@daysheaf/core';

const clone = (value) => JSON.parse(JSON.stringify(value));

function compareByRevisionAndId(first, second) {
  if (first.revision !== second.revision) return first.revision - second.revision;
  return Number(first.id > second.id) - Number(first.id < second.id);
}

/** One user's documents on the in-memory server. */
export class MemoryAccount {
  #recordsByCollection = new Map(Object.keys(COLLECTIONS).map((name) => [name, new Map()]));
  #headListeners = new Set();

  head = null;
  isDeleted = false;
  /** Increment it to revoke the sessions of every device. */
  sessionGeneration = 0;
  /** The app store's view of the subscription: `{plan, status, expiresAt}` or null. */
  purchase = null;
  /** The documents outside the head's revisions, by path. */
  cacheDocuments = new Map();
  /** The `MemoryProvider` of each connected account, by id. */
  providers = new Map();
  /** Replace it to refuse writes that the schemas accept, as stricter rules would. */
  isWriteAllowed = () => true;

  /** @param {{uid: string, email: string}} user */
  constructor(user) {
    this.user = user;
  }

  getRecord(collection, id) {
    return this.#recordsByCollection.get(collection).get(id);
  }

  /** Includes deleted records. */
  listRecords(collection) {
    return [...this.#recordsByCollection.get(collection).values()];
  }

  /** Writes `[{collection, id, fields}]` in one revision without validation, as a function can. */
  writeRecords(records, nowMs = 0) {
    const metadata = {
      userId: this.user.uid,
      createdAt: nowMs,
      updatedAt: nowMs,
      deleted: false,
      fieldUpdatedAt: {},
    };
    this.#commit(
      records.map(({ collection, id, fields }) => ({
        collection,
        record: { ...COLLECTIONS[collection].defaults, ...metadata, ...fields, id },
      })),
    );
  }

  /** Replaces a record with its bare tombstone. */
  purgeRecord(collection, id) {
    const { userId, createdAt, updatedAt, fieldUpdatedAt } = this.getRecord(collection, id);
    const record = { id, userId, createdAt, updatedAt, fieldUpdatedAt, deleted: true };
    this.#commit([{ collection, record }]);
  }

  pullPage({ collection, afterRevision, pageCursor, limit }) {
    const records = this.listRecords(collection)
      .filter((record) => record.revision > afterRevision)
      .filter((record) => !pageCursor || compareByRevisionAndId(record, pageCursor) > 0)
      .sort(compareByRevisionAndId)
      .slice(0, limit);
    const { revision, id } = records.at(-1) ?? {};
    return {
      records: clone(records),
      nextPageCursor: records.length < limit ? null : { revision, id },
    };
  }

  push({ baseRevision, deviceId, acknowledgedSequence, writes }) {
    if (this.head?.revision !== baseRevision) return { status: 'stale' };
    if (writes.length > LIMITS.pushRecordCount || !writes.every((write) => this.#accepts(write))) {
      throw new ServiceError('permissionDenied', 'The rules refuse a record in writes.');
    }
    this.#commit(writes, { [deviceId]: acknowledgedSequence });
    return { status: 'committed', revision: this.head.revision };
  }

  subscribeToHead(onHead) {
    this.#headListeners.add(onHead);
    if (this.head) this.#notify(onHead);
    return () => this.#headListeners.delete(onHead);
  }

  #accepts({ collection, record }) {
    return (
      COLLECTIONS[collection]?.writer === 'owner' &&
      isValidRecord(COLLECTIONS[collection], record) &&
      record.userId === this.user.uid &&
      record.revision === this.head.revision + 1 &&
      this.isWriteAllowed({ collection, record })
    );
  }

  #commit(writes, acknowledgedSequences) {
    const collectionNames = writes.map(({ collection }) => collection);
    const head = advanceHead(this.head ?? undefined, collectionNames);
    head.acknowledgedSequences = { ...head.acknowledgedSequences, ...acknowledgedSequences };
    for (const { collection, record } of clone(writes)) {
      record.revision = head.revision;
      this.#recordsByCollection.get(collection).set(record.id, record);
    }
    this.head = head;
    this.#headListeners.forEach((onHead) => this.#notify(onHead));
  }

  #notify(onHead) {
    Promise.resolve().then(() => {
      if (this.#headListeners.has(onHead)) onHead(this.head);
    });
  }
}
