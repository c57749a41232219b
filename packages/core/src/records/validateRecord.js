import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { exceedsByteCount, getByteCount } from '../byteCounts.js';
import { tombstoneSchema } from './defineCollection.js';
import { isPurgedRecord } from './recordContent.js';

/**
 * @param {object} record
 * @returns {number} The size of `record` as UTF-8 JSON.
 */
export function getRecordByteCount(record) {
  return getByteCount(JSON.stringify(record));
}

/**
 * @param {object} collection A collection definition.
 * @param {object} record
 * @returns {boolean} Whether `record` is a well-formed record or purged tombstone.
 */
export function isValidRecord(collection, record) {
  return v.is(
    isPurgedRecord(collection, record) ? tombstoneSchema : collection.recordSchema,
    record,
  );
}

/**
 * Validates a whole record that the device is about to write.
 * @param {object} collection A collection definition.
 * @param {object} record
 * @returns {{fieldName: string | null, message: string} | null} The first problem. `fieldName` is
 *   null when the record as a whole exceeds `LIMITS.recordBytes`.
 */
export function findRecordIssue(collection, record) {
  const { issues } = v.safeParse(collection.recordSchema, record, { abortEarly: true });
  if (issues) return { fieldName: issues[0].path[0].key, message: issues[0].message };

  if (exceedsByteCount(JSON.stringify(record), LIMITS.recordBytes)) {
    return { fieldName: null, message: `One item can hold up to ${LIMITS.recordBytes / 1000} kB.` };
  }
  return null;
}
