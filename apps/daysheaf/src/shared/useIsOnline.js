import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext.js';

/** @returns {boolean} Whether the device has a network connection. */
export function useIsOnline() {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
