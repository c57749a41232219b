import { startLazyWork } from '../background/startLazyWork.js';
import { notificationsChanged } from './notificationsSlice.js';
import { loadEngine } from './notificationThunks.js';

/**
 * Keeps the notifier's requests in step with the store, also while signed out.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startNotifications() {
  return startLazyWork({
    loadThunk: async () => (await loadEngine()).watchNotifications(),
    failureEventName: 'notifications.loadFailed',
  });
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
