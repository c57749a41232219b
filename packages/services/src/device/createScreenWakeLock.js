import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/**
 * @typedef {object} ScreenWakeLock
 * @property {() => () => void} acquire Keeps the screen on until the returned function is called.
 *   It never throws, and each holder is independent of the others.
 */

/**
 * Creates the adapter for expo-keep-awake.
 * @param {import('../createLogger.js').Logger} logger
 * @returns {ScreenWakeLock}
 */
export function createScreenWakeLock(logger) {
  const logFailure = (error) => logger.warn('screenWakeLock.failed', error);
  let holderCount = 0;
  return {
    acquire() {
      const tag = `daysheaf.${holderCount++}`;
      const activation = activateKeepAwakeAsync(tag).catch(logFailure);
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
      };
    },
  };
}
