import { parseDuration } from '@daysheaf/core';
import { findIanaZone } from '../../zoneNames.js';
import {
  getCellKey,
  isBlank,
  parseBoolean,
  parseKey,
  parseNumber,
  splitTags,
} from './cellValues.js';
import { createDateReader, getValueInstantMs } from './createDateReader.js';
import { createScheduleReader } from './createScheduleReader.js';
import { createTaskDraft, formatDetail } from './createTaskDraft.js';
import { parseCellDate } from './parseCellDate.js';
import { readTable } from './readTable.js';
import { setTaskSchedule } from './setTaskSchedule.js';
import { TASK_COLUMNS } from './taskColumns.js';

const DATE_FIELDS = ['dueDate', 'startDate', 'doneAt', 'createdAt', 'reminderDate', 'done'];
const PRIORITY_PATTERNS = [
  /^(?:|0|p?4|none|no|normale?|nopriority)$/,
  /^(?:p?3|c|l|low|verylow|lowest|minor|niedrig|basse|faible|baja|laag)$/,
  /^(?:p?2|b|m|med|medium|mid|mittel|moyenne|media|gemiddeld)$/,
  /^(?:p?1|p0|a|h|high|veryhigh|highest|urgent|critical|important|hoch|haute|alta|hoog)$/,
];
const DONE_PATTERN =
  /^(?:done|completed?|finished|closed|resolved|erledigt|terminee?|faite?|hecho|completad[ao]|completat[ao]|concluid[ao]|voltooid|klaar)$/;
const OPEN_PATTERN =
  /^(?:open|todo|notstarted|notdone|incomplete|pending|needsaction|new|offen|nichtbegonnen)$/;

function setPriority(draft, text) {
  // In "1 - High", the word decides.
  const key = getCellKey(parseKey(text)).replace(/^p?\d(?=[a-z]{3})/, '');
  const priority = /^!{1,3}$/.test(text)
    ? text.length
    : PRIORITY_PATTERNS.findIndex((pattern) => pattern.test(key));
  // A symbol has no key, but it is not an empty cell.
  if (priority > 0) draft.task.priority = priority;
  else if (priority < 0 || !key) draft.keepUnused('Priority', text);
}

function parseStatus(text) {
  const key = getCellKey(text);
  if (DONE_PATTERN.test(key)) return true;
  return OPEN_PATTERN.test(key) ? false : parseBoolean(text);
}

// Outlook writes 100 per cent as 1.000.
function parsePercentage(text, hasWholePercentages) {
  const number = parseNumber(text.replace(/ ?%$/, ''));
  const isFraction = number !== null && !hasWholePercentages && !text.endsWith('%');
  return isFraction ? Math.round(number * 100) : number;
}

function setCompletion(draft, values, readInstantMs, { hasWholePercentages }) {
  // A column named "Completed" can hold the date.
  const isDateInFlag = parseStatus(values.done) === null && !values.doneAt;
  const doneAt = readInstantMs(isDateInFlag ? values.done : values.doneAt);
  const percentage = parsePercentage(values.percentage, hasWholePercentages);
  const statedDone = parseStatus(values.done) ?? parseStatus(values.status);
  const done = statedDone ?? (doneAt !== undefined || percentage === 100);
  Object.assign(draft.task, { done, doneAt });
  if (parseStatus(values.done) === null && !(isDateInFlag && doneAt)) {
    draft.keepUnused('Done', values.done);
  }
  if (doneAt === undefined) draft.keepUnused('Completed', values.doneAt);
  if (parseStatus(values.status) !== done) draft.keep('Status', values.status);
  if (percentage === null) draft.keep('Progress', values.percentage);
  else if (percentage > 0 && !done) draft.keep('Progress', `${percentage}%`);
}

function setDuration(draft, text) {
  const minutes = parseDuration(parseKey(text).replace(/^(\d+:\d\d):00$/, '$1'));
  if (minutes === null) draft.keepUnused('Duration', text);
  else if (minutes > 0) draft.task.durationMinutes = minutes;
}

function isTotalsRow({ values: { title, ...otherValues }, extras }) {
  if (!/^(?:(?:grand)?totals?|sum|summe)$/.test(getCellKey(title))) return false;
  const texts = [...Object.values(otherValues), ...extras.map(({ text }) => text)].filter(Boolean);
  return texts.length > 0 && texts.every((text) => parseNumber(text) !== null);
}

async function surveyRows(rows, { nowMs, pause }) {
  const keysByName = new Map();
  let hasOnlyMidnights = true;
  let hasNumericPriority = false;
  let hasWholePercentages = false;
  for (const { number, values } of rows) {
    await pause();
    if (values.id) keysByName.set(parseKey(values.id), String(number));
    if (!keysByName.has(values.title)) keysByName.set(values.title, String(number));
    hasOnlyMidnights &&= !parseCellDate(values.dueDate, nowMs)?.timeMs;
    hasNumericPriority ||= parseNumber(values.priority) > 0;
    hasWholePercentages ||= parseNumber(values.percentage) > 1;
  }
  return { keysByName, hasOnlyMidnights, hasNumericPriority, hasWholePercentages };
}

async function addTask(row, table, context) {
  const { values, extras, number } = row;
  const timeZone = findIanaZone(values.timeZone) ?? context.timeZone;
  function readInstantMs(text) {
    const value = table.readDate(text);
    return value ? getValueInstantMs(value, timeZone) : undefined;
  }
  const draft = createTaskDraft(
    {
      key: String(number),
      parentKey: values.parent ? table.keysByName.get(parseKey(values.parent)) : undefined,
      listName: table.defaultListName ?? values.list,
      title: values.title,
      notes: values.notes,
      tags: splitTags(values.tags),
      createdAt: readInstantMs(values.createdAt),
    },
    context,
  );
  setPriority(draft, values.priority);
  setCompletion(draft, values, readInstantMs, table);
  setDuration(draft, values.duration);
  await setTaskSchedule(draft, values, table, timeZone);
  if (!findIanaZone(values.timeZone)) draft.keepUnused('Time zone', values.timeZone);
  if (draft.task.createdAt === undefined) draft.keepUnused('Created', values.createdAt);
  if (!draft.task.parentKey) draft.keepUnused('Parent', values.parent, 'is not in the file');
  for (const { name, text } of extras.filter(table.isInformative)) draft.keep(name, text);
  draft.submit();
}

/**
 * Adds a task for each row of a table of `TASK_COLUMNS`.
 * @param {import('../importTypes.js').ImportSource} source
 * @param {import('./findLayout.js').TableLayout} layout
 * @param {import('../importTypes.js').ImportContext} context
 * @param {object} options Those of `readTable`, and:
 * @param {(cell: {name: string, text: string}) => boolean} [options.isInformative] Whether a cell
 *   of an unknown column belongs in the notes.
 * @param {boolean} [options.hasExactTimes] Otherwise, due dates that all end in 00:00 are dates.
 */
export async function readTaskTable(source, layout, context, options) {
  const { isInformative = ({ text }) => !isBlank(text), hasExactTimes, ...tableOptions } = options;
  const { pause } = context;
  const rows = await readTable(source, layout, { ...TASK_COLUMNS, ...tableOptions, pause });
  const readDate = await createDateReader(rows, DATE_FIELDS, source, context);
  const { hasOnlyMidnights, hasNumericPriority, ...survey } = await surveyRows(rows, context);
  if (hasNumericPriority) {
    context.infer(
      source.fileName,
      'Its priorities are numbers, read as 1 high, 2 medium, 3 low and 4 none.',
    );
  }
  const table = {
    readDate,
    readSchedule: createScheduleReader(readDate, context),
    ...survey,
    hasOnlyMidnights: hasOnlyMidnights && !hasExactTimes,
    defaultListName: 'list' in layout.columnIndexes ? null : source.name,
    isInformative,
  };
  for (const row of rows) {
    await pause();
    const { title, notes, ...otherValues } = row.values;
    if (row === rows.at(-1) && isTotalsRow(row)) {
      context.skip(title, `Row ${row.number} holds totals, not a task.`);
      continue;
    }
    if (title || notes) {
      await addTask(row, table, context);
      continue;
    }
    // A sheet has a row of unticked checkboxes for each line that is still free.
    const texts = [...Object.values(otherValues), ...row.extras.map(formatDetail)].filter(
      (text) => text && parseBoolean(text) !== false,
    );
    if (texts.length > 0) context.skip(texts.join(', '), `Row ${row.number} has no title.`);
  }
}
