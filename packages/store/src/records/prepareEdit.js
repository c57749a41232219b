import {
  COLLECTIONS,
  createImportEdit,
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
 * @property {number} [createdAt] The original time of an imported record that the device does not
 *   have. Such a record can be `deleted`, and never replaces content that the server has.
 * @property {number} [updatedAt] Only with `createdAt`. The default is the time of the write.
 * @property {Record<string, number>} [fieldUpdatedAt] Only with `createdAt`.
 */

function getWritableCollection(name) {
  if (COLLECTIONS[name]?.writer === 'owner') return COLLECTIONS[name];
  throw new ServiceError('invalidArgument', `collection "${name}" is not writable.`);
}

function createNewRecordEdit(collection, request, nowMs) {
  return request.createdAt === undefined
    ? createInsertEdit(collection, { ...request, nowMs })
    : createImportEdit(collection, { ...request, updatedAt: request.updatedAt ?? nowMs });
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
  const { id, fields, baseRecord, mustExist, createdAt } = request;
  const collection = getWritableCollection(request.collection);
  const storedRecord = wholeRecord ?? selectRecord(state, collection.name, id);
  const hasContent = storedRecord && !isPurgedRecord(collection, storedRecord);
  const record = hasContent ? storedRecord : baseRecord;
  if (!record && fields.deleted && (storedRecord || createdAt === undefined)) return null;
  if (!record && mustExist) {
    throw new ServiceError('notFound', `No record in "${collection.name}" has the given id.`);
  }

  const edit = record
    ? createUpdateEdit(collection, { record, baseRecord, changes: fields, nowMs })
    : createNewRecordEdit(collection, request, nowMs);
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
