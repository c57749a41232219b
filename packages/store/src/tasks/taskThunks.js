import {
  addMissingDefaults,
  planCascade,
  planCompletion,
  planReopening,
  planReordering,
  planRescheduling,
  planSkip,
  taskCollection,
} from '@daysheaf/core';
import { readClock } from '../clock/clockSlice.js';
import { setUserPreference } from '../preferences/preferenceThunks.js';
import { selectIsFullyLoaded, selectLiveRecord } from '../records/recordSelectors.js';
import { writeRecords, writeRecordsWithUndo } from '../records/recordThunks.js';
import { getReplica } from '../runtime.js';
import { selectSubtasks, selectTaskFilter } from './taskSelectors.js';

const collection = 'tasks';

function createTaskContext(state, services) {
  return {
    ...readClock(services),
    findTask: (id) => selectLiveRecord(state, collection, id),
    listSubtasks: (id) => selectSubtasks(state, id),
  };
}

// Applies a `TaskPlanner` to each task. A parent is planned after its subtasks, so its writes win.
function changeTasks(ids, planWrites, options) {
  return async (dispatch, getState, { services, runtime }) => {
    if (!selectIsFullyLoaded(getState())) await getReplica(runtime).loadAll();
    const context = { ...createTaskContext(getState(), services), ...options };
    const tasks = ids
      .flatMap((id) => context.findTask(id) ?? [])
      .sort((left, right) => !left.parentId - !right.parentId);
    const requestsById = new Map();
    for (const write of tasks.flatMap((task) => planWrites(task, context))) {
      const fields = { ...requestsById.get(write.id)?.fields, ...write.fields };
      requestsById.set(write.id, { ...write, collection, fields });
    }
    return dispatch(writeRecordsWithUndo([...requestsById.values()]));
  };
}

// Tasks that are created together share `createdAt`, so positions keep them in order.
function createInsertRequests(tasks, { clock, idGenerator }) {
  const nowMs = clock.now();
  return tasks.map((fields, index) => ({
    collection,
    id: idGenerator.createId(),
    fields: { position: nowMs + index / tasks.length, ...fields },
    hasNewId: true,
  }));
}

/**
 * @param {object[]} tasks The fields of each.
 * @returns {Function} A thunk that resolves to the new ids.
 */
export function createTasks(tasks) {
  return async (dispatch, getState, { services }) => {
    const requests = createInsertRequests(tasks, services);
    await dispatch(writeRecords(requests));
    return requests.map(({ id }) => id);
  };
}

/**
 * Saves an editor's changes and its new subtasks together. Subtasks follow a change of list.
 * @param {{baseRecord?: object, changes: object, subtaskTitles: string[]}} edit Without
 *   `baseRecord`, the task is new.
 * @returns {Function} A thunk.
 */
export function saveTask({ baseRecord, changes, subtaskTitles }) {
  return async (dispatch, getState, { services, runtime }) => {
    if (!selectIsFullyLoaded(getState())) await getReplica(runtime).loadAll();
    const id = baseRecord?.id ?? services.idGenerator.createId();
    const { listId } = { ...selectLiveRecord(getState(), collection, id), ...changes };
    const movedSubtasks = 'listId' in changes ? selectSubtasks(getState(), id) : [];
    const newSubtasks = subtaskTitles.map((title) => ({ title, parentId: id, listId }));
    // A draft can be older than a field.
    const completeBase = baseRecord && addMissingDefaults(taskCollection, baseRecord);
    await dispatch(
      writeRecords([
        { collection, id, fields: changes, baseRecord: completeBase },
        ...movedSubtasks.map((subtask) => ({ collection, id: subtask.id, fields: { listId } })),
        ...createInsertRequests(newSubtasks, services),
      ]),
    );
  };
}

/**
 * A thunk that changes all of the tasks or none, and resolves to the thunk which reverses it.
 * @typedef {Function} UndoableThunk
 */

/** @type {(ids: string[]) => UndoableThunk} */
export const completeTasks = (ids) => changeTasks(ids, planCompletion);

/** @type {(ids: string[]) => UndoableThunk} */
export const reopenTasks = (ids) => changeTasks(ids, planReopening);

/** @type {(id: string) => UndoableThunk} */
export const skipTaskOccurrence = (id) => changeTasks([id], planSkip);

/** @type {(ids: string[], date: string | null) => UndoableThunk} */
export const rescheduleTasks = (ids, date) => changeTasks(ids, planRescheduling, { date });

/** @type {(ids: string[], listId: string | null) => UndoableThunk} Subtasks move too. */
export const moveTasks = (ids, listId) => changeTasks(ids, planCascade, { fields: { listId } });

/** @type {(ids: string[]) => UndoableThunk} Subtasks are deleted too. */
export const deleteTasks = (ids) => changeTasks(ids, planCascade, { fields: { deleted: true } });

/**
 * @param {{tasks: object[], fromIndex: number, toIndex: number}} move `tasks` are in manual order.
 * @returns {UndoableThunk}
 */
export function reorderTask({ tasks, fromIndex, toIndex }) {
  return changeTasks([tasks[fromIndex].id], () => planReordering(tasks, fromIndex, toIndex));
}

/**
 * @param {'dueDate' | 'priority' | 'manual'} sortOrder
 * @returns {Function} A thunk.
 */
export function setTaskSortOrder(sortOrder) {
  return setUserPreference('taskSortOrder', sortOrder);
}

/**
 * @param {object} changes Properties of a `TaskFilter`.
 * @returns {Function} A thunk.
 */
export function changeTaskFilter(changes) {
  return (dispatch, getState) =>
    dispatch(setUserPreference('taskFilter', { ...selectTaskFilter(getState()), ...changes }));
}
