import fc from 'fast-check';
import {
  createTags,
  filterTasks,
  INBOX_LIST_ID,
  listTagNames,
  planReordering,
  searchTasks,
  sortTasks,
} from './index.js';
import { BERLIN, createTask } from './testSupport/taskFixtures.js';

const TASKS = [
  createTask('cafe', { title: 'Café in Zürich', listId: 'work', tags: createTags(['Travel']) }),
  createTask('meeting', { title: '明天开会讨论', listId: 'work', priority: 3 }),
  createTask('tickets', {
    notes: 'To Zu\u0308rich',
    priority: 3,
    tags: createTags(['travel', 'buy']),
  }),
  createTask('orphan', { title: 'Sum (a+b)', listId: 'deleted' }),
];

const listIds = (tasks) => tasks.map(({ id }) => id);

test.each([
  [{}, ['cafe', 'meeting', 'tickets', 'orphan']],
  [{ listId: 'work' }, ['cafe', 'meeting']],
  [{ listId: INBOX_LIST_ID }, ['tickets', 'orphan']],
  [{ tag: 'TRAVEL' }, ['cafe', 'tickets']],
  [{ priority: 0 }, ['cafe', 'orphan']],
  [{ listId: INBOX_LIST_ID, tag: 'travel', priority: 3 }, ['tickets']],
  [{ listId: 'work', tag: 'buy' }, []],
])('the filter %j selects %j', (conditions, expectedIds) => {
  const filter = { listId: null, tag: null, priority: null, ...conditions };
  expect(listIds(filterTasks(TASKS, filter, new Set(['work'])))).toEqual(expectedIds);
});

test.each([
  ['ZÜRICH', ['cafe', 'tickets']],
  [' zurich  cafe ', ['cafe']],
  ['开会', ['meeting']],
  ['#buy', ['tickets']],
  ['(a+', ['orphan']],
  ['cafe buy', []],
])('a search for "%s" finds %j', (query, expectedIds) => {
  expect(listIds(searchTasks(TASKS, query))).toEqual(expectedIds);
});

test('spellings of a tag that differ in case or normal form are one tag', () => {
  expect(listIds(createTags(['Café', 'cafe\u0301', 'CAFÉ', 'cafe']))).toEqual(['Café', 'cafe']);
  expect(listTagNames(TASKS)).toEqual(['buy', 'Travel']);
});

describe('reordering', () => {
  const EPOCH_MS = Date.parse('2027-02-01');

  function expectMoves(positions, moves) {
    const initialTasks = positions.map((position, index) =>
      createTask(`task-${index}`, { position, createdAt: EPOCH_MS }),
    );
    let tasks = sortTasks(initialTasks, 'manual', BERLIN);
    const expectedIds = listIds(tasks);
    for (const move of moves) {
      const [fromIndex, toIndex] = move.map((index) => index % tasks.length);
      const writes = planReordering(tasks, fromIndex, toIndex);
      const applyWrite = (task) => ({
        ...task,
        ...writes.find(({ id }) => id === task.id)?.fields,
      });
      tasks = sortTasks(tasks.map(applyWrite), 'manual', BERLIN);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
      expect(listIds(tasks)).toEqual(expectedIds);
    }
  }

  test('gives the expected order after any moves, also from equal positions', () => {
    const position = fc.constantFrom(null, 0, -1, EPOCH_MS, EPOCH_MS + 0.001, EPOCH_MS + 5_000);
    const positions = fc.array(position, { minLength: 2, maxLength: 10 });
    const moves = fc.array(fc.tuple(fc.nat(9), fc.nat(9)), { minLength: 10, maxLength: 30 });
    fc.assert(
      fc.property(positions, moves, (...values) => expectMoves(...values)),
      { seed: 1, numRuns: 200 },
    );
  });

  test('never runs out of room between two tasks', () => {
    expectMoves(Array(5).fill(null), Array(200).fill([4, 2]));
  });

  test('writes only the moved task where there is room', () => {
    const tasks = [10, 20, 30].map((position) => createTask(`task-${position}`, { position }));
    expect(planReordering(tasks, 2, 1)).toEqual([{ id: 'task-30', fields: { position: 15 } }]);
  });
});
