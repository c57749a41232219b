import { addEventListeners } from './addEventListeners.js';

/**
 * Creates the adapter for the Screen Wake Lock API. A browser releases the lock of a hidden tab, so
 * it is requested again when the tab is visible.
 * @param {import('../createLogger.js').Logger} logger
 * @returns {import('./createScreenWakeLock.js').ScreenWakeLock}
 */
export function createScreenWakeLock(logger) {
  const logFailure = (error) => logger.info('screenWakeLock.failed', error);
  return {
    acquire() {
      let request;
      const releaseLock = () => request?.then((lock) => lock?.release()).catch(logFailure);
      function requestLock() {
        if (document.visibilityState !== 'visible') return;
        releaseLock();
        request = navigator.wakeLock?.request('screen').catch(logFailure);
      }
      requestLock();
      const removeListener = addEventListeners(document, ['visibilitychange'], requestLock);
      return () => {
        removeListener();
        releaseLock();
      };
    },
  };
}
