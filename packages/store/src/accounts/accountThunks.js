import { MINUTE_MS } from '@daysheaf/config';
import { waitForState } from '../background/subscriptions.js';
import { selectSyncingAccountIds, syncCalendarAccount } from '../calendar/provider/accountSync.js';
import { selectRecord, selectRecords } from '../records/recordSelectors.js';
import { deleteRecords } from '../records/recordThunks.js';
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
    const { accountId, kind } = await services.functionsClient.call(
      functionName,
      data,
      CALL_OPTIONS,
    );
    await dispatch(
      pullAccount(
        accountId,
        (account) => account.status !== 'needsReauth' && account.kind === kind,
      ),
    );
    if (!selectSyncingAccountIds(getState()).includes(accountId)) {
      dispatch(syncCalendarAccount(accountId));
    }
    return accountId;
  };
}

/**
 * @param {{provider: 'google' | 'microsoft', returnUrl: string, accountId?: string,
 *   address?: string, omitsMail?: boolean}} request `accountId` names the account to reconnect, and
 *   `address` the one that the consent page suggests otherwise.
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
 *   mailAddress?: string, accountId?: string}} request `mailAddress` is for iCloud.
 * @returns {Function} A thunk that resolves to the account's id.
 */
export function connectPasswordAccount(request) {
  return connectAccount('connectPasswordAccount', request);
}

/**
 * @param {{address: string, password: string, servers?: object, accountId?: string}} request
 *   Without `servers`, the preset of `address` applies.
 * @returns {Function} A thunk that resolves to the account's id.
 */
export function connectMailAccount(request) {
  return connectAccount('connectMailAccount', request);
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
 * Removes an account with its signature and snoozes. Each device then drops its cache and commands.
 * @param {string} accountId
 * @returns {Function} A thunk.
 */
export function disconnectAccount(accountId) {
  return async (dispatch, getState, { services }) => {
    await services.functionsClient.call('disconnectAccount', { accountId }, CALL_OPTIONS);
    await dispatch(pullAccount(accountId, ({ deleted }) => deleted));
    const snoozes = selectRecords(getState(), 'mailSnoozes')
      .filter((snooze) => snooze.accountId === accountId)
      .map(({ id }) => ({ collection: 'mailSnoozes', id }));
    await dispatch(deleteRecords([{ collection: 'mailSettings', id: accountId }, ...snoozes]));
  };
}
