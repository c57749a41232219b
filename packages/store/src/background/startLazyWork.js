import { selectClock } from '../clock/clockSlice.js';
import { subscribeToState } from './subscriptions.js';

const selectAlways = () => true;

/**
 * Starts work whose code loads once `selectIsNeeded` holds. A failed load is repeated at each clock
 * tick.
 * @param {object} options
 * @param {() => Promise<Function>} options.loadThunk Resolves to a thunk like this one.
 * @param {string} options.failureEventName
 * @param {(state: object) => boolean} [options.selectIsNeeded]
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startLazyWork({ loadThunk, failureEventName, selectIsNeeded = selectAlways }) {
  return (dispatch, getState, { services }) => {
    let stopWork = null;
    let isStopped = false;

    async function loadWork() {
      if (stopWork || !selectIsNeeded(getState())) return;
      try {
        const thunk = await loadThunk();
        if (!isStopped) stopWork ??= dispatch(thunk);
      } catch (error) {
        services.logger.warn(failureEventName, error);
      }
    }

    const unsubscribe = dispatch(subscribeToState([selectIsNeeded, selectClock], loadWork));
    return () => {
      isStopped = true;
      unsubscribe();
      stopWork?.();
    };
  };
}
