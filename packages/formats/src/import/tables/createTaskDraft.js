import { DAY_MS, LIMITS, MINUTE_MS } from '@daysheaf/config';
import { formatEventTime, hasDueTime } from '@daysheaf/core';
import { quoteText } from '../../importErrors.js';
import { createTaskRepeat } from '../createTaskRepeat.js';
import { describeDueAt } from '../taskTimes.js';
import { isBlank } from './cellValues.js';

/** @type {(cell: {name: string, text: string}) => string} A cell as a line of notes. */
export const formatDetail = ({ name, text }) => (name ? `${name}: ${text}` : text);

/**
 * Starts the task of one row. What has no field is collected for its notes.
 * @param {import('../importTypes.js').ImportedTask} fields
 * @param {import('../importTypes.js').ImportContext} context
 * @returns {object} `task` can be changed until `submit`.
 */
export function createTaskDraft(fields, context) {
  const task = { dueAt: null, ...fields };
  const details = [];
  const comments = [];
  const infer = (explanation) => context.infer(task.title, explanation);
  const keep = (name, text) => text && details.push(formatDetail({ name, text }));

  function keepUnused(name, text, reason = 'was not understood') {
    if (isBlank(text)) return;
    keep(name, text);
    context.omit(task.title, `${name} ${quoteText(text)} ${reason}. It is in the task’s notes.`);
  }

  return {
    task,
    infer,
    /** Adds the line "name: text" to the notes. */
    keep,
    /** Like `keep`, and names the value in the summary. */
    keepUnused,
    addComment: (text) => comments.push(text),
    /** @param {import('./createScheduleReader.js').Schedule} schedule */
    setSchedule({ dueAt, repeat, inference }) {
      Object.assign(task, { dueAt, repeat, isDueInferred: Boolean(inference) });
      if (inference) infer(inference);
    },
    /** Returns whether `rule`, an RRULE, could be applied to the due date. */
    setRule(rule, options) {
      const { dueAt } = task;
      const schedule = createTaskRepeat({ rule, dueAt, nowMs: context.nowMs, ...options });
      if (!schedule) return false;
      Object.assign(task, schedule);
      if (!dueAt) {
        const dueText = describeDueAt(task.dueAt, options.timeZone);
        infer(`It repeats but has no due date, so it is next due on ${dueText}.`);
      }
      return true;
    },
    /** Returns whether the task can notify `offsetMs` after its due time or the start of its day. */
    setReminder(offsetMs) {
      if (!task.dueAt) return false;
      if (hasDueTime(task.dueAt)) {
        const minutes = Math.round(Math.abs(offsetMs) / MINUTE_MS);
        if (offsetMs > 0 || minutes > LIMITS.taskReminderMinutes) return false;
        task.reminderMinutes = minutes;
      } else {
        if (offsetMs < 0 || offsetMs >= DAY_MS) return false;
        task.reminderTime = formatEventTime(offsetMs, false).slice(11, 16);
      }
      return true;
    },
    submit() {
      const notes = [task.notes, details.join('\n'), ...comments].filter(Boolean).join('\n\n');
      context.addTask({ ...task, notes });
    },
  };
}
