import { COLLECTIONS, getRecordKey, isPurgedRecord, pickFields } from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { selectLiveRecord, selectRecord, selectRecords } from '../records/recordSelectors.js';
import { writeRecords } from '../records/recordThunks.js';
import { getReplica } from '../runtime.js';
import { RevertedTimes } from './RevertedTimes.js';
import { splitIntoSlices } from './splitIntoSlices.js';

/**
 * What takes back the write of one record.
 * @typedef {object} UndoStep
 * @property {string} collection
 * @property {string} id
 * @property {number} createdAt Tells the record from one that another device has imported.
 * @property {number} length The characters of the request, which undoing it stores again.
 * @property {object} fields What to write.
 * @property {number} [updatedAt] Of a new record that has a history. Only a later change is an edit.
 * @property {Record<string, number>} [fieldUpdatedAt] The times of `fields` in a record that existed.
 * @property {object} [writtenFields] For a record that existed. A field that no longer has this
 *   value is left alone.
 */

/**
 * @param {object | undefined} record The whole version that `request` is about to change.
 * @param {object} request A `WriteRequest` with `createdAt`, `length` and optional `undoFields`.
 * @returns {UndoStep | null} Null if there is nothing to take back.
 */
export function createUndoStep(record, request) {
  const { collection, id, fields, length, undoFields = { deleted: true } } = request;
  const definition = COLLECTIONS[collection];
  const step = { collection, id, createdAt: (record ?? request).createdAt, length };
  if (!record || isPurgedRecord(definition, record)) {
    return { ...step, fields: undoFields, updatedAt: request.updatedAt };
  }

  const fieldNames = definition.mergeUnits
    .filter((unit) => unit.some((name) => name in fields && !isEqual(fields[name], record[name])))
    .flat();
  if (fieldNames.length === 0) return null;
  // `bodyVersion` stands for a note's text, which must not outlast the note's lock.
  const { body: _body, preview: _preview, ...writtenValues } = { ...record, ...fields };
  const writtenFields = pickFields(writtenValues, fieldNames);
  const formerFields = pickFields(record, fieldNames);
  return {
    ...step,
    length: JSON.stringify(formerFields).length + length,
    fields: formerFields,
    fieldUpdatedAt: pickFields(record.fieldUpdatedAt, fieldNames),
    writtenFields,
  };
}

function createUndoRequest(record, step) {
  const { collection, id, createdAt, length, fields, fieldUpdatedAt, writtenFields } = step;
  const definition = COLLECTIONS[collection];
  if (record?.createdAt !== createdAt || isPurgedRecord(definition, record)) return null;
  // The key of a locked note can never be deleted.
  if (!writtenFields && (record.deleted || definition.isPermanent)) return null;
  if (!writtenFields) return { collection, id, length, fields };
  const unchangedNames = definition.mergeUnits
    .filter((unit) => unit.every((name) => name in fields))
    .filter((unit) =>
      unit.every((name) => !(name in writtenFields) || isEqual(record[name], writtenFields[name])),
    )
    .flat();
  return { collection, id, length, fields: pickFields(fields, unchangedNames), fieldUpdatedAt };
}

// Whether the content has changed since `step` added the record or took it out of Trash.
function isEditedSince(step, { deleted: deletedChangedAt, ...contentTimes }) {
  const writtenAt = step.writtenFields ? deletedChangedAt : (step.updatedAt ?? 0);
  return Object.values(contentTimes).some((timeMs) => timeMs > writtenAt);
}

function listParentFields({ trash, purgedWith }) {
  const entries = Object.entries(trash?.parentFields ?? {});
  return purgedWith ? [...entries, [purgedWith.fieldName, purgedWith.collection]] : entries;
}

// Drops from `deletions` each parent of a record that stays, such as a list with the user's own task.
async function keepUsedParents(getState, deletions, pause) {
  const keptParents = [];
  function keepParents(collection, record) {
    for (const [fieldName, parentCollection] of listParentFields(COLLECTIONS[collection])) {
      const parent = selectLiveRecord(getState(), parentCollection, record[fieldName]);
      if (!parent) continue;
      if (!deletions.delete(getRecordKey({ collection: parentCollection, id: parent.id })))
        continue;
      keptParents.push(parent);
      keepParents(parentCollection, parent);
    }
  }

  for (const collection of Object.keys(COLLECTIONS)) {
    for (const record of selectRecords(getState(), collection)) {
      await pause();
      if (!deletions.has(getRecordKey({ collection, id: record.id }))) {
        keepParents(collection, record);
      }
    }
  }
  return keptParents.length;
}

/**
 * Takes back `steps`, children first. It can be repeated after an interruption.
 * @param {UndoStep[]} steps In the order in which they were written.
 * @param {{pause: Function, onProgress: (fraction: number) => void}} options
 * @returns {Function} A thunk that resolves to `{keptCount}`: the added records that stay, because
 *   they were edited or are the parent of one that stays.
 */
export function applyUndoSteps(steps, { pause, onProgress }) {
  return async (dispatch, getState, { services, runtime }) => {
    const revertedTimes = await RevertedTimes.load(getReplica(runtime).scope);
    const editedKeys = new Set();
    const deletions = new Map();
    const reversals = new Map();
    // Trash shows a parent and its children as one entry if their deletions have the same time.
    let editedAt = services.clock.now();
    for (const step of [...steps].reverse()) {
      await pause();
      const record = selectRecord(getState(), step.collection, step.id);
      const request = createUndoRequest(record, step);
      if (!request) continue;
      const key = getRecordKey(step);
      if (!request.fields.deleted) reversals.set(key, request);
      else if (isEditedSince(step, revertedTimes.getEditTimes(step.collection, record)))
        editedKeys.add(key);
      else deletions.set(key, request);
      editedAt = Math.max(editedAt, record.updatedAt + 1);
    }
    const updates = [...reversals.values(), ...deletions.values()].filter(
      (request) => request.fieldUpdatedAt,
    );
    // Full storage must not prevent a rollback.
    await revertedTimes
      .save(updates, editedAt)
      .catch((error) => services.logger.warn('import.revertedTimesFailed', error));

    const totalCount = reversals.size + deletions.size;
    let doneCount = 0;
    async function writeRequests(requests) {
      for (const { items } of splitIntoSlices([...requests.values()], ({ length }) => length)) {
        await pause();
        await dispatch(writeRecords(items, { editedAt }));
        doneCount += items.length;
        onProgress(doneCount / totalCount);
      }
    }

    // A reversal can move an earlier record out of a new parent.
    await writeRequests(reversals);
    const parentCount = await keepUsedParents(getState, deletions, pause);
    await writeRequests(deletions);
    return { keptCount: editedKeys.size + parentCount };
  };
}
