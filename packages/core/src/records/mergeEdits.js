import isEqual from 'fast-deep-equal';
import { mergeItemLists } from './mergeItemLists.js';
import { getFieldsUpdatedAt, isPurgedRecord, pickFields } from './recordContent.js';

/**
 * A collection's exception to "the later change wins". `base` and `edited` are the device's content
 * before and after `changes`, `stored` is the server's, and `merged` is the result by time.
 * @callback ConflictResolver
 * @param {{base: object, edited: object, stored: object, merged: object}} versions
 * @param {object} changes
 * @returns {object} The fields that replace those of `merged`.
 */

const getEditUpdatedAt = (edit) => getFieldsUpdatedAt(edit, Object.keys(edit.changes));

function createRecordFromEdit(collection, { edit, tombstone, userId }) {
  return {
    ...collection.defaults,
    ...edit.base,
    deleted: false,
    ...edit.changes,
    id: edit.id,
    userId,
    createdAt: tombstone?.createdAt ?? edit.createdAt,
    updatedAt: Math.max(getEditUpdatedAt(edit), tombstone?.updatedAt ?? 0),
    revision: tombstone?.revision ?? 0,
    fieldUpdatedAt: edit.fieldUpdatedAt,
  };
}

function isEditLater(edit, record, fieldNames) {
  return getFieldsUpdatedAt(edit, fieldNames) >= getFieldsUpdatedAt(record, fieldNames);
}

function mergeFields(collection, record, edit) {
  const merged = {
    ...record,
    updatedAt: Math.max(record.updatedAt, getEditUpdatedAt(edit)),
    fieldUpdatedAt: { ...record.fieldUpdatedAt },
  };
  for (const unit of collection.mergeUnits) {
    const fieldNames = unit.filter((fieldName) => fieldName in edit.changes);
    const isLater = isEditLater(edit, record, fieldNames);
    for (const fieldName of fieldNames) {
      if (isLater) {
        merged[fieldName] = edit.changes[fieldName];
        merged.fieldUpdatedAt[fieldName] = getFieldsUpdatedAt(edit, fieldNames);
      }
      if (collection.itemListFields.includes(fieldName)) {
        merged[fieldName] = mergeItemLists({
          baseItems: edit.base[fieldName] ?? [],
          storedItems: record[fieldName],
          editedItems: edit.changes[fieldName],
          isEditLater: isLater,
        });
      }
    }
  }
  if (!collection.resolveConflict) return merged;
  const { base, changes } = edit;
  const versions = { base, edited: { ...base, ...changes }, stored: record, merged };
  return Object.assign(merged, collection.resolveConflict(versions, changes));
}

// A value is lost when one side wrote it, the other never saw it, and the merge did not keep it.
function listLostValues(collection, { record, edit, merged }) {
  const fieldName = collection.conflictCopy?.field;
  if (!fieldName || !(fieldName in edit.changes)) return [];
  const keptValues = [merged[fieldName], edit.base[fieldName], collection.defaults[fieldName]];
  const unit = collection.mergeUnits.find((fieldNames) => fieldNames.includes(fieldName));
  return [record, edit.changes]
    .filter((version) => !keptValues.some((keptValue) => isEqual(keptValue, version[fieldName])))
    .map((version) => pickFields(version, unit));
}

/**
 * Applies a device's edits of one record, in order, to the server's version. For each field or
 * merge group the later change wins, unless the collection's `resolveConflict` decides. An edit
 * that meets no record or a purged one recreates it from the edit's base, unless it is a deletion.
 * @param {object} collection A collection definition.
 * @param {{record?: object, edits: import('./createEdit.js').Edit[], userId: string}} options
 * @returns {{record: object | undefined, lostValues: object[]}} `lostValues` holds the
 *   collection's `conflictCopy` field, with its merge group, from each version that lost a conflict.
 */
export function mergeEdits(collection, { record: serverRecord, edits, userId }) {
  let record = serverRecord;
  const lostValues = [];
  for (const edit of edits) {
    let merged;
    if (record && !isPurgedRecord(collection, record)) {
      if (edit.isImported && (edit.changes.deleted || !record.deleted)) continue;
      const appliedEdit = edit.isImported ? { ...edit, changes: { deleted: false } } : edit;
      merged = mergeFields(collection, record, appliedEdit);
      lostValues.push(...listLostValues(collection, { record, edit: appliedEdit, merged }));
    } else if (record && edit.changes.deleted) {
      continue;
    } else {
      merged = createRecordFromEdit(collection, { edit, tombstone: record, userId });
    }
    record = Object.assign(merged, collection.deriveFields?.(merged));
  }
  return { record, lostValues };
}
