import * as v from 'valibot';

/**
 * Validates the content fields present in `values` against a collection's schemas.
 * @param {{fields: Record<string, object>}} collection
 * @param {object} values
 * @returns {Record<string, string>} The first message of each invalid field.
 */
export function validateFields(collection, values) {
  const errors = {};
  for (const [fieldName, schema] of Object.entries(collection.fields)) {
    if (!(fieldName in values)) continue;
    const result = v.safeParse(schema, values[fieldName], { abortEarly: true });
    if (!result.success) errors[fieldName] = result.issues[0].message;
  }
  return errors;
}
