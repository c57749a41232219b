import {
  createConflictCopy,
  getFieldsUpdatedAt,
  isPurgedRecord,
  noteKeyCollection,
  pickFields,
  profileCollection,
} from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { deriveId } from '../deriveId.js';

const isLater = (record, stored, fieldNames) =>
  getFieldsUpdatedAt(record, fieldNames) > getFieldsUpdatedAt(stored, fieldNames);

// The app deletes what has become empty, so undeleting alone would bring nothing back.
const isEmptied = ({ trash }, stored) => stored.deleted && Boolean(trash?.isHidden?.(stored));

// Signing up creates a profile, and a tool its first list, with the same id as in any account.
function isInitialRecord(collection, stored, record) {
  if (stored.createdAt === record.createdAt) return false;
  const hasDefault = (fieldName) => isEqual(stored[fieldName], collection.defaults[fieldName]);
  return collection === profileCollection || Object.keys(collection.fields).every(hasDefault);
}

function listRestoredFields(collection, stored, record) {
  const differs = (fieldName) => !isEqual(stored[fieldName], record[fieldName]);
  const isUnedited = (fieldName) => !(fieldName in stored.fieldUpdatedAt);
  function isRestored(unit) {
    if (unit.includes('deleted')) return stored.deleted;
    if (isEmptied(collection, stored)) return true;
    if (unit.includes(collection.detachedField) || !unit.some(differs)) return false;
    if (isLater(record, stored, unit)) return true;
    return isInitialRecord(collection, stored, record) && unit.every(isUnedited);
  }
  return collection.mergeUnits.filter(isRestored).flat();
}

function createInsertion(collection, record, retiresKeys) {
  const { createdAt, updatedAt, fieldUpdatedAt } = record;
  const fields = pickFields(record, collection.mergeUnits.flat());
  if (collection === noteKeyCollection && retiresKeys) fields.isRetired = true;
  const request = { fields, createdAt, updatedAt, fieldUpdatedAt };
  return canBeDeleted(collection) ? request : { ...request, undoFields: {} };
}

/** @type {(collection: object) => boolean} Whether its records can be deleted, also by Undo. */
export const canBeDeleted = (collection) =>
  !collection.isPermanent && collection !== profileCollection;

/**
 * Decides what a restore does with one valid record of a backup; docs/export.md has the rules.
 * @param {object} collection A collection definition.
 * @param {object} record
 * @param {{stored?: object, retiresKeys: boolean}} account `stored` is its version of the record.
 * @returns {{outcome: 'new' | 'updated' | 'existing' | 'purged', request?: object}} `request` is a
 *   write request without `collection` and `id`.
 */
export function planRecord(collection, record, { stored, retiresKeys }) {
  const isPurged = stored && isPurgedRecord(collection, stored);
  if (isPurged && record.deleted) return { outcome: 'purged' };
  if (!stored || isPurged) {
    return { outcome: 'new', request: createInsertion(collection, record, retiresKeys) };
  }
  // An older wrap of a key would let a replaced passcode open the app again.
  if (record.deleted || collection === noteKeyCollection) return { outcome: 'existing' };
  const fields = pickFields(record, listRestoredFields(collection, stored, record));
  if (Object.keys(fields).length === 0) return { outcome: 'existing' };
  return { outcome: stored.deleted ? 'new' : 'updated', request: { fields } };
}

/**
 * Undo cannot bring back a `detachedField`, so a later one in the backup replaces nothing.
 * @param {object} collection A collection definition.
 * @param {object} record
 * @param {object | undefined} stored The account's version of `record`.
 * @returns {object | null} The record that keeps that later value, with the same id in every restore.
 */
export function createLaterCopy(collection, record, stored) {
  if (!collection.detachedField || !stored || record.deleted) return null;
  if (isPurgedRecord(collection, stored) || isEmptied(collection, stored)) return null;
  const { field } = collection.conflictCopy;
  if (record[field] === stored[field] || !isLater(record, stored, [field])) return null;
  const id = deriveId('backup', record.id, record[field]);
  return createConflictCopy(collection, { record, lostValue: {}, id });
}
