import { TRANSIENT_COMMAND_REASONS, UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { selectUsableAccount } from '../accounts/accountSelectors.js';
import { trackRequest } from '../requests/requestsSlice.js';
import { findCreatingCommand, isUnanswered } from './commandQueue.js';
import { updateCommands } from './commandThunks.js';

// Another tab can have cancelled the command or stored its answer.
const updateUnansweredCommand = (id, changes) =>
  updateCommands((commands) =>
    commands.map((command) =>
      command.id === id && isUnanswered(command) ? { ...command, ...changes } : command,
    ),
  );

async function requestOutcome({ functionsClient }, command, commands) {
  const { id, accountId, functionName, timeoutMs, creates, dependsOn } = command;
  let { data } = command;
  if (dependsOn) {
    const createdId = findCreatingCommand(commands, dependsOn)?.createdId;
    if (!createdId) return { status: 'refused', reason: 'dependencyRefused', details: {} };
    data = JSON.parse(JSON.stringify(data), (key, value) =>
      value === dependsOn ? createdId : value,
    );
  }
  try {
    const request = { ...data, commandId: id, accountId };
    const result = await functionsClient.call(functionName, request, { timeoutMs });
    return { status: 'answered', createdId: creates && result[creates.resultKey] };
  } catch (error) {
    if (!error.reason || TRANSIENT_COMMAND_REASONS.includes(error.reason)) throw error;
    return { status: 'refused', reason: error.reason, details: error.details };
  }
}

/**
 * Sends an account's stored commands in order. Each is marked as sent before its first call.
 * @param {string} accountId
 * @param {AbortSignal} signal Aborted when this tab no longer leads.
 * @returns {Function} A thunk that rejects when a command has to be retried. If one is held for
 *   Undo, it resolves to the remaining milliseconds.
 */
export function sendCommands(accountId, signal) {
  return async (dispatch, getState, { services }) => {
    while (!signal.aborted && services.networkMonitor.isOnline()) {
      const account = selectUsableAccount(getState(), accountId);
      const { commands } = getState().accountData;
      const command = commands.find(
        (other) => other.accountId === accountId && isUnanswered(other),
      );
      if (!command || !account || account.status === 'needsReauth') return;

      if (command.status === 'queued') {
        // A longer remainder means that the device's clock was set back.
        const remainingMs = command.heldUntil - services.clock.now();
        if (remainingMs > 0 && remainingMs <= UNDO_TIMEOUT_MS) return remainingMs;
        await dispatch(updateUnansweredCommand(command.id, { status: 'sent' }));
        continue;
      }
      await dispatch(
        trackRequest({ name: 'command', id: accountId }, async () => {
          const outcome = await requestOutcome(services, command, commands);
          await dispatch(updateUnansweredCommand(command.id, outcome));
        }),
      );
    }
  };
}
