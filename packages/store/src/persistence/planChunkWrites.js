import {
  addMissingDefaults,
  COLLECTIONS,
  getOrCompute,
  getRecordKey,
  isValidRecord,
  omitDetachedField,
} from '@daysheaf/core';
import {
  ARCHIVE_PARTITION,
  getChunkKey,
  getStoredLength,
  getWholeRecordKey,
  INVALID_PARTITION,
  MAX_VALUE_LENGTH,
  REPLACED_TEXT_PREFIX,
} from './storageFormat.js';

const ENVELOPE_LENGTH = JSON.stringify({ generation: Number.MAX_SAFE_INTEGER, records: [] }).length;

function getPartition(collection, record, nowMs) {
  if (!isValidRecord(collection, record)) return INVALID_PARTITION;
  if (record.deleted) return ARCHIVE_PARTITION;
  const partition = collection.getPartition(record);
  return collection.isPastPartition(partition, nowMs) ? ARCHIVE_PARTITION : partition;
}

/**
 * Places new server versions in chunks, each in the first chunk of its partition that has room.
 * A record changes at most two chunks, and `serverCopies` is not modified.
 * @param {import('./ServerCopies.js').ServerCopies} serverCopies With every chunk loaded.
 * @param {{collection: string, record: object, isRewrite?: boolean}[]} writes At most one per
 *   record. Only a rewrite replaces an undamaged copy of the same revision.
 * @param {{firstChunkNumber: number, nowMs: number}} options `firstChunkNumber` is the lowest
 *   unused chunk number.
 * @returns {{chunks: object[], nextChunkNumber: number, wholeRecordValues: object}} The changed
 *   chunks, including emptied ones, and the values to store for records with a `detachedField`.
 */
export function planChunkWrites(serverCopies, writes, { firstChunkNumber, nowMs }) {
  let nextChunkNumber = firstChunkNumber;
  const drafts = new Map();
  const wholeRecordValues = {};
  const keysByPartition = new Map();

  const getChunk = (key) => drafts.get(key) ?? serverCopies.chunks.get(key);

  function getPartitionKeys({ collection, partition }) {
    return getOrCompute(keysByPartition, `${collection}/${partition}`, () => []);
  }

  function getDraft(chunk) {
    if (!drafts.has(chunk.key)) drafts.set(chunk.key, { ...chunk, records: [...chunk.records] });
    return drafts.get(chunk.key);
  }

  function createChunk(location) {
    const key = getChunkKey({ ...location, chunkNumber: nextChunkNumber++ });
    getPartitionKeys(location).push(key);
    return { ...location, key, records: [], length: 0 };
  }

  for (const chunk of serverCopies.chunks.values()) getPartitionKeys(chunk).push(chunk.key);

  for (const { collection, record: writtenRecord, isRewrite } of writes) {
    const definition = COLLECTIONS[collection];
    const wholeRecord = addMissingDefaults(definition, writtenRecord);
    const { id, revision } = wholeRecord;
    const previousCopy = serverCopies.getCopy(collection, id);
    const previousChunk = previousCopy && getChunk(previousCopy.chunkKey);
    if (previousChunk) {
      const previousRevision = previousCopy.record.revision;
      const isForced =
        isRewrite || serverCopies.damagedCopies.has(getRecordKey({ collection, id }));
      if (previousRevision > revision || (previousRevision === revision && !isForced)) continue;
      const source = getDraft(previousChunk);
      source.records = source.records.filter((record) => record.id !== id);
      source.length -= getStoredLength(previousCopy.record);
    }

    const location = { collection, partition: getPartition(definition, wholeRecord, nowMs) };
    // An invalid record stays whole, because it is validated again at every load.
    const isInvalid = location.partition === INVALID_PARTITION;
    const record = isInvalid ? wholeRecord : omitDetachedField(definition, wholeRecord);
    if (definition.detachedField) {
      wholeRecordValues[getWholeRecordKey({ collection, id })] =
        record === wholeRecord ? null : JSON.stringify(wholeRecord);
      // No clear text of a locked or purged note may stay on the device.
      if (previousCopy && record.locked !== false)
        wholeRecordValues[REPLACED_TEXT_PREFIX + id] = null;
    }
    const recordLength = getStoredLength(record);
    const keyWithRoom = getPartitionKeys(location).find(
      (key) => ENVELOPE_LENGTH + getChunk(key).length + recordLength <= MAX_VALUE_LENGTH,
    );
    const target = getDraft(keyWithRoom ? getChunk(keyWithRoom) : createChunk(location));
    target.records.push(record);
    target.length += recordLength;
  }
  return { chunks: [...drafts.values()], nextChunkNumber, wholeRecordValues };
}
