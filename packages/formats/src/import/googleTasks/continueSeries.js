import { describeRepeat, findNextOccurrence, splitDueAt } from '@daysheaf/core';
import { createTaskRepeat } from '../createTaskRepeat.js';
import { convertSchedule } from './readSchedule.js';

const findLatest = (tasks) =>
  tasks.reduce((latest, task) => (task.dueAt > (latest?.dueAt ?? '') ? task : latest), null);

/**
 * Google exports each occurrence as a task. The latest one continues the series, as itself if it is
 * open, or as a new task.
 * @param {{recurrence?: object, timeZone: string, tasks: object[]}} series `tasks` are changed.
 * @param {import('../importTypes.js').ImportContext} context
 * @returns {import('../importTypes.js').ImportedTask | null} The new task.
 */
export function continueSeries({ recurrence, timeZone, tasks }, context) {
  if (String(recurrence?.stopped).toLowerCase() === 'true') return null;
  const { nowMs } = context;
  const latest = findLatest(tasks);
  const rule =
    latest &&
    recurrence?.schedule &&
    convertSchedule(recurrence.schedule, splitDueAt(latest.dueAt, timeZone).date, timeZone);
  const schedule = rule && createTaskRepeat({ rule, dueAt: latest.dueAt, timeZone, nowMs });
  if (!schedule) {
    context.omit(
      tasks[0].title,
      'It repeats in Google Tasks, but its rule could not be read. Set the repeat again.',
    );
    return null;
  }
  const next = findNextOccurrence(schedule, { nowMs, timeZone });
  if (!next) return null;
  context.infer(
    latest.title,
    `Its repeat continues from its latest date in the file: ${describeRepeat(schedule.repeat)}.`,
  );
  if (latest.done) {
    return { ...latest, ...next, key: `series ${recurrence.id}`, done: false, doneAt: null };
  }
  Object.assign(latest, schedule);
  return null;
}
