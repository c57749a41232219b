import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/**
 * Whether the device has a network connection. It is a hint: only a request shows whether the
 * backend is reachable.
 * @typedef {object} NetworkMonitor
 * @property {() => boolean} isOnline
 * @property {(onChange: (isOnline: boolean) => void) => () => void} subscribe
 */

/**
 * Creates a monitor that assumes a connection until the operating system reports its state.
 * @param {import('../createLogger.js').Logger} logger
 * @returns {NetworkMonitor}
 */
export function createNetworkMonitor(logger) {
  const listeners = new Set();
  let isOnline = true;
  let hasState = false;

  function applyState({ isConnected }) {
    hasState = true;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    for (const listener of listeners) listener(isOnline);
  }

  addNetworkStateListener(applyState);
  getNetworkStateAsync().then(
    (state) => hasState || applyState(state),
    (error) => logger.warn('networkStateUnavailable', error),
  );
  return {
    isOnline: () => isOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
