import { TRANSIENT_COMMAND_REASONS } from '@daysheaf/config';
import { computeFieldDigests } from './computeFieldDigests.js';

/**
 * What a retry needs to complete or undo a write of a series. The target cannot tell it: after a
 * daily series moves by a day, another occurrence has the target's times.
 * @typedef {object} Checkpoint
 * @property {'unsent' | 'unknown' | 'rejected' | 'written'} outcome Of the plan's `commit`.
 * @property {string} version Of the series before the write.
 * @property {Record<string, string>} oldDigests Of the series' fields before the write.
 * @property {Record<string, string>} newDigests Empty when the write deletes the series.
 * @property {object[]} exceptions
 * @property {string} [tailKey] The idempotency key of a split's new series.
 * @property {number} [headLengthMs] From the series' start to the split.
 */

/** Tests whether an error ends a command, so that no retry follows with its `commandId`. */
export const isRefusal = ({ reason }) =>
  Boolean(reason) && ![...TRANSIENT_COMMAND_REASONS, 'versionMismatch'].includes(reason);

/** Saves the checkpoint of a command, and keeps it in `context` for the next attempt. */
export async function updateCheckpoint(context, changes) {
  context.checkpoint = { ...context.checkpoint, ...changes };
  await context.saveCheckpoint(context.checkpoint);
}

/**
 * Completes a write whose `commit` has succeeded. A refusal now gets one more attempt and is not
 * reported, since the user's "Try again" would move the series a second time.
 */
export async function restoreExceptions({ adapter, calendarId, command, checkpoint }) {
  const { exceptions } = checkpoint;
  const { eventId } = command.target;
  for (let attemptCount = 0; exceptions.length > 0 && attemptCount < 2; attemptCount += 1) {
    try {
      return await adapter.restoreExceptions({ calendarId, eventId, exceptions });
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  }
}

/**
 * Runs a plan that changes a series, with a checkpoint before each step. A split creates its tail
 * before it ends the head, so that an interruption loses no occurrence.
 * @returns {Promise<string | null>} The id of the edited series; null after a deletion.
 */
export async function writeSeries(context, { stored: { event, series }, plan, tailKey }) {
  // The commit of an earlier attempt can still arrive at the source.
  const isUnknown = context.checkpoint?.outcome === 'unknown';
  await updateCheckpoint(context, {
    outcome: plan.createTail && !isUnknown ? 'unsent' : 'unknown',
    version: series.version,
    oldDigests: computeFieldDigests(series.fields),
    newDigests: computeFieldDigests(plan.newFields),
    exceptions: plan.exceptions ?? [],
    tailKey: plan.createTail && tailKey,
    headLengthMs: Date.parse(event.recurrenceId) - Date.parse(series.fields.times.start),
  });
  const tailId = await plan.createTail?.();
  if (tailId) await updateCheckpoint(context, { outcome: 'unknown' });
  await plan.commit().catch(async (error) => {
    const isRejected = isRefusal(error) || error.reason === 'versionMismatch';
    if (isRejected && !isUnknown) await updateCheckpoint(context, { outcome: 'rejected' });
    throw error;
  });
  await updateCheckpoint(context, { outcome: 'written' });
  await restoreExceptions(context);
  return context.command.type === 'delete' ? null : (tailId ?? event.eventId);
}
