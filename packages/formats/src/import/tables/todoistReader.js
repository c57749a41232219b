import { DAY_MS, MINUTE_MS } from '@daysheaf/config';
import { quoteText } from '../../importErrors.js';
import { findIanaZone } from '../../zoneNames.js';
import { describeDueAt } from '../taskTimes.js';
import { getCellKey, parseNumber } from './cellValues.js';
import { createDateReader, formatDueAt } from './createDateReader.js';
import { createScheduleReader } from './createScheduleReader.js';
import { createTaskDraft } from './createTaskDraft.js';
import { defineColumns, findLayout } from './findLayout.js';
import { readTable } from './readTable.js';

const FORMAT = {
  ...defineColumns({
    type: 'TYPE',
    content: 'CONTENT',
    description: 'DESCRIPTION',
    priority: 'PRIORITY',
    indent: 'INDENT',
    author: 'AUTHOR',
    responsible: 'RESPONSIBLE',
    date: 'DATE|DUE_DATE',
    language: 'DATE_LANG|DUE_DATE_LANG',
    timeZone: 'TIMEZONE',
    duration: 'DURATION',
    durationUnit: 'DURATION_UNIT',
    deadline: 'DEADLINE',
    deadlineLanguage: 'DEADLINE_LANG',
    isCollapsed: 'IS_COLLAPSED',
  }),
  isHeader: (columns) =>
    'type' in columns && 'content' in columns && ('indent' in columns || 'priority' in columns),
};

const PRIORITIES = [undefined, 3, 2, 1, 0];
const LABEL_PATTERN = /(?:^|\s)@([^\s@]+)(?=\s|$)/g;
const ATTACHMENT_PATTERN = /\[\[file (\{[^\n]{0,5000}?\})\]\]/g;
const HEADING_PREFIX = '* ';

function splitLabels(content) {
  const title = content.replace(LABEL_PATTERN, '').trim() || content;
  return { title, labels: [...content.matchAll(LABEL_PATTERN)].map(([, label]) => label) };
}

function replaceAttachments(text, title, context) {
  return text.replace(ATTACHMENT_PATTERN, (token, json) => {
    try {
      const { file_name: name = 'Attachment', file_url: url = '' } = JSON.parse(json);
      const explanation = `The attachment ${quoteText(String(name))} is not in the export. Its link is in the task’s notes.`;
      context.omit(title, explanation);
      return `${name} ${url}`.trim();
    } catch {
      return token;
    }
  });
}

async function setDates(draft, values, { readSchedule, context }) {
  const timeZone = findIanaZone(values.timeZone) ?? context.timeZone;
  for (const [name, text, language] of [
    ['Due date', values.date, values.language],
    ['Deadline', values.deadline, values.deadlineLanguage],
  ]) {
    if (!text) continue;
    const schedule = await readSchedule(text, timeZone);
    if (!schedule) {
      const isEnglish = /^(?:en|$)/i.test(language);
      draft.keepUnused(name, text, isEnglish ? undefined : 'is not in English');
    } else if (draft.task.dueAt) {
      const dueText = schedule.inference ? text : describeDueAt(schedule.dueAt, timeZone);
      draft.keepUnused(name, dueText, 'is a second date, and a task has one');
    } else {
      draft.setSchedule(schedule);
    }
  }
}

function createDraft({ values, extras }, fields, context) {
  const { title, labels } = splitLabels(values.content);
  const isHeading = title.startsWith(HEADING_PREFIX);
  const priority = PRIORITIES[parseNumber(values.priority.replace(/^p/i, ''))];
  const draft = createTaskDraft(
    {
      ...fields,
      title: isHeading ? title.slice(HEADING_PREFIX.length) : title,
      notes: values.description,
      priority: priority ?? 0,
      tags: [...labels, ...fields.tags],
    },
    context,
  );
  if (isHeading) draft.infer('It had no checkbox in Todoist, and becomes an ordinary task.');
  if (priority === undefined) draft.keepUnused('Priority', values.priority);
  const duration = parseNumber(values.duration);
  const unitMs = /^day/i.test(values.durationUnit) ? DAY_MS : MINUTE_MS;
  if (duration === null) draft.keepUnused('Duration', values.duration);
  else if (duration > 0) draft.task.durationMinutes = Math.round((duration * unitMs) / MINUTE_MS);
  draft.keep('Assigned to', values.responsible.replace(/ \(\d+\)$/, ''));
  for (const { name, text } of extras) draft.keep(name, text);
  return draft;
}

function addComment(draft, { content, date }, { readDate, context }) {
  if (!content) return;
  if (!draft) {
    context.skip(content, 'It is a comment on a project or section, and lists have no notes.');
    return;
  }
  const { timeZone } = context;
  const value = readDate(date);
  const dateText = value ? ` (${describeDueAt(formatDueAt(value, timeZone), timeZone)})` : '';
  draft.addComment(`Comment${dateText}: ${replaceAttachments(content, draft.task.title, context)}`);
}

/** Reads one project, whose name is that of the file. */
async function readProject(source, context) {
  const { pause } = context;
  const rows = await readTable(source, findLayout(source, FORMAT), { ...FORMAT, pause });
  const readDate = await createDateReader(rows, ['date', 'deadline'], source, context);
  const readers = { readDate, readSchedule: createScheduleReader(readDate, context), context };
  // A backup adds the project's id to its name.
  const listName = source.name.replace(/ \[\w{6,}\]$/, '');
  let sectionTags = [];
  let ancestors = [];
  let draft = null;

  for (const row of rows) {
    await pause();
    const { type, content, description, indent } = row.values;
    const kind = getCellKey(type) || 'task';
    if (kind === 'note') {
      addComment(draft, row.values, readers);
    } else if (kind === 'section') {
      draft?.submit();
      [draft, ancestors, sectionTags] = [null, [], content ? [content] : []];
      if (description) {
        context.omit(
          content,
          `A section becomes a tag, without its description ${quoteText(description)}.`,
        );
      }
    } else if (kind === 'task') {
      draft?.submit();
      const level = parseNumber(indent) ?? 1;
      while (ancestors.at(-1)?.level >= level) ancestors.pop();
      const key = String(row.number);
      const parentKey = ancestors.at(-1)?.key;
      draft = createDraft(
        row,
        { key, parentKey, listName, tags: parentKey ? [] : sectionTags },
        context,
      );
      ancestors.push({ level, key });
      await setDates(draft, row.values, readers);
    } else if (kind !== 'meta') {
      context.skip(content || type, `Row ${row.number} has the unknown type ${quoteText(type)}.`);
    }
  }
  draft?.submit();
}

/** @type {import('../importTypes.js').ImportReader} */
export const todoistReader = {
  id: 'todoist-csv',
  label: 'Todoist',
  /** Accepts the current columns, the nine old ones and those of templates. */
  detect: (source) => findLayout(source, FORMAT) !== null,
  read: readProject,
};
