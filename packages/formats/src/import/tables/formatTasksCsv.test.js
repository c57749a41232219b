import { createRepeat, joinDueAt, taskCollection } from '@daysheaf/core';
import fc from 'fast-check';
import Papa from 'papaparse';
import { NOW_MS, runImport } from '../testSupport/runImport.js';
import { formatTasksCsv } from './formatTasksCsv.js';
import { addFormulaGuards, removeFormulaGuards } from './formulaGuards.js';

const TASK_LISTS = [
  { id: 'list0', name: '=Home, "garden"' },
  { id: 'list1', name: 'Büro' },
];
const RULES = ['FREQ=DAILY;INTERVAL=3', 'FREQ=WEEKLY;BYDAY=MO,FR', 'FREQ=MONTHLY;COUNT=4'];
const LINE_UNITS = [...'ab1é😀=+-@＝,;|"\'# '];

const createText = (units) => fc.string({ unit: fc.constantFrom(...units), maxLength: 12 });
const lineArbitrary = createText(LINE_UNITS)
  .map((text) => text.replace(/ +/g, ' ').trim())
  .filter(Boolean);
const createSeconds = (from, to) =>
  fc
    .integer({ min: Date.parse(from) / 1_000, max: Date.parse(to) / 1_000 })
    .map((seconds) => seconds * 1_000);
const instantArbitrary = fc.oneof(
  createSeconds('1990-01-01', '2027-01-01'),
  createSeconds('2026-10-25T00:00Z', '2026-10-25T02:00Z'),
  fc.constant(Date.parse('2026-06-01T22:00Z')),
);
const timeArbitrary = fc.constantFrom('00:00', '09:30', '23:59');
const formatDate = (instantMs) => new Date(instantMs).toISOString().slice(0, 10);

const createScheduleArbitrary = (timeZone) =>
  fc.oneof(
    fc.constant({}),
    fc.record({ dueAt: instantArbitrary.map(formatDate), reminderTime: fc.option(timeArbitrary) }),
    fc.record({
      dueAt: instantArbitrary.map((ms) => new Date(ms).toISOString().replace('.000', '')),
      reminderMinutes: fc.option(fc.integer({ min: 0, max: 40_320 })),
    }),
    fc
      .tuple(instantArbitrary, fc.option(timeArbitrary), fc.constantFrom(...RULES), fc.boolean())
      .map(([instantMs, time, rule, isAfterCompletion]) => ({
        dueAt: joinDueAt({ date: formatDate(instantMs), time }, timeZone),
        repeat: createRepeat({ rule, startDate: '1989-01-31', time, timeZone, isAfterCompletion }),
      })),
  );

function createTasksArbitrary(timeZone, notesArbitrary) {
  const fieldsArbitrary = fc.record({
    title: lineArbitrary,
    notes: notesArbitrary,
    priority: fc.integer({ min: 0, max: 3 }),
    doneAt: fc.option(instantArbitrary, { freq: 2 }),
    createdAt: instantArbitrary,
    listId: fc.constantFrom(null, 'list0', 'list1'),
    tags: fc.uniqueArray(lineArbitrary, { maxLength: 3 }).map((ids) => ids.map((id) => ({ id }))),
    durationMinutes: fc.option(fc.integer({ min: 1, max: 1_440 })),
  });
  return fc
    .array(fc.tuple(fieldsArbitrary, createScheduleArbitrary(timeZone), fc.boolean()), {
      minLength: 1,
    })
    .map((items) =>
      items.map(([fields, schedule, isSubtask], index) => ({
        ...taskCollection.defaults,
        ...fields,
        ...schedule,
        id: `task${index}`,
        position: index,
        done: fields.doneAt !== null,
        ...(isSubtask && index > 0 && { parentId: 'task0', listId: items[0][0].listId }),
      })),
    );
}

const formatTasks = (tasks, timeZone = 'Europe/Berlin') =>
  formatTasksCsv({ tasks, taskLists: TASK_LISTS, timeZone, pause: () => undefined });

function describeTasks(tasks, lists) {
  const sortedTasks = [...tasks].sort((left, right) => left.position - right.position);
  const fieldNames = ['title', 'createdAt', ...Object.keys(taskCollection.defaults)];
  return sortedTasks.map((task) => ({
    ...Object.fromEntries(fieldNames.map((name) => [name, task[name]])),
    position: null,
    listId: lists.find(({ id }) => id === task.listId)?.name,
    parentId: sortedTasks.findIndex(({ id }) => id === task.parentId),
  }));
}

test('writes UTF-8 for Excel, with CRLF and local times', async () => {
  const fields = { id: 'a', title: 'Café', dueAt: '2027-04-01T07:00:00Z', createdAt: NOW_MS };
  const text = await formatTasks([{ ...taskCollection.defaults, ...fields }]);
  expect(text.split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFTitle,List,Due date,/),
    'Café,,2027-04-01 09:00,,No,,,,,0 min before,,,,,2027-03-10 13:00,Europe/Berlin,1,',
    '',
  ]);
});

test('no cell starts a formula under any separator, with or without quotes', async () => {
  const notesArbitrary = createText([...LINE_UNITS, ...'\t\r\n\u00A0']);
  await fc.assert(
    fc.asyncProperty(createTasksArbitrary('UTC', notesArbitrary), async (tasks) => {
      const text = await formatTasks(tasks, 'UTC');
      const pieces = text.split(/[,;|\t\r\n]/).map((piece) => piece.replaceAll('"', ''));
      expect(pieces.filter((piece) => /^\s*[=+\-@＝]/.test(piece))).toEqual([]);
      const cells = Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data.flat();
      expect(cells.filter((cell) => /^ *[=+\-@\t\r]/.test(cell))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('removing the guards restores any text', () => {
  fc.assert(
    fc.property(createText([...'a=-,;"\' \t\r\n']), (text) => {
      expect(removeFormulaGuards(addFormulaGuards(text))).toBe(text);
    }),
    { seed: 1, numRuns: 3_000 },
  );
});

test.each(['Europe/Berlin', 'America/St_Johns', 'UTC'])(
  'tasks written in %s are read back equal in another zone',
  async (timeZone) => {
    const notesArbitrary = createText([...LINE_UNITS, ...'\t\n']).map((text) => text.trim());
    await fc.assert(
      fc.asyncProperty(createTasksArbitrary(timeZone, notesArbitrary), async (tasks) => {
        const files = { 'Tasks.csv': await formatTasks(tasks, timeZone) };
        const result = await runImport(files, { timeZone: 'Asia/Tokyo' });
        expect(describeTasks(result.tasks, result.lists)).toEqual(describeTasks(tasks, TASK_LISTS));
        expect([...result.inferences, ...result.omissions, ...result.skipped]).toEqual([]);
      }),
      { seed: 1, numRuns: 150 },
    );
  },
);
