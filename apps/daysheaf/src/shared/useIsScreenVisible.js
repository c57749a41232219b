import { OverlaysHiddenContext } from '@daysheaf/ui';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext.js';

/**
 * @returns {boolean} False while another screen, the lock or a ringing alarm replaces the caller's
 *   screen, and while the app or its tab is in the background. The caller must be in a navigator.
 */
export function useIsScreenVisible() {
  const { appLifecycle } = useServices();
  const appState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
  const isHidden = useContext(OverlaysHiddenContext);
  return useIsFocused() && !isHidden && appState === 'active';
}
