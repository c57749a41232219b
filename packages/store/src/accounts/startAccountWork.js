import { subscribeToState } from '../background/subscriptions.js';
import { selectClock } from '../clock/clockSlice.js';
import { selectKnownAccountIds } from './accountSelectors.js';

const selectHasAccounts = (state) => selectKnownAccountIds(state).length > 0;

/**
 * Starts the leading tab's work for connected accounts. Its code loads with the first account, and
 * a failed load is repeated at each clock tick.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startAccountWork() {
  return (dispatch, getState, { services }) => {
    let stopWorkers = null;
    let isStopped = false;

    async function loadWorkers() {
      if (stopWorkers || !selectHasAccounts(getState())) return;
      try {
        const { startAccountWorkers } = await import('./accountWorkers.js');
        if (!isStopped) stopWorkers ??= dispatch(startAccountWorkers());
      } catch (error) {
        services.logger.warn('accounts.workersFailed', error);
      }
    }

    const unsubscribe = dispatch(subscribeToState([selectHasAccounts, selectClock], loadWorkers));
    return () => {
      isStopped = true;
      unsubscribe();
      stopWorkers?.();
    };
  };
}
