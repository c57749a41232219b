import {
  COLLECTIONS,
  createInsertEdit,
  createUpdateEdit,
  findRecordIssue,
  isPurgedRecord,
  mergeEdits,
  ServiceError,
} from '@daysheaf/core';
import { selectRecord } from './recordSelectors.js';

/**
 * @typedef {object} WriteRequest
 * @property {string} collection
 * @property {string} id
 * @property {object} fields Content fields and `deleted`. Other properties are ignored.
 * @property {object} [baseRecord] The version on which `fields` were edited.
 * @property {boolean} [mustExist] Whether an unknown `id` is an error instead of a new record.
 * @property {boolean} [hasNewId] Whether `id` was just generated, so that no record can have it.
 */

function getWritableCollection(name) {
  if (COLLECTIONS[name]?.writer === 'owner') return COLLECTIONS[name];
  throw new ServiceError('invalidArgument', `collection "${name}" is not writable.`);
}

/**
 * Turns a request into a validated edit. Throws `notFound`, or `invalidArgument` with
 * `details: {collection, id, fieldName, explanation}`.
 * @param {WriteRequest} request
 * @param {{state: object, wholeRecord?: object, uid: string, nowMs: number}} context
 *   `wholeRecord` is the state's version with its detached field.
 * @returns {object | null} Null when the request changes nothing.
 */
export function prepareEdit(request, { state, wholeRecord, uid, nowMs }) {
  const { id, fields, baseRecord, mustExist } = request;
  const collection = getWritableCollection(request.collection);
  const storedRecord = wholeRecord ?? selectRecord(state, collection.name, id);
  const hasContent = storedRecord && !isPurgedRecord(collection, storedRecord);
  const record = hasContent ? storedRecord : baseRecord;
  if (!record && fields.deleted) return null;
  if (!record && mustExist) {
    throw new ServiceError('notFound', `No record in "${collection.name}" has the given id.`);
  }

  const edit = record
    ? createUpdateEdit(collection, { record, baseRecord, changes: fields, nowMs })
    : createInsertEdit(collection, { id, fields, nowMs });
  if (!edit) return null;

  const merge = mergeEdits(collection, { record, edits: [edit], userId: uid });
  const issue = findRecordIssue(collection, merge.record);
  if (issue) {
    const { fieldName, message } = issue;
    throw new ServiceError(
      'invalidArgument',
      `A record in "${collection.name}" has an invalid ${fieldName ?? 'size'}.`,
      { details: { collection: collection.name, id, fieldName, explanation: message } },
    );
  }
  return edit;
}
