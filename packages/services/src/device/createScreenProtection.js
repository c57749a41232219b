import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

/**
 * @typedef {object} ScreenProtection
 * @property {(onInactiveChange: (isInactive: boolean) => void) => () => void} enable Hides the app
 *   in the app switcher until the returned function is called; on Android that also blocks
 *   screenshots. The blur of iOS lies under modals, so the caller covers those while `isInactive`.
 */

/**
 * Creates the adapter for expo-screen-capture.
 * @param {import('../createLogger.js').Logger} logger
 * @returns {ScreenProtection}
 */
export function createScreenProtection(logger) {
  const logFailure = (error) => logger.warn('screenProtection.failed', error);
  const [start, stop] =
    Platform.OS === 'ios'
      ? [
          () => enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY),
          disableAppSwitcherProtectionAsync,
        ]
      : [preventScreenCaptureAsync, allowScreenCaptureAsync];
  return {
    enable(onInactiveChange) {
      start().catch(logFailure);
      const subscription = AppState.addEventListener('change', (state) =>
        onInactiveChange(state === 'inactive'),
      );
      return () => {
        subscription.remove();
        onInactiveChange(false);
        stop().catch(logFailure);
      };
    },
  };
}
