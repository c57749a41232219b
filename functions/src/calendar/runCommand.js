import { ServiceError } from '@daysheaf/core';
import { applyCommand } from './applyCommand.js';
import { openCommandProgress } from './commandProgress.js';
import { openSyncContext } from './openSyncContext.js';
import { publishSync } from './publishSync.js';
import { getFailureChanges } from './syncAccount.js';
import { syncCalendar } from './syncCalendar.js';
import { isRefusal } from './writeSeries.js';

// Each of these shows that the cache or the account's status is outdated.
const OUTDATED_CACHE_REASONS = ['conflict', 'notFound', 'needsReauth'];
// Retrying these would block the device's later commands without end.
const PERMANENT_SYNC_REASONS = ['notFound', 'readOnly', 'responseTooLarge'];

/**
 * Applies a command at most once, then syncs its calendar, so that the cache holds its effect.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {import('./runWithLease.js').Lease} lease
 * @param {object} command
 * @returns {Promise<{eventId: string | null}>}
 */
export async function runCommand(dependencies, lease, command) {
  const { account, state, references } = lease;
  const [calendarSnapshot, progressSnapshot] = await dependencies.firestore.getAll(
    references.getCalendar(command.calendarId),
    references.getCommand(command.commandId),
  );
  const calendar = calendarSnapshot.data();
  const progress = openCommandProgress(lease, progressSnapshot, dependencies.clock.now());
  let { result } = progress;
  async function rejectCommand(error) {
    if (isRefusal(error)) await progressSnapshot.ref.delete();
    throw error;
  }
  if (calendar?.accountId !== account.id) {
    const message = 'calendarId names no calendar of this account.';
    return result ?? rejectCommand(new ServiceError('notFound', message));
  }
  if (!result && !calendar.writable) {
    return rejectCommand(new ServiceError('readOnly', 'The calendar is read-only.'));
  }
  // Every retry would send the refused password again, which can lock the account at the provider.
  if (account.status === 'needsReauth') {
    throw new ServiceError('needsReauth', 'The account must be reconnected.');
  }

  const context = await openSyncContext(dependencies, lease, state);
  async function updateCache() {
    const calendarResult = await syncCalendar(context, calendar, state.calendars[calendar.id]);
    const { failureReason } = calendarResult.fields;
    const accountChanges = failureReason === 'needsReauth' ? getFailureChanges(failureReason) : {};
    await publishSync(dependencies, lease, { accountChanges, results: [calendarResult] });
    return failureReason;
  }

  if (!result) {
    result = await applyCommand(context.adapter, command, {
      calendarId: calendar.externalId,
      checkpoint: progress.checkpoint,
      saveCheckpoint: progress.saveCheckpoint,
    }).catch(async (error) => {
      if (OUTDATED_CACHE_REASONS.includes(error.reason)) await updateCache();
      return rejectCommand(error);
    });
    await progress.saveResult(result);
  }
  const failureReason = await updateCache();
  if (!failureReason || PERMANENT_SYNC_REASONS.includes(failureReason)) return result;
  throw new ServiceError(
    'providerUnavailable',
    `The sync after the command gave ${failureReason}.`,
  );
}
