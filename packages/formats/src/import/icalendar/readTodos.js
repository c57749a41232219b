import { MINUTE_MS } from '@daysheaf/config';
import { getOrCompute } from '@daysheaf/core';
import { listValidProperties } from '../../calendarObjects/contentLines.js';
import { readText } from '../../icalendar/properties.js';
import { readTimeProperty } from '../../icalendar/readEntry.js';
import { parseDuration } from '../../icalendar/timeValues.js';
import { ItemError, readOptional } from '../../importErrors.js';
import { isCancelled, listCategories, listExtraLines, readTimestamp } from './itemProperties.js';
import { readTodoSchedule } from './readTodoSchedule.js';

/**
 * @typedef {object} ItemOptions
 * @property {import('../importTypes.js').ImportContext} context
 * @property {import('../../createImportReport.js').ImportReport} report
 * @property {string} fallbackName Of the list or folder, when the calendar states no name.
 */

// By the value of PRIORITY, in which 1 is the highest (RFC 5545, section 3.8.1.9).
const PRIORITIES = [0, 3, 3, 3, 3, 2, 1, 1, 1, 1];

const listRelatedUids = (component, type) =>
  listValidProperties(component, 'RELATED-TO')
    .filter(({ parameters: { reltype = 'PARENT' } }) => String(reltype).toUpperCase() === type)
    .map(({ value }) => value)
    .filter(Boolean);

function identifyTodo(item) {
  const { component, resolveZone } = item;
  return {
    ...item,
    uid: readText(component, 'UID'),
    sequence: Number(readText(component, 'SEQUENCE')) || 0,
    recurrenceId: readTimeProperty(component, 'RECURRENCE-ID', resolveZone),
  };
}

function readDurationMinutes(component) {
  const duration = readOptional(() => {
    const text = readText(component, 'ESTIMATED-DURATION');
    return text && parseDuration(text);
  });
  return (duration && Math.round((duration.nominalMs + duration.exactMs) / MINUTE_MS)) || null;
}

function* addTodo(todo, { master, exceptions, parentsByUid }, { context, fallbackName }) {
  const { component, uid, recurrenceId } = todo;
  if (isCancelled(component)) throw new ItemError('It is cancelled.');
  const title = todo.title || master?.title || '';
  const description = readText(component, 'DESCRIPTION');
  const percent = Number(readText(component, 'PERCENT-COMPLETE'));
  const doneAt = readTimestamp(todo, 'COMPLETED', context.timeZone);
  const status = readText(component, 'STATUS').toUpperCase();
  const done = status === 'COMPLETED' || doneAt !== undefined || (!status && percent === 100);

  const omit = (explanation) => context.omit(title, explanation);
  const lines = listExtraLines(component, omit);
  if (!done && percent > 0) lines.push(`Progress: ${percent}%`);
  const remarks = { lines, omit, infer: (explanation) => context.infer(title, explanation) };
  const replacedStarts = todo === master ? exceptions.map((other) => other.recurrenceId) : [];
  const schedule = yield* readTodoSchedule({ ...todo, done, replacedStarts }, context, remarks);
  if (!schedule) throw new ItemError('Its repeat has no occurrence left to do.');

  context.addTask({
    key: (uid && recurrenceId ? `${uid} ${recurrenceId.localMs}` : uid) || undefined,
    parentKey: listRelatedUids(component, 'PARENT')[0] ?? parentsByUid.get(uid),
    listName: todo.calendarName || fallbackName,
    title,
    notes: [description, lines.join('\n')].filter(Boolean).join('\n\n'),
    priority: PRIORITIES[Number(readText(component, 'PRIORITY'))] ?? 0,
    done,
    doneAt,
    tags: listCategories(component),
    durationMinutes: readDurationMinutes(component),
    createdAt: readTimestamp(todo, 'CREATED', context.timeZone),
    ...schedule,
  });
}

/**
 * Adds the VTODOs of a file as tasks. A changed or completed occurrence of a repeating one becomes a
 * task of its own, and the series continues at its first other occurrence.
 * @param {import('../../icalendar/readCalendarEntries.js').OtherItem[]} items
 * @param {ItemOptions} options
 * @returns {import('../../steps.js').Steps<void>}
 */
export function* readTodos(items, options) {
  const { report } = options;
  const todos = [];
  const parentsByUid = new Map();
  const groupsByUid = new Map();
  for (const item of items) {
    yield;
    const todo = report.readOrSkip(item.title, () => identifyTodo(item));
    if (!todo) continue;
    const createGroup = () => ({ exceptions: [], parentsByUid });
    const group = todo.uid ? getOrCompute(groupsByUid, todo.uid, createGroup) : createGroup();
    if (todo.recurrenceId) group.exceptions.push(todo);
    else if (!(group.master?.sequence > todo.sequence)) group.master = todo;
    for (const uid of listRelatedUids(item.component, 'CHILD')) parentsByUid.set(uid, todo.uid);
    todos.push({ todo, group });
  }
  for (const { todo, group } of todos) {
    yield;
    if (!todo.recurrenceId && todo.sequence < group.master.sequence) {
      report.skipped.push({
        title: todo.title,
        explanation: 'The file has a later version of it.',
      });
    } else {
      yield* report.readOrSkipInSteps(todo.title, addTodo(todo, group, options));
    }
  }
}
