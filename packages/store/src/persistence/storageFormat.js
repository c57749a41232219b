/** Version of the layout of a user's storage scope, which docs/sync.md describes. */
export const FORMAT_VERSION = 1;

/** Most characters in a chunk or outbox segment that holds more than one entry. */
export const MAX_VALUE_LENGTH = 64_000;

/** Key of `{formatVersion, storeId}`. */
export const IDENTITY_KEY = 'identity';
/** Key of the chunk list and pull cursors, which only the leader writes. */
export const MANIFEST_KEY = 'manifest';
/** Key of the sequence counter and the newest pending edits. */
export const OUTBOX_KEY = 'outbox';
/** Prefix of the keys of rejected edits, which end with the edit's sequence. */
export const REJECTED_EDIT_PREFIX = 'rejectedEdits/';
/** Key of the command queue. */
export const COMMANDS_KEY = 'commands';
/** Key of the indexes of the connected accounts' cached events. */
export const EVENT_INDEXES_KEY = 'eventIndexes';
/** Prefix of the keys of unsent messages, which end with the draft's id. */
export const MAIL_DRAFT_PREFIX = 'mailDrafts/';
/** Prefix of the keys of clear note texts that an import replaced, which end with the note's id. */
export const REPLACED_TEXT_PREFIX = 'replacedTexts/';

/** Partition of deleted records and of those that Today will never need again. */
export const ARCHIVE_PARTITION = '$archive';
/** Partition of pulled records that failed validation. */
export const INVALID_PARTITION = '$invalid';

/**
 * @param {number} lastSequence
 * @returns {string} The key of the outbox segment that ends with `lastSequence`.
 */
export function getSegmentKey(lastSequence) {
  return `outbox/${lastSequence}`;
}

/**
 * @param {{collection: string, partition: string, chunkNumber: number}} location
 * @returns {string}
 */
export function getChunkKey({ collection, partition, chunkNumber }) {
  return `records/${collection}/${partition}/${chunkNumber}`;
}

/**
 * @param {string} accountId
 * @param {string} chunkId
 * @returns {string} The key of a chunk of a connected account's cached events.
 */
export function getEventChunkKey(accountId, chunkId) {
  return `eventChunks/${accountId}/${chunkId}`;
}

/**
 * @param {string} chunkKey
 * @returns {{collection: string, partition: string}}
 */
export function parseChunkKey(chunkKey) {
  const [, collection, partition] = chunkKey.split('/');
  return { collection, partition };
}

/**
 * @param {string | null} value The stored value of `MANIFEST_KEY`.
 * @returns {object} The manifest, or that of an empty store.
 */
export function parseManifest(value) {
  return (
    JSON.parse(value) ?? {
      generation: 0,
      leaderId: null,
      deviceId: null,
      nextChunkNumber: 1,
      chunkGenerations: {},
      cursors: {},
      settledSequence: 0,
      lastSyncedAt: null,
    }
  );
}

/**
 * @param {string | null} value The stored value of `OUTBOX_KEY`.
 * @returns {object} The outbox, or an empty one.
 */
export function parseOutbox(value) {
  return JSON.parse(value) ?? { nextSequence: 1, sealedSequence: 0, segmentEnds: [], tail: [] };
}

/**
 * @param {object} entry A record or an edit.
 * @returns {number} The characters that it adds to a chunk or a segment.
 */
export function getStoredLength(entry) {
  return JSON.stringify(entry).length + ','.length;
}

/**
 * @param {{collection: string, id: string}} reference
 * @returns {string} The key of a server copy whose chunk omits its `detachedField`.
 */
export function getWholeRecordKey({ collection, id }) {
  return `wholeRecords/${collection}/${id}`;
}
