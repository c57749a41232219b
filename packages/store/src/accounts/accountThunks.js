import { MINUTE_MS } from '@daysheaf/config';
import { waitForState } from '../background/subscriptions.js';
import { selectSyncingAccountIds, syncCalendarAccount } from '../calendar/provider/accountSync.js';
import { selectRecord } from '../records/recordSelectors.js';
import { syncNow } from '../sync/syncThunks.js';

// These functions wait for several requests to the provider.
const CALL_OPTIONS = { timeoutMs: 2 * MINUTE_MS };
const PULL_TIMEOUT_MS = 10_000;

// The change has succeeded on the server, so a failed pull is no failure of the thunk.
function pullAccount(accountId, isExpected) {
  return (dispatch) => {
    dispatch(syncNow());
    const isPulled = (state) => {
      const account = selectRecord(state, 'accounts', accountId);
      return Boolean(account && isExpected(account));
    };
    return dispatch(waitForState(isPulled, PULL_TIMEOUT_MS));
  };
}

function connectAccount(functionName, data) {
  return async (dispatch, getState, { services }) => {
    const { accountId } = await services.functionsClient.call(functionName, data, CALL_OPTIONS);
    await dispatch(pullAccount(accountId, ({ status }) => status !== 'needsReauth'));
    if (!selectSyncingAccountIds(getState()).includes(accountId)) {
      dispatch(syncCalendarAccount(accountId));
    }
    return accountId;
  };
}

/**
 * @param {{provider: 'google' | 'microsoft', returnUrl: string, accountId?: string}} request
 *   `accountId` names the account to reconnect.
 * @returns {Function} A thunk that resolves to the URL of the provider's consent page.
 */
export function startAccountConnection(request) {
  return async (dispatch, getState, { services }) =>
    (await services.functionsClient.call('startAccountConnection', request)).authorizationUrl;
}

/**
 * Redeems the code with which the consent page returned. Like the other connecting thunks, it
 * resolves once the account is in the store, while its first sync continues.
 * @param {string} code
 * @returns {Function} A thunk that resolves to the account's id.
 */
export function finishAccountConnection(code) {
  return connectAccount('finishAccountConnection', { code });
}

/**
 * @param {{provider: 'icloud' | 'caldav', serverUrl?: string, username: string, password: string,
 *   accountId?: string}} request
 * @returns {Function} A thunk that resolves to the account's id.
 */
export function connectPasswordAccount(request) {
  return connectAccount('connectPasswordAccount', request);
}

/**
 * @param {{url: string}} request
 * @returns {Function} A thunk that resolves to the account's id.
 */
export function subscribeToCalendar(request) {
  return connectAccount('subscribeToCalendar', request);
}

/**
 * @param {{accountId: string, label: string}} request
 * @returns {Function} A thunk.
 */
export function renameAccount({ accountId, label }) {
  return async (dispatch, getState, { services }) => {
    await services.functionsClient.call('renameAccount', { accountId, label });
    await dispatch(pullAccount(accountId, (account) => account.label.trim() === label.trim()));
  };
}

/**
 * Removes an account. Each device then drops its cached events and its commands.
 * @param {string} accountId
 * @returns {Function} A thunk.
 */
export function disconnectAccount(accountId) {
  return async (dispatch, getState, { services }) => {
    await services.functionsClient.call('disconnectAccount', { accountId }, CALL_OPTIONS);
    await dispatch(pullAccount(accountId, ({ deleted }) => deleted));
  };
}
