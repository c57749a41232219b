import { startLazyWork } from '../background/startLazyWork.js';
import { selectKnownAccountIds } from './accountSelectors.js';

const selectHasAccounts = (state) => selectKnownAccountIds(state).length > 0;

/**
 * Starts the leading tab's work for connected accounts. Its code loads with the first account.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startAccountWork() {
  return startLazyWork({
    loadThunk: async () => (await import('./accountWorkers.js')).startAccountWorkers(),
    failureEventName: 'accounts.workersFailed',
    selectIsNeeded: selectHasAccounts,
  });
}
