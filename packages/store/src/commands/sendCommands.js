import { TRANSIENT_COMMAND_REASONS } from '@daysheaf/config';
import { selectUsableAccount } from '../accounts/accountSelectors.js';
import { trackRequest } from '../requests/requestsSlice.js';
import { getAccountStorage } from '../runtime.js';
import {
  findCreatingCommand,
  getQueueKey,
  getRemainingHoldMs,
  isUnanswered,
} from './commandQueue.js';
import { updateCommands } from './commandThunks.js';
import { readCommandData } from './readCommandData.js';

// Another tab can have cancelled the command or stored its answer.
const updateUnansweredCommand = (id, changes) =>
  updateCommands((commands) =>
    commands.map((command) =>
      command.id === id && isUnanswered(command) ? { ...command, ...changes } : command,
    ),
  );

async function requestOutcome({ services, runtime }, command, commands) {
  const { id, accountId, functionName, timeoutMs, creates, dependsOn, dataKey } = command;
  let data = dataKey
    ? await readCommandData(getAccountStorage(runtime).scope, dataKey)
    : command.data;
  if (!data) return { status: 'refused', reason: 'contentMissing', details: {} };
  if (dependsOn) {
    const createdId = findCreatingCommand(commands, dependsOn)?.createdId;
    if (!createdId) return { status: 'refused', reason: 'dependencyRefused', details: {} };
    data = JSON.parse(JSON.stringify(data), (key, value) =>
      value === dependsOn ? createdId : value,
    );
  }
  try {
    const request = { ...data, commandId: id, accountId };
    const result = await services.functionsClient.call(functionName, request, { timeoutMs });
    return { status: 'answered', createdId: creates && result[creates.resultKey] };
  } catch (error) {
    if (!error.reason || TRANSIENT_COMMAND_REASONS.includes(error.reason)) throw error;
    return { status: 'refused', reason: error.reason, details: error.details };
  }
}

/**
 * Sends the stored commands of one queue in order. Each is marked as sent before its first call.
 * @param {string} queueKey The result of `getQueueKey`.
 * @param {AbortSignal} signal Aborted when this tab no longer leads.
 * @returns {Function} A thunk that rejects when a command has to be retried. If one is held for
 *   Undo, it resolves to the remaining milliseconds.
 */
export function sendCommands(queueKey, signal) {
  return async (dispatch, getState, context) => {
    const { services } = context;
    while (!signal.aborted && services.networkMonitor.isOnline()) {
      const { commands } = getState().accountData;
      const command = commands.find(
        (other) => getQueueKey(other) === queueKey && isUnanswered(other),
      );
      const account = command && selectUsableAccount(getState(), command.accountId);
      if (!account || account.status === 'needsReauth') return;

      if (command.status === 'queued') {
        const remainingMs = getRemainingHoldMs(command, services.clock.now());
        if (remainingMs > 0) return remainingMs;
        await dispatch(updateUnansweredCommand(command.id, { status: 'sent' }));
        continue;
      }
      await dispatch(
        trackRequest({ name: 'command', id: queueKey }, async () => {
          const outcome = await requestOutcome(context, command, commands);
          await dispatch(updateUnansweredCommand(command.id, outcome));
        }),
      );
    }
  };
}
