import { UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { getAccountStorage } from '../runtime.js';
import { findCreatingCommand } from './commandQueue.js';
import { selectCommands } from './commandSelectors.js';

/** @typedef {import('./commandQueue.js').Command} Command */

/**
 * @param {(commands: Command[]) => Command[]} transform Runs in a storage transaction.
 * @returns {Function} A thunk.
 */
export function updateCommands(transform) {
  return async (dispatch, getState, { runtime }) =>
    getAccountStorage(runtime).update(({ commands }) => ({ commands: transform(commands) }));
}

/**
 * @param {(command: Command) => boolean} isRemoved
 * @returns {Function} A thunk.
 */
export function removeCommands(isRemoved) {
  return updateCommands((commands) => commands.filter((command) => !isRemoved(command)));
}

function cancelCommand(id) {
  return updateCommands((commands) => {
    const command = commands.find((candidate) => candidate.id === id);
    if (command?.status !== 'queued' && command?.status !== 'refused') {
      throw new ServiceError('alreadySent', 'The command has left the device.');
    }
    return commands.filter((other) => other !== command);
  });
}

/**
 * Appends a command to its account's queue. It shows at once, and resolves when it is stored.
 * @param {object} request `accountId`, `functionName`, `data`, `timeoutMs`, `summary` and `creates`
 *   of a `Command`, and:
 * @param {string} [request.targetId] The id in `data` that can be provisional.
 * @param {boolean} [request.isUndoable] Holds the command for `UNDO_TIMEOUT_MS`.
 * @param {number} [request.holdMs] Holds it for this long instead.
 * @returns {Function} A thunk that resolves to `{id, undoThunk}`. Only a held command has the latter.
 */
export function enqueueCommand({ targetId, isUndoable, ...content }) {
  return async (dispatch, getState, { services, runtime }) => {
    const command = { ...content, id: services.idGenerator.createId(), status: 'queued' };
    const holdMs = content.holdMs ?? (isUndoable ? UNDO_TIMEOUT_MS : 0);
    if (holdMs) command.heldUntil = services.clock.now() + holdMs;
    if (targetId && findCreatingCommand(selectCommands(getState()), targetId)) {
      command.dependsOn = targetId;
    }
    await getAccountStorage(runtime).appendCommand(command);
    return { id: command.id, undoThunk: holdMs ? cancelCommand(command.id) : null };
  };
}

/**
 * Ends Undo for every held command, since a phone can suspend the app before its timers fire.
 * @returns {Function} A thunk.
 */
export function releaseHeldCommands() {
  return async (dispatch, getState) => {
    if (!selectCommands(getState()).some(({ heldUntil }) => heldUntil)) return;
    await dispatch(updateCommands((commands) => commands.map(({ heldUntil, ...rest }) => rest)));
  };
}

/**
 * Replaces a refused command with a new one that has the same content.
 * @param {{id: string, overwrite?: boolean}} request `overwrite` skips the check for changes at
 *   the source.
 * @returns {Function} A thunk.
 */
export function retryCommand({ id, overwrite }) {
  return (dispatch, getState, { services }) =>
    dispatch(
      updateCommands((commands) => {
        const command = commands.find((candidate) => candidate.id === id);
        if (command?.status !== 'refused') return commands;
        const { reason, details, ...content } = command;
        const data = overwrite && content.data.base ? { ...content.data, base: {} } : content.data;
        const retry = { ...content, data, id: services.idGenerator.createId(), status: 'queued' };
        if (retry.queuedAt) retry.queuedAt = services.clock.now();
        return [...commands.filter((other) => other !== command), retry];
      }),
    );
}

/**
 * Deletes a refused command.
 * @param {string} id
 * @returns {Function} A thunk.
 */
export function discardCommand(id) {
  return removeCommands((command) => command.id === id && command.status === 'refused');
}
