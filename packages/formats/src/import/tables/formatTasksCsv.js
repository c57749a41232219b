import { MINUTE_MS } from '@daysheaf/config';
import {
  compareTaskPositions,
  describeRepeat,
  formatEventTime,
  getZoneConverter,
  hasDueTime,
  isRepeatedTime,
  resolveDueAt,
} from '@daysheaf/core';
import Papa from 'papaparse';
import { addFormulaGuards } from './formulaGuards.js';

// Excel reads a file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const PRIORITY_NAMES = ['', 'Low', 'Medium', 'High'];

function formatInstant(instantMs, timeZone) {
  const offsetMs = getZoneConverter({ timeZone }).getOffsetMs(instantMs);
  const text = formatEventTime(instantMs + offsetMs, false)
    .replace('T', ' ')
    .replace(/:00$/, '');
  // A spreadsheet reads a time with an offset as text, so only a repeated time gets one.
  if (offsetMs % MINUTE_MS !== 0 || !isRepeatedTime(instantMs, timeZone)) return text;
  const offset = formatEventTime(Math.abs(offsetMs), false).slice(11, 16);
  return `${text}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

const formatTimestamp = (instantMs, timeZone) =>
  Number.isFinite(instantMs) ? formatInstant(instantMs, timeZone) : '';

function formatDueDate(task, { timeZone }) {
  const dueAt = resolveDueAt(task, timeZone) ?? '';
  return hasDueTime(dueAt) ? formatInstant(Date.parse(dueAt), timeZone) : dueAt;
}

function formatReminder({ dueAt, reminderMinutes, reminderTime }) {
  if (dueAt === null) return '';
  if (!hasDueTime(dueAt)) return reminderTime ?? '';
  return reminderMinutes === null ? 'None' : `${reminderMinutes} min before`;
}

const formatTag = ({ id }) => (/[,;"\n]|^#/.test(id) ? `"${id.replaceAll('"', '""')}"` : id);

const CELL_FORMATTERS = {
  Title: ({ title }) => title,
  List: ({ listId }, { listNames }) => listNames.get(listId),
  'Due date': formatDueDate,
  Priority: ({ priority }) => PRIORITY_NAMES[priority],
  Done: ({ done }) => (done ? 'Yes' : 'No'),
  'Completed at': ({ doneAt }, { timeZone }) => formatTimestamp(doneAt, timeZone),
  Tags: ({ tags }) => tags.map(formatTag).join(', '),
  Notes: ({ notes }) => notes,
  'Duration (minutes)': ({ durationMinutes }) => durationMinutes,
  Reminder: formatReminder,
  Repeat: ({ repeat }) => repeat && describeRepeat(repeat),
  'Repeat rule': ({ repeat }) => repeat?.rule,
  'Repeat start': ({ repeat }) => repeat && `${repeat.startDate} ${repeat.time ?? ''}`.trim(),
  'Repeat after completion': ({ repeat }) => (repeat?.isAfterCompletion ? 'Yes' : ''),
  'Created at': ({ createdAt }, { timeZone }) => formatTimestamp(createdAt, timeZone),
  'Time zone': (task, { timeZone }) => timeZone,
  'Task number': ({ id }, { taskNumbers }) => taskNumbers.get(id),
  'Parent number': ({ parentId }, { taskNumbers }) => taskNumbers.get(parentId),
};

const formatLine = (cells) =>
  Papa.unparse([cells.map((cell) => addFormulaGuards(String(cell ?? '')))]) + LINE_END;

/**
 * Writes tasks as a CSV file in which no cell can run as a formula. The spreadsheet reader reads
 * it back, with times of completion and creation rounded down to the second.
 * @param {object} options
 * @param {object[]} options.tasks Records that are not deleted. Rows are in their manual order.
 * @param {object[]} options.taskLists Records that are not deleted.
 * @param {string} options.timeZone The zone in which times are written.
 * @param {() => Promise<void> | undefined} options.pause Called for each task.
 * @returns {Promise<string>} Text with a byte-order mark, to be saved as UTF-8.
 */
export async function formatTasksCsv({ tasks, taskLists, timeZone, pause }) {
  const sortedTasks = [...tasks].sort(compareTaskPositions);
  await pause();
  const context = {
    timeZone,
    listNames: new Map(taskLists.map(({ id, name }) => [id, name])),
    taskNumbers: new Map(sortedTasks.map(({ id }, index) => [id, index + 1])),
  };
  const formatters = Object.values(CELL_FORMATTERS);
  const lines = [BYTE_ORDER_MARK, formatLine(Object.keys(CELL_FORMATTERS))];
  for (const task of sortedTasks) {
    await pause();
    lines.push(formatLine(formatters.map((formatCell) => formatCell(task, context))));
  }
  return lines.join('');
}
