import { findBackupEntries } from '../backup/findBackupEntries.js';
import { readBackup } from '../backup/readBackup.js';
import { createFileError, quoteText } from '../importErrors.js';
import { assertImportCount, assertImportSize } from '../importLimits.js';
import { createSource } from './reading/createSource.js';
import { listEntries, listKeepCompanions } from './reading/listEntries.js';
import { isArchive, openArchive } from './reading/openArchive.js';
import { createEntryFinder } from './reading/paths.js';
import { findReader, readSource } from './reading/readSource.js';
import { assertPlainArchive, explainAttachment } from './reading/unsupportedFiles.js';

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

async function readArchive(bytes, entry, run, { depth, onProgress }) {
  if (depth >= MAX_ARCHIVE_DEPTH) {
    throw createFileError(
      `Archive depth exceeds ${MAX_ARCHIVE_DEPTH}`,
      'This ZIP archive is inside too many others. Unpack it and choose the files inside.',
    );
  }
  const files = await openArchive(bytes, { pause: run.options.pause, totals: run.totals });
  assertPlainArchive(files);
  const entries = await listEntries(files, entry, run.options.pause);
  if (entries.length === 0) throw createFileError('No entries', 'This ZIP archive is empty.');
  await readEntries(entries, run, { depth: depth + 1, onProgress });
}

async function readEntry(entry, run, { findEntry, ...position }) {
  assertImportSize(entry.file.byteCount);
  const bytes = await entry.file.readBytes();
  assertImportSize(bytes.length);
  if (isArchive(bytes)) return readArchive(bytes, entry, run, position);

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
  const findEntry = createEntryFinder(entries);
  for (const [index, entry] of entries.entries()) {
    await run.options.pause();
    const reportPart = (fraction) => onProgress((index + fraction) / entries.length);
    reportPart(0);
    if (run.companionPaths.has(entry.path)) continue;
    const explanation = entries.length > 1 && explainAttachment(entry.extension);
    try {
      if (explanation) run.failures.push({ entry, explanation });
      else await readEntry(entry, run, { findEntry, depth, onProgress: reportPart });
    } catch (error) {
      if (run.abortion) throw run.abortion.error;
      const isRefusal = error.reason === 'invalidFile';
      run.failures.push({
        entry,
        error,
        explanation: isRefusal ? error.details.explanation : UNREADABLE,
      });
    }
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
