import { subscribeToState } from '../background/subscriptions.js';
import { selectClock } from '../clock/clockSlice.js';
import { notificationsChanged } from './notificationsSlice.js';
import { loadEngine } from './notificationThunks.js';

/**
 * Keeps the notifier's requests in step with the store, also while signed out. A failed load of the
 * code is repeated at each clock tick.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startNotifications() {
  return (dispatch, getState, { services }) => {
    let stopWatching = null;
    let isStopped = false;

    async function startWatching() {
      if (stopWatching) return;
      try {
        const { watchNotifications } = await loadEngine();
        if (!isStopped) stopWatching ??= dispatch(watchNotifications());
      } catch (error) {
        services.logger.warn('notifications.loadFailed', error);
      }
    }

    const unsubscribe = dispatch(subscribeToState([selectClock], startWatching));
    return () => {
      isStopped = true;
      unsubscribe();
      stopWatching?.();
    };
  };
}

/**
 * Marks this tab as the one that rings.
 * @returns {Function} A thunk that returns the function which reverses it.
 */
export function leadNotifications() {
  return (dispatch) => {
    dispatch(notificationsChanged({ isLeader: true }));
    return () => dispatch(notificationsChanged({ isLeader: false }));
  };
}
