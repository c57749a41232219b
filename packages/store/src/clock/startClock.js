import { MINUTE_MS } from '@daysheaf/config';
import { combineStopFunctions, subscribeToForeground } from '../background/subscriptions.js';
import { clockTicked, readClock } from './clockSlice.js';

/**
 * Updates `selectClock` at each minute boundary and on foreground.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startClock() {
  return (dispatch, getState, { services }) => {
    let timer;

    function updateClock() {
      const clock = readClock(services);
      clearTimeout(timer);
      timer = setTimeout(updateClock, MINUTE_MS - (clock.nowMs % MINUTE_MS));
      dispatch(clockTicked(clock));
    }

    updateClock();
    return combineStopFunctions([
      subscribeToForeground(services, updateClock),
      () => clearTimeout(timer),
    ]);
  };
}
