import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@daysheaf/config';
import {
  floorToDay,
  formatDuration,
  formatEventTime,
  formatUtcTime,
  getZoneConverter,
  hasDueTime,
} from '@daysheaf/core';
import { parseDuration } from '../../icalendar/timeValues.js';
import { createFileError, readOptional } from '../../importErrors.js';
import { findIanaZone } from '../../zoneNames.js';
import { createNoteDraft } from '../notes/createNoteDraft.js';
import { renderMarkdown } from '../notes/markdown/renderMarkdown.js';
import { describeDueAt } from '../taskTimes.js';
import { getCellKey, parseBoolean, parseKey, parseNumber, splitTags } from './cellValues.js';
import { convertTickTickRule } from './convertTickTickRule.js';
import { createDateReader, getValueInstantMs } from './createDateReader.js';
import { createTaskDraft } from './createTaskDraft.js';
import { defineColumns, findLayout } from './findLayout.js';
import { readTable } from './readTable.js';

const FORMAT = {
  ...defineColumns({
    folderName: 'Folder Name',
    listName: 'List Name',
    title: 'Title',
    kind: 'Kind',
    tags: 'Tags',
    content: 'Content',
    isChecklist: 'Is Check list',
    startDate: 'Start Date',
    dueDate: 'Due Date',
    reminder: 'Reminder',
    repeat: 'Repeat',
    priority: 'Priority',
    status: 'Status',
    createdAt: 'Created Time',
    doneAt: 'Completed Time',
    order: 'Order',
    timeZone: 'Timezone',
    isAllDay: 'Is All Day',
    isFloating: 'Is Floating',
    section: 'Column Name',
    sectionOrder: 'Column Order',
    viewMode: 'View Mode',
    id: 'taskId',
    parentId: 'parentId',
    projectKind: 'projectKind',
  }),
  isHeader: (columns) =>
    ['listName', 'title'].every((field) => field in columns) &&
    ['folderName', 'isChecklist', 'isAllDay'].some((field) => field in columns),
};

const PREAMBLE_PATTERN = /^"?Date: \d{4}-\d\d-\d\d\+0000\W+Version: \d/;
const DATE_FIELDS = ['startDate', 'dueDate', 'createdAt', 'doneAt'];
const PRIORITIES = new Map(Object.entries({ 0: 0, 1: 1, 3: 2, 5: 3, p1: 3, p2: 2, p3: 1, p4: 0 }));
const ABANDONED_STATUS = -1;
const CHECKLIST_PATTERN = /^([▫▪])\uFE0F? ?/gm;
const ATTACHMENT_PATTERN = /!\[\w*\]\([\da-f]{24}\//;
const EASTERNMOST_OFFSET_MS = 13 * HOUR_MS;

const convertChecklist = (content, [openMark, doneMark]) =>
  content.replace(CHECKLIST_PATTERN, (_, mark) => (mark === '▫' ? openMark : doneMark));

// An all-day date is midnight in the row's zone, and a floating time is its wall-clock time.
function convertDate(value, values, context) {
  if (value.timeMs === null) return formatEventTime(value.dateMs, true);
  const rowZone = findIanaZone(values.timeZone);
  const timeZone = rowZone ?? context.timeZone;
  const instantMs = getValueInstantMs(value, timeZone);
  const localMs = getZoneConverter({ timeZone }).toLocalMs(instantMs);
  const isMidnight = localMs === floorToDay(localMs);
  if (parseBoolean(values.isAllDay) ?? isMidnight) {
    const isZoneKnown = rowZone || isMidnight || value.offsetMs === null;
    return formatEventTime(isZoneKnown ? localMs : instantMs + EASTERNMOST_OFFSET_MS, true);
  }
  const isFloating = parseBoolean(values.isFloating);
  return formatUtcTime(isFloating ? getZoneConverter(context).toEpochMs(localMs) : instantMs);
}

function setDates(draft, values, readDate, context) {
  const [startAt, dueAt] = [
    ['Start date', values.startDate],
    ['Due date', values.dueDate],
  ].map(([name, text]) => {
    const value = readDate(text);
    if (!value) draft.keepUnused(name, text);
    return value && convertDate(value, values, context);
  });
  draft.task.dueAt = dueAt ?? startAt;
  if (!startAt || !dueAt || startAt === dueAt) return;
  const minutes = Math.round((Date.parse(dueAt) - Date.parse(startAt)) / MINUTE_MS);
  if (
    hasDueTime(startAt) &&
    hasDueTime(dueAt) &&
    minutes > 0 &&
    minutes <= LIMITS.taskDurationMinutes
  ) {
    Object.assign(draft.task, { dueAt: startAt, durationMinutes: minutes });
  } else {
    const startText = describeDueAt(startAt, context.timeZone);
    draft.keepUnused('Start date', startText, 'is a second date, and a task has one');
  }
}

function setRepeat(draft, text, { timeZone }) {
  if (!text) return;
  const { rule, isExact } = convertTickTickRule(text) ?? {};
  if (!rule || !draft.setRule(rule, { timeZone })) {
    draft.keepUnused('Repeat', text, 'is not a way in which a task can repeat');
  } else if (!isExact) {
    draft.keepUnused('Repeat', text, 'is applied without skipping holidays or weekends');
  }
}

function parseOffsetMs(trigger) {
  const duration = readOptional(() => parseDuration(trigger.replace(/^TRIGGER:/i, '')));
  return duration ? duration.nominalMs + duration.exactMs : null;
}

function describeOffset(offsetMs, { dueAt }) {
  const formatSpan = (spanMs) => formatDuration(Math.round(Math.abs(spanMs) / MINUTE_MS));
  if (dueAt && !hasDueTime(dueAt)) {
    const dayCount = -floorToDay(offsetMs) / DAY_MS;
    const time = formatEventTime(offsetMs, false).slice(11, 16);
    return dayCount > 0 ? `${dayCount} day${dayCount > 1 ? 's' : ''} before, at ${time}` : time;
  }
  return offsetMs === 0
    ? 'on time'
    : `${formatSpan(offsetMs)} ${offsetMs < 0 ? 'before' : 'after'}`;
}

function setReminders(draft, text) {
  let isSet = false;
  for (const trigger of text.split(/[\s,]+/).filter(Boolean)) {
    const offsetMs = parseOffsetMs(trigger);
    if (offsetMs === null) {
      draft.keepUnused('Reminder', trigger);
    } else if (!isSet && draft.setReminder(offsetMs)) {
      isSet = true;
    } else {
      const reason = isSet ? 'is a second one, and a task has one' : 'cannot be set for this task';
      draft.keepUnused('Reminder', describeOffset(offsetMs, draft.task), reason);
    }
  }
}

function readInstantMs(text, values, readDate, context) {
  const value = readDate(text);
  return value
    ? getValueInstantMs(value, findIanaZone(values.timeZone) ?? context.timeZone)
    : undefined;
}

function addTask({ values, extras }, readDate, context) {
  const status = parseNumber(values.status);
  const priority = PRIORITIES.get(parseKey(values.priority.toLowerCase()));
  const hasSection = values.section && !/^not sectioned$/i.test(values.section);
  const draft = createTaskDraft(
    {
      key: parseKey(values.id),
      parentKey: parseKey(values.parentId),
      listName: [values.folderName, values.listName].filter(Boolean).join(' / '),
      title: values.title,
      notes: convertChecklist(values.content, ['☐ ', '☑ ']),
      priority: priority ?? 0,
      done: Boolean(status),
      doneAt: readInstantMs(values.doneAt, values, readDate, context),
      createdAt: readInstantMs(values.createdAt, values, readDate, context),
      tags: [...splitTags(values.tags), ...(hasSection ? [values.section] : [])],
      reminderMinutes: null,
    },
    context,
  );
  if (priority === undefined) draft.keepUnused('Priority', values.priority);
  if (status === null) draft.keepUnused('Status', values.status);
  if (status === ABANDONED_STATUS) draft.keepUnused('Status', 'Won’t do', 'is imported as done');
  setDates(draft, values, readDate, context);
  setRepeat(draft, values.repeat, context);
  setReminders(draft, values.reminder);
  if (ATTACHMENT_PATTERN.test(values.content)) {
    context.omit(values.title, 'Its attachments are not in TickTick’s backup.');
  }
  for (const { name, text } of extras) draft.keep(name, text);
  draft.submit();
}

async function addNote({ values, extras }, readDate, context) {
  const draft = createNoteDraft(context);
  const markdown = convertChecklist(values.content, ['- [ ] ', '- [x] ']);
  await draft.appendHtml(await renderMarkdown(markdown, context.pause, draft.omit));
  const date = readDate(values.dueDate);
  await draft.appendProperties([
    ['Tags', splitTags(values.tags).join(', ')],
    [
      'Date',
      date ? describeDueAt(convertDate(date, values, context), context.timeZone) : values.dueDate,
    ],
    ...extras.map(({ name, text }) => [name, text]),
  ]);
  if (values.reminder || values.repeat) draft.omit('A note has no reminder or repeat.');
  draft.submit({
    folderPath: [values.folderName, values.listName].filter(Boolean),
    title: values.title,
    createdAt: readInstantMs(values.createdAt, values, readDate, context),
  });
}

/** Reads the tasks and notes of all lists. */
async function readBackup(source, context) {
  const layout = findLayout(source, FORMAT);
  if (!layout) {
    throw createFileError(
      'The TickTick preamble is not followed by a header',
      'This TickTick backup is cut off before its first task. Export it again.',
    );
  }
  const rows = await readTable(source, layout, { ...FORMAT, pause: context.pause });
  const readDate = await createDateReader(rows, DATE_FIELDS, source, context);
  for (const row of rows) {
    await context.pause();
    if (getCellKey(row.values.kind) === 'note') await addNote(row, readDate, context);
    else addTask(row, readDate, context);
  }
}

/** @type {import('../importTypes.js').ImportReader} */
export const tickTickReader = {
  id: 'ticktick-csv',
  label: 'TickTick',
  /** The preamble identifies a backup that is cut off before its header. */
  detect: (source) => findLayout(source, FORMAT) !== null || PREAMBLE_PATTERN.test(source.head),
  read: readBackup,
};
