import { HOUR_MS, LIMITS, TRASH_PURGE_INTERVAL_MS } from '@daysheaf/config';
import { recordIdSchema } from '@daysheaf/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import * as v from 'valibot';
import { getFunctionOptions } from '../callables/functionOptions.js';
import { logError } from '../callables/logError.js';
import { enqueuePurge, enqueuePurges } from './enqueuePurges.js';
import { PURGED_COLLECTION_NAMES } from './purgedCollections.js';
import { purgeExpiredRecords } from './purgeExpiredRecords.js';
import { hasDependentRecords } from './purgeOrphans.js';
import { purgeRecords } from './purgeRecords.js';

const SCHEDULE_OPTIONS = {
  schedule: `every ${TRASH_PURGE_INTERVAL_MS / HOUR_MS} hours`,
  timeoutSeconds: 1_800,
};
const TASK_OPTIONS = {
  timeoutSeconds: 540,
  memory: '1GiB',
  concurrency: 10,
  retryConfig: { maxAttempts: 1 },
  rateLimits: { maxConcurrentDispatches: 50 },
};

const versionSchema = v.strictObject({
  collection: v.picklist(PURGED_COLLECTION_NAMES),
  id: recordIdSchema,
  revision: v.pipe(v.number(), v.integer()),
});

/** Callable that purges the named versions of the caller's deleted records. */
export const emptyTrash = {
  schema: v.strictObject({
    versions: v.pipe(v.array(versionSchema), v.maxLength(LIMITS.purgeRecordCount)),
  }),
  async handle(dependencies, { uid, data }) {
    await purgeRecords(dependencies, uid, data.versions);
    // Thousands of dependent records would exceed the timeout of the call.
    if (data.versions.some(({ collection }) => hasDependentRecords(collection))) {
      await enqueuePurge(dependencies, uid);
    }
    return {};
  },
};

/**
 * Creates the scheduled function, and the task that it enqueues for each user. A task that fails or
 * times out is continued by the next run of the schedule.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 */
export function createScheduledPurge(dependencies) {
  return {
    scheduleTrashPurges: onSchedule(
      getFunctionOptions(dependencies, { options: SCHEDULE_OPTIONS }),
      () => enqueuePurges(dependencies),
    ),
    purgeTrashTask: onTaskDispatched(
      getFunctionOptions(dependencies, { options: TASK_OPTIONS }),
      ({ data: { uid } }) =>
        purgeExpiredRecords(dependencies, uid).catch((error) => {
          if (error.reason !== 'accountDeleted') logError('purgeTaskFailed', error);
        }),
    ),
  };
}
