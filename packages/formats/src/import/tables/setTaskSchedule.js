import { MINUTE_MS } from '@daysheaf/config';
import { formatEventTime, hasDueTime, joinDueAt, parseDuration } from '@daysheaf/core';
import { describeDueAt, fitReminder } from '../taskTimes.js';
import { isBlank, parseBoolean } from './cellValues.js';
import { formatDueAt } from './createDateReader.js';
import { parseCellTime } from './parseCellDate.js';

// Outlook writes "no date" as a day in the year 4501.
const NO_DATE_PATTERN = /\b4501\b/;
const LEAD_TIME_PATTERN = /^(.{1,30}) before$/i;
// A column named "Time" can hold estimates in hours or minutes.
const ESTIMATE_PATTERN = /^(?:\d{1,3}|0[.,]\d\d?|[0-5]h\d\d)$/i;

function setDueTime(draft, text, timeZone) {
  const { task } = draft;
  const timeMs = parseCellTime(text);
  if (timeMs === null) return draft.keepUnused('Time', text);
  if (ESTIMATE_PATTERN.test(text)) {
    return draft.keepUnused('Time', text, 'can be a time of day or a duration');
  }
  if (!task.dueAt) return draft.keepUnused('Time', text, 'has no date to go with');
  if (hasDueTime(task.dueAt)) return draft.keepUnused('Time', text, 'is a second time');
  task.dueAt = formatDueAt({ dateMs: Date.parse(task.dueAt), timeMs, offsetMs: null }, timeZone);
  if (!task.repeat) return;
  draft.setRule(task.repeat.rule, { timeZone, isAfterCompletion: task.repeat.isAfterCompletion });
}

async function setDueDate(draft, { dueDate, dueTime }, table, timeZone) {
  const hasDate = !isBlank(dueDate) && !NO_DATE_PATTERN.test(dueDate);
  const schedule = hasDate ? await table.readSchedule(dueDate, timeZone) : null;
  if (schedule) draft.setSchedule(schedule);
  else if (hasDate) draft.keepUnused('Due date', dueDate);

  if (schedule && table.hasOnlyMidnights && table.readDate(dueDate)) {
    draft.task.dueAt = formatEventTime(table.readDate(dueDate).dateMs, true);
  }
  setDueTime(draft, dueTime, timeZone);
}

async function setRepeat(draft, values, table, timeZone) {
  const text = values.rule || values.repeat;
  if (isBlank(text) || parseBoolean(text) === false || /^never$/i.test(text)) return;
  const isRule = /FREQ=/i.test(text);
  const phraseSchedule = isRule ? null : await table.readSchedule(text, timeZone);
  if (phraseSchedule?.repeat && !draft.task.dueAt) return draft.setSchedule(phraseSchedule);

  const { rule, isAfterCompletion } = phraseSchedule?.repeat ?? { rule: isRule ? text : null };
  if (phraseSchedule?.repeat?.time && !hasDueTime(draft.task.dueAt)) {
    const { time } = phraseSchedule.repeat;
    draft.task.dueAt = joinDueAt({ date: draft.task.dueAt, time }, timeZone);
  }
  // "Weekly" was completed with today's weekday, but it means that of the due date.
  const namesDays =
    isRule || !/^(?:[a-z]+ly|every!? (?:\d+ |other )?(?:day|week|month|year)s?)$/i.test(text);
  const options = {
    timeZone,
    isAfterCompletion: parseBoolean(values.isAfterCompletion) ?? isAfterCompletion,
  };
  if (!rule || !draft.setRule(namesDays ? rule : rule.replace(/;BY[^;]*/g, ''), options)) {
    return draft.keepUnused('Repeat', text);
  }
  const start = table.readDate(values.repeatStart);
  if (start) {
    const localText = formatEventTime(start.dateMs + (start.timeMs ?? 0), false);
    const time = start.timeMs === null ? null : localText.slice(11, 16);
    Object.assign(draft.task.repeat, { startDate: localText.slice(0, 10), time });
  }
}

function setDatedReminder(draft, value, timeZone) {
  const { task } = draft;
  const reminderAt = formatDueAt(value, timeZone);
  if (!task.dueAt && value.timeMs !== null) {
    task.dueAt = reminderAt;
    draft.infer('It has a reminder but no due date, so it is due at the time of the reminder.');
  }
  const reminder = value.timeMs !== null && fitReminder(reminderAt, task.dueAt, timeZone);
  if (reminder) {
    Object.assign(task, reminder);
  } else {
    draft.keepUnused(
      'Reminder',
      describeDueAt(reminderAt, timeZone),
      'cannot be set for this due date',
    );
  }
}

function setReminder(draft, values, { readDate }, timeZone) {
  const { task } = draft;
  const text = values.reminder || values.reminderDate;
  if (parseBoolean(values.hasReminder) === false) return;
  if (/^none$/i.test(text) || parseBoolean(text) === false) {
    task.reminderMinutes = null;
    return;
  }
  const value = readDate(text);
  if (value) {
    const timeMs = parseCellTime(values.reminderTime) ?? value.timeMs;
    return setDatedReminder(draft, { ...value, timeMs }, timeZone);
  }
  const timeText = text || values.reminderTime;
  const isTimed = task.dueAt !== null && hasDueTime(task.dueAt);
  const leadMinutes = parseDuration(LEAD_TIME_PATTERN.exec(timeText)?.[1] ?? '');
  const leadOffsetMs = leadMinutes === null ? null : -leadMinutes * MINUTE_MS;
  const offsetMs = isTimed ? leadOffsetMs : parseCellTime(timeText);
  if (offsetMs === null || !draft.setReminder(offsetMs)) {
    draft.keepUnused('Reminder', timeText, 'cannot be set for this task');
  }
}

/**
 * Sets the due date, repeat and reminder of a row of `TASK_COLUMNS`.
 * @param {object} draft From `createTaskDraft`.
 * @param {Record<string, string>} values
 * @param {{readDate: Function, readSchedule: Function, hasOnlyMidnights: boolean}} table
 * @param {string} timeZone
 */
export async function setTaskSchedule(draft, values, table, timeZone) {
  await setDueDate(draft, values, table, timeZone);
  await setRepeat(draft, values, table, timeZone);
  setReminder(draft, values, table, timeZone);
  if (isBlank(values.startDate) || NO_DATE_PATTERN.test(values.startDate)) return;
  const start = table.readDate(values.startDate);
  const startAt = start && formatDueAt(start, timeZone);
  if (startAt && startAt === draft.task.dueAt) return;
  draft.keep('Start date', startAt ? describeDueAt(startAt, timeZone) : values.startDate);
}
