import { COLLECTIONS, getRecordKey, isPurgedRecord, pickFields } from '@daysheaf/core';
import isEqual from 'fast-deep-equal';
import { selectLiveRecord, selectRecord, selectRecords } from '../records/recordSelectors.js';
import { writeRecords } from '../records/recordThunks.js';
import { splitIntoSlices } from './splitIntoSlices.js';

/**
 * What takes back the write of one record.
 * @typedef {object} UndoStep
 * @property {string} collection
 * @property {string} id
 * @property {number} createdAt Tells the record from one that another device has imported.
 * @property {number} length The characters of the request, which undoing it stores again.
 * @property {object} fields What to write.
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
  if (!record || isPurgedRecord(definition, record)) return { ...step, fields: undoFields };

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
    writtenFields,
  };
}

function createUndoRequest(state, { collection, id, createdAt, length, fields, writtenFields }) {
  const definition = COLLECTIONS[collection];
  const record = selectRecord(state, collection, id);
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
  return { collection, id, length, fields: pickFields(fields, unchangedNames) };
}

// Drops from `deletions` each parent of a record that stays, such as a list with the user's own task.
async function keepUsedParents(getState, deletions, pause) {
  const keptParents = [];
  function keepParents(collection, record) {
    const { parentFields = {} } = COLLECTIONS[collection].trash ?? {};
    for (const [fieldName, parentCollection] of Object.entries(parentFields)) {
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
 * @returns {Function} A thunk that resolves to `{keptCount}`, the parents that are still in use.
 */
export function applyUndoSteps(steps, { pause, onProgress }) {
  return async (dispatch, getState, { services }) => {
    const deletions = new Map();
    const reversals = new Map();
    // Trash shows a parent and its children as one entry if their deletions have the same time.
    let editedAt = services.clock.now();
    for (const step of [...steps].reverse()) {
      await pause();
      const request = createUndoRequest(getState(), step);
      if (!request) continue;
      (request.fields.deleted ? deletions : reversals).set(getRecordKey(step), request);
      const { updatedAt } = selectRecord(getState(), step.collection, step.id);
      editedAt = Math.max(editedAt, updatedAt + 1);
    }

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
    const keptCount = await keepUsedParents(getState, deletions, pause);
    await writeRequests(deletions);
    return { keptCount };
  };
}
