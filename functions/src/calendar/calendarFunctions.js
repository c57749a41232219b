import { CALENDAR_SYNC, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { recordIdSchema, ServiceError } from '@daysheaf/core';
import { findIanaZone } from '@daysheaf/formats/zoneNames';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import * as v from 'valibot';
import { CONNECTION_SECRET_NAMES } from '../accounts/openConnection.js';
import { getFunctionOptions } from '../callables/functionOptions.js';
import { logError } from '../callables/logError.js';
import { commandSchema } from './commandSchema.js';
import { enqueueAccountSyncs } from './enqueueAccountSyncs.js';
import { runCommand } from './runCommand.js';
import { runWithLease } from './runWithLease.js';
import { syncAccount } from './syncAccount.js';

const timeoutSeconds = CALENDAR_SYNC.timeoutMs / SECOND_MS;
const SYNC_DEFINITION = {
  requiresEntitlement: true,
  secretNames: CONNECTION_SECRET_NAMES,
  // A sync holds an account's events in memory.
  options: { timeoutSeconds, memory: '2GiB', concurrency: 10 },
};
const monthSchema = v.pipe(v.string(), v.regex(/^[1-8]\d{3}-(0[1-9]|1[0-2])$/));

/** Callable that syncs one of the caller's accounts. */
export const syncCalendarAccount = {
  ...SYNC_DEFINITION,
  schema: v.strictObject({
    accountId: recordIdSchema,
    months: v.nullish(
      v.pipe(v.array(monthSchema), v.maxLength(CALENDAR_SYNC.maxRequestMonthCount)),
    ),
    timeZone: v.nullish(v.pipe(v.string(), v.transform(findIanaZone))),
  }),
  async handle(dependencies, { uid, data }) {
    await syncAccount(dependencies, { ...data, uid });
    return {};
  },
};

/** Callable that creates, updates, deletes or replies to an event at its source. */
export const runCalendarCommand = {
  ...SYNC_DEFINITION,
  schema: commandSchema,
  handle: (dependencies, { uid, data }) =>
    runWithLease(dependencies, { uid, accountId: data.accountId }, (lease) =>
      runCommand(dependencies, lease, data),
    ),
};

/**
 * Creates the scheduled function, and the task that it enqueues for each account. A task neither
 * waits for a running sync nor is retried: the next one follows within the schedule's interval.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 */
export function createScheduledSync(dependencies) {
  const schedule = `every ${CALENDAR_SYNC.scheduleIntervalMs / MINUTE_MS} minutes`;
  const taskOptions = getFunctionOptions(dependencies, SYNC_DEFINITION);
  return {
    scheduleAccountSyncs: onSchedule(
      getFunctionOptions(dependencies, { options: { schedule, timeoutSeconds } }),
      () => enqueueAccountSyncs(dependencies),
    ),
    syncAccountTask: onTaskDispatched(
      {
        ...taskOptions,
        retryConfig: { maxAttempts: 1 },
        rateLimits: { maxConcurrentDispatches: taskOptions.maxInstances * taskOptions.concurrency },
      },
      ({ data: { uid, accountId } }) =>
        syncAccount(dependencies, { uid, accountId, maxWaitMs: 0 }).catch((error) => {
          if (!(error instanceof ServiceError)) logError('syncTaskFailed', error);
        }),
    ),
  };
}
