import { selectUsableAccount } from '../../accounts/accountSelectors.js';
import { RetryingRunner } from '../../background/RetryingRunner.js';
import {
  combineStopFunctions,
  subscribeToForeground,
  subscribeToState,
} from '../../background/subscriptions.js';
import { selectClock } from '../../clock/clockSlice.js';
import { getRemainingHoldMs, isUnanswered } from '../../commands/commandQueue.js';
import { removeCommands, updateCommands } from '../../commands/commandThunks.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../../tabMessages.js';
import { moveMessages } from '../actionThunks.js';
import { selectSendCommands, selectStoredDrafts } from './composeSelectors.js';
import { deleteDraft, loadDrafts } from './draftStorage.js';
import { mailSent } from './mailSent.js';

const selectIsExitUnsafe = (state) =>
  selectSendCommands(state).some(isUnanswered) || state.mail.draftEdits?.size > 0;

// The draft goes before its command, since it would otherwise return to Drafts.
function settleSend({ id, accountId, summary }) {
  return async (dispatch, getState) => {
    const original = (await dispatch(deleteDraft(summary.draftId)))?.replaces;
    if (original && selectUsableAccount(getState(), original.accountId)) {
      await dispatch(moveMessages([original], 'trash'));
    }
    await dispatch(removeCommands((command) => command.id === id));
    dispatch(mailSent({ accountId }));
  };
}

function advanceSend(commandId) {
  return async (dispatch, getState, { services }) => {
    const command = selectSendCommands(getState()).find(({ id }) => id === commandId);
    if (command?.status === 'answered') return dispatch(settleSend(command));
    if (command?.status !== 'queued' || !command.heldUntil) return undefined;

    // The Outbox shows a message as held until this ends its hold, also while it cannot be sent.
    const endHold = (other) =>
      other.id === commandId ? { ...other, heldUntil: undefined } : other;
    return (
      getRemainingHoldMs(command, services.clock.now()) ||
      dispatch(updateCommands((commands) => commands.map(endHold)))
    );
  };
}

function deleteExpiredDrafts() {
  return async (dispatch, getState, { services }) => {
    const isExpired = ({ expiresAt }) => expiresAt <= services.clock.now();
    for (const draft of selectStoredDrafts(getState())?.values() ?? []) {
      if (isExpired(draft)) await dispatch(deleteDraft(draft.id, isExpired));
    }
  };
}

function guardExit() {
  return (dispatch, getState, { services }) => {
    let allowExit;
    const unsubscribe = dispatch(
      subscribeToState([selectIsExitUnsafe], () => {
        allowExit?.();
        allowExit = selectIsExitUnsafe(getState()) ? services.appLifecycle.preventExit() : null;
      }),
    );
    return combineStopFunctions([unsubscribe, () => allowExit?.()]);
  };
}

/**
 * Keeps the drafts in memory current, settles sent messages, and warns before the tab closes with
 * an unconfirmed send. Every tab runs it.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startOutboxWork() {
  return (dispatch, getState, { services }) => {
    const logFailure = (error) => services.logger.warn('mail.outboxFailed', error);
    const reloadDrafts = (id) => dispatch(loadDrafts(id)).catch(logFailure);
    const runner = new RetryingRunner((commandId) =>
      dispatch(advanceSend(commandId)).catch((error) => {
        logFailure(error);
        throw error;
      }),
    );

    reloadDrafts();
    return combineStopFunctions([
      dispatch(
        subscribeToState([selectSendCommands], () =>
          selectSendCommands(getState()).forEach(({ id }) => runner.requestRun(id)),
        ),
      ),
      dispatch(
        subscribeToState([selectClock], () => dispatch(deleteExpiredDrafts()).catch(logFailure)),
      ),
      subscribeToTabMessage(services, TAB_MESSAGE.mailDraftChanged, ({ id }) => reloadDrafts(id)),
      subscribeToForeground(services, reloadDrafts),
      dispatch(guardExit()),
      () => runner.stop(),
    ]);
  };
}
