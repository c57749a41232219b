import isEqual from 'fast-deep-equal';
import { omitDetachedField, pickFields } from './recordContent.js';

/**
 * @typedef {object} Edit A change to one record that the server has not acknowledged.
 * @property {string} collection
 * @property {string} id
 * @property {number} createdAt Creation time of the record.
 * @property {object} base The device's copy of the content before the edit; empty for a new record.
 *   It omits a `detachedField` that `changes` replaces.
 * @property {object} changes New values. A merge group is present as a whole or not at all.
 * @property {Record<string, number>} fieldUpdatedAt Time of each change; absent means `createdAt`.
 * @property {boolean} [isImported] If the server has the record, only `deleted` is applied.
 */

/**
 * Creates the edit that adds a record. If the id exists on the server, omitted fields keep their
 * values there.
 * @param {object} collection A collection definition.
 * @param {{id: string, fields: object, nowMs: number}} options
 * @returns {Edit}
 */
export function createInsertEdit(collection, { id, fields, nowMs }) {
  const givenValues = { ...pickFields(fields, Object.keys(collection.fields)), deleted: false };
  const fieldNames = collection.mergeUnits
    .filter((unit) => unit.some((fieldName) => fieldName in givenValues))
    .flat();
  return {
    collection: collection.name,
    id,
    createdAt: nowMs,
    base: {},
    changes: pickFields({ ...collection.defaults, ...givenValues }, fieldNames),
    fieldUpdatedAt: {},
  };
}

/**
 * Creates the edit that adds a record which has a history elsewhere. If the id exists on the server,
 * the content there is kept.
 * @param {object} collection A collection definition.
 * @param {{id: string, fields: object, createdAt: number, updatedAt: number,
 *   fieldUpdatedAt?: Record<string, number>}} options `fields` can have `deleted`.
 * @returns {Edit}
 */
export function createImportEdit(collection, options) {
  const { id, fields, createdAt, updatedAt, fieldUpdatedAt = {} } = options;
  const isLatest = updatedAt > Math.max(createdAt, ...Object.values(fieldUpdatedAt));
  const edit = createInsertEdit(collection, { id, fields, nowMs: createdAt });
  return {
    ...edit,
    changes: { ...edit.changes, deleted: fields.deleted ?? false },
    fieldUpdatedAt: isLatest ? { ...fieldUpdatedAt, deleted: updatedAt } : fieldUpdatedAt,
    isImported: true,
  };
}

/**
 * Creates the edit that changes a record. Its time is later than that of every version that the
 * device has seen, whatever the device's clock says.
 * @param {object} collection A collection definition.
 * @param {object} options
 * @param {object} options.record The current version on the device.
 * @param {object} [options.baseRecord] The version on which `changes` were made.
 * @param {object} options.changes Content fields and `deleted`.
 * @param {number} options.nowMs
 * @returns {Edit | null} Null when `changes` equal `baseRecord`.
 */
export function createUpdateEdit(collection, { record, baseRecord = record, changes, nowMs }) {
  const editableFieldNames = collection.mergeUnits.flat();
  const values = { ...baseRecord, ...pickFields(changes, editableFieldNames) };
  const fieldNames = collection.mergeUnits
    .filter((unit) => unit.some((fieldName) => !isEqual(values[fieldName], baseRecord[fieldName])))
    .flat();
  if (fieldNames.length === 0) return null;

  const updatedAt = Math.max(nowMs, record.updatedAt + 1, baseRecord.updatedAt + 1);
  const base = {
    ...pickFields({ ...baseRecord, ...record }, editableFieldNames),
    ...pickFields(baseRecord, fieldNames),
  };
  return {
    collection: collection.name,
    id: record.id,
    createdAt: record.createdAt,
    base: fieldNames.includes(collection.detachedField)
      ? omitDetachedField(collection, base)
      : base,
    changes: pickFields(values, fieldNames),
    fieldUpdatedAt: Object.fromEntries(fieldNames.map((fieldName) => [fieldName, updatedAt])),
  };
}
