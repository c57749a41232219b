import { calendarCollection, getLocalDate, getOrCompute, noteCollection } from '@daysheaf/core';
import { formatCalendarFile } from '../icalendar/formatCalendarFile.js';
import { formatTasksCsv } from '../import/tables/formatTasksCsv.js';
import { quoteText } from '../importErrors.js';
import { BACKUP_COLLECTIONS } from './backupFormat.js';
import { BackupWriter } from './BackupWriter.js';
import { createCounts, formatCount, getRecordKind } from '../countRecords.js';
import { createPathAllocator } from './createPathAllocator.js';
import { formatReadme } from './formatReadme.js';
import { writeNotes } from './writeNotes.js';
import { ZipWriter } from './ZipWriter.js';

/**
 * @typedef {object} ExportSource
 * @property {Record<string, object[]>} records For each of `BACKUP_COLLECTIONS`, its records with
 *   those in Trash, without purged ones and without a `detachedField`.
 * @property {(collection: string, records: object[]) => Promise<object[]>} readWholeRecords Their
 *   current versions with that field, unless they are purged by now or damaged.
 * @property {string[]} unreadableIds Those that `readWholeRecords` has found damaged.
 * @property {(variant: {imageId: string, keyId: string | null}) => Promise<string | null>} readImage
 *   The variant's content, or null if it cannot be read.
 * @property {() => boolean} isServerUnreachable Whether that is why `readImage` gave null.
 * @property {boolean} isPartial Whether the device has yet to receive the whole account.
 * @property {number} syncProblemCount Rejected edits and invalid records.
 */

/**
 * @typedef {object} ExportContext
 * @property {ExportSource} source
 * @property {(path: string, format: () => Promise<string>) => Promise<void>} addCopy Adds a file
 *   for other apps. If `format` fails, the export goes on, since the backup has the content.
 * @property {BackupWriter} backup
 * @property {import('../import/importTypes.js').Pause} pause
 * @property {(stepCount: number) => void} advance Reports progress.
 * @property {string} timeZone
 */

/**
 * @typedef {object} ExportSummary
 * @property {number} byteCount
 * @property {Record<string, number>} counts By kind, without Trash, and `lockedNotes`.
 * @property {string[]} warnings What the zip lacks, for the user.
 */

const OTHER_CALENDAR = { ...calendarCollection.defaults, id: 'other', name: 'Other events' };

const listLive = (records) => records.filter(({ deleted }) => !deleted);

async function writeRecords({ source, backup, advance }, { name, detachedField }) {
  for (const record of source.records[name]) {
    const wholeRecords = detachedField ? await source.readWholeRecords(name, [record]) : [record];
    for (const wholeRecord of wholeRecords) await backup.addRecord(name, wholeRecord);
    advance(1);
  }
}

// An event whose calendar is deleted stays reachable in the app, so it gets a file too.
async function writeCalendars({ source, addCopy, pause, advance }) {
  const allocatePath = createPathAllocator();
  const calendars = listLive(source.records.calendars);
  const groups = new Map(calendars.map((calendar) => [calendar.id, { calendar, events: [] }]));
  for (const event of listLive(source.records.events)) {
    const calendarId = groups.has(event.calendarId) ? event.calendarId : null;
    const createGroup = () => ({ calendar: OTHER_CALENDAR, events: [] });
    getOrCompute(groups, calendarId, createGroup).events.push(event);
  }
  for (const { calendar, events } of groups.values()) {
    const path = allocatePath({ directory: 'Calendars', title: calendar.name, extension: '.ics' });
    await addCopy(path, () => formatCalendarFile({ calendar, events, pause }));
    advance(events.length);
  }
}

async function writeTasks({ source: { records }, addCopy, pause, advance, timeZone }) {
  const tasks = listLive(records.tasks);
  const taskLists = listLive(records.taskLists);
  await addCopy('Tasks.csv', () => formatTasksCsv({ tasks, taskLists, timeZone, pause }));
  advance(tasks.length);
}

function listWarnings(source, omissions) {
  const { isPartial, isServerUnreachable, syncProblemCount, unreadableIds } = source;
  const { missingImageCount, failedPaths } = omissions;
  const imageCause = isServerUnreachable()
    ? 'this device doesn’t have, as Daysheaf couldn’t be reached. Export again when you’re online'
    : 'couldn’t be found. Another of your devices may still need to sync';
  return [
    isPartial &&
      'This device hasn’t finished its first sync, so the export has only what has arrived so far. Export again once Daysheaf has synced.',
    missingImageCount > 0 &&
      `The export lacks ${formatCount(missingImageCount, 'note image')} that ${imageCause}.`,
    syncProblemCount > 0 &&
      `The export lacks ${formatCount(syncProblemCount, 'change')} that couldn’t be synced. The sync status lists what is affected.`,
    unreadableIds.length > 0 &&
      `The export lacks ${formatCount(unreadableIds.length, 'note')} that this device couldn’t read. Export again once Daysheaf has synced.`,
    failedPaths.length > 0 &&
      `${formatCount(failedPaths.length, 'file')} for other apps couldn’t be written, starting with ${quoteText(failedPaths[0])}. The backup has that content.`,
  ].filter(Boolean);
}

function countLiveRecords(records) {
  const counts = createCounts();
  for (const { name } of BACKUP_COLLECTIONS) {
    counts[getRecordKind(name)] += listLive(records[name]).length;
  }
  return { ...counts, lockedNotes: listLive(records.notes).filter(({ locked }) => locked).length };
}

/**
 * Writes an account as the zip that docs/export.md describes.
 * @param {ExportSource} source
 * @param {object} options
 * @param {(bytes: Uint8Array) => void} options.write Receives the zip in chunks.
 * @param {import('../import/importTypes.js').Pause} options.pause
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {number} options.nowMs
 * @param {string} options.timeZone
 * @returns {Promise<ExportSummary>}
 */
export async function writeExport(source, { write, pause, onProgress, nowMs, timeZone }) {
  const counts = countLiveRecords(source.records);
  const totalStepCount = Object.values(source.records).reduce(
    (sum, { length }) => sum + length,
    counts.tasks + counts.events + 1,
  );
  let doneStepCount = 0;
  function advance(stepCount) {
    doneStepCount += stepCount;
    onProgress?.(doneStepCount / totalStepCount);
  }

  const zip = new ZipWriter({ write, pause, nowMs });
  const backup = new BackupWriter(zip, pause);
  const failedPaths = [];
  async function addCopy(path, format) {
    let text;
    try {
      text = await format();
    } catch (error) {
      if (error.reason === 'cancelled') throw error;
      failedPaths.push(path);
      return;
    }
    await zip.addFile(path, text);
  }
  const context = { source, addCopy, backup, pause, advance, timeZone };
  for (const collection of BACKUP_COLLECTIONS) {
    if (collection !== noteCollection) await writeRecords(context, collection);
  }
  const { imageCount, missingImageCount } = await writeNotes(context);
  await writeCalendars(context);
  await writeTasks(context);

  const warnings = listWarnings(source, { missingImageCount, failedPaths });
  await backup.end({ exportedAt: nowMs, missingImageCount, isPartial: source.isPartial });
  await zip.addFile(
    'README.txt',
    formatReadme({ exportDate: getLocalDate(nowMs, timeZone), warnings }),
  );
  zip.end();
  advance(1);
  return { byteCount: zip.byteCount, counts: { ...counts, images: imageCount }, warnings };
}
