import { getOrCompute } from '@daysheaf/core';
import { Mutex } from 'async-mutex';
import { mayBeApplied } from '../../commands/commandQueue.js';
import { selectCommands } from '../../commands/commandSelectors.js';
import { MAIL_COMMAND_FUNCTION } from '../commandEffects.js';
import { hasSameItems } from '../messageLists.js';
import { applyCommandToResults } from './results.js';

/** @type {(state: object) => object[]} The queue's marks and moves, oldest first. */
export const selectMailCommands = (state) =>
  selectCommands(state).filter(({ functionName }) => functionName === MAIL_COMMAND_FUNCTION);

/**
 * Publishes the commands whose effects are predicted. A settled command leaves the queue in every
 * tab at once, so each tab predicts it until its own folders and results reflect it.
 * @param {import('../MailSession.js').MailSession} session
 * @returns {() => void} Stops this.
 */
export function followCommands(session) {
  const mutexesByAccount = new Map();
  const settledIds = new Set();
  let queuedCommands = [];

  function retireCommand(command) {
    const mailbox = session.getMailbox(command.accountId);
    const earlierRequests = [...mailbox.resultRequests];
    settledIds.add(command.id);
    getOrCompute(mutexesByAccount, command.accountId, () => new Mutex()).runExclusive(async () => {
      await Promise.allSettled([mailbox.reload(), ...earlierRequests]);
      settledIds.delete(command.id);
      session.publish({
        results: applyCommandToResults(session.getState(), command),
        commands: session.state.commands.filter(({ id }) => id !== command.id),
      });
    });
  }

  return session.subscribe([selectCommands], () => {
    const formerCommands = queuedCommands;
    queuedCommands = selectMailCommands(session.getState());
    const queuedIds = new Set(queuedCommands.map(({ id }) => id));
    formerCommands
      .filter((command) => mayBeApplied(command) && !queuedIds.has(command.id))
      .forEach(retireCommand);

    // A command keeps its first object, so that a change of its status renders nothing.
    const publishedCommands = session.state.commands;
    const commandsById = new Map(publishedCommands.map((command) => [command.id, command]));
    const commands = [
      ...publishedCommands.filter(({ id }) => settledIds.has(id)),
      ...queuedCommands
        .filter(({ status }) => status !== 'refused')
        .map((command) => commandsById.get(command.id) ?? command),
    ];
    if (!hasSameItems(commands, publishedCommands)) session.publish({ commands });
  });
}
