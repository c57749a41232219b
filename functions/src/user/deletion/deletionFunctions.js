import { ACCOUNT_DELETION, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import * as v from 'valibot';
import { CONNECTION_SECRET_NAMES } from '../../accounts/openConnection.js';
import { getFunctionOptions } from '../../callables/functionOptions.js';
import { logError } from '../../callables/logError.js';
import { readPages } from '../../database/readPages.js';
import { getDeletionMarkerReference, SERVER_COLLECTIONS } from '../../database/references.js';
import { appleGrantSchema } from './appleTokens.js';
import { finishDeletion, removeAccess, startDeletion } from './runDeletion.js';

const SECRET_NAMES = [...CONNECTION_SECRET_NAMES, 'signInKey', 'applePrivateKey'];
const SWEEP_PAGE_SIZE = 100;
const SCHEDULE_OPTIONS = {
  schedule: `every ${ACCOUNT_DELETION.sweepIntervalMs / MINUTE_MS} minutes`,
};
const TASK_OPTIONS = {
  timeoutSeconds: 540,
  memory: '512MiB',
  // The retries end before the next sweep, and fall within the lifetime of an Apple code.
  retryConfig: { maxAttempts: 4, minBackoffSeconds: 30 },
  rateLimits: { maxConcurrentDispatches: 10 },
};

const enqueueDeletion = ({ taskQueue }, uid) =>
  taskQueue
    .enqueue('deleteAccountTask', { uid })
    .catch((error) => logError('deletionEnqueueFailed', error));

/** Callable that deletes the caller's account. Once the marker is written, it cannot fail. */
export const deleteAccount = {
  schema: v.strictObject({ appleGrant: v.nullish(appleGrantSchema) }),
  secretNames: SECRET_NAMES,
  options: { timeoutSeconds: ACCOUNT_DELETION.callTimeoutMs / SECOND_MS },
  async handle(dependencies, { uid, authTimeMs, data: { appleGrant } }) {
    await startDeletion(dependencies, { uid, authTimeMs, appleGrant });
    // Running these now frees the address for a new account, and redeems Apple's code in time.
    await removeAccess(dependencies, uid).catch((error) => logError('deletionFailed', error));
    await enqueueDeletion(dependencies, uid);
    return {};
  },
};

/** Callable that tells a device without a valid session whether its account was deleted. */
export const getAccountStatus = {
  schema: v.strictObject({ uid: v.pipe(v.string(), v.regex(/^[\dA-Za-z][\w-]{0,127}$/)) }),
  allowsSignedOut: true,
  async handle({ firestore }, { data: { uid } }) {
    return { isDeleted: (await getDeletionMarkerReference(firestore, uid).get()).exists };
  },
};

async function enqueueDeletions(dependencies) {
  const jobs = dependencies.firestore.collection(SERVER_COLLECTIONS.accountDeletions).select();
  for await (const page of readPages(jobs, SWEEP_PAGE_SIZE)) {
    await Promise.all(page.map(({ id }) => enqueueDeletion(dependencies, id)));
  }
}

/**
 * Creates the task that finishes a deletion, and the sweep that resumes one whose task was never
 * enqueued or has used its retries.
 * @param {import('../../createFunctions.js').Dependencies} dependencies
 */
export function createScheduledDeletion(dependencies) {
  return {
    scheduleAccountDeletions: onSchedule(
      getFunctionOptions(dependencies, { options: SCHEDULE_OPTIONS }),
      () => enqueueDeletions(dependencies),
    ),
    deleteAccountTask: onTaskDispatched(
      getFunctionOptions(dependencies, { secretNames: SECRET_NAMES, options: TASK_OPTIONS }),
      ({ data: { uid } }) =>
        finishDeletion(dependencies, uid).catch((error) => {
          logError('deletionFailed', error);
          // The framework logs the message, and that of `error` can name a document.
          throw new Error('The deletion is unfinished.');
        }),
    ),
  };
}
