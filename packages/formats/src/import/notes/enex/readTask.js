import { getLocalDate } from '@daysheaf/core';
import { findIanaZone } from '../../../zoneNames.js';
import { createTaskRepeat } from '../../createTaskRepeat.js';
import { parseTimestamp } from '../../parseTimestamp.js';
import { describeDueAt, fitReminder, formatInstant } from '../../taskTimes.js';
import { getChildText, listChildren } from './readNoteElements.js';

const PRIORITIES = new Map(Object.entries({ low: 1, medium: 2, high: 3 }));

function readDueAt(element, reminderMs, title, context) {
  const dueMs = parseTimestamp(getChildText(element, 'duedate'));
  if (dueMs === undefined && reminderMs === undefined) return null;
  if (dueMs === undefined) {
    const time = describeDueAt(formatInstant(reminderMs), context.timeZone);
    context.infer(title, `It has a reminder but no due date, so it is due then: ${time}.`);
    return formatInstant(reminderMs);
  }
  if (getChildText(element, 'duedateuioption') !== 'date_only') return formatInstant(dueMs);
  return getLocalDate(dueMs, findIanaZone(getChildText(element, 'timezone')) ?? context.timeZone);
}

function readRepeat(element, dueAt, { timeZone, nowMs }) {
  const rule = /FREQ=/i.test(getChildText(element, 'recurrence'))
    ? getChildText(element, 'recurrence')
        .split(/RRULE:/i)
        .at(-1)
    : '';
  const isAfterCompletion = getChildText(element, 'repeataftercompletion') === 'true';
  return createTaskRepeat({ rule, dueAt, timeZone, nowMs, isAfterCompletion });
}

/**
 * Adds a `<task>` of a note as a task.
 * @param {import('./readNoteElements.js').XmlElement} element
 * @param {{noteTitle: string, listName: string}} origin
 * @param {import('../../importTypes.js').ImportContext} context
 */
export function readTask(element, { noteTitle, listName }, context) {
  const getValue = (name) => getChildText(element, name);
  const title = getValue('title');
  if (!title) return context.skip(noteTitle, 'A task in this note has no title.');
  const done = getValue('taskstatus') === 'completed';
  const reminderTimes = listChildren(element, 'reminder')
    .map((reminder) => parseTimestamp(getChildText(reminder, 'reminderdate')))
    .filter(Boolean);
  const dueAt = readDueAt(element, reminderTimes[0], title, context);
  const reminders = reminderTimes.map((timeMs) =>
    fitReminder(formatInstant(timeMs), dueAt, context.timeZone),
  );
  const keptIndex = reminders.findIndex(Boolean);
  const recurrence = getValue('recurrence');
  const repetition = recurrence && !done ? readRepeat(element, dueAt, context) : null;
  if (repetition && !dueAt) {
    context.infer(title, `It repeats but has no due date, so it starts on ${repetition.dueAt}.`);
  }
  const remarks = [
    ...reminderTimes
      .filter((_, index) => index !== keptIndex)
      .map((timeMs) => `Reminder: ${describeDueAt(formatInstant(timeMs), context.timeZone)}`),
    ...(recurrence && !done && !repetition ? [`Repeat: ${recurrence}`] : []),
  ];
  if (remarks.length > 0) {
    context.omit(title, 'A reminder or repeat that a task cannot have is kept in its notes.');
  }
  context.addTask({
    key: getValue('notelevelid') || undefined,
    listName,
    title,
    notes: [getValue('description'), noteTitle && `From the note “${noteTitle}”`, ...remarks]
      .filter(Boolean)
      .join('\n'),
    priority:
      PRIORITIES.get(getValue('priority').toLowerCase()) ??
      (getValue('taskflag') === 'true' ? 3 : 0),
    dueAt,
    reminderMinutes: null,
    ...reminders[keptIndex],
    ...repetition,
    done,
    doneAt: done ? parseTimestamp(getValue('statusupdated')) : null,
    createdAt: parseTimestamp(getValue('created')),
  });
}
