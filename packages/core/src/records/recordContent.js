/**
 * @param {{collection: string, id: string}} reference
 * @returns {string} A key that is unique among all of a user's records.
 */
export function getRecordKey({ collection, id }) {
  return `${collection}/${id}`;
}

/**
 * @param {object} values
 * @param {string[]} fieldNames
 * @returns {object} The entries of `values` that are named and not undefined.
 */
export function pickFields(values, fieldNames) {
  const pickedValues = {};
  for (const fieldName of fieldNames) {
    if (values[fieldName] !== undefined) pickedValues[fieldName] = values[fieldName];
  }
  return pickedValues;
}

/**
 * @param {{createdAt: number, fieldUpdatedAt: object}} version A record or an edit.
 * @param {string[]} fieldNames
 * @returns {number} The time of the latest change to any of the fields.
 */
export function getFieldsUpdatedAt({ createdAt, fieldUpdatedAt }, fieldNames) {
  return Math.max(...fieldNames.map((fieldName) => fieldUpdatedAt[fieldName] ?? createdAt));
}

/**
 * @param {object} collection A collection definition.
 * @param {object} record
 * @returns {boolean} Whether `record` is a tombstone whose content the server has removed.
 */
export function isPurgedRecord(collection, record) {
  return (
    record.deleted === true &&
    Object.keys(collection.fields).every((fieldName) => !(fieldName in record))
  );
}

/**
 * Completes a record that was written before its collection gained a field.
 * @param {object} collection A collection definition.
 * @param {object} record
 * @returns {object} `record` itself when it is complete or purged.
 */
export function addMissingDefaults(collection, record) {
  for (const fieldName in collection.defaults) {
    if (fieldName in record) continue;
    return isPurgedRecord(collection, record) ? record : { ...collection.defaults, ...record };
  }
  return record;
}

/**
 * @param {object} collection A collection definition.
 * @param {object | undefined} record
 * @returns {object | undefined} `record` without the collection's `detachedField`.
 */
export function omitDetachedField({ detachedField }, record) {
  if (!detachedField || !record || !(detachedField in record)) return record;
  const { [detachedField]: _value, ...otherFields } = record;
  return otherFields;
}
