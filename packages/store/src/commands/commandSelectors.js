import { createSelector } from '@reduxjs/toolkit';
import { CALENDAR_COMMAND_FUNCTION } from '../calendar/provider/commandEffects.js';
import { isUnanswered, sendsMail } from './commandQueue.js';

const isUnapplied = (command) => isUnanswered(command) || command.status === 'refused';

/** @type {(state: object) => import('./commandQueue.js').Command[]} The queue, oldest first. */
export const selectCommands = createSelector(
  [(state) => state.accountData.commands, (state) => state.accountData.unsavedCommands],
  (commands, unsavedCommands) => [
    ...commands,
    ...unsavedCommands.filter(({ id }) => !commands.some((command) => command.id === id)),
  ],
);

/**
 * @param {object} state
 * @returns {number} The commands that the server has not answered.
 */
export function selectPendingCommandCount(state) {
  return selectCommands(state).filter(isUnanswered).length;
}

/**
 * @param {object} state
 * @param {string} accountId
 * @returns {number} The pending and refused commands that disconnecting the account would discard.
 */
export function selectUnsentCommandCount(state, accountId) {
  return selectCommands(state)
    .filter((command) => command.accountId === accountId)
    .filter(isUnapplied).length;
}

/**
 * @param {object} state
 * @returns {number} The pending edits of records, the images to upload, and the pending or refused
 *   commands other than those that send mail.
 */
export function selectUnsentChangeCount(state) {
  return (
    state.replica.pendingCount +
    state.noteImages.pendingCount +
    selectCommands(state).filter((command) => isUnapplied(command) && !sendsMail(command)).length
  );
}

/**
 * Creates the selector of a callable's commands that were refused for good, until the user retries
 * or discards them.
 * @param {string} functionName
 * @returns {(state: object) => {id: string, accountId: string, reason: string, details: object,
 *   summary: object}[]}
 */
export function createRefusedCommandsSelector(functionName) {
  return createSelector([selectCommands], (commands) =>
    commands
      .filter((command) => command.functionName === functionName && command.status === 'refused')
      .map(({ id, accountId, reason, details, summary }) => ({
        id,
        accountId,
        reason,
        details,
        summary,
      })),
  );
}

/** Selects the refused changes to events. */
export const selectRefusedCommands = createRefusedCommandsSelector(CALENDAR_COMMAND_FUNCTION);
