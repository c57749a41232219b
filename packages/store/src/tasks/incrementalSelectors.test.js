import { DAY_MS } from '@daysheaf/config';
import {
  filterTasks,
  groupTasksBySection,
  searchTasks,
  sortTasks,
  taskCollection,
} from '@daysheaf/core';
import fc from 'fast-check';
import { selectTodayRange } from '../calendar/requestedMonths.js';
import { selectRecords } from '../records/recordSelectors.js';
import { reduceReplica, replicaChanged } from '../records/replicaReducer.js';
import {
  selectDoneTodayCount,
  selectDueTodayTasks,
  selectOverdueTasks,
  selectRemainingTaskCount,
  selectSortedTaskSections,
  selectSubtasks,
} from './taskSelectors.js';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
const PARENT_IDS = ['a', 'b', 'c', 'd'];
const LIST_IDS = new Set(['work']);

const taskArbitrary = fc.record({
  title: fc.constantFrom('Call', 'Write'),
  priority: fc.nat(1),
  dueAt: fc.constantFrom(null, null, '2027-03-09', '2027-03-10', '2027-03-10T23:00:00Z'),
  doneAt: fc.constantFrom(null, null, NOW_MS, NOW_MS - DAY_MS),
  deleted: fc.constantFrom(false, false, false, true),
  listId: fc.constantFrom(null, 'work'),
  parentId: fc.option(fc.constantFrom(...PARENT_IDS), { freq: 2 }),
  tags: fc.subarray([{ id: 'home' }]),
  position: fc.nat(3),
});
const changeArbitrary = fc
  .tuple(
    fc.oneof(fc.constantFrom(...PARENT_IDS), fc.nat(400).map(String)),
    fc.option(taskArbitrary),
  )
  .map(([id, task]) => ({
    id,
    record: task ? { ...taskCollection.defaults, ...task, id, done: !!task.doneAt } : undefined,
  }));
const viewArbitrary = fc.record({
  clock: fc.record({
    nowMs: fc.constantFrom(NOW_MS, NOW_MS + DAY_MS / 2),
    timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles'),
  }),
  taskSortOrder: fc.constantFrom('dueDate', 'priority', 'manual'),
  taskFilter: fc.record({
    listId: fc.constantFrom(null, null, 'work'),
    tag: fc.constantFrom(null, null, 'home'),
    priority: fc.constantFrom(null, null, 1),
  }),
  query: fc.constantFrom('', '', 'call'),
});
const changesArbitrary = fc.oneof(
  { arbitrary: fc.array(changeArbitrary, { maxLength: 3 }), weight: 30 },
  fc.array(changeArbitrary, { minLength: 250, maxLength: 250 }),
);
// A view is updated incrementally only while it keeps its identity.
const stepsArbitrary = fc
  .array(fc.tuple(viewArbitrary, fc.array(changesArbitrary, { minLength: 8 })), {
    minLength: 2,
    maxLength: 5,
  })
  .map((groups) =>
    groups.flatMap(([view, lists]) => lists.map((changes) => ({ ...view, changes }))),
  );

function omitNestedTasks(tasks) {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  return tasks.filter(({ parentId, dueAt, done }) => {
    const parent = tasksById.get(parentId);
    return !parent || tasksById.has(parent.parentId) || dueAt !== null || (parent.done && !done);
  });
}

const computeSections = (tasks, sortOrder, clock) =>
  Object.entries(groupTasksBySection(tasks, clock)).map(([sectionId, sectionTasks]) =>
    sortTasks(sectionTasks, sectionId === 'done' ? 'completion' : sortOrder, clock.timeZone),
  );

test('after any sequence of changes, the selectors equal a computation from all tasks', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    let replica;
    for (const { changes, clock, taskSortOrder, taskFilter, query } of steps) {
      const taskLists = [{ id: 'work', record: { id: 'work', name: 'Work' } }];
      const action = replicaChanged({ changes: { tasks: changes, taskLists }, summary: {} });
      replica = reduceReplica(replica, action);
      const state = { replica, clock, preferences: { user: { taskSortOrder, taskFilter } } };
      const tasks = selectRecords(state, 'tasks');
      // An index also tells a record from an outdated version of it.
      const listIndexes = (lists) => lists.map((list) => list.map((task) => tasks.indexOf(task)));

      const matches = filterTasks(tasks, taskFilter, LIST_IDS);
      const listedTasks = query ? searchTasks(matches, query) : omitNestedTasks(matches);
      expect(listIndexes(Object.values(selectSortedTaskSections(state, query)))).toEqual(
        listIndexes(computeSections(listedTasks, taskSortOrder, clock)),
      );

      const sections = computeSections(omitNestedTasks(tasks), 'dueDate', clock);
      const doneToday = sections
        .pop()
        .filter(({ doneAt }) => doneAt >= selectTodayRange(state).fromMs);
      expect(listIndexes([selectOverdueTasks(state), selectDueTodayTasks(state)])).toEqual(
        listIndexes(sections.slice(0, 2)),
      );
      expect(selectRemainingTaskCount(state)).toBe(sections.flat().length);
      expect(selectDoneTodayCount(state)).toBe(doneToday.length);

      const manualTasks = sortTasks(tasks, 'manual', clock.timeZone);
      expect(listIndexes(PARENT_IDS.map((id) => selectSubtasks(state, id)))).toEqual(
        listIndexes(PARENT_IDS.map((id) => manualTasks.filter(({ parentId }) => parentId === id))),
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
