import { DAY_MS } from '@daysheaf/config';
import { pickFields } from '../records/recordContent.js';
import { shiftDate } from '../time/localDates.js';
import { getDueParts, resolveDueAt } from './dueDates.js';
import { createDueChanges } from './planTaskEdits.js';
import { findNextOccurrence, shiftOccurrenceIndex } from './taskRepeats.js';

const COPIED_FIELD_NAMES = [
  'title',
  'priority',
  'listId',
  'tags',
  'durationMinutes',
  'reminderMinutes',
  'reminderTime',
];
const OPEN_FIELDS = { done: false, doneAt: null };
// A deleted completion that is not done was withdrawn, so Trash does not list it.
const WITHDRAWN_FIELDS = { ...OPEN_FIELDS, deleted: true };

// Subtasks with a date keep their distance from the task's date, unless they repeat themselves.
function planOccurrenceChange(task, schedule, { listSubtasks, timeZone }, getSubtaskFields) {
  const getDayIndex = (item) => Date.parse(getDueParts(item, timeZone).date) / DAY_MS;
  const days = getDayIndex(schedule) - getDayIndex(task);
  const planSubtask = (subtask) => {
    const { date, time } = getDueParts(subtask, timeZone);
    const dueChanges =
      date &&
      !subtask.repeat &&
      createDueChanges(subtask, { date: shiftDate(date, { days }), time }, timeZone);
    return { id: subtask.id, fields: { ...dueChanges, ...getSubtaskFields(subtask) } };
  };
  return [{ id: task.id, fields: schedule }, ...listSubtasks(task.id).map(planSubtask)];
}

// The id depends only on the occurrence, so devices that complete the same one write one record,
// also when one of them has moved it to another date.
const getCompletionId = ({ id, repeat }, occurrenceIndex) =>
  `${id.slice(0, 100)}_${repeat.startDate}_${occurrenceIndex}`;

function planCompletionRecord(task, { listSubtasks, nowMs, timeZone }) {
  const { occurrenceIndex } = task.repeat;
  const doneSubtasks = listSubtasks(task.id)
    .filter(({ done }) => done)
    .map(({ id, doneAt }) => ({ id, doneAt }));
  return {
    id: getCompletionId(task, occurrenceIndex),
    fields: {
      ...pickFields(task, COPIED_FIELD_NAMES),
      dueAt: resolveDueAt(task, timeZone),
      completionOf: { taskId: task.id, occurrenceIndex, timeZone, doneSubtasks },
      done: true,
      doneAt: nowMs,
      deleted: false,
    },
    undoFields: WITHDRAWN_FIELDS,
  };
}

/**
 * Ticks a task and its subtasks. A repeating task instead gets a completion record, and moves to
 * its next occurrence with its subtasks open.
 * @type {import('./planTaskEdits.js').TaskPlanner}
 */
export function planCompletion(task, context) {
  if (task.done) return [];
  const nextOccurrence = findNextOccurrence(task, context);
  if (nextOccurrence) {
    return [
      planCompletionRecord(task, context),
      ...planOccurrenceChange(task, nextOccurrence, context, () => OPEN_FIELDS),
    ];
  }
  return [task, ...context.listSubtasks(task.id)]
    .filter(({ done }) => !done)
    .map(({ id }) => ({ id, fields: { done: true, doneAt: context.nowMs } }));
}

/**
 * Moves a repeating task to its next occurrence without a completion.
 * @type {import('./planTaskEdits.js').TaskPlanner}
 */
export function planSkip(task, context) {
  const nextOccurrence = !task.done && findNextOccurrence(task, { ...context, isSkipped: true });
  return nextOccurrence
    ? planOccurrenceChange(task, nextOccurrence, context, () => OPEN_FIELDS)
    : [];
}

// A repeat that was removed and set again counts from 0, so two completions can share an index.
function isLatestCompletion({ id, occurrenceIndex }, task, { findTask }) {
  if (task?.repeat?.occurrenceIndex !== occurrenceIndex + 1) return false;
  const latestId = getCompletionId(task, occurrenceIndex);
  return id === latestId || !findTask(latestId);
}

function planWithdrawal({ id, dueAt, notes, completionOf }, context) {
  const { taskId, occurrenceIndex, timeZone, doneSubtasks = [] } = completionOf;
  const task = context.findTask(taskId);
  const isLatest = isLatestCompletion({ id, occurrenceIndex }, task, context);
  if (!isLatest || task.done || !task.dueAt || !dueAt) {
    return [{ id, fields: { ...OPEN_FIELDS, completionOf: null } }];
  }
  const repeat = { ...shiftOccurrenceIndex(task.repeat, -1), timeZone };
  const fieldsById = new Map(
    doneSubtasks.map((item) => [item.id, { done: true, doneAt: item.doneAt }]),
  );
  return [
    { id, fields: notes ? { deleted: true } : WITHDRAWN_FIELDS },
    ...planOccurrenceChange(task, { dueAt, repeat }, context, (item) => fieldsById.get(item.id)),
  ];
}

/**
 * Unticks a task and the subtasks that were ticked with it. The latest completion of a repeating
 * task is withdrawn, and that task moves back; an earlier one becomes a task of its own.
 * @type {import('./planTaskEdits.js').TaskPlanner}
 */
export function planReopening(task, context) {
  if (!task.done) return [];
  if (task.completionOf) return planWithdrawal(task, context);
  return [task, ...context.listSubtasks(task.id)]
    .filter(({ doneAt }) => doneAt === task.doneAt)
    .map(({ id }) => ({ id, fields: OPEN_FIELDS }));
}
