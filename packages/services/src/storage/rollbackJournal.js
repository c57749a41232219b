import { deleteKeys, getKeys, getMany, writeChanges } from './asyncStorageOperations.js';

// Scope names are URI-encoded, so no scope's key starts with `#`.
const JOURNAL_KEY = '#journal';
const BACKUP_PREFIX = '#backup/';

const getBackupKey = (key) => BACKUP_PREFIX + key;

async function copyValues(sourceKeys, targetKeys) {
  const values = await getMany(sourceKeys);
  await writeChanges(targetKeys.map((key, index) => [key, values[index]]));
}

/**
 * Writes all changes or, after `rollBackIncompleteWrite`, none. AsyncStorage has no such call:
 * `multiSet` is not atomic on iOS, and deletions are a separate batch on both platforms.
 * @param {[string, string | null][]} changes
 */
export async function writeAtomically(changes) {
  if (changes.length <= 1) return writeChanges(changes);
  const keys = changes.map(([key]) => key);
  const backupKeys = keys.map(getBackupKey);
  await copyValues(keys, backupKeys);
  await writeChanges([[JOURNAL_KEY, JSON.stringify(keys)]]);
  await writeChanges(changes);
  // Deleting the journal commits the write, so a later failure must not be reported as its own.
  await deleteKeys([JOURNAL_KEY]);
  await deleteKeys(backupKeys).catch(() => {});
}

/** Restores the values that an interrupted `writeAtomically` replaced. */
export async function rollBackIncompleteWrite() {
  const [journal] = await getMany([JOURNAL_KEY]);
  if (journal !== null) {
    const keys = JSON.parse(journal);
    await copyValues(keys.map(getBackupKey), keys);
    await deleteKeys([JOURNAL_KEY]);
  }
  await deleteBackups();
}

/** Deletes the backups that earlier writes left behind. */
export async function deleteBackups() {
  await deleteKeys(await getKeys(BACKUP_PREFIX));
}
