import { addEventListeners } from './addEventListeners.js';

/**
 * Creates a monitor of the browser's connection state.
 * @returns {import('./createNetworkMonitor.js').NetworkMonitor}
 */
export function createNetworkMonitor() {
  return {
    isOnline: () => navigator.onLine,
    subscribe: (onChange) =>
      addEventListeners(window, ['online', 'offline'], () => onChange(navigator.onLine)),
  };
}
