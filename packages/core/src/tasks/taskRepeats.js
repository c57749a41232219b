import { createAllDayTimes, describeRule } from '../calendar/eventFields.js';
import { joinRule, splitRule } from '../calendar/rules/ruleParts.js';
import { pickFields } from '../records/recordContent.js';
import { findRepeatDate } from '../time/findRepeatDate.js';
import { getLocalDate, shiftDate } from '../time/localDates.js';
import { getScheduledParts, joinDueAt } from './dueDates.js';

/**
 * How a task repeats. The task's `dueAt` is its open occurrence, which can be moved on its own.
 * @typedef {object} TaskRepeat
 * @property {string} rule An RRULE value. COUNT is the number of occurrences that remain.
 * @property {string} startDate The anchor from which the rule counts.
 * @property {string | null} time The `HH:mm` wall-clock time of each occurrence.
 * @property {string} timeZone The zone in which `dueAt` was written.
 * @property {boolean} isAfterCompletion Whether the rule's interval counts from each completion
 *   instead. Days that the rule names are then ignored.
 * @property {number} occurrenceIndex The number of occurrences completed or skipped.
 */

/**
 * @param {{rule: string, startDate: string, timeZone: string} & Partial<TaskRepeat>} fields
 * @returns {TaskRepeat}
 */
export function createRepeat(fields) {
  return { time: null, isAfterCompletion: false, occurrenceIndex: 0, ...fields };
}

/** @type {(rule: string) => string} The rule without the days that it names. */
export const getIntervalRule = (rule) =>
  joinRule(pickFields(splitRule(rule), ['FREQ', 'INTERVAL', 'COUNT', 'UNTIL']));

/**
 * @param {TaskRepeat} repeat
 * @returns {string} For example `Every month on the 1st` or `Every 3 days after completion`.
 */
export function describeRepeat({ rule, startDate, isAfterCompletion }) {
  const times = createAllDayTimes(startDate);
  if (!isAfterCompletion) return describeRule(rule, times);
  const text = describeRule(getIntervalRule(rule), times);
  return text.replace(/^(Every (?:\d+ )?\w+)[^,]*/, '$1 after completion');
}

/**
 * @param {TaskRepeat} repeat
 * @param {number} offset
 * @returns {TaskRepeat} The repeat with its counters `offset` occurrences later.
 */
export function shiftOccurrenceIndex(repeat, offset) {
  const parts = splitRule(repeat.rule);
  return {
    ...repeat,
    rule: parts.COUNT
      ? joinRule({ ...parts, COUNT: Math.max(parts.COUNT - offset, 1) })
      : repeat.rule,
    occurrenceIndex: repeat.occurrenceIndex + offset,
  };
}

const getLaterDate = (left, right) => (Date.parse(left) > Date.parse(right) ? left : right);

function findNextDate(repeat, { dueDate, today, isSkipped }) {
  if (!repeat.isAfterCompletion) {
    return findRepeatDate(repeat, getLaterDate(today, shiftDate(dueDate, { days: 1 })));
  }
  const startDate = isSkipped ? getLaterDate(today, dueDate) : today;
  const rule = getIntervalRule(repeat.rule);
  return findRepeatDate({ rule, startDate }, shiftDate(startDate, { days: 1 }));
}

/**
 * Finds the occurrence after a task's open one. Dates before today are passed over.
 * @param {object} task
 * @param {{nowMs: number, timeZone: string, isSkipped?: boolean}} options
 * @returns {{dueAt: string, repeat: TaskRepeat} | null} Null when the task does not repeat again.
 */
export function findNextOccurrence(task, { nowMs, timeZone, isSkipped = false }) {
  const { repeat } = task;
  if (!repeat || task.dueAt === null || Number(splitRule(repeat.rule).COUNT) === 1) return null;
  const dueDate = getScheduledParts(task, timeZone).date;
  const date = findNextDate(repeat, { dueDate, today: getLocalDate(nowMs, timeZone), isSkipped });
  if (date === null) return null;
  return {
    dueAt: joinDueAt({ date, time: repeat.time }, timeZone),
    repeat: { ...shiftOccurrenceIndex(repeat, 1), timeZone },
  };
}
