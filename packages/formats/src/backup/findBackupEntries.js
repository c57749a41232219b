import { LIMITS } from '@daysheaf/config';
import { createMemoryFile, isArchive, openLargeArchive } from '../import/reading/openArchive.js';
import { isSystemPath, splitPath } from '../import/reading/paths.js';
import { BACKUP_FILE_PATTERN } from './backupFormat.js';

const ZIP_NAME_PATTERN = /\.zip$/i;
const UNREADABLE_REASONS = ['invalidFile', 'fileUnreadable'];

async function listEntries(files, directory, pause) {
  const entries = [];
  for (const file of files) {
    const segments = splitPath(file.name);
    const path = [...directory, ...segments].join('/');
    const { byteCount } = file;
    if (!isSystemPath(segments)) {
      entries.push({ path, byteCount, readBytes: () => file.readBytes() });
    }
    await pause();
  }
  return entries;
}

const hasBackup = (entries) => entries.some(({ path }) => BACKUP_FILE_PATTERN.test(path));

async function listArchiveEntries(file, pause) {
  if (!file.readRange && file.byteCount > LIMITS.importFileBytes) return [];
  const rangeFile = file.readRange ? file : createMemoryFile(await file.readBytes());
  if (!isArchive(await rangeFile.readRange(0, Math.min(4, rangeFile.byteCount)))) return [];
  return listEntries(await openLargeArchive(rangeFile, pause), splitPath(file.name), pause);
}

/**
 * Looks for a backup among picked files and inside picked zips, of which it reads only the
 * directory. The import limits do not apply, since an export can be of any size.
 * @param {import('../import/importTypes.js').ImportFile[]} files With `readRange` if they are large.
 * @param {import('../import/importTypes.js').Pause} pause
 * @returns {Promise<import('./readBackup.js').Entry[] | null>} All files, with the entries of each
 *   backup's zip in its place. Null if there is no backup.
 */
export async function findBackupEntries(files, pause) {
  const entryLists = [];
  for (const file of files) {
    const isOnlyFile = files.length === 1;
    let archiveEntries = [];
    try {
      if (isOnlyFile || ZIP_NAME_PATTERN.test(file.name)) {
        archiveEntries = await listArchiveEntries(file, pause);
      }
    } catch (error) {
      // The ordinary import explains a damaged zip, unless it would refuse it for its size.
      const isUnreadable = UNREADABLE_REASONS.includes(error.reason);
      if (!isUnreadable || (isOnlyFile && file.byteCount > LIMITS.importFileBytes)) throw error;
    }
    entryLists.push(
      hasBackup(archiveEntries) ? archiveEntries : await listEntries([file], [], pause),
    );
  }
  const entries = entryLists.flat();
  return hasBackup(entries) ? entries : null;
}
