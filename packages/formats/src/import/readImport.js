import { findBackupEntries } from '../backup/findBackupEntries.js';
import { readBackup } from '../backup/readBackup.js';
import { createFileError, quoteText } from '../importErrors.js';
import { assertImportCount, assertImportSize } from '../importLimits.js';
import { createSource } from './reading/createSource.js';
import { isTakeoutPart, listEntries, listKeepCompanions } from './reading/listEntries.js';
import { isArchive, openArchive } from './reading/openArchive.js';
import { createEntryFinder } from './reading/paths.js';
import { findReader, readSource } from './reading/readSource.js';
import {
  assertDecodedPath,
  assertPlainArchive,
  explainAttachment,
} from './reading/unsupportedFiles.js';

const MAX_ARCHIVE_DEPTH = 3;
const UNREADABLE = 'This file could not be read, and may be damaged. Export or download it again.';

// A cancellation passes through readers like their own errors, and must not count as a bad file.
function observePause(pause, run) {
  function abort(error) {
    run.abortion ??= { error };
    throw error;
  }
  return () => {
    try {
      return pause()?.catch(abort);
    } catch (error) {
      return abort(error);
    }
  };
}

async function recordFailure(entry, run, read) {
  try {
    await read();
  } catch (error) {
    if (run.abortion) throw run.abortion.error;
    const explanation = error.reason === 'invalidFile' ? error.details.explanation : UNREADABLE;
    run.failures.push({ entry, error, explanation });
  }
}

async function readEntryBytes({ file }) {
  assertImportSize(file.byteCount);
  const bytes = await file.readBytes();
  assertImportSize(bytes.length);
  return bytes;
}

async function listArchiveFiles(bytes, run, depth) {
  if (depth >= MAX_ARCHIVE_DEPTH) {
    throw createFileError(
      `Archive depth exceeds ${MAX_ARCHIVE_DEPTH}`,
      'This ZIP archive is inside too many others. Unpack it and choose the files inside.',
    );
  }
  const files = await openArchive(bytes, { pause: run.options.pause, totals: run.totals });
  assertPlainArchive(files);
  return files;
}

async function readArchive(files, entry, run, { depth, onProgress }) {
  const entries = await listEntries(files, entry, run.options.pause);
  if (entries.length === 0) throw createFileError('No entries', 'This ZIP archive is empty.');
  await readEntries(entries, run, { depth: depth + 1, onProgress });
}

// Takeout spreads the files of one note over its parts, so they are read as one archive.
async function readTakeoutParts(parts, run, position) {
  const fileLists = [];
  for (const part of parts) {
    await recordFailure(part, run, async () => {
      fileLists.push(await listArchiveFiles(await readEntryBytes(part), run, position.depth));
    });
  }
  if (fileLists.length > 0) await readArchive(fileLists.flat(), parts[0], run, position);
}

async function readEntry(entry, run, { findEntry, takeoutParts, ...position }) {
  if (takeoutParts.includes(entry)) {
    return entry === takeoutParts[0] ? readTakeoutParts(takeoutParts, run, position) : undefined;
  }
  assertDecodedPath(entry.path);
  const bytes = await readEntryBytes(entry);
  if (isArchive(bytes)) {
    return readArchive(await listArchiveFiles(bytes, run, position.depth), entry, run, position);
  }

  const source = createSource(entry, bytes);
  const reader = findReader(source);
  if (reader.id === 'google-keep') {
    for (const path of listKeepCompanions(entry)) run.companionPaths.add(path);
  }
  const attachments = [];
  function findFile(path) {
    const attachment = findEntry(entry, path);
    if (!attachment) return null;
    attachments.push(attachment);
    const { fileName: name, file } = attachment;
    return { name, byteCount: file.byteCount, readBytes: () => file.readBytes() };
  }
  const result = await readSource(source, reader, { ...run.options, findFile });
  for (const attachment of attachments) run.usedEntries.add(attachment);
  run.results.push(result);
  run.itemCount += result.itemCount;
}

async function readEntries(entries, run, { depth, onProgress }) {
  const findEntry = await createEntryFinder(entries, run.options.pause);
  const takeoutParts = entries.filter(isTakeoutPart);
  for (const [index, entry] of entries.entries()) {
    await run.options.pause();
    const reportPart = (fraction) => onProgress((index + fraction) / entries.length);
    reportPart(0);
    if (run.companionPaths.has(entry.path)) continue;
    const explanation = entries.length > 1 && explainAttachment(entry.extension);
    const options = { findEntry, takeoutParts, depth, onProgress: reportPart };
    if (explanation) run.failures.push({ entry, explanation });
    else await recordFailure(entry, run, () => readEntry(entry, run, options));
    assertImportCount(run.itemCount, 'items');
  }
}

function createRefusal(failures, files) {
  if (failures.length === 0) {
    return createFileError('files has only hidden files', 'There are no files to import here.');
  }
  const { entry, explanation, error } = failures.find((failure) => failure.error) ?? failures[0];
  const isOnlyChoice = files.length === 1 && entry.file === files[0];
  const introduction =
    failures.length > 1 ? `None of the ${failures.length} files can be imported. ` : '';
  const refusal = createFileError(
    `None of ${failures.length} files can be read`,
    isOnlyChoice ? explanation : `${introduction}${quoteText(entry.fileName)}: ${explanation}`,
  );
  return Object.assign(refusal, { cause: error });
}

/**
 * Reads files and zip archives of any supported format. It stores nothing. A file that cannot be
 * read is named in `skipped`; if that leaves none, or there are too many items, it rejects with
 * `invalidFile` and a sentence for the user in `details.explanation`.
 * @param {import('./importTypes.js').ImportFile[]} files
 * @param {object} options
 * @param {number} options.nowMs
 * @param {string} options.timeZone
 * @param {string} options.languageTag
 * @param {'dayFirst' | 'monthFirst' | null} [options.dateOrder] The answer to `dateQuestion`.
 * @param {import('./importTypes.js').Pause} [options.pause]
 * @param {(fraction: number) => void} [options.onProgress] Called before each file, with 0 to 1.
 * @returns {Promise<import('./importTypes.js').ImportContent>}
 */
export async function readImport(
  files,
  { nowMs, timeZone, languageTag, dateOrder = null, pause = () => {}, onProgress = () => {} },
) {
  const backupEntries = await findBackupEntries(files, pause);
  if (backupEntries) {
    return { backup: await readBackup(backupEntries, { pause, onProgress }), dateQuestion: null };
  }

  const run = {
    results: [],
    failures: [],
    itemCount: 0,
    totals: { byteCount: 0, fileCount: 0 },
    companionPaths: new Set(),
    usedEntries: new Set(),
    abortion: null,
  };
  run.options = { nowMs, timeZone, languageTag, dateOrder, pause: observePause(pause, run) };
  await readEntries(await listEntries(files, null, pause), run, { depth: 0, onProgress });

  const { results } = run;
  const failures = run.failures.filter(({ entry }) => !run.usedEntries.has(entry));
  if (results.length === 0) throw createRefusal(failures, files);
  return {
    files: results,
    nowMs,
    dateQuestion: results.find(({ dateQuestion }) => dateQuestion)?.dateQuestion ?? null,
    inferences: results.flatMap(({ inferences }) => inferences),
    omissions: results.flatMap(({ omissions }) => omissions),
    skipped: [
      ...failures.map(({ entry, explanation }) => ({
        title: entry.segments.join('/'),
        explanation,
      })),
      ...results.flatMap(({ skipped }) => skipped),
    ],
  };
}
