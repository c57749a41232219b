import { getOrCompute } from '@daysheaf/core';
import { createFileError, quoteText } from '../../importErrors.js';
import { findIanaZone } from '../../zoneNames.js';
import { parseTimestamp } from '../parseTimestamp.js';
import { continueSeries } from './continueSeries.js';
import { findStartedDay, readScheduledTime } from './readSchedule.js';

const STARRED_PRIORITY = 3;

const readText = (value) => (typeof value === 'string' ? value.trim() : '');
const listObjects = (value) =>
  Array.isArray(value) ? value.filter((item) => item && typeof item === 'object') : [];

function parseLists(text, fileName) {
  let root;
  try {
    root = JSON.parse(text);
  } catch {
    throw createFileError(
      'text is not valid JSON',
      'This Google Tasks file is incomplete or damaged. Export or download it again.',
    );
  }
  // The Tasks API gives the tasks of one list in the same form.
  const items = listObjects(root.items);
  const isOneList = items.some(({ kind, status }) => kind === 'tasks#task' || status);
  return isOneList ? [{ title: fileName, ...root }] : items;
}

function readDueDay(due, title, context) {
  const timeMs = parseTimestamp(due);
  if (timeMs === undefined) return null;
  const writtenDay = due.slice(0, 10);
  if (due.startsWith('00:00', 11)) return writtenDay;
  const day = findStartedDay(timeMs, context.timeZone);
  if (day) return day;
  context.infer(
    title,
    `Google Tasks’ due dates have no time, so ${quoteText(due)} is read as ${writtenDay}.`,
  );
  return writtenDay;
}

function readTask(item, { listName, timeZone }, context) {
  const title = readText(item.title);
  const scheduledAt = readScheduledTime(item, timeZone);
  const dueDay = readDueDay(readText(item.due), title, context);
  const lines = listObjects(item.links).map(({ description, desc, link }) =>
    [description ?? desc, link].map(readText).filter(Boolean).join(': '),
  );
  if (scheduledAt && dueDay && !scheduledAt.startsWith(dueDay)) lines.push(`Deadline: ${dueDay}`);
  if (item.due && !dueDay) {
    lines.push(`Due: ${item.due}`);
    context.omit(title, 'Its due date could not be read, and is in its notes.');
  }
  return {
    key: readText(item.id),
    parentKey: readText(item.parent),
    listName,
    title,
    notes: [readText(item.notes), ...lines].filter(Boolean).join('\n'),
    priority: item.starred === true ? STARRED_PRIORITY : 0,
    dueAt: scheduledAt ?? dueDay,
    done: item.status === 'completed',
    doneAt: parseTimestamp(item.completed) ?? parseTimestamp(item.updated),
    createdAt: parseTimestamp(item.created),
  };
}

async function readList(list, context) {
  const listName = readText(list.title);
  const recurrences = new Map(listObjects(list.recurrences).map((item) => [item.id, item]));
  const seriesById = new Map();
  function createSeries(id) {
    const recurrence = recurrences.get(id);
    const zoneName = readText(recurrence?.schedule?.time_zone);
    const timeZone = (zoneName && findIanaZone(zoneName)) || context.timeZone;
    return { recurrence, timeZone, tasks: [] };
  }

  for (const item of listObjects(list.items)) {
    await context.pause();
    const title = readText(item.title);
    if (item.deleted === true) context.skip(title || listName, 'It is deleted in Google Tasks.');
    else if (!title) {
      const notes = readText(item.notes);
      context.skip(
        listName,
        `A task has no title.${notes && ` Its notes are ${quoteText(notes)}.`}`,
      );
    } else {
      const seriesId = item.task_recurrence_id;
      const series = seriesId && getOrCompute(seriesById, seriesId, createSeries);
      const task = readTask(
        item,
        { listName, timeZone: series?.timeZone ?? context.timeZone },
        context,
      );
      if (series) series.tasks.push(task);
      context.addTask(task);
    }
  }
  for (const series of seriesById.values()) {
    await context.pause();
    const nextTask = continueSeries(series, context);
    if (nextTask) context.addTask(nextTask);
  }
  for (const [id, { title }] of recurrences) {
    if (!seriesById.has(id)) context.skip(readText(title), 'It is a repeat rule without any task.');
  }
}

/** Adds the tasks of every list in `source`. */
async function readLists(source, context) {
  for (const list of parseLists(source.text, source.name)) await readList(list, context);
}

/** Tests the `kind` field, which Google writes first. */
const isGoogleTasksFile = ({ head }) =>
  /^\s*\{/.test(head) && /"kind"\s*:\s*"tasks#task/.test(head);

/** @type {import('../importTypes.js').ImportReader} */
export const googleTasksReader = {
  id: 'google-tasks',
  label: 'Google Tasks',
  detect: isGoogleTasksFile,
  read: readLists,
};
