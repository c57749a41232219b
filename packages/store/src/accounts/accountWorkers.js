import { addListener } from '@reduxjs/toolkit';
import { RetryingRunner } from '../background/RetryingRunner.js';
import {
  combineStopFunctions,
  subscribeToForeground,
  subscribeToState,
} from '../background/subscriptions.js';
import { selectAccess } from '../billing/billingSlice.js';
import { selectUnreadableChunkIds } from '../calendar/provider/eventCache.js';
import { EventCacheWriter } from '../calendar/provider/EventCacheWriter.js';
import { startAutomaticSync } from '../calendar/provider/startAutomaticSync.js';
import { updateEventCache } from '../calendar/provider/updateEventCache.js';
import { getQueueKey, isUnanswered, sendsMail } from '../commands/commandQueue.js';
import { removeCommands } from '../commands/commandThunks.js';
import { sendCommands } from '../commands/sendCommands.js';
import { selectRecord } from '../records/recordSelectors.js';
import { retryRequested } from '../requests/requestsSlice.js';
import { selectIsOffline } from '../sync/syncSelectors.js';
import { selectAccounts, selectKnownAccountIds } from './accountSelectors.js';

const selectAccountCount = (state) => selectAccounts(state).length;
const selectStoredCommands = (state) => state.accountData.commands;

// Only a tombstone counts: an account can also be absent because its records are pulled again.
function updateDeviceData(accountId, signal) {
  return async (dispatch, getState, context) => {
    if (!selectRecord(getState(), 'accounts', accountId)?.deleted) {
      return dispatch(updateEventCache(accountId, signal));
    }
    // Without its command, a message is a draft again. One that was sent has to be settled instead.
    const isSentMessage = (command) => sendsMail(command) && command.status === 'answered';
    await dispatch(
      removeCommands((command) => command.accountId === accountId && !isSentMessage(command)),
    );
    const writer = await EventCacheWriter.open(context, accountId, signal);
    return writer.commit(undefined);
  };
}

/**
 * Syncs each account, sends its commands and keeps its cache current, independently of the others.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startAccountWorkers() {
  return (dispatch, getState, { services }) => {
    const [commandRunner, dataRunner] = [sendCommands, updateDeviceData].map(
      (createThunk) => new RetryingRunner((key, signal) => dispatch(createThunk(key, signal))),
    );

    function requestRuns(options) {
      const queueKeys = selectStoredCommands(getState()).filter(isUnanswered).map(getQueueKey);
      new Set(queueKeys).forEach((queueKey) => commandRunner.requestRun(queueKey, options));
      selectKnownAccountIds(getState()).forEach((id) => dataRunner.requestRun(id, options));
    }

    const retryNow = () => requestRuns({ skipsBackoff: true });
    return combineStopFunctions([
      dispatch(
        subscribeToState(
          [selectAccounts, selectAccess, selectStoredCommands, selectUnreadableChunkIds],
          requestRuns,
        ),
      ),
      dispatch(subscribeToState([selectIsOffline, selectAccountCount], retryNow)),
      dispatch(addListener({ actionCreator: retryRequested, effect: retryNow })),
      subscribeToForeground(services, retryNow),
      services.networkMonitor.subscribe(retryNow),
      dispatch(startAutomaticSync()),
      () => commandRunner.stop(),
      () => dataRunner.stop(),
    ]);
  };
}
