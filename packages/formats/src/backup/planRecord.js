import {
  isPurgedRecord,
  noteCollection,
  noteKeyCollection,
  pickFields,
  profileCollection,
} from '@daysheaf/core';
import isEqual from 'fast-deep-equal';

const getChangeTime = ({ createdAt, fieldUpdatedAt }, unit) =>
  Math.max(...unit.map((fieldName) => fieldUpdatedAt[fieldName] ?? createdAt));

// Signing up creates a profile, and a tool its first list, with the same id as in any account.
function isInitialRecord(collection, stored, record) {
  if (stored.createdAt === record.createdAt) return false;
  const hasDefault = (fieldName) => isEqual(stored[fieldName], collection.defaults[fieldName]);
  return collection === profileCollection || Object.keys(collection.fields).every(hasDefault);
}

function listRestoredFields(collection, stored, record) {
  // The app deletes what has become empty, so undeleting alone would bring nothing back.
  const isEmptied = stored.deleted && !record.deleted && collection.trash?.isHidden?.(stored);
  const isInitial = isInitialRecord(collection, stored, record);
  const isRestored = (unit) => {
    if (unit.includes('deleted')) return stored.deleted && !record.deleted;
    if (collection === noteCollection && unit.includes('locked') && stored.locked) {
      if (!record.locked) return false;
    }
    if (isEmptied || getChangeTime(record, unit) > getChangeTime(stored, unit)) return true;
    return isInitial && unit.every((fieldName) => !(fieldName in stored.fieldUpdatedAt));
  };
  // Another field of its unit changes with a detached one, which `stored` lacks.
  const differs = (fieldName) =>
    fieldName !== collection.detachedField && !isEqual(stored[fieldName], record[fieldName]);
  return collection.mergeUnits.filter((unit) => unit.some(differs) && isRestored(unit)).flat();
}

function createInsertion(collection, record, { retiresKeys }) {
  const { createdAt, updatedAt, fieldUpdatedAt } = record;
  const fields = pickFields(record, collection.mergeUnits.flat());
  const request = { fields, createdAt, updatedAt, fieldUpdatedAt };
  if (collection === profileCollection) return { ...request, undoFields: collection.defaults };
  if (collection !== noteKeyCollection) return request;
  return { ...request, fields: { ...fields, isRetired: retiresKeys || fields.isRetired } };
}

/**
 * Decides what a restore does with one valid record of a backup; docs/export.md has the rules.
 * @param {object} collection A collection definition.
 * @param {object} record
 * @param {{stored?: object, retiresKeys: boolean}} account `stored` is its version of the record.
 * @returns {{outcome: 'new' | 'updated' | 'existing' | 'purged', request?: object}} `request` is a
 *   write request without `collection` and `id`.
 */
export function planRecord(collection, record, account) {
  const { stored } = account;
  const isPurged = stored && isPurgedRecord(collection, stored);
  if (isPurged && record.deleted) return { outcome: 'purged' };
  if (!stored || isPurged) {
    return { outcome: 'new', request: createInsertion(collection, record, account) };
  }
  // An older wrap would let a replaced passcode open the app again.
  if (collection === noteKeyCollection) return { outcome: 'existing' };
  const fields = pickFields(record, listRestoredFields(collection, stored, record));
  if (Object.keys(fields).length === 0) return { outcome: 'existing' };
  return { outcome: 'deleted' in fields ? 'new' : 'updated', request: { fields } };
}
