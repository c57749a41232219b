import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { COLLECTIONS, pickFields } from '@daysheaf/core';
import { getDocumentText } from '@daysheaf/core/notes';
import { planImport, readImport } from '@daysheaf/formats/files';
import { DateTime, IANAZone } from 'luxon';

const USAGE =
  'Usage: node dev/inspect.js import FILE… [--zone ZONE] [--now ISO] [--date-order dayFirst|monthFirst]';
const OPTIONS = {
  zone: { type: 'string', default: 'UTC' },
  now: { type: 'string' },
  'date-order': { type: 'string' },
};
const EMPTY_ACCOUNT = { getRecord: () => undefined, listRecords: () => [] };
const TASK_FIELD_NAMES = [
  'title',
  'notes',
  'priority',
  'dueAt',
  'repeat',
  'done',
  'durationMinutes',
  'reminderMinutes',
  'reminderTime',
];

function parseArguments(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { zone, now, 'date-order': dateOrder = null } = values;
  if (positionals.length === 0) throw new Error(USAGE);
  if (!IANAZone.isValidZone(zone)) throw new Error(`--zone '${zone}' is not an IANA time zone`);
  if (![null, 'dayFirst', 'monthFirst'].includes(dateOrder)) {
    throw new Error(`--date-order '${dateOrder}' is neither dayFirst nor monthFirst`);
  }
  const nowMs = now === undefined ? Date.now() : DateTime.fromISO(now, { zone }).toMillis();
  if (Number.isNaN(nowMs)) throw new Error(`--now '${now}' is not an ISO 8601 time`);
  return { paths: positionals, options: { nowMs, timeZone: zone, languageTag: 'en', dateOrder } };
}

async function listFiles(path, name = basename(resolve(path))) {
  const stats = await stat(path);
  if (!stats.isDirectory()) {
    return [
      { name, byteCount: stats.size, readBytes: async () => new Uint8Array(await readFile(path)) },
    ];
  }
  const names = (await readdir(path)).sort();
  return (
    await Promise.all(names.map((child) => listFiles(join(path, child), `${name}/${child}`)))
  ).flat();
}

const formatTime = (timeMs) => (typeof timeMs === 'number' ? new Date(timeMs).toISOString() : null);

// Links between records are shown as names, since ids are generated.
function formatRecords(records) {
  const namesById = new Map(records.map(({ id, fields }) => [id, fields.name ?? fields.title]));
  const getName = (id) => namesById.get(id) ?? null;
  const formatAll = (name, format) =>
    records
      .filter(({ collection }) => collection === name)
      .map((record) => format({ ...COLLECTIONS[name].defaults, ...record.fields }, record));
  return {
    tasks: formatAll('tasks', (task, { createdAt }) => ({
      ...pickFields(task, TASK_FIELD_NAMES),
      tags: task.tags.map(({ id }) => id),
      list: getName(task.listId),
      parent: getName(task.parentId),
      doneAt: formatTime(task.doneAt),
      createdAt: formatTime(createdAt),
    })),
    notes: formatAll('notes', (note, { createdAt, updatedAt }) => ({
      title: note.title,
      text: note.locked ? null : getDocumentText(JSON.parse(note.body)),
      folder: getName(note.folderId),
      pinned: note.pinned,
      imageCount: note.imageIds.length,
      createdAt: formatTime(createdAt),
      editedAt: formatTime(updatedAt === undefined ? null : note.editedAt),
    })),
    events: formatAll('events', ({ calendarId, externalId: _externalId, title, ...event }) => ({
      title,
      ...event,
      calendar: getName(calendarId),
    })),
  };
}

const listBackupRecords = (backup) =>
  [...backup.records].flatMap(([collection, records]) =>
    records
      .filter(({ deleted }) => !deleted)
      .map((record) => ({
        ...record,
        collection,
        fields: pickFields(record, Object.keys(COLLECTIONS[collection]?.fields ?? {})),
      })),
  );

/**
 * Lists what importing files or directories into an empty account would store. Inferred values and
 * parts that are not carried over go to standard error.
 * @param {string[]} args
 * @returns {Promise<{format: string, tasks: object[], notes: object[], events: object[],
 *   skippedRecords: {title: string, explanation: string}[]}>} Several formats are joined by commas.
 */
export async function inspectImport(args) {
  const { paths, options } = parseArguments(args);
  const files = (await Promise.all(paths.map((path) => listFiles(path)))).flat();
  const content = await readImport(files, options);
  if (content.backup) {
    const records = formatRecords(listBackupRecords(content.backup));
    return { format: 'daysheaf-backup', ...records, skippedRecords: [] };
  }
  if (content.dateQuestion) {
    const { fileName, text, dayFirstDate, monthFirstDate } = content.dateQuestion;
    throw new Error(
      `The dates in '${fileName}' are ambiguous: '${text}' is ${dayFirstDate} with --date-order dayFirst, or ${monthFirstDate} with --date-order monthFirst`,
    );
  }
  const plan = await planImport(content, EMPTY_ACCOUNT);
  for (const { title, explanation } of plan.inferences)
    console.error(`Inferred '${title}': ${explanation}`);
  for (const { title, explanation } of plan.omissions)
    console.error(`Changed '${title}': ${explanation}`);
  return {
    format: [...new Set(content.files.map(({ formatId }) => formatId))].join(','),
    ...formatRecords(plan.records),
    skippedRecords: plan.skipped,
  };
}
