import { listValidProperties } from '../../calendarObjects/contentLines.js';
import { formatSpan } from '../../icalendar/formatSpan.js';
import { readText } from '../../icalendar/properties.js';
import { readTimeProperty } from '../../icalendar/readEntry.js';
import { parseDuration, parseTimeValue } from '../../icalendar/timeValues.js';
import { ItemError } from '../../importErrors.js';
import { describeDueAt } from '../taskTimes.js';
import { readTodoReminder } from './readTodoReminder.js';
import { readTodoRepeat } from './readTodoRepeat.js';
import { formatDueAt } from './todoTimes.js';

/**
 * Collects what is to be said about one task.
 * @typedef {object} TodoRemarks
 * @property {string[]} lines Appended to its notes.
 * @property {(explanation: string) => void} omit
 * @property {(explanation: string) => void} infer
 */

const SCHEDULE_LABELS = { DTSTART: 'Start', DUE: 'Due', DURATION: 'Duration', RRULE: 'Repeat' };

function addDuration(start, text) {
  const duration = parseDuration(text);
  // This refuses a sum that is outside the years 0 to 9999.
  const { end } = formatSpan({ start, duration }, () => {});
  const localMs = start.localMs + duration.nominalMs + duration.exactMs;
  if (start.isDate) return { ...start, localMs };
  return duration.exactMs > 0 ? parseTimeValue(end) : { ...start, localMs };
}

function readTimes({ component, resolveZone, recurrenceId }) {
  const start = readTimeProperty(component, 'DTSTART', resolveZone);
  const durationText = readText(component, 'DURATION');
  const due =
    readTimeProperty(component, 'DUE', resolveZone) ??
    (start && durationText ? addDuration(start, durationText) : undefined);
  // An occurrence of a series without DUE is due at its start, like the series.
  return { start, due: due ?? (recurrenceId && (start ?? recurrenceId)) };
}

function* readSchedule(todo, context, remarks) {
  const { timeZone } = context;
  const { start, due: statedDue } = readTimes(todo);
  const repeats = !todo.recurrenceId && readText(todo.component, 'RRULE') !== '';
  const due = statedDue ?? (repeats ? start : undefined);
  const [startAt, dueAt] = [start, due].map((time) => (time ? formatDueAt(time, timeZone) : null));
  const schedule = repeats
    ? yield* readTodoRepeat({ ...todo, start, due }, context, remarks)
    : { dueAt };
  if (!schedule) return null;
  if (due !== statedDue)
    remarks.infer('It repeats and has no due date, so it is due at its start.');
  if (startAt && startAt !== dueAt)
    remarks.lines.push(`Start: ${describeDueAt(startAt, timeZone)}`);
  return { ...schedule, ...readTodoReminder(todo.component, { start, due }, timeZone, remarks) };
}

/**
 * Reads the due date, the repeat and the reminder of a VTODO. Damaged ones are kept as text.
 * @param {import('../../icalendar/readCalendarEntries.js').OtherItem & {
 *   done: boolean,
 *   recurrenceId?: import('./todoTimes.js').TimeValue,
 *   replacedStarts: import('./todoTimes.js').TimeValue[],
 * }} todo `replacedStarts` are the occurrences that have a VTODO of their own.
 * @param {import('../importTypes.js').ImportContext} context
 * @param {TodoRemarks} remarks
 * @returns {import('../../steps.js').Steps<object | null>} Fields of a task. Null when every
 *   occurrence is excluded or replaced.
 */
export function* readTodoSchedule(todo, context, remarks) {
  try {
    return yield* readSchedule(todo, context, remarks);
  } catch (error) {
    if (!(error instanceof ItemError)) throw error;
    for (const [name, label] of Object.entries(SCHEDULE_LABELS)) {
      const [property] = listValidProperties(todo.component, name);
      if (property?.value) remarks.lines.push(`${label}: ${property.value}`);
    }
    remarks.omit(
      `${error.explanation} The task has no date, and its notes have the file’s values.`,
    );
    return {};
  }
}
