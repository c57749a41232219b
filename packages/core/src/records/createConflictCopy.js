import * as v from 'valibot';

const TITLE_SUFFIX = ' (conflict copy)';

function appendTitleSuffix(title, titleSchema) {
  const codePoints = [...title];
  while (codePoints.length > 0 && !v.is(titleSchema, codePoints.join('') + TITLE_SUFFIX)) {
    codePoints.pop();
  }
  return (codePoints.join('') + TITLE_SUFFIX).trim();
}

/**
 * Creates the record that keeps a value which lost a conflict.
 * @param {object} collection A collection definition with `conflictCopy`.
 * @param {{record: object, lostValue: object, id: string}} options `record` is the merged original.
 * @returns {object} A whole record, whose title is shortened if the suffix would not fit.
 */
export function createConflictCopy(collection, { record, lostValue, id }) {
  const { titleField } = collection.conflictCopy;
  return {
    ...record,
    ...lostValue,
    [titleField]: appendTitleSuffix(record[titleField], collection.fields[titleField]),
    id,
    createdAt: record.updatedAt,
    fieldUpdatedAt: {},
  };
}
