import { LIMITS } from '@daysheaf/config';
import { COLLECTIONS, isPurgedRecord, pickFields, ServiceError } from '@daysheaf/core';
import { getReplica } from '../runtime.js';
import { saveEnded } from '../sync/syncSlice.js';
import { yieldToEventLoop } from '../yieldToEventLoop.js';
import { prepareEdit } from './prepareEdit.js';
import { selectIsFullyLoaded, selectRecord } from './recordSelectors.js';

const REQUESTS_PER_TASK = 2_000;

const needsDetachedField = ({ collection, hasNewId }) =>
  !hasNewId && COLLECTIONS[collection]?.detachedField;

async function readWholeRecords(replica, requests) {
  const records = await replica.readWholeRecords(requests);
  return new Map(requests.map((request, index) => [request, records[index]]));
}

function mayBeUnloaded(state, requests) {
  const isMissing = ({ collection, id, hasNewId }) =>
    !hasNewId && collection in COLLECTIONS && !selectRecord(state, collection, id);
  return !selectIsFullyLoaded(state) && requests.some(isMissing);
}

// Trash groups the deletions of one write by their time, which must follow every earlier edit.
function getEditTime(state, requests, nowMs) {
  return requests
    .filter(({ fields }) => fields.deleted)
    .map(({ collection, id }) => selectRecord(state, collection, id)?.updatedAt ?? 0)
    .reduce((timeMs, updatedAt) => Math.max(timeMs, updatedAt + 1), nowMs);
}

/**
 * Applies all of `requests`, or none if one is invalid. No two may name the same record.
 * @param {import('./prepareEdit.js').WriteRequest[]} requests
 * @param {{editedAt?: number}} [options] `editedAt` gives several writes the same time.
 * @returns {Function} A thunk.
 */
export function writeRecords(requests, { editedAt } = {}) {
  return async (dispatch, getState, { services, runtime }) => {
    const replica = getReplica(runtime);
    if (mayBeUnloaded(getState(), requests)) await replica.loadAll();
    const wholeRecordsByRequest = requests.some(needsDetachedField)
      ? await readWholeRecords(replica, requests.filter(needsDetachedField))
      : null;

    const edits = [];
    const nowMs = getEditTime(getState(), requests, editedAt ?? services.clock.now());
    for (const [index, request] of requests.entries()) {
      if (index > 0 && index % REQUESTS_PER_TASK === 0) await yieldToEventLoop();
      const wholeRecord = wholeRecordsByRequest?.get(request);
      const edit = prepareEdit(request, {
        state: getState(),
        wholeRecord,
        uid: replica.uid,
        nowMs,
      });
      if (edit) edits.push(edit);
    }
    if (edits.length === 0) return;

    try {
      await replica.saveEdits(edits);
    } catch (error) {
      dispatch(saveEnded({ failureReason: error.reason ?? 'storageFailed' }));
      throw error;
    }
    dispatch(saveEnded({ failureReason: null }));
    runtime.syncScheduler?.requestPush();
  };
}

function getFormerFields(state, { collection, id, fields, undoFields = { deleted: true } }) {
  const record = selectRecord(state, collection, id);
  const hasContent = record && !isPurgedRecord(COLLECTIONS[collection], record);
  return hasContent ? pickFields(record, Object.keys(fields)) : undoFields;
}

/**
 * Like `writeRecords`, and reversible. Undoing a new record writes the request's `undoFields`, or
 * deletes it. Undo is an edit of the written version, so it merges with changes made since.
 * @param {(import('./prepareEdit.js').WriteRequest & {undoFields?: object})[]} requests
 * @returns {Function} A thunk that resolves to the thunk which reverses it.
 */
export function writeRecordsWithUndo(requests) {
  return async (dispatch, getState, { runtime }) => {
    if (mayBeUnloaded(getState(), requests)) await getReplica(runtime).loadAll();
    const formerFields = requests.map((request) => getFormerFields(getState(), request));
    await dispatch(writeRecords(requests));
    return writeRecords(
      requests.map(({ collection, id }, index) => ({
        collection,
        id,
        fields: formerFields[index],
        baseRecord: selectRecord(getState(), collection, id),
        mustExist: true,
      })),
    );
  };
}

function setDeleted(references, deleted) {
  return writeRecords(
    references.map(({ collection, id }) => ({
      collection,
      id,
      fields: { deleted },
      mustExist: true,
    })),
  );
}

/**
 * Adds a record. Like every write, it shows at once and resolves when it is stored on the device.
 * It rejects with `invalidArgument`, `storageFull` or `storageFailed`, and then changes nothing.
 * @param {{collection: string, id?: string, fields: object}} request
 * @returns {Function} A thunk that resolves to the record's id.
 */
export function createRecord({ collection, id, fields }) {
  return async (dispatch, getState, { services }) => {
    const recordId = id ?? services.idGenerator.createId();
    await dispatch(writeRecords([{ collection, id: recordId, fields, hasNewId: recordId !== id }]));
    return recordId;
  };
}

/**
 * Changes fields of a record. Rejects with `notFound` if the device has no copy of it.
 * @param {object} request
 * @param {string} request.collection
 * @param {string} request.id
 * @param {object} request.changes
 * @param {object} [request.baseRecord] The version on which an editor was opened or last saved.
 *   Fields that still equal it are not written, so they keep changes made elsewhere since.
 * @returns {Function} A thunk.
 */
export function updateRecord({ collection, id, changes, baseRecord }) {
  return writeRecords([{ collection, id, fields: changes, baseRecord, mustExist: true }]);
}

/**
 * Creates, updates or restores up to `LIMITS.importRecordCount` records: all of them, or none if
 * one is invalid. Unchanged records are skipped.
 * @param {{collection: string, id: string, fields: object}[]} records
 * @returns {Function} A thunk.
 */
export function saveRecords(records) {
  return async (dispatch) => {
    if (records.length > LIMITS.importRecordCount) {
      throw new ServiceError(
        'invalidArgument',
        `records has ${records.length} entries; the limit is ${LIMITS.importRecordCount}.`,
      );
    }
    const requests = records.map(({ collection, id, fields }) => ({
      collection,
      id,
      fields: { ...fields, deleted: false },
    }));
    await dispatch(writeRecords(requests));
  };
}

/**
 * Marks records as deleted. Unknown and already deleted ones are skipped.
 * @param {{collection: string, id: string}[]} references
 * @returns {Function} A thunk.
 */
export function deleteRecords(references) {
  return setDeleted(references, true);
}

/**
 * Reverses `deleteRecords`. Rejects with `notFound` if the device has no content of one of them.
 * @param {{collection: string, id: string}[]} references
 * @returns {Function} A thunk.
 */
export function restoreRecords(references) {
  return setDeleted(references, false);
}
