import {
  createAllDayTimes,
  createRepeat,
  getDueParts,
  getIntervalRule,
  joinDueAt,
  parseTimeOfDay,
} from '@daysheaf/core';
import { INVALID_TIME_MESSAGE } from '@daysheaf/ui';
import isEqual from 'fast-deep-equal';
import { convertToRepeat, findRepeatError, formatRepeat } from '../../../shared/repeatValues.js';

const readOptions = (rule, date) => convertToRepeat({ rule, times: createAllDayTimes(date) });

function omitEnd(options) {
  const { endMode, endDate, count, ...pattern } = options ?? {};
  return pattern;
}

/**
 * @param {object} task
 * @param {object} formatter
 * @returns {object} The input values of the task's date and repeat. `repeat` is null for a rule
 *   that the fields cannot express, and `movesSeries` until the user has chosen.
 */
export function convertToScheduleValues(task, { timeZone, today, formatTimeOfDay }) {
  const { date, time } = getDueParts(task, timeZone);
  const defaults = readOptions(null, date ?? today);
  const options = task.repeat ? readOptions(task.repeat.rule, task.repeat.startDate) : defaults;
  return {
    dueDate: date,
    dueTime: time ? formatTimeOfDay(time) : '',
    repeat: options && {
      ...options,
      ...(options.endMode !== 'date' && { endDate: defaults.endDate }),
      isAfterCompletion: task.repeat?.isAfterCompletion ?? false,
    },
    movesSeries: null,
  };
}

/**
 * Decides what the repeats count from. A new pattern starts at the due date. Otherwise a new date
 * moves only the open occurrence and a new time moves all, unless the user chooses.
 * @param {object} values
 * @param {object} task The version on which the editor was opened.
 * @param {object} formatter
 * @returns {{startDate: string, time: string | null, movesSeries: boolean | null}} `movesSeries` is
 *   null when there is no choice to make.
 */
export function getRepeatAnchor(values, task, formatter) {
  const baseValues = convertToScheduleValues(task, formatter);
  const due = {
    startDate: values.dueDate ?? formatter.today,
    time: parseTimeOfDay(values.dueTime),
  };
  if (!task.repeat || !isEqual(omitEnd(values.repeat), omitEnd(baseValues.repeat))) {
    return { ...due, movesSeries: null };
  }
  const hasNewDate = values.dueDate !== baseValues.dueDate;
  const hasNewTime = due.time !== parseTimeOfDay(baseValues.dueTime);
  const movesSeries = hasNewDate || hasNewTime ? (values.movesSeries ?? !hasNewDate) : null;
  return {
    startDate: (movesSeries && hasNewDate ? due : task.repeat).startDate,
    time: (movesSeries && hasNewTime ? due : task.repeat).time,
    movesSeries,
  };
}

function convertToRule(values, task, startDate, formatter) {
  const { repeat, dueDate } = values;
  const isUnchanged =
    startDate === task.repeat?.startDate &&
    isEqual(repeat, convertToScheduleValues(task, formatter).repeat);
  if (!repeat || isUnchanged || findRepeatError(repeat, dueDate)) return task.repeat?.rule ?? null;
  const rule = formatRepeat(repeat, createAllDayTimes(startDate));
  return rule && repeat.isAfterCompletion ? getIntervalRule(rule) : rule;
}

/** @returns {{dueAt: string | null, repeat: object | null}} The task fields of `values`. */
export function convertToScheduleFields(values, task, formatter) {
  const { timeZone } = formatter;
  const { startDate, time } = getRepeatAnchor(values, task, formatter);
  const rule = values.dueDate && convertToRule(values, task, startDate, formatter);
  const { isAfterCompletion } = values.repeat ?? task.repeat;
  return {
    dueAt: joinDueAt({ date: values.dueDate, time: parseTimeOfDay(values.dueTime) }, timeZone),
    repeat:
      rule && createRepeat({ ...task.repeat, rule, startDate, time, timeZone, isAfterCompletion }),
  };
}

/** @returns {{dueTime?: string, repeat?: string}} Messages for invalid values. */
export function findScheduleErrors({ dueDate, dueTime, repeat }, task, formatter) {
  const isRepeatEdited = !isEqual(repeat, convertToScheduleValues(task, formatter).repeat);
  return {
    dueTime: dueTime.trim() && !parseTimeOfDay(dueTime) && INVALID_TIME_MESSAGE,
    repeat: isRepeatEdited && findRepeatError(repeat, dueDate),
  };
}
