import { ServiceError } from '@daysheaf/core';
import { Mutex } from 'async-mutex';

/**
 * Creates the mutable, non-serialisable companion of a store, which thunks receive as `runtime`.
 * @param {{storage: object}} services
 * @returns {object}
 */
export function createRuntime({ storage }) {
  return {
    deviceScope: storage.openScope('device'),
    /** Serialises restoring, signing in and signing out. */
    sessionMutex: new Mutex(),
    /** Serialises reads of the device calendar, so that an older one never finishes last. */
    deviceCalendarMutex: new Mutex(),
    /** The signed-in user's `Replica`. */
    replica: null,
    /** The signed-in user's `AccountStorage`. */
    accountStorage: null,
    /** Serialises the syncs of each connected account. */
    accountSyncMutexes: new Map(),
    /** The `SyncScheduler`, while this tab leads. */
    syncScheduler: null,
    /** The files of `offerImportFiles`, with the `replica` for which they were picked. */
    offeredImport: null,
    /** `{holders, restartUserWork, stop}` while the background work runs. */
    backgroundWork: null,
  };
}

/**
 * @param {object} runtime
 * @returns {import('./persistence/Replica.js').Replica} Throws `unauthenticated` when signed out.
 */
export function getReplica({ replica }) {
  if (!replica) throw new ServiceError('unauthenticated', 'No user is signed in.');
  return replica;
}

/**
 * @param {object} runtime
 * @returns {import('./accounts/AccountStorage.js').AccountStorage} Throws as `getReplica` does.
 */
export function getAccountStorage(runtime) {
  getReplica(runtime);
  return runtime.accountStorage;
}
