import * as v from 'valibot';
import { exceedsByteCount, getByteCount } from '../byteCounts.js';
import { tombstoneSchema } from './defineCollection.js';
import { isPurgedRecord } from './recordContent.js';

function findSchemaIssue({ recordSchema, constraint }, record) {
  const findIssue = (schema) => v.safeParse(schema, record, { abortEarly: true }).issues?.[0];
  return findIssue(recordSchema) ?? (constraint && findIssue(constraint));
}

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
  return isPurgedRecord(collection, record)
    ? v.is(tombstoneSchema, record)
    : !findSchemaIssue(collection, record);
}

/**
 * Validates a whole record that the device is about to write.
 * @param {object} collection A collection definition.
 * @param {object} record
 * @returns {{fieldName: string | null, message: string} | null} The first problem. `fieldName` is
 *   null when the record as a whole exceeds the collection's `maxRecordBytes`.
 */
export function findRecordIssue(collection, record) {
  const issue = findSchemaIssue(collection, record);
  if (issue) return { fieldName: issue.path[0].key, message: issue.message };

  const { maxRecordBytes } = collection;
  if (exceedsByteCount(JSON.stringify(record), maxRecordBytes)) {
    return { fieldName: null, message: `One item can hold up to ${maxRecordBytes / 1000} kB.` };
  }
  return null;
}
