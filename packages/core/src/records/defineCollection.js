import * as v from 'valibot';
import { recordIdSchema, timestampSchema } from './fieldSchemas.js';

const METADATA_FIELDS = {
  id: recordIdSchema,
  userId: v.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
  revision: v.pipe(v.number(), v.integer(), v.minValue(0)),
  fieldUpdatedAt: v.record(v.string(), timestampSchema),
};

/**
 * @typedef {object} CollectionDefinition
 * @property {string} name Firestore collection under `users/{uid}`.
 * @property {Record<string, object>} fields Valibot schemas of the content fields.
 * @property {object} [defaults] Values of the fields that a new record omits.
 * @property {'owner' | 'server'} [writer] The only party that may write the collection.
 * @property {string[][]} [mergeGroups] Fields that merge as one value.
 * @property {string[]} [itemListFields] Arrays of `{id}` objects that merge by item.
 * @property {{field: string, titleField: string}} [conflictCopy] A field whose losing value is
 *   kept in a copy of the record.
 */

/**
 * Completes a collection definition with defaults and the schema of a whole record.
 * The schema accepts unknown fields, so that records from a newer version survive an edit.
 * @param {CollectionDefinition} definition
 * @returns {CollectionDefinition & {recordSchema: object}}
 */
export function defineCollection(definition) {
  return {
    writer: 'owner',
    defaults: {},
    mergeGroups: [],
    itemListFields: [],
    ...definition,
    recordSchema: v.looseObject({ ...METADATA_FIELDS, ...definition.fields }),
  };
}
