import { exceedsByteCount, getByteCount } from '@daysheaf/core';
import { deleteKeys, getKeys, getMany } from './asyncStorageOperations.js';
import { createScopedStorage } from './createScopedStorage.js';
import { createTaskQueue } from './createTaskQueue.js';
import { deleteBackups, rollBackIncompleteWrite, writeAtomically } from './rollbackJournal.js';

// Android stores a row that exceeds its 2 MiB cursor window, but can never read it again.
const MAX_VALUE_BYTES = 2_000_000;
// SQLite's message on Android; the POSIX and Cocoa errors on iOS.
const STORAGE_FULL_PATTERN = /disk is full|No space left|NSCocoaErrorDomain Code=640/;

function assertValueSize(value) {
  if (value !== null && exceedsByteCount(value, MAX_VALUE_BYTES)) {
    const byteCount = getByteCount(value);
    throw new RangeError(`A value has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}.`);
  }
}

/**
 * Creates the storage on AsyncStorage. Operations run one at a time.
 * @returns {import('./createScopedStorage.js').Storage}
 */
export function createStorage() {
  const enqueue = createTaskQueue();
  // True at start and after a failure: only then can an incomplete write exist.
  let needsRecovery = true;

  const runOperation = (operate) =>
    enqueue(async () => {
      if (needsRecovery) await rollBackIncompleteWrite();
      needsRecovery = true;
      const result = await operate();
      needsRecovery = false;
      return result;
    });

  return createScopedStorage({
    getMany: (keys) => runOperation(() => getMany(keys)),
    getKeys: (prefix) => runOperation(() => getKeys(prefix)),
    update: (keys, transform) =>
      runOperation(async () => {
        const changes = transform(await getMany(keys));
        for (const [, value] of changes) assertValueSize(value);
        await writeAtomically(changes);
      }),
    deleteByPrefix: (prefix) =>
      runOperation(async () => {
        await deleteKeys(await getKeys(prefix));
        await deleteBackups();
      }),
    // AsyncStorage's batch methods reject with an array of errors.
    isFullError: (error) =>
      [error].flat().some(({ message }) => STORAGE_FULL_PATTERN.test(message)),
  });
}
