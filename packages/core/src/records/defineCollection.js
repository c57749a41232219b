import { LIMITS } from '@daysheaf/config';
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

/** Schema of a deleted record whose content the server has removed. */
export const tombstoneSchema = v.looseObject(METADATA_FIELDS);

/**
 * @typedef {object} TrashOptions
 * @property {string} noun What users call a record. Its plural adds an "s".
 * @property {string} icon An Ionicons name.
 * @property {string} [titleField]
 * @property {(record: object, formatter: object) => string} [formatUntitled] Names a record whose
 *   `titleField` is empty.
 * @property {Record<string, string>} [parentFields] For each field that holds a parent's id, the
 *   parent's collection; the nearest parent first.
 * @property {(record: object) => boolean} [isHidden] Whether a deletion is only bookkeeping.
 */

/**
 * @typedef {object} CollectionDefinition
 * @property {string} name Firestore collection under `users/{uid}`.
 * @property {Record<string, object>} fields Valibot schemas of the content fields.
 * @property {object} [defaults] Values of the fields that a new record omits.
 * @property {object} [constraint] A valibot schema that relates the fields of a whole record.
 * @property {number} [maxRecordBytes]
 * @property {number} [pageRecordCount] How many records one request pulls.
 * @property {string} [detachedField] A large field without a default, which devices store apart and
 *   keep out of memory. Another field of its merge group must change whenever it does.
 * @property {'owner' | 'server'} [writer] The only party that may write the collection.
 * @property {boolean} [isPermanent] The rules refuse to delete a record, and no purge removes one.
 * @property {string[]} [immutableFields] Fields that the rules let no update change.
 * @property {string[][]} [mergeGroups] Fields that merge as one value.
 * @property {string[]} [itemListFields] Arrays of `{id}` objects that merge by item.
 * @property {{field: string, titleField: string}} [conflictCopy] A field whose losing value is
 *   kept, with its merge group, in a copy of the record.
 * @property {import('./mergeEdits.js').ConflictResolver} [resolveConflict] Overrides the merge by
 *   time.
 * @property {TrashOptions} [trash] Lists the collection's deleted records in Trash.
 * @property {{collection: string, fieldName: string}} [purgedWith] The server purges a record, also
 *   a live one, once it has purged the parent in `collection` whose id is in `fieldName`.
 * @property {(record: object) => object} [deriveFields] Recomputes dependent fields after a merge.
 * @property {(record: object) => string} [getPartition] Names the group of records, without a
 *   slash, with which a record is stored on the device.
 * @property {(partition: string, nowMs: number) => boolean} [isStartupPartition] Whether Today
 *   needs a partition. The others load after the first paint.
 * @property {(partition: string, nowMs: number) => boolean} [isPastPartition] Whether Today will
 *   never need a partition again. The records of all such partitions are stored together.
 */

/**
 * Completes a collection definition with defaults and the schema of a whole record.
 * The schema accepts unknown fields, so that records from a newer version survive an edit.
 * @param {CollectionDefinition} definition
 * @returns {CollectionDefinition & {recordSchema: object, mergeUnits: string[][]}} `mergeUnits`
 *   lists every editable field once, alone or with its merge group.
 */
export function defineCollection(definition) {
  const { fields, mergeGroups = [] } = definition;
  const ungroupedFieldNames = [...Object.keys(fields), 'deleted'].filter(
    (fieldName) => !mergeGroups.flat().includes(fieldName),
  );
  return {
    writer: 'owner',
    defaults: {},
    maxRecordBytes: LIMITS.recordBytes,
    pageRecordCount: 1_000,
    mergeGroups,
    itemListFields: [],
    getPartition: () => 'all',
    isStartupPartition: () => true,
    isPastPartition: () => false,
    ...definition,
    mergeUnits: [...mergeGroups, ...ungroupedFieldNames.map((fieldName) => [fieldName])],
    recordSchema: v.looseObject({ ...METADATA_FIELDS, ...fields }),
  };
}
