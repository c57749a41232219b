import { isDeepStrictEqual } from 'node:util';
import { getEventFields, ServiceError } from '@daysheaf/core';
import { computeDigest } from '../database/computeDigest.js';
import { assertNoConflict } from './assertNoConflict.js';

const MAX_ATTEMPT_COUNT = 3;

const affectsSeries = ({ target, scope }) => target.recurrenceId !== null && scope !== 'this';

/** Whether `target` names another occurrence, or none, once the command has been applied. */
function displacesTarget(command) {
  const { type, scope, changes = {} } = command;
  if ('rule' in changes) return true;
  return (
    affectsSeries(command) && (type === 'delete' || scope === 'following' || 'times' in changes)
  );
}

async function writeEvent(adapter, stored, command) {
  const { type, scope, changes, response, commandId } = command;
  const { eventId, canEdit } = stored.event;
  const fields = getEventFields(stored.event);
  assertNoConflict(fields, command);
  if (type === 'delete') {
    await adapter.deleteEvent({ stored, scope });
    return null;
  }
  if (type === 'reply') {
    await adapter.replyToEvent({ stored, scope, response });
    return eventId;
  }
  if (!canEdit) throw new ServiceError('readOnly', 'The user may not edit this event.');
  // Repeating a write would notify the guests again.
  if (!affectsSeries(command) && isDeepStrictEqual(fields, { ...fields, ...changes }))
    return eventId;
  return (await adapter.updateEvent({ stored, scope, changes, commandId })).eventId;
}

async function attemptCommand(adapter, command, { calendarId, checkpoint, saveCheckpoint }) {
  const stored = await adapter.readEvent({ calendarId, target: command.target });
  const seriesDigest = stored && computeDigest(String(stored.seriesStart));
  if (checkpoint && checkpoint !== seriesDigest) return null;
  if (!stored && command.type === 'delete' && !affectsSeries(command)) return null;
  if (!stored) throw new ServiceError('notFound', 'The source has no event for target.');
  if (displacesTarget(command)) await saveCheckpoint(seriesDigest);
  return writeEvent(adapter, stored, command);
}

/**
 * Applies a command at the source. Repeating it after a lost response changes nothing more.
 *
 * Field values cannot show whether a series was moved: after a daily series moves by a day, another
 * occurrence has the target's times. Such a command therefore saves a checkpoint before it writes,
 * and its repetition counts a series that no longer matches the checkpoint as already changed.
 * @param {import('../providers/createCalendarAdapter.js').CalendarAdapter} adapter
 * @param {object} command
 * @param {object} options
 * @param {string} options.calendarId The calendar's `externalId`.
 * @param {string} [options.checkpoint] What an earlier run of this command saved.
 * @param {(checkpoint: string) => Promise<unknown>} options.saveCheckpoint
 * @returns {Promise<{eventId: string | null}>}
 */
export async function applyCommand(adapter, command, options) {
  const { type, commandId, fields } = command;
  if (type === 'create') {
    return adapter.createEvent({ calendarId: options.calendarId, commandId, fields });
  }
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return { eventId: await attemptCommand(adapter, command, options) };
    } catch (error) {
      if (error.reason !== 'versionMismatch') throw error;
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw new ServiceError('providerUnavailable', `${attemptCount} writes got status 412.`);
      }
    }
  }
}
