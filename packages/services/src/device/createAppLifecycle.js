import { AppState } from 'react-native';
import { preventExit } from './preventExit';

const getState = () => (AppState.currentState === 'background' ? 'background' : 'active');

/**
 * @typedef {object} AppLifecycle
 * @property {() => 'active' | 'background'} getState
 * @property {(onChange: (state: 'active' | 'background') => void) => () => void} subscribe
 *   Reports each move to the foreground or background. On the web this is the tab's visibility.
 * @property {() => () => void} preventExit Makes a browser ask before it closes the tab, until the
 *   returned function is called.
 */

/**
 * Creates the adapter for `AppState`.
 * @returns {AppLifecycle}
 */
export function createAppLifecycle() {
  return {
    getState,
    preventExit,
    subscribe(onChange) {
      let lastState = getState();
      // iOS passes through `inactive` for a system prompt, which is no move to the background.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === lastState || (state !== 'active' && state !== 'background')) return;
        lastState = state;
        onChange(state);
      });
      return () => subscription.remove();
    },
  };
}
