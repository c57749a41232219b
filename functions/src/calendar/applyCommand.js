import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getEventFields, ServiceError } from '@daysheaf/core';
import { assertNoConflict } from './assertNoConflict.js';
import { resumeSeriesWrite } from './resumeSeriesWrite.js';
import { isRefusal, writeSeries } from './writeSeries.js';

const MAX_ATTEMPT_COUNT = 3;

const affectsSeries = ({ target, scope }) => target.recurrenceId !== null && scope !== 'this';

// Outlook removes a declined meeting. A series can outlast the target of its deletion.
const removesTarget = (command) =>
  command.response === 'declined' || (command.type === 'delete' && !affectsSeries(command));

async function writeEvent(context) {
  const { adapter, command, calendarId, checkpoint } = context;
  const { type, target, scope, changes = {}, response } = command;
  const stored = await adapter.readEvent({ calendarId, target });
  if (!stored && removesTarget(command)) return null;
  if (!stored) throw new ServiceError('notFound', 'The source has no event for target.');
  const fields = getEventFields(stored.event);
  assertNoConflict(fields, command);
  if (type === 'reply') {
    await adapter.replyToEvent({ stored, scope, response });
    return target.eventId;
  }
  if (type === 'update') {
    if (!stored.event.canEdit) throw new ServiceError('readOnly', 'event.canEdit is false.');
    // Repeating a write would notify the guests again.
    const isApplied = isDeepStrictEqual(fields, { ...fields, ...changes });
    if (isApplied && !affectsSeries(command)) return target.eventId;
  }
  const tailKey = checkpoint?.tailKey ?? randomUUID();
  const plan = await (type === 'delete'
    ? adapter.planDeletion({ stored, scope })
    : adapter.planUpdate({ stored, scope, changes, tailKey }));
  if (stored.series && (affectsSeries(command) || 'rule' in changes)) {
    return writeSeries(context, { stored, plan, tailKey });
  }
  await plan.commit();
  return type === 'delete' ? null : target.eventId;
}

async function attemptCommand(context) {
  const { adapter, calendarId, command } = context;
  const { type, commandId, fields } = command;
  if (type === 'create') return adapter.createEvent({ calendarId, commandId, fields });
  const earlierResult = await resumeSeriesWrite(context, { canReuseTail: true });
  try {
    return earlierResult ?? { eventId: await writeEvent(context) };
  } catch (error) {
    const result = isRefusal(error) && (await resumeSeriesWrite(context, { canReuseTail: false }));
    if (!result) throw error;
    return result;
  }
}

/**
 * Applies a command at the source. Repeating it after a transient failure completes it once, and a
 * refusal leaves nothing of it at the source.
 * @param {import('../providers/createCalendarAdapter.js').CalendarAdapter} adapter
 * @param {object} command
 * @param {object} options
 * @param {string} options.calendarId The calendar's `externalId`.
 * @param {import('./writeSeries.js').Checkpoint} [options.checkpoint] What an earlier run saved.
 * @param {(checkpoint: object) => Promise<unknown>} options.saveCheckpoint
 * @returns {Promise<{eventId: string | null}>}
 */
export async function applyCommand(adapter, command, options) {
  const context = { ...options, adapter, command };
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptCommand(context);
    } catch (error) {
      if (error.reason !== 'versionMismatch') throw error;
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw new ServiceError('providerUnavailable', `${attemptCount} writes got status 412.`);
      }
    }
  }
}
