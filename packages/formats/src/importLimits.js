import { LIMITS } from '@daysheaf/config';
import { getRecordByteCount, validateFields } from '@daysheaf/core';
import { createFileError, ItemError } from './importErrors.js';

const MAX_METADATA_BYTES = 2_000;
const REMEDY = 'Export it in smaller parts and import them one at a time.';

/**
 * Refuses a file that exceeds `LIMITS.importFileBytes`. Call it before reading the file.
 * @param {number} byteCount
 * @throws {import('@daysheaf/core').ServiceError} With reason `invalidFile`.
 */
export function assertImportSize(byteCount) {
  if (byteCount > LIMITS.importFileBytes) {
    throw createFileError(
      `byteCount ${byteCount} exceeds ${LIMITS.importFileBytes}`,
      `This file is over the limit of ${LIMITS.importFileBytes / 1_000_000} MB. ${REMEDY}`,
    );
  }
}

/**
 * Refuses a file with more items than `LIMITS.importRecordCount`.
 * @param {number} itemCount
 * @param {string} pluralNoun What the user calls the items.
 * @throws {import('@daysheaf/core').ServiceError} With reason `invalidFile`.
 */
export function assertImportCount(itemCount, pluralNoun) {
  if (itemCount > LIMITS.importRecordCount) {
    const limit = LIMITS.importRecordCount.toLocaleString('en-GB');
    throw createFileError(
      `itemCount ${itemCount} exceeds ${LIMITS.importRecordCount}`,
      `This file is over the limit of ${limit} ${pluralNoun}. ${REMEDY}`,
    );
  }
}

/**
 * Refuses one item that the store would reject, since that would fail the whole import.
 * @param {object} collection A collection definition.
 * @param {object} fields
 * @throws {ItemError}
 */
export function assertStorableFields(collection, fields) {
  const isTooLarge = getRecordByteCount(fields) + MAX_METADATA_BYTES > LIMITS.recordBytes;
  if (isTooLarge) {
    throw new ItemError(`It is over the limit of ${LIMITS.recordBytes / 1_000} kB for one item.`);
  }
  if (Object.keys(validateFields(collection, fields)).length > 0) {
    throw new ItemError('It has more or longer repeat details than one item can hold.');
  }
}
