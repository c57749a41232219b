import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { combineStopFunctions, subscribeToForeground } from '../../background/subscriptions.js';
import { selectIsOffline } from '../../sync/syncSelectors.js';
import { selectCanRead } from '../selectors/cacheSelectors.js';

function selectReachableAccountIds(state) {
  if (selectIsOffline(state)) return '';
  return String(
    selectMailAccounts(state).flatMap(({ id }) => (selectCanRead(state, id) ? id : [])),
  );
}

/**
 * Calls `onResume` at once, on foreground, on reconnection and when an account becomes readable,
 * but not while the device is offline.
 * @param {import('../MailSession.js').MailSession} session
 * @param {() => void} onResume
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToResume(session, onResume) {
  const resume = () => selectReachableAccountIds(session.getState()) && onResume();
  return combineStopFunctions([
    session.subscribe([selectReachableAccountIds], resume),
    subscribeToForeground(session.services, resume),
  ]);
}
