import {
  createTaskComparator,
  filterTasks,
  groupTasksBySection,
  isNestedTask,
  searchTasks,
  TASK_SECTION_IDS,
} from '@daysheaf/core';
import { selectLiveRecord } from '../records/recordSelectors.js';
import { diffShards } from '../records/recordShards.js';
import { updateSortedRecords } from '../records/updateSortedRecords.js';
import { selectSortedTasks, selectSubtasks } from './sortedTasks.js';

function groupListedTasks(tasks, state, { filter, listIds, query, clock }) {
  const applyFilter = (items) => (filter ? filterTasks(items, filter, listIds) : items);
  const findTask = (id) => {
    const task = selectLiveRecord(state, 'tasks', id);
    return task && applyFilter([task])[0];
  };
  const listedTasks = query
    ? searchTasks(applyFilter(tasks), query)
    : applyFilter(tasks).filter((task) => !isNestedTask(task, findTask));
  return groupTasksBySection(listedTasks, clock);
}

function updateSections({ sections, view }, { removedRecords, addedRecords }, state) {
  // Whether a task is nested depends on its parent and its grandparent.
  const listSubtasks = (tasks) => tasks.flatMap(({ id }) => selectSubtasks(state, id));
  const subtasks = listSubtasks([...removedRecords, ...addedRecords]);
  const dependants = [...subtasks, ...listSubtasks(subtasks)];
  const addDependants = (tasks) => [...new Set([...tasks, ...dependants])];
  const removed = groupTasksBySection(addDependants(removedRecords), view.clock);
  const added = groupListedTasks(addDependants(addedRecords), state, view);
  const updateSection = (id) =>
    updateSortedRecords(
      sections[id],
      { removedRecords: removed[id], addedRecords: added[id] },
      createTaskComparator(id === 'done' ? 'completion' : view.sortOrder, view.clock.timeZone),
    );
  return Object.fromEntries(TASK_SECTION_IDS.map((id) => [id, updateSection(id)]));
}

/**
 * Creates a selector of sorted tasks by section id. While its view keeps its identity, it visits
 * only the tasks that changed since its last call.
 * @param {(state: object, query?: string) => {sortOrder: string, clock: object, filter?: object,
 *   listIds?: Set<string>, query?: string}} selectView
 * @returns {(state: object, query?: string) => Record<string, object[]>}
 */
export function createSectionsSelector(selectView) {
  let last = {};
  return (state, query) => {
    const view = selectView(state, query);
    const shards = state.replica.shardsByCollection.tasks;
    if (view === last.view && shards === last.shards) return last.sections;
    const sections =
      view === last.view
        ? updateSections(last, diffShards(last.shards, shards), state)
        : groupListedTasks(selectSortedTasks(state, view.sortOrder), state, view);
    last = { view, shards, sections };
    return sections;
  };
}
